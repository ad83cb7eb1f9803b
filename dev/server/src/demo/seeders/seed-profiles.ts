import { addCalendarDays, getWeekStart, type Sector } from '@relais/contracts';
import { updateProfile } from '@relais/server/features/profile/update-profile';

import type { DemoAgency } from '../demo-agency';
import type { DemoPersonKey } from '../demo-people';

const PROFILES: [DemoPersonKey, desiredJobs: string[], Sector[], radiusKm: number][] = [
  ['ines', ['Agent de production', 'Cariste', 'Magasinier'], ['logistics', 'industry'], 25],
  ['sofia', ['Commis de cuisine', 'Serveur'], ['hospitality'], 15],
  ['thomas', ['Maçon', 'Manœuvre'], ['construction'], 40],
  ['yanis', ['Chauffeur-livreur', 'Agent de quai'], ['transport', 'logistics'], 30],
  ['chloe', ['Assistant administratif', 'Comptable'], ['office', 'finance'], 15],
  ['awa', ['Aide-soignant'], ['healthcare', 'personal_services'], 20],
  ['hugo', ['Employé de rayon', 'Préparateur de commandes'], ['retail', 'logistics'], 25],
  ['julien', ['Préparateur de commandes'], ['logistics'], 30],
  ['lucas', ['Électricien'], ['construction', 'maintenance'], 20],
  ['malik', ['Cariste', 'Magasinier'], ['logistics'], 30],
  ['lea', ['Opérateur de production'], ['industry'], 20],
  ['nabil', ['Soudeur', 'Technicien de maintenance'], ['industry', 'maintenance'], 50],
  ['karim', ['Agent de quai'], ['logistics'], 25],
  ['paul', ['Manutentionnaire'], ['logistics'], 15],
  [
    'marie',
    ['Conducteur de ligne de conditionnement pharmaceutique'],
    ['industry', 'healthcare', 'logistics'],
    75,
  ],
  ['fatou', ['Réceptionniste'], ['hospitality'], 10],
];

export async function seedProfiles({ services, users, today }: DemoAgency): Promise<void> {
  const nextMonday = addCalendarDays(getWeekStart(today), 7);
  for (const [index, [personKey, desiredJobs, sectors, radiusKm]] of PROFILES.entries()) {
    const { id, communeCode } = users[personKey];
    const availableFrom = index % 2 === 0 ? nextMonday : undefined;
    await updateProfile(services, id, {
      desiredJobs,
      sectors,
      radiusKm,
      availableFrom,
      communeCode: communeCode ?? '',
      shareLocation: false,
    });
  }
}
