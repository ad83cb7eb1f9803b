import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildStaffFields,
  createAdministrator,
  createBranch,
  createCandidate,
  createStaff,
  DEFAULT_BRANCH_FIELDS,
  DEFAULT_BRANCH_ID,
  inviteStaffMember,
  signInUser,
} from '../../../test/fixtures';

let administrator;
let client;
beforeEach(async () => {
  administrator = await createAdministrator();
  client = administrator.client;
});

describe('staff', () => {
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
});

describe('workers', () => {
  it('finds a user of any branch by email', async () => {
    const { id } = await createCandidate({
      email: 'ines@example.com',
      branchId: (await createBranch()).id,
    });

    const { items } = await client.listWorkerAccounts({
      query: { branchId: DEFAULT_BRANCH_ID, query: ' Ines@Example.com' },
    });

    expect(items).toMatchObject([{ id }]);
  });
});

it('rejects overlapping opening periods', async () => {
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

describe('audit log', () => {
  let colleague;
  let staff;
  beforeEach(async () => {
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
});
