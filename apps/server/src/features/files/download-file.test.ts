import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createCandidate,
  createStaff,
  downloadFile,
  getAuditActions,
  testServer,
  uploadFile,
} from '../../../test/fixtures';
import { addFileReferences } from './file-references';

it('hides an unreferenced file from staff', async () => {
  const file = await uploadFile(await createCandidate());

  await expect(downloadFile(await createStaff(), file.id)).rejects.toMatchObject({ status: 404 });
});

it('records an audit event when staff open a file', async () => {
  const [candidate, staff] = [await createCandidate(), await createStaff()];
  const file = await uploadFile(candidate);
  await addFileReferences(testServer.database, [file.id], {
    resourceId: randomUUID(),
    userId: candidate.id,
  });

  await downloadFile(staff, file.id);

  expect(await getAuditActions(staff)).toEqual(['file.opened']);
});

it('percent-encodes the file name in Content-Disposition', async () => {
  const candidate = await createCandidate();
  const { id } = await uploadFile(candidate, { fileName: 'é "a";\r\n.pdf' });

  const response = await candidate.client.getFileContent({ params: { id } });

  expect(response.headers.get('content-disposition')).toBe(
    "attachment; filename*=UTF-8''%C3%A9%20%22a%22%3B.pdf",
  );
});
