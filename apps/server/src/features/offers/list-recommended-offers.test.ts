import { expect, it } from 'vitest';

import {
  createApplication,
  createCandidate,
  createOffer,
  createOffers,
  saveProfile,
  testServer,
} from '../../../test/fixtures';
import { listRecommendedOffers } from './list-recommended-offers';

it('ranks desired jobs, then desired sectors, then other nearby offers', async () => {
  const candidate = await createCandidate();
  await saveProfile(candidate, {
    desiredJobs: ['Agent de quai', 'Cariste'],
    sectors: ['logistics'],
  });
  await createOffer({ title: 'Cariste', createdAt: new Date('2027-01-01') });
  await createOffer({ title: 'Magasinier', createdAt: new Date('2027-01-02') });
  await createOffer({ title: 'Serveur', sector: 'hospitality' });
  await createOffer({ title: 'Cariste à Paris', communeCode: '75056' });

  const { items } = await listRecommendedOffers(testServer, candidate);

  expect(items.map(({ title }) => title)).toEqual(['Cariste', 'Magasinier', 'Serveur']);
});

it('leaves out an offer that the user has applied to', async () => {
  const candidate = await createCandidate();
  await createApplication(candidate);

  expect((await listRecommendedOffers(testServer, candidate)).items).toEqual([]);
});

it('returns six offers and counts all those in the radius', async () => {
  await createOffers(8);

  const { items, nearbyCount } = await listRecommendedOffers(testServer, await createCandidate());

  expect([items.length, nearbyCount]).toEqual([6, 8]);
});

it('recommends offers around the position that the profile shares', async () => {
  const candidate = await createCandidate();
  await saveProfile(candidate, { shareLocation: true, latitude: 48.86, longitude: 2.35 });
  await createOffer({ communeCode: '69123' });
  await createOffer({ communeCode: '75056' });

  expect((await listRecommendedOffers(testServer, candidate)).items).toMatchObject([
    { city: 'Paris' },
  ]);
});
