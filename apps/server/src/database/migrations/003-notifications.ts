import { sql } from 'kysely';

export const notificationsMigration = sql`
  create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    subject_user_id uuid references users,
    type text not null,
    category text not null,
    texts jsonb not null,
    path text not null,
    created_at timestamptz not null,
    read_at timestamptz
  );
  create index on notifications (user_id, created_at, id);
  create index on notifications (user_id) where read_at is null;
  create index on notifications (subject_user_id) where subject_user_id is not null;
`;
