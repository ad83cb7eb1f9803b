import { allowAllStaff, allowWorkers } from '../expected-statuses';

export const accessCases = {
  getHome: { expected: allowWorkers(200) },
  getToday: { expected: allowAllStaff(200) },
  getStaffQueues: { expected: allowAllStaff(200) },
};
