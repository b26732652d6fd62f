import { isWithinKm } from '@/shared/lib/geo';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import { MAX_GAP_MS } from './grouping';
import type { PhotoGroup } from './types';

const BORDER_RUN_RADIUS_KM = 2;
const RUNS_PER_STEP = 2000;

function isContinuous(earlier: PhotoGroup, later: PhotoGroup): boolean {
  const lastPhoto = earlier.photos[earlier.photos.length - 1];
  return (
    earlier.kind === 'domestic' &&
    later.kind === 'domestic' &&
    later.photos[0].takenAtMs - lastPhoto.takenAtMs <= MAX_GAP_MS
  );
}

function* isAlongBorder(
  before: PhotoGroup,
  { photos }: PhotoGroup,
  after: PhotoGroup
): SlicedTask<boolean> {
  const exit = before.photos[before.photos.length - 1];
  const entry = after.photos[0];
  let isNear = true;
  yield* forEachChunk(photos.length, (start, end) => {
    for (let index = start; isNear && index < end; index++) {
      isNear =
        isWithinKm(photos[index], exit, BORDER_RUN_RADIUS_KM) ||
        isWithinKm(photos[index], entry, BORDER_RUN_RADIUS_KM);
    }
  });
  return isNear;
}

/**
 * Merges domestic runs A, B, A into the first A, which is mutated, when B stays at the border. It is
 * a single pass: a merged run can be the next A, but never a B.
 */
export function* mergeBorderRuns(
  runs: readonly PhotoGroup[]
): SlicedTask<PhotoGroup[]> {
  const groups: PhotoGroup[] = [];
  let mergedRun: PhotoGroup | undefined;
  for (const [index, run] of runs.entries()) {
    if (index % RUNS_PER_STEP === 0) yield;
    const before = groups.at(-2);
    const middle = groups[groups.length - 1];
    if (
      before?.groupingKey === run.groupingKey &&
      middle !== mergedRun &&
      isContinuous(before, middle) &&
      isContinuous(middle, run) &&
      (yield* isAlongBorder(before, middle, run))
    ) {
      groups.pop();
      mergedRun = before;
      for (const photo of middle.photos.concat(run.photos))
        before.photos.push(photo);
    } else {
      groups.push(run);
    }
  }
  return groups;
}
