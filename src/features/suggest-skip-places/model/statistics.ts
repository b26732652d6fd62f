import type { Coordinates } from '@/shared/lib/geo';

/** `values` is not empty and `fraction` is in [0, 1). */
export function getQuantile(
  values: readonly number[],
  fraction: number
): number {
  return new Float64Array(values).sort()[Math.floor(values.length * fraction)];
}

export function getMedianPosition(points: readonly Coordinates[]): Coordinates {
  const lats = points.map((point) => point.lat);
  const lons = points.map((point) => point.lon);
  return { lat: getQuantile(lats, 0.5), lon: getQuantile(lons, 0.5) };
}
