import { sql } from 'kysely';

export const searchAlertsMigration = sql`
  create table search_alerts (
    id uuid primary key,
    user_id uuid not null references users,
    keyword text,
    sectors text[] not null,
    contract_types text[] not null,
    commune_code text not null references communes,
    radius_km integer not null,
    last_offer_sequence_number bigint not null,
    next_check_date date not null,
    created_at timestamptz not null
  );
  create index on search_alerts (user_id);
  create index on search_alerts (next_check_date);
`;
