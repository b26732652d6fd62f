import { area, type Paths64 } from 'clipper2-ts';
import uniq from 'lodash/uniq';

import { intersectPaths, toCoordinates, UNITS_PER_KM } from '../geometry/paths';
import type { RegionPoint, RegionShape } from '../geometry/region-shapes';
import { createTileIndex, getTileAt } from '../geometry/tiles';

const MAX_ISLAND_AREA = 200 * UNITS_PER_KM ** 2;

/** The inhabited islands that Natural Earth omits, each in the region of a point on it. */
export function findMissingIslands(
  land: RegionShape[],
  landmasses: Paths64[],
  points: RegionPoint[]
): RegionShape[] {
  const landIndex = createTileIndex(land);
  const islands = landmasses.filter(([ring]) => area(ring) < MAX_ISLAND_AREA);
  const islandIndex = createTileIndex(
    islands.map((paths, index) => ({ paths, index }))
  );
  const regionCodes = new Map(
    points.flatMap((point) =>
      islandIndex
        .listAt(point)
        // A disputed island is listed once for each claimant.
        .slice(0, 1)
        .map(({ index }) => [index, point.regionCode] as const)
    )
  );

  function overlapsLand({ paths }: RegionShape): boolean {
    return uniq(paths[0].map(toCoordinates).map(getTileAt))
      .flatMap((tile) => landIndex.listInTile(tile))
      .some((shape) => intersectPaths(shape.paths, paths).length > 0);
  }

  return [...regionCodes]
    .map(([index, regionCode]) => ({ regionCode, paths: islands[index] }))
    .filter((island) => !overlapsLand(island));
}
