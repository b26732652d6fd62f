import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useTripRepository, useTrips } from '@/entities/trip';
import { canReadPhotos, useScanStore } from '@/features/scan-library';

import { findSuccessor, type TripTimeline } from './trip-timeline';

interface TimelineResult {
  /** The last one found, which is kept while the trip is missing. */
  timeline?: TripTimeline;
  isMissing: boolean;
}

/** Loads the trip that had `tripId` when the screen opened, and follows it through detections. */
export function useTripTimeline(tripId: string) {
  const repository = useTripRepository();
  const initialTrip = useTrips().find((trip) => trip.id === tripId);
  // A trip can be missing from a cache that is still being built.
  const isScanPending = useScanStore(
    ({ access, isComplete, error }) =>
      canReadPhotos(access) && !isComplete && error === null
  );

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['tripTimeline', useId(), tripId],
    async queryFn({ client, queryKey }): Promise<TimelineResult> {
      const previous = client.getQueryData<TimelineResult>(queryKey)?.timeline;
      const timeline = previous?.days.length
        ? await findSuccessor(
            previous,
            await repository.listTrips(),
            repository
          )
        : initialTrip && {
            trip: initialTrip,
            days: await repository.listTripDays(tripId),
          };
      return { timeline: timeline ?? previous, isMissing: !timeline };
    },
    gcTime: 0,
  });

  return {
    trip: data?.timeline?.trip ?? initialTrip,
    days: data?.isMissing ? undefined : data?.timeline?.days,
    isRemoved: data?.isMissing === true && !isFetching && !isScanPending,
    isError,
    refetch,
  };
}
