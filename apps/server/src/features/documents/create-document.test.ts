import { randomUUID } from 'node:crypto';

import { DOCUMENT_TYPES } from '@relais/contracts';
import { beforeEach, expect, it } from 'vitest';

import {
  createCandidate,
  createDocument,
  createStaff,
  getDocumentRow,
  getSentMails,
  submitDocument,
  uploadFile,
} from '../../../test/fixtures';

let candidate;

beforeEach(async () => {
  candidate = await createCandidate();
});

it('lists every type as missing for a new user', async () => {
  const { items } = await candidate.client.listDocuments();

  expect(items).toMatchObject(DOCUMENT_TYPES.map((type) => ({ type, state: 'missing' })));
});

it('stores the pages in the order of fileIds', async () => {
  const files = [await uploadFile(candidate), await uploadFile(candidate)].reverse();

  await submitDocument(candidate, { fileIds: files.map(({ id }) => id) });

  expect(await getDocumentRow(candidate)).toMatchObject({
    state: 'pending',
    latestVersion: { files },
  });
});

it.each([0, 5])('rejects %i pages', async (pageCount) => {
  const fileIds = Array.from({ length: pageCount }, () => randomUUID());

  await expect(submitDocument(candidate, { fileIds })).rejects.toMatchObject({ status: 422 });
});

it('returns the first version for a repeated request', async () => {
  const file = await uploadFile(candidate);
  const body = { id: randomUUID(), type: 'bank', fileIds: [file.id] };
  const firstVersion = await candidate.client.createDocument({ body });

  expect(await candidate.client.createDocument({ body })).toEqual(firstVersion);
});

it('keeps one pending version of concurrent uploads', async () => {
  const staff = await createStaff();

  await Promise.all([1, 2, 3].map(() => submitDocument(candidate)));

  expect(await staff.client.listStaffDocuments({ query: {} })).toMatchObject({ pendingCount: 1 });
});

it('makes a rejected document pending and clears its reason', async () => {
  await createDocument(candidate, { status: 'rejected' });

  await submitDocument(candidate);

  expect(await getDocumentRow(candidate)).toMatchObject({
    state: 'pending',
    latestVersion: { rejectReasonCode: null },
  });
});

it('keeps one row of type other for each label, ignoring case', async () => {
  for (const label of ['CACES 3', 'Diplôme', ' caces 3 '])
    await submitDocument(candidate, { type: 'other', label });

  const { items } = await candidate.client.listDocuments();

  expect(items.filter(({ type }) => type === 'other')).toMatchObject([
    { label: 'CACES 3' },
    { label: 'Diplôme' },
  ]);
});

it('sends an email for a replaced bank document, not for the first one', async () => {
  await submitDocument(candidate, { type: 'bank' });
  await submitDocument(candidate, { type: 'bank' });

  expect(await getSentMails(candidate.email)).toMatchObject([
    { subject: expect.stringContaining('nouveau RIB') },
  ]);
});

it("answers 404 to another user's file id", async () => {
  const file = await uploadFile(await createCandidate());

  await expect(submitDocument(candidate, { fileIds: [file.id] })).rejects.toMatchObject({
    status: 404,
  });
});
