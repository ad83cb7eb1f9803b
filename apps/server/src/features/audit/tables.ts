import type { AuditAction } from '@relais/contracts';
import type { Generated } from 'kysely';

import type { Json, Timestamp } from '../../database/column-types';

export type AuditDetails = Record<string, string | number | boolean | null>;

export interface AuditTables {
  auditEvents: {
    id: Generated<string>;
    /** Null when a job or the CLI acted. */
    actorId: string | null;
    action: AuditAction;
    subjectUserId: string | null;
    resourceId: string | null;
    details: Json<AuditDetails> | null;
    createdAt: Timestamp;
  };
}
