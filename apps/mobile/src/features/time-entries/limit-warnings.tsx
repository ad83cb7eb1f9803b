import { isCountedTimeEntry, listExceededLimits, type TimeEntry } from '@relais/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';

interface LimitWarningsProps {
  timeEntries: Pick<TimeEntry, 'workDate' | 'workedMinutes' | 'status'>[];
}

export function LimitWarnings({ timeEntries }: LimitWarningsProps): ReactElement[] {
  const { t } = useTranslation('timeEntries');
  return listExceededLimits(timeEntries.filter(isCountedTimeEntry)).map((limit) => (
    <Banner key={limit} tone="warning" message={t(`limits.${limit}`)} />
  ));
}
