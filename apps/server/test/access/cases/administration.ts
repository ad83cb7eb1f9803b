import {
  buildInvitationRequest,
  buildStaffFields,
  createAdministrator,
  createBranch,
  DEFAULT_BRANCH_FIELDS,
  DEFAULT_BRANCH_ID,
  getEmailedCode,
  inviteStaffMember,
  TEST_PASSWORD,
} from '../../fixtures';
import { allowAdministrators, allowEveryone } from '../expected-statuses';

const createStaffInput = ({ staff }) => ({ params: { id: staff.id } });
const STAFF_CHANGE_CASE = { expected: allowAdministrators(204), createInput: createStaffInput };

export const accessCases = {
  listAuditEvents: { expected: allowAdministrators(200) },
  saveBranch: {
    expected: allowAdministrators(204),
    createInput: () => ({ params: { id: DEFAULT_BRANCH_ID }, body: DEFAULT_BRANCH_FIELDS }),
  },
  listStaffMembers: { expected: allowAdministrators(200) },
  getStaffMember: { expected: allowAdministrators(200), createInput: createStaffInput },
  inviteStaffMember: {
    expected: allowAdministrators(201),
    createInput: () => ({ body: buildInvitationRequest() }),
  },
  resendInvitation: {
    expected: allowAdministrators(204),
    createInput: async () => ({
      params: { id: (await inviteStaffMember(await createAdministrator())).id },
    }),
  },
  acceptInvitation: {
    expected: allowEveryone(204),
    async createInput() {
      const { email } = await inviteStaffMember(await createAdministrator());
      const { code } = await getEmailedCode(email);
      return { body: { email, code, password: TEST_PASSWORD } };
    },
  },
  startTotpEnrolment: {
    expected: allowEveryone(200),
    createInput: ({ staff: { email, password } }) => ({ body: { email, password } }),
  },
  updateStaffMember: {
    expected: allowAdministrators(204),
    createInput: (users) => ({ ...createStaffInput(users), body: buildStaffFields() }),
  },
  deactivateStaffMember: STAFF_CHANGE_CASE,
  reactivateStaffMember: STAFF_CHANGE_CASE,
  resetStaffTotp: STAFF_CHANGE_CASE,
  listWorkerAccounts: {
    expected: allowAdministrators(200),
    createInput: () => ({ query: { branchId: DEFAULT_BRANCH_ID } }),
  },
  getWorkerAccount: {
    expected: allowAdministrators(200),
    createInput: ({ owner }) => ({ params: { id: owner.id } }),
  },
  moveUser: {
    expected: allowAdministrators(204),
    createInput: async ({ owner }) => ({
      params: { id: owner.id },
      body: { branchId: (await createBranch()).id },
    }),
  },
};
