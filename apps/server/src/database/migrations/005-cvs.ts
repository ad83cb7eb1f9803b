import { sql } from 'kysely';

export const cvsMigration = sql`
  create table cvs (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    user_id uuid not null references users,
    file_id uuid not null references files,
    uploaded_at timestamptz not null
  );
  create index on cvs (user_id, sequence_number);
  create index on cvs (file_id);
`;
