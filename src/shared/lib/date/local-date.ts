import { getUtcOffsetMs } from './utc-offset';
import { DAY_MS } from './durations';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

const datesByEpochDay = new Map<number, LocalDate>();

/** `epochDay` counts days from 1970-01-01. */
export function fromEpochDay(epochDay: number): LocalDate {
  let localDate = datesByEpochDay.get(epochDay);
  if (localDate === undefined) {
    localDate = new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
    datesByEpochDay.set(epochDay, localDate);
  }
  return localDate;
}

export function toEpochDay(localDate: LocalDate): number {
  return Date.parse(`${localDate}T00:00:00Z`) / DAY_MS;
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(localDate) + dayCount);
}

/** The date in zone `tzId` at `utcMs`. The phone's own zone has no effect. */
export function getLocalDate(utcMs: number, tzId: string): LocalDate {
  return fromEpochDay(
    Math.floor((utcMs + getUtcOffsetMs(utcMs, tzId)) / DAY_MS)
  );
}

/** Counts weeks, which start on Monday, from the week of 1970-01-01, a Thursday. */
export function toEpochWeek(epochDay: number): number {
  return Math.floor((epochDay + 3) / 7);
}

/** True on Saturday and Sunday. */
export function isWeekend(epochDay: number): boolean {
  return toEpochWeek(epochDay + 2) !== toEpochWeek(epochDay);
}
