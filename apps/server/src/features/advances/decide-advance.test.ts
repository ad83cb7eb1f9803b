import { beforeEach, expect, it } from 'vitest';

import {
  buildShift,
  createAdvance,
  createStaff,
  createTempWorker,
  getAuditActions,
  getNotificationTypes,
  TEST_START_TIME,
  testServer,
} from '../../../test/fixtures';

const REFUSAL = { reason: 'RIB à remplacer' };
let staff;

beforeEach(async () => {
  staff = await createStaff();
});

/** By default, 20 approved hours and a request of 120 EUR. */
async function createRequest(workerFields, advanceFields) {
  const worker = await createTempWorker({ workedMinutes: 20 * 60, ...workerFields });
  const { id } = await createAdvance(worker, advanceFields);
  return { worker, params: { id }, timeEntryIds: worker.timeEntries.map((entry) => entry.id) };
}

it('approves 120 EUR on 20 approved hours', async () => {
  const { params } = await createRequest();

  expect(await staff.client.approveAdvance({ params })).toMatchObject({ status: 'approved' });
});

it('rejects the approval of 240 EUR when 20 of 40 hours are approved', async () => {
  const { params, timeEntryIds } = await createRequest(
    { workedMinutes: 40 * 60, timeEntryStatus: 'submitted' },
    { amountCents: 24_000 },
  );
  await staff.client.approveTimeEntries({ body: { timeEntryIds: timeEntryIds.slice(0, 2) } });

  await expect(staff.client.approveAdvance({ params })).rejects.toMatchObject({
    status: 409,
    code: 'advance_exceeds_approved_hours',
  });
});

it('approves the hours and the advance in one request', async () => {
  const { params, timeEntryIds } = await createRequest({ timeEntryStatus: 'submitted' });

  await staff.client.approveAdvance({ params, body: { timeEntryIds } });

  expect(await staff.client.getAdvanceReview({ params })).toMatchObject({
    status: 'approved',
    approvableCents: 12_000,
  });
});

it('leaves the hours submitted when the approval fails', async () => {
  const { params, timeEntryIds } = await createRequest({ timeEntryStatus: 'submitted' });
  const body = { timeEntryIds: timeEntryIds.slice(0, 1) };

  await expect(staff.client.approveAdvance({ params, body })).rejects.toMatchObject({
    status: 409,
  });

  expect(await staff.client.getAdvanceReview({ params })).toMatchObject({ approvableCents: 0 });
});

it("approves last week's request on last week's hours", async () => {
  const { params } = await createRequest();
  testServer.clock.advanceTime({ days: 3 });

  expect(await staff.client.approveAdvance({ params })).toMatchObject({ status: 'approved' });
});

it('shows an excess of 48 EUR when the hours behind 120 EUR paid are corrected to 12', async () => {
  const { worker, timeEntryIds } = await createRequest({}, { status: 'paid' });

  await staff.client.correctTimeEntry({
    params: { id: timeEntryIds[1] },
    body: { ...buildShift(2 * 60), version: 1, reason: 'Relevé du client' },
  });

  expect(await worker.client.getAdvanceEligibility()).toMatchObject({ eligibleMaxCents: 0 });
  expect(
    (await staff.client.listStaffAdvances({ query: { userId: worker.id } })).items,
  ).toMatchObject([{ status: 'paid', amountCents: 12_000, excessCents: 4800 }]);
});

it('gives the worker the reason of a refusal', async () => {
  const { worker, params } = await createRequest();

  await staff.client.refuseAdvance({ params, body: REFUSAL });

  expect(await worker.client.getAdvance({ params })).toMatchObject({
    status: 'refused',
    refuseReason: REFUSAL.reason,
  });
});

it('tells the second of two concurrent deciders what happened', async () => {
  const { worker, params } = await createRequest();

  const results = await Promise.allSettled([
    staff.client.approveAdvance({ params }),
    staff.client.refuseAdvance({ params, body: REFUSAL }),
  ]);

  const { status } = await worker.client.getAdvance({ params });
  expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([
    { status: 409, values: { context: status } },
  ]);
});

it('rejects the payment of an advance that is not approved', async () => {
  const { params } = await createRequest();

  await expect(staff.client.markAdvancePaid({ params })).rejects.toMatchObject({ status: 409 });
});

it('audits each decision', async () => {
  const { params } = await createRequest();

  await staff.client.approveAdvance({ params });
  await staff.client.markAdvancePaid({ params });

  expect(await getAuditActions(staff)).toEqual(['advance.approved', 'advance.paid']);
});

it('notifies the worker of each decision', async () => {
  const { worker, params } = await createRequest();

  await staff.client.approveAdvance({ params });
  await staff.client.markAdvancePaid({ params });

  expect(await getNotificationTypes(worker)).toEqual(['advance_paid', 'advance_approved']);
});

it('settles the hours and the advance of a purged user', async () => {
  const { params, timeEntryIds } = await createRequest({
    timeEntryStatus: 'submitted',
    purgedAt: TEST_START_TIME,
  });

  await staff.client.approveAdvance({ params, body: { timeEntryIds } });

  expect(await staff.client.markAdvancePaid({ params })).toMatchObject({ status: 'paid' });
});
