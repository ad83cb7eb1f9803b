import { purgeRequestedUser } from '@relais/server/features/personal-data/purge-requested-users';
import { requestDeletion } from '@relais/server/features/personal-data/request-deletion';

import { DEMO_PASSWORD } from '../../../../demo-accounts';
import { createPastServices, type DemoAgency } from '../demo-agency';

export async function seedPersonalData({ services, users }: DemoAgency): Promise<void> {
  const { camille, bruno, elodie, gilles } = users;
  await requestDeletion(createPastServices(services, { hours: 2 }), bruno, DEMO_PASSWORD);
  await requestDeletion(createPastServices(services, { days: 24 }), elodie, DEMO_PASSWORD);
  await requestDeletion(createPastServices(services, { days: 20 }), gilles, DEMO_PASSWORD);
  await purgeRequestedUser(createPastServices(services, { days: 12 }), camille, gilles.id);
}
