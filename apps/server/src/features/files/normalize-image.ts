import { MAX_IMAGE_PIXEL_COUNT, MAX_STORED_IMAGE_SIZE_BYTES } from '@relais/contracts';
import sharp from 'sharp';

import { HttpError, UnprocessableError } from '../../http/errors';

// The last step fits any content: 1200 × 1200 pixels of noise take about 700 kB.
const COMPRESSION_STEPS = [
  { maxSidePixels: 3000, quality: 85 },
  { maxSidePixels: 2200, quality: 70 },
  { maxSidePixels: 1200, quality: 60 },
];

function rethrowUnreadable(error: Error): never {
  throw new UnprocessableError('unreadable_file', `The image cannot be decoded: ${error.message}`);
}

/** Returns an upright sRGB JPEG without metadata, of at most MAX_STORED_IMAGE_SIZE_BYTES. */
export async function normalizeImage(content: Buffer): Promise<Buffer> {
  // Many phone cameras write JPEGs that raise decoder warnings, so only errors fail.
  const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(rethrowUnreadable);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new HttpError(
      413,
      'file_too_large',
      `The image has ${width * height} pixels; the limit is ${MAX_IMAGE_PIXEL_COUNT}`,
      {
        values: { context: 'pixels', limit: MAX_IMAGE_PIXEL_COUNT / 1_000_000 },
      },
    );
  }

  for (const { maxSidePixels, quality } of COMPRESSION_STEPS) {
    const jpeg = await image
      .clone()
      .autoOrient()
      .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer()
      .catch(rethrowUnreadable);
    if (jpeg.length <= MAX_STORED_IMAGE_SIZE_BYTES) return jpeg;
  }
  throw new Error(`No compression step reached ${MAX_STORED_IMAGE_SIZE_BYTES} bytes`);
}
