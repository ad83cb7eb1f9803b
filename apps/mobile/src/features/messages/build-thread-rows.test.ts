import { expect, it } from 'vitest';

import { buildThreadRows } from './build-thread-rows';

function buildMessage(id, sentAt) {
  return {
    id,
    sentAt,
    isFromStaff: false,
    senderFirstName: 'Inès',
    text: id,
    file: null,
    readAt: null,
  };
}

it('shows a message once while it is both queued and on the server', () => {
  const queueItem = {
    id: 'first',
    body: { text: 'first' },
    files: [],
    createdAt: '2027-01-08T12:00:00Z',
  };

  expect(
    buildThreadRows([buildMessage('first', '2027-01-08T12:00:00Z')], [queueItem], false),
  ).toHaveLength(1);
});

it('groups the messages that one sender wrote within five minutes', () => {
  const messages = [
    buildMessage('third', '2027-01-08T12:30:00Z'),
    buildMessage('second', '2027-01-08T12:01:00Z'),
    buildMessage('first', '2027-01-08T12:00:00Z'),
  ];

  expect(buildThreadRows(messages, [], false).map(({ endsGroup }) => endsGroup)).toEqual([
    false,
    true,
    true,
  ]);
});
