import path from 'node:path';

import type { Environment } from '@relais/server/environment';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/relais_dev';

/** Stored files and outboxes, one directory a database. */
export function getDataDirectory(databaseUrl: string): string {
  return path.join(PROJECT_DIRECTORY, '.dev-data', new URL(databaseUrl).pathname);
}

/** Public values for development and tests. The production entry has no default secret. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL,
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
  CORS_ORIGINS: '*',
  TOKEN_SECRET: 'development-only-token-secret-4f9Kq2xZ7bWm',
  FILE_ENCRYPTION_KEY: Buffer.from('development-only-key-8Hc3Rv6YpT1').toString('base64'),
  STAFF_TOTP_REQUIRED: 'false',
  LOG_LEVEL: 'warn',
} satisfies Environment;
