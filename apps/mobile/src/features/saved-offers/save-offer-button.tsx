import type { ApiOutput } from '@relais/contracts';
import { useQueryClient } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery } from '../../api';
import { IconButton, useToasts } from '../../design-system';
import { useServices } from '../../runtime/use-services';

const SAVED_IDS_QUERY_KEY = ['getSavedOfferIds', undefined];

/** The heart changes before the server answers, and changes back if the request fails. */
export function SaveOfferButton({
  offerId,
  variant,
}: {
  offerId: string;
  variant: 'surface' | 'text';
}): ReactElement {
  const { t } = useTranslation('savedOffers');
  const { playHaptic } = useServices();
  const { showError } = useToasts();
  const queryClient = useQueryClient();
  const isSaved = useApiQuery('getSavedOfferIds').data?.offerIds.includes(offerId) ?? false;
  const saveOffer = useApiMutation('saveOffer');
  const removeSavedOffer = useApiMutation('removeSavedOffer');

  function updateCache(includesOffer: boolean): void {
    queryClient.setQueryData<ApiOutput<'getSavedOfferIds'>>(SAVED_IDS_QUERY_KEY, (data) => {
      const otherIds = data?.offerIds.filter((id) => id !== offerId) ?? [];
      return { offerIds: includesOffer ? [...otherIds, offerId] : otherIds };
    });
  }

  async function toggleOffer(): Promise<void> {
    playHaptic('selection');
    await queryClient.cancelQueries({ queryKey: SAVED_IDS_QUERY_KEY });
    updateCache(!isSaved);
    try {
      await (isSaved ? removeSavedOffer : saveOffer).mutateAsync({ params: { id: offerId } });
    } catch (error) {
      updateCache(isSaved);
      showError(error);
    }
  }

  return (
    <IconButton
      variant={variant}
      icon={Heart}
      isFilled={isSaved}
      label={t(isSaved ? 'remove' : 'save')}
      onPress={() => void toggleOffer()}
    />
  );
}
