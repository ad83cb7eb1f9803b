import type { TimeEntryImport, TimeEntryImportItem } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { EmptyState, ErrorBanner, QueryList, type ListQueryState } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { ImportActionBar } from '../../imports/import-action-bar';
import { ImportScreen } from '../../imports/import-screen';
import { ImportTotalsCard } from '../../imports/import-totals-card';
import { buildSectionRows, SectionRowFrame } from '../../imports/section-rows';
import { ImportedRow } from './imported-row';
import { TableUploadButton } from './table-upload-button';

function ReviewFooter({ preview }: { preview: TimeEntryImport }): ReactElement {
  const { t } = useTranslation('timeEntryImportsStaff');
  const { formatDuration } = useFormats();
  const publication = useApiMutation('publishTimeEntryImport');
  const deletion = useApiMutation('deleteTimeEntryImport');
  const { id, creationCount, approvalCount, refusalCount, workerCount, workedMinutes } = preview;
  const count = creationCount + approvalCount;
  return (
    <>
      <ErrorBanner error={publication.error} />
      <ImportActionBar
        summary={
          count > 0
            ? t('summary', { count: workerCount, duration: formatDuration(workedMinutes) })
            : t('nothingToRecord')
        }
        warning={refusalCount > 0 ? t('leftOut', { count: refusalCount }) : undefined}
        primaryAction={{
          label: t('publish', { count }),
          isDisabled: count === 0,
          isLoading: publication.isPending,
          onPress: () => publication.mutate({ params: { id } }),
        }}
        cancelMessage={t('cancelMessage')}
        onCancel={() => deletion.mutateAsync({ params: { id } })}
      />
    </>
  );
}

export function TimeEntryImportReview({
  preview,
  query,
}: {
  preview: TimeEntryImport;
  query: ListQueryState<TimeEntryImportItem>;
}): ReactElement {
  const { t } = useTranslation('timeEntryImportsStaff');
  const { formatNumber } = useFormats();
  const { items, creationCount, approvalCount, duplicateCount, refusalCount } = preview;
  const acceptedCount = creationCount + approvalCount;
  const rows = [
    ...buildSectionRows(
      t('refusedSection', { total: formatNumber(refusalCount) }),
      items.filter(({ outcome }) => outcome === 'refusal'),
    ),
    ...buildSectionRows(
      t('acceptedSection', { total: formatNumber(acceptedCount + duplicateCount) }),
      items.filter(({ outcome }) => outcome !== 'refusal'),
    ),
  ];
  const totals = (
    <ImportTotalsCard
      getUnitLabel={(count) => t('rowUnit', { count })}
      shares={[
        {
          count: acceptedCount,
          label: t('counts.accepted', { count: acceptedCount }),
          color: 'success',
        },
        {
          count: refusalCount,
          label: t('counts.refused', { count: refusalCount }),
          color: 'danger',
        },
        {
          count: duplicateCount,
          label: t('counts.duplicate', { count: duplicateCount }),
          color: 'neutral',
        },
      ]}
      action={<TableUploadButton variant="outline" isCompact label={t('pickOtherFile')} />}
    />
  );

  return (
    <ImportScreen
      overline={t('overline')}
      title={t('reviewTitle')}
      step="review"
      footer={<ReviewFooter preview={preview} />}
    >
      <QueryList
        query={{ ...query, data: { items: rows } }}
        header={totals}
        renderItem={({ item: row }) => (
          <SectionRowFrame row={row}>
            <ImportedRow item={row.value} />
          </SectionRowFrame>
        )}
        getItemType={({ value }) => value.outcome}
        ItemSeparatorComponent={null}
        emptyState={
          <EmptyState
            illustration="emptyPayslips"
            title={t('nothingToRecord')}
            message={t('failures.no_rows')}
          />
        }
      />
    </ImportScreen>
  );
}
