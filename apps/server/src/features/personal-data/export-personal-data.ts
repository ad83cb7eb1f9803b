import { sql } from 'kysely';

import type { Database } from '../../database/create-database';
import { NotFoundError } from '../../http/errors';
import type { Download } from '../../http/implement-route';
import type { Services } from '../../services';
import { recordAuditEvent } from '../audit/record-audit-event';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getManagedUser } from '../auth/staff-access';
import { createZipDownload, type ZipEntry } from '../files/create-zip-download';
import { listPayDocumentEntries } from '../pay-documents/download-pay-documents';
import { USER_TABLE_RULES } from './user-tables';

async function readUserRecords(
  database: Database,
  userId: string,
): Promise<Record<string, unknown>> {
  const records: Record<string, unknown> = {
    account: await database
      .selectFrom('users')
      .select(['id', 'role', 'firstName', 'lastName', 'email', 'phone', 'postcode', 'communeCode'])
      .select(['branchId', 'locale', 'payrollNumber', 'consentedAt', 'consentVersion'])
      .select(['createdAt', 'lastActiveAt'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
    authSessions: await database
      .selectFrom('authSessions')
      .select(['deviceName', 'createdAt', 'lastUsedAt'])
      .where('userId', '=', userId)
      .execute(),
    applicationEvents: await database
      .selectFrom('applicationEvents as events')
      .innerJoin('applications', 'applications.id', 'events.applicationId')
      .innerJoin('offers', 'offers.id', 'applications.offerId')
      .select(['applicationId', 'title as offerTitle', 'events.status', 'events.createdAt'])
      .where('userId', '=', userId)
      .orderBy('events.sequenceNumber')
      .execute(),
  };
  for (const [table, { exportedRows }] of Object.entries(USER_TABLE_RULES)) {
    if (!exportedRows) continue;
    const statement = sql`select * from ${sql.table(table)} where user_id = ${userId} and (${exportedRows})`;
    records[table] = (await statement.execute(database)).rows;
  }
  return records;
}

/** Each name starts with the beginning of the file id, by which the records refer to it. */
async function listFileEntries(database: Database, userId: string): Promise<ZipEntry[]> {
  const files = await database
    .selectFrom('fileReferences')
    .innerJoin('files', 'files.id', 'fileReferences.fileId')
    .select(['id', 'fileName', 'storageKey'])
    .distinct()
    .where('userId', '=', userId)
    .where('isVisibleToUser', '=', true)
    .where(
      'id',
      'not in',
      database.selectFrom('payDocuments').select('fileId').where('userId', '=', userId),
    )
    .execute();
  const payEntries = await listPayDocumentEntries(database, userId);
  return [
    ...files.map(({ id, fileName, storageKey }) => ({
      name: `fichiers/${id.slice(0, 8)}-${fileName.replaceAll('/', '_')}`,
      storageKey,
    })),
    ...payEntries.map((entry) => ({ ...entry, name: `paie/${entry.name}` })),
  ];
}

export async function exportPersonalData(services: Services, userId: string): Promise<Download> {
  const records = await readUserRecords(services.database, userId);
  return createZipDownload(services, 'donnees-personnelles.zip', [
    { name: 'donnees.json', content: Buffer.from(JSON.stringify(records, null, 2)) },
    ...(await listFileEntries(services.database, userId)),
  ]);
}

export async function exportRetainedRecords(
  services: Services,
  staff: AuthenticatedUser,
  userId: string,
): Promise<Download> {
  const { purgedAt } = await getManagedUser(services.database, staff, userId);
  if (!purgedAt) throw new NotFoundError('Purged user', userId);
  await recordAuditEvent(services.database, {
    actorId: staff.id,
    action: 'retained_records.exported',
    subjectUserId: userId,
    createdAt: services.clock.getCurrentTime(),
  });
  return exportPersonalData(services, userId);
}
