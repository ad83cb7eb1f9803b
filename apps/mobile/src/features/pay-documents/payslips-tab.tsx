import { capitalizeText, countDaysBetween, type PayDocument } from '@relais/contracts';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../api';
import {
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryList,
  Section,
  Text,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { MonthlySummaryLink } from '../monthly-summary/monthly-summary-link';
import { DownloadAllButton } from './download-all-button';
import { LatestPayCard } from './latest-pay-card';

const NEW_PAYSLIP_AGE_DAYS = 7;

function PayslipRow({ payslip }: { payslip: PayDocument }): ReactElement {
  const { t } = useTranslation('payDocuments');
  const { today, formatDate, formatDuration, formatMoney } = useFormats();
  const { id, period, paidMinutes, netPayCents, publishedAt } = payslip;
  const subtitle = (
    <Text variant="label" color="textSecondary">
      {paidMinutes === null
        ? t('publishedOn', { date: formatDate(publishedAt, 'dayMonth') })
        : formatDuration(paidMinutes)}
      {countDaysBetween(publishedAt, today) < NEW_PAYSLIP_AGE_DAYS && (
        <Text variant="labelStrong" color="brandText">
          {` · ${t('new')}`}
        </Text>
      )}
    </Text>
  );
  return (
    <ListRow
      leading={<IconTile icon={ReceiptText} size="small" />}
      title={capitalizeText(formatDate(period, 'monthLong'))}
      subtitle={subtitle}
      trailing={
        netPayCents !== null && <Text variant="bodyStrong">{formatMoney(netPayCents)}</Text>
      }
      onPress={() => router.push(`/pay-documents/${id}`)}
    />
  );
}

/** `id` is the year. */
function groupByYear(payslips: PayDocument[]): { id: string; payslips: PayDocument[] }[] {
  const years = new Set(payslips.map(({ period }) => period.slice(0, 4)));
  return [...years].map((year) => ({
    id: year,
    payslips: payslips.filter(({ period }) => period.startsWith(year)),
  }));
}

export function PayslipsTab(): ReactElement {
  const { t } = useTranslation('payDocuments');
  const payslipsQuery = useApiListQuery('listPayDocuments', { query: { kind: 'payslip' } });
  const payslips = payslipsQuery.data?.items;
  return (
    <QueryList
      query={{ ...payslipsQuery, data: payslips && { items: groupByYear(payslips) } }}
      header={
        <>
          <LatestPayCard payslips={payslips ?? []} />
          <MonthlySummaryLink />
        </>
      }
      renderItem={({ item }) => (
        <Section title={t('yourPayslips')} accessory={item.id}>
          <ListCard>
            {item.payslips.map((payslip) => (
              <PayslipRow key={payslip.id} payslip={payslip} />
            ))}
          </ListCard>
        </Section>
      )}
      footer={<DownloadAllButton />}
      skeleton={<ListSkeleton heroHeight={270} />}
      emptyState={
        <EmptyState
          illustration="emptyPayslips"
          title={t('emptyPayslipsTitle')}
          message={t('emptyPayslipsMessage')}
        >
          <Button label={t('seeHours')} onPress={() => router.push('/hours')} />
        </EmptyState>
      }
    />
  );
}
