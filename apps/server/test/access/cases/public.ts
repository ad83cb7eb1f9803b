import { allowEveryone } from '../expected-statuses';

export const accessCases = {
  getConfig: { expected: allowEveryone(200) },
  listBranches: { expected: allowEveryone(200) },
  getBranch: {
    expected: allowEveryone(200),
    createInput: ({ owner }) => ({ params: { id: owner.branchId } }),
  },
  searchCommunes: {
    expected: allowEveryone(200),
    createInput: () => ({ query: { query: 'lyon' } }),
  },
};
