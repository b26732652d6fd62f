import type { LocatedPhoto } from '@/entities/photo/index.domain';
import type { DetectedTrip, TripDay } from '@/entities/trip/index.domain';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

/** The range is the minimum and maximum local date, since the date can decrease across zones. */
export function* collectDates(
  photos: readonly LocatedPhoto[]
): SlicedTask<Pick<DetectedTrip, 'startDate' | 'endDate' | 'dateRuns'>> {
  let runDate = photos[0].localDate;
  let startDate = runDate;
  let endDate = runDate;
  let assetIds: string[] = [];
  const dateRuns: TripDay[] = [{ localDate: runDate, assetIds }];
  yield* forEachChunk(photos.length, (start, end) => {
    for (let index = start; index < end; index++) {
      const { assetId, localDate } = photos[index];
      if (localDate !== runDate) {
        runDate = localDate;
        assetIds = [];
        dateRuns.push({ localDate, assetIds });
        if (localDate < startDate) startDate = localDate;
        if (localDate > endDate) endDate = localDate;
      }
      assetIds.push(assetId);
    }
  });
  return { startDate, endDate, dateRuns };
}
