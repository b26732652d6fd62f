import { isWeekend } from '@/shared/lib/date';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import { sortDistinctDays } from './day-sets';
import type { DayRange, DaySet, Residence } from './types';

/** A photo day is evidence for the days since the previous one, up to a week. */
const MAX_EVIDENCE_DAYS = 7;
/** Weekends distinguish a home from a workplace. */
const WEEKEND_WEIGHT = 2;
/** The evidence of three full weeks. */
const MOVE_PENALTY = 3 * MAX_EVIDENCE_DAYS * (1 + WEEKEND_WEIGHT);

interface Path<Area> extends Residence<Area> {
  score: number;
  previous: Path<Area> | null;
}

function* weighDays<Area extends DaySet>(
  areas: readonly Area[]
): SlicedTask<Map<number, { area: Area; weight: number }[]>> {
  const evidenceByDay = new Map<number, { area: Area; weight: number }[]>();
  for (const area of areas) {
    let previousDay = -Infinity;
    let previousWeekendDay = -Infinity;
    for (const day of area.days) {
      let weight = Math.min(day - previousDay, MAX_EVIDENCE_DAYS);
      previousDay = day;
      if (isWeekend(day)) {
        weight +=
          WEEKEND_WEIGHT *
          Math.min(day - previousWeekendDay, MAX_EVIDENCE_DAYS);
        previousWeekendDay = day;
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
export function* segmentTimeline<Area extends DaySet>(
  areas: readonly Area[]
): SlicedTask<Residence<Area>[]> {
  const evidenceByDay = yield* weighDays(areas);
  const days = sortDistinctDays([...evidenceByDay.keys()]);
  const pathsByArea = new Map<Area, Path<Area>>();
  let bestPath = null as Path<Area> | null;

  function extendPath(area: Area, day: number, weight: number): Path<Area> {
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

  const segments: Residence<Area>[] = [];
  for (let path = bestPath; path; path = path.previous) segments.unshift(path);
  return segments;
}

/** Joins consecutive segments of one area, and extends each to its neighbors or to `range`. */
export function fillTimeline<Area>(
  segments: readonly Residence<Area>[],
  range: DayRange
): Residence<Area>[] {
  const joined: Residence<Area>[] = [];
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
