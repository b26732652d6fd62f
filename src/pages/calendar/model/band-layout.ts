import type { Trip } from '@/entities/trip/index.domain';
import type { LocalDate } from '@/shared/lib/date';

import {
  countDays,
  getMonthDate,
  toYearMonth,
  type YearMonth,
} from './year-month';

export const DAYS_PER_WEEK = 7;
export const MAX_LANE_COUNT = 3;

/** One ground trip, or all flown-over trips of one country and date. */
type Band = Trip[];

/** The part of a band within one week row. */
export interface BandSegment {
  trips: Band;
  laneIndex: number;
  columnIndex: number;
  columnCount: number;
  /** False where the band continues from an earlier day. */
  hasStart: boolean;
  hasEnd: boolean;
}

/** A day with more bands than lanes. */
export interface BandOverflow {
  localDate: LocalDate;
  columnIndex: number;
  hiddenCount: number;
}

export interface WeekLayout {
  dates: LocalDate[];
  segments: BandSegment[];
  overflows: BandOverflow[];
  /** Includes one lane for the `overflows`. */
  laneCount: number;
}

export type TripsByMonth = ReadonlyMap<YearMonth, readonly Trip[]>;

/** A trip is listed under every month that it overlaps. */
export function groupTripsByMonth(trips: readonly Trip[]): TripsByMonth {
  const tripsByMonth = new Map<YearMonth, Trip[]>();
  for (const trip of trips) {
    const endMonth = toYearMonth(trip.endDate);
    for (let month = toYearMonth(trip.startDate); month <= endMonth; month++) {
      const monthTrips = tripsByMonth.get(month);
      if (monthTrips) monthTrips.push(trip);
      else tripsByMonth.set(month, [trip]);
    }
  }
  return tripsByMonth;
}

/** In order of priority for a lane: ground trips first, and of those the one that ends last. */
function createBands(trips: readonly Trip[]): Band[] {
  const bands = new Map<string, Band>();
  for (const trip of trips) {
    const key = trip.isFlownOver ? trip.groupingKey + trip.startDate : trip.id;
    const band = bands.get(key);
    if (band) band.push(trip);
    else bands.set(key, [trip]);
  }
  return [...bands.values()].sort(
    ([first], [second]) =>
      Number(first.isFlownOver) - Number(second.isFlownOver) ||
      Number(first.endDate < second.endDate) -
        Number(first.endDate > second.endDate)
  );
}

/** Extends the segments that continue on `localDate`, and gives each other band the first free lane. */
function appendDay(
  week: WeekLayout,
  bands: readonly Band[],
  localDate: LocalDate,
  columnIndex: number
): void {
  week.dates.push(localDate);
  let hiddenCount = 0;
  for (const trips of bands) {
    const { startDate, endDate } = trips[0];
    if (startDate > localDate || endDate < localDate) continue;

    const hasEnd = endDate === localDate;
    const openSegments = week.segments.filter(
      (segment) => segment.trips[0].endDate >= localDate
    );
    const segment = openSegments.find((open) => open.trips === trips);
    if (segment) {
      segment.columnCount++;
      segment.hasEnd = hasEnd;
    } else if (openSegments.length === MAX_LANE_COUNT) {
      hiddenCount++;
    } else {
      const usedLanes = openSegments.map((open) => open.laneIndex);
      let laneIndex = 0;
      while (usedLanes.includes(laneIndex)) laneIndex++;
      week.laneCount = Math.max(week.laneCount, laneIndex + 1);
      week.segments.push({
        trips,
        laneIndex,
        columnIndex,
        columnCount: 1,
        hasStart: startDate === localDate,
        hasEnd,
      });
    }
  }
  if (hiddenCount > 0) {
    week.overflows.push({ localDate, columnIndex, hiddenCount });
    week.laneCount = MAX_LANE_COUNT + 1;
  }
}

/** One entry per week row. `firstWeekday` 0 is Sunday. */
export function layOutMonth(
  month: YearMonth,
  trips: readonly Trip[],
  firstWeekday: number
): WeekLayout[] {
  const bands = createBands(trips);
  const weekday = new Date(getMonthDate(month)).getUTCDay();
  const firstColumnIndex = weekday - firstWeekday + DAYS_PER_WEEK;
  const dayCount = countDays(month);
  const weeks: WeekLayout[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const columnIndex = (firstColumnIndex + dayIndex) % DAYS_PER_WEEK;
    if (dayIndex === 0 || columnIndex === 0)
      weeks.push({ dates: [], segments: [], overflows: [], laneCount: 0 });
    const localDate = getMonthDate(month, dayIndex);
    appendDay(weeks[weeks.length - 1], bands, localDate, columnIndex);
  }
  return weeks;
}
