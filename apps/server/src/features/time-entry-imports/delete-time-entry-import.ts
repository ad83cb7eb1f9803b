import { subDays } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../database/create-database';
import { NotFoundError } from '../../http/errors';
import type { Job } from '../../jobs/job';
import type { Services } from '../../services';
import { deleteFiles } from '../files/delete-files';

const RETENTION_DAYS = 1;

/** Deletes imports with their rows and files, and returns their count. */
function deleteMatchingImports(
  database: Database,
  condition: RawBuilder<boolean>,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const imports = await transaction
      .deleteFrom('timeEntryImports')
      .where(condition)
      .returning('fileId')
      .execute();
    await deleteFiles(
      transaction,
      imports.flatMap(({ fileId }) => fileId ?? []),
    );
    return imports.length;
  });
}

export async function deleteTimeEntryImport(
  { database }: Services,
  staffId: string,
  importId: string,
): Promise<void> {
  const deletedCount = await deleteMatchingImports(
    database,
    sql`id = ${importId} and staff_id = ${staffId}`,
  );
  if (deletedCount === 0) throw new NotFoundError('TimeEntryImport', importId);
}

export const deleteExpiredTimeEntryImportsJob: Job = {
  name: 'delete_expired_time_entry_imports',
  schedule: '5 2 * * *',
  async runJob({ database, clock }) {
    await deleteMatchingImports(
      database,
      sql`created_at < ${subDays(clock.getCurrentTime(), RETENTION_DAYS)}`,
    );
  },
};
