import { randomUUID } from 'node:crypto';

import { createApplication, createCv, createOffer, TEST_INTERVIEW } from '../../fixtures';
import { allowAllStaff, allowBranchStaff, allowOwner, allowWorkers } from '../expected-statuses';

async function createInput({ owner }) {
  return { params: { id: (await createApplication(owner)).id } };
}

export const accessCases = {
  listApplications: { expected: allowWorkers(200) },
  getApplication: { expected: allowOwner(200), createInput },
  createApplication: {
    expected: allowWorkers(201),
    async createInput({ caller }) {
      if (caller.role !== 'staff') await createCv(caller);
      return { body: { id: randomUUID(), offerId: (await createOffer()).id } };
    },
  },
  withdrawApplication: { expected: allowOwner(200), createInput },
  listStaffApplications: { expected: allowAllStaff(200) },
  getStaffApplication: { expected: allowBranchStaff(200), createInput },
  scheduleInterview: {
    expected: allowBranchStaff(200),
    createInput: async (users) => ({ ...(await createInput(users)), body: TEST_INTERVIEW }),
  },
  acceptApplication: { expected: allowBranchStaff(200), createInput },
  rejectApplication: { expected: allowBranchStaff(200), createInput },
};
