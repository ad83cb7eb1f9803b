import { requestAndPurge, requestDeletion, TEST_PASSWORD } from '../../fixtures';
import { allowAllStaff, allowBranchStaff, allowWorkers } from '../expected-statuses';

async function createPendingRequest({ owner }) {
  await requestDeletion(owner);
  return { params: { id: owner.id } };
}

export const accessCases = {
  exportPersonalData: { expected: allowWorkers(200) },
  requestDeletion: {
    expected: allowWorkers(204),
    createInput: () => ({ body: { password: TEST_PASSWORD } }),
  },
  cancelDeletion: { expected: allowWorkers(204) },
  listDeletionRequests: { expected: allowAllStaff(200) },
  getDeletionRequest: { expected: allowBranchStaff(200), createInput: createPendingRequest },
  purgeUser: { expected: allowBranchStaff(204), createInput: createPendingRequest },
  exportRetainedRecords: {
    expected: allowBranchStaff(200),
    async createInput({ owner, staff }) {
      await requestAndPurge(staff, owner);
      return { params: { id: owner.id } };
    },
  },
};
