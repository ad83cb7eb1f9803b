import { buildPayDocumentRequest, createAssignment, publishPayDocument } from '../../fixtures';
import {
  allowAllStaff,
  allowBranchStaff,
  allowOwner,
  allowTempOwner,
  allowTempWorkers,
  allowWorkers,
} from '../expected-statuses';

const createPayDocumentInput = async ({ owner, staff }) => ({
  params: { id: (await publishPayDocument(staff, owner)).id },
});

export const accessCases = {
  listPayDocuments: { expected: allowWorkers(200) },
  getPayDocument: { expected: allowOwner(200), createInput: createPayDocumentInput },
  getPayOverview: { expected: allowTempWorkers(200) },
  downloadPayDocuments: { expected: allowTempWorkers(200) },
  requestCertificate: {
    expected: allowTempOwner(204),
    async createInput({ owner }) {
      const { id } = await createAssignment(owner, {
        startDate: '2026-10-01',
        endDate: '2026-10-30',
      });
      return { params: { id } };
    },
  },
  listStaffPayDocuments: { expected: allowAllStaff(200) },
  listCertificateRequests: { expected: allowAllStaff(200) },
  publishPayDocument: {
    expected: allowBranchStaff(201),
    createInput: async ({ owner, staff, caller }) => ({
      body: await buildPayDocumentRequest(caller.role === 'staff' ? caller : staff, owner),
    }),
  },
  revokePayDocument: { expected: allowBranchStaff(200), createInput: createPayDocumentInput },
};
