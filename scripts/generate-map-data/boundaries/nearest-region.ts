import { getBoundsPaths, type Paths64, Rect64Utils } from 'clipper2-ts';

import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import { createSharedVertexTest } from '../geometry/borders';
import { toCoordinates } from '../geometry/paths';
import { createPointIndex, measureKm } from '../geometry/point-index';
import {
  groupByCountry,
  listVertices,
  partitionByNearest,
  type RegionPoint,
  type RegionShape,
} from '../geometry/region-shapes';

/** Drops the vertices of inner borders, which are equally near to two regions. */
function listOuterVertices(countryLand: RegionShape[]): RegionPoint[] {
  const isShared = createSharedVertexTest(countryLand);
  return countryLand.flatMap(({ regionCode, paths }) => {
    const outerVertices = paths.flat().filter((vertex) => !isShared(vertex));
    // An inland region has no outer vertex, but each region needs a seed.
    return listVertices({
      regionCode,
      paths: [outerVertices.length > 0 ? outerVertices : [paths[0][0]]],
    });
  });
}

/** Returns a function that gives each part of `paths` to the nearest of `regionCodes`. */
export function createNearestRegionPartitioner(
  land: RegionShape[],
  points: RegionPoint[]
): (paths: Paths64, regionCodes: ReadonlySet<string>) => RegionShape[] {
  const seedsByRegion = groupBy(
    [
      ...Object.values(groupByCountry(land)).flatMap(listOuterVertices),
      ...points,
    ],
    'regionCode'
  );
  const getSeedIndex = memoize((regionCodes: ReadonlySet<string>) =>
    createPointIndex(
      [...regionCodes].flatMap((regionCode) => seedsByRegion[regionCode])
    )
  );

  return (paths, regionCodes) => {
    const seedIndex = getSeedIndex(regionCodes);
    const rect = getBoundsPaths(paths);
    const center = toCoordinates(Rect64Utils.midPoint(rect));
    const cornerKm = measureKm(
      center,
      toCoordinates({ x: rect.left, y: rect.top })
    );
    // Every point of `paths` has its nearest seed within this radius of `center`.
    const radiusKm =
      measureKm(center, seedIndex.findNearest(center)[0]) + 2 * cornerKm;
    return partitionByNearest(
      paths,
      seedIndex.findNearest(center, Infinity, radiusKm)
    );
  };
}
