import { expect, it } from 'vitest';

import { createCandidate, createClient } from '../../../test/fixtures';

function refreshTokens({ refreshToken }) {
  return createClient().refreshTokens({ body: { refreshToken } });
}

it('returns a different refresh token', async () => {
  const { authResult } = await createCandidate();

  expect((await refreshTokens(authResult)).refreshToken).not.toBe(authResult.refreshToken);
});

it('accepts the same token again when the response was lost', async () => {
  const { id, authResult } = await createCandidate();
  await refreshTokens(authResult);

  const retriedResult = await refreshTokens(authResult);

  expect(await refreshTokens(retriedResult)).toMatchObject({ user: { id } });
});

it('revokes the authSession when a token is reused after its successor', async () => {
  const { client, authResult } = await createCandidate();
  await refreshTokens(await refreshTokens(authResult));

  await expect(refreshTokens(authResult)).rejects.toMatchObject({ status: 401 });
  await expect(client.getMe()).rejects.toMatchObject({ status: 401 });
});
