import { Secret } from 'otpauth';
import { beforeEach, expect, it } from 'vitest';

import {
  createAdministrator,
  createCandidate,
  createClient,
  createStaff,
  dumpDatabase,
  enrolTotp,
  generateTotpCode,
  getEmailedCode,
  runCommand,
  signInUser,
  testServer,
} from '../../../test/fixtures';
import { RATE_LIMITS } from '../rate-limits/rate-limits';

const INVALID_CODE_ERROR = { fieldErrors: [{ path: 'totpCode', code: 'totp_invalid' }] };

let staff;
beforeEach(async () => {
  testServer.config.isStaffTotpRequired = true;
  staff = await createStaff();
});

function startEnrolment({ email, password }) {
  return createClient().startTotpEnrolment({ body: { email, password } });
}

it('requires enrolment at the first sign-in of staff', async () => {
  await expect(signInUser(staff)).rejects.toMatchObject({ code: 'totp_enrolment_required' });
});

it('rejects any code before enrolment', async () => {
  await expect(signInUser(staff, { totpCode: '123456' })).rejects.toMatchObject(INVALID_CODE_ERROR);
});

it('requires no code from a candidate', async () => {
  const { authResult } = await signInUser(await createCandidate());

  expect(Object.keys(authResult).sort()).toEqual(['accessToken', 'refreshToken', 'user']);
});

it('accepts a code typed with a space', async () => {
  const totpCode = generateTotpCode(await enrolTotp(staff)).replace(/^.../, '$& ');

  expect((await signInUser(staff, { totpCode })).authResult.user.id).toBe(staff.id);
});

it('accepts a code once among concurrent requests', async () => {
  const totpCode = generateTotpCode(await enrolTotp(staff));

  const results = await Promise.allSettled([1, 2, 3].map(() => signInUser(staff, { totpCode })));

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
});

it('rejects an expired code', async () => {
  const totpCode = generateTotpCode(await enrolTotp(staff));
  testServer.clock.advanceTime({ minutes: 2 });

  await expect(signInUser(staff, { totpCode })).rejects.toMatchObject(INVALID_CODE_ERROR);
});

it('rejects a valid code after too many wrong ones', async () => {
  const secret = await enrolTotp(staff);
  const totpCode = generateTotpCode(new Secret());
  for (let index = 0; index < RATE_LIMITS.failedTotpByUser.maxCount; index++)
    await expect(signInUser(staff, { totpCode })).rejects.toMatchObject(INVALID_CODE_ERROR);

  await expect(signInUser(staff, { totpCode: generateTotpCode(secret) })).rejects.toMatchObject({
    status: 429,
  });
});

it('gives no secret for a wrong password', async () => {
  await expect(startEnrolment({ ...staff, password: 'wrong' })).rejects.toMatchObject({
    status: 401,
  });
});

it('never replaces a confirmed secret', async () => {
  await enrolTotp(staff);

  await expect(startEnrolment(staff)).rejects.toMatchObject({ code: 'totp_already_enrolled' });
});

it('stores the secret encrypted', async () => {
  const { base32, hex } = Secret.fromBase32(await enrolTotp(staff));

  expect((await dumpDatabase()).totp_credentials).not.toMatch(new RegExp(`${base32}|${hex}`, 'i'));
});

it('still requires a code after a password reset', async () => {
  await enrolTotp(staff);
  await createClient().requestPasswordReset({ body: { email: staff.email } });
  const { linkToken } = await getEmailedCode(staff.email);

  await createClient().resetPassword({ body: { linkToken, password: 'Nouveau2027' } });

  await expect(signInUser(staff, { password: 'Nouveau2027' })).rejects.toMatchObject({
    code: 'totp_required',
  });
});

it.each([
  [
    'an administrator',
    async ({ id }) => (await createAdministrator()).client.resetStaffTotp({ params: { id } }),
  ],
  ['reset-totp', ({ email }) => runCommand('reset-totp', '--email', email.toUpperCase())],
])('signs out and requires a new enrolment after a reset by %s', async (_name, resetTotp) => {
  await enrolTotp(staff);

  await resetTotp(staff);

  await expect(staff.client.getMe()).rejects.toMatchObject({ status: 401 });
  await expect(signInUser(staff)).rejects.toMatchObject({ code: 'totp_enrolment_required' });
});

it('names an unknown --email of reset-totp', async () => {
  await expect(runCommand('reset-totp', '--email', 'nobody@example.com')).rejects.toThrow(
    'nobody@example.com matches no staff member',
  );
});
