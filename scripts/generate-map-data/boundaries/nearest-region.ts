import { getBoundsPaths, type Paths64, Rect64Utils } from 'clipper2-ts';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';

import { toCoordinates } from '../geometry/paths';
import { createPointIndex, measureKm } from '../geometry/point-index';
import {
  getCountryCode,
  listVertices,
  partitionByNearest,
  type RegionPoint,
  type RegionShape,
} from '../geometry/region-shapes';

/** Drops the vertices of inner borders, which are equally near to two regions. */
function listOuterVertices(countryLand: RegionShape[]): RegionPoint[] {
  const vertices = new Map<string, RegionPoint | null>();
  for (const vertex of countryLand.flatMap(listVertices)) {
    const key = `${vertex.lat} ${vertex.lon}`;
    vertices.set(key, vertices.has(key) ? null : vertex);
  }
  // An enclave has no outer vertex, and each region needs a seed.
  const firstVertices = uniqBy(countryLand, 'regionCode').map(
    (shape) => listVertices(shape)[0]
  );
  return [...compact([...vertices.values()]), ...firstVertices];
}

/** Returns a function that gives each part of `paths` to the nearest of `regionCodes`. */
export function createNearestRegionPartitioner(
  land: RegionShape[],
  points: RegionPoint[]
): (paths: Paths64, regionCodes: ReadonlySet<string>) => RegionShape[] {
  const landByCountry = groupBy(land, ({ regionCode }) =>
    getCountryCode(regionCode)
  );
  const seedsByRegion = groupBy(
    [...Object.values(landByCountry).flatMap(listOuterVertices), ...points],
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
