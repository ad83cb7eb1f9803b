import { sql } from 'kysely';

export const payDocumentImportsMigration = sql`
  create table pay_imports (
    id uuid primary key,
    staff_id uuid not null references users,
    kind text not null check (kind in ('payslip', 'certificate')),
    period text not null,
    status text not null check (status in ('processing', 'ready', 'published', 'failed')),
    error_code text,
    page_count integer not null default 0,
    read_page_count integer not null default 0,
    split_page_count integer not null default 0,
    published_count integer not null default 0,
    expires_at timestamptz not null
  );
  create index on pay_imports (staff_id, expires_at);

  create table pay_import_sources (
    file_id uuid primary key references files on delete cascade,
    import_id uuid not null references pay_imports,
    sequence_number bigint generated always as identity,
    start_page_index integer,
    page_count integer
  );
  create index on pay_import_sources (import_id, sequence_number);

  create table pay_import_items (
    id uuid primary key default gen_random_uuid(),
    import_id uuid not null references pay_imports,
    file_id uuid unique references files on delete cascade,
    source_file_name text not null,
    start_page_index integer not null,
    first_page_number integer not null,
    page_count integer not null,
    payroll_numbers text[] not null,
    net_pay_amounts_cents integer[] not null,
    mentioned_user_ids uuid[] not null,
    user_id uuid references users,
    assignment_id uuid references assignments,
    match_source text check (match_source in ('page_text', 'file_name', 'staff')),
    error_code text,
    is_duplicate_accepted boolean not null default false,
    is_discarded boolean not null default false,
    unique (import_id, start_page_index)
  );
  create index on pay_import_items (user_id);
  create index on pay_import_items using gin (mentioned_user_ids);
`;
