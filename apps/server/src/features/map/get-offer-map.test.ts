import { expect, it } from 'vitest';

import {
  createBranch,
  createCandidate,
  createOffer,
  createOffers,
  testServer,
} from '../../../test/fixtures';

const VILLEURBANNE_CODE = '69266';

it('counts the matches of every page by commune', async () => {
  const { client } = await createCandidate();
  await createOffers(45);
  await createOffer({ communeCode: VILLEURBANNE_CODE });

  const { communes } = await client.getOfferMap({ query: {} });

  expect(communes).toMatchObject([
    { name: 'Lyon', offerCount: 45 },
    { name: 'Villeurbanne', offerCount: 1 },
  ]);
});

it.each([{ title: 'Maçon' }, { communeCode: '75056' }, { status: 'closed' }])(
  'omits an offer with %j',
  async (fields) => {
    const { client } = await createCandidate();
    await createOffer(fields);

    const { communes } = await client.getOfferMap({ query: { keyword: 'cariste' } });

    expect(communes).toEqual([]);
  },
);

it('omits the branches outside the radius', async () => {
  const { client } = await createCandidate();
  await createBranch({ name: 'Paris', communeCode: '75056' });

  const { branches } = await client.getOfferMap({ query: {} });

  expect(branches).toMatchObject([{ name: 'Lyon Part-Dieu' }]);
});

it("includes the user's own branch at any distance", async () => {
  const { client } = await createCandidate();
  await createBranch({ name: 'Paris', communeCode: '75056' });

  const { branches } = await client.getOfferMap({ query: { communeCode: '75056' } });

  expect(branches).toMatchObject([{ name: 'Paris' }, { name: 'Lyon Part-Dieu' }]);
});

it('lists the matches of one commune', async () => {
  const { client } = await createCandidate();
  await createOffer();
  await createOffer({ title: 'Maçon', communeCode: VILLEURBANNE_CODE });
  const { id } = await createOffer({ communeCode: VILLEURBANNE_CODE });

  const { items } = await client.listCommuneOffers({
    params: { code: VILLEURBANNE_CODE },
    query: { keyword: 'cariste' },
  });

  expect(items).toMatchObject([{ id }]);
});

it.each(['getOfferMap', 'listCommuneOffers'])(
  'rejects %s when map_view is off',
  async (routeName) => {
    const { client } = await createCandidate();
    testServer.config.featureFlags = { ...testServer.config.featureFlags, map_view: false };

    await expect(client[routeName]({ params: { code: VILLEURBANNE_CODE } })).rejects.toMatchObject({
      code: 'feature_disabled',
    });
  },
);
