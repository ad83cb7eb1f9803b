import { sql } from 'kysely';

export const accountsMigration = sql`
  create extension if not exists pg_trgm;
  create extension if not exists unaccent;

  create table communes (
    code text primary key,
    name text not null,
    search_name text not null,
    department_code text not null,
    postcodes text[] not null,
    alias_codes text[] not null,
    population integer not null,
    latitude double precision not null,
    longitude double precision not null
  );
  create index on communes using gin (search_name gin_trgm_ops);
  create index on communes using gin (postcodes);
  create index on communes using gin (alias_codes);

  create table branches (
    id uuid primary key,
    name text not null,
    address text not null,
    commune_code text not null references communes,
    phone text not null,
    time_zone text not null,
    opening_hours jsonb not null
  );
  create unique index branches_name_key on branches (lower(name));

  create table users (
    id uuid primary key default gen_random_uuid(),
    role text not null check (role in ('candidate', 'temp', 'staff')),
    is_administrator boolean not null default false,
    email text unique,
    email_verified_at timestamptz,
    password_hash text,
    first_name text not null,
    last_name text not null,
    phone text,
    postcode text,
    commune_code text references communes,
    branch_id uuid not null references branches,
    locale text not null,
    payroll_number text,
    consented_at timestamptz,
    consent_version text,
    created_at timestamptz not null,
    last_active_at timestamptz not null,
    deactivated_at timestamptz,
    deletion_requested_at timestamptz,
    purged_at timestamptz,
    -- Lets a staff queue's table copy branch_id through a cascading foreign key.
    unique (id, branch_id),
    check (role = 'staff' or not is_administrator),
    check (email is not null or purged_at is not null)
  );
  create index on users (branch_id, role);
  create unique index users_payroll_number_key on users (upper(ltrim(payroll_number, '0')));

  create table staff_branches (
    user_id uuid not null references users,
    branch_id uuid not null references branches,
    primary key (user_id, branch_id)
  );
  create index on staff_branches (branch_id);

  create table auth_sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    refresh_generation integer not null default 1,
    device_name text,
    created_at timestamptz not null,
    last_used_at timestamptz not null
  );
  create index on auth_sessions (user_id);

  create table email_codes (
    user_id uuid not null references users,
    purpose text not null,
    code_hash bytea not null,
    link_token_hash bytea not null unique,
    attempt_count integer not null,
    expires_at timestamptz not null,
    primary key (user_id, purpose)
  );

  create table profiles (
    user_id uuid primary key references users,
    desired_jobs text[] not null,
    sectors text[] not null,
    radius_km integer not null,
    available_from date,
    share_location boolean not null,
    latitude double precision,
    longitude double precision,
    check (share_location or (latitude is null and longitude is null))
  );

  create table creation_requests (
    id uuid primary key,
    user_id uuid not null references users,
    request_hash bytea not null
  );
  create index on creation_requests (user_id);

  create table audit_events (
    id uuid primary key default gen_random_uuid(),
    actor_id uuid references users,
    action text not null,
    subject_user_id uuid references users,
    resource_id uuid,
    details jsonb,
    created_at timestamptz not null
  );
  create index on audit_events (created_at, id);
  create index on audit_events (actor_id, created_at, id);
  create index on audit_events (subject_user_id, created_at, id);
`;
