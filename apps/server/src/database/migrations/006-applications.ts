import { sql } from 'kysely';

export const applicationsMigration = sql`
  create table applications (
    id uuid primary key,
    offer_id uuid not null references offers,
    user_id uuid not null references users,
    branch_id uuid not null references branches,
    cv_file_id uuid not null references files,
    message text,
    status text not null
      check (status in ('sent', 'viewed', 'interview', 'accepted', 'rejected', 'withdrawn')),
    is_open boolean not null generated always as (status in ('sent', 'viewed', 'interview')) stored,
    interview jsonb,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    unique (user_id, offer_id),
    check (status <> 'interview' or interview is not null)
  );
  create index on applications (branch_id, created_at, id) where is_open;
  create index on applications (branch_id, updated_at, id) where not is_open;
  create index on applications (offer_id);
  create index on applications (cv_file_id);

  create table application_events (
    application_id uuid not null references applications on delete cascade,
    sequence_number bigint generated always as identity,
    status text not null,
    staff_id uuid references users,
    created_at timestamptz not null,
    primary key (application_id, sequence_number)
  );
`;
