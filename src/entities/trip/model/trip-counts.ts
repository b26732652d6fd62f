import groupBy from 'lodash/groupBy';

import type { Trip, TripKind } from './types';

export interface TripCounts {
  tripCount: number;
  /** Distinct regions of domestic trips. */
  regionCount: number;
  /** Distinct countries of trips abroad. */
  countryCount: number;
}

/** Flown-over trips count toward nothing. */
export function countTrips(
  trips: readonly Pick<Trip, 'groupingKey' | 'kind' | 'isFlownOver'>[]
): TripCounts {
  const groundTrips = trips.filter((trip) => !trip.isFlownOver);
  const countKeys = (kind: TripKind) =>
    new Set(
      groundTrips
        .filter((trip) => trip.kind === kind)
        .map((trip) => trip.groupingKey)
    ).size;
  return {
    tripCount: groundTrips.length,
    regionCount: countKeys('domestic'),
    countryCount: countKeys('abroad'),
  };
}

/** Groups by the year of `startDate`, newest year first. Keeps the order within a year. */
export function groupTripsByYear<Item extends Pick<Trip, 'startDate'>>(
  trips: readonly Item[]
): { year: number; trips: Item[] }[] {
  return Object.entries(groupBy(trips, (trip) => trip.startDate.slice(0, 4)))
    .map(([year, yearTrips]) => ({ year: Number(year), trips: yearTrips }))
    .sort((first, second) => second.year - first.year);
}
