import type { City, RegionIndex } from '@/entities/region/index.domain';
import { type Coordinates, isWithinKm, KM_PER_DEGREE } from '@/shared/lib/geo';

import { HIGH_ALTITUDE_M } from './airborne-candidates';

const CITY_RADIUS_KM = 30;
const ELEVATION_TOLERANCE_M = 500;
const CELL_DEGREES = 0.1;
const CELL_DIAGONAL_KM = Math.SQRT2 * CELL_DEGREES * KM_PER_DEGREE;

/** Checks an altitude over `HIGH_ALTITUDE_M`. One city query serves all photos of a grid cell. */
export function createCityElevationCheck(
  regionIndex: RegionIndex
): (point: Coordinates, altitude: number) => boolean {
  const citiesByCell = new Map<string, City[]>();

  function getHighCities({ lat, lon }: Coordinates): City[] {
    const key = `${Math.floor(lat / CELL_DEGREES)},${Math.floor(lon / CELL_DEGREES)}`;
    let cities = citiesByCell.get(key);
    if (cities === undefined) {
      cities = regionIndex
        .findCitiesWithin(lat, lon, CITY_RADIUS_KM + CELL_DIAGONAL_KM)
        .filter(
          (city) =>
            (city.elevationM ?? 0) >= HIGH_ALTITUDE_M - ELEVATION_TOLERANCE_M
        );
      citiesByCell.set(key, cities);
    }
    return cities;
  }

  return function isAtCityElevation(point, altitude) {
    return getHighCities(point).some(
      (city) =>
        Math.abs(altitude - (city.elevationM ?? 0)) <= ELEVATION_TOLERANCE_M &&
        isWithinKm(point, city, CITY_RADIUS_KM)
    );
  };
}
