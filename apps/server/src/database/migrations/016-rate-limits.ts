import { sql } from 'kysely';

export const rateLimitsMigration = sql`
  -- Unlogged: a counter is written on each limited request and may be lost in a crash.
  create unlogged table rate_limit_counters (
    key_hash bytea primary key,
    request_count integer not null,
    expires_at timestamptz not null
  );
`;
