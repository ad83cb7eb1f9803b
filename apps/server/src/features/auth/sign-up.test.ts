import { brand } from '@relais/contracts';
import { expect, it } from 'vitest';

import { getSentMails, getUserRow, signUpCandidate } from '../../../test/fixtures';

it('creates a candidate even when the request has role staff', async () => {
  const user = await signUpCandidate({ role: 'staff', isAdministrator: true });

  expect(user).toMatchObject({ role: 'candidate', isAdministrator: false });
});

it("sends the verification email in the user's locale", async () => {
  const user = await signUpCandidate({ locale: 'en' });

  expect(await getSentMails(user.email)).toMatchObject([
    { subject: 'Confirm your Relais email address' },
  ]);
});

it.each(['N’Diaye', 'Nguyễn', 'Le Goff-Martin'])(
  'stores the name %s as typed',
  async (lastName) => {
    expect(await signUpCandidate({ lastName })).toMatchObject({ lastName });
  },
);

it('stores the phone number in E.164', async () => {
  expect(await signUpCandidate({ phone: '0693 12 34 56' })).toMatchObject({
    phone: '+262693123456',
  });
});

it('stores the time of consent and the notice version', async () => {
  const user = await signUpCandidate();

  expect(await getUserRow(user)).toMatchObject({
    consentedAt: user.createdAt,
    consentVersion: brand.privacyNoticeVersion,
  });
});

it.each([
  ['06000', 'Nice', '06088'],
  ['20000', 'Ajaccio', '2A004'],
  ['97400', 'Saint-Denis', '97411'],
])('locates postcode %s in %s', async (postcode, _name, communeCode) => {
  const user = await signUpCandidate({ postcode });

  expect(await getUserRow(user)).toMatchObject({ communeCode });
});

it('leaves the commune unset when the postcode has several', async () => {
  const user = await signUpCandidate({ postcode: '01400' });

  expect(await getUserRow(user)).toMatchObject({ communeCode: null });
});

it('rejects an email that differs from an existing one only by case', async () => {
  await signUpCandidate({ email: 'ines@example.com' });

  await expect(signUpCandidate({ email: ' INES@example.com' })).rejects.toMatchObject({
    status: 409,
    code: 'email_taken',
  });
});

it.each([
  ['password', 'sanschiffre', 'digit_required'],
  ['password', 'court1', 'too_short'],
  ['postcode', '00000', 'unknown_postcode'],
  ['hasConsented', false, 'consent_required'],
  ['firstName', '   ', 'required'],
  ['branchId', '00000000-0000-4000-8000-00000000ffff', 'unknown_branch'],
])('rejects %s %j with %s', async (path, value, code) => {
  await expect(signUpCandidate({ [path]: value })).rejects.toMatchObject({
    status: 422,
    fieldErrors: [{ path, code }],
  });
});
