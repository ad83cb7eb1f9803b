import { number, object, string, type InferType } from 'yup';

import { createTextSchema, integerSchema } from '../../validation/fields';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from './geography';

/** An INSEE commune code, such as `69123` or `2A004`. */
export const communeCodeSchema = createTextSchema(5).matches(/^\d[\dAB]\d{3}$/);

export const radiusKmSchema = integerSchema.min(MIN_RADIUS_KM).max(MAX_RADIUS_KM);

export const communeSchema = object({
  code: string().required(),
  name: string().required(),
  departmentCode: string().required(),
  latitude: number().required(),
  longitude: number().required(),
});
export type Commune = InferType<typeof communeSchema>;
