import { useMemo, useState } from 'react';

import { usePhotoQuery } from '@/entities/photo';
import { useIsScanPending } from '@/features/scan-library';
import { useAdapters } from '@/shared/dependencies';

import { useCalendar, useTripsByMonth } from './calendar-context';
import { fillMonthGaps, toYearMonth, type YearMonth } from './year-month';

/** The months that can be shown, and the selected one: at first, that of the newest past photo. */
export function useMonthSelection() {
  const { clock } = useAdapters();
  const { noteDates, today } = useCalendar();
  const tripsByMonth = useTripsByMonth();
  const isScanPending = useIsScanPending();
  const { data: extent, isPending } = usePhotoQuery(
    ['calendar-extent'],
    async (repository) => {
      const [newestPastDate, boundaryDates] = await Promise.all([
        repository.getNewestPastDate(clock.getNowMs()),
        repository.listBoundaryDates(),
      ]);
      return { newestPastDate, boundaryDates };
    }
  );

  const [selectedMonth, selectMonth] = useState<YearMonth | null>(null);
  const [jumpCount, setJumpCount] = useState(0);
  function jumpToMonth(targetMonth: YearMonth): void {
    selectMonth(targetMonth);
    setJumpCount(jumpCount + 1);
  }
  if (selectedMonth === null && extent?.newestPastDate)
    jumpToMonth(toYearMonth(extent.newestPastDate));
  const month = selectedMonth ?? toYearMonth(today);

  const contentMonths = useMemo(
    () =>
      fillMonthGaps([
        ...[today, ...noteDates, ...(extent?.boundaryDates ?? [])].map(
          toYearMonth
        ),
        ...tripsByMonth.keys(),
      ]),
    [today, noteDates, extent, tripsByMonth]
  );
  // The selected month stays when its last photo or note is deleted.
  const months = useMemo(
    () =>
      contentMonths.includes(month)
        ? contentMonths
        : fillMonthGaps([...contentMonths, month]),
    [contentMonths, month]
  );

  return {
    isLoading: selectedMonth === null && (isPending || isScanPending),
    month,
    months,
    selectMonth,
    jumpToMonth,
    /** The list's key: a jump mounts the list at the new month. */
    jumpCount,
  };
}
