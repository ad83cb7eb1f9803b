import { array, boolean, number, object, string, type InferType } from 'yup';

import { createPageSchema, pageQuerySchema } from '../../api/common-schemas';
import {
  createEnumSchema,
  createTextSchema,
  dateSchema,
  timeSchema,
  uuidSchema,
} from '../../validation/fields';
import { personSummarySchema } from '../auth';
import { storedFileSchema } from '../files';
import { offerTermsSchema } from '../offers';
import { profileSchema } from '../profile';
import { APPLICATION_STATUSES } from './application-status';

export const MAX_APPLICATION_MESSAGE_LENGTH = 500;

export const applicationMessageSchema = object({
  message: createTextSchema(MAX_APPLICATION_MESSAGE_LENGTH),
});

export const createApplicationSchema = applicationMessageSchema.shape({
  id: uuidSchema.required(),
  offerId: uuidSchema.required(),
});
export type CreateApplicationRequest = InferType<typeof createApplicationSchema>;

/** `date` and `time` are in the time zone of the offer's branch. */
export const interviewSchema = object({
  date: dateSchema.required(),
  time: timeSchema.required(),
  address: createTextSchema(200).required(),
});
export type Interview = InferType<typeof interviewSchema>;

const statusSchema = createEnumSchema(APPLICATION_STATUSES).required();

export const applicationSummarySchema = object({
  id: string().required(),
  status: statusSchema,
  offer: offerTermsSchema,
  interview: interviewSchema.nullable().defined(),
  createdAt: string().required(),
  updatedAt: string().required(),
});
export type ApplicationSummary = InferType<typeof applicationSummarySchema>;

export const applicationSchema = applicationSummarySchema.shape({
  /** The offer's branch. */
  branchId: string().required(),
  message: string().nullable().defined(),
  cvFile: storedFileSchema,
  /** Oldest first. `staffName` is null for the applicant's own actions. */
  history: array(
    object({
      status: statusSchema,
      at: string().required(),
      staffName: string().nullable().defined(),
    }),
  ).required(),
});
export type Application = InferType<typeof applicationSchema>;

export const applicationPageSchema = createPageSchema(applicationSummarySchema).shape({
  openCount: number().integer().required(),
  closedCount: number().integer().required(),
});
export type ApplicationPage = InferType<typeof applicationPageSchema>;

export const staffApplicationQuerySchema = pageQuerySchema.shape({
  state: createEnumSchema(['open', 'closed']),
  offerId: uuidSchema,
});
export type StaffApplicationQuery = InferType<typeof staffApplicationQuerySchema>;

const staffApplicationSummarySchema = applicationSummarySchema.shape({
  applicant: personSummarySchema,
});

export const staffApplicationPageSchema = createPageSchema(staffApplicationSummarySchema).shape({
  openCount: number().integer().required(),
});
export type StaffApplicationPage = InferType<typeof staffApplicationPageSchema>;

export const staffApplicationSchema = applicationSchema.shape({
  applicant: personSummarySchema.shape({
    email: string().nullable().defined(),
    phone: string().nullable().defined(),
    branchName: string().required(),
    /** True when the applicant belongs to one of the staff member's branches. */
    isManaged: boolean().required(),
  }),
  profile: profileSchema,
  /** The default address of an interview. */
  branchAddress: string().required(),
});
export type StaffApplication = InferType<typeof staffApplicationSchema>;
