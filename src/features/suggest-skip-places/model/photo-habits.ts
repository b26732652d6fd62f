import { type Coordinates, getDistanceKm } from '@/shared/lib/geo';
import type { SlicedTask } from '@/shared/lib/task';

import { sortDistinctDays } from './day-sets';
import { getQuantile } from './statistics';
import type { Cluster } from './types';

const LOCAL_RADIUS_KM = 10;
const TRAVEL_DISTANCE_KM = 100;
const ORDINARY_DAY_QUANTILE = 0.85;
/** Photo counts are evidence only when they recognize all but this share of travel days. */
const MAX_MISSED_SHARE = 0.4;

export interface PhotoHabits {
  /** The days with any photo. */
  allDays: number[];
  /**
   * The days with more photos than an ordinary day at home. Null when the user takes no more
   * photos on trips than at home.
   */
  highVolumeDays: ReadonlySet<number> | null;
}

export function* measurePhotoHabits(
  home: Coordinates,
  neighborhoods: readonly Cluster[]
): SlicedTask<PhotoHabits> {
  const totalsByDay = new Map<
    number,
    { day: number; photoCount: number; distanceKm: number }
  >();
  for (const { lat, lon, visits } of neighborhoods) {
    const distanceKm = getDistanceKm(home.lat, home.lon, lat, lon);
    for (const { day, photoCount } of visits) {
      const total = totalsByDay.get(day);
      if (total === undefined) {
        totalsByDay.set(day, { day, photoCount, distanceKm });
      } else {
        total.photoCount += photoCount;
        total.distanceKm = Math.max(total.distanceKm, distanceKm);
      }
    }
    yield;
  }

  const totals = [...totalsByDay.values()];
  const allDays = sortDistinctDays([...totalsByDay.keys()]);
  const localCounts = totals
    .filter((total) => total.distanceKm <= LOCAL_RADIUS_KM)
    .map((total) => total.photoCount);
  const travelCounts = totals
    .filter((total) => total.distanceKm > TRAVEL_DISTANCE_KM)
    .map((total) => total.photoCount);
  if (localCounts.length === 0 || travelCounts.length === 0)
    return { allDays, highVolumeDays: null };

  const ordinaryCount = getQuantile(localCounts, ORDINARY_DAY_QUANTILE);
  const highVolumeTotals = totals.filter(
    (total) => total.photoCount > ordinaryCount
  );
  return {
    allDays,
    highVolumeDays:
      getQuantile(travelCounts, MAX_MISSED_SHARE) > ordinaryCount
        ? new Set(highVolumeTotals.map((total) => total.day))
        : null,
  };
}
