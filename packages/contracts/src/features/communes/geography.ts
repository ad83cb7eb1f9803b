export interface Position {
  latitude: number;
  longitude: number;
}

export const RADIUS_STEPS_KM = [5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200] as const;
export const MIN_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 200;
export const DEFAULT_RADIUS_KM = 25;
export const EARTH_RADIUS_KM = 6371;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance (haversine formula). */
export function getDistanceKm(origin: Position, destination: Position): number {
  const latitudeDelta = (destination.latitude - origin.latitude) * RADIANS_PER_DEGREE;
  const longitudeDelta = (destination.longitude - origin.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(origin.latitude * RADIANS_PER_DEGREE) *
      Math.cos(destination.latitude * RADIANS_PER_DEGREE) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
