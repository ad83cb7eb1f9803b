import { EARTH_RADIUS_KM, type Position } from '@relais/contracts';

// An offer's search vector holds one term for each grid cell that contains it. The text index
// then intersects keyword and area, and PostgreSQL reads no row from another region.

const RADIANS_PER_DEGREE = Math.PI / 180;
const COARSEST_CELLS_PER_DEGREE = 0.5;
/** From the finest grid. */
const GRID_CELLS_PER_DEGREE = [8, 2, COARSEST_CELLS_PER_DEGREE];
/** The index evaluates every term of the query for each candidate offer. */
const MAX_BOX_AREA_IN_CELLS = 8;

interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

export function getBoundingBox({ latitude, longitude }: Position, radiusKm: number): BoundingBox {
  const latitudeDelta = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const polewardLatitude = Math.min(Math.abs(latitude) + latitudeDelta, 90);
  const longitudeDelta = Math.min(
    latitudeDelta / Math.cos(polewardLatitude * RADIANS_PER_DEGREE),
    180,
  );
  return {
    south: latitude - latitudeDelta,
    north: latitude + latitudeDelta,
    west: longitude - longitudeDelta,
    east: longitude + longitudeDelta,
  };
}

function listCellIndexes(minDegrees: number, maxDegrees: number, cellsPerDegree: number): number[] {
  const firstIndex = Math.floor(minDegrees * cellsPerDegree);
  const lastIndex = Math.floor(maxDegrees * cellsPerDegree);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_value, index) => firstIndex + index);
}

/** A cell term starts with `@`, which no normalized word contains. */
function listCoveringTerms(
  { south, north, west, east }: BoundingBox,
  cellsPerDegree: number,
): string[] {
  return listCellIndexes(south, north, cellsPerDegree).flatMap((rowIndex) =>
    listCellIndexes(west, east, cellsPerDegree).map(
      (columnIndex) => `@${cellsPerDegree}_${rowIndex}_${columnIndex}`,
    ),
  );
}

/** One term for each grid. */
export function listCellTerms(position: Position): string[] {
  const point = getBoundingBox(position, 0);
  return GRID_CELLS_PER_DEGREE.flatMap((cellsPerDegree) =>
    listCoveringTerms(point, cellsPerDegree),
  );
}

/** A tsquery that matches at least every offer inside `box`. */
export function buildCellQuery(box: BoundingBox): string {
  const squareDegrees = (box.north - box.south) * (box.east - box.west);
  const cellsPerDegree = GRID_CELLS_PER_DEGREE.find(
    (candidate) => squareDegrees * candidate ** 2 <= MAX_BOX_AREA_IN_CELLS,
  );
  return listCoveringTerms(box, cellsPerDegree ?? COARSEST_CELLS_PER_DEGREE).join(' | ');
}
