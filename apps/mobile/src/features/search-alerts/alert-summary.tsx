import { capitalizeText } from '@relais/contracts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, StatusChip, Text } from '../../design-system';
import { useSearchAreaLabel, type OfferSearchState } from '../offers/search/use-offer-search';

export function useAlertName(keyword: string): string {
  const { t } = useTranslation('searchAlerts');
  return capitalizeText(keyword) || t('allOffers');
}

export function AlertSummary({ keyword, filters }: OfferSearchState): ReactElement {
  const { t } = useTranslation(['offers', 'sectors']);
  const filterLabels = [
    ...filters.contractTypes.map((type) => t(`contractTypes.${type}`)),
    ...filters.sectors.map((sector) => t(`sectors:${sector}`)),
  ];
  return (
    <>
      <Row gap={12}>
        <IconTile icon={BellRing} tone="accent" />
        <Column isFlexible>
          <Text variant="bodyStrong">{useAlertName(keyword)}</Text>
          <Text variant="label" color="textSecondary">
            {useSearchAreaLabel(filters)}
          </Text>
        </Column>
      </Row>
      {filterLabels.length > 0 && (
        <Row gap={6} isWrapping>
          {filterLabels.map((label) => (
            <StatusChip key={label} label={label} />
          ))}
        </Row>
      )}
    </>
  );
}
