import type { MapLocation, OfferMap } from '@relais/contracts';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, MAX_CONTENT_WIDTH, SCREEN_MARGIN, useTheme } from '../../design-system';
import { useIsOnline } from '../../offline/use-is-online';
import { useServices } from '../../runtime/use-services';
import type { Size } from '../../services/capture-services';
import type { MapMarker, MapRegion, MapViewProps } from '../../services/map-view';
import { ClusterMarker } from './cluster-marker';
import { clusterPositions, fitRegion, type Cluster } from './map-geometry';
import { SchematicMap } from './schematic-map';
import { useClusterTexts } from './use-cluster-texts';

const MAP_HEIGHT_FRACTION = 0.46;

interface ClusterMapProps {
  offerMap: OfferMap;
  /** The locations to zoom to; by default, the whole search. */
  zoomedCluster: Cluster<MapLocation> | undefined;
  selectedId: string | undefined;
  onSelect: (cluster: Cluster<MapLocation>) => void;
}

function useMapSize(): Size {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN,
    height: Math.round(height * MAP_HEIGHT_FRACTION),
  };
}

function MarkerLayer({
  MapView,
  offerMap: { origin, communes, branches },
  zoomedCluster,
  selectedId,
  onSelect,
}: ClusterMapProps & { MapView: ComponentType<MapViewProps> }): ReactElement {
  const { colorScheme } = useTheme();
  const { formatName, formatOfferCount } = useClusterTexts();
  const size = useMapSize();
  const region = fitRegion(zoomedCluster ?? [origin, ...communes], size);
  const [visibleRegion = region, setVisibleRegion] = useState<MapRegion>();

  function buildMarker(cluster: Cluster<MapLocation>): MapMarker {
    const [{ id, kind, latitude, longitude }] = cluster;
    const name = formatName(cluster);
    return {
      id,
      position: { latitude, longitude },
      accessibilityLabel: kind === 'branch' ? name : `${name}, ${formatOfferCount(cluster)}`,
      content: (
        <ClusterMarker
          cluster={cluster}
          isSelected={cluster.some((location) => location.id === selectedId)}
        />
      ),
      onPress: () => onSelect(cluster),
    };
  }

  return (
    <MapView
      size={size}
      region={region}
      origin={origin}
      markers={clusterPositions([...communes, ...branches], visibleRegion, size).map(buildMarker)}
      colorScheme={colorScheme}
      onRegionChange={setVisibleRegion}
    />
  );
}

export function ClusterMap(props: ClusterMapProps): ReactElement {
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  // The keys discard the panned region when the kind of map changes.
  return (
    <Column radius="heroCard" style={{ alignSelf: 'center', marginTop: 6, overflow: 'hidden' }}>
      {MapView && isOnline ? (
        <MarkerLayer key="tiles" MapView={MapView} {...props} />
      ) : (
        <MarkerLayer key="schematic" MapView={SchematicMap} {...props} />
      )}
    </Column>
  );
}
