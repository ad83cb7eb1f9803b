import { capitalizeText, type Interview } from '@relais/contracts';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';

/** `Mar. 12 janv. à 10:30` */
export function useInterviewTime({ date, time }: Interview): string {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormats();
  return capitalizeText(t('dayAndTime', { day: formatRelativeDay(date, 'weekdayDate'), time }));
}
