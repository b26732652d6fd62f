import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';
import sortedUniqBy from 'lodash/sortedUniqBy';

import { toEpochWeek } from '@/shared/lib/date';

import type { DayRange } from './types';

export function sortDistinctDays(days: readonly number[]): number[] {
  return Array.from(new Int32Array(new Set(days)).sort());
}

export function getDayRange(days: readonly number[]): DayRange {
  return { firstDay: days[0], lastDay: days[days.length - 1] };
}

export function getSpanDays(days: readonly number[]): number {
  return days.length === 0 ? 0 : days[days.length - 1] - days[0] + 1;
}

export function sliceDays(days: readonly number[], range: DayRange): number[] {
  return days.slice(
    sortedIndex(days, range.firstDay),
    sortedLastIndex(days, range.lastDay)
  );
}

export function countWeeks(days: readonly number[]): number {
  return sortedUniqBy(days, toEpochWeek).length;
}

/** Among the weeks of `allDays` within the span of `days`, the share that has one of `days`. */
export function getWeekShare(
  days: readonly number[],
  allDays: readonly number[]
): number {
  return countWeeks(days) / countWeeks(sliceDays(allDays, getDayRange(days)));
}

/** Starts a new period wherever `isBreak` accepts the range between two consecutive days. */
export function splitPeriods(
  days: readonly number[],
  isBreak: (gap: DayRange) => boolean
): number[][] {
  const periods: number[][] = [];
  days.forEach((day, index) => {
    if (
      index === 0 ||
      isBreak({ firstDay: days[index - 1] + 1, lastDay: day - 1 })
    )
      periods.push([]);
    periods[periods.length - 1].push(day);
  });
  return periods;
}

/** Counts stays, which end on a day without a photo there. */
export function countStays(days: readonly number[]): number {
  return splitPeriods(days, (gap) => gap.lastDay >= gap.firstDay).length;
}
