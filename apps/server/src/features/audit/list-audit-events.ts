import type { AuditLogEntry, AuditLogQuery, Page, PersonSummary } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import { selectPersonSummary } from '../people/select-person-summary';

const RESOURCE_NAME_COLUMN = sql<string | null>`coalesce(
  details ->> 'name',
  details ->> 'title',
  (select title from offers where offers.id = resource_id),
  (select title from benefits where benefits.id = resource_id)
)`.as('resourceName');

export function listAuditEvents(
  database: Database,
  { actorId, subjectUserId, cursor }: AuditLogQuery,
): Promise<Page<AuditLogEntry>> {
  let query = database
    .selectFrom('auditEvents')
    .select([
      'id',
      'action',
      'resourceId',
      RESOURCE_NAME_COLUMN,
      'createdAt',
      selectPersonSummary<PersonSummary | null>('auditEvents.actorId').as('actor'),
      selectPersonSummary<PersonSummary | null>('auditEvents.subjectUserId').as('subject'),
    ]);
  if (actorId) query = query.where('actorId', '=', actorId);
  if (subjectUserId) query = query.where('subjectUserId', '=', subjectUserId);
  return fetchPage(query, { cursor, sortKeys: ['createdAt', 'id'], direction: 'desc' });
}
