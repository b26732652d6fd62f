import { area, type Paths64 } from 'clipper2-ts';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import {
  BOUNDARY_UNITS_PER_DEGREE,
  encodeIntegers,
  LIST_SEPARATOR,
} from '@/entities/region/index.domain';
import type { Coordinates } from '@/shared/lib/geo';

import { toDeltas } from '../geometry/deltas';
import {
  intersectPaths,
  offsetPaths,
  removeSlivers,
  simplifyPaths,
  subtractPaths,
  unitePaths,
  UNITS_PER_DEGREE,
  UNITS_PER_KM,
} from '../geometry/paths';
import { getCountryCode, type RegionShape } from '../geometry/region-shapes';
import {
  getTileAt,
  getTilePaths,
  type Tile,
  TILE_ROWS,
  type TileIndex,
} from '../geometry/tiles';

const TOLERANCES_KM = {
  inhabited: { sea: 0.8, country: 0.02, region: 0.1 },
  uninhabited: { sea: 1, country: 0.1, region: 0.4 },
};
const MIN_SEA_WIDTH_KM = 3;
const UNITS_PER_BOUNDARY_UNIT = UNITS_PER_DEGREE / BOUNDARY_UNITS_PER_DEGREE;

/** An area and the encoded decision tree that applies within it. */
interface Branch {
  paths: Paths64;
  node: number[];
}

function encodeSplit(
  tile: Tile,
  toleranceKm: number,
  inside: Branch,
  outsideNode: number[]
): number[] {
  const tolerance = toleranceKm * UNITS_PER_KM;
  const step = Math.floor(tolerance / UNITS_PER_BOUNDARY_UNIT);
  const toSteps = (value: number, originDegrees: number) =>
    Math.round(
      (value - originDegrees * UNITS_PER_DEGREE) /
        UNITS_PER_BOUNDARY_UNIT /
        step
    );
  const rings = simplifyPaths(inside.paths, toleranceKm)
    .filter((path) => Math.abs(area(path)) > (3 * tolerance) ** 2)
    .map((path) =>
      path.map(({ x, y }) => [toSteps(x, tile.west), toSteps(y, tile.south)])
    );
  if (rings.length === 0) return outsideNode;
  const ringValues = rings.flatMap((ring) => [
    ring.length,
    ...toDeltas(ring).flat(),
  ]);
  return [rings.length, step, ...ringValues, ...inside.node, ...outsideNode];
}

/**
 * A split has to be precise only where it separates its branch from a later one. Elsewhere a coarse
 * envelope is enough, so that each border is stored once.
 */
function encodeBranches(
  tile: Tile,
  toleranceKm: number,
  branches: Branch[]
): number[] {
  const [first, ...rest] = sortBy(branches, ({ paths }) => paths.flat().length);
  if (rest.length === 0) return first.node;
  const envelope = simplifyPaths(
    offsetPaths(simplifyPaths(first.paths, 0.3), 4),
    2.5
  );
  const paths = subtractPaths(
    intersectPaths([...envelope, ...first.paths], getTilePaths(tile)),
    rest.flatMap((branch) => branch.paths)
  );
  return encodeSplit(
    tile,
    toleranceKm,
    { ...first, paths },
    encodeBranches(tile, toleranceKm, rest)
  );
}

export function encodeBoundaries(
  areas: TileIndex<RegionShape>,
  regionCodes: string[],
  places: Coordinates[]
): string[] {
  const inhabitedTiles = new Set(places.map(getTileAt));

  function encodeTile(tile: Tile): number[] {
    const shapes = areas.listInTile(tile);
    if (shapes.length === 0) return [];
    const tolerancesKm =
      TOLERANCES_KM[inhabitedTiles.has(tile) ? 'inhabited' : 'uninhabited'];
    const countries = Object.values(
      groupBy(shapes, (shape) => getCountryCode(shape.regionCode))
    ).map((regions) => ({
      paths: unitePaths(regions.flatMap(({ paths }) => paths)),
      node: encodeBranches(
        tile,
        tolerancesKm.region,
        regions.map(({ regionCode, paths }) => ({
          paths,
          node: [0, regionCodes.indexOf(regionCode)],
        }))
      ),
    }));
    const remainder = subtractPaths(
      getTilePaths(tile),
      countries.flatMap(({ paths }) => paths)
    );
    const openSea = {
      paths: removeSlivers(remainder, MIN_SEA_WIDTH_KM),
      node: [0, regionCodes.length],
    };
    return encodeSplit(
      tile,
      tolerancesKm.sea,
      openSea,
      encodeBranches(tile, tolerancesKm.country, countries)
    );
  }

  return TILE_ROWS.map((row) =>
    row.map((tile) => encodeIntegers(encodeTile(tile))).join(LIST_SEPARATOR)
  );
}
