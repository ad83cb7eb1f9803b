import { expect, it } from 'vitest';

import {
  buildSignUpRequest,
  createCandidate,
  saveProfile,
  testServer,
} from '../../../test/fixtures';

const position = { latitude: 45.76, longitude: 4.86 };

function getStoredPosition() {
  return testServer.database
    .selectFrom('profiles')
    .select(['latitude', 'longitude'])
    .executeTakeFirstOrThrow();
}

it('returns a default profile before the first save', async () => {
  const candidate = await createCandidate();

  expect(await candidate.client.getProfile()).toMatchObject({
    isCompleted: false,
    radiusKm: 25,
    commune: { name: 'Lyon' },
  });
});

it('saves the preferences and the commune', async () => {
  const candidate = await createCandidate();

  await saveProfile(candidate, { radiusKm: 50, availableFrom: '2027-02-01', communeCode: '42218' });

  expect(await candidate.client.getProfile()).toMatchObject({
    radiusKm: 50,
    availableFrom: '2027-02-01',
    commune: { name: 'Saint-Étienne' },
  });
});

it.each([
  ['desiredJobs', ['a', 'b', 'c', 'd', 'e', 'f'], 'too_many'],
  ['radiusKm', 4, 'too_small'],
  ['radiusKm', 201, 'too_large'],
])('rejects %s %j with %s', async (path, value, code) => {
  await expect(saveProfile(await createCandidate(), { [path]: value })).rejects.toMatchObject({
    fieldErrors: [{ path, code }],
  });
});

it('stores the position while shareLocation is true', async () => {
  await saveProfile(await createCandidate(), { shareLocation: true, ...position });

  expect(await getStoredPosition()).toEqual(position);
});

it('erases the position when shareLocation becomes false', async () => {
  const candidate = await createCandidate();
  await saveProfile(candidate, { shareLocation: true, ...position });

  await saveProfile(candidate, { shareLocation: false, ...position });

  expect(await getStoredPosition()).toEqual({ latitude: null, longitude: null });
});

it('moves the commune with a new postcode', async () => {
  const candidate = await createCandidate();

  await candidate.client.updateContactDetails({ body: buildSignUpRequest({ postcode: '06000' }) });

  expect(await candidate.client.getProfile()).toMatchObject({ commune: { name: 'Nice' } });
});
