import { saveCommunes } from '@relais/server/features/communes/save-communes';
import type { Services } from '@relais/server/services';
import { subDays } from 'date-fns/subDays';

import { createDemoAgency } from './create-demo-agency';
import { demoSeeders } from './demo-seeders';
import { loadDemoCommunes } from './load-demo-communes';

async function markOldNotificationsRead({ database, clock }: Services): Promise<void> {
  const readAt = subDays(clock.getCurrentTime(), 4).toISOString();
  await database
    .updateTable('notifications')
    .set({ readAt })
    .where('createdAt', '<', readAt)
    .execute();
}

/** Creates the demo agency unless the database has a branch. Imported communes are kept. */
export async function seedEmptyDatabase(services: Services): Promise<void> {
  const { database } = services;
  if (await database.selectFrom('branches').select('id').limit(1).executeTakeFirst()) return;
  if (!(await database.selectFrom('communes').select('code').limit(1).executeTakeFirst())) {
    await saveCommunes(database, loadDemoCommunes());
  }
  const agency = await createDemoAgency(services);
  for (const seedFeature of demoSeeders) await seedFeature(agency);
  await markOldNotificationsRead(services);
}
