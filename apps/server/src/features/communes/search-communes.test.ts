import { expect, it } from 'vitest';

import { createClient } from '../../../test/fixtures';

async function searchNames(query) {
  const { items } = await createClient().searchCommunes({ query: { query } });
  return items.map(({ name }) => name);
}

it.each([
  ['st etienne', 'Saint-Étienne'],
  ['VENISS', 'Vénissieux'],
  ['Lyon 3e', 'Lyon'],
  ['havre', 'Le Havre'],
])('ranks first for %s: %s', async (query, expected) => {
  expect((await searchNames(query))[0]).toBe(expected);
});

it('lists every commune of a postcode', async () => {
  expect(await searchNames('01400')).toHaveLength(10);
});

it('treats a LIKE wildcard as punctuation', async () => {
  expect(await searchNames('%')).toEqual([]);
});
