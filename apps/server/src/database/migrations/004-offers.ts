import { sql } from 'kysely';

export const offersMigration = sql`
  create extension if not exists fuzzystrmatch;

  create table offers (
    id uuid primary key,
    sequence_number bigint generated always as identity unique,
    branch_id uuid not null references branches,
    created_at timestamptz not null,
    latitude double precision not null,
    longitude double precision not null,
    status text not null default 'open' check (status in ('open', 'closed')),
    sector text not null,
    contract_type text not null,
    title text not null,
    client_name text,
    commune_code text not null references communes,
    city text not null,
    pay_min_cents integer,
    pay_max_cents integer check (pay_max_cents > pay_min_cents),
    weekly_minutes integer,
    start_date date,
    external_id text unique,
    description text not null,
    requirements text[] not null,
    search_vector tsvector not null
  );
  -- A search reads up to 1,001 rows. Storing description and search_vector out of line makes them
  -- four times narrower.
  alter table offers set (toast_tuple_target = 512), alter search_vector set storage external;
  create index on offers (created_at, id, latitude, longitude, sector, contract_type)
    where status = 'open';
  create index on offers (latitude, longitude, sector, contract_type) include (created_at, id, commune_code)
    where status = 'open';
  create index on offers using gin (search_vector) with (fastupdate = off) where status = 'open';
  create index on offers (commune_code, created_at, id) where status = 'open';
  create index on offers (branch_id, status, created_at, id);

  create table offer_words (
    word text collate "C" primary key,
    title_count integer not null,
    title_spelling text
  );
`;
