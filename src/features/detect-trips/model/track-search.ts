import type { LocatedPhoto } from '@/entities/photo/index.domain';
import { getSeparationKm } from '@/shared/lib/geo';

/** Covers rounding in the triangle inequality. */
const RADIUS_MARGIN_KM = 0.001;

export type SearchDirection = -1 | 1;

/** Bounds of consecutive photos, relative to the origin of a search. Exact for a single photo. */
export interface TrackBounds {
  minDistanceKm: number;
  maxDistanceKm: number;
  maxIntervalMs: number;
  maxAltitudeM: number;
}

/** Must be true for the bounds of a block whenever it is true for one photo of that block. */
type TrackPredicate = (bounds: TrackBounds) => boolean;

/** Advances to the next photo that satisfies `predicate`. Returns null when none is left. */
type TrackCursor = (predicate: TrackPredicate) => TrackBounds | null;

/** Origins must come in capture order. */
export type OpenTrackCursor = (
  origin: LocatedPhoto,
  direction: SearchDirection
) => TrackCursor;

/** A bounding circle of 2^level consecutive photos. */
interface Block {
  center: LocatedPhoto;
  radiusKm: number;
  maxAltitudeM: number;
}

/**
 * Searches the photos taken `minIntervalMs` to `maxIntervalMs` from an origin, nearest in time
 * first. A lazily built binary tree of bounding circles lets a cursor skip whole blocks, so passing
 * a time-lapse takes logarithmic time.
 */
export function createTrackSearch(
  photos: readonly LocatedPhoto[],
  minIntervalMs: number,
  maxIntervalMs: number
): OpenTrackCursor {
  const lastIndex = photos.length - 1;
  const blocksByMiddleIndex = new Map<number, Block>();

  function getBlock(start: number, level: number): Block {
    if (level === 0) {
      const center = photos[start];
      return { center, radiusKm: 0, maxAltitudeM: center.altitude ?? 0 };
    }
    const middle = start + (1 << (level - 1));
    if (middle > lastIndex) return getBlock(start, level - 1);
    let block = blocksByMiddleIndex.get(middle);
    if (block === undefined) {
      const center = photos[middle];
      const left = getBlock(start, level - 1);
      const right = getBlock(middle, level - 1);
      block = {
        center,
        radiusKm:
          Math.max(
            getSeparationKm(center, left.center) + left.radiusKm,
            getSeparationKm(center, right.center) + right.radiusKm
          ) + RADIUS_MARGIN_KM,
        maxAltitudeM: Math.max(left.maxAltitudeM, right.maxAltitudeM),
      };
      blocksByMiddleIndex.set(middle, block);
    }
    return block;
  }

  let earlierIndex = -1;
  let laterIndex = 0;

  return function openCursor(origin, direction) {
    const { takenAtMs } = origin;
    while (photos[earlierIndex + 1].takenAtMs <= takenAtMs - minIntervalMs)
      earlierIndex++;
    while (
      laterIndex <= lastIndex &&
      photos[laterIndex].takenAtMs < takenAtMs + minIntervalMs
    )
      laterIndex++;
    let index = direction > 0 ? laterIndex : earlierIndex;

    function getIntervalMs(photoIndex: number): number {
      return (photos[photoIndex].takenAtMs - takenAtMs) * direction;
    }

    return function findNext(predicate) {
      let level = 0;
      while (
        index >= 0 &&
        index <= lastIndex &&
        getIntervalMs(index) <= maxIntervalMs
      ) {
        const start = (index >> level) << level;
        const farIndex =
          direction > 0 ? Math.min(start + (1 << level) - 1, lastIndex) : start;
        const { center, radiusKm, maxAltitudeM } = getBlock(start, level);
        const distanceKm = getSeparationKm(origin, center);
        const bounds = {
          minDistanceKm: distanceKm - radiusKm,
          maxDistanceKm: distanceKm + radiusKm,
          maxIntervalMs: getIntervalMs(farIndex),
          maxAltitudeM,
        };
        if (predicate(bounds)) {
          if (level === 0) {
            index += direction;
            return bounds;
          }
          level--;
        } else {
          index = farIndex + direction;
          const isPastParent = index >> (level + 1) !== start >> (level + 1);
          if (isPastParent) level++;
        }
      }
      return null;
    };
  };
}
