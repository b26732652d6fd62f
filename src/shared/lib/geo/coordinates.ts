/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Degrees. `west` is in [-180, 180) and `east` >= `west`, so `east` exceeds 180 across the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** False for NaN, out-of-range values and exactly 0, 0, which cameras write when they have no fix. */
export function isValidLocation(lat: number, lon: number): boolean {
  return (
    lat >= -90 &&
    lat <= 90 &&
    lon >= -180 &&
    lon <= 180 &&
    (lat !== 0 || lon !== 0)
  );
}
