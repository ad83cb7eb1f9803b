import { array, boolean, object, string, type InferType } from 'yup';

import { uuidSchema } from '../../validation/fields';
import { storedFileSchema } from '../files';

const MAX_CV_PAGE_COUNT = 4;
export const PREVIOUS_CV_COUNT = 3;

export const cvSchema = object({
  id: string().required(),
  file: storedFileSchema,
  isCurrent: boolean().required(),
  uploadedAt: string().required(),
});
export type Cv = InferType<typeof cvSchema>;

export const createCvSchema = object({
  id: uuidSchema.required(),
  /** One PDF or DOCX, or the images of the pages in order. */
  fileIds: array(uuidSchema.required()).min(1).max(MAX_CV_PAGE_COUNT).required(),
});
export type CreateCvRequest = InferType<typeof createCvSchema>;
