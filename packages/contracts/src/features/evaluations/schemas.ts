import { number, object, string, type InferType } from 'yup';

import { pageQuerySchema } from '../../api/common-schemas';
import { createTextSchema, integerSchema, uuidSchema } from '../../validation/fields';
import { personSummarySchema } from '../auth';

export const EVALUATION_CRITERIA = ['overall', 'workplace', 'safety', 'support'] as const;
export type EvaluationCriterion = (typeof EVALUATION_CRITERIA)[number];

export const MAX_EVALUATION_SCORE = 5;
export const MAX_EVALUATION_COMMENT_LENGTH = 1000;
/** A safety score up to this value notifies the branch. */
export const MAX_LOW_SAFETY_SCORE = 2;

const scoreSchema = integerSchema.min(1, 'score_required').max(MAX_EVALUATION_SCORE).required();

export const submitEvaluationSchema = object({
  id: uuidSchema.required(),
  assignmentId: uuidSchema.required(),
  overall: scoreSchema,
  workplace: scoreSchema,
  safety: scoreSchema,
  support: scoreSchema,
  comment: createTextSchema(MAX_EVALUATION_COMMENT_LENGTH),
});
export type SubmitEvaluationRequest = InferType<typeof submitEvaluationSchema>;

export const evaluationSchema = submitEvaluationSchema.omit(['comment']).shape({
  comment: string().nullable().defined(),
  createdAt: string().required(),
});
export type Evaluation = InferType<typeof evaluationSchema>;

export const staffEvaluationSchema = evaluationSchema.shape({
  user: personSummarySchema,
  jobTitle: string().required(),
});
export type StaffEvaluation = InferType<typeof staffEvaluationSchema>;

/** One client's evaluations; the four scores are means. */
export const clientRatingSchema = object({
  /** The `clientKey`: the name without case, accents or punctuation. */
  id: string().required(),
  clientName: string().required(),
  evaluationCount: number().integer().required(),
  lowSafetyCount: number().integer().required(),
  overall: number().required(),
  workplace: number().required(),
  safety: number().required(),
  support: number().required(),
});
export type ClientRating = InferType<typeof clientRatingSchema>;

export const staffEvaluationsQuerySchema = pageQuerySchema.shape({
  clientKey: createTextSchema(400),
});
export type StaffEvaluationsQuery = InferType<typeof staffEvaluationsQuerySchema>;
