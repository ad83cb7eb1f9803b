import {
  buildPayImportRequest,
  buildTimeEntryImportRequest,
  createAssignment,
  createHoursCsv,
  importPayDocuments,
  importTimeEntries,
  uploadPayImportFiles,
} from '../../fixtures';
import { allowAllStaff, allowBranchStaff } from '../expected-statuses';

const HOURS_CSV = createHoursCsv('0412;08/01/2027;8:00;16:00;60');
const PERIOD_QUERY = { period: '2027-01' };

const allowImportCreator = (status) => ({ ...allowAllStaff(404), staff: status });
/** The caller named `staff` creates the import; every other caller asks for a colleague's. */
const getCreator = ({ staff, caller }) =>
  caller.role === 'staff' && !caller.isAdministrator && caller.branchId === staff.branchId
    ? caller
    : staff;
const getUploader = ({ staff, caller }) => (caller.role === 'staff' ? caller : staff);

async function createPayImportInput(users) {
  const { id, items } = await importPayDocuments(getCreator(users));
  return { params: { id, itemId: items[0].id } };
}

async function createTimeEntryImportInput(users) {
  return { params: { id: (await importTimeEntries(getCreator(users), HOURS_CSV)).id }, query: {} };
}

async function createExtensionInput({ owner }) {
  const assignmentIds = [(await createAssignment(owner)).id];
  return { body: { assignmentIds, confirmedAssignmentIds: assignmentIds, endDate: '2027-02-26' } };
}

export const accessCases = {
  createPayImport: {
    expected: allowAllStaff(201),
    createInput: async (users) => ({ body: await buildPayImportRequest(getUploader(users)) }),
  },
  listPayImports: { expected: allowAllStaff(200) },
  getPayImport: { expected: allowImportCreator(200), createInput: createPayImportInput },
  addPayImportFiles: {
    expected: allowImportCreator(204),
    createInput: async (users) => ({
      ...(await createPayImportInput(users)),
      body: { fileIds: await uploadPayImportFiles(getUploader(users), [{}]) },
    }),
  },
  assignPayImportItem: {
    expected: allowImportCreator(204),
    createInput: async (users) => ({
      ...(await createPayImportInput(users)),
      body: { userId: users.owner.id },
    }),
  },
  resolvePayImportItem: {
    expected: allowImportCreator(204),
    createInput: async (users) => ({
      ...(await createPayImportInput(users)),
      body: { action: 'discard' },
    }),
  },
  publishPayImport: { expected: allowImportCreator(200), createInput: createPayImportInput },
  deletePayImport: { expected: allowImportCreator(204), createInput: createPayImportInput },

  downloadTimeEntryTemplate: { expected: allowAllStaff(200) },
  createTimeEntryImport: {
    expected: allowAllStaff(201),
    createInput: async (users) => ({
      body: await buildTimeEntryImportRequest(getUploader(users), HOURS_CSV),
    }),
  },
  getTimeEntryImport: {
    expected: allowImportCreator(200),
    createInput: createTimeEntryImportInput,
  },
  publishTimeEntryImport: {
    expected: allowImportCreator(200),
    createInput: createTimeEntryImportInput,
  },
  deleteTimeEntryImport: {
    expected: allowImportCreator(204),
    createInput: createTimeEntryImportInput,
  },

  getPayrollExportSummary: {
    expected: allowAllStaff(200),
    createInput: () => ({ query: PERIOD_QUERY }),
  },
  downloadPayrollExport: {
    expected: allowAllStaff(200),
    createInput: () => ({ params: { kind: 'approved_hours' }, query: PERIOD_QUERY }),
  },

  previewBulkExtension: { expected: allowBranchStaff(200), createInput: createExtensionInput },
  extendAssignments: { expected: allowBranchStaff(204), createInput: createExtensionInput },
};
