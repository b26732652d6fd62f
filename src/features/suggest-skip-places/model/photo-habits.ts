import { type Coordinates, getSeparationKm } from '@/shared/lib/geo';
import type { SlicedTask } from '@/shared/lib/task';

import { sortDistinctDays } from './day-sets';
import { getQuantile } from './statistics';
import type { Cluster } from './types';

const LOCAL_RADIUS_KM = 10;
const TRAVEL_DISTANCE_KM = 100;
const ORDINARY_DAY_QUANTILE = 0.85;
/** Photo counts are evidence only when they recognize all but this share of travel days. */
const MAX_MISSED_SHARE = 0.4;

interface DayTotal {
  photoCount: number;
  /** Of the photo nearest to the home. */
  distanceKm: number;
}

export interface PhotoHabits {
  /** The days with any photo. */
  allDays: number[];
  totalsByDay: ReadonlyMap<number, DayTotal>;
  /** The most photos on an ordinary day at home. Null when trip days do not have more. */
  ordinaryPhotoCount: number | null;
}

function getOrdinaryPhotoCount(totals: readonly DayTotal[]): number | null {
  const localCounts = totals
    .filter((total) => total.distanceKm <= LOCAL_RADIUS_KM)
    .map((total) => total.photoCount);
  const travelCounts = totals
    .filter((total) => total.distanceKm > TRAVEL_DISTANCE_KM)
    .map((total) => total.photoCount);
  if (localCounts.length === 0 || travelCounts.length === 0) return null;
  const ordinaryCount = getQuantile(localCounts, ORDINARY_DAY_QUANTILE);
  return getQuantile(travelCounts, MAX_MISSED_SHARE) > ordinaryCount
    ? ordinaryCount
    : null;
}

export function* measurePhotoHabits(
  home: Coordinates,
  neighborhoods: readonly Cluster[]
): SlicedTask<PhotoHabits> {
  const totalsByDay = new Map<number, DayTotal>();
  for (const neighborhood of neighborhoods) {
    const distanceKm = getSeparationKm(home, neighborhood);
    for (const { day, photoCount } of neighborhood.visits) {
      const total = totalsByDay.get(day);
      if (total === undefined) {
        totalsByDay.set(day, { photoCount, distanceKm });
      } else {
        total.photoCount += photoCount;
        total.distanceKm = Math.min(total.distanceKm, distanceKm);
      }
    }
    yield;
  }
  return {
    allDays: sortDistinctDays([...totalsByDay.keys()]),
    totalsByDay,
    ordinaryPhotoCount: getOrdinaryPhotoCount([...totalsByDay.values()]),
  };
}
