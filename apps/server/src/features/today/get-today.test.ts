import { beforeEach, expect, it } from 'vitest';

import {
  createAdvance,
  createAssignment,
  createCandidate,
  createOtherBranchStaff,
  createStaff,
  createTempWorker,
  createTimeEntry,
  createValidDocuments,
  publishPayDocument,
  sendMessage,
} from '../../../test/fixtures';

let staff;
beforeEach(async () => {
  staff = await createStaff();
});

it("counts a worker's submitted week once", async () => {
  await createTempWorker({ workedMinutes: 20 * 60, timeEntryStatus: 'submitted' });

  expect((await staff.client.getToday()).queues.timeEntries.itemCount).toBe(1);
});

it('counts nothing from another branch', async () => {
  const worker = await createTempWorker({ workedMinutes: 20 * 60, timeEntryStatus: 'submitted' });
  await createAdvance(worker, { status: 'requested' });
  await sendMessage(worker);

  const queues = await (await createOtherBranchStaff()).client.getStaffQueues();

  expect(Object.values(queues).filter(({ itemCount }) => itemCount > 0)).toEqual([]);
});

it('lists a candidate with five valid documents as ready', async () => {
  const candidate = await createCandidate();
  await createValidDocuments(candidate);

  expect((await staff.client.getToday()).readyCandidates).toMatchObject([{ id: candidate.id }]);
});

it('omits a candidate with an expired document', async () => {
  await createValidDocuments(await createCandidate(), { medical: '2027-01-07' });

  expect((await staff.client.getToday()).readyCandidates).toEqual([]);
});

it("counts last month's workers who have a pay slip", async () => {
  const workers = [await createTempWorker(), await createTempWorker()];
  for (const worker of workers) {
    await createTimeEntry(
      await createAssignment(worker, { startDate: '2026-12-01', endDate: '2026-12-04' }),
      { workDate: '2026-12-01' },
    );
  }
  await publishPayDocument(staff, workers[0]);

  expect((await staff.client.getToday()).payroll).toEqual({
    period: '2026-12',
    workerCount: 2,
    paidWorkerCount: 1,
  });
});
