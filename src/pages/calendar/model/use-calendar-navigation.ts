import { createContext, useContext, useMemo } from 'react';

import type { LocalDate } from '@/shared/lib/date';
import { useStackNavigation } from '@/shared/navigation';

/** Reports whether a swipe is in progress. A mouse drag ends with a click, which must open nothing. */
export const SwipeStateContext = createContext<() => boolean>(() => false);

export function useCalendarNavigation() {
  const navigation = useStackNavigation();
  const isSwiping = useContext(SwipeStateContext);
  return useMemo(
    () => ({
      openDay(localDate: LocalDate): void {
        if (!isSwiping()) navigation.navigate('Day', { localDate });
      },
      openTrip(tripId: string): void {
        if (!isSwiping()) navigation.navigate('TripPhotos', { tripId });
      },
    }),
    [navigation, isSwiping]
  );
}
