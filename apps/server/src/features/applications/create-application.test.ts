import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  applyToOffer,
  createApplication,
  createCandidate,
  createCv,
  createOffer,
} from '../../../test/fixtures';

async function createApplicant() {
  const candidate = await createCandidate();
  await createCv(candidate);
  return candidate;
}

it('needs a CV', async () => {
  const [candidate, offer] = await Promise.all([createCandidate(), createOffer()]);

  await expect(applyToOffer(candidate, offer.id)).rejects.toMatchObject({ code: 'cv_required' });
});

it('refuses a closed offer', async () => {
  const [candidate, offer] = await Promise.all([
    createApplicant(),
    createOffer({ status: 'closed' }),
  ]);

  await expect(applyToOffer(candidate, offer.id)).rejects.toMatchObject({
    status: 409,
    code: 'offer_closed',
  });
});

it('refuses a message above 500 characters', async () => {
  const [candidate, offer] = await Promise.all([createApplicant(), createOffer()]);

  await expect(
    applyToOffer(candidate, offer.id, { message: 'a'.repeat(501) }),
  ).rejects.toMatchObject({ fieldErrors: [{ path: 'message', code: 'too_long' }] });
});

it('creates one row for two concurrent applications', async () => {
  const [candidate, offer] = await Promise.all([createApplicant(), createOffer()]);

  await Promise.allSettled([applyToOffer(candidate, offer.id), applyToOffer(candidate, offer.id)]);

  expect((await candidate.client.listApplications({ query: {} })).items).toHaveLength(1);
});

it('names the existing application on a second attempt', async () => {
  const candidate = await createCandidate();
  const { id, offer } = await createApplication(candidate);

  await expect(applyToOffer(candidate, offer.id)).rejects.toMatchObject({
    code: 'already_applied',
    values: { applicationId: id },
  });
});

it('returns the first result for a repeated request', async () => {
  const [candidate, offer] = await Promise.all([createApplicant(), createOffer()]);
  const id = randomUUID();
  const application = await applyToOffer(candidate, offer.id, { id });

  expect(await applyToOffer(candidate, offer.id, { id })).toEqual(application);
});

it('accepts an applicant whose email is unverified', async () => {
  const candidate = await createCandidate({ emailVerifiedAt: null });

  expect(await createApplication(candidate)).toMatchObject({ status: 'sent' });
});
