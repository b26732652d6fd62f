import { normalizeBounds } from './bounds';
import type { Bounds } from './coordinates';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';

export function getKmPerLongitude({ south, north }: Bounds): number {
  return KM_PER_DEGREE * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
}

/** Widens `bounds` around their center until both sides are at least `minSizeKm` long. */
export function growBounds(bounds: Bounds, minSizeKm: number): Bounds {
  const { west, south, east, north } = bounds;
  const lonMargin =
    Math.max(minSizeKm / getKmPerLongitude(bounds) - (east - west), 0) / 2;
  const latMargin =
    Math.max(minSizeKm / KM_PER_DEGREE - (north - south), 0) / 2;
  return normalizeBounds({
    west: west - Math.min(lonMargin, 180),
    south: south - latMargin,
    east: east + lonMargin,
    north: north + latMargin,
  });
}
