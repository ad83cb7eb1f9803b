import type { StaffOffer } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useRequestId } from '../../../api';
import { QueryGate, useToasts } from '../../../design-system';
import { navigateBack } from '../../../navigation/navigate-back';
import { OfferForm } from './offer-form';
import type { OfferFormOutput } from './use-offer-form-values';

function OfferCreationForm({ title, offer }: { title: string; offer?: StaffOffer }): ReactElement {
  const { t } = useTranslation('offersStaff');
  const { showSuccess } = useToasts();
  const { requestId } = useRequestId();
  const createOffer = useApiMutation('createOffer');

  async function publishOffer(fields: OfferFormOutput): Promise<void> {
    await createOffer.mutateAsync({ body: { ...fields, id: requestId } });
    showSuccess(t('published'));
    router.dismissTo(`/staff/offers?status=open&selectedId=${requestId}`);
  }

  return (
    <OfferForm
      title={title}
      offer={offer}
      canChooseBranch
      submitLabel={t('publish')}
      onSubmit={publishOffer}
    />
  );
}

export function NewOfferScreen(): ReactElement {
  const { t } = useTranslation('offersStaff');
  return <OfferCreationForm title={t('create')} />;
}

export function DuplicateOfferScreen(): ReactElement {
  const { t } = useTranslation('offersStaff');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate title={t('duplicateTitle')} query={useApiQuery('getStaffOffer', { params: { id } })}>
      {(offer) => (
        <OfferCreationForm title={t('duplicateTitle')} offer={{ ...offer, startDate: null }} />
      )}
    </QueryGate>
  );
}

export function EditOfferScreen(): ReactElement {
  const { t } = useTranslation(['offersStaff', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { showSuccess } = useToasts();
  const updateOffer = useApiMutation('updateOffer');

  async function saveOffer(body: OfferFormOutput): Promise<void> {
    await updateOffer.mutateAsync({ params: { id }, body });
    showSuccess(t('saved'));
    navigateBack();
  }

  return (
    <QueryGate title={t('editTitle')} query={useApiQuery('getStaffOffer', { params: { id } })}>
      {(offer) => (
        <OfferForm
          title={t('editTitle')}
          offer={offer}
          submitLabel={t('common:save')}
          onSubmit={saveOffer}
        />
      )}
    </QueryGate>
  );
}
