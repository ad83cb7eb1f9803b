import { pickShift, type TimeEntry, type Timesheet } from '@relais/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { Button } from '../../../design-system';
import { ShiftSheet } from '../shift-sheet';
import { RefusalSheet } from './refusal-sheet';

interface RevisionSheetProps {
  /** The entry as it was when the sheet opened; its `version` detects a colleague's decision. */
  timeEntry: TimeEntry;
  timesheet: Timesheet;
  onClose: () => void;
}

export function RevisionSheet({ timeEntry, timesheet, onClose }: RevisionSheetProps): ReactElement {
  const { t } = useTranslation('timeEntriesStaff');
  const [isRejecting, setIsRejecting] = useState(false);
  const correctTimeEntry = useApiMutation('correctTimeEntry');
  const rejectTimeEntry = useApiMutation('rejectTimeEntry');
  const { id, version, status } = timeEntry;

  if (isRejecting) {
    return (
      <RefusalSheet
        title={t('reject')}
        onSubmit={(reason) =>
          rejectTimeEntry.mutateAsync({ params: { id }, body: { version, reason } })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <ShiftSheet
      title={t('correctTitle')}
      timesheet={timesheet}
      timeEntry={timeEntry}
      requiresReason
      submitLabel={t('correct')}
      secondaryAction={
        status !== 'rejected' && (
          <Button variant="dangerText" label={t('reject')} onPress={() => setIsRejecting(true)} />
        )
      }
      onSubmit={(shift, reason) =>
        correctTimeEntry.mutateAsync({
          params: { id },
          body: { ...pickShift(shift), version, reason },
        })
      }
      onClose={onClose}
    />
  );
}
