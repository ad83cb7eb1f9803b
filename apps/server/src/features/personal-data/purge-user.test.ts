import { beforeEach, describe, expect, it } from 'vitest';

import * as fixtures from '../../../test/fixtures';

/** Written in every free-text field that the purge must erase. */
const MARKER = 'Confidentiel';

let staff;
let worker;
beforeEach(async () => {
  staff = await fixtures.createStaff({ passwordHash: null });
  worker = await fixtures.createTempWorker({
    workedMinutes: 420,
    timeEntryStatus: 'submitted',
    payrollNumber: '0412',
    assignment: { instructions: MARKER },
  });
});

async function createEveryRecord() {
  await fixtures.signInUser(worker, { deviceName: MARKER });
  await fixtures.registerDeviceToken(worker, MARKER);
  await worker.client.updatePushSetting({ body: { category: 'offers', isMuted: true } });
  await fixtures.saveProfile(worker, {
    desiredJobs: [MARKER],
    shareLocation: true,
    latitude: 45.76,
    longitude: 4.86,
  });
  await fixtures.createCv(worker, { fileName: `${MARKER}.pdf` });
  await fixtures.submitCvForm(worker, { headline: MARKER });
  await fixtures.createSavedOffer(worker);
  await fixtures.createSearchAlert(worker, { keyword: MARKER });
  await fixtures.createApplication(worker, { message: MARKER, status: 'interview' });
  const { id } = await fixtures.submitDocument(worker);
  await staff.client.rejectDocument({
    params: { id },
    body: { reasonCode: 'other', comment: MARKER },
  });
  await fixtures.uploadFile(worker, { fileName: `${MARKER}.pdf` });
  await fixtures.sendMessage(worker, { text: MARKER });
  const attachment = await fixtures.uploadFile(staff, {
    purpose: 'attachment',
    fileName: `${MARKER}.pdf`,
  });
  await fixtures.sendStaffMessage(staff, worker, { text: MARKER, fileId: attachment.id });
  await fixtures.createTimeEntry(worker.assignment, { status: 'rejected' });
  await fixtures.createAdvance(worker, { status: 'paid', note: MARKER });
  await fixtures.createAdvance(worker, { status: 'refused', refuseReason: MARKER });
  await fixtures.createEvaluation(worker.assignment, { comment: MARKER });
  const pastAssignment = await fixtures.createAssignment(worker, {
    startDate: '2026-10-01',
    endDate: '2026-10-30',
  });
  await worker.client.requestCertificate({ params: { id: pastAssignment.id } });
  await worker.client.requestPasswordReset({ body: { email: worker.email } });
}

describe('purge of a worker with every kind of record and three pay slips', () => {
  let payslipContents;
  let dump;
  const findTableNames = (text) =>
    Object.keys(dump)
      .filter((name) => dump[name].includes(text))
      .sort();

  beforeEach(async () => {
    await createEveryRecord();
    payslipContents = [];
    for (const period of ['2026-10', '2026-11', '2026-12']) {
      const content = await fixtures.createPdf({ pageTexts: [period] });
      const file = await fixtures.uploadFile(staff, { purpose: 'pay_document', content });
      await staff.client.publishPayDocument({
        body: {
          id: crypto.randomUUID(),
          userId: worker.id,
          kind: 'payslip',
          period,
          fileId: file.id,
        },
      });
      payslipContents.push(content);
    }
    await fixtures.requestAndPurge(staff, worker);
    dump = await fixtures.dumpDatabase();
  });

  it('leaves no text, contact detail, credential or mail in any table', () => {
    const erasedValues = [
      MARKER,
      worker.email,
      worker.phone,
      `"${worker.postcode}"`,
      worker.passwordHash,
      'encryptedMail',
    ];

    expect(erasedValues.flatMap(findTableNames)).toEqual([]);
  });

  it('leaves the user id only in retained tables', () => {
    expect(findTableNames(worker.id)).toEqual([
      'advances',
      'assignments',
      'audit_events',
      'file_references',
      'pay_documents',
      'time_entries',
      'users',
    ]);
  });

  it('leaves the name and payroll number only in users', () => {
    expect([worker.lastName, '"0412"'].map(findTableNames)).toEqual([['users'], ['users']]);
  });

  it('deletes rejected hours and refused advances', () => {
    expect(JSON.parse(dump.time_entries)).toMatchObject([{ status: 'submitted' }]);
    expect(JSON.parse(dump.advances)).toMatchObject([{ status: 'paid' }]);
  });

  it('reduces audit events to ids', () => {
    expect(new Set(JSON.parse(dump.audit_events).map(({ details }) => details))).toEqual(
      new Set([null]),
    );
  });

  it('leaves only the unchanged pay slips in the file store', async () => {
    await fixtures.runQueuedJobs();

    expect((await fixtures.dumpFileStore()).sort(Buffer.compare)).toEqual(
      payslipContents.sort(Buffer.compare),
    );
  });

  it('gives a new account with the same email no pay slip', async () => {
    const { client } = await fixtures.signUpCandidate({ email: worker.email });

    expect(Object.keys(await fixtures.readZipResponse(await client.exportPersonalData()))).toEqual([
      'donnees.json',
    ]);
  });
});

it('erases the name of a person without payroll records', async () => {
  const candidate = await fixtures.createCandidate();

  await fixtures.requestAndPurge(staff, candidate);

  expect(await fixtures.getUserRow(candidate)).toMatchObject({ firstName: '', lastName: '' });
});

it('lets staff approve submitted hours after the purge', async () => {
  await fixtures.requestAndPurge(staff, worker);

  await staff.client.approveTimeEntries({ body: { timeEntryIds: [worker.timeEntries[0].id] } });

  expect(await staff.client.getDeletionRequest({ params: { id: worker.id } })).toMatchObject({
    submittedMinutes: 0,
  });
});

it('rejects a change of approved hours after the purge', async () => {
  const { id, version } = await fixtures.createTimeEntry(worker.assignment);
  await fixtures.requestAndPurge(staff, worker);

  await expect(
    staff.client.rejectTimeEntry({ params: { id }, body: { version, reason: 'Relevé du client' } }),
  ).rejects.toMatchObject({ code: 'user_purged' });
});

it('rejects a change of an assignment after the purge', async () => {
  const params = { id: worker.assignment.id };
  await fixtures.requestAndPurge(staff, worker);

  await expect(
    staff.client.endAssignmentEarly({ params, body: { endDate: '2027-01-15' } }),
  ).rejects.toMatchObject({ code: 'user_purged' });
});

it('refuses a purge that the user did not request', async () => {
  await expect(staff.client.purgeUser({ params: { id: worker.id } })).rejects.toMatchObject({
    code: 'deletion_not_requested',
  });
});
