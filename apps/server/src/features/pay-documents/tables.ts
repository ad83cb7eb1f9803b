import type { PayDocumentKind } from '@relais/contracts';

import type { Timestamp } from '../../database/column-types';

export interface PayDocumentsTables {
  payDocuments: {
    id: string;
    userId: string;
    branchId: string;
    kind: PayDocumentKind;
    period: string;
    assignmentId: string | null;
    fileId: string;
    netPayCents: number | null;
    paidMinutes: number | null;
    publishedAt: Timestamp;
    revokedAt: Timestamp | null;
  };
  /** A row lasts until the assignment's certificate is published. */
  certificateRequests: {
    assignmentId: string;
    userId: string;
    branchId: string;
    requestedAt: Timestamp;
  };
}
