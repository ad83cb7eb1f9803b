import { offerSearchSchema, type MapLocation } from '@relais/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api';
import { ListSkeleton, QueryGate, Screen, StaleDataNotice } from '../../design-system';
import { ClusterMap } from './cluster-map';
import { LocationPanel, type MapSelection } from './location-panel';
import type { Cluster } from './map-geometry';

/** The route parameters are those of an offer search. */
export function OfferMapScreen(): ReactElement {
  const { t } = useTranslation(['map', 'offers', 'common']);
  // An invalid parameter of a link reaches the server, whose error the screen shows.
  const search = offerSearchSchema.cast(useLocalSearchParams(), {
    assert: false,
    stripUnknown: true,
  });
  const mapQuery = useApiQuery(
    'getOfferMap',
    { query: search },
    { isTransient: Object.keys(search).length > 0 },
  );
  const [selection, setSelection] = useState<MapSelection>({});

  function selectCluster(cluster: Cluster<MapLocation>): void {
    const [location] = cluster;
    if (cluster.length > 1) setSelection({ cluster });
    else if (location.kind === 'commune') setSelection({ ...selection, commune: location });
    else router.push(`/branches/${location.id}`);
  }

  return (
    <QueryGate title={t('title')} query={mapQuery} skeleton={<ListSkeleton heroHeight={360} />}>
      {(offerMap) => (
        <Screen
          title={t('title')}
          subtitle={[
            search.keyword,
            offerMap.city ?? t('offers:filters.position'),
            t('common:kilometers', { distance: offerMap.radiusKm }),
          ]
            .filter(Boolean)
            .join(' · ')}
        >
          <StaleDataNotice query={mapQuery} />
          <ClusterMap
            offerMap={offerMap}
            zoomedCluster={selection.cluster}
            selectedId={selection.commune?.id}
            onSelect={selectCluster}
          />
          <LocationPanel
            offerMap={offerMap}
            search={search}
            selection={selection}
            onSelect={(location) => selectCluster([location])}
            onClear={() => setSelection({})}
            onRefresh={mapQuery.refetch}
          />
        </Screen>
      )}
    </QueryGate>
  );
}
