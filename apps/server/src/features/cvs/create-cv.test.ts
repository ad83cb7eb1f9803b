import { randomUUID } from 'node:crypto';

import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, it } from 'vitest';

import {
  createApplication,
  createCandidate,
  createCv,
  createDocx,
  createJpeg,
  createPdf,
  downloadFile,
  testServer,
  uploadFile,
} from '../../../test/fixtures';
import { deleteUnreferencedFilesJob } from '../files/delete-files';

async function buildCvRequest(user, contents) {
  const files = await Promise.all(
    contents.map(async (content) => uploadFile(user, { purpose: 'cv', content: await content })),
  );
  return { body: { id: randomUUID(), fileIds: files.map(({ id }) => id) } };
}

it('keeps the current CV and the three previous versions', async () => {
  const candidate = await createCandidate();
  for (const version of [1, 2, 3, 4, 5]) await createCv(candidate, { fileName: `${version}.pdf` });

  const { items } = await candidate.client.listCvs();

  expect(items.map(({ file, isCurrent }) => [file.fileName, isCurrent])).toEqual([
    ['5.pdf', true],
    ['4.pdf', false],
    ['3.pdf', false],
    ['2.pdf', false],
  ]);
});

it('still opens the CV of an application after it left the history', async () => {
  const candidate = await createCandidate();
  const content = await createPdf({ pageTexts: ['Version 1'] });
  await createCv(candidate, { content });
  const { id } = await createApplication(candidate);
  for (const version of [2, 3, 4, 5]) await createCv(candidate, { fileName: `${version}.pdf` });
  testServer.clock.setCurrentTime('2027-01-20T00:00:00Z');
  await deleteUnreferencedFilesJob.runJob(testServer);

  const { cvFile } = await candidate.client.getApplication({ params: { id } });

  expect(await downloadFile(candidate, cvFile.id)).toEqual(content);
});

it('keeps the name and the bytes of a DOCX', async () => {
  const candidate = await createCandidate();
  const content = createDocx();

  const { file } = await createCv(candidate, { fileName: 'резюме.docx', content });

  expect([file.fileName, await downloadFile(candidate, file.id)]).toEqual(['резюме.docx', content]);
});

it('merges images into one PDF, in order', async () => {
  const candidate = await createCandidate();
  const request = await buildCvRequest(candidate, [
    createJpeg({ width: 600, height: 800 }),
    createJpeg({ width: 800, height: 600 }),
  ]);

  const { file } = await candidate.client.createCv(request);

  const pdf = await PDFDocument.load(await downloadFile(candidate, file.id));
  expect(pdf.getPages().map((page) => page.getHeight() > page.getWidth())).toEqual([true, false]);
});

it('refuses to merge a PDF with an image', async () => {
  const candidate = await createCandidate();
  const request = await buildCvRequest(candidate, [createJpeg(), createPdf()]);

  await expect(candidate.client.createCv(request)).rejects.toMatchObject({
    code: 'cv_files_not_mergeable',
  });
});

it('creates one version for a repeated request', async () => {
  const candidate = await createCandidate();
  const request = await buildCvRequest(candidate, [createJpeg()]);

  await Promise.all([candidate.client.createCv(request), candidate.client.createCv(request)]);

  expect((await candidate.client.listCvs()).items).toHaveLength(1);
});
