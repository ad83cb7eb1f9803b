import { beforeEach, describe, expect, it } from 'vitest';

import {
  createBranch,
  createCandidate,
  createOtherBranchStaff,
  createStaff,
  saveProfile,
} from '../../../test/fixtures';

let staff;
beforeEach(async () => {
  staff = await createStaff();
});

function setPayrollNumber(user, payrollNumber) {
  return staff.client.updatePerson({ params: { id: user.id }, body: { payrollNumber } });
}

describe('search', () => {
  it.each([
    'nguyen',
    'CHLOÉ ndiaye',
    "n'diaye",
    'chloe@example',
    '07 81 23 45 67',
    '+33 7 81 23',
    '412',
    '00412',
  ])('finds one person for %s', async (query) => {
    await createCandidate({ email: 'ines@example.com', payrollNumber: '4120' });
    const { id } = await createCandidate({
      firstName: 'Chloé',
      lastName: 'Nguyễn-N’Diaye',
      email: 'chloe@example.com',
      phone: '+33781234567',
      payrollNumber: '0412',
    });

    expect((await staff.client.listPeople({ query: { query } })).items).toMatchObject([{ id }]);
  });

  it("omits another branch's people", async () => {
    await createCandidate();

    expect((await (await createOtherBranchStaff()).client.listPeople({ query: {} })).items).toEqual(
      [],
    );
  });
});

it("omits the stored position from a person's details", async () => {
  const candidate = await createCandidate();
  await saveProfile(candidate, { shareLocation: true, latitude: 44.123456, longitude: 3.654321 });

  expect(
    JSON.stringify(await staff.client.getPerson({ params: { id: candidate.id } })),
  ).not.toContain('44.123456');
});

describe('payroll number', () => {
  it('keeps its leading zeros', async () => {
    expect(await setPayrollNumber(await createCandidate(), ' 0412 ')).toMatchObject({
      payrollNumber: '0412',
    });
  });

  it('is removed by a blank value', async () => {
    expect(
      await setPayrollNumber(await createCandidate({ payrollNumber: '0412' }), ''),
    ).toMatchObject({ payrollNumber: null });
  });

  it("conflicts with a purged worker's in another branch, ignoring leading zeros", async () => {
    await createCandidate({
      payrollNumber: '0412',
      branchId: (await createBranch()).id,
      purgedAt: '2026-01-01T00:00:00Z',
    });

    await expect(setPayrollNumber(await createCandidate(), '412')).rejects.toMatchObject({
      status: 409,
      code: 'payroll_number_taken',
    });
  });
});
