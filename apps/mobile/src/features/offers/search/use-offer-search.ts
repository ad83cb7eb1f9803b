import type {
  Commune,
  ContractType,
  OfferSearch,
  OfferSearchResult,
  OfferSort,
  Position,
  Sector,
} from '@relais/contracts';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiListQuery } from '../../../api';

/** Without `commune`, `position` or `radiusKm`, the server uses the profile's. */
export interface OfferFilters {
  sectors: Sector[];
  contractTypes: ContractType[];
  commune?: Commune;
  position?: Position;
  radiusKm?: number;
  sort: OfferSort;
}

export interface OfferSearchState {
  keyword: string;
  filters: OfferFilters;
}

export interface OfferFiltersProps {
  filters: OfferFilters;
  onChange: (filters: OfferFilters) => void;
}

export const DEFAULT_OFFER_FILTERS: OfferFilters = {
  sectors: [],
  contractTypes: [],
  sort: 'newest',
};

export function countActiveFilters({
  sectors,
  contractTypes,
  commune,
  position,
  radiusKm,
}: OfferFilters): number {
  return [sectors.length > 0, contractTypes.length > 0, commune ?? position ?? radiusKm].filter(
    Boolean,
  ).length;
}

export function buildSearchQuery(
  keyword: string,
  { sectors, contractTypes, commune, position, radiusKm }: OfferFilters,
): OfferSearch {
  return {
    keyword: keyword || undefined,
    sector: sectors,
    contractType: contractTypes,
    communeCode: commune?.code,
    ...position,
    radiusKm,
  };
}

/** Only a search without keyword or filter is saved for offline reading. */
export function useOfferSearch(
  keyword: string,
  filters: OfferFilters,
): UseInfiniteQueryResult<OfferSearchResult> {
  return useApiListQuery(
    'searchOffers',
    { query: { ...buildSearchQuery(keyword, filters), sort: filters.sort } },
    { isTransient: keyword !== '' || countActiveFilters(filters) > 0 },
  );
}

/** The centre and radius that `filters` searches; a default is undefined until it has loaded. */
export function useSearchArea({ commune, position, radiusKm }: OfferFilters): {
  originName?: string;
  radiusKm?: number;
} {
  const { t } = useTranslation('offers');
  const { data: defaultResult } = useOfferSearch('', DEFAULT_OFFER_FILTERS);
  return {
    originName: position
      ? t('filters.position')
      : (commune?.name ?? defaultResult?.city ?? undefined),
    radiusKm: radiusKm ?? defaultResult?.radiusKm,
  };
}

/** `Lyon · 25 km`; empty until the defaults have loaded. */
export function useSearchAreaLabel(filters: OfferFilters): string {
  const { t } = useTranslation();
  const { originName, radiusKm } = useSearchArea(filters);
  return [originName, radiusKm && t('kilometers', { distance: radiusKm })]
    .filter(Boolean)
    .join(' · ');
}
