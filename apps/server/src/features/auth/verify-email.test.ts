import { expect, it } from 'vitest';

import { createClient, getEmailedCode, signUpCandidate, testServer } from '../../../test/fixtures';

const CODE_INVALID = { fieldErrors: [{ path: 'code', code: 'code_invalid' }] };

async function signUpWithCode() {
  const candidate = await signUpCandidate();
  return { ...candidate, ...(await getEmailedCode(candidate.email)) };
}

it('verifies the email with the code', async () => {
  const { client, code } = await signUpWithCode();

  await client.verifyEmail({ body: { code } });

  expect(await client.getMe()).toMatchObject({ isEmailVerified: true });
});

it('rejects a used code', async () => {
  const { client, code } = await signUpWithCode();
  await client.verifyEmail({ body: { code } });

  await expect(client.verifyEmail({ body: { code } })).rejects.toMatchObject(CODE_INVALID);
});

it('rejects the code after 24 hours', async () => {
  const { email, password, code } = await signUpWithCode();
  testServer.clock.advanceTime({ days: 1 });
  const { accessToken } = await createClient().signIn({ body: { email, password } });

  await expect(
    createClient(() => accessToken).verifyEmail({ body: { code } }),
  ).rejects.toMatchObject(CODE_INVALID);
});

it('rejects the right code after five wrong ones', async () => {
  const { client, code } = await signUpWithCode();
  const wrongCode = code === '000000' ? '111111' : '000000';
  await Promise.allSettled(
    Array.from({ length: 5 }, () => client.verifyEmail({ body: { code: wrongCode } })),
  );

  await expect(client.verifyEmail({ body: { code } })).rejects.toMatchObject(CODE_INVALID);
});

it('verifies nothing when the link is opened with GET', async () => {
  const { client, url } = await signUpWithCode();

  await fetch(url);

  expect(await client.getMe()).toMatchObject({ isEmailVerified: false });
});

it("verifies the email when the link's form is submitted", async () => {
  const { client, url } = await signUpWithCode();

  await fetch(url, { method: 'POST', body: new URLSearchParams() });

  expect(await client.getMe()).toMatchObject({ isEmailVerified: true });
});

it('invalidates the previous link when the code is sent again', async () => {
  const { client, url } = await signUpWithCode();

  await client.resendVerificationEmail();

  expect((await fetch(url, { method: 'POST' })).status).toBe(422);
});

it('sends a code to a corrected email', async () => {
  const { client, password } = await signUpWithCode();

  await client.correctEmail({ body: { email: 'corrected@example.com', password } });
  await client.verifyEmail({ body: await getEmailedCode('corrected@example.com') });

  expect(await client.getMe()).toMatchObject({
    email: 'corrected@example.com',
    isEmailVerified: true,
  });
});

it('refuses to correct the email with a wrong password', async () => {
  const { client } = await signUpWithCode();

  const request = client.correctEmail({
    body: { email: 'corrected@example.com', password: 'Incorrect1' },
  });

  await expect(request).rejects.toMatchObject({ fieldErrors: [{ code: 'wrong_password' }] });
});
