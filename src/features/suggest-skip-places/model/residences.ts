import difference from 'lodash/difference';
import sumBy from 'lodash/sumBy';

import type { SlicedTask } from '@/shared/lib/task';

import {
  countStays,
  countWeeks,
  getDayRange,
  getSpanDays,
  getWeekShare,
  sliceDays,
  splitPeriods,
} from './day-sets';
import { fillTimeline, segmentTimeline } from './timeline';
import type { Cluster, DayRange, Residence } from './types';

/** No place belongs to the routine with photos in fewer separate weeks. */
export const MIN_WEEK_COUNT = 7;
/** A longer time without a photo ends a period, so yearly visits never add up. */
export const MAX_GAP_DAYS = 110;

/** More weeks with photos only elsewhere end a period. */
const MAX_ABSENT_WEEKS = 6;
/** With more weeks of photos only elsewhere, the user did not live in the first or last home. */
const MAX_UNEXPLAINED_WEEKS = 26;
const MIN_LONG_WEEK_SHARE = 0.3;
const MIN_SHORT_WEEK_SHARE = 1 / 3;
/** The tolerated share of time away grows with each return, which marks a home. */
const BASE_AWAY_SHARE = 0.25;
const AWAY_SHARE_PER_RETURN = 0.025;
const MAX_AWAY_SHARE = 0.55;
/** Photo days elsewhere that are at most this far apart are one absence. */
const MAX_TRAVEL_GAP_DAYS = 3;
/** An absence of at most this span may be a daily commute. */
const WORKWEEK_DAYS = 5;
/** The user has no fixed home when homes explain at most this share of the weeks with photos. */
const MIN_SETTLED_SHARE = 1 / 3;
/** The same holds when the unexplained weeks are continuous travel, with this many photo days each. */
const NOMADIC_DAYS_PER_WEEK = 4.5;

/** The minimum spans, in days, of the current home, of a former home and of a long period. */
const SETTLED_SPANS = { current: 56, former: 100, long: 365 };
const NOMADIC_SPANS = { current: 120, former: 180, long: 730 };

type MinSpans = typeof SETTLED_SPANS;

function countWeeksIn(allDays: number[], firstDay: number, lastDay: number) {
  return countWeeks(sliceDays(allDays, { firstDay, lastDay }));
}

function getMaxAwayShare(returnCount: number): number {
  return Math.min(
    BASE_AWAY_SHARE + returnCount * AWAY_SHARE_PER_RETURN,
    MAX_AWAY_SHARE
  );
}

function isMostlyPresent(period: number[], allDays: number[]): boolean {
  // Few stays mean a photo on every day there, so the days without a photo are days away.
  const stayCount = countStays(period);
  if (
    stayCount < MIN_WEEK_COUNT &&
    1 - period.length / getSpanDays(period) > getMaxAwayShare(stayCount)
  )
    return false;
  const awayDays = difference(sliceDays(allDays, getDayRange(period)), period);
  const absences = splitPeriods(
    awayDays,
    (gap) =>
      gap.lastDay - gap.firstDay + 1 >= MAX_TRAVEL_GAP_DAYS ||
      sliceDays(period, gap).length > 0
  );
  const longAbsences = absences.filter(
    (absence) => getSpanDays(absence) > WORKWEEK_DAYS
  );
  return (
    sumBy(longAbsences, getSpanDays) / getSpanDays(period) <=
    getMaxAwayShare(absences.length)
  );
}

function isResidentPeriod(
  period: number[],
  allDays: number[],
  minSpans: MinSpans
): boolean {
  if (countWeeks(period) < MIN_WEEK_COUNT) return false;
  const spanDays = getSpanDays(period);
  const weekShare = getWeekShare(period, allDays);
  if (spanDays >= minSpans.long) return weekShare >= MIN_LONG_WEEK_SHARE;
  const { lastDay } = getDayRange(period);
  const isCurrent =
    countWeeksIn(allDays, lastDay + 1, Infinity) < MAX_ABSENT_WEEKS;
  return (
    spanDays >= (isCurrent ? minSpans.current : minSpans.former) &&
    weekShare >= MIN_SHORT_WEEK_SHARE &&
    isMostlyPresent(period, allDays)
  );
}

