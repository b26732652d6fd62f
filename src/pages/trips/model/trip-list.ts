import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import { countTrips, type Trip } from '@/entities/trip/index.domain';

export const TRIP_FILTERS = ['all', 'domestic', 'abroad'] as const;
export type TripFilter = (typeof TRIP_FILTERS)[number];

/** `yearTrips` is oldest first; the cards are newest first. */
export function buildTripList(yearTrips: readonly Trip[], filter: TripFilter) {
  const [flownOverTrips, groundTrips] = partition(
    yearTrips.filter((trip) => filter === 'all' || trip.kind === filter),
    'isFlownOver'
  );
  return {
    cardTrips: groundTrips.reverse(),
    counts: countTrips(groundTrips),
    flownOverCodes: uniq(flownOverTrips.map((trip) => trip.groupingKey)),
  };
}
