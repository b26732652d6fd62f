import maxBy from 'lodash/maxBy';

import type {
  Trip,
  TripDay,
  TripRepository,
} from '@/entities/trip/index.domain';

export interface TripTimeline {
  trip: Trip;
  days: TripDay[];
}

export function listAssetIds(days: readonly TripDay[]): string[] {
  return days.flatMap((day) => day.assetIds);
}

/**
 * Finds the trip that now holds the photos of `previous`: the one with its ID, or else the one with
 * most of them. An ID alone is not enough, since it follows the start date and can be reassigned.
 */
export async function findSuccessor(
  previous: TripTimeline,
  trips: readonly Trip[],
  repository: Pick<TripRepository, 'listTripDays'>
): Promise<TripTimeline | undefined> {
  const { id, startDate, endDate } = previous.trip;
  const previousIds = new Set(listAssetIds(previous.days));
  const countSharedPhotos = ({ days }: TripTimeline) =>
    listAssetIds(days).filter((assetId) => previousIds.has(assetId)).length;

  const timelines = await Promise.all(
    trips
      .filter((trip) => trip.startDate <= endDate && trip.endDate >= startDate)
      .map(async (trip) => ({
        trip,
        days: await repository.listTripDays(trip.id),
      }))
  );
  const candidates = timelines.filter(
    (timeline) => countSharedPhotos(timeline) > 0
  );
  return (
    candidates.find(({ trip }) => trip.id === id) ??
    maxBy(candidates, countSharedPhotos)
  );
}
