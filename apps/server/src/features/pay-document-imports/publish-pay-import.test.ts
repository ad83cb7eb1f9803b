import { sql } from 'kysely';
import { extractText } from 'unpdf';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createAssignment,
  createBranch,
  createPdf,
  createStaff,
  createTempWorker,
  downloadFile,
  getNotificationTypes,
  importPayDocuments,
  listTableRows,
  testServer,
} from '../../../test/fixtures';

const MALIK_PAGE = 'Matricule : 0412';
const LEA_PAGE = 'Matricule : 0388';

let staff;
let malik;
let lea;
beforeEach(async () => {
  staff = await createStaff();
  malik = await createTempWorker({ payrollNumber: '0412' });
  lea = await createTempWorker({ payrollNumber: '0388', firstName: 'Léa', lastName: 'Garnier' });
});

const importPages = async (pageTexts, fields) =>
  importPayDocuments(staff, await createPdf({ pageTexts }), fields);
const publishImport = ({ id }) => staff.client.publishPayImport({ params: { id } });
const resolveItem = ({ id, items }, index, action) =>
  staff.client.resolvePayImportItem({ params: { id, itemId: items[index].id }, body: { action } });
const assignItem = ({ id, items }, index, body) =>
  staff.client.assignPayImportItem({ params: { id, itemId: items[index].id }, body });

/** The page texts of each document that the worker can open. */
async function readDocuments(worker) {
  const { items } = await worker.client.listPayDocuments({ query: {} });
  return Promise.all(
    items.map(
      async ({ file }) =>
        (await extractText(new Uint8Array(await downloadFile(worker, file.id)))).text,
    ),
  );
}

async function expectOneSlipEach() {
  expect([await readDocuments(malik), await readDocuments(lea)]).toEqual([
    [[MALIK_PAGE]],
    [[LEA_PAGE]],
  ]);
  for (const worker of [malik, lea])
    expect(await getNotificationTypes(worker)).toEqual(['pay_document_published']);
}

describe('publication', () => {
  it('shows a worker nothing before it', async () => {
    const { items } = await importPages([MALIK_PAGE]);

    await expect(downloadFile(malik, items[0].fileId)).rejects.toMatchObject({ status: 404 });
  });

  it('gives one slip and one notification when repeated', async () => {
    const payImport = await importPages([MALIK_PAGE, LEA_PAGE]);

    await publishImport(payImport);
    await publishImport(payImport);

    await expectOneSlipEach();
  });

  it('gives one slip and one notification when two imports are each published twice at once', async () => {
    const imports = [
      await importPages([MALIK_PAGE, LEA_PAGE]),
      await importPages([LEA_PAGE, MALIK_PAGE]),
    ];

    await Promise.all([...imports, ...imports].map(publishImport));

    await expectOneSlipEach();
  });

  it('gives one slip and one notification after an interruption', async () => {
    const payImport = await importPages([MALIK_PAGE, LEA_PAGE]);
    testServer.logger.level = 'silent';
    await sql`alter table notifications add constraint injected_failure check (user_id <> ${sql.lit(lea.id)})`.execute(
      testServer.database,
    );
    const error = await publishImport(payImport).catch((failure) => failure);
    await sql`alter table notifications drop constraint injected_failure`.execute(
      testServer.database,
    );

    await publishImport(payImport);

    expect(error.status).toBe(500);
    await expectOneSlipEach();
  });

  it('withholds a slip from a worker whose payroll number changed after the match', async () => {
    const payImport = await importPages([MALIK_PAGE]);
    await staff.client.updatePerson({ params: { id: malik.id }, body: { payrollNumber: '0421' } });

    await publishImport(payImport);

    expect(await readDocuments(malik)).toEqual([]);
  });

  it('keeps an unresolved item in an import that can be reopened', async () => {
    const { id, items } = await publishImport(await importPages([MALIK_PAGE, 'Matricule : 0999']));

    expect(items).toMatchObject([{ errorCode: 'unknown_payroll_number' }]);
    expect((await staff.client.listPayImports()).items).toMatchObject([{ id, publishedCount: 1 }]);
  });

  it('keeps only the published files once every item is settled', async () => {
    const payImport = await importPages([MALIK_PAGE, LEA_PAGE]);
    await resolveItem(payImport, 1, 'discard');

    await publishImport(payImport);

    expect(await listTableRows('files')).toMatchObject([{ purpose: 'pay_document' }]);
    expect(await listTableRows('payImportItems')).toEqual([]);
  });
});

describe('duplicates', () => {
  it('flags a slip that is already published', async () => {
    await publishImport(await importPages([MALIK_PAGE]));

    const { items } = await importPages([MALIK_PAGE]);

    expect(items).toMatchObject([{ status: 'duplicate', errorCode: 'duplicate_of_published' }]);
  });

  it('publishes a second slip of the month once staff accept it', async () => {
    const payImport = await importPages(['Prime', MALIK_PAGE]);
    await assignItem(payImport, 0, { userId: malik.id });
    await resolveItem(payImport, 0, 'accept_duplicate');

    await publishImport(payImport);

    expect(await readDocuments(malik)).toHaveLength(2);
  });

  it('publishes only the replacement', async () => {
    const payImport = await importPages([MALIK_PAGE, LEA_PAGE, `${MALIK_PAGE} rectificatif`]);
    await resolveItem(payImport, 2, 'replace_duplicates');

    await publishImport(payImport);

    expect(await readDocuments(malik)).toEqual([[`${MALIK_PAGE} rectificatif`]]);
  });
});

describe('corrections', () => {
  it('publishes an item to the worker whom staff chose', async () => {
    const payImport = await importPages(['Scan']);
    await assignItem(payImport, 0, { userId: lea.id });

    await publishImport(payImport);

    expect(await readDocuments(lea)).toEqual([['Scan']]);
  });

  it("refuses another branch's worker", async () => {
    const worker = await createTempWorker({ branchId: (await createBranch()).id });

    await expect(
      assignItem(await importPages(['Scan']), 0, { userId: worker.id }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it('appends an attached page to the previous slip', async () => {
    const payImport = await importPages([MALIK_PAGE, 'Page 2', LEA_PAGE]);
    await resolveItem(payImport, 1, 'attach_to_previous');

    await publishImport(payImport);

    expect(await readDocuments(malik)).toEqual([[MALIK_PAGE, 'Page 2']]);
  });

  it("refuses to attach one worker's page to another's slip", async () => {
    const payImport = await importPages([MALIK_PAGE, LEA_PAGE]);

    await expect(resolveItem(payImport, 1, 'attach_to_previous')).rejects.toMatchObject({
      code: 'import_item_not_attachable',
    });
  });

  it('publishes a certificate once staff choose among the assignments of the period', async () => {
    const assignment = await createAssignment(malik);
    const payImport = await importPages([MALIK_PAGE], { kind: 'certificate', period: '2027-01' });
    await assignItem(payImport, 0, { userId: malik.id, assignmentId: assignment.id });

    await publishImport(payImport);

    expect(payImport.items).toMatchObject([{ errorCode: 'assignment_required' }]);
    expect(await listTableRows('payDocuments')).toMatchObject([{ assignmentId: assignment.id }]);
  });
});
