import { randomUUID } from 'node:crypto';

import { buildCvContent } from '../../fixtures';
import { allowWorkers } from '../expected-statuses';

export const accessCases = {
  getCvDraft: { expected: allowWorkers(200) },
  buildCv: {
    expected: allowWorkers(201),
    createInput: () => ({ body: { id: randomUUID(), ...buildCvContent() } }),
  },
};
