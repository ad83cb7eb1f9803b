import { decodeJwt } from 'jose';
import { expect, it } from 'vitest';

import { createCandidate, createClient, testServer } from '../../../test/fixtures';

it('returns an access token with uid and role', async () => {
  const { id, password } = await createCandidate({ email: 'ines@example.com' });

  const { accessToken } = await createClient().signIn({
    body: { email: 'Ines@Example.com ', password },
  });

  expect(decodeJwt(accessToken)).toMatchObject({ uid: id, role: 'candidate' });
});

it.each(['ines@example.com', 'unknown@example.com'])(
  'answers invalid_credentials to %s with a wrong password',
  async (email) => {
    await createCandidate({ email: 'ines@example.com' });

    const request = createClient().signIn({ body: { email, password: 'Incorrect1' } });

    await expect(request).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  },
);

it('rejects an access token after 15 minutes', async () => {
  const { authResult } = await createCandidate();

  testServer.clock.advanceTime({ minutes: 16 });

  await expect(createClient(() => authResult.accessToken).getMe()).rejects.toMatchObject({
    status: 401,
  });
});

it('rejects a refresh token used as an access token', async () => {
  const { authResult } = await createCandidate();

  await expect(createClient(() => authResult.refreshToken).getMe()).rejects.toMatchObject({
    status: 401,
  });
});

it('rejects the access token immediately after sign-out', async () => {
  const { client, authResult } = await createCandidate();

  await client.signOut({ body: authResult });

  await expect(client.getMe()).rejects.toMatchObject({ status: 401 });
});
