import { isWeekend } from '@/shared/lib/date';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import { getEveningDays } from './clusters';
import { sortDistinctDays } from './day-sets';
import type { Cluster, DayRange, Residence } from './types';

/** A photo day is evidence for the days since the previous one, up to a week. */
const MAX_EVIDENCE_DAYS = 7;
/** Weekends and evenings distinguish a home from a workplace. */
const WEEKEND_WEIGHT = 2;
const EVENING_WEIGHT = 1;
/** The evidence of three full weeks of daytime photos. */
const MOVE_PENALTY = 3 * MAX_EVIDENCE_DAYS * (1 + WEEKEND_WEIGHT);

interface Path extends Residence {
  score: number;
  previous: Path | null;
}

function* weighDays(
  areas: readonly Cluster[]
): SlicedTask<Map<number, { area: Cluster; weight: number }[]>> {
  const evidenceByDay = new Map<number, { area: Cluster; weight: number }[]>();
  for (const area of areas) {
    let previousDay = -Infinity;
    let previousWeekendDay = -Infinity;
    let previousEveningDay = -Infinity;
    const eveningDays = getEveningDays(area);
    for (const day of area.days) {
      let weight = Math.min(day - previousDay, MAX_EVIDENCE_DAYS);
      previousDay = day;
      if (isWeekend(day)) {
        weight +=
          WEEKEND_WEIGHT *
          Math.min(day - previousWeekendDay, MAX_EVIDENCE_DAYS);
        previousWeekendDay = day;
      }
      if (eveningDays.has(day)) {
        weight +=
          EVENING_WEIGHT *
          Math.min(day - previousEveningDay, MAX_EVIDENCE_DAYS);
        previousEveningDay = day;
      }
      const evidence = evidenceByDay.get(day) ?? [];
      evidence.push({ area, weight });
      evidenceByDay.set(day, evidence);
    }
    yield;
  }
  return evidenceByDay;
}

/** Finds the sequence of areas that explains the most time with the fewest moves (Viterbi). */
export function* segmentTimeline(
  areas: readonly Cluster[]
): SlicedTask<Residence[]> {
  const evidenceByDay = yield* weighDays(areas);
  const days = sortDistinctDays([...evidenceByDay.keys()]);
  const pathsByArea = new Map<Cluster, Path>();
  let bestPath = null as Path | null;

  function extendPath(area: Cluster, day: number, weight: number): Path {
    const stay = pathsByArea.get(area);
    const moveScore = Math.max((bestPath?.score ?? 0) - MOVE_PENALTY, 0);
    if (stay && stay.score >= moveScore)
      return { ...stay, lastDay: day, score: stay.score + weight };
    const previous = moveScore > 0 ? bestPath : null;
    return {
      area,
      firstDay: day,
      lastDay: day,
      score: moveScore + weight,
      previous,
    };
  }

  yield* forEachChunk(days.length, (start, end) => {
    for (const day of days.slice(start, end)) {
      for (const { area, weight } of evidenceByDay.get(day) ?? []) {
        const path = extendPath(area, day, weight);
        pathsByArea.set(area, path);
        if (bestPath === null || path.score > bestPath.score) bestPath = path;
      }
    }
  });

  const segments: Residence[] = [];
  for (let path = bestPath; path; path = path.previous) segments.unshift(path);
  return segments;
}

/** Joins consecutive segments of one area, and extends each to its neighbors or to `range`. */
export function fillTimeline(
  segments: readonly Residence[],
  range: DayRange
): Residence[] {
  const joined: Residence[] = [];
  for (const { area, firstDay, lastDay } of segments) {
    const previous = joined.at(-1);
    if (previous?.area === area) previous.lastDay = lastDay;
    else joined.push({ area, firstDay, lastDay });
  }
  return joined.map(({ area, firstDay, lastDay }, index) => ({
    area,
    firstDay:
      index === 0
        ? range.firstDay
        : Math.min(firstDay, joined[index - 1].lastDay + 1),
    lastDay:
      index === joined.length - 1
        ? range.lastDay
        : Math.max(lastDay, joined[index + 1].firstDay - 1),
  }));
}
