import type { Database } from '../../database/create-database';
import type { Download } from '../../http/implement-route';
import type { Services } from '../../services';
import { createZipDownload, type ZipEntry } from '../files/create-zip-download';

const NAME_PREFIXES = { payslip: 'bulletin', certificate: 'attestation' };

/** The user's pay documents, without the revoked ones. */
export async function listPayDocumentEntries(
  database: Database,
  userId: string,
): Promise<ZipEntry[]> {
  const rows = await database
    .selectFrom('payDocuments')
    .innerJoin('files', 'files.id', 'payDocuments.fileId')
    .select(['kind', 'period', 'storageKey'])
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .orderBy('publishedAt')
    .execute();
  return rows.map(({ kind, period, storageKey }) => ({
    name: `${NAME_PREFIXES[kind]}-${period}.pdf`,
    storageKey,
  }));
}

export async function downloadPayDocuments(services: Services, userId: string): Promise<Download> {
  return createZipDownload(
    services,
    'documents-de-paie.zip',
    await listPayDocumentEntries(services.database, userId),
  );
}
