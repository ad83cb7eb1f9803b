import { beforeEach, expect, it } from 'vitest';

import {
  createAdministrator,
  createStaff,
  DEFAULT_BRANCH_FIELDS,
  DEFAULT_BRANCH_ID,
  inviteStaffMember,
} from '../../../test/fixtures';

let administrator;
let client;
let colleague;
let staff;
beforeEach(async () => {
  administrator = await createAdministrator();
  client = administrator.client;
  [colleague, staff] = [await createAdministrator(), await createStaff()];
  await client.deactivateStaffMember({ params: { id: staff.id } });
  await inviteStaffMember(colleague);
});

it('filters by staff member', async () => {
  const { items } = await client.listAuditEvents({ query: { actorId: colleague.id } });

  expect(items).toMatchObject([{ action: 'staff.invited', subject: { firstName: 'Nora' } }]);
});

it('names the branch of an event', async () => {
  await client.saveBranch({ params: { id: DEFAULT_BRANCH_ID }, body: DEFAULT_BRANCH_FIELDS });

  const { items } = await client.listAuditEvents({ query: {} });

  expect(items.map(({ resourceName }) => resourceName)).toContain('Lyon Part-Dieu');
});

it('filters by person', async () => {
  const { items } = await client.listAuditEvents({ query: { subjectUserId: staff.id } });

  expect(items).toMatchObject([{ action: 'staff.deactivated', actor: { id: administrator.id } }]);
});
