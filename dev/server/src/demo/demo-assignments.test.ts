import { getAdvanceEligibility } from '@relais/server/features/advances/get-advance-eligibility';
import { testServer } from '@relais/server/test/fixtures/index';
import { expect, it } from 'vitest';

import { createDemoAgency } from './create-demo-agency';
import { seedAdvances } from './seeders/seed-advances';
import { seedAssignments } from './seeders/seed-assignments';
import { seedEvaluations } from './seeders/seed-evaluations';
import { seedTimeEntries } from './seeders/seed-time-entries';

it.each([
  ['Monday 00:30', '2027-01-03T23:30:00Z'],
  ['Wednesday', '2027-06-16T10:00:00Z'],
  ['Sunday of a daylight-saving change', '2027-03-28T20:00:00Z'],
])('lets the demo temp worker request an advance on a %s', async (_day, currentTime) => {
  testServer.clock.setCurrentTime(currentTime);
  await testServer.database.deleteFrom('branches').execute();
  const agency = await createDemoAgency(testServer);

  for (const seedFeature of [seedAssignments, seedTimeEntries, seedAdvances, seedEvaluations])
    await seedFeature(agency);

  expect(await getAdvanceEligibility(testServer, agency.users.malik)).toMatchObject({
    disabledReason: null,
    advancedCents: 0,
  });
});
