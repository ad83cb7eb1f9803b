import { expect, it } from 'vitest';

import {
  createCandidate,
  createClient,
  getEmailedCode,
  signUpCandidate,
} from '../../../test/fixtures';

const anonymousClient = createClient();
const password = 'Nouveau2027';

async function requestResetCode({ email }) {
  await anonymousClient.requestPasswordReset({ body: { email } });
  return { email, ...(await getEmailedCode(email)) };
}

it('accepts a reset request for an unknown email', async () => {
  await expect(
    anonymousClient.requestPasswordReset({ body: { email: 'unknown@example.com' } }),
  ).resolves.toBeUndefined();
});

it('sets the password with the code', async () => {
  const { email, code } = await requestResetCode(await createCandidate());

  await anonymousClient.resetPassword({ body: { email, code, password } });

  expect(await anonymousClient.signIn({ body: { email, password } })).toMatchObject({
    user: { email },
  });
});

it("sets the password with the link's form", async () => {
  const { email, url } = await requestResetCode(await createCandidate());

  await fetch(url, { method: 'POST', body: new URLSearchParams({ password }) });

  expect(await anonymousClient.signIn({ body: { email, password } })).toMatchObject({
    user: { email },
  });
});

it('signs every device out', async () => {
  const candidate = await createCandidate();
  const { linkToken } = await requestResetCode(candidate);

  await anonymousClient.resetPassword({ body: { linkToken, password } });

  await expect(candidate.client.getMe()).rejects.toMatchObject({ status: 401 });
});

it.each([
  [undefined, 'phone_required'],
  ['06 99 99 99 99', 'phone_mismatch'],
])('rejects phone %s for an unverified account with %s', async (phone, code) => {
  const { linkToken } = await requestResetCode(await signUpCandidate());

  const request = anonymousClient.resetPassword({ body: { linkToken, password, phone } });

  await expect(request).rejects.toMatchObject({ fieldErrors: [{ path: 'phone', code }] });
});

it('resets an unverified account with its phone number', async () => {
  const { email, linkToken } = await requestResetCode(
    await signUpCandidate({ phone: '06 12 34 56 78' }),
  );

  await anonymousClient.resetPassword({ body: { linkToken, password, phone: '06.12.34.56.78' } });

  expect(await anonymousClient.signIn({ body: { email, password } })).toMatchObject({
    user: { email },
  });
});

it('invalidates a reset link when the email is corrected', async () => {
  const candidate = await signUpCandidate();
  const { linkToken } = await requestResetCode(candidate);

  await candidate.client.correctEmail({
    body: { email: 'corrected@example.com', password: candidate.password },
  });

  const request = anonymousClient.resetPassword({
    body: { linkToken, password, phone: candidate.phone },
  });
  await expect(request).rejects.toMatchObject({ code: 'link_invalid' });
});
