import { randomUUID } from 'node:crypto';

import { MAX_SEARCH_ALERT_COUNT } from '@relais/contracts';
import { expect, it } from 'vitest';

import { createCandidate, createSearchAlert, saveProfile } from '../../../test/fixtures';

it("takes the profile's commune and radius by default", async () => {
  const candidate = await createCandidate();
  await saveProfile(candidate, { radiusKm: 40 });

  expect(await createSearchAlert(candidate, {})).toMatchObject({
    commune: { name: 'Lyon' },
    radiusKm: 40,
  });
});

it('replaces a position with its nearest commune', async () => {
  const alert = await createSearchAlert(await createCandidate(), {
    latitude: 48.86,
    longitude: 2.34,
  });

  expect(alert.commune.name).toBe('Paris');
});

it('rejects a body without search', async () => {
  const { client } = await createCandidate();

  const creation = client.createSearchAlert({ body: { id: randomUUID(), keyword: 'cariste' } });

  await expect(creation).rejects.toMatchObject({
    fieldErrors: [{ path: 'search', code: 'required' }],
  });
});

it('returns the first alert for a repeated request', async () => {
  const { client } = await createCandidate();
  const body = { id: randomUUID(), search: { keyword: 'cariste' } };
  const alert = await client.createSearchAlert({ body });

  expect(await client.createSearchAlert({ body })).toEqual(alert);
});

it('rejects the same search with another spelling and filter order', async () => {
  const candidate = await createCandidate();
  await createSearchAlert(candidate, { keyword: 'Maçon', sector: ['industry', 'construction'] });

  const creation = createSearchAlert(candidate, {
    keyword: 'macon ',
    sector: ['construction', 'industry'],
  });

  await expect(creation).rejects.toMatchObject({ code: 'search_alert_exists' });
});

it('enforces MAX_SEARCH_ALERT_COUNT on concurrent requests', async () => {
  const candidate = await createCandidate();

  const results = await Promise.allSettled(
    Array.from({ length: MAX_SEARCH_ALERT_COUNT + 1 }, (_value, index) =>
      createSearchAlert(candidate, { radiusKm: 10 + index }),
    ),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'search_alert_limit_reached' } },
  ]);
});
