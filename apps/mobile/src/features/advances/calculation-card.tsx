import type { AdvanceCalculation } from '@relais/contracts';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, DetailRow, Divider, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';

interface CalculationCardProps {
  title: string;
  maximumLabel: string;
  calculation: AdvanceCalculation;
}

export function CalculationCard({
  title,
  maximumLabel,
  calculation,
}: CalculationCardProps): ReactElement {
  const { t } = useTranslation('advances', { keyPrefix: 'calculation' });
  const { formatDuration, formatMoney, formatWholeEuros } = useFormats();
  const { payLines, grossPayCents, sharePercent, shareCents, advancedCents } = calculation;
  return (
    <Card gap={0} padding={0} style={{ overflow: 'hidden' }}>
      <Column gap={12} padding={16}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {payLines.map(({ workedMinutes, hourlyRateCents }) => (
          <Fragment key={hourlyRateCents}>
            <DetailRow label={t('workedHours')} value={formatDuration(workedMinutes)} />
            <DetailRow label={t('rate')} value={`× ${formatMoney(hourlyRateCents)}`} />
            <Divider />
          </Fragment>
        ))}
        <DetailRow label={t('grossPay')} value={formatMoney(grossPayCents)} />
        <DetailRow label={t('share', { sharePercent })} value={formatMoney(shareCents)} />
        {advancedCents > 0 && (
          <DetailRow label={t('advanced')} value={`− ${formatMoney(advancedCents)}`} />
        )}
      </Column>
      <Row accessible gap={12} fill="brand" style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
        <Column isFlexible>
          <Text variant="bodyStrong" color="onBrand">
            {maximumLabel}
          </Text>
          <Text variant="label" color="onBrandSecondary">
            {t('rounding')}
          </Text>
        </Column>
        <Text variant="titleLarge" color="accent">
          {formatWholeEuros(calculation.eligibleMaxCents)}
        </Text>
      </Row>
    </Card>
  );
}
