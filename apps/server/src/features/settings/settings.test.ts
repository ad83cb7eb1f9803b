import { expect, it } from 'vitest';

import { createCandidate, createClient, getEmailedCode, signInUser } from '../../../test/fixtures';

const NEW_PASSWORD = 'Nouveau2027';

function changePassword({ client, password: currentPassword }) {
  return client.changePassword({ body: { currentPassword, newPassword: NEW_PASSWORD } });
}

it('accepts only the new password after a change', async () => {
  const user = await createCandidate();

  await changePassword(user);

  await expect(signInUser(user)).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect((await signInUser(user, { password: NEW_PASSWORD })).authResult.user.id).toBe(user.id);
});

it('signs only the other devices out after a password change', async () => {
  const user = await createCandidate();
  const otherDevice = await signInUser(user);

  await changePassword(user);

  await expect(otherDevice.client.getMe()).rejects.toMatchObject({ status: 401 });
  expect(await user.client.getMe()).toMatchObject({ id: user.id });
});

it('invalidates a pending reset link after a password change', async () => {
  const user = await createCandidate();
  await createClient().requestPasswordReset({ body: { email: user.email } });
  const { linkToken } = await getEmailedCode(user.email);

  await changePassword(user);

  await expect(
    createClient().resetPassword({ body: { linkToken, password: 'Autre2027' } }),
  ).rejects.toMatchObject({ code: 'link_invalid' });
});

it('rejects a wrong currentPassword', async () => {
  const user = await createCandidate();

  await expect(changePassword({ ...user, password: 'wrong' })).rejects.toMatchObject({
    fieldErrors: [{ path: 'currentPassword', code: 'wrong_password' }],
  });
});

it('lists the current authSession first', async () => {
  const user = await createCandidate();
  await signInUser(user, { deviceName: 'Pixel 8' });

  const { items } = await user.client.listAuthSessions({ query: {} });

  expect(items).toMatchObject([{ isCurrent: true }, { isCurrent: false, deviceName: 'Pixel 8' }]);
});
