import type { LocalDate } from '@/shared/lib/date';
import { type Coordinates, createCircleIndex } from '@/shared/lib/geo';

import type { RegionPlaceFields, SkipPlaceFields } from './types';

interface DatedLocation extends Coordinates {
  regionCode: string | null;
  localDate: LocalDate;
}

export function isPlaceValidOn(
  { validFrom, validTo }: Pick<SkipPlaceFields, 'validFrom' | 'validTo'>,
  localDate: LocalDate
): boolean {
  return (
    (validFrom === null || localDate >= validFrom) &&
    (validTo === null || localDate <= validTo)
  );
}

/** Returns a predicate that is true inside any of `places` that is valid on the location's date. */
export function createEverydayCheck(
  places: readonly SkipPlaceFields[]
): (location: DatedLocation) => boolean {
  const findPointPlace = createCircleIndex(
    places.filter((place) => place.type === 'point'),
    (place) => place.radiusM / 1000,
    isPlaceValidOn
  );
  const placesByRegion = new Map<string | null, RegionPlaceFields[]>();
  for (const place of places) {
    if (place.type !== 'region') continue;
    const others = placesByRegion.get(place.regionCode) ?? [];
    placesByRegion.set(place.regionCode, [...others, place]);
  }

  return function isEveryday({ lat, lon, regionCode, localDate }) {
    if (findPointPlace(lat, lon, localDate) !== null) return true;
    const regionPlaces = placesByRegion.get(regionCode);
    if (regionPlaces === undefined) return false;
    for (let index = 0; index < regionPlaces.length; index++) {
      if (isPlaceValidOn(regionPlaces[index], localDate)) return true;
    }
    return false;
  };
}
