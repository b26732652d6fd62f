import type { Coordinates } from './coordinates';

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

/** Haversine distance. Takes scalars because it runs once or more per photo. */
export function getDistanceKm(
  fromLat: number,
  fromLon: number,
  toLat: number,
  toLon: number
): number {
  const latSine = Math.sin(((toLat - fromLat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((toLon - fromLon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(fromLat * RADIANS_PER_DEGREE) *
      Math.cos(toLat * RADIANS_PER_DEGREE) *
      lonSine *
      lonSine;
  return (
    2 * EARTH_RADIUS_KM * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1)
  );
}

export function getSeparationKm(from: Coordinates, to: Coordinates): number {
  return getDistanceKm(from.lat, from.lon, to.lat, to.lon);
}

/** `radiusKm` is inclusive. */
export function isWithinKm(
  from: Coordinates,
  to: Coordinates,
  radiusKm: number
): boolean {
  return getSeparationKm(from, to) <= radiusKm;
}
