import { beforeEach, expect, it } from 'vitest';

import {
  createCandidate,
  createCv,
  createPdf,
  createStaff,
  createTempWorker,
  publishPayDocument,
  readZipResponse,
  registerDeviceToken,
  requestAndPurge,
  sendMessage,
} from '../../../test/fixtures';

let staff;
let worker;
beforeEach(async () => {
  [staff, worker] = [await createStaff(), await createTempWorker()];
});

async function readExport(request = worker.client.exportPersonalData()) {
  const { 'donnees.json': json, ...files } = await readZipResponse(await request);
  return { json: Buffer.from(json).toString(), files };
}

it("holds the user's records and nobody else's", async () => {
  await sendMessage(worker, { text: 'Mon message' });
  await sendMessage(await createCandidate());

  expect(JSON.parse((await readExport()).json)).toMatchObject({
    account: { email: worker.email },
    messages: [{ text: 'Mon message' }],
    assignments: [{ id: worker.assignment.id }],
  });
});

it('holds the bytes of a file under its name', async () => {
  const content = await createPdf();
  await createCv(worker, { fileName: 'резюме.pdf', content });

  expect(Object.entries((await readExport()).files)).toEqual([
    [expect.stringMatching(/^fichiers\/\w{8}-резюме\.pdf$/), new Uint8Array(content)],
  ]);
});

it('holds no password hash or token', async () => {
  await registerDeviceToken(worker, 'push-secret');

  expect((await readExport()).json).not.toMatch(/argon2|hash|token|push-secret/i);
});

it('omits a revoked pay document', async () => {
  await publishPayDocument(staff, worker, { period: '2026-11' });
  const { id } = await publishPayDocument(staff, worker, { period: '2026-12' });
  await staff.client.revokePayDocument({ params: { id } });

  const { json, files } = await readExport();

  expect(Object.keys(files)).toEqual(['paie/bulletin-2026-11.pdf']);
  expect(JSON.parse(json).payDocuments).toMatchObject([{ period: '2026-11' }]);
});

it("gives staff a purged worker's retained records", async () => {
  await createCv(worker);
  await publishPayDocument(staff, worker);
  await requestAndPurge(staff, worker);

  const { files } = await readExport(
    staff.client.exportRetainedRecords({ params: { id: worker.id } }),
  );

  expect(Object.keys(files)).toEqual(['paie/bulletin-2026-12.pdf']);
});

it('gives staff no export before the purge', async () => {
  await expect(
    staff.client.exportRetainedRecords({ params: { id: worker.id } }),
  ).rejects.toMatchObject({ status: 404 });
});
