import { searchOffers } from '@relais/server/features/offers/search-offers';
import { saveOffer } from '@relais/server/features/saved-offers/save-offer';

import type { DemoAgency } from '../demo-agency';
import type { DemoPersonKey } from '../demo-people';

const KEYWORDS: [DemoPersonKey, keyword: string][] = [
  ['ines', 'cariste'],
  ['malik', 'magasinier'],
  ['marie', 'pharmaceutique'],
];

/** One closed offer and two open ones for each person. */
export async function seedSavedOffers({ services, users }: DemoAgency): Promise<void> {
  const closedOffer = await services.database
    .selectFrom('offers')
    .select('id')
    .where('status', '=', 'closed')
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
  for (const [personKey, keyword] of KEYWORDS) {
    const userId = users[personKey].id;
    const { items } = await searchOffers(services, userId, { keyword });
    for (const { id } of [closedOffer, ...items.slice(0, 2)]) await saveOffer(services, userId, id);
  }
}
