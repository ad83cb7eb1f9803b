import { beforeEach, describe, expect, it } from 'vitest';

import {
  createBranch,
  createCandidate,
  createDocument,
  createStaff,
  createValidDocuments,
  DEFAULT_BRANCH_ID,
  getDocumentRow,
  getNotificationTypes,
  submitDocument,
  testServer,
} from '../../../test/fixtures';
import { listExpiringDocuments } from './list-expiring-documents';
import { notifyDocumentExpiryJob } from './notify-document-expiry';

let candidate;

beforeEach(async () => {
  candidate = await createCandidate();
});

async function runDailyJob(...dates) {
  for (const date of dates) {
    testServer.clock.setCurrentTime(`${date}T11:00:00Z`);
    await notifyDocumentExpiryJob.runJob(testServer);
  }
}

it.each([
  ['Europe/Paris', '2026-10-21T21:59:59Z', 'valid'],
  ['Europe/Paris', '2026-10-21T22:00:00Z', 'expired'],
  ['Indian/Reunion', '2026-10-21T20:00:00Z', 'expired'],
])('in %s, expiresAt 2026-10-21 read at %s is %s', async (timeZone, instant, expectedState) => {
  const branch = await createBranch({ timeZone });
  const owner = await createCandidate({ branchId: branch.id });
  await createDocument(owner, { expiresAt: '2026-10-21' });

  testServer.clock.setCurrentTime(instant);

  expect(await getDocumentRow(owner)).toMatchObject({ state: expectedState });
});

describe('the daily job', () => {
  it('notifies once 30 days before, 7 days before and the day after expiry', async () => {
    await createDocument(candidate, { type: 'medical', expiresAt: '2027-02-10' });

    await runDailyJob('2027-01-10', '2027-01-11', '2027-01-11', '2027-02-02', '2027-02-03');
    await runDailyJob('2027-02-10', '2027-02-11', '2027-02-12');

    const { items } = await candidate.client.listNotifications({ query: {} });
    expect(items.map(({ type, createdAt }) => [createdAt.slice(0, 10), type])).toEqual([
      ['2027-02-11', 'document_expired'],
      ['2027-02-03', 'document_expiring'],
      ['2027-01-11', 'document_expiring'],
    ]);
  });

  it('sends one notification after missed runs', async () => {
    await createDocument(candidate, { expiresAt: '2027-02-10' });

    await runDailyJob('2027-02-20');

    expect(await getNotificationTypes(candidate)).toEqual(['document_expired']);
  });

  it('sends nothing while a replacement awaits review', async () => {
    await createDocument(candidate, { expiresAt: '2027-02-10' });
    await submitDocument(candidate);

    await runDailyJob('2027-01-11');

    expect(await getNotificationTypes(candidate)).toEqual([]);
  });
});

it('lists documents that expire within 30 days, soonest first', async () => {
  await createValidDocuments(candidate, {
    identity: '2027-02-07',
    medical: '2027-01-08',
    address: '2027-01-07',
    bank: '2027-02-08',
  });
  const staff = { staffBranchIds: [DEFAULT_BRANCH_ID], timeZone: 'Europe/Paris' };

  const documents = await listExpiringDocuments(testServer, staff, 10);

  expect(documents.map(({ type }) => type)).toEqual(['medical', 'identity']);
});

describe('a staff reminder', () => {
  it('notifies the owner once a day', async () => {
    const staff = await createStaff();
    const { id } = await createDocument(candidate, { expiresAt: '2027-01-20' });

    await staff.client.sendDocumentReminder({ params: { id } });
    await staff.client.sendDocumentReminder({ params: { id } });

    expect(await getNotificationTypes(candidate)).toEqual(['document_expiring']);
  });

  it('is 409 for a document without expiresAt', async () => {
    const staff = await createStaff();
    const { id } = await createDocument(candidate);

    await expect(staff.client.sendDocumentReminder({ params: { id } })).rejects.toMatchObject({
      code: 'document_not_expiring',
    });
  });
});
