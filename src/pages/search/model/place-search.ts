import sortBy from 'lodash/sortBy';

import {
  listSpellings,
  type NamedPlace,
  type RegionIndex,
} from '@/entities/region/index.domain';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';
import { toSearchKey } from '@/shared/lib/text';
import type { StackRoutes } from '@/shared/navigation';

import type { CityPhotoRow } from '../api/place-queries';

export type PlaceId = StackRoutes['PlaceVisits'];

/** A country, region or city in which the user took photos. */
export interface PlaceEntry {
  placeId: PlaceId;
  place: NamedPlace;
  /** The enclosing region and country, innermost first. */
  parents: NamedPlace[];
  /** Both names and the aliases; `searchKeys` has the same order. */
  spellings: string[];
  searchKeys: string[];
  photoCount: number;
  coverAssetId: string;
}

const ROWS_PER_STEP = 20;

/** Most photos first. `rows` must be in that order too, so that an area's cover is from its most photographed city. */
export function* createPlaceEntries(
  rows: readonly CityPhotoRow[],
  regionIndex: RegionIndex
): SlicedTask<PlaceEntry[]> {
  const entries = new Map<string | number, PlaceEntry>();

  function addRow([
    regionCode,
    cityId,
    photoCount,
    coverAssetId,
  ]: CityPhotoRow): void {
    const countryCode = regionCode.slice(0, 2);
    const levels = [
      { id: countryCode, place: regionIndex.getCountry(countryCode) },
      ...(regionCode === countryCode
        ? []
        : [{ id: regionCode, place: regionIndex.getRegion(regionCode) }]),
      ...(cityId === null
        ? []
        : [{ id: cityId, place: regionIndex.getCity(cityId) }]),
    ];
    let parents: NamedPlace[] = [];
    for (const { id, place } of levels) {
      if (!place) continue;
      const entry = entries.get(id);
      if (entry) {
        entry.photoCount += photoCount;
      } else {
        const spellings = listSpellings(place);
        const placeId =
          typeof id === 'number' ? { cityId: id } : { areaCode: id };
        entries.set(id, {
          placeId,
          place,
          parents,
          spellings,
          searchKeys: spellings.map(toSearchKey),
          photoCount,
          coverAssetId,
        });
      }
      parents = [place, ...parents];
    }
  }

  yield* forEachChunk(
    rows.length,
    (start, end) => rows.slice(start, end).forEach(addRow),
    ROWS_PER_STEP
  );
  return sortBy([...entries.values()], (entry) => -entry.photoCount);
}
