import { randomUUID } from 'node:crypto';

import { addFileReferences } from '../../../src/features/files/file-references';
import { createPdf, testServer, uploadFile } from '../../fixtures';
import { allowSignedIn } from '../expected-statuses';

export const accessCases = {
  uploadFile: {
    expected: allowSignedIn(201),
    async createInput() {
      const formData = new FormData();
      formData.append('file', new Blob([await createPdf()]), 'contrat.pdf');
      return { params: { id: randomUUID() }, query: { purpose: 'attachment' }, formData };
    },
  },
  getFileContent: {
    expected: { ...allowSignedIn(404), owner: 200, staff: 200, administrator: 200 },
    async createInput({ owner }) {
      const { id } = await uploadFile(owner);
      await addFileReferences(testServer.database, [id], {
        resourceId: randomUUID(),
        userId: owner.id,
      });
      return { params: { id } };
    },
  },
};
