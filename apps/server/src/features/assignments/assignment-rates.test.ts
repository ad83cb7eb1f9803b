import { beforeEach, expect, it } from 'vitest';

import {
  buildAssignmentRequest,
  buildTimeEntryRequest,
  createStaff,
  createTempWorker,
  createTimeEntry,
} from '../../../test/fixtures';

let staff, worker;

beforeEach(async () => {
  [staff, worker] = await Promise.all([createStaff(), createTempWorker({ hourlyRateCents: 1200 })]);
});

function changeRate(hourlyRateCents) {
  return staff.client.updateAssignment({
    params: { id: worker.assignment.id },
    body: buildAssignmentRequest(worker, { hourlyRateCents }),
  });
}

function submitShift(workDate) {
  return worker.client.submitTimeEntry({
    body: buildTimeEntryRequest(worker.assignment, { workDate }),
  });
}

it.each([
  ['2027-01-07', 1200],
  ['2027-01-08', 1400],
])('gives %s the rate %i after a raise on 8 January', async (workDate, hourlyRateCents) => {
  await createTimeEntry(worker.assignment, { workDate: '2027-01-04' });
  await changeRate(1400);

  expect(await submitShift(workDate)).toMatchObject({ hourlyRateCents });
});

it('applies to earlier days a rate that is corrected before any time entry', async () => {
  await changeRate(1400);

  expect(await submitShift('2027-01-07')).toMatchObject({ hourlyRateCents: 1400 });
});
