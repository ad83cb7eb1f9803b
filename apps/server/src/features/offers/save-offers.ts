import type { Commune, CreateOfferRequest, OfferFields } from '@relais/contracts';
import type { Insertable } from 'kysely';

import type { Transaction } from '../../database/create-database';
import { listCellTerms } from './search/grid-cells';
import { addVocabulary, extractSearchWords } from './search/vocabulary';
import type { OffersTables } from './tables';

type LocatedFields = OfferFields & { commune: Commune };
type FieldColumns = Omit<Insertable<OffersTables['offers']>, 'id' | 'branchId' | 'createdAt'>;

export interface NewOffer extends CreateOfferRequest {
  commune: Commune;
  externalId?: string;
  createdAt: Date;
}

function convertFields(fields: LocatedFields): {
  columns: FieldColumns;
  title: string;
  words: string[];
} {
  const {
    title,
    clientName = null,
    description,
    requirements = [],
    commune,
    payMinCents = null,
    payMaxCents = null,
  } = fields;
  const words = extractSearchWords(
    [title, clientName, commune.name, description, ...requirements].join(' '),
  );
  const columns = {
    title,
    clientName,
    description,
    requirements,
    sector: fields.sector,
    contractType: fields.contractType,
    communeCode: commune.code,
    city: commune.name,
    latitude: commune.latitude,
    longitude: commune.longitude,
    payMinCents,
    payMaxCents: payMaxCents === payMinCents ? null : payMaxCents,
    weeklyMinutes: fields.weeklyMinutes ?? null,
    startDate: fields.startDate ?? null,
    // Normalized words hold only letters and digits, so this is a valid tsvector literal.
    searchVector: [...words, ...listCellTerms(commune)].join(' '),
  };
  return { columns, title, words };
}

/** Returns the number of rows inserted: an offer whose `externalId` exists is left out. */
export async function insertOffers(transaction: Transaction, offers: NewOffer[]): Promise<number> {
  const conversions = offers.map((offer) => ({ offer, ...convertFields(offer) }));
  const rows = await transaction
    .insertInto('offers')
    .values(
      conversions.map(({ offer: { id, branchId, externalId, createdAt }, columns }) => ({
        ...columns,
        id,
        branchId,
        externalId,
        createdAt,
      })),
    )
    .onConflict((conflict) => conflict.column('externalId').doNothing())
    .returning('id')
    .execute();
  const insertedIds = new Set(rows.map(({ id }) => id));
  await addVocabulary(
    transaction,
    conversions.filter(({ offer }) => insertedIds.has(offer.id)),
  );
  return insertedIds.size;
}

export async function replaceOfferFields(
  transaction: Transaction,
  offerId: string,
  fields: LocatedFields,
): Promise<void> {
  const conversion = convertFields(fields);
  await transaction
    .updateTable('offers')
    .set(conversion.columns)
    .where('id', '=', offerId)
    .execute();
  await addVocabulary(transaction, [conversion]);
}
