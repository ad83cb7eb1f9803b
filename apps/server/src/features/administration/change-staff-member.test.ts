import { beforeEach, expect, it } from 'vitest';

import {
  buildStaffFields,
  createAdministrator,
  createBranch,
  createCandidate,
  createStaff,
  inviteStaffMember,
  listTableRows,
  sendMessage,
  signInUser,
} from '../../../test/fixtures';

let administrator;
let client;
beforeEach(async () => {
  administrator = await createAdministrator();
  client = administrator.client;
});

it('keeps branchId among the branches of a staff member', async () => {
  const [staff, branch] = [await createStaff(), await createBranch()];

  await client.updateStaffMember({
    params: { id: staff.id },
    body: buildStaffFields({ branchIds: [branch.id] }),
  });

  expect(await staff.client.getMe()).toMatchObject({
    branchId: branch.id,
    staffBranches: [{ id: branch.id }],
  });
});

it('refuses sign-in until reactivation', async () => {
  const staff = await createStaff();

  await client.deactivateStaffMember({ params: { id: staff.id } });
  await expect(signInUser(staff)).rejects.toMatchObject({ code: 'invalid_credentials' });

  await client.reactivateStaffMember({ params: { id: staff.id } });
  expect((await signInUser(staff)).authResult.user.id).toBe(staff.id);
});

it('keeps the flag of the last administrator, even when another is invited', async () => {
  await inviteStaffMember(administrator, { isAdministrator: true });

  await expect(
    client.updateStaffMember({ params: { id: administrator.id }, body: buildStaffFields() }),
  ).rejects.toMatchObject({ code: 'last_administrator' });
});

it('keeps one of two administrators who deactivate each other concurrently', async () => {
  const colleague = await createAdministrator();

  const results = await Promise.allSettled([
    client.deactivateStaffMember({ params: { id: colleague.id } }),
    colleague.client.deactivateStaffMember({ params: { id: administrator.id } }),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('never makes a candidate an administrator', async () => {
  const { id } = await createCandidate();

  await expect(
    client.updateStaffMember({
      params: { id },
      body: buildStaffFields({ isAdministrator: true }),
    }),
  ).rejects.toMatchObject({ status: 404 });
});

it('sends no branch notification to a deactivated staff member', async () => {
  await client.deactivateStaffMember({ params: { id: (await createStaff()).id } });

  await sendMessage(await createCandidate());

  expect(await listTableRows('notifications')).toMatchObject([{ userId: administrator.id }]);
});
