import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createCandidate,
  createOtherBranchStaff,
  createStaff,
  downloadFile,
  getNotificationTypes,
  getSentPushes,
  registerDeviceToken,
  sendMessage,
  sendStaffMessage,
  uploadFile,
} from '../../../test/fixtures';

let candidate;
let staff;
beforeEach(async () => {
  [candidate, staff] = [await createCandidate(), await createStaff()];
});

async function listMessages() {
  return (await candidate.client.listMessages({ query: {} })).items;
}

async function listThreads(staffMember = staff) {
  return (await staffMember.client.listMessageThreads({ query: {} })).items;
}

describe('sending', () => {
  it('stores a repeated request once', async () => {
    const id = randomUUID();

    await Promise.all([sendMessage(candidate, { id }), sendMessage(candidate, { id })]);

    expect(await listMessages()).toHaveLength(1);
  });

  it('rejects blank text without a file', async () => {
    await expect(sendMessage(candidate, { text: '  ' })).rejects.toMatchObject({
      fieldErrors: [{ path: 'text', code: 'required' }],
    });
  });

  it("rejects another user's file", async () => {
    const file = await uploadFile(await createCandidate(), { purpose: 'attachment' });

    await expect(sendMessage(candidate, { fileId: file.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  it('lets the recipient download an attachment', async () => {
    const file = await uploadFile(staff, { purpose: 'attachment' });

    await sendStaffMessage(staff, candidate, { text: undefined, fileId: file.id });

    expect(await downloadFile(candidate, file.id)).toHaveLength(file.sizeBytes);
  });

  it('pushes a staff message without its text', async () => {
    await registerDeviceToken(candidate);

    await sendStaffMessage(staff, candidate, { text: 'Votre prime est de 200 €' });

    expect(await getSentPushes()).toMatchObject([
      { title: 'Nouveau message', body: 'Votre agence vous a écrit.' },
    ]);
  });

  it('notifies staff once for consecutive messages', async () => {
    await sendMessage(candidate);
    await sendMessage(candidate);

    expect(await getNotificationTypes(staff)).toEqual(['message_received']);
  });
});

describe('read receipts', () => {
  it('leaves a message that arrived later unread', async () => {
    const { id } = await sendStaffMessage(staff, candidate);
    await sendStaffMessage(staff, candidate);

    await candidate.client.markMessagesRead({ params: { id } });

    expect(await listMessages()).toMatchObject([{ readAt: null }, { readAt: expect.any(String) }]);
  });

  it("leaves the reader's own messages unread", async () => {
    const { id } = await sendMessage(candidate);

    await candidate.client.markMessagesRead({ params: { id } });

    expect(await listMessages()).toMatchObject([{ readAt: null }]);
  });
});

describe('staff inbox', () => {
  it('lists an unanswered thread before a more recent answered one', async () => {
    const answeredCandidate = await createCandidate();
    await sendMessage(candidate);
    await sendStaffMessage(staff, answeredCandidate);

    expect((await listThreads()).map(({ id }) => id)).toEqual([candidate.id, answeredCandidate.id]);
  });

  it('marks a thread as answered without a reply', async () => {
    await sendMessage(candidate, { text: 'Merci !' });

    await staff.client.markThreadAnswered({ params: { id: candidate.id } });

    expect(await listThreads()).toMatchObject([{ isUnanswered: false, preview: 'Merci !' }]);
  });

  it("omits another branch's threads", async () => {
    await sendMessage(candidate);

    expect(await listThreads(await createOtherBranchStaff())).toEqual([]);
  });
});
