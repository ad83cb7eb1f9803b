import { allowTempWorkers } from '../expected-statuses';

export const accessCases = {
  getMonthlySummary: {
    expected: allowTempWorkers(200),
    createInput: () => ({ params: { period: '2027-01' } }),
  },
};
