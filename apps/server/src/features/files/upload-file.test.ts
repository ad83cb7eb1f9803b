import { randomBytes, randomUUID } from 'node:crypto';

import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_FILE_SIZE_BYTES, MAX_STORED_IMAGE_SIZE_BYTES } from '@relais/contracts';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createCandidate,
  createDocx,
  createJpeg,
  createPdf,
  createStaff,
  downloadFile,
  testServer,
  uploadFile,
} from '../../../test/fixtures';

let candidate;
beforeEach(async () => {
  candidate = await createCandidate();
});

async function createEncryptedPdf(passwords) {
  const pdf = await PDFDocument.load(await createPdf());
  pdf.encrypt(passwords);
  return pdf.save();
}

async function getStoredImage(content) {
  const { id } = await uploadFile(candidate, { content });
  return sharp(await downloadFile(candidate, id));
}

describe('type', () => {
  it('keeps the Unicode name and the bytes of a DOCX CV', async () => {
    const content = createDocx();

    const file = await uploadFile(candidate, { purpose: 'cv', fileName: 'резюме.docx', content });

    expect([file.fileName, await downloadFile(candidate, file.id)]).toEqual([
      'резюме.docx',
      content,
    ]);
  });

  it('rejects HTML named cv.pdf', async () => {
    const upload = uploadFile(candidate, {
      purpose: 'cv',
      fileName: 'cv.pdf',
      content: '<html></html>',
    });

    await expect(upload).rejects.toMatchObject({ code: 'unsupported_type' });
  });

  it('rejects a DOCX as a document', async () => {
    await expect(uploadFile(candidate, { content: createDocx() })).rejects.toMatchObject({
      code: 'unsupported_type',
    });
  });

  it('rejects a staff-only purpose', async () => {
    await expect(uploadFile(candidate, { purpose: 'pay_document' })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('PDF', () => {
  it('accepts exactly 10 MiB', async () => {
    const content = await createPdf({ sizeBytes: MAX_FILE_SIZE_BYTES });

    expect(await uploadFile(candidate, { content })).toMatchObject({
      sizeBytes: MAX_FILE_SIZE_BYTES,
    });
  });

  it.each([1, MAX_FILE_SIZE_BYTES])('rejects %i bytes more than 10 MiB', async (excessBytes) => {
    const content = await createPdf({ sizeBytes: MAX_FILE_SIZE_BYTES + excessBytes });

    await expect(uploadFile(candidate, { content })).rejects.toMatchObject({
      status: 413,
      code: 'file_too_large',
    });
  });

  it('accepts more than 10 MiB for a pay import', async () => {
    const sizeBytes = MAX_FILE_SIZE_BYTES + 1;
    const upload = { purpose: 'pay_document_import', content: await createPdf({ sizeBytes }) };

    expect(await uploadFile(await createStaff(), upload)).toMatchObject({ sizeBytes });
  });

  it('rejects a user password', async () => {
    const content = await createEncryptedPdf({ userPassword: 'secret' });

    await expect(uploadFile(candidate, { content })).rejects.toMatchObject({
      code: 'password_protected',
    });
  });

  it('accepts an owner password alone', async () => {
    const content = await createEncryptedPdf({ ownerPassword: 'secret' });

    expect(await uploadFile(candidate, { content })).toMatchObject({
      contentType: 'application/pdf',
    });
  });

  it('rejects truncated content', async () => {
    const content = (await createPdf()).subarray(0, 100);

    await expect(uploadFile(candidate, { content })).rejects.toMatchObject({
      code: 'unreadable_file',
    });
  });
});

describe('image', () => {
  it('is stored upright', async () => {
    const content = await sharp(await createJpeg({ width: 80, height: 60 }))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect(await (await getStoredImage(content)).metadata()).toMatchObject({
      width: 60,
      height: 80,
    });
  });

  it('is stored without EXIF data', async () => {
    const content = await sharp(await createJpeg())
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();

    expect(await (await getStoredImage(content)).metadata()).not.toHaveProperty('exif');
  });

  it('is compressed to MAX_STORED_IMAGE_SIZE_BYTES', async () => {
    const raw = { width: 2500, height: 2500, channels: 3 };
    const content = await sharp(randomBytes(2500 * 2500 * 3), { raw })
      .jpeg({ quality: 90 })
      .toBuffer();

    expect((await uploadFile(candidate, { content })).sizeBytes).toBeLessThanOrEqual(
      MAX_STORED_IMAGE_SIZE_BYTES,
    );
  });

  it('is rejected above 100 megapixels', async () => {
    const content = await createJpeg({ width: 10_001, height: 10_000 });

    await expect(uploadFile(candidate, { content })).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });
});

describe('repeated id', () => {
  it('returns the first result for the same content', async () => {
    const upload = { id: randomUUID(), content: await createPdf() };

    const [firstFile, secondFile] = await Promise.all([
      uploadFile(candidate, upload),
      uploadFile(candidate, upload),
    ]);

    expect(secondFile).toEqual(firstFile);
  });

  it('is 409 for other content', async () => {
    const { id } = await uploadFile(candidate);

    await expect(uploadFile(candidate, { id, content: await createJpeg() })).rejects.toMatchObject({
      status: 409,
    });
  });

  it('is 404 for another user', async () => {
    const { id } = await uploadFile(candidate);

    await expect(uploadFile(await createCandidate(), { id })).rejects.toMatchObject({
      status: 404,
    });
  });
});

it('encrypts the stored bytes', async () => {
  await uploadFile(candidate);

  const { storageKey } = await testServer.database
    .selectFrom('files')
    .select('storageKey')
    .executeTakeFirstOrThrow();

  expect((await testServer.fileStorage.readFile(storageKey)).includes('%PDF')).toBe(false);
});
