import { sql } from 'kysely';

export const documentsMigration = sql`
  create table documents (
    id uuid primary key,
    user_id uuid not null,
    branch_id uuid not null,
    type text not null,
    label text,
    file_ids uuid[] not null,
    status text not null check (status in ('pending', 'approved', 'rejected', 'superseded')),
    is_latest boolean not null default true,
    is_last_approved boolean not null default false,
    expires_at date,
    next_reminder_date date,
    reminded_at timestamptz,
    reject_reason_code text,
    reject_comment text,
    uploaded_at timestamptz not null,
    reviewed_at timestamptz,
    reviewed_by uuid references users,
    foreign key (user_id, branch_id) references users (id, branch_id) on update cascade,
    check (type = 'other' or label is null),
    check (status = 'approved' or not is_last_approved)
  );
  create index on documents (user_id);
  create unique index on documents (user_id, type, lower(coalesce(label, ''))) where is_latest;
  create unique index on documents (user_id, type, lower(coalesce(label, ''))) where is_last_approved;
  create index on documents (branch_id, uploaded_at, id) where status = 'pending';
  create index on documents (branch_id, reviewed_at, id) where reviewed_at is not null;
  create index on documents (branch_id, expires_at, id) where is_last_approved and expires_at is not null;
  create index on documents (next_reminder_date) where next_reminder_date is not null;
`;
