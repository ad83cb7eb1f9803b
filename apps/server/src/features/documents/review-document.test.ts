import { beforeEach, describe, expect, it } from 'vitest';

import {
  createCandidate,
  createDocument,
  createOtherBranchStaff,
  createStaff,
  createValidDocuments,
  getAuditActions,
  getDocumentRow,
  getNotificationTypes,
  submitDocument,
  testServer,
} from '../../../test/fixtures';
import { listMissingRequiredTypes } from './effective-documents';

let candidate;
let staff;

beforeEach(async () => {
  [candidate, staff] = await Promise.all([createCandidate(), createStaff()]);
});

function approveDocument({ id }, body = {}) {
  return staff.client.approveDocument({ params: { id }, body });
}

function rejectDocument({ id }) {
  return staff.client.rejectDocument({ params: { id }, body: { reasonCode: 'blurred' } });
}

describe('a decision', () => {
  it('notifies the owner', async () => {
    await approveDocument(await submitDocument(candidate));

    expect(await getNotificationTypes(candidate)).toEqual(['document_approved']);
  });

  it('is audited', async () => {
    await rejectDocument(await submitDocument(candidate));

    expect(await getAuditActions(staff)).toEqual(['document.rejected']);
  });

  it.each([
    [undefined, '2030-01-01'],
    ['2031-03-15', '2031-03-15'],
    [null, null],
  ])('with expiresAt %s stores %s', async (expiresAt, expectedExpiresAt) => {
    const document = await submitDocument(candidate, { expiresAt: '2030-01-01' });

    await approveDocument(document, { expiresAt });

    expect(await getDocumentRow(candidate)).toMatchObject({
      state: 'valid',
      approvedVersion: { expiresAt: expectedExpiresAt },
    });
  });

  it('is 409 after a newer version arrived', async () => {
    const olderVersion = await submitDocument(candidate);
    await submitDocument(candidate);

    await expect(approveDocument(olderVersion)).rejects.toMatchObject({
      status: 409,
      code: 'document_superseded',
    });
  });

  it('is 409 for one of two concurrent requests', async () => {
    const document = await submitDocument(candidate);

    const results = await Promise.allSettled([approveDocument(document), rejectDocument(document)]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'document_already_reviewed',
    ]);
  });
});

describe('a replacement', () => {
  it('shows its rejection beside the version that is still valid', async () => {
    const firstVersion = await createDocument(candidate);

    await rejectDocument(await submitDocument(candidate));

    expect(await getDocumentRow(candidate)).toMatchObject({
      state: 'rejected',
      latestVersion: { rejectReasonCode: 'blurred' },
      approvedVersion: { id: firstVersion.id },
    });
  });

  it('leaves no required type missing when it is rejected', async () => {
    await createValidDocuments(candidate);

    await rejectDocument(await submitDocument(candidate));

    expect(await listMissingRequiredTypes(testServer.database, candidate.id, '2027-01-08')).toEqual(
      [],
    );
  });

  it('applies its own expiry date when it is approved', async () => {
    await createValidDocuments(candidate);

    await approveDocument(await submitDocument(candidate, { expiresAt: '2027-01-31' }));

    expect(await listMissingRequiredTypes(testServer.database, candidate.id, '2027-02-01')).toEqual(
      ['identity'],
    );
  });
});

describe('the review queue', () => {
  async function createPendingDocuments(documentCount) {
    const documentIds = [];
    for (let index = 0; index < documentCount; index++) {
      const { id } = await createDocument(candidate, {
        type: 'other',
        label: `CACES ${index}`,
        status: 'pending',
      });
      documentIds.push(id);
    }
    return documentIds;
  }

  it('lists the oldest first and counts beyond the first page', async () => {
    const documentIds = await createPendingDocuments(32);

    expect(await staff.client.listStaffDocuments({ query: {} })).toMatchObject({
      pendingCount: 32,
      items: documentIds.slice(0, 30).map((id) => ({ id })),
    });
  });

  it('returns the neighbours of a decided document', async () => {
    const [previousId, id, nextId] = await createPendingDocuments(4);

    const { queue } = await approveDocument({ id });

    expect(queue).toEqual({ pendingCount: 3, earlierCount: 1, previousId, nextId });
  });

  it('lists reviewed documents by latest decision', async () => {
    const [firstId, secondId] = await createPendingDocuments(3);
    await approveDocument({ id: firstId });
    await rejectDocument({ id: secondId });

    const { items } = await staff.client.listStaffDocuments({ query: { status: 'reviewed' } });

    expect(items.map(({ id }) => id)).toEqual([secondId, firstId]);
  });

  it('omits the documents of another branch', async () => {
    await createPendingDocuments(1);
    const otherStaff = await createOtherBranchStaff();

    expect(await otherStaff.client.listStaffDocuments({ query: {} })).toMatchObject({
      pendingCount: 0,
      items: [],
    });
  });
});
