import { capitalizeText, getPeriod, listRecentPeriods } from '@relais/contracts';

import type { Option } from '../../design-system';
import { useFormats } from '../../i18n/use-formats';

const PERIOD_COUNT = 24;

/** This month and the previous ones, for a SelectField. */
export function usePeriodOptions(): Option<string>[] {
  const { today, formatDate } = useFormats();
  return listRecentPeriods(getPeriod(today), PERIOD_COUNT).map((value) => ({
    value,
    label: capitalizeText(formatDate(value, 'monthYear')),
  }));
}
