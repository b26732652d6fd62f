import type { Point64 } from 'clipper2-ts';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import type { Coordinates } from '@/shared/lib/geo';

import { toCoordinates } from './paths';
import { createPointIndex, getOffsetKm, type OffsetKm } from './point-index';
import type { RegionPoint, RegionShape } from './region-shapes';

const SAMPLE_SPACING_KM = 0.5;

export interface BorderSample extends RegionPoint {
  /** The unit normal that points into the region. */
  inward: OffsetKm;
}

/** Samples a segment that has `regionCode` on its left. The reversed segment gives the same positions. */
export function sampleSegment(
  from: Coordinates,
  to: Coordinates,
  regionCode: string
): BorderSample[] {
  const { east, north } = getOffsetKm(from, to);
  const lengthKm = Math.hypot(east, north);
  const sampleCount = Math.ceil(lengthKm / SAMPLE_SPACING_KM);
  const inward = { east: -north / lengthKm, north: east / lengthKm };
  return range(0.5, sampleCount, 1).map((step) => ({
    lat: from.lat + ((to.lat - from.lat) * step) / sampleCount,
    lon: from.lon + ((to.lon - from.lon) * step) / sampleCount,
    regionCode,
    inward,
  }));
}

/** Returns a test for the vertices that belong to more than one of `shapes`. */
export function createSharedVertexTest(
  shapes: RegionShape[]
): (vertex: Point64) => boolean {
  const getKey = ({ x, y }: Point64) => x * 2 ** 25 + y;
  const isSharedByKey = new Map<number, boolean>();
  for (const vertex of shapes.flatMap(({ paths }) => paths.flat()))
    isSharedByKey.set(getKey(vertex), isSharedByKey.has(getKey(vertex)));
  return (vertex) => isSharedByKey.get(getKey(vertex)) === true;
}

function sampleInnerBorders(
  shapes: RegionShape[],
  isShared: (vertex: Point64) => boolean
): BorderSample[] {
  return shapes.flatMap(({ regionCode, paths }) =>
    paths.flatMap((path) =>
      path.flatMap((from, index) => {
        const to = path[(index + 1) % path.length];
        return isShared(from) && isShared(to)
          ? sampleSegment(toCoordinates(from), toCoordinates(to), regionCode)
          : [];
      })
    )
  );
}

/** Returns a function that finds the nearest border of a point's region with another region of `countryLand`. */
export function createBorderFinder(
  countryLand: RegionShape[],
  isShared = createSharedVertexTest(countryLand)
): (point: RegionPoint, radiusKm: number) => BorderSample | undefined {
  const sampleIndices = mapValues(
    groupBy(sampleInnerBorders(countryLand, isShared), 'regionCode'),
    createPointIndex
  );
  return (point, radiusKm) =>
    sampleIndices[point.regionCode]?.findNearest(point, 1, radiusKm).at(0);
}
