import { randomUUID } from 'node:crypto';

import { deactivateStaffMember } from '@relais/server/features/administration/change-staff-member';
import { inviteStaffMember } from '@relais/server/features/administration/invite-staff-member';

import { createPastServices, type DemoAgency } from '../demo-agency';

export async function seedAdministration({
  services,
  users,
  branchIds,
}: DemoAgency): Promise<void> {
  const { antoine, denis } = users;
  await deactivateStaffMember(createPastServices(services, { hours: 5 }), antoine.id, denis.id);
  await inviteStaffMember(createPastServices(services, { days: 1 }), antoine, {
    id: randomUUID(),
    firstName: 'Nora',
    lastName: 'Sanchez',
    email: 'nora@example.com',
    branchIds: [branchIds.lyon, branchIds.paris],
    isAdministrator: false,
  });
}
