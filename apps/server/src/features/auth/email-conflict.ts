import { isConstraintViolation } from '../../database/database-errors';
import { HttpError } from '../../http/errors';

/** A `catch` handler for a statement that writes `users.email`. */
export function rethrowEmailConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'users_email_key')) throw error;
  throw new HttpError(409, 'email_taken', 'email belongs to another user', {
    fieldErrors: [{ path: 'email', code: 'email_taken' }],
  });
}
