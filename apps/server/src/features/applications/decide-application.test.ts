import { describe, expect, it } from 'vitest';

import {
  createApplication,
  createCandidate,
  createOffer,
  createOtherBranchStaff,
  createStaff,
  downloadFile,
  getAuditActions,
  getNotificationTypes,
  submitDocument,
  TEST_INTERVIEW,
} from '../../../test/fixtures';

async function createInbox(fields) {
  const [staff, candidate] = await Promise.all([createStaff(), createCandidate()]);
  const { id, offer } = await createApplication(candidate, fields);
  return { staff, candidate, offer, params: { id } };
}

it('sets viewed when staff open an application', async () => {
  const { staff, candidate, params } = await createInbox();

  await staff.client.getStaffApplication({ params });

  expect((await candidate.client.getApplication({ params })).history).toMatchObject([
    { status: 'sent', staffName: null },
    { status: 'viewed', staffName: 'Camille Roux' },
  ]);
});

it('notifies the applicant of the first opening only', async () => {
  const { staff, candidate, params } = await createInbox();

  await Promise.all([
    staff.client.getStaffApplication({ params }),
    staff.client.getStaffApplication({ params }),
  ]);

  expect(await getNotificationTypes(candidate)).toEqual(['application_viewed']);
});

it('gives the applicant the time and address of an interview', async () => {
  const { staff, candidate, params } = await createInbox();

  await staff.client.scheduleInterview({ params, body: TEST_INTERVIEW });

  expect(await candidate.client.getApplication({ params })).toMatchObject({
    status: 'interview',
    interview: TEST_INTERVIEW,
  });
});

it("refuses an interview that is past in the branch's time zone", async () => {
  const { staff, params } = await createInbox();
  const body = { ...TEST_INTERVIEW, date: '2027-01-08', time: '16:00' };

  await expect(staff.client.scheduleInterview({ params, body })).rejects.toMatchObject({
    fieldErrors: [{ code: 'interview_in_past' }],
  });
});

it('audits a decision', async () => {
  const { staff, params } = await createInbox();

  await staff.client.acceptApplication({ params });

  expect(await getAuditActions(staff)).toEqual(['application.accepted']);
});

it('refuses the second of two concurrent decisions', async () => {
  const { staff, params } = await createInbox();

  const results = await Promise.allSettled([
    staff.client.acceptApplication({ params }),
    staff.client.rejectApplication({ params }),
  ]);

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['application_closed']);
});

it('refuses to accept a withdrawn application', async () => {
  const { staff, params } = await createInbox({ status: 'withdrawn' });

  await expect(staff.client.acceptApplication({ params })).rejects.toMatchObject({
    status: 409,
    values: { context: 'withdrawn' },
  });
});

it('filters the inbox by offer', async () => {
  const { staff, candidate, offer, params } = await createInbox();
  await createApplication(candidate);

  expect(await staff.client.listStaffApplications({ query: { offerId: offer.id } })).toMatchObject({
    items: [params],
    openCount: 1,
  });
});

describe("an application to another branch's offer", () => {
  async function createOtherBranchInbox() {
    const offerStaff = await createOtherBranchStaff();
    const offer = await createOffer({ branchId: offerStaff.branchId });
    return { offerStaff, ...(await createInbox({ offerId: offer.id })) };
  }

  it("shows the contact details and the CV to the offer's branch", async () => {
    const { offerStaff, params } = await createOtherBranchInbox();

    const { applicant, cvFile } = await offerStaff.client.getStaffApplication({ params });

    expect(applicant).toMatchObject({ phone: '+33612345678', isManaged: false });
    expect(await downloadFile(offerStaff, cvFile.id)).toHaveLength(cvFile.sizeBytes);
  });

  it("hides the applicant's documents from the offer's branch", async () => {
    const { offerStaff, candidate } = await createOtherBranchInbox();
    const { files } = await submitDocument(candidate);

    await expect(downloadFile(offerStaff, files[0].id)).rejects.toMatchObject({ status: 404 });
  });

  it("is not in the inbox of the applicant's branch", async () => {
    const { staff } = await createOtherBranchInbox();

    expect((await staff.client.listStaffApplications({ query: {} })).items).toEqual([]);
  });
});
