import { sql } from 'kysely';

export const deletionMigration = sql`
  alter table users add column inactivity_warned_at timestamptz;

  create index on users (branch_id, deletion_requested_at, id)
    where deletion_requested_at is not null and purged_at is null;
  create index on users (branch_id, purged_at, id) where purged_at is not null;
`;
