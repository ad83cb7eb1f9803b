import { randomUUID } from 'node:crypto';

import { createAdvance, createAssignment, createTimeEntry } from '../../fixtures';
import {
  allowAllStaff,
  allowBranchStaff,
  allowTempOwner,
  allowTempWorkers,
} from '../expected-statuses';

function defineAdvanceInput({ status = 'requested', body } = {}) {
  return async ({ owner }) => {
    await createTimeEntry(await createAssignment(owner));
    const { id } = await createAdvance(owner, { amountCents: 1000, status });
    return { params: { id }, body };
  };
}

export const accessCases = {
  getAdvanceEligibility: { expected: allowTempWorkers(200) },
  listAdvances: { expected: allowTempWorkers(200) },
  getAdvance: { expected: allowTempOwner(200), createInput: defineAdvanceInput() },
  requestAdvance: {
    expected: allowTempWorkers(201),
    async createInput({ caller }) {
      await createTimeEntry(await createAssignment(caller));
      return { body: { id: randomUUID(), amountCents: 1000 } };
    },
  },
  cancelAdvance: { expected: allowTempOwner(200), createInput: defineAdvanceInput() },
  listStaffAdvances: { expected: allowAllStaff(200) },
  getAdvanceReview: { expected: allowBranchStaff(200), createInput: defineAdvanceInput() },
  approveAdvance: { expected: allowBranchStaff(200), createInput: defineAdvanceInput() },
  refuseAdvance: {
    expected: allowBranchStaff(200),
    createInput: defineAdvanceInput({ body: { reason: 'RIB à remplacer' } }),
  },
  markAdvancePaid: {
    expected: allowBranchStaff(200),
    createInput: defineAdvanceInput({ status: 'approved' }),
  },
};
