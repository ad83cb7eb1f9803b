import path from 'node:path';

import { CONTENT_TYPES, FILE_RULES, type FilePurpose } from '@relais/contracts';
import { fileTypeFromBuffer } from 'file-type';

import { HttpError, UnprocessableError } from '../../http/errors';
import { assertReadablePdf } from './assert-readable-pdf';
import { normalizeImage } from './normalize-image';
import type { FileContent } from './store-file';

/** CSV has no signature: content of no known type is CSV where the purpose allows it. */
const CSV_FILE_TYPE = { mime: CONTENT_TYPES.csv, ext: 'csv' };

/** Removes directories and control characters, and makes the extension match the content. */
function sanitizeFileName(fileName: string, extension: string): string {
  const baseName = path.win32
    .basename(fileName)
    .replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, '')
    .trim();
  if (baseName.toLowerCase().endsWith(`.${extension}`)) return baseName;
  return `${baseName.replace(/\.(jpe?g|png|heic|pdf|docx?)$/i, '') || 'document'}.${extension}`;
}

/** Detects the type from the content, checks it against the purpose, and normalizes an image. */
export async function inspectUpload(
  purpose: FilePurpose,
  fileName: string,
  content: Buffer,
): Promise<FileContent> {
  if (content.length === 0) throw new UnprocessableError('unreadable_file', 'The file has 0 bytes');
  const detectedType = await fileTypeFromBuffer(content);
  // The UTF-16 byte order mark of Excel's "Unicode text" is also an MPEG audio frame header.
  const isText = !detectedType || detectedType.mime === 'audio/mpeg';
  const { mime: contentType, ext: extension } = isText ? CSV_FILE_TYPE : detectedType;
  const { contentTypes } = FILE_RULES[purpose];
  if (!contentTypes.includes(contentType)) {
    const message = `Content type is ${detectedType?.mime ?? 'unknown'}; purpose ${purpose} accepts ${contentTypes.join(', ')}`;
    throw new HttpError(415, 'unsupported_type', message, { values: { context: purpose } });
  }

  if (contentType.startsWith('image/')) {
    return {
      fileName: sanitizeFileName(fileName, 'jpg'),
      contentType: CONTENT_TYPES.jpeg,
      content: await normalizeImage(content),
    };
  }
  if (contentType === CONTENT_TYPES.pdf) await assertReadablePdf(content);
  return { fileName: sanitizeFileName(fileName, extension), contentType, content };
}
