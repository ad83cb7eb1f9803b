import { sql } from 'kysely';

export const savedOffersMigration = sql`
  create table saved_offers (
    user_id uuid not null references users,
    offer_id uuid not null references offers,
    saved_at timestamptz not null,
    primary key (user_id, offer_id)
  );
`;
