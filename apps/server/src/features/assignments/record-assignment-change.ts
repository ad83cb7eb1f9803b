import type { Localized } from '@relais/contracts';

import { recordDecision, type DecisionContext } from '../audit/staff-decisions';
import type { ManagedUser } from '../auth/staff-access';
import type { AssignmentRow } from './tables';

const NOTIFICATION_TITLES = {
  created: { fr: 'Nouvelle mission', en: 'New assignment' },
  updated: { fr: 'Mission mise à jour', en: 'Assignment updated' },
  extended: { fr: 'Mission prolongée', en: 'Assignment extended' },
  shortened: { fr: 'Fin de mission avancée', en: 'Assignment ends earlier' },
  cancelled: { fr: 'Mission annulée', en: 'Assignment cancelled' },
} satisfies Record<string, Localized<string>>;

export type AssignmentChange = keyof typeof NOTIFICATION_TITLES;

export function recordAssignmentChange(
  context: DecisionContext,
  worker: ManagedUser,
  { id, jobTitle, clientName, endDate, hourlyRateCents }: AssignmentRow,
  change: AssignmentChange,
): Promise<void> {
  const titles = NOTIFICATION_TITLES[change];
  const body = `${jobTitle} · ${clientName}`;
  return recordDecision(context, worker, {
    action: `assignment.${change}`,
    resourceIds: [id],
    details: { endDate, hourlyRateCents },
    topics: ['assignments'],
    notification: {
      type: `assignment_${change}`,
      category: 'assignments',
      path: `/assignments/${id}`,
      texts: { fr: { title: titles.fr, body }, en: { title: titles.en, body } },
    },
  });
}
