export const CONTENT_TYPES = {
  pdf: 'application/pdf',
  jpeg: 'image/jpeg',
  png: 'image/png',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  zip: 'application/zip',
} as const;

export const FILE_PURPOSES = [
  'cv',
  'document',
  'attachment',
  'pay_document',
  'pay_document_import',
  'time_entry_import',
] as const;
export type FilePurpose = (typeof FILE_PURPOSES)[number];

export const BYTES_PER_MEBIBYTE = 1_048_576;
export const MAX_FILE_SIZE_BYTES = 10 * BYTES_PER_MEBIBYTE;
export const MAX_STORED_IMAGE_SIZE_BYTES = 2_000_000;
export const MAX_IMAGE_PIXEL_COUNT = 100_000_000;

interface FileRule {
  contentTypes: readonly string[];
  maxSizeBytes: number;
  isStaffOnly: boolean;
}

const { pdf, jpeg, png, docx, xlsx, csv } = CONTENT_TYPES;

export const FILE_RULES: Record<FilePurpose, FileRule> = {
  cv: {
    contentTypes: [pdf, docx, jpeg, png],
    maxSizeBytes: MAX_FILE_SIZE_BYTES,
    isStaffOnly: false,
  },
  document: {
    contentTypes: [pdf, jpeg, png],
    maxSizeBytes: MAX_FILE_SIZE_BYTES,
    isStaffOnly: false,
  },
  attachment: {
    contentTypes: [pdf, jpeg, png],
    maxSizeBytes: MAX_FILE_SIZE_BYTES,
    isStaffOnly: false,
  },
  pay_document: { contentTypes: [pdf], maxSizeBytes: MAX_FILE_SIZE_BYTES, isStaffOnly: true },
  pay_document_import: {
    contentTypes: [pdf],
    maxSizeBytes: 100 * BYTES_PER_MEBIBYTE,
    isStaffOnly: true,
  },
  time_entry_import: {
    contentTypes: [xlsx, csv],
    maxSizeBytes: MAX_FILE_SIZE_BYTES,
    isStaffOnly: true,
  },
};
