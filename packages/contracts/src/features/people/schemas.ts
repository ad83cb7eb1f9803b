import { array, boolean, object, string, type InferType } from 'yup';

import { pageQuerySchema } from '../../api/common-schemas';
import { ROLES, WORKER_ROLES } from '../../api/route';
import { createEnumSchema, createTextSchema } from '../../validation/fields';
import { applicationSummarySchema } from '../applications';
import { personSummarySchema } from '../auth';
import { cvSchema } from '../cvs';
import { documentRowSchema } from '../documents';
import { profileSchema } from '../profile';

/** The form in which payroll numbers are compared: spreadsheets drop leading zeros. */
export function normalizePayrollNumber(payrollNumber: string): string {
  return payrollNumber.replace(/^0+/, '').toUpperCase();
}

/** A blank or null `payrollNumber` removes the current one. */
export const updatePersonSchema = object({
  payrollNumber: createTextSchema(20)
    .transform((value: unknown) => value ?? null)
    .matches(/^(?=.*[1-9])[A-Za-z\d]+(-[A-Za-z\d]+)*$/, 'invalid_payroll_number')
    .nullable()
    .defined(),
});

export const peopleQuerySchema = pageQuerySchema.shape({
  query: createTextSchema(100),
  role: createEnumSchema(WORKER_ROLES),
});
export type PeopleQuery = InferType<typeof peopleQuerySchema>;

export const personListItemSchema = personSummarySchema.shape({
  role: createEnumSchema(ROLES).required(),
  phone: string().nullable().defined(),
  payrollNumber: string().nullable().defined(),
});
export type PersonListItem = InferType<typeof personListItemSchema>;

export const personSchema = personListItemSchema.shape({
  email: string().nullable().defined(),
  isEmailVerified: boolean().required(),
  postcode: string().nullable().defined(),
  branchId: string().required(),
  branchName: string().required(),
  profile: profileSchema,
  hasUnansweredMessage: boolean().required(),
  createdAt: string().required(),
  deletionRequestedAt: string().nullable().defined(),
  purgedAt: string().nullable().defined(),
});
export type Person = InferType<typeof personSchema>;

export const personRecordsSchema = object({
  cv: cvSchema.nullable().defined(),
  documents: array(documentRowSchema).required(),
  /** Only the offer's branch can open and decide an application. */
  applications: array(
    applicationSummarySchema.shape({ isOwnBranch: boolean().required() }),
  ).required(),
});
export type PersonRecords = InferType<typeof personRecordsSchema>;
