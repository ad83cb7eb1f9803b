import type { Cv } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { STORED_FILE_COLUMNS } from '../files/store-file';

/** The current CV, then the previous versions from the newest. */
export async function listCvs(database: Database, userId: string): Promise<Cv[]> {
  const rows = await database
    .selectFrom('cvs')
    .innerJoin('files', 'files.id', 'cvs.fileId')
    .select([...STORED_FILE_COLUMNS, 'cvs.id as cvId', 'uploadedAt'])
    .where('userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
  return rows.map(({ cvId, uploadedAt, ...file }, index) => ({
    id: cvId,
    file,
    uploadedAt,
    isCurrent: index === 0,
  }));
}

export async function findCurrentCv(database: Database, userId: string): Promise<Cv | undefined> {
  return (await listCvs(database, userId))[0];
}
