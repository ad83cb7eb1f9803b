import type { AuditLogEntry, AuditLogQuery, Page, PersonSummary } from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';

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
  const selectPerson = (column: 'actorId' | 'subjectUserId'): RawBuilder<PersonSummary | null> =>
    jsonObjectFrom(
      database
        .selectFrom('users')
        .select(['id', 'firstName', 'lastName'])
        .where('users.id', '=', sql.ref<string>(`auditEvents.${column}`)),
    );

  let query = database
    .selectFrom('auditEvents')
    .select([
      'id',
      'action',
      'resourceId',
      RESOURCE_NAME_COLUMN,
      'createdAt',
      selectPerson('actorId').as('actor'),
      selectPerson('subjectUserId').as('subject'),
    ]);
  if (actorId) query = query.where('actorId', '=', actorId);
  if (subjectUserId) query = query.where('subjectUserId', '=', subjectUserId);
  return fetchPage(query, { cursor, sortKeys: ['createdAt', 'id'], direction: 'desc' });
}
