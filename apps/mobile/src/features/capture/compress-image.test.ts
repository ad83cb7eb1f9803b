import { expect, it } from 'vitest';

import { compressImage } from './compress-image';
import { FULL_CROP } from './crop-geometry';

const PHOTO = {
  uri: 'file:///photo',
  fileName: 'IMG_0042.HEIC',
  size: { width: 3000, height: 4000 },
  crop: FULL_CROP,
  rotationDegrees: 0,
};

/** Records each edit, and answers with the next of `outputSizesBytes`. */
function createImageEditor(...outputSizesBytes) {
  const edits = [];
  return {
    edits,
    async saveImage(_uri, edit) {
      edits.push(edit);
      return { uri: 'file:///output', sizeBytes: outputSizesBytes.shift() };
    },
  };
}

it('encodes a HEIC photo as JPEG', async () => {
  const file = await compressImage(createImageEditor(1000), PHOTO);

  expect(file).toEqual({
    uri: 'file:///output',
    fileName: 'IMG_0042.jpg',
    contentType: 'image/jpeg',
    sizeBytes: 1000,
  });
});

it('keeps a PNG within 2 MB as PNG, which preserves its transparency', async () => {
  const imageEditor = createImageEditor(2_000_000);

  await compressImage(imageEditor, { ...PHOTO, isPng: true });

  expect(imageEditor.edits).toMatchObject([{ format: 'png' }]);
});

it('encodes a PNG above 2 MB as JPEG', async () => {
  const file = await compressImage(createImageEditor(2_000_001, 1000), { ...PHOTO, isPng: true });

  expect(file).toMatchObject({ contentType: 'image/jpeg', sizeBytes: 1000 });
});

it('stops at the first step within 400 kB', async () => {
  const file = await compressImage(createImageEditor(400_001, 400_000, 200_000), PHOTO);

  expect(file.sizeBytes).toBe(400_000);
});

it('never reduces the longest side below 1400 pixels', async () => {
  const imageEditor = createImageEditor(900_000, 700_000, 500_000);

  await compressImage(imageEditor, PHOTO);

  expect(imageEditor.edits.map(({ outputSize }) => outputSize.height)).toEqual([2000, 1700, 1400]);
});

it('does not enlarge a small crop', async () => {
  const imageEditor = createImageEditor(1000);

  await compressImage(imageEditor, {
    ...PHOTO,
    crop: { left: 0, top: 0, right: 0.2, bottom: 0.2 },
  });

  expect(imageEditor.edits[0].outputSize).toEqual({ width: 600, height: 800 });
});
