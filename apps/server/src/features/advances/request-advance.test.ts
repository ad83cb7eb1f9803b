import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  buildShift,
  createAdvance,
  createAssignment,
  createTempWorker,
  createTimeEntry,
  testServer,
} from '../../../test/fixtures';

const TWENTY_HOURS = { workedMinutes: 20 * 60 };

function requestAmount(worker, amountCents, id = randomUUID()) {
  return worker.client.requestAdvance({ body: { id, amountCents } });
}

async function getEligibleMaxCents(worker) {
  return (await worker.client.getAdvanceEligibility()).eligibleMaxCents;
}

describe('eligibility', () => {
  it.each([
    [20 * 60, 1200, 12_000, null],
    [15 * 60, 1640, 12_300, null],
    [100, 1200, 1000, null],
    [99, 1200, 900, 'below_minimum'],
    [0, 1200, 0, 'no_hours'],
  ])(
    'gives %i minutes at %i cents a maximum of %i, with disabledReason %s',
    async (workedMinutes, hourlyRateCents, eligibleMaxCents, disabledReason) => {
      const worker = await createTempWorker({ workedMinutes, hourlyRateCents });

      expect(await worker.client.getAdvanceEligibility()).toMatchObject({
        eligibleMaxCents,
        disabledReason,
      });
    },
  );

  it.each([
    [20, 'paid', 0, 'cap_reached'],
    [35, 'paid', 9000, null],
    [35, 'approved', 9000, 'open_request'],
    [20, 'refused', 12_000, null],
    [20, 'cancelled', 12_000, null],
  ])(
    'gives %i hours with 120 EUR %s a maximum of %i, with disabledReason %s',
    async (hourCount, status, eligibleMaxCents, disabledReason) => {
      const worker = await createTempWorker({ workedMinutes: hourCount * 60 });
      await createAdvance(worker, { amountCents: 12_000, status });

      expect(await worker.client.getAdvanceEligibility()).toMatchObject({
        eligibleMaxCents,
        disabledReason,
      });
    },
  );

  it('rounds down once, after summing two rates', async () => {
    const worker = await createTempWorker({ workedMinutes: 450, hourlyRateCents: 1250 });
    await createTimeEntry(
      await createAssignment(worker, { hourlyRateCents: 1350 }),
      buildShift(450),
    );

    expect(await getEligibleMaxCents(worker)).toBe(9700);
  });

  it.each([
    ['submitted', 12_000],
    ['rejected', 0],
  ])('counts 20 %s hours as %i cents', async (timeEntryStatus, expectedCents) => {
    const worker = await createTempWorker({ ...TWENTY_HOURS, timeEntryStatus });

    expect(await getEligibleMaxCents(worker)).toBe(expectedCents);
  });

  it('counts the hours of an assignment that ended earlier in the week', async () => {
    const worker = await createTempWorker({
      ...TWENTY_HOURS,
      assignment: { endDate: '2027-01-05' },
    });

    expect(await getEligibleMaxCents(worker)).toBe(12_000);
  });

  it('reports no_assignment before the first day', async () => {
    const worker = await createTempWorker({ assignment: { startDate: '2027-01-09' } });

    expect(await worker.client.getAdvanceEligibility()).toMatchObject({
      disabledReason: 'no_assignment',
    });
  });

  it('applies advanceSharePercent', async () => {
    testServer.config.advanceSharePercent = 70;

    expect(await getEligibleMaxCents(await createTempWorker(TWENTY_HOURS))).toBe(16_800);
  });

  it.each([
    ['2026-08-09T21:59:59Z', '2026-08-03'],
    ['2026-08-09T22:00:00Z', '2026-08-10'],
    ['2027-01-01T12:00:00Z', '2026-12-28'],
  ])('puts %s in week %s', async (currentTime, weekStart) => {
    testServer.clock.setCurrentTime(currentTime);
    const worker = await createTempWorker();

    expect(await worker.client.getAdvanceEligibility()).toMatchObject({ weekStart });
  });
});

describe('request', () => {
  it.each([1000, 12_000])('accepts %i cents for 20 hours', async (amountCents) => {
    const worker = await createTempWorker(TWENTY_HOURS);

    expect(await requestAmount(worker, amountCents)).toMatchObject({
      amountCents,
      status: 'requested',
    });
  });

  it.each([
    [900, 'advance_below_minimum'],
    [12_100, 'advance_above_maximum'],
    [1050, 'advance_not_whole_euros'],
  ])('rejects %i cents with %s', async (amountCents, code) => {
    const worker = await createTempWorker(TWENTY_HOURS);

    await expect(requestAmount(worker, amountCents)).rejects.toMatchObject({
      status: 422,
      fieldErrors: [{ path: 'amountCents', code }],
    });
  });

  it('accepts one of 20 concurrent requests and answers 409 to the others', async () => {
    const worker = await createTempWorker(TWENTY_HOURS);

    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => requestAmount(worker, 1000)),
    );

    expect(results.flatMap(({ reason }) => reason?.status ?? [])).toEqual(Array(19).fill(409));
  });

  it('returns the first advance for a repeated request', async () => {
    const worker = await createTempWorker(TWENTY_HOURS);
    const advance = await requestAmount(worker, 5000);

    expect(await requestAmount(worker, 5000, advance.id)).toEqual(advance);
  });

  it('is forbidden when advances_enabled is false', async () => {
    testServer.config.featureFlags = { ...testServer.config.featureFlags, advances_enabled: false };

    await expect(requestAmount(await createTempWorker(TWENTY_HOURS), 1000)).rejects.toMatchObject({
      code: 'feature_disabled',
    });
  });

  it('can be cancelled while requested', async () => {
    const worker = await createTempWorker(TWENTY_HOURS);
    const { id } = await createAdvance(worker);

    expect(await worker.client.cancelAdvance({ params: { id } })).toMatchObject({
      status: 'cancelled',
    });
  });

  it('cannot be cancelled once approved', async () => {
    const worker = await createTempWorker(TWENTY_HOURS);
    const { id } = await createAdvance(worker, { status: 'approved' });

    await expect(worker.client.cancelAdvance({ params: { id } })).rejects.toMatchObject({
      status: 409,
    });
  });
});
