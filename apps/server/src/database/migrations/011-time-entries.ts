import { sql } from 'kysely';

export const timeEntriesMigration = sql`
  create table time_entries (
    id uuid primary key,
    user_id uuid not null,
    branch_id uuid not null,
    assignment_id uuid not null references assignments,
    work_date date not null,
    week_start date not null,
    start_time text not null,
    end_time text not null,
    break_minutes integer not null check (break_minutes >= 0),
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    worked_minutes integer not null check (worked_minutes > 0),
    hourly_rate_cents integer not null,
    status text not null check (status in ('submitted', 'approved', 'rejected')),
    reason text,
    original_shift jsonb,
    version integer not null default 1,
    created_at timestamptz not null,
    foreign key (user_id, branch_id) references users (id, branch_id) on update cascade
  );
  create index on time_entries (user_id, week_start);
  create index on time_entries (assignment_id, work_date);
  create index on time_entries (branch_id, work_date, id);
  create index on time_entries (branch_id, week_start, user_id) where status = 'submitted';
`;
