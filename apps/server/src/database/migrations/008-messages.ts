import { sql } from 'kysely';

export const messagesMigration = sql`
  create table messages (
    id uuid primary key,
    user_id uuid not null references users,
    sender_id uuid not null references users,
    text text,
    file_id uuid references files,
    sent_at timestamptz not null,
    read_at timestamptz,
    check (text is not null or file_id is not null)
  );
  create index on messages (user_id, sent_at, id);
  create index on messages (user_id) where read_at is null;
  create index on messages (file_id) where file_id is not null;

  create table message_threads (
    user_id uuid primary key,
    branch_id uuid not null,
    is_unanswered boolean not null,
    last_message_at timestamptz not null,
    preview text not null,
    foreign key (user_id, branch_id) references users (id, branch_id) on update cascade
  );
  create index on message_threads (branch_id, is_unanswered, last_message_at, user_id);
`;
