import { expect, it } from 'vitest';

import { parsePushData } from './schemas';

const pushData = { notificationId: 'notification', userId: 'user', path: '/messages' };

it('returns valid push data', () => {
  expect(parsePushData(pushData)).toEqual(pushData);
});

it.each([
  undefined,
  null,
  {},
  { ...pushData, path: 'https://example.com' },
  { ...pushData, path: '//example.com' },
])('ignores the payload %j', (payload) => {
  expect(parsePushData(payload)).toBeUndefined();
});
