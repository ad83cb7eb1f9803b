import { sql } from 'kysely';

export const evaluationsMigration = sql`
  create table evaluations (
    id uuid primary key,
    assignment_id uuid not null unique references assignments,
    user_id uuid not null,
    branch_id uuid not null,
    overall integer not null check (overall between 1 and 5),
    workplace integer not null check (workplace between 1 and 5),
    safety integer not null check (safety between 1 and 5),
    support integer not null check (support between 1 and 5),
    comment text,
    created_at timestamptz not null,
    foreign key (user_id, branch_id) references users (id, branch_id) on update cascade
  );
  create index on evaluations (user_id);
  create index on evaluations (branch_id);
`;
