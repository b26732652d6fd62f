import type { LocatedPhoto } from '@/entities/photo/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import {
  createEverydayCheck,
  type SkipPlaceFields,
} from '@/entities/skip-place/index.domain';
import { fromEpochDay } from '@/shared/lib/date';
import type { SlicedTask } from '@/shared/lib/task';

import { findNeighborhoods, sliceClusters } from './clusters';
import { getDayRange, sortDistinctDays } from './day-sets';
import { findHomes } from './homes';
import { findRoutinePlaces } from './routine-places';
import type { DayRange, RoutinePlace, SkipPlaceSuggestion } from './types';

const KEY_STEPS_PER_DEGREE = 100;

/** The range is the validity of the place. */
type DatedPlace = RoutinePlace & DayRange;

/** Limits the places of a home to the dates of their photos, unless the user always lived there. */
function addValidity(
  places: readonly RoutinePlace[],
  home: DayRange
): DatedPlace[] {
  const validity = getDayRange(
    sortDistinctDays(places.flatMap((place) => place.days))
  );
  if (home.lastDay === Infinity) {
    validity.lastDay = Infinity;
    if (home.firstDay === -Infinity) validity.firstDay = -Infinity;
  }
  return places.map((place) => ({ ...place, ...validity }));
}

function getPositionKey({ lat, lon }: RoutinePlace): string {
  return [lat, lon]
    .map((degrees) => Math.round(degrees * KEY_STEPS_PER_DEGREE))
    .join('_');
}

function* findDatedPlaces(
  photos: readonly LocatedPhoto[]
): SlicedTask<Map<string, DatedPlace>> {
  const neighborhoods = yield* findNeighborhoods(photos);
  const placesByKey = new Map<string, DatedPlace>();
  let previousKeys: string[] = [];
  for (const home of yield* findHomes(neighborhoods)) {
    const places = yield* findRoutinePlaces(
      home,
      yield* sliceClusters(neighborhoods, home)
    );
    const keys: string[] = [];
    for (const place of addValidity(places, home)) {
      // A return after living elsewhere is a separate place, and gets an ordinal.
      let key = getPositionKey(place);
      for (
        let ordinal = 2;
        placesByKey.has(key) && !previousKeys.includes(key);
        ordinal++
      )
        key = `${getPositionKey(place)}_${ordinal}`;
      // A workplace that is kept through a move stays one place.
      const earlier = placesByKey.get(key);
      if (earlier) {
        place.firstDay = earlier.firstDay;
        place.days = sortDistinctDays([...earlier.days, ...place.days]);
        place.radiusKm = Math.max(place.radiusKm, earlier.radiusKm);
      }
      placesByKey.set(key, place);
      keys.push(key);
    }
    previousKeys = keys;
  }
  return placesByKey;
}

/**
 * Suggests the user's homes, oldest first, each followed by the other places of its routine. Omits
 * a place whose center `existingPlaces` cover. `photos` must be sorted by `comparePhotos`.
 */
export function* suggestSkipPlaces(
  photos: readonly LocatedPhoto[],
  existingPlaces: readonly SkipPlaceFields[],
  regionIndex: RegionIndex
): SlicedTask<SkipPlaceSuggestion[]> {
  const isEveryday = createEverydayCheck(existingPlaces);
  const toLimit = (day: number) =>
    Number.isFinite(day) ? fromEpochDay(day) : null;
  const suggestions: SkipPlaceSuggestion[] = [];
  for (const [key, place] of yield* findDatedPlaces(photos)) {
    const { lat, lon, role, days } = place;
    const { cityId, regionCode } = regionIndex.locatePoint(lat, lon);
    const medianDate = fromEpochDay(days[days.length >> 1]);
    if (isEveryday({ lat, lon, regionCode, localDate: medianDate })) continue;
    suggestions.push({
      key,
      place: {
        type: 'point',
        lat,
        lon,
        radiusM: Math.round(place.radiusKm * 1000),
        validFrom: toLimit(place.firstDay),
        validTo: toLimit(place.lastDay),
      },
      role,
      cityId,
      regionCode,
      dayCount: days.length,
      firstDate: fromEpochDay(days[0]),
      lastDate: fromEpochDay(days[days.length - 1]),
    });
    yield;
  }
  return suggestions;
}
