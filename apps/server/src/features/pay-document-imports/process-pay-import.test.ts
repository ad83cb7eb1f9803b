import { readdir } from 'node:fs/promises';

import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import {
  buildPayImportRequest,
  createBranch,
  createPayrollPdf,
  createPdf,
  createStaff,
  createTempWorker,
  createUser,
  generatePayslipSpecimens,
  getNotificationTypes,
  importPayDocuments,
  listTableRows,
  requestAndPurge,
  runQueuedJobs,
  testServer,
  uploadPayImportFiles,
} from '../../../test/fixtures';
import { deleteExpiredPayImportsJob } from './delete-expired-pay-imports';

let staff;
beforeEach(async () => {
  staff = await createStaff();
});

const importPages = async (pageTexts, fields) =>
  importPayDocuments(staff, await createPdf({ pageTexts }), fields);

async function addPages({ id }, pageTexts) {
  const fileIds = await uploadPayImportFiles(staff, [{ content: await createPdf({ pageTexts }) }]);
  await staff.client.addPayImportFiles({ params: { id }, body: { fileIds } });
  await runQueuedJobs();
  return staff.client.getPayImport({ params: { id } });
}

it('matches 300 workers with namesakes and two-page slips, and leaves one unknown number', async () => {
  const payslips = generatePayslipSpecimens(301);
  const expectedItems = [];
  for (const { netPayCents, pageCount, ...columns } of payslips.slice(0, 300)) {
    const { id } = await createUser({ role: 'temp', ...columns });
    expectedItems.push({ status: 'matched', userId: id, netPayCents, pageCount });
  }

  const { items } = await importPayDocuments(staff, await createPayrollPdf(payslips));

  expect(items).toMatchObject([
    ...expectedItems,
    { user: null, errorCode: 'unknown_payroll_number' },
  ]);
});

it("treats another branch's number as unknown", async () => {
  await createTempWorker({ payrollNumber: '0412', branchId: (await createBranch()).id });

  const { items } = await importPages(['Matricule : 0412']);

  expect(items).toMatchObject([{ user: null, errorCode: 'unknown_payroll_number' }]);
});

it.each([
  ['Net à payer : 1 327,87 €', 132_787],
  ['Net à payer avant impôt 1 400,00\nNet payé en euros 1327.87', 132_787],
  ['Net à payer : -12,50', -1250],
  ['Net à payer avant impôt 1 400,00', null],
  ['Net à payer 900,00\nNet à payer 427,87', null],
])('reads the net pay of %j as %s', async (text, netPayCents) => {
  expect((await importPages([text])).items).toMatchObject([{ netPayCents }]);
});

it('matches nobody with consecutively numbered scans', async () => {
  await createTempWorker({ payrollNumber: '0412' });
  const content = await createPdf({ pageTexts: [''] });
  const scans = ['0411.pdf', '0412.pdf'].map((fileName) => ({ fileName, content }));

  const { items } = await importPages([''], { fileIds: await uploadPayImportFiles(staff, scans) });

  expect(items).toMatchObject([{ user: null }, { user: null, errorCode: 'name_mismatch' }]);
});

it('lists the workers with hours and no slip', async () => {
  await createTempWorker({ payrollNumber: '0412', workedMinutes: 420 });
  const worker = await createTempWorker({ payrollNumber: '0388', workedMinutes: 420 });

  const preview = await importPages(['Matricule : 0412', 'Sommaire'], { period: '2027-01' });

  expect(preview.workersWithoutPayslip).toMatchObject([{ id: worker.id }]);
});

it('refuses 2,001 pages and keeps no file', async () => {
  const payImport = await importPages(Array(2001).fill(''));

  expect(payImport).toMatchObject({ status: 'failed', errorCode: 'too_many_pages' });
  expect(await listTableRows('files')).toEqual([]);
});

it('appends the items of added files', async () => {
  const { items } = await addPages(await importPages(['Mat. 0412']), ['Mat. 0388']);

  expect(items.map(({ payrollNumbers }) => payrollNumbers)).toEqual([['0412'], ['0388']]);
});

it('keeps its items when added files exceed the page limit', async () => {
  const payImport = await addPages(await importPages(['Mat. 0412']), Array(2000).fill(''));

  expect(payImport).toMatchObject({
    status: 'ready',
    errorCode: 'too_many_pages',
    items: [{ pageCount: 1 }],
  });
});

it('resumes after a storage failure without repeating an item', async () => {
  const body = await buildPayImportRequest(
    staff,
    await createPdf({ pageTexts: ['Mat. 1', 'Mat. 2', 'Mat. 3'] }),
  );
  const { fileStorage } = testServer;
  const writeFile = fileStorage.writeFile.bind(fileStorage);
  const writeSpy = vi
    .spyOn(fileStorage, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  onTestFinished(() => writeSpy.mockRestore());
  testServer.logger.level = 'silent';
  await staff.client.createPayImport({ body });
  await runQueuedJobs();

  await runQueuedJobs();

  const { items } = await staff.client.getPayImport({ params: body });
  expect(items.map(({ firstPageNumber }) => firstPageNumber)).toEqual([1, 2, 3]);
});

it('leaves no stored bytes after the import is deleted', async () => {
  const { id } = await importPages(['Mat. 0412', 'Mat. 0388']);

  await staff.client.deletePayImport({ params: { id } });
  await runQueuedJobs();

  const entries = await readdir(testServer.storageDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
});

it('deletes the files of an expired import', async () => {
  const { expiresAt } = await importPages(['Mat. 0412']);

  testServer.clock.setCurrentTime(expiresAt);
  await deleteExpiredPayImportsJob.runJob(testServer);

  expect(await listTableRows('files')).toEqual([]);
});

it('notifies the creator of an expired import', async () => {
  const { expiresAt } = await importPages(['Mat. 0412']);

  testServer.clock.setCurrentTime(expiresAt);
  await deleteExpiredPayImportsJob.runJob(testServer);

  expect(await getNotificationTypes(staff)).toEqual(['pay_import_expired']);
});

it("deletes a purged worker's pages and files, also the unmatched ones", async () => {
  const worker = await createTempWorker({ payrollNumber: '0412' });
  const { items } = await importPages([
    'Mat. 0412',
    'Mat. 0412\nMat. 0388',
    'Mat. 0388',
    'DIALLO Malik',
  ]);

  await requestAndPurge(staff, worker);

  expect(await listTableRows('payImportItems')).toMatchObject([{ id: items[2].id }]);
  expect(await listTableRows('files')).toMatchObject([{ id: items[2].fileId }]);
});
