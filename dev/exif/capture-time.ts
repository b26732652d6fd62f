import { parseISO } from 'date-fns/parseISO';

import { DAY_MS, getUtcOffsetMs, HOUR_MS } from '@/shared/lib/date';

import type { ExifTags } from './exif-tags';

const DATE_TIME =
  /^(\d{4})\D(\d\d)\D(\d\d)[ T](\d\d:\d\d(?::\d\d)?)(?:\.(\d+))?\s*(Z|[+-]\d\d:?\d\d)?$/;
const UTC_OFFSET = /^(?:Z|[+-](?:0\d|1[0-4]):?[0-5]\d)$/;

/** Null for blank, zeroed and impossible dates. */
function parseTime(text: string | null, tagOffset: string | null) {
  const match = DATE_TIME.exec(text ?? '');
  if (!match) return null;
  const [, year, month, day, time, fraction = '0', inlineOffset] = match;
  const offset = [inlineOffset, tagOffset].find((value) =>
    UTC_OFFSET.test(value ?? '')
  );
  const timeMs = parseISO(
    `${year}-${month}-${day}T${time}.${fraction}${offset ?? 'Z'}`
  ).getTime();
  return Number.isNaN(timeMs)
    ? null
    : { timeMs, hasOffset: offset !== undefined };
}

/** A repeated or skipped wall time takes the offset from before the transition. */
function convertWallTimeToUtcMs(wallTimeMs: number, tzId: string): number {
  const offsetsMs = [-DAY_MS, DAY_MS].map((shiftMs) =>
    getUtcOffsetMs(wallTimeMs + shiftMs, tzId)
  );
  const validOffsetMs = offsetsMs.find(
    (offsetMs) => getUtcOffsetMs(wallTimeMs - offsetMs, tzId) === offsetMs
  );
  return wallTimeMs - (validOffsetMs ?? offsetsMs[0]);
}

function readGpsTimeMs({
  GPSDateStamp,
  GPSTimeStamp,
}: ExifTags): number | null {
  const midnight = parseTime(`${GPSDateStamp} 00:00:00`, 'Z');
  if (midnight === null || GPSTimeStamp === null) return null;
  return midnight.timeMs + Math.round(GPSTimeStamp * HOUR_MS);
}

/** The capture time in UTC. A time without an offset is local time in `tzId`. */
export function readCaptureTimeMs(tags: ExifTags, tzId: string): number | null {
  for (const suffix of ['Original', 'Digitized'] as const) {
    const text = tags[`DateTime${suffix}`];
    // OffsetTime belongs to DateTime, which an editor in another zone may have rewritten.
    const isUnedited = tags.DateTime === null || tags.DateTime === text;
    const time = parseTime(
      text,
      tags[`OffsetTime${suffix}`] ?? (isUnedited ? tags.OffsetTime : null)
    );
    if (time === null) continue;
    const subSeconds = Number(`0.${tags[`SubSecTime${suffix}`] ?? ''}`) || 0;
    const utcMs = time.hasOffset
      ? time.timeMs
      : convertWallTimeToUtcMs(time.timeMs, tzId);
    return utcMs + Math.round(subSeconds * 1000);
  }
  return readGpsTimeMs(tags);
}
