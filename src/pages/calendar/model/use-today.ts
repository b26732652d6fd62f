import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/shared/dependencies';
import { MINUTE_MS, type LocalDate } from '@/shared/lib/date';
import type { Clock } from '@/shared/ports';

/** Midnight in every time zone falls on a multiple of this interval. */
const CHECK_INTERVAL_MS = 15 * MINUTE_MS;

function readToday(clock: Clock): LocalDate {
  return lightFormat(clock.getNowMs(), 'yyyy-MM-dd');
}

/** The date in the phone's time zone, updated at midnight and on foreground. */
export function useToday(): LocalDate {
  const { clock, device } = useAdapters();
  const [today, setToday] = useState(() => readToday(clock));

  useEffect(() => {
    let cancelTimeout = () => {};
    function updateToday(): void {
      cancelTimeout();
      setToday(readToday(clock));
      cancelTimeout = clock.scheduleTimeout(
        updateToday,
        CHECK_INTERVAL_MS - (clock.getNowMs() % CHECK_INTERVAL_MS)
      );
    }
    updateToday();
    const unsubscribe = device.subscribeToAppState(updateToday);
    return () => {
      unsubscribe();
      cancelTimeout();
    };
  }, [clock, device]);

  return today;
}
