import range from 'lodash/range';

import type { SkipPlaceFields } from '@/entities/skip-place/index.domain';
import {
  addDays,
  fromEpochDay,
  MINUTE_MS,
  toEpochDay,
  type LocalDate,
} from '@/shared/lib/date';
import { getDistanceKm } from '@/shared/lib/geo';

import { hashToFraction, hashToIndex } from './hash';
import type { Stop } from './stop';

const FIRST_DATE = '2024-01-01';
const LAST_DATE = '2026-12-31';
const HOME = { lat: 35.6437, lon: 139.6531, altitude: 38 };
const WORK = { lat: 35.6826, lon: 139.7622, altitude: 5 };
const NO_LOCATION = { lat: null, lon: null, altitude: null };
/** The days before and after a stop farther than this from home are spent in transit. */
const LONG_HAUL_KM = 2000;
const MAX_DELAY_MINUTES = 40;

export const SAMPLE_HOME = {
  homeCountry: 'JP',
  homeRegion: 'JP-13',
  skipPlaces: Object.entries({ Home: HOME, Work: WORK }).map(
    ([label, { lat, lon }]): SkipPlaceFields => ({
      type: 'point',
      label,
      lat,
      lon,
      radiusM: 500,
      validFrom: null,
      validTo: null,
    })
  ),
};

interface Routine extends Pick<Stop, 'overrides'> {
  /** Earliest start in Japan Standard Time. Unique per routine. */
  time: string;
  /** Probability of occurring on a day without travel. */
  dailyRate: number;
  maxCount: number;
  isAtWork?: boolean;
}

const ROUTINES: Routine[] = [
  { time: '07:30', dailyRate: 0.27, maxCount: 4 },
  { time: '12:10', dailyRate: 0.22, maxCount: 2, isAtWork: true },
  { time: '15:00', dailyRate: 0.04, maxCount: 2, overrides: NO_LOCATION },
  {
    time: '19:00',
    dailyRate: 0.05,
    maxCount: 1,
    overrides: { mediaSubtype: 'video' },
  },
  {
    time: '20:00',
    dailyRate: 0.004,
    maxCount: 1,
    overrides: { isHidden: true },
  },
  {
    time: '21:00',
    dailyRate: 0.09,
    maxCount: 2,
    overrides: { ...NO_LOCATION, mediaSubtype: 'screenshot' },
  },
  {
    time: '22:00',
    dailyRate: 0.01,
    maxCount: 1,
    overrides: { ...NO_LOCATION, mediaSubtype: 'screenRecording' },
  },
];

function isScheduled(routine: Routine, localDate: LocalDate): boolean {
  const isWeekend = [0, 6].includes(new Date(localDate).getUTCDay());
  if (routine.isAtWork && isWeekend) return false;
  return hashToFraction(`${localDate}/${routine.time}`) < routine.dailyRate;
}

function createStop(routine: Routine, localDate: LocalDate): Stop {
  const time = `${localDate}T${routine.time}+09:00`;
  const delayMinutes = hashToIndex(`${time}/delay`, MAX_DELAY_MINUTES);
  const photoCount = 1 + hashToIndex(`${time}/count`, routine.maxCount);
  return {
    ...(routine.isAtWork ? WORK : HOME),
    localDate,
    startMs: Date.parse(time) + delayMinutes * MINUTE_MS,
    imageSelectors: [`${routine.isAtWork ? 'work' : 'home'}*${photoCount}`],
    overrides: routine.overrides,
  };
}

function getTravelDates(stop: Stop): LocalDate[] {
  const dayOffsets =
    getDistanceKm(HOME.lat, HOME.lon, stop.lat, stop.lon) > LONG_HAUL_KM
      ? [-1, 0, 1]
      : [0];
  return dayOffsets.map((dayOffset) => addDays(stop.localDate, dayOffset));
}

/** Stops at home and at work, on the dates that `tripStops` leave free. */
export function createEverydayStops(tripStops: readonly Stop[]): Stop[] {
  const travelDates = new Set(tripStops.flatMap(getTravelDates));
  return range(toEpochDay(FIRST_DATE), toEpochDay(LAST_DATE) + 1)
    .map(fromEpochDay)
    .filter((localDate) => !travelDates.has(localDate))
    .flatMap((localDate) =>
      ROUTINES.filter((routine) => isScheduled(routine, localDate)).map(
        (routine) => createStop(routine, localDate)
      )
    );
}
