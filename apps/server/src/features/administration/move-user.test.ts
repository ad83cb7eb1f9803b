import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import {
  createAdministrator,
  createOtherBranchStaff,
  createTempWorker,
  downloadFile,
  getNotificationTypes,
  listTableRows,
  publishPayDocument,
  runDuringTransaction,
  submitDocument,
} from '../../../test/fixtures';

let administrator;
let newBranchStaff;
let worker;

beforeEach(async () => {
  [administrator, newBranchStaff] = [await createAdministrator(), await createOtherBranchStaff()];
  worker = await createTempWorker({
    workedMinutes: 420,
    timeEntryStatus: 'submitted',
    assignment: { endDate: '2027-01-05' },
  });
});

function moveWorker() {
  return administrator.client.moveUser({
    params: { id: worker.id },
    body: { branchId: newBranchStaff.branchId },
  });
}

it('moves pending records to the queues of the new branch', async () => {
  await submitDocument(worker);

  await moveWorker();

  expect(await newBranchStaff.client.getStaffQueues()).toMatchObject({
    documents: { itemCount: 1 },
    timeEntries: { itemCount: 1 },
  });
});

it('hides the user from the previous branch', async () => {
  await moveWorker();

  await expect(administrator.client.getPerson({ params: { id: worker.id } })).rejects.toMatchObject(
    { status: 404 },
  );
});

it('hides a pay slip from its uploader in the previous branch', async () => {
  const { file } = await publishPayDocument(administrator, worker);

  await moveWorker();

  await expect(downloadFile(administrator, file.id)).rejects.toMatchObject({ status: 404 });
});

it('notifies the user', async () => {
  await moveWorker();

  expect(await getNotificationTypes(worker)).toEqual(['branch_changed']);
});

it.each([
  [
    'advances',
    () => worker.client.requestAdvance({ body: { id: randomUUID(), amountCents: 1000 } }),
  ],
  [
    'certificateRequests',
    () => worker.client.requestCertificate({ params: { id: worker.assignment.id } }),
  ],
])(
  'gives the new branch a row of %s that is created during the move',
  async (table, sendRequest) => {
    const { branchId } = newBranchStaff;

    await runDuringTransaction(
      (transaction) =>
        transaction.updateTable('users').set({ branchId }).where('id', '=', worker.id).execute(),
      sendRequest,
    );

    expect(await listTableRows(table)).toMatchObject([{ branchId }]);
  },
);
