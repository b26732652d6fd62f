import chunk from 'lodash/chunk';
import range from 'lodash/range';

import { type Coordinates, KM_PER_DEGREE } from '@/shared/lib/geo';

import corrections from '../corrections/borders.json';
import { getLonScale } from '../geometry/paths';
import { measureKm } from '../geometry/point-index';
import type { RegionPoint } from '../geometry/region-shapes';

const PAIR_SPACING_KM = 0.4;
const SIDE_OFFSET_KM = 0.05;

/** Pairs of points that mirror each other in the segment, so that the segment is their bisector. */
function sampleSides(
  from: Coordinates,
  to: Coordinates,
  left: string,
  right: string
): RegionPoint[] {
  const lengthKm = measureKm(from, to);
  const pairCount = Math.ceil(lengthKm / PAIR_SPACING_KM);
  const lonScale = getLonScale(from.lat);
  const heading = Math.atan2(to.lat - from.lat, (to.lon - from.lon) * lonScale);
  return range(pairCount).flatMap((pairIndex) => {
    const fraction = (pairIndex + 0.5) / pairCount;
    return [left, right].map((regionCode) => {
      const offset =
        (regionCode === left ? SIDE_OFFSET_KM : -SIDE_OFFSET_KM) /
        KM_PER_DEGREE;
      return {
        regionCode,
        lat:
          from.lat +
          (to.lat - from.lat) * fraction +
          Math.cos(heading) * offset,
        lon:
          from.lon +
          (to.lon - from.lon) * fraction -
          (Math.sin(heading) * offset) / lonScale,
      };
    });
  });
}

/** The corrected islands and border lines, as points of a known region. */
export function listCorrectionPoints(): RegionPoint[] {
  const points = Object.entries(corrections.points).flatMap(
    ([regionCode, positions]) =>
      Object.values<number[]>(positions).map(([lat, lon]) => ({
        regionCode,
        lat,
        lon,
      }))
  );
  const sidePoints = corrections.lines.flatMap(({ left, right, path }) => {
    const vertices = chunk(path, 2).map(([lat, lon]) => ({ lat, lon }));
    return vertices
      .slice(1)
      .flatMap((to, index) => sampleSides(vertices[index], to, left, right));
  });
  return [...points, ...sidePoints];
}
