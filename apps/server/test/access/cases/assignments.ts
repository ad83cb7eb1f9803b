import { buildAssignmentRequest, buildEvaluationRequest, createAssignment } from '../../fixtures';
import {
  allowAllStaff,
  allowBranchStaff,
  allowTempOwner,
  allowTempWorkers,
} from '../expected-statuses';

const CONFIRMATION = { hasConfirmedDocumentWarning: true };

async function createPlannedInput({ owner }, body) {
  const { id } = await createAssignment(owner, { startDate: '2027-01-11' });
  return { params: { id }, body };
}

export const accessCases = {
  listAssignments: { expected: allowTempWorkers(200) },
  getAssignment: { expected: allowTempOwner(200), createInput: createPlannedInput },
  listStaffAssignments: { expected: allowAllStaff(200) },
  getStaffAssignment: { expected: allowBranchStaff(200), createInput: createPlannedInput },
  createAssignment: {
    expected: allowBranchStaff(201),
    createInput: ({ owner }) => ({ body: buildAssignmentRequest(owner, CONFIRMATION) }),
  },
  updateAssignment: {
    expected: allowBranchStaff(204),
    createInput: (users) => createPlannedInput(users, buildAssignmentRequest(users.owner)),
  },
  extendAssignment: {
    expected: allowBranchStaff(204),
    createInput: (users) => createPlannedInput(users, { endDate: '2027-02-26', ...CONFIRMATION }),
  },
  endAssignmentEarly: {
    expected: allowBranchStaff(204),
    createInput: (users) => createPlannedInput(users, { endDate: '2027-01-15' }),
  },
  cancelAssignment: { expected: allowBranchStaff(204), createInput: createPlannedInput },
  submitEvaluation: {
    expected: allowTempOwner(201),
    createInput: async ({ owner }) => ({
      body: buildEvaluationRequest(await createAssignment(owner, { endDate: '2027-01-07' })),
    }),
  },
  listClientRatings: { expected: allowAllStaff(200) },
  listStaffEvaluations: { expected: allowAllStaff(200) },
};
