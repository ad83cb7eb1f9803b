import type { PendingTimesheet } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../../design-system';

const FLAG_TONES = { usual: 'success', unusual: 'info', overLimit: 'warning' } as const;

export function getTimesheetFlag(timesheet: PendingTimesheet): keyof typeof FLAG_TONES {
  if (timesheet.exceedsWorkTimeLimit) return 'overLimit';
  return timesheet.matchesUsualHours ? 'usual' : 'unusual';
}

export function TimesheetFlagChip({ timesheet }: { timesheet: PendingTimesheet }): ReactElement {
  const { t } = useTranslation('timeEntriesStaff');
  const flag = getTimesheetFlag(timesheet);
  return <StatusChip tone={FLAG_TONES[flag]} label={t(`flags.${flag}`)} />;
}
