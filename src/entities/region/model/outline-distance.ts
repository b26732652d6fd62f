import clamp from 'lodash/clamp';

import { getDistanceKm, RADIANS_PER_DEGREE } from '@/shared/lib/geo';

import type { Polygon } from './types';

/** Finds the nearest outline point in a local equirectangular projection, then measures it on the sphere. */
export function getDistanceToOutlineKm(
  polygons: readonly Polygon[],
  lat: number,
  lon: number
): number {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let minSquaredDistance = Infinity;
  let nearestX = 0;
  let nearestY = 0;

  for (const { bounds, rings } of polygons) {
    const middleLon = (bounds.west + bounds.east) / 2;
    const originLon = lon + Math.round((middleLon - lon) / 360) * 360;
    const gapX =
      (clamp(originLon, bounds.west, bounds.east) - originLon) * lonScale;
    const gapY = clamp(lat, bounds.south, bounds.north) - lat;
    if (gapX * gapX + gapY * gapY >= minSquaredDistance) continue;

    for (const ring of rings) {
      let startX = (ring[ring.length - 2] - originLon) * lonScale;
      let startY = ring[ring.length - 1] - lat;
      for (let offset = 0; offset < ring.length; offset += 2) {
        const dx = (ring[offset] - originLon) * lonScale - startX;
        const dy = ring[offset + 1] - lat - startY;
        const projection = -(startX * dx + startY * dy) / (dx * dx + dy * dy);
        const fraction = projection > 1 ? 1 : projection > 0 ? projection : 0;
        const x = startX + dx * fraction;
        const y = startY + dy * fraction;
        if (x * x + y * y < minSquaredDistance) {
          minSquaredDistance = x * x + y * y;
          nearestX = x;
          nearestY = y;
        }
        startX += dx;
        startY += dy;
      }
    }
  }
  return getDistanceKm(lat, lon, lat + nearestY, lon + nearestX / lonScale);
}
