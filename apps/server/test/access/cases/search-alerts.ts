import { randomUUID } from 'node:crypto';

import { createSearchAlert } from '../../fixtures';
import { allowOwner, allowWorkers } from '../expected-statuses';

async function createInput({ owner }) {
  return { params: { id: (await createSearchAlert(owner)).id } };
}

export const accessCases = {
  listSearchAlerts: { expected: allowWorkers(200) },
  createSearchAlert: {
    expected: allowWorkers(201),
    createInput: () => ({ body: { id: randomUUID(), search: {} } }),
  },
  getSearchAlert: { expected: allowOwner(200), createInput },
  deleteSearchAlert: { expected: allowOwner(204), createInput },
};
