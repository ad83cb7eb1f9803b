import { expect, it } from 'vitest';

import { clusterPositions, fitRegion, MARKER_SIZE, projectPosition } from './map-geometry';

const SIZE = { width: 390, height: 380 };
const LYON = { latitude: 45.75, longitude: 4.85 };
const VILLEURBANNE = { latitude: 45.77, longitude: 4.89 };
const VIENNE = { latitude: 45.52, longitude: 4.87 };

it('fits the whole marker of the farthest position', () => {
  const region = fitRegion([LYON, VIENNE], SIZE);

  const { y } = projectPosition(VIENNE, region, SIZE);

  expect(y).toBeCloseTo(SIZE.height - MARKER_SIZE.height);
});

it('merges the positions whose markers would overlap', () => {
  const region = fitRegion([LYON, VIENNE], SIZE);

  expect(clusterPositions([LYON, VIENNE, VILLEURBANNE], region, SIZE)).toEqual([
    [LYON, VILLEURBANNE],
    [VIENNE],
  ]);
});

it('separates them in a smaller region', () => {
  const region = { ...LYON, latitudeDelta: 0.07, longitudeDelta: 0.1 };

  expect(clusterPositions([LYON, VILLEURBANNE], region, SIZE)).toEqual([[LYON], [VILLEURBANNE]]);
});

it('omits a position outside the region', () => {
  expect(clusterPositions([VIENNE], fitRegion([LYON], SIZE), SIZE)).toEqual([]);
});
