import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  calculateAdvance,
  getWeekStart,
  type AdvanceStatus,
} from '@relais/contracts';
import { listWeekEntries } from '@relais/server/features/time-entries/time-entry-rows';
import { sub } from 'date-fns/sub';

import type { DemoAgency } from '../demo-agency';
import type { DemoPersonKey } from '../demo-people';

/** `weekIndex` 0 is this week. */
const ADVANCES: [
  DemoPersonKey,
  weekIndex: number,
  amountCents: number,
  AdvanceStatus,
  { note?: string; refuseReason?: string }?,
][] = [
  ['malik', -12, 10_000, 'paid'],
  ['malik', -6, 8000, 'refused', { refuseReason: 'RIB à remplacer' }],
  ['malik', -3, 12_000, 'paid', { note: 'Réparation de ma voiture' }],
  ['lea', -2, 6000, 'cancelled'],
  ['lea', 0, 15_000, 'requested', { note: 'Pour la caution de mon nouveau logement.' }],
  ['nabil', -4, 20_000, 'paid'],
  ['nabil', 0, 24_000, 'requested'],
  // The full cap of 35 hours; the correction of that Wednesday leaves an excess.
  ['karim', -1, 22_300, 'paid'],
  ['marie', 0, 18_000, 'approved'],
  ['fatou', 0, 9000, 'requested'],
];

export async function seedAdvances({ services, users, today }: DemoAgency): Promise<void> {
  const { database, clock, config } = services;
  for (const [index, [personKey, weekIndex, targetCents, status, texts]] of ADVANCES.entries()) {
    const { id: userId, branchId } = users[personKey];
    const weekStart = addCalendarDays(getWeekStart(today), weekIndex * 7);
    const timeEntries = await listWeekEntries(database, [{ userId, weekStart }]);
    const { eligibleMaxCents } = calculateAdvance(timeEntries, [], config.advanceSharePercent);
    const amountCents = weekIndex === 0 ? Math.min(targetCents, eligibleMaxCents) : targetCents;
    const getPastTime = (minutes: number): Date =>
      sub(clock.getCurrentTime(), { weeks: -weekIndex, minutes });
    await database
      .insertInto('advances')
      .values({
        ...texts,
        id: randomUUID(),
        userId,
        branchId,
        weekStart,
        amountCents,
        eligibleMaxCents: Math.max(eligibleMaxCents, amountCents),
        status,
        createdAt: getPastTime(400 - index * 23),
        decidedAt: status === 'requested' ? null : getPastTime(95),
        paidAt: status === 'paid' ? getPastTime(12) : null,
      })
      .execute();
  }
}
