import {
  ApiError,
  CONTENT_TYPES,
  FILE_RULES,
  type ErrorCode,
  type ErrorValues,
  type FilePurpose,
} from '@relais/contracts';

import { assertFileSize } from '../../api/create-file-uploader';
import type { AppServices } from '../../services/app-services';
import type { LocalFile } from '../../services/file-services';
import { compressImage, type EditableImage } from './compress-image';
import { FULL_CROP } from './crop-geometry';

/** The server refuses these types; the phone converts them. */
const CONVERTED_CONTENT_TYPES = ['image/heic', 'image/heif', 'image/webp'];

export type ImportSource = 'photos' | 'files';

export type ImagePage = EditableImage & { kind: 'image' };

/** An image that the user can edit, or another file, which is sent unchanged. */
export type CapturedPage = ImagePage | (LocalFile & { kind: 'file' });

function createImportError(code: ErrorCode, detail: string, values?: ErrorValues): ApiError {
  return new ApiError({ status: 422, title: 'Unprocessable Content', code, detail, values });
}

async function convertToPage(
  { imageEditor }: AppServices,
  purpose: FilePurpose,
  file: LocalFile,
): Promise<CapturedPage> {
  const { uri, fileName, contentType, sizeBytes } = file;
  if (!contentType.startsWith('image/')) {
    assertFileSize(purpose, sizeBytes);
    return { ...file, kind: 'file' };
  }
  const size = await imageEditor.getImageSize(uri).catch((error: unknown) => {
    throw createImportError(
      'unreadable_file',
      `Image ${fileName} cannot be decoded: ${String(error)}`,
    );
  });
  const isPng = contentType === CONTENT_TYPES.png;
  return { kind: 'image', uri, fileName, size, isPng, crop: FULL_CROP, rotationDegrees: 0 };
}

/** Returns an empty array when the user cancels. */
export async function pickPages(
  services: AppServices,
  purpose: FilePurpose,
  source: ImportSource,
  maxCount: number,
): Promise<CapturedPage[]> {
  const contentTypes = [...FILE_RULES[purpose].contentTypes, ...CONVERTED_CONTENT_TYPES];
  const files =
    source === 'photos'
      ? await services.photoPicker.pickPhotos(maxCount)
      : await services.filePicker.pickFiles({ contentTypes, allowsMultiple: maxCount > 1 });
  if (files.length > maxCount) {
    const detail = `File count ${files.length} exceeds maxCount ${maxCount}`;
    throw createImportError('request_too_large', detail, { context: 'files', limit: maxCount });
  }
  // Sequential here and in exportPages, so that only one decoded photo is in memory.
  const pages: CapturedPage[] = [];
  for (const file of files) pages.push(await convertToPage(services, purpose, file));
  return pages;
}

/** Returns the files to upload, in page order. */
export async function exportPages(
  { imageEditor }: AppServices,
  pages: CapturedPage[],
): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  for (const page of pages)
    files.push(page.kind === 'image' ? await compressImage(imageEditor, page) : page);
  return files;
}
