import { sql } from 'kysely';

export const benefitsMigration = sql`
  create table benefits (
    id uuid primary key,
    category text not null,
    title text not null,
    summary text not null,
    eligibility text not null,
    url text,
    phone text,
    threshold_hours integer,
    updated_at timestamptz not null
  );
`;
