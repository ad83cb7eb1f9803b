import { sql, type RawBuilder } from 'kysely';

export function buildUnreadNotificationCount(userId: string): RawBuilder<number> {
  return sql<number>`(select count(*) from notifications where user_id = ${userId} and read_at is null)`;
}
