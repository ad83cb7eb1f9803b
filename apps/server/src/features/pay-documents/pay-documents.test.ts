import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildPayDocumentRequest,
  createAssignment,
  createOtherBranchStaff,
  createStaff,
  createTempWorker,
  createTimeEntry,
  downloadFile,
  getAuditActions,
  getNotificationTypes,
  publishPayDocument,
  readZipResponse,
} from '../../../test/fixtures';

const OCTOBER_DATES = { startDate: '2026-10-01', endDate: '2026-10-30' };

let staff;
let worker;
beforeEach(async () => {
  [staff, worker] = [await createStaff(), await createTempWorker()];
});

async function listPayDocuments() {
  return (await worker.client.listPayDocuments({ query: {} })).items;
}

async function createRevokedPayslip() {
  const { id } = await publishPayDocument(staff, worker);
  return staff.client.revokePayDocument({ params: { id } });
}

describe('publication', () => {
  it('keeps several pay slips for one month', async () => {
    await publishPayDocument(staff, worker, { netPayCents: 132_787 });
    await publishPayDocument(staff, worker);

    expect(await listPayDocuments()).toMatchObject([
      { netPayCents: null },
      { netPayCents: 132_787 },
    ]);
  });

  it('notifies the worker once for a repeated request', async () => {
    const body = await buildPayDocumentRequest(staff, worker);

    await Promise.all([
      staff.client.publishPayDocument({ body }),
      staff.client.publishPayDocument({ body }),
    ]);

    expect(await getNotificationTypes(worker)).toEqual(['pay_document_published']);
  });

  it('refuses to give one file to a second worker', async () => {
    const { file } = await publishPayDocument(staff, worker);

    await expect(
      publishPayDocument(staff, await createTempWorker(), { fileId: file.id }),
    ).rejects.toMatchObject({ code: 'file_already_published' });
  });

  it("hides a worker's documents from another branch's list", async () => {
    await publishPayDocument(staff, worker);

    const { items } = await (
      await createOtherBranchStaff()
    ).client.listStaffPayDocuments({ query: { userId: worker.id } });

    expect(items).toEqual([]);
  });
});

describe('revocation', () => {
  it("removes the document from the worker's list", async () => {
    await createRevokedPayslip();

    expect(await listPayDocuments()).toEqual([]);
  });

  it('makes the file 404 for the worker', async () => {
    const { file } = await createRevokedPayslip();

    await expect(downloadFile(worker, file.id)).rejects.toMatchObject({ status: 404 });
  });

  it('lists the file in the revokedFileIds of Home', async () => {
    const { file } = await createRevokedPayslip();

    expect((await worker.client.getHome()).revokedFileIds).toEqual([file.id]);
  });

  it('is audited', async () => {
    await createRevokedPayslip();

    expect(await getAuditActions(staff)).toEqual([
      'pay_document.published',
      'pay_document.revoked',
    ]);
  });

  it('answers a second revocation with 409', async () => {
    const { id } = await createRevokedPayslip();

    await expect(staff.client.revokePayDocument({ params: { id } })).rejects.toMatchObject({
      status: 409,
      code: 'pay_document_revoked',
    });
  });
});

describe('certificate', () => {
  it("belongs to the worker's only assignment of the period", async () => {
    const { id } = await createAssignment(worker, OCTOBER_DATES);

    expect(
      await publishPayDocument(staff, worker, { kind: 'certificate', period: '2026-10' }),
    ).toMatchObject({ assignment: { id } });
  });

  it("rejects another worker's assignment", async () => {
    const { id: assignmentId } = await createAssignment(await createTempWorker(), OCTOBER_DATES);

    await expect(
      publishPayDocument(staff, worker, { kind: 'certificate', assignmentId }),
    ).rejects.toMatchObject({ status: 422 });
  });

  it('notifies the branch once when it is requested twice', async () => {
    const { id } = await createAssignment(worker, OCTOBER_DATES);

    await worker.client.requestCertificate({ params: { id } });
    await worker.client.requestCertificate({ params: { id } });

    expect(await getNotificationTypes(staff)).toEqual(['certificate_requested']);
  });

  it('queues no request once it is published', async () => {
    const { id } = await createAssignment(worker, OCTOBER_DATES);
    await publishPayDocument(staff, worker, { kind: 'certificate', assignmentId: id });

    await worker.client.requestCertificate({ params: { id } });

    expect((await staff.client.listCertificateRequests({ query: {} })).items).toEqual([]);
  });

  it('closes its request when it is published', async () => {
    const { id } = await createAssignment(worker, OCTOBER_DATES);
    await worker.client.requestCertificate({ params: { id } });

    await publishPayDocument(staff, worker, { kind: 'certificate', assignmentId: id });

    expect((await staff.client.listCertificateRequests({ query: {} })).items).toEqual([]);
  });
});

describe('archive', () => {
  it('gives two pay slips of one month unique names', async () => {
    await publishPayDocument(staff, worker);
    await publishPayDocument(staff, worker);

    const entries = await readZipResponse(await worker.client.downloadPayDocuments());

    expect(Object.keys(entries)).toEqual(['bulletin-2026-12.pdf', 'bulletin-2026-12 (2).pdf']);
  });

  it('omits a revoked document', async () => {
    await createRevokedPayslip();

    expect(await readZipResponse(await worker.client.downloadPayDocuments())).toEqual({});
  });
});

describe('hours by month', () => {
  it.each([
    [600, 600],
    [undefined, 420],
  ])('with paidMinutes %s and 420 approved minutes is %i', async (paidMinutes, expected) => {
    await createTimeEntry(await createAssignment(worker, OCTOBER_DATES), {
      workDate: '2026-10-05',
    });
    await publishPayDocument(staff, worker, { period: '2026-10', paidMinutes });

    expect((await worker.client.getPayOverview()).months.at(-1)).toEqual({
      period: '2026-10',
      durationMinutes: expected,
    });
  });
});
