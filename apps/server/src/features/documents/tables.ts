import type { DocumentRejectReason, DocumentStatus, DocumentType } from '@relais/contracts';
import type { Generated } from 'kysely';

import type { Timestamp } from '../../database/column-types';

export interface DocumentsTables {
  /** One version of a document. The versions of one document share userId, type and label. */
  documents: {
    id: string;
    userId: string;
    branchId: string;
    type: DocumentType;
    label: string | null;
    /** In page order. */
    fileIds: string[];
    status: DocumentStatus;
    isLatest: Generated<boolean>;
    /** The effective version, until `expiresAt` has passed. */
    isLastApproved: Generated<boolean>;
    expiresAt: string | null;
    /** When the daily job next notifies the owner. */
    nextReminderDate: string | null;
    /** When staff last sent a reminder. */
    remindedAt: Timestamp | null;
    rejectReasonCode: DocumentRejectReason | null;
    rejectComment: string | null;
    uploadedAt: Timestamp;
    reviewedAt: Timestamp | null;
    reviewedBy: string | null;
  };
}
