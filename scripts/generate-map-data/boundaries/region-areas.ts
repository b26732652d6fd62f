import memoize from 'lodash/memoize';

import {
  intersectPaths,
  offsetPaths,
  removeSlivers,
  subtractPaths,
} from '../geometry/paths';
import { type RegionShape, uniteByRegion } from '../geometry/region-shapes';
import { type Tile, type TileIndex, toTileIndex } from '../geometry/tiles';
import type { ReferencePoint } from '../regions/reference-points';
import { createPatchFinder } from './border-patches';
import { createNearestRegionPartitioner } from './nearest-region';
import { createTerritoryFinder, type Territory } from './territories';
import type { Geography } from './zone-regions';

/** Rounding leaves gaps up to this wide between adjacent shapes. */
const SEAM_WIDTH_KM = 0.004;

/** Divides all land and coastal water among the regions. What remains is open sea. */
export function buildRegionAreas(
  geography: Geography,
  points: ReferencePoint[]
): TileIndex<RegionShape> {
  const { land, landIndex } = geography;
  const findTerritories = createTerritoryFinder(geography);
  const findPatches = createPatchFinder(geography, points);
  const partitionByNearestRegion = createNearestRegionPartitioner(land, points);

  /** In order of priority: patches, polygons, proximity. */
  function divideTerritory(
    tile: Tile,
    { paths, regionCodes }: Territory
  ): RegionShape[] {
    if (regionCodes.size === 1)
      return [{ regionCode: [...regionCodes][0], paths }];
    const polygons = landIndex
      .listInTile(tile)
      .filter(({ regionCode }) => regionCodes.has(regionCode));
    const parts: RegionShape[] = [];
    let remainder = paths;
    for (const layer of [
      findPatches(tile, regionCodes),
      uniteByRegion(polygons),
    ]) {
      for (const shape of layer)
        parts.push({ ...shape, paths: intersectPaths(remainder, shape.paths) });
      remainder = subtractPaths(
        remainder,
        layer.flatMap((shape) => shape.paths)
      );
    }
    remainder = removeSlivers(remainder, SEAM_WIDTH_KM);
    if (remainder.length > 0)
      parts.push(...partitionByNearestRegion(remainder, regionCodes));

    const shapes = uniteByRegion(parts);
    return shapes.map((shape) => ({
      ...shape,
      paths:
        shapes.length === 1
          ? paths
          : intersectPaths(paths, offsetPaths(shape.paths, SEAM_WIDTH_KM)),
    }));
  }

  return toTileIndex(
    memoize((tile: Tile) =>
      uniteByRegion(
        findTerritories(tile).flatMap((territory) =>
          divideTerritory(tile, territory)
        )
      )
    )
  );
}
