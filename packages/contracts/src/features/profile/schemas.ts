import { array, boolean, object, string, type InferType } from 'yup';

import {
  createEnumSchema,
  createTextSchema,
  dateSchema,
  latitudeSchema,
  longitudeSchema,
  phoneSchema,
  postcodeSchema,
} from '../../validation/fields';
import { personNameSchema } from '../auth';
import { communeCodeSchema, communeSchema, radiusKmSchema } from '../communes';
import { SECTORS } from '../offers/sectors';

export const MAX_DESIRED_JOB_COUNT = 5;
export const MAX_DESIRED_JOB_LENGTH = 60;

const jobPreferencesSchema = object({
  desiredJobs: array(createTextSchema(MAX_DESIRED_JOB_LENGTH).required())
    .max(MAX_DESIRED_JOB_COUNT)
    .required(),
  sectors: array(createEnumSchema(SECTORS).required()).max(SECTORS.length).required(),
  radiusKm: radiusKmSchema.required(),
  shareLocation: boolean().required(),
});

export const profileSchema = jobPreferencesSchema.shape({
  availableFrom: string().nullable().defined(),
  commune: communeSchema.nullable().defined(),
  /** False until the user saves the profile for the first time. */
  isCompleted: boolean().required(),
});
export type Profile = InferType<typeof profileSchema>;

export const updateProfileSchema = jobPreferencesSchema.shape({
  availableFrom: dateSchema,
  communeCode: communeCodeSchema.required(),
  /** Stored only while `shareLocation` is true; omitted, the stored position stays. */
  latitude: latitudeSchema,
  longitude: longitudeSchema,
});
export type UpdateProfileRequest = InferType<typeof updateProfileSchema>;

export const contactDetailsSchema = object({
  firstName: personNameSchema.required(),
  lastName: personNameSchema.required(),
  phone: phoneSchema.required(),
  postcode: postcodeSchema.required(),
});
export type ContactDetails = InferType<typeof contactDetailsSchema>;
