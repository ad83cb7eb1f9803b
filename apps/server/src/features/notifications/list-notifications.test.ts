import { expect, it } from 'vitest';

import { createCandidate, createNotification } from '../../../test/fixtures';

it("returns the text in the user's current locale", async () => {
  const candidate = await createCandidate();
  await createNotification(candidate);

  await candidate.client.updateLocale({ body: { locale: 'en' } });

  expect((await candidate.client.listNotifications({ query: {} })).items).toMatchObject([
    { title: 'Application viewed' },
  ]);
});

it('continues with the oldest notification on the second page', async () => {
  const candidate = await createCandidate();
  for (let index = 0; index < 31; index++)
    await createNotification(candidate, { title: `Notification ${index}` });
  const { nextCursor } = await candidate.client.listNotifications({ query: {} });

  const secondPage = await candidate.client.listNotifications({ query: { cursor: nextCursor } });

  expect(secondPage).toMatchObject({ items: [{ title: 'Notification 0' }], nextCursor: null });
});

it.each(['abc', Buffer.from('["a","b"]').toString('base64url')])(
  'rejects the cursor %s',
  async (cursor) => {
    const candidate = await createCandidate();

    await expect(candidate.client.listNotifications({ query: { cursor } })).rejects.toMatchObject({
      status: 422,
    });
  },
);

it('marks every notification as read', async () => {
  const candidate = await createCandidate();
  await createNotification(candidate);

  await candidate.client.markAllNotificationsRead();

  expect((await candidate.client.listNotifications({ query: {} })).items).toMatchObject([
    { isRead: true },
  ]);
});
