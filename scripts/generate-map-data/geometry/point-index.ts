import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { type Coordinates, getDistanceKm } from '@/shared/lib/geo';

export interface PointIndex<Item> {
  /** Nearest first. */
  findNearest(
    center: Coordinates,
    maxCount?: number,
    radiusKm?: number,
    isIncluded?: (item: Item) => boolean
  ): Item[];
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
    findNearest: (
      { lat, lon },
      maxCount = 1,
      radiusKm = Infinity,
      isIncluded = () => true
    ) =>
      around(index, lon, lat, maxCount, radiusKm, (id) =>
        isIncluded(items[id])
      ).map((id) => items[id]),
  };
}
