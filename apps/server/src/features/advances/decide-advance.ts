import { calculateApprovableCents, type Advance, type AdvanceStatus } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { ConflictError } from '../../http/errors';
import type { Services } from '../../services';
import {
  lockRecordOwner,
  recordDecision,
  runDecision,
  type DecisionContext,
} from '../audit/staff-decisions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import type { ManagedUser } from '../auth/staff-access';
import { approveWorkerEntries } from '../time-entries/approve-time-entries';
import { listWeekEntries } from '../time-entries/time-entry-rows';
import { assertAdvanceStatus, getAdvance, listWeekAdvances, updateAdvance } from './advance-rows';
import type { AdvanceRow } from './tables';

const NOTIFICATION_TEXTS = {
  approved: {
    fr: { title: 'Acompte accordé', body: 'Votre agence prépare le virement.' },
    en: { title: 'Advance approved', body: 'Your branch is preparing the transfer.' },
  },
  refused: {
    fr: { title: 'Acompte refusé', body: 'Consultez le motif indiqué par votre agence.' },
    en: { title: 'Advance refused', body: 'See the reason that your branch gave.' },
  },
  paid: {
    fr: { title: 'Acompte versé', body: 'Votre agence a effectué le virement.' },
    en: { title: 'Advance paid', body: 'Your branch has made the transfer.' },
  },
};

type LockedAdvance = AdvanceRow & { worker: ManagedUser };

async function lockAdvance(
  context: DecisionContext,
  advanceId: string,
  expectedStatus: AdvanceStatus,
): Promise<LockedAdvance> {
  const worker = await lockRecordOwner(context, 'advances', advanceId);
  const advance = await getAdvance(context.transaction, worker.id, advanceId);
  assertAdvanceStatus(advance, expectedStatus);
  return { ...advance, worker };
}

async function saveDecision(
  context: DecisionContext,
  { id, amountCents, worker }: LockedAdvance,
  status: keyof typeof NOTIFICATION_TEXTS,
  refuseReason?: string,
): Promise<Advance> {
  await recordDecision(context, worker, {
    action: `advance.${status}`,
    resourceIds: [id],
    details: { amountCents },
    topics: ['advances'],
    notification: {
      type: `advance_${status}`,
      category: 'pay',
      path: `/advances/${id}`,
      texts: NOTIFICATION_TEXTS[status],
    },
  });
  const timeColumn = status === 'paid' ? 'paidAt' : 'decidedAt';
  const columns = { status, refuseReason, [timeColumn]: context.currentTime };
  return updateAdvance(context.transaction, id, columns);
}

async function assertCoveredByApprovedHours(
  database: Database,
  advance: AdvanceRow,
  sharePercent: number,
): Promise<void> {
  const timeEntries = await listWeekEntries(database, [advance]);
  const advances = await listWeekAdvances(database, [advance]);
  const otherAdvances = advances.filter(({ id }) => id !== advance.id);
  const approvableCents = calculateApprovableCents(timeEntries, otherAdvances, sharePercent);
  if (advance.amountCents > approvableCents) {
    throw new ConflictError(
      'advance_exceeds_approved_hours',
      `amountCents ${advance.amountCents} exceeds approvableCents ${approvableCents}`,
    );
  }
}

export function approveAdvance(
  services: Services,
  staff: AuthenticatedUser,
  advanceId: string,
  timeEntryIds: string[] = [],
): Promise<Advance> {
  const { advanceSharePercent } = services.config;
  return runDecision(services, staff, async (context) => {
    const advance = await lockAdvance(context, advanceId, 'requested');
    if (timeEntryIds.length > 0) await approveWorkerEntries(context, advance.userId, timeEntryIds);
    await assertCoveredByApprovedHours(context.transaction, advance, advanceSharePercent);
    return saveDecision(context, advance, 'approved');
  });
}

export function refuseAdvance(
  services: Services,
  staff: AuthenticatedUser,
  advanceId: string,
  reason: string,
): Promise<Advance> {
  return runDecision(services, staff, async (context) =>
    saveDecision(context, await lockAdvance(context, advanceId, 'requested'), 'refused', reason),
  );
}

export function markAdvancePaid(
  services: Services,
  staff: AuthenticatedUser,
  advanceId: string,
): Promise<Advance> {
  return runDecision(services, staff, async (context) =>
    saveDecision(context, await lockAdvance(context, advanceId, 'approved'), 'paid'),
  );
}
