import type { Timestamp } from '../../database/column-types';

export interface EvaluationsTables {
  evaluations: {
    id: string;
    assignmentId: string;
    userId: string;
    branchId: string;
    overall: number;
    workplace: number;
    safety: number;
    support: number;
    comment: string | null;
    createdAt: Timestamp;
  };
}
