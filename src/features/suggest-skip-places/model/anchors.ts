import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';

import { isWeekend } from '@/shared/lib/date';
import { getSeparationKm } from '@/shared/lib/geo';
import type { SlicedTask } from '@/shared/lib/task';

import {
  countStays,
  countWeeks,
  getSpanDays,
  getWeekShare,
  splitPeriods,
} from './day-sets';
import type { PhotoHabits } from './photo-habits';
import { MAX_GAP_DAYS, MIN_WEEK_COUNT } from './residences';
import { getMedianPosition } from './statistics';
import type { Anchor, Cluster } from './types';

export const MIN_ANCHOR_SEPARATION_KM = 4;
export const MAX_COMMUTE_KM = 100;
const MIN_REMOTE_WEEK_SHARE = 0.6;
const MIN_REMOTE_SPAN_DAYS = 180;

/** Log-likelihood ratios of a workplace against a place visited on any day of the week. */
const WEEKDAY_SCORE = Math.log(0.97 / (5 / 7));
const WEEKEND_SCORE = Math.log(0.03 / (2 / 7));
const MIN_WORK_SCORE = 2;

const WEEK_SHARE_SCORE = 12;
const LOW_VOLUME_SCORE = 3;
const HIGH_VOLUME_SCORE = -2;
const NEARBY_KM = 20;
const NEARBY_SCORE = 3;
const MIN_ROUTINE_SCORE = 5;

function getWorkScore(days: number[]): number {
  return sumBy(days, (day) => (isWeekend(day) ? WEEKEND_SCORE : WEEKDAY_SCORE));
}

/** True when so few of `days` are on weekends that chance does not explain it. */
export function hasWorkweekPattern(days: number[]): boolean {
  return getWorkScore(days) >= MIN_WORK_SCORE;
}

function getVolumeScore(
  days: number[],
  { ordinaryPhotoCount, totalsByDay }: PhotoHabits
): number {
  if (ordinaryPhotoCount === null) return 0;
  const highVolumeShare = meanBy(days, (day) =>
    Number((totalsByDay.get(day)?.photoCount ?? 0) > ordinaryPhotoCount)
  );
  if (highVolumeShare < 1 / 3) return LOW_VOLUME_SCORE;
  return highVolumeShare > 2 / 3 ? HIGH_VOLUME_SCORE : 0;
}

/** Frequent, nearby, weekday-only and low-volume visits distinguish routine from a favorite day trip. */
function isRoutinePeriod(
  days: number[],
  distanceKm: number,
  minWeekShare: number,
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
    getVolumeScore(days, habits) +
    (distanceKm <= NEARBY_KM ? NEARBY_SCORE : 0);
  return weekShare >= minWeekShare && score >= MIN_ROUTINE_SCORE;
}

/** Finds the routinely visited `clusters` apart from `knownAnchors`, of which the first is the home. */
export function* findAnchors(
  clusters: readonly Cluster[],
  knownAnchors: readonly Anchor[],
  minWeekShare: number,
  habits: PhotoHabits
): SlicedTask<Anchor[]> {
  const anchors = [...knownAnchors];
  for (const cluster of clusters) {
    const { days, visits } = cluster;
    if (days.length < MIN_WEEK_COUNT) continue;
    yield;
    const distancesKm = anchors.map((anchor) =>
      getSeparationKm(cluster, anchor)
    );
    if (Math.min(...distancesKm) < MIN_ANCHOR_SEPARATION_KM) continue;
    const periods = splitPeriods(
      days,
      (gap) => gap.lastDay - gap.firstDay >= MAX_GAP_DAYS
    );
    if (
      [days, ...periods].some((period) =>
        isRoutinePeriod(period, distancesKm[0], minWeekShare, habits)
      )
    ) {
      const role = hasWorkweekPattern(days) ? 'work' : 'other';
      anchors.push({ ...getMedianPosition(visits), role });
    }
  }
  return anchors.slice(knownAnchors.length);
}
