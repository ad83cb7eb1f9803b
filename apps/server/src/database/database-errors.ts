import { DatabaseError } from 'pg';

import { OperatorError } from '../operator-error';

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}

/** One line that names the address, without the credentials in `databaseUrl`. */
export function createConnectionError(databaseUrl: string, cause: unknown): OperatorError {
  const { host, pathname } = new URL(databaseUrl);
  const { message, code } = cause as NodeJS.ErrnoException;
  return new OperatorError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}); start it or set DATABASE_URL`,
  );
}
