import type { OfferSearch, OfferSummary, Page } from '@relais/contracts';

import { fetchPage } from '../../database/fetch-page';
import type { Services } from '../../services';
import { assertFeatureEnabled } from '../config/assert-feature-enabled';
import { resolveOfferSearch } from '../offers/search-offers';
import { selectOfferSummaries } from '../offers/search/search-statement';

/** Newest first: the offers of a commune are all at the same distance. */
export async function listCommuneOffers(
  services: Services,
  userId: string,
  communeCode: string,
  search: OfferSearch,
): Promise<Page<OfferSummary>> {
  assertFeatureEnabled(services.config, 'map_view');
  const { criteria } = await resolveOfferSearch(services, userId, search);
  return fetchPage(
    selectOfferSummaries(services.database, userId, criteria).where(
      'communeCode',
      '=',
      communeCode,
    ),
    { cursor: search.cursor, sortKeys: ['createdAt', 'id'], direction: 'desc' },
  );
}
