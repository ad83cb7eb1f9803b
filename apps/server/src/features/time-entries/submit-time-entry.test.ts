import { expect, it } from 'vitest';

import {
  buildTimeEntryRequest,
  createTempWorker,
  createTimeEntry,
  testServer,
} from '../../../test/fixtures';

const NIGHT_SHIFT = { startTime: '22:00', endTime: '06:00', breakMinutes: 0 };
const LONG_ASSIGNMENT = { startDate: '2026-10-01', endDate: '2027-04-30' };

function submitShift(worker, fields) {
  return worker.client.submitTimeEntry({ body: buildTimeEntryRequest(worker.assignment, fields) });
}

async function listTimeEntries(worker) {
  return (await worker.client.getTimesheet({ query: {} })).timeEntries;
}

it('stores the duration without the break, and the rate', async () => {
  const worker = await createTempWorker({ hourlyRateCents: 1320 });

  expect(
    await submitShift(worker, { startTime: '8h', endTime: '16h30', breakMinutes: 60 }),
  ).toMatchObject({
    workedMinutes: 450,
    hourlyRateCents: 1320,
    status: 'submitted',
  });
});

it.each([
  ['2026-10-24', 540],
  ['2027-03-27', 420],
  ['2027-01-07', 480],
])('counts 22:00 to 06:00 from %s as %i minutes', async (workDate, workedMinutes) => {
  testServer.clock.setCurrentTime(`${workDate}T21:00:00Z`);
  const worker = await createTempWorker({ assignment: LONG_ASSIGNMENT });

  expect(await submitShift(worker, { workDate, ...NIGHT_SHIFT })).toMatchObject({ workedMinutes });
});

it('counts a Sunday night shift in the week of its start date', async () => {
  const worker = await createTempWorker({ assignment: LONG_ASSIGNMENT });

  await submitShift(worker, { workDate: '2027-01-03', ...NIGHT_SHIFT });

  expect(await worker.client.getTimesheet({ query: { weekStart: '2026-12-28' } })).toMatchObject({
    workedMinutes: 480,
  });
});

it.each([
  ['2027-01-09', 'time_entry_in_future'],
  ['2027-01-03', 'time_entry_outside_assignment'],
])('rejects workDate %s with %s', async (workDate, code) => {
  await expect(submitShift(await createTempWorker(), { workDate })).rejects.toMatchObject({
    status: 422,
    code,
  });
});

it.each([
  ['breakMinutes', 480, 'break_too_long'],
  ['endTime', '08:00', 'end_before_start'],
  ['startTime', undefined, 'required'],
])('rejects %s %s with %s', async (path, value, code) => {
  await expect(submitShift(await createTempWorker(), { [path]: value })).rejects.toMatchObject({
    fieldErrors: [{ path, code }],
  });
});

it("rejects an overlap with the previous week's night shift", async () => {
  const worker = await createTempWorker({ assignment: LONG_ASSIGNMENT });
  await submitShift(worker, { workDate: '2027-01-03', ...NIGHT_SHIFT });

  await expect(
    submitShift(worker, { workDate: '2027-01-04', startTime: '05:59' }),
  ).rejects.toMatchObject({
    code: 'time_entry_overlap',
  });
});

it('accepts a shift that starts when another ends', async () => {
  const worker = await createTempWorker();
  await submitShift(worker, { endTime: '16:00' });

  await submitShift(worker, { startTime: '16:00', endTime: '22:00' });

  expect(await listTimeEntries(worker)).toHaveLength(2);
});

it('accepts the times of a rejected entry', async () => {
  const worker = await createTempWorker();
  await createTimeEntry(worker.assignment, { status: 'rejected' });

  expect(await submitShift(worker)).toMatchObject({ status: 'submitted' });
});

it('stores one of two concurrent overlapping entries', async () => {
  const worker = await createTempWorker();

  await Promise.allSettled([submitShift(worker), submitShift(worker)]);

  expect(await listTimeEntries(worker)).toHaveLength(1);
});

it('returns the first entry for a repeated request', async () => {
  const worker = await createTempWorker();
  const timeEntry = await submitShift(worker);

  expect(await submitShift(worker, { id: timeEntry.id })).toEqual(timeEntry);
});

it('replaces a submitted entry', async () => {
  const worker = await createTempWorker();
  const { id: replacedTimeEntryId } = await submitShift(worker);

  await submitShift(worker, { replacedTimeEntryId, endTime: '15:00' });

  expect(await listTimeEntries(worker)).toMatchObject([{ endTime: '15:00' }]);
});

it('rejects the deletion of an approved entry', async () => {
  const worker = await createTempWorker();
  const { id } = await createTimeEntry(worker.assignment, { status: 'approved' });

  await expect(worker.client.deleteTimeEntry({ params: { id } })).rejects.toMatchObject({
    status: 409,
  });
});

it('plans only the usual days inside the assignment', async () => {
  const worker = await createTempWorker({ assignment: { startDate: '2027-01-06' } });

  expect(await worker.client.getTimesheet({ query: {} })).toMatchObject({
    plannedMinutes: 21 * 60,
  });
});
