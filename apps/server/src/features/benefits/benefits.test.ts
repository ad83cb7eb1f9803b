import { expect, it } from 'vitest';

import {
  createAssignment,
  createBenefit,
  createStaff,
  createTempWorker,
  createTimeEntry,
} from '../../../test/fixtures';

it.each([
  ['approved', '2026-01-09', 420],
  ['approved', '2026-01-08', 0],
  ['submitted', '2026-06-01', 0],
])('counts a 7-hour %s entry of %s as %i minutes', async (status, workDate, expected) => {
  const worker = await createTempWorker();
  await createTimeEntry(
    await createAssignment(worker, { startDate: '2026-01-01', endDate: '2026-06-30' }),
    { status, workDate },
  );

  expect(await worker.client.listBenefits()).toMatchObject({ approvedMinutes: expected });
});

it('completes a link typed without its scheme', async () => {
  expect(await createBenefit(await createStaff(), { url: 'www.visale.fr' })).toMatchObject({
    url: 'https://www.visale.fr',
  });
});

it('rejects a link that is not a web address', async () => {
  await expect(createBenefit(await createStaff(), { url: 'tel:0612345678' })).rejects.toMatchObject(
    { fieldErrors: [{ code: 'invalid_url' }] },
  );
});

it('removes the threshold when an update omits it', async () => {
  const staff = await createStaff();
  const { id, category, title, summary, eligibility } = await createBenefit(staff, {
    thresholdHours: 414,
  });

  const benefit = await staff.client.saveBenefit({
    params: { id },
    body: { category, title, summary, eligibility },
  });

  expect(benefit.thresholdHours).toBeNull();
});
