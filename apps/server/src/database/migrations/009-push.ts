import { sql } from 'kysely';

export const pushMigration = sql`
  create table device_tokens (
    token text primary key,
    platform text not null,
    auth_session_id uuid not null references auth_sessions on delete cascade,
    updated_at timestamptz not null
  );
  create index on device_tokens (auth_session_id);

  create table muted_push_categories (
    user_id uuid not null references users,
    category text not null,
    primary key (user_id, category)
  );
`;
