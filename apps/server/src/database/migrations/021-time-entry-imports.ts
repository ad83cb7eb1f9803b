import { sql } from 'kysely';

export const timeEntryImportsMigration = sql`
  create table time_entry_imports (
    id uuid primary key,
    staff_id uuid not null references users,
    file_id uuid unique references files on delete set null,
    status text not null check (status in ('processing', 'ready', 'published', 'failed')),
    failure jsonb,
    headers jsonb,
    published_totals jsonb,
    created_at timestamptz not null
  );

  create table time_entry_import_rows (
    import_id uuid not null references time_entry_imports on delete cascade,
    line integer not null,
    cells jsonb not null,
    user_id uuid references users,
    shift jsonb,
    outcome text not null check (outcome in ('creation', 'approval', 'duplicate', 'refusal')),
    refusal jsonb,
    exceeded_limits text[] not null,
    primary key (import_id, line)
  );
  create index on time_entry_import_rows (import_id, (refusal is null), line);
  create index on time_entry_import_rows (user_id);
`;
