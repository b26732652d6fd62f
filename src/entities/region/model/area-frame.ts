import {
  getDiagonalKm,
  getKmPerLongitude,
  growBounds,
  KM_PER_DEGREE,
  mergeBounds,
  wrapLongitude,
  type Bounds,
} from '@/shared/lib/geo';

import type { RegionIndex } from './types';

/** A landmass joins the frame across a gap of this many times its own diagonal, within the limits below. */
const GAP_PER_DIAGONAL = 2;
const MIN_GAP_KM = 5;
const MAX_GAP_KM = 150;
/** The outlines have too little detail for a smaller frame. */
const MIN_FRAME_KM = 20;

function getGapKm(first: Bounds, second: Bounds): number {
  const centerDelta = (first.west + first.east - second.west - second.east) / 2;
  const meanWidth = (first.east - first.west + second.east - second.west) / 2;
  const lonGap = Math.max(Math.abs(wrapLongitude(centerDelta)) - meanWidth, 0);
  const latGap = Math.max(
    first.south - second.north,
    second.south - first.north,
    0
  );
  return Math.hypot(lonGap * getKmPerLongitude(first), latGap * KM_PER_DEGREE);
}

function isNearFrame(landmass: Bounds, frame: Bounds): boolean {
  const gapKm = getGapKm(landmass, frame);
  return (
    gapKm <= MIN_GAP_KM ||
    (gapKm <= MAX_GAP_KM && gapKm <= GAP_PER_DIAGONAL * getDiagonalKm(landmass))
  );
}

/**
 * The part of the region or country `code` that a visit belongs to: `visitedBounds`, the land
 * there and the islands near it, without remote territory.
 */
export function getAreaFrame(
  regionIndex: RegionIndex,
  code: string,
  visitedBounds: Bounds
): Bounds {
  const landmasses = new Set(
    regionIndex.getOutline(code, 'medium').map(({ bounds }) => bounds)
  );
  let frame = visitedBounds;
  for (;;) {
    const neighbors = [...landmasses].filter((landmass) =>
      isNearFrame(landmass, frame)
    );
    if (neighbors.length === 0) return growBounds(frame, MIN_FRAME_KM);
    neighbors.forEach((landmass) => landmasses.delete(landmass));
    frame = mergeBounds([frame, ...neighbors]);
  }
}
