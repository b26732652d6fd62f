import { ellipse } from 'clipper2-ts';
import groupBy from 'lodash/groupBy';

import type { Coordinates } from '@/shared/lib/geo';

import { createBorderFinder } from '../geometry/borders';
import {
  getLonScale,
  intersectPaths,
  toPoint,
  UNITS_PER_KM,
} from '../geometry/paths';
import { createPointIndex, measureKm } from '../geometry/point-index';
import {
  getCountryCode,
  groupByCountry,
  partitionByNearest,
  type RegionShape,
} from '../geometry/region-shapes';
import {
  createTileIndex,
  getTileCenter,
  getTilePaths,
  type Tile,
  TILE_RADIUS_KM,
} from '../geometry/tiles';
import type { ReferencePoint } from '../regions/reference-points';
import { MAX_BORDER_ERROR_KM } from '../regions/repair-land';
import type { Geography } from './zone-regions';

const DISC_VERTEX_COUNT = 16;

interface Claim extends ReferencePoint {
  discs: RegionShape[];
}

function toDisc(
  regionCode: string,
  center: Coordinates,
  radiusKm: number
): RegionShape {
  const radius = radiusKm * UNITS_PER_KM;
  return {
    regionCode,
    paths: [
      ellipse(
        toPoint(center),
        radius / getLonScale(center.lat),
        radius,
        DISC_VERTEX_COUNT
      ),
    ],
  };
}

/** Each point claims a margin around itself. One on the wrong side of a border also claims a bulge of that border. */
function listClaims(
  { land, landIndex }: Geography,
  points: ReferencePoint[]
): Claim[] {
  const landByCountry = groupByCountry(land);
  return Object.entries(groupByCountry(points)).flatMap(
    ([countryCode, countryPoints]) => {
      const findBorder = createBorderFinder(landByCountry[countryCode]);
      return countryPoints.flatMap((point) => {
        const { regionCode, marginKm, isReliable } = point;
        const polygon = landIndex
          .listAt(point)
          .find((shape) => getCountryCode(shape.regionCode) === countryCode);
        const margin = toDisc(regionCode, point, marginKm);
        if (!polygon) return [{ ...point, discs: [margin] }];
        if (polygon.regionCode === regionCode)
          return [
            { ...point, discs: findBorder(point, marginKm) ? [margin] : [] },
          ];

        const border = findBorder(point, MAX_BORDER_ERROR_KM);
        if (!border) return isReliable ? [{ ...point, discs: [margin] }] : [];
        const bulge = toDisc(
          regionCode,
          border,
          measureKm(point, border) + marginKm / 2
        );
        return [{ ...point, discs: [margin, bulge] }];
      });
    }
  );
}

/** Returns, per tile, the areas that reference points take from the polygons. The nearest point wins where claims overlap. */
export function createPatchFinder(
  geography: Geography,
  points: ReferencePoint[]
): (tile: Tile, regionCodes: ReadonlySet<string>) => RegionShape[] {
  const claims = listClaims(geography, points);
  const claimIndex = createPointIndex(claims);
  const discIndex = createTileIndex(claims.flatMap(({ discs }) => discs));

  return (tile, regionCodes) => {
    const discs = groupBy(discIndex.listInTile(tile), 'regionCode');
    if (!Object.keys(discs).some((regionCode) => regionCodes.has(regionCode)))
      return [];
    const seeds = claimIndex
      .findNearest(
        getTileCenter(tile),
        Infinity,
        TILE_RADIUS_KM + 3 * MAX_BORDER_ERROR_KM
      )
      .filter(({ regionCode }) => regionCodes.has(regionCode));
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
