import { createPageSchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import {
  clientRatingSchema,
  evaluationSchema,
  staffEvaluationSchema,
  staffEvaluationsQuerySchema,
  submitEvaluationSchema,
} from './schemas';

export type EvaluationsErrorCode = 'evaluation_already_submitted' | 'evaluation_not_open';

export const evaluationsRoutes = {
  submitEvaluation: defineRoute({
    method: 'POST',
    path: '/v1/evaluations',
    summary: 'Evaluate an assignment, once',
    allowedRoles: ['temp'],
    topics: ['evaluations', 'assignments'],
    body: submitEvaluationSchema,
    response: evaluationSchema,
    successStatus: 201,
  }),
  listClientRatings: defineRoute({
    method: 'GET',
    path: '/v1/staff/client-ratings',
    summary: "List each client's mean scores; clients with a low safety score come first",
    allowedRoles: ['staff'],
    topics: ['evaluations', 'assignments'],
    query: staffEvaluationsQuerySchema,
    response: createPageSchema(clientRatingSchema),
  }),
  listStaffEvaluations: defineRoute({
    method: 'GET',
    path: '/v1/staff/evaluations',
    summary: "List the evaluations of the staff member's branches, lowest safety score first",
    allowedRoles: ['staff'],
    topics: ['evaluations', 'assignments'],
    query: staffEvaluationsQuerySchema,
    response: createPageSchema(staffEvaluationSchema),
  }),
};
