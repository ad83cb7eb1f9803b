import { expect, it } from 'vitest';

import {
  createAdministrator,
  createBranch,
  createCandidate,
  DEFAULT_BRANCH_ID,
} from '../../../test/fixtures';

it('finds a user of any branch by email', async () => {
  const { client } = await createAdministrator();
  const { id } = await createCandidate({
    email: 'ines@example.com',
    branchId: (await createBranch()).id,
  });

  const { items } = await client.listWorkerAccounts({
    query: { branchId: DEFAULT_BRANCH_ID, query: ' Ines@Example.com' },
  });

  expect(items).toMatchObject([{ id }]);
});
