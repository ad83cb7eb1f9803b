import type { Topic } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../database/create-database';

export const LIVE_EVENTS_CHANNEL = 'live_events';

export interface Change {
  topics: Topic[];
  resourceId?: string;
  /** The user whose devices receive the event. */
  userId?: string;
  /** The branch whose staff receive the event. */
  branchId?: string;
}

export type ChannelMessage = ({ type: 'change' } & Change) | { type: 'disconnect'; userId: string };

async function notifyChannel(database: Database, message: ChannelMessage): Promise<void> {
  await sql`select pg_notify(${LIVE_EVENTS_CHANNEL}, ${JSON.stringify(message)})`.execute(database);
}

/** Tells connected apps to refetch. PostgreSQL delivers it when the transaction commits. */
export function publishChange(database: Database, change: Change): Promise<void> {
  return notifyChannel(database, { type: 'change', ...change });
}

/** Publishes a change of a user's records to that user and to the staff of their branch. */
export async function publishUserChange(
  database: Database,
  userId: string,
  topics: Topic[],
  resourceId?: string,
): Promise<void> {
  const { branchId } = await database
    .selectFrom('users')
    .select('branchId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await publishChange(database, { topics, resourceId, userId, branchId });
}

/** Closes the user's WebSockets on every instance, so that each must authenticate again. */
export function disconnectUser(database: Database, userId: string): Promise<void> {
  return notifyChannel(database, { type: 'disconnect', userId });
}
