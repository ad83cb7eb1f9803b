import { array, boolean, object, string, type InferType } from 'yup';

import type { Localized } from '../../locale';
import { createEnumSchema, uuidSchema } from '../../validation/fields';
import { areCvDatesOrdered, cvDateSchema } from './cv-dates';
import { createPrintableTextSchema } from './printable-text';

export const MAX_CV_ENTRY_COUNTS = {
  experiences: 15,
  educations: 6,
  qualifications: 15,
  languages: 8,
};
export const MAX_CV_DESCRIPTION_LENGTH = 500;

export const DRIVING_LICENCES = ['B', 'BE', 'C', 'CE', 'D', 'A', 'AM'] as const;

export const LANGUAGE_LEVELS = ['basic', 'intermediate', 'fluent', 'native'] as const;
type LanguageLevel = (typeof LANGUAGE_LEVELS)[number];

export const LANGUAGE_LEVEL_LABELS: Record<LanguageLevel, Localized<string>> = {
  basic: { fr: 'Notions', en: 'Basic' },
  intermediate: { fr: 'Intermédiaire', en: 'Intermediate' },
  fluent: { fr: 'Courant', en: 'Fluent' },
  native: { fr: 'Langue maternelle', en: 'Native' },
};

export const cvExperienceSchema = object({
  jobTitle: createPrintableTextSchema(160).required(),
  employer: createPrintableTextSchema(120).required(),
  city: createPrintableTextSchema(120),
  startDate: cvDateSchema.required(),
  /** Absent for the current job. */
  endDate: cvDateSchema.test('order', 'end_before_start', (endDate, { parent }) => {
    const { startDate } = parent as { startDate?: string };
    if (!startDate || !endDate || !cvDateSchema.isValidSync(startDate)) return true;
    return areCvDatesOrdered(startDate, endDate);
  }),
  description: createPrintableTextSchema(MAX_CV_DESCRIPTION_LENGTH, '\n'),
});
export type CvExperience = InferType<typeof cvExperienceSchema>;

export const cvEducationSchema = object({
  title: createPrintableTextSchema(160).required(),
  school: createPrintableTextSchema(120),
  endDate: cvDateSchema,
});
export type CvEducation = InferType<typeof cvEducationSchema>;

export const cvQualificationSchema = object({ name: createPrintableTextSchema(80).required() });
export type CvQualification = InferType<typeof cvQualificationSchema>;

export const cvLanguageSchema = object({
  name: createPrintableTextSchema(40).required(),
  level: createEnumSchema(LANGUAGE_LEVELS).required(),
});
export type CvLanguage = InferType<typeof cvLanguageSchema>;

export const cvContentSchema = object({
  fullName: createPrintableTextSchema(161).required(),
  headline: createPrintableTextSchema(160).required(),
  experiences: array(cvExperienceSchema).max(MAX_CV_ENTRY_COUNTS.experiences).required(),
  educations: array(cvEducationSchema).max(MAX_CV_ENTRY_COUNTS.educations).required(),
  qualifications: array(cvQualificationSchema).max(MAX_CV_ENTRY_COUNTS.qualifications).required(),
  licences: array(createEnumSchema(DRIVING_LICENCES).required())
    .max(DRIVING_LICENCES.length)
    .required(),
  hasVehicle: boolean().required(),
  languages: array(cvLanguageSchema).max(MAX_CV_ENTRY_COUNTS.languages).required(),
});
export type CvContent = InferType<typeof cvContentSchema>;

export const cvDraftSchema = object({
  /** The saved content, or else a prefill from the profile and the assignments. */
  content: cvContentSchema,
  isSaved: boolean().required(),
  /** The started assignments, one for each job and client, newest first. */
  assignmentExperiences: array(cvExperienceSchema).required(),
  /** The phone number, email and city that the PDF takes from the profile. */
  contactDetails: array(string().required()).required(),
});
export type CvDraft = InferType<typeof cvDraftSchema>;

export const buildCvSchema = cvContentSchema.shape({ id: uuidSchema.required() });
export type BuildCvRequest = InferType<typeof buildCvSchema>;
