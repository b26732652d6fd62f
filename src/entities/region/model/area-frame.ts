import {
  getDiagonalKm,
  KM_PER_DEGREE,
  mergeBounds,
  normalizeBounds,
  RADIANS_PER_DEGREE,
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

function getKmPerLongitude({ south, north }: Bounds): number {
  return KM_PER_DEGREE * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
}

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

function growToMinimumSize(frame: Bounds): Bounds {
  const { west, south, east, north } = frame;
  const lonMargin =
    Math.max(MIN_FRAME_KM / getKmPerLongitude(frame) - (east - west), 0) / 2;
  const latMargin =
    Math.max(MIN_FRAME_KM / KM_PER_DEGREE - (north - south), 0) / 2;
  return normalizeBounds({
    west: west - Math.min(lonMargin, 180),
    south: south - latMargin,
    east: east + lonMargin,
    north: north + latMargin,
  });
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
    if (neighbors.length === 0) return growToMinimumSize(frame);
    neighbors.forEach((landmass) => landmasses.delete(landmass));
    frame = mergeBounds([frame, ...neighbors]);
  }
}
