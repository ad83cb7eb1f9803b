import type { OfferSearchResult } from '@relais/contracts';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconText, Row, Text, TextLink } from '../../../design-system';
import { useOfferTexts } from '../use-offer-texts';
import type { OfferFiltersProps } from './use-offer-search';

export function ResultSummary({
  result,
  filters,
  onChange,
  onCreateAlert,
}: OfferFiltersProps & { result: OfferSearchResult; onCreateAlert?: () => void }): ReactElement {
  const { t } = useTranslation(['offers', 'searchAlerts']);
  const { getCountValues } = useOfferTexts();
  const { totalCount = 0, correctedKeyword } = result;
  const sortName = t(`sorts.${filters.sort}`);
  return (
    <Column gap={8} style={{ paddingTop: 6 }}>
      {totalCount > 0 && (
        <Row gap={8} justify="space-between" isWrapping>
          <Text role="heading" variant="bodyStrong">
            {t('count', getCountValues(totalCount))}
          </Text>
          <Row gap={16} isWrapping style={{ flexShrink: 1 }}>
            {onCreateAlert && (
              <TextLink
                icon={BellPlus}
                label={t('searchAlerts:createShort')}
                onPress={onCreateAlert}
              />
            )}
            <TextLink
              icon={ArrowDownUp}
              label={sortName}
              accessibilityLabel={t('sortLabel', { sort: sortName })}
              onPress={() =>
                onChange({ ...filters, sort: filters.sort === 'newest' ? 'distance' : 'newest' })
              }
            />
          </Row>
        </Row>
      )}
      {correctedKeyword !== null && (
        <IconText icon={SpellCheck} text={t('correctedKeyword', { keyword: correctedKeyword })} />
      )}
    </Column>
  );
}
