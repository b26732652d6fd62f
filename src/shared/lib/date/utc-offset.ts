import { formatInTimeZone } from 'date-fns-tz';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { resolveZoneId } from './zone-id';

/** No zone changes its offset and reverts the change within this interval. */
const SAMPLE_INTERVAL_MS = 7 * DAY_MS;

/** An interval with at most one offset transition. */
interface OffsetInterval {
  startOffsetMs: number;
  endOffsetMs: number;
  transitionMs: number;
}

const intervalsByZone = new Map<string, Map<number, OffsetInterval>>();

function readOffsetMs(utcMs: number, tzId: string): number {
  // The `xxx` token is derived from the instant. `getTimezoneOffset` and the date tokens pass
  // through the phone's zone and can be wrong near that zone's daylight saving changes.
  const offset = formatInTimeZone(utcMs, resolveZoneId(tzId), 'xxx');
  const magnitudeMs =
    Number(offset.slice(1, 3)) * HOUR_MS +
    Number(offset.slice(4, 6)) * MINUTE_MS;
  return offset.startsWith('-') ? -magnitudeMs : magnitudeMs;
}

function readInterval(
  intervals: Map<number, OffsetInterval>,
  intervalIndex: number,
  tzId: string
): OffsetInterval {
  let lowMs = intervalIndex * SAMPLE_INTERVAL_MS;
  let highMs = lowMs + SAMPLE_INTERVAL_MS;
  const startOffsetMs =
    intervals.get(intervalIndex - 1)?.endOffsetMs ?? readOffsetMs(lowMs, tzId);
  const endOffsetMs =
    intervals.get(intervalIndex + 1)?.startOffsetMs ??
    readOffsetMs(highMs, tzId);
  while (startOffsetMs !== endOffsetMs && highMs - lowMs > 1000) {
    const middleMs = Math.floor((lowMs + highMs) / 2000) * 1000;
    if (readOffsetMs(middleMs, tzId) === startOffsetMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return { startOffsetMs, endOffsetMs, transitionMs: highMs };
}

/** Local time minus UTC in zone `tzId` at `utcMs`. */
export function getUtcOffsetMs(utcMs: number, tzId: string): number {
  let intervals = intervalsByZone.get(tzId);
  if (intervals === undefined) {
    intervals = new Map();
    intervalsByZone.set(tzId, intervals);
  }
  const intervalIndex = Math.floor(utcMs / SAMPLE_INTERVAL_MS);
  let interval = intervals.get(intervalIndex);
  if (interval === undefined) {
    interval = readInterval(intervals, intervalIndex, tzId);
    intervals.set(intervalIndex, interval);
  }
  return utcMs < interval.transitionMs
    ? interval.startOffsetMs
    : interval.endOffsetMs;
}
