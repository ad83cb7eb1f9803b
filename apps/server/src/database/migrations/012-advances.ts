import { sql } from 'kysely';

export const advancesMigration = sql`
  create table advances (
    id uuid primary key,
    user_id uuid not null,
    branch_id uuid not null,
    week_start date not null,
    amount_cents integer not null check (amount_cents > 0),
    eligible_max_cents integer not null,
    note text,
    status text not null check (status in ('requested', 'approved', 'paid', 'refused', 'cancelled')),
    refuse_reason text,
    created_at timestamptz not null,
    decided_at timestamptz,
    paid_at timestamptz,
    foreign key (user_id, branch_id) references users (id, branch_id) on update cascade
  );
  create unique index advances_open_week_key on advances (user_id, week_start)
    where status in ('requested', 'approved');
  create index on advances (user_id, week_start);
  create index on advances (branch_id, created_at, id);
  create index on advances (branch_id, status, created_at, id)
    where status in ('requested', 'approved');
`;
