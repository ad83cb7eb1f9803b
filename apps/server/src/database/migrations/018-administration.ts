import { sql } from 'kysely';

export const administrationMigration = sql`
  create table totp_credentials (
    user_id uuid primary key references users,
    encrypted_secret bytea not null,
    last_used_step integer
  );

  create index on users (lower(last_name), id) where role = 'staff';
  create index on users (id) where is_administrator;
`;
