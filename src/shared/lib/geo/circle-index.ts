import type { Coordinates } from './coordinates';
import { getDistanceKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';

const ROWS_PER_DEGREE = 50;
/** About 1 cm. Covers rounding, so that only the haversine distance decides at the circumference. */
const MARGIN_DEGREES = 1e-7;

/** Planar bounds that decide all but a thin ring without trigonometry. */
interface Circle<Item> extends Coordinates {
  item: Item;
  radiusKm: number;
  maxLonDelta: number;
  minCosineSquared: number;
  maxCosineSquared: number;
  innerDegreesSquared: number;
  outerDegreesSquared: number;
}

/** Returns an item whose circle contains the point (inclusive) and that `filter` accepts. */
export type FindCircle<Item, Context> = (
  lat: number,
  lon: number,
  context: Context
) => Item | null;

function getCosine(lat: number): number {
  return Math.cos(Math.min(Math.max(lat, 0), 90) * RADIANS_PER_DEGREE);
}

/** Indexes circles by latitude row, for point queries that run once per photo. */
export function createCircleIndex<Item extends Coordinates, Context>(
  items: readonly Item[],
  getRadiusKm: (item: Item) => number,
  filter: (item: Item, context: Context) => boolean
): FindCircle<Item, Context> {
  const rows = new Array<Circle<Item>[] | null>(180 * ROWS_PER_DEGREE + 1).fill(
    null
  );
  for (const item of items) {
    const { lat, lon } = item;
    const radiusKm = getRadiusKm(item);
    const outerDegrees = radiusKm / KM_PER_DEGREE + MARGIN_DEGREES;
    const minCosine = getCosine(Math.abs(lat) + outerDegrees);
    const circle = {
      item,
      lat,
      lon,
      radiusKm,
      maxLonDelta: outerDegrees / minCosine,
      minCosineSquared: minCosine ** 2,
      maxCosineSquared: getCosine(Math.abs(lat) - outerDegrees) ** 2,
      innerDegreesSquared: Math.max(outerDegrees - 2 * MARGIN_DEGREES, 0) ** 2,
      outerDegreesSquared: outerDegrees ** 2,
    };
    const firstRow = Math.max(lat + 90 - outerDegrees, 0) * ROWS_PER_DEGREE;
    const lastRow = Math.min(lat + 90 + outerDegrees, 180) * ROWS_PER_DEGREE;
    for (let row = Math.floor(firstRow); row <= lastRow; row++)
      (rows[row] ??= []).push(circle);
  }

  return function findCircle(lat, lon, context) {
    const circles = rows[((lat + 90) * ROWS_PER_DEGREE) | 0];
    if (circles === null) return null;
    for (let index = 0; index < circles.length; index++) {
      const circle = circles[index];
      let lonDelta = lon > circle.lon ? lon - circle.lon : circle.lon - lon;
      if (lonDelta > 180) lonDelta = 360 - lonDelta;
      if (lonDelta > circle.maxLonDelta) continue;
      const latSquared = (lat - circle.lat) * (lat - circle.lat);
      const lonSquared = lonDelta * lonDelta;
      const isInside =
        latSquared + lonSquared * circle.maxCosineSquared <
          circle.innerDegreesSquared ||
        (latSquared + lonSquared * circle.minCosineSquared <=
          circle.outerDegreesSquared &&
          getDistanceKm(circle.lat, circle.lon, lat, lon) <= circle.radiusKm);
      if (isInside && filter(circle.item, context)) return circle.item;
    }
    return null;
  };
}
