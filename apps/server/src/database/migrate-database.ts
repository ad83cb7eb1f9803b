import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import { createJobLogger } from '../jobs/job-logger';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { createConnectionError } from './database-errors';
import { migrations } from './migrations';

async function connectMigrator({ config, database }: Services): Promise<Migrator> {
  await sql`select 1`.execute(database).catch((error: unknown) => {
    throw createConnectionError(config.databaseUrl, error);
  });
  const migrationEntries = Object.entries(migrations).map(
    ([name, statements]): [string, Migration] => [
      name,
      {
        async up(transaction) {
          await statements.execute(transaction);
        },
      },
    ],
  );
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(migrationEntries)) },
  });
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(services: Services): Promise<string[]> {
  const migrator = await connectMigrator(services);
  await runMigrations({
    connectionString: services.config.databaseUrl,
    logger: createJobLogger(services.logger),
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) {
    const failedName = results.find(({ status }) => status === 'Error')?.migrationName;
    throw new Error(`Migration ${failedName ?? 'setup'} failed`, { cause: error });
  }
  return results.map(({ migrationName }) => migrationName);
}

export async function assertDatabaseMigrated(services: Services): Promise<void> {
  const migrator = await connectMigrator(services);
  const pendingMigrations = (await migrator.getMigrations()).filter(
    ({ executedAt }) => !executedAt,
  );
  if (pendingMigrations.length > 0) {
    throw new OperatorError(
      `The database has ${pendingMigrations.length} pending migrations; run the migrate command`,
    );
  }
}
