import { formatFullName, type PayImport, type PayImportItem } from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import {
  Avatar,
  Banner,
  EmptyState,
  ListRow,
  QueryList,
  type QueryState,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { ImportTotalsCard } from '../../imports/import-totals-card';
import { buildSectionRows, SectionRowFrame, type SectionRow } from '../../imports/section-rows';
import { ItemRow } from './item-row';
import { isUnresolvedItem, ITEM_STATUS_TONES } from './item-status';
import { PdfUploadButton } from './pdf-upload-button';
import { usePayImportTexts } from './use-pay-import-texts';

const ITEM_STATUSES = ['matched', 'unmatched', 'duplicate', 'discarded'] as const;

/** A document, or a worker who has none. */
type ReviewEntry = PayImportItem | PayImport['workersWithoutPayslip'][number];

function listItems({ items }: PayImport, status: PayImportItem['status']): PayImportItem[] {
  return items.filter((item) => item.status === status);
}

function ReviewHeader({ payImport }: { payImport: PayImport }): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { formatDate } = useFormats();
  const failure = usePayImportTexts().formatFailure(payImport);
  const addFiles = useApiMutation('addPayImportFiles');
  const { id, publishedCount, expiresAt } = payImport;
  const shares = ITEM_STATUSES.map((status) => {
    const count = listItems(payImport, status).length;
    return { count, label: t(`counts.${status}`, { count }), color: ITEM_STATUS_TONES[status] };
  });
  return (
    <>
      {!!failure && <Banner tone="danger" message={failure} />}
      {publishedCount > 0 && (
        <Banner
          tone="success"
          title={t('published', { count: publishedCount })}
          message={t('remaining', { date: formatDate(expiresAt, 'dayMonthLong') })}
        />
      )}
      <ImportTotalsCard
        shares={shares}
        getUnitLabel={(count) => t('documentUnit', { count })}
        action={
          <PdfUploadButton
            variant="outline"
            isCompact
            label={t('addFiles')}
            onUploaded={(fileIds) => addFiles.mutateAsync({ params: { id }, body: { fileIds } })}
          />
        }
      />
    </>
  );
}

export function PayImportReview({
  payImport,
  query,
}: {
  payImport: PayImport;
  query: QueryState<PayImport>;
}): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { formatPayrollNumber } = usePayImportTexts();
  const sections = [
    ['unresolved', payImport.items.filter(isUnresolvedItem)],
    ['withoutPayslip', payImport.workersWithoutPayslip],
    ['matched', listItems(payImport, 'matched')],
    ['discarded', listItems(payImport, 'discarded')],
  ] as const;
  const rows = sections.flatMap(([name, values]) =>
    buildSectionRows<ReviewEntry>(t(`sections.${name}`, { total: values.length }), values),
  );

  function renderRow({ item: row }: { item: SectionRow<ReviewEntry> }): ReactElement {
    const { value } = row;
    return (
      <SectionRowFrame row={row}>
        {'status' in value ? (
          <ItemRow payImport={payImport} item={value} />
        ) : (
          <ListRow
            leading={<Avatar person={value} size={40} />}
            title={formatFullName(value)}
            subtitle={formatPayrollNumber(value)}
            onPress={() => router.push(`/staff/people/${value.id}`)}
          />
        )}
      </SectionRowFrame>
    );
  }

  return (
    <QueryList
      query={{ ...query, data: { items: rows } }}
      header={<ReviewHeader payImport={payImport} />}
      renderItem={renderRow}
      getItemType={({ value }) => ('status' in value ? value.status : 'worker')}
      ItemSeparatorComponent={null}
      emptyState={
        <EmptyState
          illustration="emptyPayslips"
          title={t('pickTitle')}
          message={t('pickMessage')}
        />
      }
    />
  );
}
