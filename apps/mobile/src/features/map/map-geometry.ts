import { EARTH_RADIUS_KM, type Position } from '@relais/contracts';

import type { Size } from '../../services/capture-services';
import type { MapRegion } from '../../services/map-view';

// An equirectangular projection: a search spans at most 400 km.

export const MARKER_SIZE: Size = { width: 88, height: 52 };
const KM_PER_LATITUDE_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const MIN_REGION_HEIGHT_KM = 6;
/** Keeps the outermost markers clear of the edges and of the legend. */
const MAP_PADDING: Size = { width: MARKER_SIZE.width / 2 + 4, height: MARKER_SIZE.height };

/** Positions that share one marker, drawn at the first one. */
export type Cluster<Item> = [Item, ...Item[]];

function getRange(values: number[]): { middle: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { middle: (minimum + maximum) / 2, span: maximum - minimum };
}

/** The smallest region that shows the marker of every position. `positions` must not be empty. */
export function fitRegion(positions: Position[], size: Size): MapRegion {
  const latitudes = getRange(positions.map(({ latitude }) => latitude));
  const longitudes = getRange(positions.map(({ longitude }) => longitude));
  const longitudeScale = Math.cos((latitudes.middle * Math.PI) / 180);
  const degreesPerPoint = Math.max(
    latitudes.span / (size.height - 2 * MAP_PADDING.height),
    (longitudes.span * longitudeScale) / (size.width - 2 * MAP_PADDING.width),
    MIN_REGION_HEIGHT_KM / KM_PER_LATITUDE_DEGREE / size.height,
  );
  return {
    latitude: latitudes.middle,
    longitude: longitudes.middle,
    latitudeDelta: size.height * degreesPerPoint,
    longitudeDelta: (size.width * degreesPerPoint) / longitudeScale,
  };
}

export function getPointsPerKm(region: MapRegion, size: Size): number {
  return size.height / (region.latitudeDelta * KM_PER_LATITUDE_DEGREE);
}

/** In points from the top left corner of the map. */
export function projectPosition(
  { latitude, longitude }: Position,
  region: MapRegion,
  size: Size,
): { x: number; y: number } {
  return {
    x: (0.5 + (longitude - region.longitude) / region.longitudeDelta) * size.width,
    y: (0.5 - (latitude - region.latitude) / region.latitudeDelta) * size.height,
  };
}

/**
 * Merges each item into the first earlier one whose marker it would overlap.
 * Omits the items outside `region`.
 */
export function clusterPositions<Item extends Position>(
  items: Item[],
  region: MapRegion,
  size: Size,
): Cluster<Item>[] {
  const markers: { x: number; y: number; cluster: Cluster<Item> }[] = [];
  for (const item of items) {
    const { x, y } = projectPosition(item, region, size);
    if (x < 0 || y < 0 || x > size.width || y > size.height) continue;
    const overlappedMarker = markers.find(
      (marker) =>
        Math.abs(marker.x - x) < MARKER_SIZE.width && Math.abs(marker.y - y) < MARKER_SIZE.height,
    );
    if (overlappedMarker) overlappedMarker.cluster.push(item);
    else markers.push({ x, y, cluster: [item] });
  }
  return markers.map(({ cluster }) => cluster);
}
