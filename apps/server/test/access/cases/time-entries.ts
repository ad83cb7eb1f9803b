import {
  buildTimeEntryRequest,
  createAssignment,
  createTimeEntry,
  DAY_SHIFT,
} from '../../fixtures';
import {
  allowAllStaff,
  allowBranchStaff,
  allowTempOwner,
  allowTempWorkers,
} from '../expected-statuses';

async function createSubmittedEntryId(owner) {
  return (await createTimeEntry(await createAssignment(owner), { status: 'submitted' })).id;
}

async function createEntryInput({ owner }) {
  return { body: buildTimeEntryRequest(await createAssignment(owner)) };
}

async function createRevisionInput({ owner }) {
  const body = { ...DAY_SHIFT, version: 1, reason: 'Relevé du client' };
  return { params: { id: await createSubmittedEntryId(owner) }, body };
}

export const accessCases = {
  getTimesheet: { expected: allowTempWorkers(200) },
  submitTimeEntry: { expected: allowTempOwner(201), createInput: createEntryInput },
  deleteTimeEntry: {
    expected: allowTempOwner(204),
    createInput: async ({ owner }) => ({ params: { id: await createSubmittedEntryId(owner) } }),
  },
  listPendingTimesheets: { expected: allowAllStaff(200) },
  listStaffTimeEntries: { expected: allowAllStaff(200) },
  getStaffTimesheet: {
    expected: allowBranchStaff(200),
    createInput: ({ owner }) => ({ params: { id: owner.id } }),
  },
  createStaffTimeEntry: { expected: allowBranchStaff(201), createInput: createEntryInput },
  approveTimeEntries: {
    expected: allowBranchStaff(204),
    createInput: async ({ owner }) => ({
      body: { timeEntryIds: [await createSubmittedEntryId(owner)] },
    }),
  },
  correctTimeEntry: { expected: allowBranchStaff(204), createInput: createRevisionInput },
  rejectTimeEntry: { expected: allowBranchStaff(204), createInput: createRevisionInput },
};
