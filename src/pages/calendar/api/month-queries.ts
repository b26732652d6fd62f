import { useContext, useDeferredValue } from 'react';

import { usePhotoQuery } from '@/entities/photo';
import { useTripRepository, type Trip } from '@/entities/trip';

import { selectBannerSlides } from '../model/banner-slides';
import { UrgentRenderContext } from '../model/calendar-context';
import {
  countDays,
  getMonthDate,
  toYearMonth,
  type YearMonth,
} from '../model/year-month';

const THUMBNAILS_PER_DAY = 6;

function useDeferredUnlessUrgent<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useContext(UrgentRenderContext) ? value : deferredValue;
}

/** Undefined while loading. */
export function useDayPreviews(month: YearMonth) {
  const { data } = usePhotoQuery(['calendar-days', month], (repository) =>
    repository.getDayPreviews(
      getMonthDate(month),
      getMonthDate(month, countDays(month) - 1),
      THUMBNAILS_PER_DAY
    )
  );
  return data;
}

/** Slides from the photos that `trips` have in `month`. Undefined while loading. */
export function useBannerSlides(month: YearMonth, trips: readonly Trip[]) {
  const tripRepository = useTripRepository();
  const { data } = usePhotoQuery(
    ['calendar-banner', month, trips.map((trip) => trip.id)],
    async (repository) => {
      async function readCandidates(trip: Trip) {
        const assetIds = (await tripRepository.listTripDays(trip.id))
          .filter((day) => toYearMonth(day.localDate) === month)
          .flatMap((day) => day.assetIds);
        const photos = await repository.listDayCovers(assetIds);
        return { tripId: trip.id, photos };
      }
      return selectBannerSlides(await Promise.all(trips.map(readCandidates)));
    }
  );
  return useDeferredUnlessUrgent(data);
}
