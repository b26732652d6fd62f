import { ellipse } from 'clipper2-ts';
import groupBy from 'lodash/groupBy';

import type { Coordinates } from '@/shared/lib/geo';

import {
  getLonScale,
  intersectPaths,
  toPoint,
  UNITS_PER_KM,
} from '../geometry/paths';
import { createPointIndex, measureKm } from '../geometry/point-index';
import {
  partitionByNearest,
  type RegionPoint,
  type RegionShape,
  sampleOutline,
} from '../geometry/region-shapes';
import {
  createTileIndex,
  getTileCenter,
  getTilePaths,
  type Tile,
  TILE_RADIUS_KM,
  type TileIndex,
} from '../geometry/tiles';
import { MAX_BORDER_ERROR_KM } from '../regions/repair-land';

/** A town center is rarely closer to the border of its region than this. */
const POINT_MARGIN_KM = 1.5;

function toDisc(
  regionCode: string,
  center: Coordinates,
  radiusKm: number
): RegionShape {
  const radius = radiusKm * UNITS_PER_KM;
  return {
    regionCode,
    paths: [
      ellipse(toPoint(center), radius / getLonScale(center.lat), radius, 8),
    ],
  };
}

/**
 * Returns, per tile, the areas that points of a known region claim from the polygons: a margin
 * around each point, and a bulge of the border toward each point that lies on its wrong side.
 */
export function createPatchFinder(
  land: RegionShape[],
  landIndex: TileIndex<RegionShape>,
  points: RegionPoint[]
): (tile: Tile, regionCodes: ReadonlySet<string>) => RegionShape[] {
  const landByRegion = groupBy(land, 'regionCode');
  const bulges = Object.entries(groupBy(points, 'regionCode')).flatMap(
    ([regionCode, members]) => {
      const misplacedPoints = members.filter((point) =>
        landIndex.listAt(point).some((shape) => shape.regionCode !== regionCode)
      );
      if (misplacedPoints.length === 0) return [];
      const outlineIndex = createPointIndex(
        landByRegion[regionCode]?.flatMap(sampleOutline) ?? []
      );
      return misplacedPoints.flatMap((point) =>
        outlineIndex
          .findNearest(point, 1, MAX_BORDER_ERROR_KM)
          .map((vertex) =>
            toDisc(
              regionCode,
              vertex,
              measureKm(point, vertex) + POINT_MARGIN_KM
            )
          )
      );
    }
  );
  const margins = points.map((point) =>
    toDisc(point.regionCode, point, POINT_MARGIN_KM)
  );
  const discIndex = createTileIndex([...bulges, ...margins]);
  const pointIndex = createPointIndex(points);

  return (tile, regionCodes) => {
    const seeds = pointIndex
      .findNearest(
        getTileCenter(tile),
        Infinity,
        TILE_RADIUS_KM + MAX_BORDER_ERROR_KM
      )
      .filter(({ regionCode }) => regionCodes.has(regionCode));
    if (seeds.length === 0) return [];
    const discs = groupBy(discIndex.listInTile(tile), 'regionCode');
    return partitionByNearest(getTilePaths(tile), seeds).map(
      ({ regionCode, paths }) => ({
        regionCode,
        paths: intersectPaths(
          paths,
          discs[regionCode]?.flatMap((disc) => disc.paths) ?? []
        ),
      })
    );
  };
}
