import {
  CONTRACT_TYPES,
  getDistanceKm,
  MAX_EXACT_OFFER_COUNT,
  OFFER_SORTS,
} from '@relais/contracts';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { buildOfferRequest, createCandidate, testServer } from '../../../../test/fixtures';
import { insertOffers } from '../save-offers';
import { buildTextQuery, extractKeywordWords, resolveKeyword } from './resolve-keyword';
import { buildDistanceKm } from './search-statement';

const LYON = { latitude: 45.75, longitude: 4.85 };
const TITLES = [
  'Cariste',
  'Cariste de nuit',
  'Préparateur de commandes',
  'Maçon',
  'Cariste préparateur',
];
const PAGE_COUNT = 4;

/** 3,000 offers, with ties in both sorts, so that searches fall on each side of the count limit. */
async function insertOffersAroundLyon() {
  const allCommunes = await testServer.database
    .selectFrom('communes')
    .selectAll()
    .orderBy('population', 'desc')
    .execute();
  const communes = allCommunes.filter((commune) => getDistanceKm(commune, LYON) < 120);
  const offers = Array.from({ length: 3000 }, (_value, index) => ({
    ...buildOfferRequest({
      title: TITLES[index % 5],
      description: 'Mission',
      contractType: CONTRACT_TYPES[index % 3],
    }),
    commune: communes[Math.floor((index / 3000) ** 3 * communes.length)],
    createdAt: new Date(Date.UTC(2027, 0, 1, index % 97)),
  }));
  await insertOffers(testServer.database, offers);
  await sql`analyze offers`.execute(testServer.database);
  return communes;
}

/** The definition of a search: one statement, with no grid, word list, count limit or trial radius. */
async function runPlainQuery({ keyword, contractType, radiusKm, sort, ...origin }) {
  const { correctedKeyword } = await resolveKeyword(testServer.database, keyword);
  const textQuery = buildTextQuery(extractKeywordWords(correctedKeyword ?? keyword));
  const { rows } = await sql`
    select id from offers
    where status = 'open' and ${buildDistanceKm(origin)} <= ${radiusKm} and contract_type = any(${contractType})
      and ${textQuery ? sql`search_vector @@ ${textQuery}::tsquery` : true}
    order by ${sort === 'distance' ? sql`${buildDistanceKm(origin)}, id` : sql`created_at desc, id desc`}
  `.execute(testServer.database);
  const pages = Array.from({ length: PAGE_COUNT }, (_value, index) =>
    rows.slice(index * 20, index * 20 + 20).map(({ id }) => id),
  );
  return {
    totalCount: Math.min(rows.length, MAX_EXACT_OFFER_COUNT + 1),
    pages: pages.filter((ids, index) => index === 0 || ids.length > 0),
  };
}

async function runSearch({ client }, query) {
  const pages = [await client.searchOffers({ query })];
  while (pages.length < PAGE_COUNT && pages.at(-1).nextCursor) {
    pages.push(await client.searchOffers({ query: { ...query, cursor: pages.at(-1).nextCursor } }));
  }
  return {
    totalCount: pages[0].totalCount,
    pages: pages.map(({ items }) => items.map(({ id }) => id)),
  };
}

it('returns the same pages and count as the plain query', async () => {
  const candidate = await createCandidate();
  const communes = await insertOffersAroundLyon();
  const searches = fc.record({
    keyword: fc.constantFrom(undefined, 'cariste', 'prepa', 'carriste nuit', 'mission'),
    contractType: fc.constantFrom(CONTRACT_TYPES, CONTRACT_TYPES, ['temp']),
    radiusKm: fc.integer({ min: 5, max: 200 }),
    sort: fc.constantFrom(...OFFER_SORTS),
  });

  const property = fc.asyncProperty(
    fc.constantFrom(...communes),
    searches,
    async ({ latitude, longitude }, search) => {
      const query = { ...search, latitude, longitude };
      expect(await runSearch(candidate, query)).toEqual(await runPlainQuery(query));
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 150 });
});
