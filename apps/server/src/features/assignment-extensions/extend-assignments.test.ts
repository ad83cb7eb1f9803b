import { beforeEach, expect, it } from 'vitest';

import {
  createAssignment,
  createStaff,
  createTempWorker,
  createValidDocuments,
  getNotificationTypes,
  listTableRows,
} from '../../../test/fixtures';

let staff;
let malik;
let lea;
let request;
beforeEach(async () => {
  [staff, malik, lea] = [
    await createStaff(),
    await createTempWorker(),
    await createTempWorker({ lastName: 'Garnier' }),
  ];
  await createValidDocuments(malik);
  await createValidDocuments(lea, { identity: '2027-02-10' });
  request = { assignmentIds: [malik.assignment.id, lea.assignment.id], endDate: '2027-02-26' };
});

const listEndDates = async () => (await listTableRows('assignments')).map(({ endDate }) => endDate);

it("lists each worker's documents that expire by the new end date", async () => {
  const { items } = await staff.client.previewBulkExtension({ body: request });

  expect(items).toMatchObject([
    { user: { id: malik.id }, documentTypes: [] },
    { user: { id: lea.id }, documentTypes: ['identity'] },
  ]);
});

it('names an assignment that already ends later', async () => {
  const { id } = await createAssignment(malik, { endDate: '2027-03-31' });

  const { items } = await staff.client.previewBulkExtension({
    body: { ...request, assignmentIds: [id] },
  });

  expect(items).toMatchObject([{ id, errorCode: 'assignment_end_not_later' }]);
});

it('extends nothing while a warning is unconfirmed', async () => {
  await expect(staff.client.extendAssignments({ body: request })).rejects.toMatchObject({
    code: 'assignment_documents_expiring',
  });

  expect(await listEndDates()).toEqual(['2027-01-29', '2027-01-29']);
});

it('extends every assignment', async () => {
  await staff.client.extendAssignments({
    body: { ...request, confirmedAssignmentIds: [lea.assignment.id] },
  });

  expect(await listEndDates()).toEqual(['2027-02-26', '2027-02-26']);
});

it('notifies the worker of an extended assignment', async () => {
  await staff.client.extendAssignments({
    body: { ...request, confirmedAssignmentIds: [lea.assignment.id] },
  });

  expect(await getNotificationTypes(lea)).toEqual(['assignment_extended']);
});
