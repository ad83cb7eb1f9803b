import { expect, it } from 'vitest';

import { createApplication, createCandidate } from '../../../test/fixtures';

it('lists open applications before closed ones', async () => {
  const candidate = await createCandidate();
  await createApplication(candidate, { status: 'interview' });
  await createApplication(candidate, { status: 'rejected' });

  expect(await candidate.client.listApplications({ query: {} })).toMatchObject({
    items: [{ status: 'interview' }, { status: 'rejected' }],
    openCount: 1,
    closedCount: 1,
  });
});
