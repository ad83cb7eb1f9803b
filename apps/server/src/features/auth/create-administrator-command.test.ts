import { expect, it } from 'vitest';

import { createBranch, createClient, runCommand } from '../../../test/fixtures';

const ARGS = [
  'create-administrator',
  '--email',
  'admin@example.com',
  '--first-name',
  'Anne',
  '--last-name',
  'Roy',
];

it('prints a password that signs the administrator in', async () => {
  const password = (await runCommand(...ARGS)).at(-1).replace('Password: ', '');

  const { user } = await createClient().signIn({ body: { email: 'admin@example.com', password } });

  expect(user).toMatchObject({
    role: 'staff',
    isAdministrator: true,
    staffBranches: [{ name: 'Lyon Part-Dieu' }],
  });
});

it('lists the branches when --branch is needed', async () => {
  await createBranch({ name: 'Paris République' });

  await expect(runCommand(...ARGS)).rejects.toThrow(
    '--branch must be one of: Lyon Part-Dieu, Paris République',
  );
});
