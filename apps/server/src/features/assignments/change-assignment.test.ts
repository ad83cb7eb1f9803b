import { beforeEach, expect, it } from 'vitest';

import {
  buildAssignmentRequest,
  createAssignment,
  createStaff,
  createTempWorker,
  createTimeEntry,
  createValidDocuments,
  testServer,
} from '../../../test/fixtures';
import { findCurrentAssignment } from './get-assignment';

const NEXT_MONTH = { startDate: '2027-02-01', endDate: '2027-02-26' };
let staff, worker, params;

beforeEach(async () => {
  [staff, worker] = await Promise.all([createStaff(), createTempWorker()]);
  params = { id: worker.assignment.id };
});

it.each([
  ['2027-01-03T22:59:59Z', 'planned'],
  ['2027-01-03T23:00:00Z', 'active'],
  ['2027-01-29T22:59:59Z', 'active'],
  ['2027-01-29T23:00:00Z', 'ended'],
])('derives at %s the status %s for 4 to 29 January', async (currentTime, status) => {
  testServer.clock.setCurrentTime(currentTime);

  expect(await worker.client.getAssignment({ params })).toMatchObject({ status });
});

it('lists active, planned, then ended assignments', async () => {
  await createAssignment(worker, { startDate: '2026-12-01', endDate: '2026-12-31' });
  await createAssignment(worker, NEXT_MONTH);

  const { items } = await worker.client.listAssignments({ query: {} });

  expect(items.map(({ status }) => status)).toEqual(['active', 'planned', 'ended']);
});

it('continues the list from nextCursor', async () => {
  await Promise.all(Array.from({ length: 30 }, () => createAssignment(worker, NEXT_MONTH)));
  const { nextCursor: cursor } = await worker.client.listAssignments({ query: {} });

  expect((await worker.client.listAssignments({ query: { cursor } })).items).toHaveLength(1);
});

it('filters the staff list by userId', async () => {
  await createTempWorker();

  const { items } = await staff.client.listStaffAssignments({ query: { userId: worker.id } });

  expect(items).toMatchObject([params]);
});

it('finds the next assignment when none is active', async () => {
  const { id } = await createAssignment(worker, NEXT_MONTH);
  testServer.clock.setCurrentTime('2027-01-30T12:00:00Z');

  expect(
    await findCurrentAssignment(testServer, { ...worker, timeZone: 'Europe/Paris' }),
  ).toMatchObject({ id });
});

it('extends an assignment', async () => {
  await createValidDocuments(worker);

  await staff.client.extendAssignment({ params, body: { endDate: '2027-02-26' } });

  expect(await worker.client.getAssignment({ params })).toMatchObject({ endDate: '2027-02-26' });
});

it('warns when a required document expires during the extension', async () => {
  await createValidDocuments(worker, { medical: '2027-02-10' });

  await expect(
    staff.client.extendAssignment({ params, body: { endDate: '2027-02-26' } }),
  ).rejects.toMatchObject({
    values: { documentTypes: ['medical'] },
  });
});

it('rejects an extension to the current endDate', async () => {
  await expect(
    staff.client.extendAssignment({ params, body: { endDate: '2027-01-29' } }),
  ).rejects.toMatchObject({
    code: 'assignment_end_not_later',
  });
});

it('ends an assignment early', async () => {
  await staff.client.endAssignmentEarly({ params, body: { endDate: '2027-01-07' } });

  expect(await worker.client.getAssignment({ params })).toMatchObject({ status: 'ended' });
});

it('rejects an early end before recorded hours', async () => {
  await createTimeEntry(worker.assignment, { workDate: '2027-01-08' });

  await expect(
    staff.client.endAssignmentEarly({ params, body: { endDate: '2027-01-07' } }),
  ).rejects.toMatchObject({
    code: 'assignment_has_later_hours',
  });
});

it('cancels a planned assignment', async () => {
  const { id } = await createAssignment(worker, NEXT_MONTH);

  await staff.client.cancelAssignment({ params: { id } });

  expect(await worker.client.getAssignment({ params: { id } })).toMatchObject({
    status: 'cancelled',
  });
});

it('rejects the cancellation of a started assignment', async () => {
  await expect(staff.client.cancelAssignment({ params })).rejects.toMatchObject({
    code: 'assignment_already_started',
  });
});

it('keeps the rate of existing time entries when the rate changes', async () => {
  await createTimeEntry(worker.assignment);

  await staff.client.updateAssignment({
    params,
    body: buildAssignmentRequest(worker, { hourlyRateCents: 1400 }),
  });

  expect(await worker.client.getTimesheet({ query: {} })).toMatchObject({
    assignments: [{ hourlyRateCents: 1400 }],
    timeEntries: [{ hourlyRateCents: 1200 }],
  });
});
