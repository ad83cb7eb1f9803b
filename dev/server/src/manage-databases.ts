import { randomBytes } from 'node:crypto';

import { createConnectionError } from '@relais/server/database/database-errors';
import { Client, escapeIdentifier } from 'pg';

import { DATABASE_URL } from './dev-environment';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the `postgres` database of the server at `databaseUrl`. */
async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<unknown[]> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect().catch((error: unknown) => {
      throw createConnectionError(databaseUrl, error);
    });
    return (await client.query<object>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceStatement(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rows.length > 0) return;
  const templateName = escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  await runMaintenanceStatement(
    databaseUrl,
    `create database ${escapeIdentifier(databaseName)} template ${templateName} encoding 'UTF8'`,
  );
}

/** Creates a database with a random name on the server at DATABASE_URL and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `relais_temporary_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
