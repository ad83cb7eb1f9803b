import { beforeEach, expect, it } from 'vitest';

import {
  buildTimeEntryRequest,
  createStaff,
  createTempWorker,
  createTimeEntry,
  DAY_SHIFT,
  getAuditActions,
  getNotificationTypes,
} from '../../../test/fixtures';

const REVISION = { version: 1, reason: 'Relevé du client' };
let staff, worker;

beforeEach(async () => {
  [staff, worker] = await Promise.all([createStaff(), createTempWorker()]);
});

async function submitEntry(fields, { assignment } = worker) {
  return (await createTimeEntry(assignment, { status: 'submitted', ...fields })).id;
}

const approveEntries = (...timeEntryIds) =>
  staff.client.approveTimeEntries({ body: { timeEntryIds } });
const getTimesheet = () => worker.client.getTimesheet({ query: {} });
const listPendingWeeks = async () =>
  (await staff.client.listPendingTimesheets({ query: {} })).items;

it('approves the entries of several workers', async () => {
  const timeEntryIds = [await submitEntry(), await submitEntry({}, await createTempWorker())];

  await approveEntries(...timeEntryIds);

  const { items } = await staff.client.listStaffTimeEntries({ query: { status: 'approved' } });
  expect(items).toHaveLength(2);
});

it('audits each entry of a bulk approval', async () => {
  await approveEntries(await submitEntry(), await submitEntry({ workDate: '2027-01-07' }));

  expect(await getAuditActions(staff)).toEqual(['time_entry.approved', 'time_entry.approved']);
});

it('notifies the worker once of a bulk approval', async () => {
  await approveEntries(await submitEntry(), await submitEntry({ workDate: '2027-01-07' }));

  expect(await getNotificationTypes(worker)).toEqual(['time_entry_approved']);
});

it('approves nothing when one entry is already rejected', async () => {
  const rejectedId = await submitEntry({ status: 'rejected' }, await createTempWorker());

  await expect(approveEntries(await submitEntry(), rejectedId)).rejects.toMatchObject({
    status: 409,
    values: { context: 'rejected' },
  });
  expect(await getTimesheet()).toMatchObject({ timeEntries: [{ status: 'submitted' }] });
});

it('shows the worker a correction with its reason and the original shift', async () => {
  const params = { id: await submitEntry() };

  await staff.client.correctTimeEntry({
    params,
    body: { ...REVISION, ...DAY_SHIFT, endTime: '15:00' },
  });

  expect((await getTimesheet()).timeEntries).toMatchObject([
    { status: 'approved', workedMinutes: 360, reason: REVISION.reason, originalShift: DAY_SHIFT },
  ]);
});

it('stops counting a rejected entry', async () => {
  await staff.client.rejectTimeEntry({ params: { id: await submitEntry() }, body: REVISION });

  expect(await getTimesheet()).toMatchObject({ workedMinutes: 0 });
});

it('answers 409 to the rejection of an entry that a colleague just approved', async () => {
  const id = await submitEntry();
  await approveEntries(id);

  await expect(
    staff.client.rejectTimeEntry({ params: { id }, body: REVISION }),
  ).rejects.toMatchObject({
    status: 409,
    values: { context: 'approved' },
  });
});

it('approves an entry that staff create', async () => {
  await staff.client.createStaffTimeEntry({ body: buildTimeEntryRequest(worker.assignment) });

  expect(await getTimesheet()).toMatchObject({ timeEntries: [{ status: 'approved' }] });
});

it.each([
  ['16:00', { matchesUsualHours: true, exceedsWorkTimeLimit: false }],
  ['19:00', { matchesUsualHours: false, exceedsWorkTimeLimit: false }],
  ['19:01', { matchesUsualHours: false, exceedsWorkTimeLimit: true }],
])('flags a pending day from 08:00 to %s as %j', async (endTime, expectedFlags) => {
  await submitEntry({ endTime });

  expect(await listPendingWeeks()).toMatchObject([expectedFlags]);
});

it.each([
  [48 * 60, false],
  [48 * 60 + 1, true],
])(
  'flags a week of %i minutes with exceedsWorkTimeLimit %s',
  async (workedMinutes, exceedsWorkTimeLimit) => {
    await createTempWorker({ workedMinutes, timeEntryStatus: 'submitted' });

    expect(await listPendingWeeks()).toMatchObject([{ exceedsWorkTimeLimit }]);
  },
);

it('filters the staff list by userId', async () => {
  const id = await submitEntry();
  await createTempWorker({ workedMinutes: 60 });

  const { items } = await staff.client.listStaffTimeEntries({ query: { userId: worker.id } });

  expect(items).toMatchObject([{ id }]);
});
