import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';
import type { Tables } from './tables';

/** The pool or a transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
// Compiling a statement or starting parallel workers takes longer than these statements run. The
// default random_page_cost models a spinning disk, and prefers table scans to cheaper index reads.
const PLANNER_SETTINGS =
  'set jit = off; set max_parallel_workers_per_gather = 0; set random_page_cost = 1.1';

const typeParsers = new TypeOverrides();
typeParsers.setTypeParser(types.builtins.DATE, String);
typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text: string) =>
  new Date(text).toISOString(),
);
// Counts and sums of cents or minutes stay far below Number.MAX_SAFE_INTEGER.
typeParsers.setTypeParser(types.builtins.INT8, Number);

export function createDatabase(config: Config, logger: Logger): Database {
  const pool = new Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });
  // An `error` event without a listener terminates the process.
  const logConnectionError = (error: Error): void =>
    logger.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool,
      async onCreateConnection(connection) {
        await connection.executeQuery(CompiledQuery.raw(PLANNER_SETTINGS));
      },
    }),
    plugins: [new CamelCasePlugin()],
  });
}
