import { createEnumSchema } from '../validation/fields';

export const importStatusSchema = createEnumSchema([
  'processing',
  'ready',
  'published',
  'failed',
]).required();
