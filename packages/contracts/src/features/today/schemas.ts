import { array, number, object, string, type InferType } from 'yup';

import { staffAdvanceSchema } from '../advances';
import { personSummarySchema } from '../auth';
import { expiringDocumentSchema } from '../documents';
import { offerTermsSchema } from '../offers';

const queueSummarySchema = object({
  itemCount: number().integer().required(),
  oldestAt: string().nullable().defined(),
});
export type QueueSummary = InferType<typeof queueSummarySchema>;

/** What awaits staff, by section of the staff area. */
export const staffQueuesSchema = object({
  documents: queueSummarySchema,
  applications: queueSummarySchema,
  timeEntries: queueSummarySchema,
  advances: queueSummarySchema,
  messages: queueSummarySchema,
  pay: queueSummarySchema,
  deletionRequests: queueSummarySchema,
});
export type StaffQueues = InferType<typeof staffQueuesSchema>;

export const todaySchema = object({
  queues: staffQueuesSchema,
  unreadNotificationCount: number().integer().required(),
  requestedAdvances: array(staffAdvanceSchema).required(),
  offersWithUnreadApplications: array(
    offerTermsSchema.shape({ unreadCount: number().integer().required() }),
  ).required(),
  /** Candidates with a verified email and the five required documents. */
  readyCandidates: array(personSummarySchema).required(),
  expiringDocuments: array(expiringDocumentSchema).required(),
  /** Last month's workers with approved hours, and how many of them have a pay slip. */
  payroll: object({
    period: string().required(),
    workerCount: number().integer().required(),
    paidWorkerCount: number().integer().required(),
  }),
});
export type Today = InferType<typeof todaySchema>;
