import { randomUUID } from 'node:crypto';

import { createDocument, uploadFile } from '../../fixtures';
import { allowAllStaff, allowBranchStaff, allowOwner, allowWorkers } from '../expected-statuses';

async function createPendingParams(owner) {
  const { id } = await createDocument(owner, { status: 'pending' });
  return { id };
}

export const accessCases = {
  listDocuments: { expected: allowWorkers(200) },
  createDocument: {
    expected: allowOwner(201),
    async createInput({ owner }) {
      const file = await uploadFile(owner);
      return { body: { id: randomUUID(), type: 'identity', fileIds: [file.id] } };
    },
  },
  listStaffDocuments: { expected: allowAllStaff(200) },
  getStaffDocument: {
    expected: allowBranchStaff(200),
    createInput: async ({ owner }) => ({ params: await createPendingParams(owner) }),
  },
  approveDocument: {
    expected: allowBranchStaff(200),
    createInput: async ({ owner }) => ({ params: await createPendingParams(owner) }),
  },
  rejectDocument: {
    expected: allowBranchStaff(200),
    createInput: async ({ owner }) => ({
      params: await createPendingParams(owner),
      body: { reasonCode: 'blurred' },
    }),
  },
  sendDocumentReminder: {
    expected: allowBranchStaff(204),
    async createInput({ owner }) {
      const { id } = await createDocument(owner, { expiresAt: '2027-01-20' });
      return { params: { id } };
    },
  },
};
