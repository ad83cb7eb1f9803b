import { apiRoutes } from '@relais/contracts';
import { describe, expect, it } from 'vitest';

import {
  createAdvance,
  createApplication,
  createCandidate,
  createStaff,
  createTempWorker,
  getNotificationTypes,
  getSentMails,
  getUserRow,
  requestDeletion,
  signInUser,
  testServer,
} from '../../../test/fixtures';
import { purgeInactiveCandidatesJob } from './purge-inactive-candidates';
import { purgeDueUsersJob } from './purge-requested-users';

const TWO_YEARS = { days: 731 };

function runJobAfter(job, duration) {
  testServer.clock.advanceTime(duration);
  return job.runJob(testServer);
}

async function isPurged(user) {
  return (await getUserRow(user)).purgedAt !== null;
}

describe('deletion request', () => {
  it('requires the password', async () => {
    const user = await createCandidate();

    await expect(requestDeletion({ ...user, password: 'wrong' })).rejects.toMatchObject({
      fieldErrors: [{ code: 'wrong_password' }],
    });
  });

  it('signs every device out', async () => {
    const user = await createCandidate();
    const otherDevice = await signInUser(user);

    await requestDeletion(user);

    for (const { client } of [user, otherDevice])
      await expect(client.getMe()).rejects.toMatchObject({ status: 401 });
  });

  it('withdraws only open applications', async () => {
    const user = await createCandidate();
    for (const status of ['sent', 'interview', 'accepted'])
      await createApplication(user, { status });

    await requestDeletion(user);

    const rows = await testServer.database
      .selectFrom('applications')
      .select('status')
      .orderBy('status')
      .execute();
    expect(rows.map(({ status }) => status)).toEqual(['accepted', 'withdrawn', 'withdrawn']);
  });

  it('notifies the branch', async () => {
    const staff = await createStaff();

    await requestDeletion(await createCandidate());

    expect(await getNotificationTypes(staff)).toEqual(['deletion_requested']);
  });

  it('leaves only getMe reachable until it is cancelled', async () => {
    const worker = await createTempWorker();
    await requestDeletion(worker);
    const { client } = await signInUser(worker);
    const params = new Proxy({}, { get: () => worker.id });

    const reachableNames = [];
    for (const [name, { allowedRoles }] of Object.entries(apiRoutes)) {
      if (allowedRoles.includes('anonymous') || name === 'cancelDeletion') continue;
      const result = await client[name]({ params }).catch((error) => error);
      if (result?.code !== 'own_deletion_pending') reachableNames.push(name);
    }

    expect(reachableNames).toEqual(['getMe']);
  });

  it('is queued with its due date and unsettled amounts', async () => {
    const worker = await createTempWorker({
      workedMinutes: 420,
      timeEntryStatus: 'submitted',
      deletionRequestedAt: '2027-01-30T23:30:00Z',
    });
    await createAdvance(worker, { status: 'approved', amountCents: 4000 });

    const { items } = await (await createStaff()).client.listDeletionRequests({ query: {} });

    expect(items).toMatchObject([
      { dueDate: '2027-02-28', submittedMinutes: 420, approvedAdvanceCents: 4000 },
    ]);
  });

  it.each([
    [29, false],
    [30, true],
  ])('after %i days, is purged by the daily job: %s', async (days, expected) => {
    const user = await createCandidate();
    await requestDeletion(user);

    await runJobAfter(purgeDueUsersJob, { days });

    expect(await isPurged(user)).toBe(expected);
  });

  it('is not purged once cancelled', async () => {
    const user = await createCandidate();
    await requestDeletion(user);
    await (await signInUser(user)).client.cancelDeletion();

    await runJobAfter(purgeDueUsersJob, { days: 31 });

    expect(await isPurged(user)).toBe(false);
  });
});

describe('inactivity', () => {
  it('warns a candidate once after two years', async () => {
    const { email } = await createCandidate();

    await runJobAfter(purgeInactiveCandidatesJob, TWO_YEARS);
    await runJobAfter(purgeInactiveCandidatesJob, { days: 29 });

    expect(await getSentMails(email)).toMatchObject([
      { subject: expect.stringContaining('va être supprimé') },
    ]);
  });

  it('purges a candidate, but no temp worker, 30 days after the warning', async () => {
    const users = [await createCandidate(), await createTempWorker()];

    await runJobAfter(purgeInactiveCandidatesJob, TWO_YEARS);
    await runJobAfter(purgeInactiveCandidatesJob, { days: 30 });

    expect(await Promise.all(users.map(isPurged))).toEqual([true, false]);
  });

  it('needs a new warning after a sign-in', async () => {
    const user = await createCandidate();
    await runJobAfter(purgeInactiveCandidatesJob, TWO_YEARS);

    await signInUser(user);
    await runJobAfter(purgeInactiveCandidatesJob, TWO_YEARS);

    expect(await isPurged(user)).toBe(false);
  });
});
