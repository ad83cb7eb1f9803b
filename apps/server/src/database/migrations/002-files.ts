import { sql } from 'kysely';

export const filesMigration = sql`
  create table files (
    id uuid primary key,
    uploader_id uuid not null references users,
    purpose text not null,
    file_name text not null,
    content_type text not null,
    size_bytes integer not null,
    storage_key text not null unique,
    created_at timestamptz not null
  );
  create index on files (uploader_id);

  create table file_references (
    file_id uuid not null references files,
    resource_id uuid not null,
    user_id uuid not null references users,
    branch_id uuid references branches,
    is_visible_to_user boolean not null default true,
    primary key (file_id, resource_id)
  );
  create index on file_references (resource_id);
  create index on file_references (user_id);
`;
