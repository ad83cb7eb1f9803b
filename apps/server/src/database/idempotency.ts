import { createHash } from 'node:crypto';

import { ConflictError, NotFoundError } from '../http/errors';
import type { Transaction } from './create-database';

export interface IdempotencyTables {
  creationRequests: { id: string; userId: string; requestHash: Buffer };
}

/** A `JSON.stringify` replacer. Some JSON encoders change the key order between two attempts. */
function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/**
 * Records that `userId` creates `request.id`. Call it first in the creating transaction: a
 * concurrent duplicate waits here until that transaction ends.
 * Throws 404 if another user owns the id, and 409 if the id was used with other content.
 */
export async function claimRequestId(
  transaction: Transaction,
  userId: string,
  resourceType: string,
  request: { id: string },
): Promise<'new' | 'repeated'> {
  const { id } = request;
  const requestHash = createHash('sha256')
    .update(JSON.stringify([resourceType, request], sortObjectKeys))
    .digest();
  const insertedRow = await transaction
    .insertInto('creationRequests')
    .values({ id, userId, requestHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) return 'new';

  const firstRequest = await transaction
    .selectFrom('creationRequests')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (firstRequest.userId !== userId) throw new NotFoundError(resourceType, id);
  if (!firstRequest.requestHash.equals(requestHash)) {
    throw new ConflictError('id_conflict', `id ${id} was already used with different content`);
  }
  return 'repeated';
}
