import { randomUUID } from 'node:crypto';

import { uploadFile } from '../../fixtures';
import { allowOwner, allowWorkers } from '../expected-statuses';

export const accessCases = {
  listCvs: { expected: allowWorkers(200) },
  createCv: {
    expected: allowOwner(201),
    async createInput({ owner }) {
      const file = await uploadFile(owner, { purpose: 'cv' });
      return { body: { id: randomUUID(), fileIds: [file.id] } };
    },
  },
};
