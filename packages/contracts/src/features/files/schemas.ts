import { number, object, string, type InferType } from 'yup';

export const storedFileSchema = object({
  id: string().required(),
  fileName: string().required(),
  contentType: string().required(),
  sizeBytes: number().integer().required(),
});
export type StoredFile = InferType<typeof storedFileSchema>;