/** True for a run of frequent outings, during which a longer-lasting home has more weeks. */
function isSecondaryTo(
  period: Residence,
  others: readonly Residence[]
): boolean {
  const weekCount = countWeeks(sliceDays(period.area.days, period));
  return others.some(
    (other) =>
      other.lastDay - other.firstDay > period.lastDay - period.firstDay &&
      countWeeks(sliceDays(other.area.days, period)) > weekCount
  );
}

/** Trims each segment to the periods in which the user lived there, and drops those without one. */
function* confirmSegments(
  segments: readonly Residence[],
  allDays: number[],
  minSpans: MinSpans
): SlicedTask<Residence[]> {
  const isAbsence = ({ firstDay, lastDay }: DayRange) =>
    lastDay - firstDay >= MAX_GAP_DAYS ||
    (lastDay - firstDay > (MAX_ABSENT_WEEKS - 1) * 7 &&
      countWeeksIn(allDays, firstDay, lastDay) > MAX_ABSENT_WEEKS);
  const confirmed: Residence[] = [];
  for (const segment of segments) {
    const days = sliceDays(segment.area.days, segment);
    for (const period of splitPeriods(days, isAbsence)) {
      yield;
      if (isResidentPeriod(period, allDays, minSpans))
        confirmed.push({ area: segment.area, ...getDayRange(period) });
    }
  }
  return confirmed.filter((period) => !isSecondaryTo(period, confirmed));
}

function isNomadic(periods: readonly Residence[], allDays: number[]): boolean {
  const settledDays = periods.flatMap((period) => sliceDays(allDays, period));
  const unexplainedDays = difference(
    allDays,
    settledDays,
    ...new Set(periods.map((period) => period.area.days))
  );
  const unexplainedWeekCount = countWeeks(unexplainedDays);
  return (
    countWeeks(settledDays) <= MIN_SETTLED_SHARE * countWeeks(allDays) ||
    (unexplainedWeekCount >= MAX_UNEXPLAINED_WEEKS &&
      unexplainedDays.length >= NOMADIC_DAYS_PER_WEEK * unexplainedWeekCount)
  );
}

/** Removes each limit that is fewer than `maxWeekCount` photo weeks from its end of the library. */
function getOpenRange(
  { firstDay, lastDay }: DayRange,
  allDays: number[],
  maxWeekCount: number
): DayRange {
  return {
    firstDay:
      countWeeksIn(allDays, -Infinity, firstDay - 1) < maxWeekCount
        ? -Infinity
        : firstDay,
    lastDay:
      countWeeksIn(allDays, lastDay + 1, Infinity) < maxWeekCount
        ? Infinity
        : lastDay,
  };
}

/**
 * Finds in which of `areas` the user lived, in time order. `allDays` are the days with a photo in
 * any area. The current home has an infinite `lastDay`.
 */
export function* findResidences(
  areas: readonly Cluster[],
  allDays: number[]
): SlicedTask<Residence[]> {
  const segments = yield* segmentTimeline(
    areas.filter((area) => area.days.length >= MIN_WEEK_COUNT)
  );
  const periods = yield* confirmSegments(segments, allDays, SETTLED_SPANS);
  if (isNomadic(periods, allDays)) {
    const stays = yield* confirmSegments(periods, allDays, NOMADIC_SPANS);
    return stays.map((stay) => ({
      ...stay,
      ...getOpenRange(stay, allDays, MAX_ABSENT_WEEKS),
    }));
  }
  const { firstDay } = getDayRange(periods[0].area.days);
  const { lastDay } = getDayRange(periods[periods.length - 1].area.days);
  return fillTimeline(
    periods,
    getOpenRange({ firstDay, lastDay }, allDays, MAX_UNEXPLAINED_WEEKS)
  );
}
