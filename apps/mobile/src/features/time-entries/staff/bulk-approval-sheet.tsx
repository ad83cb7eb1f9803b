import {
  formatFullName,
  MAX_APPROVED_TIME_ENTRY_COUNT,
  type PendingTimesheet,
} from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import {
  Banner,
  BottomSheet,
  Button,
  Checkbox,
  ErrorBanner,
  ListCard,
  ListRow,
  Text,
  useToasts,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useAssignmentFormats } from '../../assignments/use-assignment-formats';
import { getTimesheetFlag, TimesheetFlagChip } from './timesheet-flag-chip';

interface BulkApprovalSheetProps {
  /** The queue when the sheet opened: an entry that arrives later is not approved unseen. */
  timesheets: PendingTimesheet[];
  onClose: () => void;
}

export function BulkApprovalSheet({ timesheets, onClose }: BulkApprovalSheetProps): ReactElement {
  const { t } = useTranslation('timeEntriesStaff');
  const { formatDuration } = useFormats();
  const { formatWeek } = useAssignmentFormats();
  const { showSuccess } = useToasts();
  const approval = useApiMutation('approveTimeEntries');
  const [selection, setSelection] = useState(() =>
    timesheets.filter((timesheet) => getTimesheetFlag(timesheet) === 'usual'),
  );
  const timeEntryIds = selection.flatMap((timesheet) => timesheet.timeEntryIds);
  const count = timeEntryIds.length;
  const isTooLarge = count > MAX_APPROVED_TIME_ENTRY_COUNT;

  function finishApproval(): void {
    showSuccess(t('approved', { count }));
    onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={approval.error} />
      {isTooLarge && (
        <Banner tone="warning" message={t('bulkLimit', { limit: MAX_APPROVED_TIME_ENTRY_COUNT })} />
      )}
      <Button
        label={t('approveCount', { count })}
        isDisabled={count === 0 || isTooLarge}
        isLoading={approval.isPending}
        onPress={() => approval.mutate({ body: { timeEntryIds } }, { onSuccess: finishApproval })}
      />
    </>
  );
  return (
    <BottomSheet isOpen title={t('bulkApprove')} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{t('bulkMessage')}</Text>
      <ListCard>
        {timesheets.map((timesheet) => {
          const name = formatFullName(timesheet.user);
          const week = formatWeek(timesheet.weekStart);
          const otherTimesheets = selection.filter(({ id }) => id !== timesheet.id);
          return (
            <ListRow
              key={timesheet.id}
              leading={
                <Checkbox
                  label={`${name}, ${week}`}
                  isChecked={selection.includes(timesheet)}
                  onChange={(isChecked) =>
                    setSelection(isChecked ? [...otherTimesheets, timesheet] : otherTimesheets)
                  }
                />
              }
              title={name}
              subtitle={
                <>
                  <Text variant="label" color="textSecondary">
                    {week}
                  </Text>
                  <TimesheetFlagChip timesheet={timesheet} />
                </>
              }
              trailing={
                <Text variant="bodyStrong">{formatDuration(timesheet.submittedMinutes)}</Text>
              }
            />
          );
        })}
      </ListCard>
    </BottomSheet>
  );
}
