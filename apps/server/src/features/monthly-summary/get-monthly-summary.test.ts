import { expect, it } from 'vitest';

import { createAssignment, createTempWorker, createTimeEntry } from '../../../test/fixtures';

function getSummary(worker, period = '2027-01') {
  return worker.client.getMonthlySummary({ params: { period } });
}

it('totals hours and base gross pay by assignment', async () => {
  const worker = await createTempWorker({ workedMinutes: 20 * 60, hourlyRateCents: 1200 });
  await createTimeEntry(
    await createAssignment(worker, { clientName: 'Batiro', hourlyRateCents: 1350 }),
  );

  expect(await getSummary(worker)).toMatchObject({
    workedMinutes: 27 * 60,
    grossPayCents: 33_450,
    assignments: [
      { clientName: 'Logivane', workedMinutes: 20 * 60, grossPayCents: 24_000 },
      { clientName: 'Batiro', workedMinutes: 7 * 60, grossPayCents: 9_450 },
    ],
  });
});

it('includes submitted hours and lists them as unapproved', async () => {
  const worker = await createTempWorker({ workedMinutes: 10 * 60 });
  await createTimeEntry(worker.assignment, { status: 'submitted' });

  expect(await getSummary(worker)).toMatchObject({
    workedMinutes: 17 * 60,
    unapprovedMinutes: 7 * 60,
    assignments: [{ unapprovedEntries: [{ workDate: '2027-01-08', workedMinutes: 7 * 60 }] }],
  });
});

it('omits rejected hours', async () => {
  const worker = await createTempWorker({ workedMinutes: 7 * 60, timeEntryStatus: 'rejected' });

  expect(await getSummary(worker)).toMatchObject({ workedMinutes: 0, assignments: [] });
});

it("omits another worker's hours", async () => {
  await createTempWorker({ workedMinutes: 7 * 60 });

  expect(await getSummary(await createTempWorker())).toMatchObject({ workedMinutes: 0 });
});

it('counts a night shift in the month of its start date', async () => {
  const worker = await createTempWorker({ assignment: { startDate: '2026-12-28' } });
  await createTimeEntry(worker.assignment, {
    workDate: '2026-12-31',
    startTime: '22:00',
    endTime: '06:00',
  });

  expect((await getSummary(worker, '2026-12')).workedMinutes).toBe(7 * 60);
  expect((await getSummary(worker, '2027-01')).workedMinutes).toBe(0);
});
