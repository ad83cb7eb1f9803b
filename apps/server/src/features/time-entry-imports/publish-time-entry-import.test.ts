import { beforeEach, expect, it } from 'vitest';

import {
  createHoursCsv,
  createStaff,
  createTempWorker,
  createTimeEntry,
  getAuditActions,
  getNotificationTypes,
  importTimeEntries,
  listTableRows,
  requestAndPurge,
  testServer,
} from '../../../test/fixtures';
import { deleteExpiredTimeEntryImportsJob } from './delete-time-entry-import';

const TWO_DAYS_CSV = createHoursCsv(
  '0412;07/01/2027;8:00;16:00;60',
  '0412;08/01/2027;8:00;16:00;60',
);

let staff;
let worker;
beforeEach(async () => {
  [staff, worker] = [await createStaff(), await createTempWorker({ payrollNumber: '0412' })];
});

const importTwoDays = () => importTimeEntries(staff, TWO_DAYS_CSV);
const publishImport = ({ id }) => staff.client.publishTimeEntryImport({ params: { id } });

it('writes no hours before the confirmation', async () => {
  const preview = await importTwoDays();

  expect(preview).toMatchObject({
    status: 'ready',
    creationCount: 2,
    workerCount: 1,
    workedMinutes: 840,
  });
  expect(await listTableRows('timeEntries')).toEqual([]);
});

it("records approved hours at the assignment's rate", async () => {
  await publishImport(await importTwoDays());

  const { timeEntries } = await worker.client.getTimesheet({ query: {} });
  expect(timeEntries).toMatchObject(
    Array(2).fill({ status: 'approved', workedMinutes: 420, hourlyRateCents: 1200 }),
  );
});

it('sends one notification a worker', async () => {
  await publishImport(await importTwoDays());

  expect(await getNotificationTypes(worker)).toEqual(['time_entry_entered']);
});

it('records one audit event a worker', async () => {
  await publishImport(await importTwoDays());

  expect(await getAuditActions(staff)).toEqual(['time_entry.imported']);
});

it('writes once when two imports of one table are each confirmed twice at once', async () => {
  const imports = [await importTwoDays(), await importTwoDays()];

  await Promise.all([...imports, ...imports].map(publishImport));

  expect(await listTableRows('timeEntries')).toHaveLength(2);
  expect(await getNotificationTypes(worker)).toHaveLength(1);
});

it('previews an already imported table as duplicates', async () => {
  await publishImport(await importTwoDays());

  expect(await importTwoDays()).toMatchObject({
    creationCount: 0,
    duplicateCount: 2,
    refusalCount: 0,
  });
});

it('approves the identical entry that the worker submitted', async () => {
  await createTimeEntry(worker.assignment, { status: 'submitted' });

  await publishImport(await importTwoDays());

  expect(await listTableRows('timeEntries')).toMatchObject([
    { status: 'approved' },
    { status: 'approved' },
  ]);
});

it('writes nothing and updates the preview when a row has become invalid', async () => {
  const { id } = await importTwoDays();
  await createTimeEntry(worker.assignment, { startTime: '09:00' });

  await expect(publishImport({ id })).rejects.toMatchObject({
    status: 409,
    code: 'import_preview_outdated',
  });

  expect(await staff.client.getTimeEntryImport({ params: { id }, query: {} })).toMatchObject({
    creationCount: 1,
    refusalCount: 1,
  });
  expect(await listTableRows('timeEntries')).toHaveLength(1);
});

it('answers 409 when the payroll number has changed since the preview', async () => {
  const preview = await importTwoDays();
  await staff.client.updatePerson({ params: { id: worker.id }, body: { payrollNumber: '0421' } });

  await expect(publishImport(preview)).rejects.toMatchObject({ code: 'import_preview_outdated' });
});

it('keeps neither the file nor its rows after the publication', async () => {
  await publishImport(await importTwoDays());

  expect([await listTableRows('files'), await listTableRows('timeEntryImportRows')]).toEqual([
    [],
    [],
  ]);
});

it('deletes the rows of an abandoned import', async () => {
  await importTwoDays();

  await deleteExpiredTimeEntryImportsJob.runJob({
    ...testServer,
    clock: { getCurrentTime: () => new Date('2027-01-10') },
  });

  expect(await listTableRows('timeEntryImportRows')).toEqual([]);
});

it("deletes a purged worker's rows", async () => {
  await importTwoDays();

  await requestAndPurge(staff, worker);

  expect(await listTableRows('timeEntryImportRows')).toEqual([]);
});
