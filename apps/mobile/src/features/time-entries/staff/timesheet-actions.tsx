import { listSubmittedTimeEntryIds, type Timesheet } from '@relais/contracts';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useRequestId } from '../../../api';
import { Button, ErrorBanner, Row } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { ShiftSheet } from '../shift-sheet';
import { listEnterableDays } from '../week-rows';

function StaffEntrySheet({
  timesheet,
  onClose,
}: {
  timesheet: Timesheet;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('timeEntriesStaff');
  const { requestId } = useRequestId();
  const createTimeEntry = useApiMutation('createStaffTimeEntry');
  return (
    <ShiftSheet
      title={t('enter')}
      timesheet={timesheet}
      submitLabel={t('saveApproved')}
      onSubmit={(fields) => createTimeEntry.mutateAsync({ body: { ...fields, id: requestId } })}
      onClose={onClose}
    />
  );
}

export function TimesheetActions({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const { t } = useTranslation('timeEntriesStaff');
  const { today } = useFormats();
  const [isEntering, setIsEntering] = useState(false);
  const approval = useApiMutation('approveTimeEntries');
  const timeEntryIds = listSubmittedTimeEntryIds(timesheet.timeEntries);
  return (
    <>
      <ErrorBanner error={approval.error} />
      <Row gap={8} isWrapping>
        <Button
          variant="outline"
          isFlexible
          icon={Plus}
          label={t('enter')}
          isDisabled={listEnterableDays(timesheet, today).length === 0}
          onPress={() => setIsEntering(true)}
        />
        {timeEntryIds.length > 0 && (
          <Button
            isFlexible
            icon={CheckCheck}
            label={t('approveCount', { count: timeEntryIds.length })}
            isLoading={approval.isPending}
            onPress={() => approval.mutate({ body: { timeEntryIds } })}
          />
        )}
      </Row>
      {isEntering && <StaffEntrySheet timesheet={timesheet} onClose={() => setIsEntering(false)} />}
    </>
  );
}
