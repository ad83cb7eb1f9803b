import { sql } from 'kysely';

export const cvContentsMigration = sql`
  create table cv_contents (
    user_id uuid primary key references users,
    content jsonb not null
  );
`;
