import { array, boolean, number, object, string, type InferType } from 'yup';

import { advanceEligibilitySchema } from '../advances';
import { interviewSchema } from '../applications';
import { assignmentSchema } from '../assignments';
import { documentRowSchema } from '../documents';
import { recommendedOffersSchema } from '../offers';
import { timesheetSchema } from '../time-entries';

const currentWeekSchema = object({
  /** The active assignment, or else the next one. */
  assignment: assignmentSchema.nullable().defined(),
  timesheet: timesheetSchema,
  advanceEligibility: advanceEligibilitySchema,
});
export type CurrentWeek = InferType<typeof currentWeekSchema>;

export const homeSchema = object({
  isProfileCompleted: boolean().required(),
  hasCv: boolean().required(),
  openApplicationCount: number().integer().required(),
  unreadMessageCount: number().integer().required(),
  unreadNotificationCount: number().integer().required(),
  documents: array(documentRowSchema).required(),
  nextInterview: object({
    applicationId: string().required(),
    offerTitle: string().required(),
    interview: interviewSchema,
  })
    .nullable()
    .defined(),
  /** Null for a temp worker. */
  recommendedOffers: recommendedOffersSchema.nullable().defined(),
  /** Null for a candidate. */
  currentWeek: currentWeekSchema.nullable().defined(),
  /** The files of revoked pay documents; the app deletes its copies. */
  revokedFileIds: array(string().required()).required(),
});
export type Home = InferType<typeof homeSchema>;
