import { expect, it } from 'vitest';

import {
  createAdministrator,
  DEFAULT_BRANCH_FIELDS,
  DEFAULT_BRANCH_ID,
} from '../../../test/fixtures';

it('rejects overlapping opening periods', async () => {
  const { client } = await createAdministrator();
  const openingHours = [
    { isoWeekday: 1, startTime: '08:00', endTime: '12:00' },
    { isoWeekday: 1, startTime: '11:00', endTime: '18:00' },
  ];

  await expect(
    client.saveBranch({
      params: { id: DEFAULT_BRANCH_ID },
      body: { ...DEFAULT_BRANCH_FIELDS, openingHours },
    }),
  ).rejects.toMatchObject({ fieldErrors: [{ code: 'opening_periods_overlap' }] });
});
