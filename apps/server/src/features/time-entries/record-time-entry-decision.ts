import { formatDate, type Locale, type Localized } from '@relais/contracts';

import { recordDecision, type DecisionContext } from '../audit/staff-decisions';
import type { ManagedUser } from '../auth/staff-access';
import type { NotificationContent } from '../notifications/notify-user';
import type { TimeEntryRow } from './tables';

const NOTIFICATION_TITLES = {
  entered: { fr: 'Heures saisies par votre agence', en: 'Hours entered by your branch' },
  approved: { fr: 'Heures validées', en: 'Hours approved' },
  corrected: { fr: 'Heures corrigées', en: 'Hours corrected' },
  rejected: { fr: 'Heures refusées', en: 'Hours rejected' },
} satisfies Record<string, Localized<string>>;

type TimeEntryDecision = keyof typeof NOTIFICATION_TITLES;

export function buildTimeEntryNotification(
  timeEntries: Pick<TimeEntryRow, 'workDate'>[],
  decision: TimeEntryDecision,
): NotificationContent {
  const workDates = timeEntries.map(({ workDate }) => workDate);
  const firstDate = workDates.reduce((first, date) => (date < first ? date : first));
  const lastDate = workDates.reduce((last, date) => (date > last ? date : last));
  const createText = (locale: Locale): { title: string; body: string } => ({
    title: NOTIFICATION_TITLES[decision][locale],
    body: [...new Set([firstDate, lastDate])]
      .map((date) => formatDate(locale, date, 'dayMonthLong'))
      .join(' – '),
  });
  return {
    type: `time_entry_${decision}`,
    category: 'assignments',
    path: `/hours?date=${lastDate}`,
    texts: { fr: createText('fr'), en: createText('en') },
  };
}

/** Writes one audit event an entry, and one notification for them all. */
export function recordTimeEntryDecision(
  context: DecisionContext,
  worker: ManagedUser,
  timeEntries: Pick<TimeEntryRow, 'id' | 'workDate'>[],
  decision: TimeEntryDecision,
): Promise<void> {
  return recordDecision(context, worker, {
    action: `time_entry.${decision}`,
    resourceIds: timeEntries.map(({ id }) => id),
    topics: ['time_entries'],
    notification: buildTimeEntryNotification(timeEntries, decision),
  });
}
