import maxBy from 'lodash/maxBy';

import type { LocatedPhoto } from '@/entities/photo/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import { toEpochDay } from '@/shared/lib/date';
import type { SlicedTask } from '@/shared/lib/task';

import { findNeighborhoods } from './clusters';
import { countWeeks, sortDistinctDays } from './day-sets';
import { findHomes } from './homes';
import type { DaySet } from './types';

const RECENT_DAY_COUNT = 730;
/** Without a residence, a region is suggested only when it has this share of the recent weeks. */
const MIN_REGION_WEEK_SHARE = 1 / 3;

interface HomeSuggestion {
  homeCountry: string;
  homeRegion: string | null;
}

interface CodeDays extends DaySet {
  code: string;
}

function groupDays(
  entries: readonly { code: string; day: number }[]
): CodeDays[] {
  const daysByCode: Record<string, number[]> = {};
  for (const { code, day } of entries) (daysByCode[code] ??= []).push(day);
  return Object.entries(daysByCode).map(([code, days]) => ({
    code,
    days: sortDistinctDays(days),
  }));
}

function listRecentRegionDays(photos: readonly LocatedPhoto[]) {
  const entries: { code: string; day: number }[] = [];
  const dates = new Set<string>();
  for (let index = photos.length - 1; index >= 0; index--) {
    const { regionCode, localDate } = photos[index];
    const next: LocatedPhoto | undefined = photos[index + 1];
    const isRepeat =
      next?.regionCode === regionCode && next.localDate === localDate;
    if (regionCode === null || isRepeat) continue;
    if (dates.add(localDate).size > RECENT_DAY_COUNT) break;
    entries.push({ code: regionCode, day: toEpochDay(localDate) });
  }
  return entries;
}

function findMostVisitedHome(
  photos: readonly LocatedPhoto[]
): HomeSuggestion | null {
  const entries = listRecentRegionDays(photos);
  const regions = groupDays(entries);
  const allDays = sortDistinctDays(entries.map((entry) => entry.day));
  const findMostVisited = (areas: CodeDays[]) =>
    maxBy(
      areas,
      ({ days }) => countWeeks(days) + days.length / RECENT_DAY_COUNT
    );
  const country = findMostVisited(
    groupDays(entries.map(({ code, day }) => ({ code: code.slice(0, 2), day })))
  );
  if (!country) return null;
  const region = findMostVisited(
    regions.filter(
      ({ code, days }) =>
        code.startsWith(country.code) &&
        countWeeks(days) >= MIN_REGION_WEEK_SHARE * countWeeks(allDays)
    )
  );
  return { homeCountry: country.code, homeRegion: region?.code ?? null };
}

/**
 * Suggests the region of the current home that `suggestSkipPlaces` finds, else the most visited one.
 * Returns null when no photo is on land. `photos` must be sorted by `comparePhotos`.
 */
export function* suggestHome(
  photos: readonly LocatedPhoto[],
  regionIndex: RegionIndex
): SlicedTask<HomeSuggestion | null> {
  const home = (yield* findHomes(yield* findNeighborhoods(photos))).at(-1);
  const location =
    home?.lastDay === Infinity
      ? regionIndex.locatePoint(home.lat, home.lon)
      : null;
  return location?.countryCode
    ? { homeCountry: location.countryCode, homeRegion: location.regionCode }
    : findMostVisitedHome(photos);
}
