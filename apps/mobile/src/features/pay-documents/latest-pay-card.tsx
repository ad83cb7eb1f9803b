import { capitalizeText, type PayDocument, type PayOverview } from '@relais/contracts';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { BarChart, Card, Column, Divider, IconButton, Row, Text } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useFileActions } from '../files/use-file-actions';

function HoursChart({ months }: Pick<PayOverview, 'months'>): ReactElement | null {
  const { t } = useTranslation('payDocuments');
  const { formatDate, formatDuration } = useFormats();
  const totalMinutes = months.reduce((sum, { durationMinutes }) => sum + durationMinutes, 0);
  if (totalMinutes === 0) return null;

  const bars = months.map(({ period, durationMinutes }) => ({
    label: formatDate(period, 'month'),
    value: Math.round(durationMinutes / 60),
    accessibilityLabel: `${formatDate(period, 'monthYear')}, ${formatDuration(durationMinutes)}`,
  }));
  return (
    <>
      <Divider />
      <Row gap={8} justify="space-between" isWrapping>
        <Text variant="labelStrong">{t('hoursByMonth')}</Text>
        <Text variant="label" color="textSecondary">
          {t('totalHours', { duration: formatDuration(totalMinutes), monthCount: months.length })}
        </Text>
      </Row>
      <BarChart bars={bars} />
    </>
  );
}

/** The latest month's net pay, when each of its pay slips states one, and the hours chart. */
export function LatestPayCard({ payslips }: { payslips: PayDocument[] }): ReactElement | null {
  const { t } = useTranslation('payDocuments');
  const { formatDate, formatMoney } = useFormats();
  const { saveFile } = useFileActions();
  const { data: overview } = useApiQuery('getPayOverview');
  const [latestPayslip] = payslips;
  if (!latestPayslip) return null;

  const { period, file } = latestPayslip;
  const amountsCents = payslips
    .filter((payslip) => payslip.period === period)
    .map(({ netPayCents }) => netPayCents);
  const hasNetPay = amountsCents.every((amountCents) => amountCents !== null);
  return (
    <Card>
      <Row gap={8}>
        <Column isFlexible>
          <Text variant="label" color="textSecondary">
            {hasNetPay
              ? t('netPayFor', { month: formatDate(period, 'monthLong') })
              : t('latestPayslip')}
          </Text>
          <Text variant={hasNetPay ? 'displayMedium' : 'titleMedium'}>
            {hasNetPay
              ? formatMoney(amountsCents.reduce((sum, amountCents) => sum + amountCents, 0))
              : capitalizeText(formatDate(period, 'monthYear'))}
          </Text>
        </Column>
        <IconButton
          variant="primary"
          icon={Download}
          label={t('downloadLatest')}
          onPress={() => saveFile(file)}
        />
      </Row>
      {overview && <HoursChart months={overview.months} />}
    </Card>
  );
}
