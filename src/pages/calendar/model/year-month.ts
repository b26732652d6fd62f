import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { LocalDate } from '@/shared/lib/date';

/** Counts months from January of year 0. */
export type YearMonth = number;

export const MONTHS_PER_YEAR = 12;
/** A longer gap usually comes from a wrong camera clock, such as a photo dated 1970. */
const MAX_GAP_MONTH_COUNT = 5 * MONTHS_PER_YEAR;
const PADDED_NUMBERS = range(1, 32).map((day) => String(day).padStart(2, '0'));

export function toYearMonth(localDate: LocalDate): YearMonth {
  const year = Number(localDate.slice(0, 4));
  return year * MONTHS_PER_YEAR + Number(localDate.slice(5, 7)) - 1;
}

export function getYear(month: YearMonth): number {
  return Math.floor(month / MONTHS_PER_YEAR);
}

/** `dayIndex` 0 is the first day. */
export function getMonthDate(month: YearMonth, dayIndex = 0): LocalDate {
  return `${getYear(month)}-${PADDED_NUMBERS[month % MONTHS_PER_YEAR]}-${PADDED_NUMBERS[dayIndex]}`;
}

export function countDays(month: YearMonth): number {
  const nextMonthIndex = (month % MONTHS_PER_YEAR) + 1;
  return new Date(Date.UTC(getYear(month), nextMonthIndex, 0)).getUTCDate();
}

/** Sorts `requiredMonths` and adds the months between them, except in gaps over five years. */
export function fillMonthGaps(
  requiredMonths: readonly YearMonth[]
): YearMonth[] {
  return sortBy([...new Set(requiredMonths)]).flatMap(
    (month, index, months) => {
      const nextMonth = months[index + 1] ?? Infinity;
      return nextMonth - month > MAX_GAP_MONTH_COUNT
        ? month
        : range(month, nextMonth);
    }
  );
}

export interface MonthSelectionProps {
  /** Ascending, and not always consecutive. */
  months: readonly YearMonth[];
  /** One of `months`. */
  month: YearMonth;
  onMonthChange(month: YearMonth): void;
}
