import { CONTENT_TYPES } from '@relais/contracts';

import type { ImageEdit, ImageEditor, Size } from '../../services/capture-services';
import type { LocalFile } from '../../services/file-services';
import { convertCropToPixels, scaleSize, type Crop } from './crop-geometry';

const TARGET_SIZE_BYTES = 400_000;
const MAX_PNG_SIZE_BYTES = 2_000_000;

interface CompressionStep {
  maxSidePixels: number;
  quality: number;
}

// The last step keeps an A4 page near 120 dpi. Its result is sent even above the target size,
// because a smaller image would be rejected as unreadable.
const COMPRESSION_STEPS: [CompressionStep, ...CompressionStep[]] = [
  { maxSidePixels: 2000, quality: 0.75 },
  { maxSidePixels: 1700, quality: 0.6 },
  { maxSidePixels: 1400, quality: 0.5 },
];

/** A source image and the user's changes, which only compressImage applies. */
export interface EditableImage {
  uri: string;
  fileName: string;
  size: Size;
  /** Relative to the image before its rotation. */
  crop: Crop;
  rotationDegrees: number;
  isPng?: boolean;
}

function buildImageEdit(
  image: EditableImage,
  format: ImageEdit['format'],
  { maxSidePixels, quality }: CompressionStep,
): ImageEdit {
  const crop = convertCropToPixels(image.crop, image.size);
  const scale = Math.min(1, maxSidePixels / Math.max(crop.width, crop.height));
  const { width, height } = scaleSize(crop, scale);
  const outputSize = { width: Math.round(width), height: Math.round(height) };
  return { crop, outputSize, rotationDegrees: image.rotationDegrees, format, quality };
}

/**
 * Encodes any source format as JPEG, except a PNG that fits MAX_PNG_SIZE_BYTES. Each step starts
 * from the source, so losses do not add up.
 */
export async function compressImage(
  imageEditor: ImageEditor,
  image: EditableImage,
): Promise<LocalFile> {
  const [firstStep, ...laterSteps] = COMPRESSION_STEPS;
  const baseName = image.fileName.replace(/\.\w+$/, '');

  // Android's JPEG encoder turns transparent pixels black; the server flattens a PNG on white.
  if (image.isPng) {
    const png = await imageEditor.saveImage(image.uri, buildImageEdit(image, 'png', firstStep));
    if (png.sizeBytes <= MAX_PNG_SIZE_BYTES)
      return { ...png, fileName: `${baseName}.png`, contentType: CONTENT_TYPES.png };
  }

  let jpeg = await imageEditor.saveImage(image.uri, buildImageEdit(image, 'jpeg', firstStep));
  for (const step of laterSteps) {
    if (jpeg.sizeBytes <= TARGET_SIZE_BYTES) break;
    jpeg = await imageEditor.saveImage(image.uri, buildImageEdit(image, 'jpeg', step));
  }
  return { ...jpeg, fileName: `${baseName}.jpg`, contentType: CONTENT_TYPES.jpeg };
}
