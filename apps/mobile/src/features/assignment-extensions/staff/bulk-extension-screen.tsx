import {
  addCalendarDays,
  assignmentEndSchema,
  formatFullName,
  MAX_BULK_EXTENSION_COUNT,
  type StaffAssignment,
} from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import {
  Avatar,
  Banner,
  Checkbox,
  EmptyState,
  FilterChip,
  FormDateTimeField,
  FormSubmitButton,
  ListRow,
  QueryRowList,
  Row,
  Screen,
  UnsavedChangesGuard,
  useSchemaForm,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useApiClient } from '../../../runtime/use-services';
import { ExtensionReviewSheet, type ExtensionPreview } from './extension-review-sheet';
import { toggleId } from './toggle-id';

const ENDING_SOON_DAY_COUNT = 7;

function AssignmentOption({
  assignment: { user, clientName, endDate },
  isSelected,
  onToggle,
}: {
  assignment: StaffAssignment;
  isSelected: boolean;
  onToggle: () => void;
}): ReactElement {
  const { t } = useTranslation('assignmentExtensionsStaff');
  const { formatDate } = useFormats();
  const subtitle = t('endsOn', { clientName, date: formatDate(endDate, 'weekdayDate') });
  return (
    <ListRow
      leading={<Avatar person={user} size={40} />}
      title={formatFullName(user)}
      subtitle={subtitle}
      trailing={
        <Checkbox
          label={`${formatFullName(user)}, ${subtitle}`}
          isChecked={isSelected}
          onChange={onToggle}
        />
      }
    />
  );
}

export function BulkExtensionScreen(): ReactElement {
  const { t } = useTranslation('assignmentExtensionsStaff');
  const { today } = useFormats();
  const apiClient = useApiClient();
  const assignmentsQuery = useApiListQuery('listStaffAssignments', { query: { scope: 'current' } });
  const [assignmentIds, setAssignmentIds] = useState<string[]>([]);
  const [preview, setPreview] = useState<ExtensionPreview | null>(null);
  const form = useSchemaForm({
    schema: assignmentEndSchema,
    defaultValues: { endDate: '' },
    async onSubmit({ endDate }) {
      const { items } = await apiClient.previewBulkExtension({ body: { assignmentIds, endDate } });
      setPreview({ endDate, checks: items });
    },
  });
  const selectIds = (ids: string[]): void =>
    setAssignmentIds(ids.slice(0, MAX_BULK_EXTENSION_COUNT));

  /** The list is sorted by end date, so pages are loaded until one holds an excluded assignment. */
  async function selectFirstAssignments(
    isIncluded: (assignment: StaffAssignment) => boolean,
  ): Promise<void> {
    let result = assignmentsQuery;
    while (
      result.isSuccess &&
      result.hasNextPage &&
      result.data.items.length < MAX_BULK_EXTENSION_COUNT &&
      result.data.items.every(isIncluded)
    ) {
      result = await result.fetchNextPage();
    }
    selectIds(result.data?.items.filter(isIncluded).map(({ id }) => id) ?? []);
  }

  const hasSelection = assignmentIds.length > 0;
  const lastSoonDate = addCalendarDays(today, ENDING_SOON_DAY_COUNT);
  const header = !!assignmentsQuery.data?.items.length && (
    <Row isWrapping gap={8}>
      <FilterChip
        label={t('selectEndingSoon', { dayCount: ENDING_SOON_DAY_COUNT })}
        onPress={() => void selectFirstAssignments(({ endDate }) => endDate <= lastSoonDate)}
      />
      {hasSelection ? (
        <FilterChip label={t('selectNone')} onPress={() => selectIds([])} />
      ) : (
        <FilterChip
          label={t('selectAll')}
          onPress={() => void selectFirstAssignments(() => true)}
        />
      )}
    </Row>
  );
  const footer = hasSelection && (
    <>
      {assignmentIds.length === MAX_BULK_EXTENSION_COUNT && (
        <Banner tone="info" message={t('limit', { limit: MAX_BULK_EXTENSION_COUNT })} />
      )}
      <FormDateTimeField
        form={form}
        name="endDate"
        label={t('newEndDate')}
        minimumDate={addCalendarDays(today, 1)}
      />
      <FormSubmitButton form={form} label={t('review')} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={t('selected', { count: assignmentIds.length })}
      footer={footer}
    >
      <QueryRowList
        query={assignmentsQuery}
        header={header}
        extraData={assignmentIds}
        renderRow={(item) => (
          <AssignmentOption
            assignment={item}
            isSelected={assignmentIds.includes(item.id)}
            onToggle={() => selectIds(toggleId(assignmentIds, item.id))}
          />
        )}
        emptyState={
          <EmptyState
            illustration="emptyApplications"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
      {preview && <ExtensionReviewSheet {...preview} onClose={() => setPreview(null)} />}
      <UnsavedChangesGuard hasUnsavedChanges={hasSelection && !preview} />
    </Screen>
  );
}
