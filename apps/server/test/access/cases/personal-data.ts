import { requestAndPurge, requestDeletion, TEST_PASSWORD } from '../../fixtures';
import { allowAllStaff, allowBranchStaff, allowWorkers } from '../expected-statuses';

async function createPendingRequest({ owner }) {
  await requestDeletion(owner);
  return { params: { id: owner.id } };
}

/** The deletion request has revoked the owner's authSession. */
function allowStaffAfterRequest(status) {
  return { ...allowBranchStaff(status), owner: 401 };
}

export const accessCases = {
  exportPersonalData: { expected: allowWorkers(200) },
  requestDeletion: {
    expected: allowWorkers(204),
    createInput: () => ({ body: { password: TEST_PASSWORD } }),
  },
  cancelDeletion: { expected: allowWorkers(204) },
  listDeletionRequests: { expected: allowAllStaff(200) },
  getDeletionRequest: { expected: allowStaffAfterRequest(200), createInput: createPendingRequest },
  purgeUser: { expected: allowStaffAfterRequest(204), createInput: createPendingRequest },
  exportRetainedRecords: {
    expected: allowStaffAfterRequest(200),
    async createInput({ owner, staff }) {
      await requestAndPurge(staff, owner);
      return { params: { id: owner.id } };
    },
  },
};
