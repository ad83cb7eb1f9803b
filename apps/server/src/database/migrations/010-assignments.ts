import { sql } from 'kysely';

export const assignmentsMigration = sql`
  create table assignments (
    id uuid primary key,
    user_id uuid not null,
    branch_id uuid not null,
    application_id uuid references applications on delete set null,
    client_name text not null,
    client_key text not null,
    job_title text not null,
    start_date date not null,
    end_date date not null check (end_date >= start_date),
    hourly_rate_cents integer not null check (hourly_rate_cents > 0),
    previous_rates jsonb not null default '[]',
    sector text,
    city text,
    address text,
    usual_hours jsonb,
    contact_name text,
    contact_phone text,
    instructions text,
    created_at timestamptz not null,
    cancelled_at timestamptz,
    foreign key (user_id, branch_id) references users (id, branch_id) on update cascade
  );
  create index on assignments (user_id, end_date, id);
  create index on assignments (branch_id, end_date, id);
  create index on assignments (application_id) where application_id is not null;
`;
