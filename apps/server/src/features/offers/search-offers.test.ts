import { describe, expect, it } from 'vitest';

import {
  createApplication,
  createCandidate,
  createOffer,
  createOffers,
  saveProfile,
  searchOfferTitles,
  testServer,
} from '../../../test/fixtures';
import { pruneVocabularyJob } from './search/vocabulary';

const VILLEURBANNE_CODE = '69266';
const VILLEFRANCHE_CODE = '69264';
const PARIS_POSITION = { latitude: 48.86, longitude: 2.35 };

async function searchOffers(query) {
  return (await createCandidate()).client.searchOffers({ query });
}

async function searchTitles(query) {
  return searchOfferTitles(await createCandidate(), query);
}

describe('keyword', () => {
  const TITLES = [
    'Ménage',
    'Maçon',
    'Manœuvre',
    'Préparateur de commandes',
    'Cariste',
    'Soudeur',
    'Employé de maison',
  ];

  it.each([
    ['menage', 'Ménage'],
    ['MÉNAGE', 'Ménage'],
    ['macon', 'Maçon'],
    ['manoeuvre', 'Manœuvre'],
    ['prepa comm', 'Préparateur de commandes'],
    ['préparatrice de commande (H/F)', 'Préparateur de commandes'],
    ['préparateur(trice)', 'Préparateur de commandes'],
    ['carriste', 'Cariste'],
    ['masson', 'Maçon'],
    ['soduer', 'Soudeur'],
    ["'soudeur' & !:*", 'Soudeur'],
  ])('%j finds %s', async (keyword, expectedTitle) => {
    for (const title of TITLES) await createOffer({ title });

    expect(await searchTitles({ keyword })).toEqual([expectedTitle]);
  });

  it('matches the description', async () => {
    await createOffer({ title: 'Cariste', description: 'Vous filmez les palettes.' });
    await createOffer({ title: 'Serveur' });

    expect(await searchTitles({ keyword: 'palette' })).toEqual(['Cariste']);
  });

  it('reports a correction with its accents', async () => {
    await createOffer({ title: 'Maçon' });

    expect((await searchOffers({ keyword: 'masson' })).correctedKeyword).toBe('maçon');
  });

  it('does not correct a word that resembles no other', async () => {
    await createOffer({ title: 'Cariste' });

    expect(await searchOffers({ keyword: 'cosmonaute' })).toMatchObject({
      items: [],
      correctedKeyword: null,
    });
  });

  it('corrects the typo of a closed offer once the vocabulary is pruned', async () => {
    await createOffer({ title: 'Carriste', status: 'closed' });
    await createOffer({ title: 'Cariste' });

    await pruneVocabularyJob.runJob(testServer);

    expect(await searchTitles({ keyword: 'carriste' })).toEqual(['Cariste']);
  });
});

describe('area', () => {
  it("defaults to the profile's commune and radius", async () => {
    const candidate = await createCandidate();
    await saveProfile(candidate, { communeCode: VILLEFRANCHE_CODE, radiusKm: 10 });
    await createOffer({ title: 'À Lyon' });
    await createOffer({ title: 'À Villefranche', communeCode: VILLEFRANCHE_CODE });

    expect(await searchOfferTitles(candidate)).toEqual(['À Villefranche']);
  });

  it("uses the branch's commune for a user who has none", async () => {
    const candidate = await createCandidate({ communeCode: null });

    expect((await candidate.client.searchOffers({ query: {} })).city).toBe('Lyon');
  });

  it.each([{ communeCode: '75056' }, PARIS_POSITION])('searches around %j', async (query) => {
    await createOffer({ title: 'À Lyon' });
    await createOffer({ title: 'À Paris', communeCode: '75056' });

    expect(await searchTitles(query)).toEqual(['À Paris']);
  });

  it('refuses a position when near_me_search is false', async () => {
    testServer.config.featureFlags = { ...testServer.config.featureFlags, near_me_search: false };

    await expect(searchOffers(PARIS_POSITION)).rejects.toMatchObject({ code: 'feature_disabled' });
  });

  it('refuses a latitude without a longitude', async () => {
    await expect(searchOffers({ latitude: 45 })).rejects.toMatchObject({
      fieldErrors: [{ path: 'longitude', code: 'required' }],
    });
  });

  it('offers the smallest radius that has offers', async () => {
    await createOffer({ communeCode: VILLEFRANCHE_CODE });

    expect((await searchOffers({ radiusKm: 10 })).widerSearch).toEqual({
      radiusKm: 30,
      offerCount: 1,
    });
  });
});

describe('results', () => {
  it('leaves out closed offers', async () => {
    await createOffer({ status: 'closed' });

    expect(await searchTitles({})).toEqual([]);
  });

  it('combines repeated sectors with a contract type', async () => {
    await createOffer({ title: 'Cariste', sector: 'logistics', contractType: 'permanent' });
    await createOffer({ title: 'Soudeur', sector: 'industry' });
    await createOffer({ title: 'Serveur', sector: 'hospitality' });

    expect(
      await searchTitles({ sector: ['logistics', 'industry'], contractType: ['temp'] }),
    ).toEqual(['Soudeur']);
  });

  it.each([
    ['newest', ['Récente', 'Proche']],
    ['distance', ['Proche', 'Récente']],
  ])('sorts by %s', async (sort, expectedTitles) => {
    await createOffer({ title: 'Proche', createdAt: new Date('2027-01-01') });
    await createOffer({ title: 'Récente', communeCode: VILLEURBANNE_CODE });

    expect(await searchTitles({ sort })).toEqual(expectedTitles);
  });

  it.each(['newest', 'distance'])(
    'pages through equal %s values without a duplicate or a gap',
    async (sort) => {
      const offers = await Promise.all(
        Array.from({ length: 25 }, () => createOffer({ communeCode: VILLEURBANNE_CODE })),
      );

      const firstPage = await searchOffers({ sort });
      const secondPage = await searchOffers({ sort, cursor: firstPage.nextCursor });

      const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
      expect(listedIds.sort()).toEqual(offers.map(({ id }) => id).sort());
    },
  );

  it('stops counting at 1,001', async () => {
    await createOffers(1010);

    expect((await searchOffers({})).totalCount).toBe(1001);
  });

  it('marks an offer that the user has applied to', async () => {
    const candidate = await createCandidate();
    await createApplication(candidate);

    expect((await candidate.client.searchOffers({ query: {} })).items).toMatchObject([
      { hasApplied: true },
    ]);
  });
});
