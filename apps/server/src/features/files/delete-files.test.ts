import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createCandidate,
  downloadFile,
  runQueuedJobs,
  testServer,
  uploadFile,
} from '../../../test/fixtures';
import { deleteUnreferencedFilesJob } from './delete-files';
import { addFileReferences } from './file-references';

async function runCleanupAfter(days) {
  testServer.clock.advanceTime({ days });
  await deleteUnreferencedFilesJob.runJob(testServer);
  await runQueuedJobs();
}

it('deletes the bytes of an unreferenced file after 7 days', async () => {
  await uploadFile(await createCandidate());
  const { storageKey } = await testServer.database
    .selectFrom('files')
    .select('storageKey')
    .executeTakeFirstOrThrow();

  await runCleanupAfter(7);

  await expect(testServer.fileStorage.readFile(storageKey)).rejects.toThrow('ENOENT');
});

it('keeps an unreferenced file for 6 days', async () => {
  const candidate = await createCandidate();
  const file = await uploadFile(candidate);

  await runCleanupAfter(6);

  expect(await downloadFile(candidate, file.id)).toHaveLength(file.sizeBytes);
});

it('keeps a referenced file', async () => {
  const candidate = await createCandidate();
  const file = await uploadFile(candidate);
  await addFileReferences(testServer.database, [file.id], {
    resourceId: randomUUID(),
    userId: candidate.id,
  });

  await runCleanupAfter(30);

  expect(await downloadFile(candidate, file.id)).toHaveLength(file.sizeBytes);
});

it('accepts the id of a deleted file again', async () => {
  const candidate = await createCandidate();
  const { id } = await uploadFile(candidate);
  await runCleanupAfter(7);

  expect(await uploadFile(candidate, { id })).toMatchObject({ id });
});
