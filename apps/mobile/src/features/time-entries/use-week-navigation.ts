import { dateSchema, getWeekStart } from '@relais/contracts';
import { useState } from 'react';

import { useFormats } from '../../i18n/use-formats';

export interface WeekNavigation {
  weekStart: string;
  onChangeWeek: (weekStart: string) => void;
}

/** Starts on the week of `linkedDate`, or on this week when the link has no valid date. */
export function useWeekNavigation(linkedDate: string | undefined): WeekNavigation {
  const { today } = useFormats();
  const [weekStart, onChangeWeek] = useState(() =>
    getWeekStart(linkedDate && dateSchema.isValidSync(linkedDate) ? linkedDate : today),
  );
  return { weekStart, onChangeWeek };
}
