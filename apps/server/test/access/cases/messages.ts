import { randomUUID } from 'node:crypto';

import { sendMessage } from '../../fixtures';
import { allowAllStaff, allowBranchStaff, allowSignedIn, allowWorkers } from '../expected-statuses';

export const accessCases = {
  listMessages: { expected: allowWorkers(200) },
  sendMessage: {
    expected: allowWorkers(201),
    createInput: () => ({ body: { id: randomUUID(), text: 'Bonjour' } }),
  },
  markMessagesRead: {
    expected: { ...allowSignedIn(404), owner: 204, staff: 204, administrator: 204 },
    createInput: async ({ owner }) => ({ params: { id: (await sendMessage(owner)).id } }),
  },
  listMessageThreads: { expected: allowAllStaff(200) },
  markThreadAnswered: {
    expected: allowBranchStaff(204),
    createInput: ({ owner }) => ({ params: { id: owner.id } }),
  },
  listStaffMessages: {
    expected: allowBranchStaff(200),
    createInput: ({ owner }) => ({ query: { userId: owner.id } }),
  },
  sendStaffMessage: {
    expected: allowBranchStaff(201),
    createInput: ({ owner }) => ({ body: { id: randomUUID(), userId: owner.id, text: 'Bonjour' } }),
  },
};
