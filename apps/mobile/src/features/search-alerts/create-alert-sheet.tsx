import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useRequestId } from '../../api';
import {
  BottomSheet,
  Button,
  Card,
  ErrorBanner,
  IconText,
  Text,
  useToasts,
} from '../../design-system';
import { buildSearchQuery, type OfferSearchState } from '../offers/search/use-offer-search';
import { AlertSummary } from './alert-summary';

export function CreateAlertSheet({
  keyword,
  filters,
  onClose,
}: OfferSearchState & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('searchAlerts');
  const { showSuccess } = useToasts();
  const { requestId } = useRequestId();
  const creation = useApiMutation('createSearchAlert');

  function createAlert(): void {
    creation.mutate(
      { body: { id: requestId, search: buildSearchQuery(keyword, filters) } },
      {
        onSuccess() {
          onClose();
          showSuccess(t('created'));
        },
      },
    );
  }

  const footer = (
    <>
      <ErrorBanner error={creation.error} />
      <Button label={t('createConfirm')} isLoading={creation.isPending} onPress={createAlert} />
    </>
  );
  return (
    <BottomSheet isOpen title={t('create')} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{t('createMessage')}</Text>
      <Card>
        <AlertSummary keyword={keyword} filters={filters} />
      </Card>
      {filters.position && <IconText text={t('positionHint')} />}
    </BottomSheet>
  );
}
