import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildShift, createStaff, createTempWorker, testServer } from '../../../test/fixtures';

const HOURLY_RATE_CENTS = 1337;
const RUN_COUNT = 40;
const reason = 'Relevé du client';

const OPERATIONS = {
  request: ({ worker, amountEuros }) =>
    worker.client.requestAdvance({ body: { id: randomUUID(), amountCents: amountEuros * 100 } }),
  cancel: ({ worker, advance }) => worker.client.cancelAdvance({ params: advance }),
  approve: ({ staff, advance }) => staff.client.approveAdvance({ params: advance }),
  approveWithHours: ({ staff, advance, entry }) =>
    staff.client.approveAdvance({ params: advance, body: { timeEntryIds: [entry.id] } }),
  pay: ({ staff, advance }) => staff.client.markAdvancePaid({ params: advance }),
  refuse: ({ staff, advance }) => staff.client.refuseAdvance({ params: advance, body: { reason } }),
  approveHours: ({ staff, entry }) =>
    staff.client.approveTimeEntries({ body: { timeEntryIds: [entry.id] } }),
  correctHours: ({ staff, entry, workedMinutes }) =>
    staff.client.correctTimeEntry({
      params: entry,
      body: { ...buildShift(workedMinutes), version: entry.version, reason },
    }),
  rejectHours: ({ staff, entry }) =>
    staff.client.rejectTimeEntry({ params: entry, body: { version: entry.version, reason } }),
};

const stepArbitrary = fc.record({
  // Half of the steps follow the main path, so that a week often has several paid advances.
  name: fc.oneof(
    fc.constantFrom('request', 'approve', 'pay'),
    fc.constantFrom(...Object.keys(OPERATIONS)),
  ),
  amountEuros: fc.integer({ min: 10, max: 90 }),
  entryIndex: fc.nat(2),
  workedMinutes: fc.integer({ min: 1, max: 12 * 60 }),
});

function listRows(table, worker) {
  return testServer.database
    .selectFrom(table)
    .selectAll()
    .where('userId', '=', worker.id)
    .orderBy('createdAt')
    .execute();
}

/** Returns the operation's response, or undefined when a product rule refuses it. */
async function runStep(step, worker, staff) {
  const advance = (await listRows('advances', worker)).at(-1) ?? { id: randomUUID() };
  const entry = (await listRows('timeEntries', worker))[step.entryIndex];
  return OPERATIONS[step.name]({ ...step, worker, staff, advance, entry }).catch((error) => {
    if (![404, 409, 422].includes(error.status)) throw error;
  });
}

/** Computed from the stored rows, without the product's calculation. */
async function readWeekTotals(worker) {
  const approvedMinutes = (await listRows('timeEntries', worker))
    .filter(({ status }) => status === 'approved')
    .reduce((sum, { workedMinutes }) => sum + workedMinutes, 0);
  const advances = (await listRows('advances', worker)).filter(({ status }) =>
    ['approved', 'paid'].includes(status),
  );
  return {
    capCents: Math.floor((approvedMinutes * HOURLY_RATE_CENTS) / (60 * 2 * 100)) * 100,
    advancedCents: advances.reduce((sum, { amountCents }) => sum + amountCents, 0),
    advanceCount: advances.length,
  };
}

it(
  "never lets an approval take a week's advances above its cap",
  { timeout: 240_000 },
  async () => {
    const staff = await createStaff();
    let maxAdvanceCount = 0;

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }), async (steps) => {
        const worker = await createTempWorker({
          workedMinutes: 30 * 60,
          hourlyRateCents: HOURLY_RATE_CENTS,
          timeEntryStatus: 'submitted',
        });
        for (const step of steps) {
          const response = await runStep(step, worker, staff);
          if (response?.status !== 'approved') continue;
          const { advancedCents, capCents, advanceCount } = await readWeekTotals(worker);
          expect(advancedCents).toBeLessThanOrEqual(capCents);
          maxAdvanceCount = Math.max(maxAdvanceCount, advanceCount);
        }
      }),
      { seed: 20_270_108, numRuns: RUN_COUNT },
    );

    // Guards against a vacuous pass: the sequences reached approvals that follow payments.
    expect(maxAdvanceCount).toBeGreaterThan(1);
  },
);
