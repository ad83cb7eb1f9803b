import { expect, it } from 'vitest';

import {
  createCandidate,
  createNotification,
  getSentPushes,
  registerDeviceToken,
  testServer,
} from '../../../test/fixtures';

async function createCandidateWithDevice(columns) {
  const candidate = await createCandidate(columns);
  await registerDeviceToken(candidate, 'phone-token');
  return candidate;
}

it("sends a notification in the user's locale, with its path", async () => {
  const candidate = await createCandidateWithDevice({ locale: 'en' });

  await createNotification(candidate, { path: '/applications' });

  expect(await getSentPushes()).toMatchObject([
    { token: 'phone-token', title: 'Application viewed', data: { path: '/applications' } },
  ]);
});

it('retries after a temporary failure', async () => {
  await createNotification(await createCandidateWithDevice());
  testServer.logger.level = 'silent';
  testServer.pushSender.isFailing = true;
  await getSentPushes();

  testServer.pushSender.isFailing = false;

  expect(await getSentPushes()).toHaveLength(1);
});

it('removes a token that the gateway reports as invalid', async () => {
  testServer.pushSender.invalidTokens.add('phone-token');

  await createNotification(await createCandidateWithDevice());
  await getSentPushes();

  expect(await testServer.database.selectFrom('deviceTokens').selectAll().execute()).toEqual([]);
});

it('sends nothing after sign-out', async () => {
  const candidate = await createCandidateWithDevice();
  await createNotification(candidate);

  await candidate.client.signOut({ body: candidate.authResult });

  expect(await getSentPushes()).toEqual([]);
});

it('sends nothing to an expired authSession', async () => {
  const candidate = await createCandidateWithDevice();
  testServer.clock.advanceTime({ days: 91 });

  await createNotification(candidate);

  expect(await getSentPushes()).toEqual([]);
});

it('sends nothing for the previous user of a phone', async () => {
  const previousUser = await createCandidateWithDevice();
  await createCandidateWithDevice();

  await createNotification(previousUser);

  expect(await getSentPushes()).toEqual([]);
});

it('sends only the categories that are not muted', async () => {
  const candidate = await createCandidateWithDevice();
  await candidate.client.updatePushSetting({ body: { category: 'applications', isMuted: true } });

  await createNotification(candidate, { category: 'applications', title: 'Candidature' });
  await createNotification(candidate, { category: 'pay', title: 'Bulletin' });

  expect(await getSentPushes()).toMatchObject([{ title: 'Bulletin' }]);
});

it('keeps a muted notification in the list', async () => {
  const candidate = await createCandidateWithDevice();
  await candidate.client.updatePushSetting({ body: { category: 'applications', isMuted: true } });

  expect(await createNotification(candidate)).toMatchObject({ category: 'applications' });
});
