import range from 'lodash/range';

import { REGION_COLORS } from '@/shared/config';
import { addDays } from '@/shared/lib/date';

import type { Trip } from './types';

/** For each grouping key, in order of first visit, the keys of the bands that touch or overlap its bands. */
function findAdjacentKeys(trips: readonly Trip[]): Map<string, Set<string>> {
  const adjacentKeys = new Map<string, Set<string>>();
  let openTrips: Trip[] = [];
  for (const trip of trips) {
    if (trip.isFlownOver) continue;
    const keys = adjacentKeys.get(trip.groupingKey) ?? new Set();
    adjacentKeys.set(trip.groupingKey, keys);
    const previousDate = addDays(trip.startDate, -1);
    openTrips = openTrips.filter(({ endDate }) => endDate >= previousDate);
    for (const { groupingKey } of openTrips) {
      if (groupingKey === trip.groupingKey) continue;
      keys.add(groupingKey);
      adjacentKeys.get(groupingKey)?.add(trip.groupingKey);
    }
    openTrips.push(trip);
  }
  return adjacentKeys;
}

/**
 * Distant places can share a default color. Where their bands touch, the place visited later gets
 * another color for all of its trips. Returns the color index of each such grouping key.
 */
export function resolveColorConflicts(
  trips: readonly Trip[],
  getDefaultIndex: (groupingKey: string) => number
): Partial<Record<string, number>> {
  const overrides: Partial<Record<string, number>> = {};
  for (const [key, adjacentKeys] of [...findAdjacentKeys(trips)].reverse()) {
    const usedIndexes = [...adjacentKeys].map(
      (adjacentKey) => overrides[adjacentKey] ?? getDefaultIndex(adjacentKey)
    );
    if (usedIndexes.includes(getDefaultIndex(key))) {
      overrides[key] = range(REGION_COLORS.length).find(
        (index) => !usedIndexes.includes(index)
      );
    }
  }
  return overrides;
}
