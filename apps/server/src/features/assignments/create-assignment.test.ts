import { describe, expect, it } from 'vitest';

import {
  buildAssignmentRequest,
  createApplication,
  createCandidate,
  createDocument,
  createStaff,
  createTempWorker,
  createValidDocuments,
  getAuditActions,
  getNotificationTypes,
  submitDocument,
  TEST_START_TIME,
} from '../../../test/fixtures';

async function assignUser(user, fields) {
  const staff = await createStaff();
  return staff.client.createAssignment({ body: buildAssignmentRequest(user, fields) });
}

async function createEligibleCandidate(columns) {
  const candidate = await createCandidate(columns);
  await createValidDocuments(candidate);
  return candidate;
}

describe('first assignment', () => {
  it('converts the candidate without a new sign-in', async () => {
    const candidate = await createEligibleCandidate();

    await assignUser(candidate);

    expect(await candidate.client.getMe()).toMatchObject({ role: 'temp' });
  });

  it('notifies the worker', async () => {
    const candidate = await createEligibleCandidate();

    await assignUser(candidate);

    expect(await getNotificationTypes(candidate)).toEqual(['assignment_created']);
  });

  it('names the missing documents and keeps the role', async () => {
    const candidate = await createCandidate();
    for (const type of ['identity', 'address', 'bank']) await createDocument(candidate, { type });

    await expect(
      assignUser(candidate, { hasConfirmedDocumentWarning: true }),
    ).rejects.toMatchObject({
      code: 'conversion_documents_missing',
      values: { documentTypes: ['health_card', 'medical'] },
    });
    expect(await candidate.client.getMe()).toMatchObject({ role: 'candidate' });
  });

  it('requires a verified email', async () => {
    const candidate = await createEligibleCandidate({ emailVerifiedAt: null });

    await expect(assignUser(candidate)).rejects.toMatchObject({
      code: 'conversion_email_unverified',
    });
  });

  it('accepts a valid document whose replacement was rejected', async () => {
    const [candidate, staff] = [await createEligibleCandidate(), await createStaff()];
    const { id } = await submitDocument(candidate, { type: 'bank' });
    await staff.client.rejectDocument({ params: { id }, body: { reasonCode: 'blurred' } });

    expect(await assignUser(candidate)).toMatchObject({ status: 'planned' });
  });

  it('writes once for a repeated request', async () => {
    const staff = await createStaff();
    const body = buildAssignmentRequest(await createEligibleCandidate());

    await Promise.all([1, 2].map(() => staff.client.createAssignment({ body })));

    expect((await getAuditActions(staff)).sort()).toEqual(['assignment.created', 'user.converted']);
  });

  it('accepts an accepted application', async () => {
    const candidate = await createEligibleCandidate();
    const { id: applicationId } = await createApplication(candidate, { status: 'accepted' });

    expect(await assignUser(candidate, { applicationId })).toMatchObject({ status: 'planned' });
  });

  it('rejects an application that is not accepted', async () => {
    const candidate = await createEligibleCandidate();
    const { id: applicationId } = await createApplication(candidate);

    await expect(assignUser(candidate, { applicationId })).rejects.toMatchObject({
      code: 'assignment_application_not_accepted',
    });
  });
});

describe('later assignment', () => {
  it('warns about each required document expired by endDate', async () => {
    const worker = await createTempWorker();
    await createValidDocuments(worker, { medical: '2027-01-28', identity: '2027-01-29' });

    await expect(assignUser(worker, { endDate: '2027-01-29' })).rejects.toMatchObject({
      code: 'assignment_documents_expiring',
      values: { documentTypes: ['medical'] },
    });
  });

  it('is created once the warning is confirmed', async () => {
    const worker = await createTempWorker();

    expect(await assignUser(worker, { hasConfirmedDocumentWarning: true })).toMatchObject({
      user: { id: worker.id },
    });
  });
});

it('rejects a user who requested deletion', async () => {
  const candidate = await createEligibleCandidate({ deletionRequestedAt: TEST_START_TIME });

  await expect(assignUser(candidate)).rejects.toMatchObject({ code: 'assignment_user_deleted' });
});

it.each([
  ['endDate', '2027-01-10', 'end_before_start'],
  ['endDate', '2072-01-29', 'assignment_too_long'],
  ['hourlyRateCents', 132_000, 'hourly_rate_out_of_range'],
])('rejects %s %s with %s', async (path, value, code) => {
  await expect(
    assignUser(await createEligibleCandidate(), { [path]: value }),
  ).rejects.toMatchObject({
    fieldErrors: [{ path, code }],
  });
});
