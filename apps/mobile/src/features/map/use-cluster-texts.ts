import type { MapLocation } from '@relais/contracts';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import type { Cluster } from './map-geometry';

interface ClusterTexts {
  /** `Lyon`, `Lyon et alentours` or `Agence Lyon Part-Dieu` */
  formatName: (cluster: Cluster<MapLocation>) => string;
  /** `12 offres` */
  formatOfferCount: (locations: MapLocation[]) => string;
}

export function sumOfferCounts(locations: MapLocation[]): number {
  return locations.reduce((sum, { offerCount }) => sum + offerCount, 0);
}

export function useClusterTexts(): ClusterTexts {
  const { t } = useTranslation(['map', 'branches', 'offers']);
  const { formatNumber } = useFormats();
  return {
    formatName([{ kind, name }, ...otherLocations]) {
      if (kind === 'branch') return t('branches:branchName', { name });
      return otherLocations.some((other) => other.kind === 'commune')
        ? t('surroundings', { name })
        : name;
    },
    formatOfferCount(locations) {
      const count = sumOfferCounts(locations);
      return t('offers:count', { count, countText: formatNumber(count) });
    },
  };
}
