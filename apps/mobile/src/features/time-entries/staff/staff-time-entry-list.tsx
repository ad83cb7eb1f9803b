import type { TimeEntry, Timesheet } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { IconButton, IconText, ListCard, useToasts } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { TimeEntryRow } from '../time-entry-row';
import { RevisionSheet } from './revision-sheet';

function ApproveEntryButton({ timeEntry }: { timeEntry: TimeEntry }): ReactElement {
  const { t } = useTranslation('timeEntriesStaff');
  const { formatDate } = useFormats();
  const { showError } = useToasts();
  const approval = useApiMutation('approveTimeEntries');
  return (
    <IconButton
      variant="tonal"
      icon={Check}
      label={t('approveDay', { date: formatDate(timeEntry.workDate, 'weekdayDateLong') })}
      isLoading={approval.isPending}
      onPress={() =>
        void approval.mutateAsync({ body: { timeEntryIds: [timeEntry.id] } }).catch(showError)
      }
    />
  );
}

/** A week's entries, each with its approval, correction and rejection. */
export function StaffTimeEntryList({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const { t } = useTranslation('timeEntriesStaff');
  const [revisedEntry, setRevisedEntry] = useState<TimeEntry | null>(null);
  if (timesheet.timeEntries.length === 0) return <IconText text={t('noEntries')} />;
  return (
    <>
      <ListCard>
        {timesheet.timeEntries.map((timeEntry) => (
          <TimeEntryRow
            key={timeEntry.id}
            timeEntry={timeEntry}
            action={
              timeEntry.status === 'submitted' && <ApproveEntryButton timeEntry={timeEntry} />
            }
            onPress={() => setRevisedEntry(timeEntry)}
          />
        ))}
      </ListCard>
      <IconText text={t('rowHint')} />
      {revisedEntry && (
        <RevisionSheet
          timeEntry={revisedEntry}
          timesheet={timesheet}
          onClose={() => setRevisedEntry(null)}
        />
      )}
    </>
  );
}
