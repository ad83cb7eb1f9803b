import type { AuditAction } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import type { AuditDetails } from './tables';

export interface AuditEvent {
  actorId: string | null;
  action: AuditAction;
  /** The person whose record was read or changed. */
  subjectUserId?: string;
  resourceId?: string;
  details?: AuditDetails;
  createdAt: Date;
}

export async function recordAuditEvent(
  database: Database,
  { details, ...event }: AuditEvent,
): Promise<void> {
  await database
    .insertInto('auditEvents')
    .values({ ...event, details: details && JSON.stringify(details) })
    .execute();
}
