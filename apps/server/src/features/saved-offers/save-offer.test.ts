import { randomUUID } from 'node:crypto';

import { MAX_SAVED_OFFER_COUNT } from '@relais/contracts';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import {
  createCandidate,
  createOffers,
  createSavedOffer,
  createStaff,
  testServer,
} from '../../../test/fixtures';

async function listSavedOffers(user) {
  return (await user.client.listSavedOffers({ query: {} })).items;
}

it('lists the last saved offer first', async () => {
  const candidate = await createCandidate();
  await createSavedOffer(candidate, { title: 'Cariste' });
  await createSavedOffer(candidate, { title: 'Maçon' });

  expect(await listSavedOffers(candidate)).toMatchObject([
    { title: 'Maçon' },
    { title: 'Cariste' },
  ]);
});

it('keeps one row for an offer saved twice', async () => {
  const candidate = await createCandidate();
  const { id } = await createSavedOffer(candidate);

  await candidate.client.saveOffer({ params: { id } });

  expect(await candidate.client.getSavedOfferIds()).toEqual({ offerIds: [id] });
});

it('keeps a closed offer, with its status', async () => {
  const candidate = await createCandidate();
  const { id } = await createSavedOffer(candidate);

  await (await createStaff()).client.closeOffer({ params: { id } });

  expect(await listSavedOffers(candidate)).toMatchObject([{ id, status: 'closed' }]);
});

it('removes an offer for the caller only', async () => {
  const [candidate, otherCandidate] = await Promise.all([createCandidate(), createCandidate()]);
  const { id } = await createSavedOffer(candidate);
  await otherCandidate.client.saveOffer({ params: { id } });

  await candidate.client.removeSavedOffer({ params: { id } });

  expect(await listSavedOffers(candidate)).toEqual([]);
  expect(await listSavedOffers(otherCandidate)).toHaveLength(1);
});

it('answers 404 for an unknown offer', async () => {
  const { client } = await createCandidate();

  await expect(client.saveOffer({ params: { id: randomUUID() } })).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('rejects an offer beyond MAX_SAVED_OFFER_COUNT', async () => {
  const candidate = await createCandidate();
  await createOffers(MAX_SAVED_OFFER_COUNT);
  await sql`insert into saved_offers select ${candidate.id}, id, created_at from offers`.execute(
    testServer.database,
  );

  await expect(createSavedOffer(candidate)).rejects.toMatchObject({
    code: 'saved_offer_limit_reached',
  });
});
