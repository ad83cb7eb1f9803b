import { randomUUID } from 'node:crypto';

import type { OfferSearch } from '@relais/contracts';
import { createSearchAlert } from '@relais/server/features/search-alerts/create-search-alert';

import type { DemoAgency } from '../demo-agency';
import type { DemoPersonKey } from '../demo-people';

const SEARCHES: [DemoPersonKey, OfferSearch][] = [
  ['ines', { sector: ['logistics', 'industry'], contractType: ['temp'], radiusKm: 15 }],
  ['ines', { keyword: 'cariste' }],
  ['malik', { keyword: 'magasinier', contractType: ['fixed', 'permanent'] }],
  [
    'marie',
    {
      keyword: 'conducteur de ligne de conditionnement pharmaceutique',
      sector: ['industry', 'healthcare', 'logistics', 'personal_services'],
    },
  ],
];

export async function seedSearchAlerts({ services, users }: DemoAgency): Promise<void> {
  for (const [personKey, search] of SEARCHES) {
    await createSearchAlert(services, users[personKey], { id: randomUUID(), search });
  }
}
