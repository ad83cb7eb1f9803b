import { sql } from 'kysely';

export const payDocumentsMigration = sql`
  create table pay_documents (
    id uuid primary key,
    user_id uuid not null,
    branch_id uuid not null,
    kind text not null check (kind in ('payslip', 'certificate')),
    period text not null,
    assignment_id uuid references assignments,
    file_id uuid not null unique references files,
    net_pay_cents integer,
    paid_minutes integer,
    published_at timestamptz not null,
    revoked_at timestamptz,
    check (kind = 'payslip' or assignment_id is not null),
    foreign key (user_id, branch_id) references users (id, branch_id) on update cascade
  );
  create index on pay_documents (user_id, period);
  create index on pay_documents (branch_id, published_at, id);
  create index on pay_documents (assignment_id) where assignment_id is not null;

  create table certificate_requests (
    assignment_id uuid primary key references assignments on delete cascade,
    user_id uuid not null,
    branch_id uuid not null,
    requested_at timestamptz not null,
    foreign key (user_id, branch_id) references users (id, branch_id) on update cascade
  );
  create index on certificate_requests (branch_id, requested_at);
  create index on certificate_requests (user_id);
`;
