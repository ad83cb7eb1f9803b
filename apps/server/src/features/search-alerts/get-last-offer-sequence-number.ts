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
