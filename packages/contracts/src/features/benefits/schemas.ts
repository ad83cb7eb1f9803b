import { number, object, string, type InferType } from 'yup';

import { createPageSchema } from '../../api/common-schemas';
import {
  createEnumSchema,
  createTextSchema,
  integerSchema,
  phoneSchema,
} from '../../validation/fields';

export const BENEFIT_CATEGORIES = ['housing', 'money', 'travel', 'family', 'health'] as const;
export type BenefitCategory = (typeof BENEFIT_CATEGORIES)[number];

export const MAX_BENEFIT_TEXT_LENGTH = 500;

/** `www.example.fr`, as people type it, becomes an HTTPS address. */
const linkSchema = createTextSchema(500)
  .transform((value: unknown) =>
    typeof value === 'string' && !value.includes('://') ? `https://${value}` : value,
  )
  .matches(/^https?:\/\/[^\s/:@]+\.[^\s/:@]+(\/\S*)?$/i, 'invalid_url');

export const benefitFieldsSchema = object({
  category: createEnumSchema(BENEFIT_CATEGORIES).required(),
  title: createTextSchema(80).required(),
  summary: createTextSchema(MAX_BENEFIT_TEXT_LENGTH).required(),
  eligibility: createTextSchema(MAX_BENEFIT_TEXT_LENGTH).required(),
  url: linkSchema,
  phone: phoneSchema,
  thresholdHours: integerSchema.min(1).max(3000),
});
export type BenefitFields = InferType<typeof benefitFieldsSchema>;

export const benefitSchema = benefitFieldsSchema
  .pick(['category', 'title', 'summary', 'eligibility'])
  .shape({
    id: string().required(),
    url: string().nullable().defined(),
    phone: string().nullable().defined(),
    thresholdHours: number().integer().nullable().defined(),
    updatedAt: string().required(),
  });
export type Benefit = InferType<typeof benefitSchema>;

export const benefitListSchema = createPageSchema(benefitSchema).shape({
  /** The user's approved minutes over the last 12 months. */
  approvedMinutes: number().integer().required(),
});
export type BenefitList = InferType<typeof benefitListSchema>;
