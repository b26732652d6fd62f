import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';

import { KM_PER_DEGREE } from '@/shared/lib/geo';

import corrections from '../corrections/borders.json';
import { type BorderSample, sampleSegment } from '../geometry/borders';
import { getLonScale } from '../geometry/paths';
import type { RegionPoint } from '../geometry/region-shapes';
import type { Municipality } from '../sources/japan';
import type { LabelledPlace } from './label-places';

const MIN_MARGIN_KM = 0.3;
const MAX_MARGIN_KM = 1.5;
const MUNICIPAL_OFFICE_MARGIN_KM = 0.6;
const LINE_SIDE_OFFSET_DEGREES = 0.05 / KM_PER_DEGREE;

/** A point whose region is known. */
export interface ReferencePoint extends RegionPoint {
  /** How far the region is assumed to extend around the point. */
  marginKm: number;
  /** False for a GeoNames place, some of which have wrong coordinates. */
  isReliable: boolean;
}

function toReliablePoint(
  { lat, lon, regionCode }: RegionPoint,
  marginKm = MAX_MARGIN_KM
): ReferencePoint {
  return { lat, lon, regionCode, marginKm, isReliable: true };
}

function toPlacePoint({
  lat,
  lon,
  regionCode,
  details,
}: LabelledPlace): ReferencePoint {
  const builtUpRadiusKm = 0.004 * Math.sqrt(details?.population ?? 0);
  const marginKm = clamp(builtUpRadiusKm, MIN_MARGIN_KM, MAX_MARGIN_KM);
  return { lat, lon, regionCode, marginKm, isReliable: false };
}

/** Places, municipal offices and corrected islands. */
export function listReferencePoints(
  places: LabelledPlace[],
  municipalities: Municipality[]
): ReferencePoint[] {
  const offices = municipalities.flatMap(({ center, regionCode }) =>
    center
      ? [toReliablePoint({ ...center, regionCode }, MUNICIPAL_OFFICE_MARGIN_KM)]
      : []
  );
  const correctedPoints = Object.entries(corrections.points).flatMap(
    ([regionCode, positions]) =>
      Object.values<number[]>(positions).map(([lat, lon]) =>
        toReliablePoint({ lat, lon, regionCode })
      )
  );
  return [...places.map(toPlacePoint), ...offices, ...correctedPoints];
}

function toSidePoint({
  lat,
  lon,
  regionCode,
  inward,
}: BorderSample): ReferencePoint {
  return toReliablePoint({
    lat: lat + inward.north * LINE_SIDE_OFFSET_DEGREES,
    lon: lon + (inward.east * LINE_SIDE_OFFSET_DEGREES) / getLonScale(lat),
    regionCode,
  });
}

/** Each corrected border as pairs of points that mirror each other in it, so that it is their bisector. */
export function listBorderSidePoints(): ReferencePoint[] {
  return corrections.lines
    .flatMap(({ left, right, path }) => {
      const vertices = chunk(path, 2).map(([lat, lon]) => ({ lat, lon }));
      return vertices
        .slice(1)
        .flatMap((to, index) => [
          ...sampleSegment(vertices[index], to, left),
          ...sampleSegment(to, vertices[index], right),
        ]);
    })
    .map(toSidePoint);
}
