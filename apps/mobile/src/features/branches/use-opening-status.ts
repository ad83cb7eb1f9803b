import type { Branch, Locale } from '@relais/contracts';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { useServices } from '../../runtime/use-services';

/** `18 h` or `8 h 30` in French; `8:30` in English. */
export function formatOpeningTime(locale: Locale, time: string): string {
  const shortTime = time.replace(/^0/, '');
  if (locale === 'en') return shortTime;
  return shortTime.replace(':00', '\u00a0h').replace(':', '\u00a0h\u00a0');
}

/** `Ouverte jusqu’à 18 h`, or when the branch opens next. */
export function useOpeningStatus({ upcomingOpenings }: Pick<Branch, 'upcomingOpenings'>): {
  isOpen: boolean;
  label: string;
} {
  const { t } = useTranslation('branches');
  const { locale, formatRelativeDay } = useFormats();
  const currentInstant = useServices().clock.getCurrentTime().toISOString();
  const opening = upcomingOpenings.find(({ endInstant }) => endInstant > currentInstant);

  if (!opening) return { isOpen: false, label: t('closed') };
  if (opening.startInstant <= currentInstant)
    return {
      isOpen: true,
      label: t('openUntil', { time: formatOpeningTime(locale, opening.endTime) }),
    };
  return {
    isOpen: false,
    label: t('opensAt', {
      day: formatRelativeDay(opening.date, 'weekdayLong'),
      time: formatOpeningTime(locale, opening.startTime),
    }),
  };
}
