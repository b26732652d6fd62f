import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';

import { isWeekend } from '@/shared/lib/date';
import { type Coordinates, getDistanceKm } from '@/shared/lib/geo';
import type { SlicedTask } from '@/shared/lib/task';

import {
  countWeeks,
  getSpanDays,
  getWeekShare,
  splitPeriods,
} from './day-sets';
import type { PhotoHabits } from './photo-habits';
import { MAX_GAP_DAYS, MIN_WEEK_COUNT } from './residences';
import { getMedianPosition } from './statistics';
import type { Anchor, Cluster } from './types';

const MIN_ANCHOR_SEPARATION_KM = 4;
const MAX_COMMUTE_KM = 100;
const MIN_WEEK_SHARE = 0.1;
const MIN_REMOTE_WEEK_SHARE = 0.6;
const MIN_REMOTE_SPAN_DAYS = 180;

/** Log-likelihood ratios of a workplace against a place visited on any day of the week. */
const WEEKDAY_SCORE = Math.log(0.97 / (5 / 7));
const WEEKEND_SCORE = Math.log(0.03 / (2 / 7));
const MIN_WORK_SCORE = 2;

const WEEK_SHARE_SCORE = 12;
const LOW_VOLUME_SCORE = 3;
const HIGH_VOLUME_SCORE = -2;
const MIN_ROUTINE_SCORE = 5;

function getWorkScore(days: number[]): number {
  return sumBy(days, (day) => (isWeekend(day) ? WEEKEND_SCORE : WEEKDAY_SCORE));
}

function getVolumeScore(
  days: number[],
  { highVolumeDays }: PhotoHabits
): number {
  if (highVolumeDays === null) return 0;
  const highVolumeShare = meanBy(days, (day) =>
    Number(highVolumeDays.has(day))
  );
  if (highVolumeShare < 1 / 3) return LOW_VOLUME_SCORE;
  return highVolumeShare > 2 / 3 ? HIGH_VOLUME_SCORE : 0;
}

/** Counts stays, which end on a day without a photo there. */
function countStays(days: number[]): number {
  return splitPeriods(days, (gap) => gap.lastDay >= gap.firstDay).length;
}

/** Frequent, weekday-only and low-volume visits distinguish routine from a favorite day trip. */
function isRoutinePeriod(
  days: number[],
  distanceKm: number,
  habits: PhotoHabits
): boolean {
  if (Math.min(countWeeks(days), countStays(days)) < MIN_WEEK_COUNT)
    return false;
  const weekShare = getWeekShare(days, habits.allDays);
  if (distanceKm > MAX_COMMUTE_KM)
    return (
      weekShare >= MIN_REMOTE_WEEK_SHARE &&
      getSpanDays(days) >= MIN_REMOTE_SPAN_DAYS
    );
  const score =
    weekShare * WEEK_SHARE_SCORE +
    Math.max(getWorkScore(days), 0) +
    getVolumeScore(days, habits);
  return weekShare >= MIN_WEEK_SHARE && score >= MIN_ROUTINE_SCORE;
}

/** Returns `home`, then the other places that the user visits routinely. */
export function* findAnchors(
  home: Coordinates,
  neighborhoods: readonly Cluster[],
  habits: PhotoHabits
): SlicedTask<Anchor[]> {
  const anchors: Anchor[] = [{ lat: home.lat, lon: home.lon, role: 'home' }];
  for (const { lat, lon, days, visits } of neighborhoods) {
    if (days.length < MIN_WEEK_COUNT) continue;
    yield;
    const distancesKm = anchors.map((anchor) =>
      getDistanceKm(lat, lon, anchor.lat, anchor.lon)
    );
    if (Math.min(...distancesKm) < MIN_ANCHOR_SEPARATION_KM) continue;
    const periods = splitPeriods(
      days,
      (gap) => gap.lastDay - gap.firstDay >= MAX_GAP_DAYS
    );
    if (
      [days, ...periods].some((period) =>
        isRoutinePeriod(period, distancesKm[0], habits)
      )
    ) {
      const role = getWorkScore(days) >= MIN_WORK_SCORE ? 'work' : 'other';
      anchors.push({ ...getMedianPosition(visits), role });
    }
  }
  return anchors;
}
