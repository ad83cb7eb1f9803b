import { expect, it } from 'vitest';

import { createApplication, createCandidate } from '../../../test/fixtures';

it.each(['sent', 'viewed'])('adds a timeline entry to a %s application', async (status) => {
  const candidate = await createCandidate();
  const { id } = await createApplication(candidate, { status });

  const { history } = await candidate.client.withdrawApplication({ params: { id } });

  expect(history.at(-1).status).toBe('withdrawn');
});

it.each(['interview', 'accepted', 'rejected', 'withdrawn'])('refuses status %s', async (status) => {
  const candidate = await createCandidate();
  const { id } = await createApplication(candidate, { status });

  await expect(candidate.client.withdrawApplication({ params: { id } })).rejects.toMatchObject({
    code: 'application_not_withdrawable',
  });
});
