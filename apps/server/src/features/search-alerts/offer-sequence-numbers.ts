import { sql } from 'kysely';

import type { Database } from '../../database/create-database';

/** 0 when there is no offer. */
export async function getLastOfferSequenceNumber(database: Database): Promise<number> {
  const offer = await database
    .selectFrom('offers')
    .select('sequenceNumber')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return offer?.sequenceNumber ?? 0;
}

/**
 * Returns a `sequenceNumber` up to which every offer is committed. Transactions can commit out of
 * sequence order, so the table lock first waits for those that are writing offers.
 */
export function getCommittedOfferSequenceNumber(database: Database): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    await sql`lock table offers in share mode`.execute(transaction);
    return getLastOfferSequenceNumber(transaction);
  });
}
