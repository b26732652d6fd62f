import memoize from 'lodash/memoize';
import once from 'lodash/once';

import { addDays, getUtcOffsetMs, type LocalDate } from '../lib/date';
import { METERS_PER_FOOT, METERS_PER_MILE } from '../lib/geo';
import type { DeviceLocale } from '../ports';
import { resolveFormatTag, type Language } from './language';

const DATE_STYLES = {
  /** May 2026 */
  monthYear: { year: 'numeric', month: 'long' },
  /** May */
  month: { month: 'short' },
  /** September */
  monthName: { month: 'long' },
  /** 2026, 2026年 */
  year: { year: 'numeric' },
  /** 4, 4日 */
  day: { day: 'numeric' },
  /** May 4 */
  monthDay: { month: 'short', day: 'numeric' },
  /** May 4, 2026 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Monday, May 4 */
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Monday, May 4, 2026 */
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  /** Mon */
  weekday: { weekday: 'short' },
  /** Monday, 月曜日 */
  longWeekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY = '2023-01-01';
const METRIC_UNITS = [
  { symbol: 'm', meters: 1 },
  { symbol: 'km', meters: 1000 },
];
const IMPERIAL_UNITS = [
  { symbol: 'ft', meters: METERS_PER_FOOT },
  { symbol: 'mi', meters: METERS_PER_MILE },
];

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats in `language`, with the field order, clock and units of the phone's region. */
export function createFormatter(language: Language, locale: DeviceLocale) {
  const tag = resolveFormatTag(language, locale);
  const [shortUnit, distanceUnit] = locale.usesMetricUnits
    ? METRIC_UNITS
    : IMPERIAL_UNITS;
  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(tag, {
      timeZone: 'UTC',
      calendar: 'gregory',
      ...options,
    });
  const getDateFormat = memoize((style: DateStyle) => {
    const options: Intl.DateTimeFormatOptions = DATE_STYLES[style];
    // Japanese dates abbreviate the weekday: 5月4日(月).
    return createDateFormat(
      language === 'ja' && options.weekday && options.day
        ? { ...options, weekday: 'short' }
        : options
    );
  });
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
  };
  const getTimeFormat = once(() => createDateFormat(timeOptions));
  const numberFormat = new Intl.NumberFormat(tag, { maximumFractionDigits: 1 });

  function formatDate(localDate: LocalDate, style: DateStyle = 'date'): string {
    return getDateFormat(style).format(Date.parse(localDate));
  }

  /** Omits the fields that both dates share: "May 2 – 6, 2026", "2 – 6 May", "5月2日〜6日". */
  function formatDateRange(
    startDate: LocalDate,
    endDate: LocalDate,
    style: 'monthDay' | 'date' = 'date'
  ): string {
    if (startDate === endDate) return formatDate(startDate, style);
    const joinDates = (startStyle: DateStyle, endStyle: DateStyle) =>
      formatDate(startDate, startStyle) +
      (language === 'ja' ? '〜' : ' – ') +
      formatDate(endDate, endStyle);
    if (startDate.slice(0, 4) !== endDate.slice(0, 4))
      return joinDates(style, style);

    const partialStyle =
      startDate.slice(0, 7) === endDate.slice(0, 7) ? 'day' : 'monthDay';
    if (language === 'ja') return joinDates(style, partialStyle);
    const isDayFirst = /^\d/.test(formatDate(startDate, 'monthDay'));
    if (isDayFirst) return joinDates(partialStyle, style);
    const range = joinDates('monthDay', partialStyle);
    return style === 'date'
      ? `${range}, ${formatDate(endDate, 'year')}`
      : range;
  }

  /** Meters or feet. */
  function formatAltitude(meters: number): string {
    // Adding 0 turns -0 into 0.
    return `${numberFormat.format(Math.round(meters / shortUnit.meters) + 0)} ${shortUnit.symbol}`;
  }

  return {
    formatDate,
    formatDateRange,
    formatAltitude,
    formatNumber: (value: number) => numberFormat.format(value),
    /** `weekday` 0 is Sunday. */
    formatWeekday: (weekday: number) =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekday'),
    /** The time of day in zone `tzId`. */
    formatTime: (utcMs: number, tzId: string) =>
      getTimeFormat().format(utcMs + getUtcOffsetMs(utcMs, tzId)),
    /** The date and time in the phone's own zone. */
    formatTimestamp: (utcMs: number) =>
      new Date(utcMs).toLocaleString(tag, {
        ...DATE_STYLES.monthDay,
        ...timeOptions,
      }),
    formatDistance: (meters: number) =>
      meters < 1000 * shortUnit.meters
        ? formatAltitude(meters)
        : `${numberFormat.format(meters / distanceUnit.meters)} ${distanceUnit.symbol}`,
    distanceUnit,
  };
}
