import { formatFullName, getWeekPeriod, type PendingTimesheet } from '@relais/contracts';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';
import { Avatar, Button, EmptyState, IconButton } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { QueueList } from '../../../navigation/staff/queue-list';
import { StaffSplitScreen } from '../../../navigation/staff/staff-split-screen';
import { useStableSelection } from '../../../navigation/staff/use-stable-selection';
import { useAssignmentFormats } from '../../assignments/use-assignment-formats';
import { PersonSheet } from '../../people/staff/person-sheet';
import { BulkApprovalSheet } from './bulk-approval-sheet';
import { StaffTimesheetDetail } from './staff-timesheet-screen';
import { TimesheetFlagChip } from './timesheet-flag-chip';

export function HoursQueueScreen(): ReactElement {
  const { t } = useTranslation(['timeEntriesStaff', 'timeEntryImportsStaff']);
  const { formatDuration } = useFormats();
  const { formatShortPeriod } = useAssignmentFormats();
  const timesheetsQuery = useApiListQuery('listPendingTimesheets', { query: {} });
  const timesheets = timesheetsQuery.data?.items ?? [];
  const selection = useStableSelection('/staff/time-entries', timesheets);
  const { selectedId, selectItem } = selection;
  const [bulkTimesheets, setBulkTimesheets] = useState<PendingTimesheet[] | null>(null);
  const [isPickingPerson, setIsPickingPerson] = useState(false);

  return (
    <StaffSplitScreen
      section="timeEntries"
      subtitle={t('subtitle')}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('enterForPerson')}
          onPress={() => setIsPickingPerson(true)}
        />
      }
      toolbar={
        <>
          <Button
            variant="outline"
            isCompact
            icon={Upload}
            label={t('timeEntryImportsStaff:title')}
            onPress={() => router.push('/staff/time-entries/imports/new')}
          />
          {timesheets.length > 0 && (
            <Button
              variant="tonal"
              isCompact
              icon={ListChecks}
              label={t('bulkApprove')}
              onPress={() => setBulkTimesheets(timesheets)}
            />
          )}
        </>
      }
      detail={
        selectedId && <StaffTimesheetDetail key={selectedId} id={selectedId} headerVariant="pane" />
      }
    >
      <QueueList
        query={timesheetsQuery}
        selection={selection}
        describeItem={(timesheet) => ({
          leading: <Avatar person={timesheet.user} />,
          title: formatFullName(timesheet.user),
          subtitle: formatShortPeriod(getWeekPeriod(timesheet.weekStart)),
          meta: formatDuration(timesheet.submittedMinutes),
          status: <TimesheetFlagChip timesheet={timesheet} />,
        })}
        emptyState={
          <EmptyState
            illustration="emptyApplications"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
      {bulkTimesheets && (
        <BulkApprovalSheet timesheets={bulkTimesheets} onClose={() => setBulkTimesheets(null)} />
      )}
      <PersonSheet
        isOpen={isPickingPerson}
        onSelect={({ id }) => selectItem(id)}
        onClose={() => setIsPickingPerson(false)}
      />
    </StaffSplitScreen>
  );
}
