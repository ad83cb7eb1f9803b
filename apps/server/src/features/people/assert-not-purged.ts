import { ConflictError } from '../../http/errors';

/** A purged user's retained records are read-only. */
export function assertNotPurged(user: { id: string; purgedAt: string | null }): void {
  if (user.purgedAt)
    throw new ConflictError('user_purged', `User ${user.id} was purged at ${user.purgedAt}`);
}
