import type { SearchAlert } from '@relais/contracts';

import type { OfferSearchState } from '../offers/search/use-offer-search';

export function getAlertSearch({
  keyword,
  sectors,
  contractTypes,
  commune,
  radiusKm,
}: SearchAlert): OfferSearchState {
  return {
    keyword: keyword ?? '',
    filters: { sectors, contractTypes, commune, radiusKm, sort: 'newest' },
  };
}
