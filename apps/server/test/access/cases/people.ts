import { allowAllStaff, allowBranchStaff } from '../expected-statuses';

export const accessCases = {
  listPeople: { expected: allowAllStaff(200) },
  getPerson: {
    expected: allowBranchStaff(200),
    createInput: ({ owner }) => ({ params: { id: owner.id } }),
  },
  getPersonRecords: {
    expected: allowBranchStaff(200),
    createInput: ({ owner }) => ({ params: { id: owner.id } }),
  },
  updatePerson: {
    expected: allowBranchStaff(200),
    createInput: ({ owner }) => ({ params: { id: owner.id }, body: { payrollNumber: '0412' } }),
  },
};
