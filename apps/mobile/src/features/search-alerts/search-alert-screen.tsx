import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { QueryGate } from '../../design-system';
import { OfferListSkeleton } from '../offers/offer-card';
import { OfferSearchScreen } from '../offers/search/offer-search-screen';
import { getAlertSearch } from './get-alert-search';

/** The search of an alert. Changing its filters does not change the alert. */
export function SearchAlertScreen(): ReactElement {
  const { t } = useTranslation('searchAlerts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const alertQuery = useApiQuery('getSearchAlert', { params: { id } });
  return (
    <QueryGate title={t('title')} query={alertQuery} skeleton={<OfferListSkeleton />}>
      {(alert) => (
        <OfferSearchScreen key={id} title={t('title')} alertSearch={getAlertSearch(alert)} />
      )}
    </QueryGate>
  );
}
