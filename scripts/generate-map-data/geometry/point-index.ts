import { around } from 'geokdbush';
import KDBush from 'kdbush';

import {
  type Coordinates,
  getDistanceKm,
  KM_PER_DEGREE,
} from '@/shared/lib/geo';

import { getLonScale } from './paths';

export interface PointIndex<Item> {
  /** Nearest first. */
  findNearest(
    center: Coordinates,
    maxCount?: number,
    radiusKm?: number
  ): Item[];
}

export interface OffsetKm {
  east: number;
  north: number;
}

/** For short distances. */
export function getOffsetKm(from: Coordinates, to: Coordinates): OffsetKm {
  return {
    east:
      (to.lon - from.lon) *
      KM_PER_DEGREE *
      getLonScale((from.lat + to.lat) / 2),
    north: (to.lat - from.lat) * KM_PER_DEGREE,
  };
}

export function measureKm(from: Coordinates, to: Coordinates): number {
  return getDistanceKm(from.lat, from.lon, to.lat, to.lon);
}

export function createPointIndex<Item extends Coordinates>(
  items: readonly Item[]
): PointIndex<Item> {
  const index = new KDBush(items.length);
  for (const { lat, lon } of items) index.add(lon, lat);
  index.finish();
  return {
    findNearest: ({ lat, lon }, maxCount = 1, radiusKm = Infinity) =>
      around(index, lon, lat, maxCount, radiusKm).map((id) => items[id]),
  };
}
