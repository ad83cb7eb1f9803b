import { idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute, WORKER_ROLES } from '../../api/route';
import {
  applicationPageSchema,
  applicationSchema,
  createApplicationSchema,
  interviewSchema,
  staffApplicationPageSchema,
  staffApplicationQuerySchema,
  staffApplicationSchema,
} from './schemas';

export type ApplicationsErrorCode =
  'already_applied' | 'application_closed' | 'application_not_withdrawable' | 'cv_required';

const STAFF_DECISION = {
  method: 'POST',
  allowedRoles: ['staff'],
  topics: ['applications'],
  params: idParamsSchema,
  response: applicationSchema,
} as const;

export const applicationsRoutes = {
  listApplications: defineRoute({
    method: 'GET',
    path: '/v1/applications',
    summary: "List the user's applications: open ones first, then by latest change",
    allowedRoles: WORKER_ROLES,
    topics: ['applications'],
    query: pageQuerySchema,
    response: applicationPageSchema,
  }),
  getApplication: defineRoute({
    method: 'GET',
    path: '/v1/applications/:id',
    summary: 'Get an application and its history',
    allowedRoles: WORKER_ROLES,
    topics: ['applications'],
    params: idParamsSchema,
    response: applicationSchema,
  }),
  createApplication: defineRoute({
    method: 'POST',
    path: '/v1/applications',
    summary: 'Apply to an open offer with the current CV',
    allowedRoles: WORKER_ROLES,
    topics: ['applications', 'offers'],
    body: createApplicationSchema,
    response: applicationSchema,
    successStatus: 201,
  }),
  withdrawApplication: defineRoute({
    method: 'POST',
    path: '/v1/applications/:id/withdraw',
    summary: 'Withdraw an application whose status is sent or viewed',
    allowedRoles: WORKER_ROLES,
    topics: ['applications'],
    params: idParamsSchema,
    response: applicationSchema,
  }),
  listStaffApplications: defineRoute({
    method: 'GET',
    path: '/v1/staff/applications',
    summary: "List the applications to the offers of the staff member's branches",
    allowedRoles: ['staff'],
    topics: ['applications'],
    query: staffApplicationQuerySchema,
    response: staffApplicationPageSchema,
  }),
  getStaffApplication: defineRoute({
    method: 'GET',
    path: '/v1/staff/applications/:id',
    summary: 'Open an application with its applicant; the status sent becomes viewed',
    allowedRoles: ['staff'],
    topics: ['applications'],
    params: idParamsSchema,
    response: staffApplicationSchema,
  }),
  scheduleInterview: defineRoute({
    ...STAFF_DECISION,
    path: '/v1/staff/applications/:id/schedule-interview',
    summary: 'Invite the applicant to an interview, or move it',
    body: interviewSchema,
  }),
  acceptApplication: defineRoute({
    ...STAFF_DECISION,
    path: '/v1/staff/applications/:id/accept',
    summary: 'Accept an open application',
  }),
  rejectApplication: defineRoute({
    ...STAFF_DECISION,
    path: '/v1/staff/applications/:id/reject',
    summary: 'Reject an open application',
  }),
};
