import {
  getBoundsPaths,
  type Paths64,
  rectClip,
  type Rect64,
  Rect64Utils,
} from 'clipper2-ts';
import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import type { Coordinates } from '@/shared/lib/geo';

import { containsPoint, toPoint, UNITS_PER_DEGREE } from './paths';

/** Tiles overlap by this many units, so that simplification cannot uncover their edges. */
const TILE_MARGIN = 1000;

/** From the center of a tile to a corner, at most. */
export const TILE_RADIUS_KM = 81;

/** One degree square, named by its south-west corner. */
export interface Tile {
  west: number;
  south: number;
}

export interface Shape {
  paths: Paths64;
}

export interface TileIndex<Item extends Shape> {
  /** The items in `tile`, clipped to it. */
  listInTile(tile: Tile): Item[];
  listAt(position: Coordinates): Item[];
}

export const TILE_ROWS: Tile[][] = range(-90, 90).map((south) =>
  range(-180, 180).map((west) => ({ west, south }))
);

function getTileRect({ west, south }: Tile): Rect64 {
  return {
    left: west * UNITS_PER_DEGREE - TILE_MARGIN,
    top: south * UNITS_PER_DEGREE - TILE_MARGIN,
    right: (west + 1) * UNITS_PER_DEGREE + TILE_MARGIN,
    bottom: (south + 1) * UNITS_PER_DEGREE + TILE_MARGIN,
  };
}

export function getTilePaths(tile: Tile): Paths64 {
  return [Rect64Utils.asPath(getTileRect(tile))];
}

export function getTileCenter({ west, south }: Tile): Coordinates {
  return { lat: south + 0.5, lon: west + 0.5 };
}

export function getTileAt({ lat, lon }: Coordinates): Tile {
  return TILE_ROWS[clamp(Math.floor(lat) + 90, 0, 179)][
    clamp(Math.floor(lon) + 180, 0, 359)
  ];
}

/** Indices of the rows (`origin` -90) or columns (`origin` -180) that overlap an interval. */
function getIndexRange(min: number, max: number, origin: number): number[] {
  return [
    Math.max(Math.floor((min - TILE_MARGIN) / UNITS_PER_DEGREE) - origin, 0),
    Math.floor((max + TILE_MARGIN) / UNITS_PER_DEGREE) - origin + 1,
  ];
}

function* clipToTiles(paths: Paths64): Generator<[Tile, Paths64]> {
  const { left, top, right, bottom } = getBoundsPaths(paths);
  for (const row of TILE_ROWS.slice(...getIndexRange(top, bottom, -90))) {
    const rowRect = {
      ...getTileRect(row[0]),
      left: left - 1,
      right: right + 1,
    };
    const rowPaths = rectClip(rowRect, paths);
    for (const tile of row.slice(...getIndexRange(left, right, -180))) {
      const tilePaths = rectClip(getTileRect(tile), rowPaths);
      if (tilePaths.length > 0) yield [tile, tilePaths];
    }
  }
}

export function createTileIndex<Item extends Shape>(
  items: readonly Item[]
): TileIndex<Item> {
  const listInTile = memoize<(tile: Tile) => Item[]>(() => []);
  for (const item of items)
    for (const [tile, paths] of clipToTiles(item.paths))
      listInTile(tile).push({ ...item, paths });
  return toTileIndex(listInTile);
}

export function toTileIndex<Item extends Shape>(
  listInTile: (tile: Tile) => Item[]
): TileIndex<Item> {
  return {
    listInTile,
    listAt: (position) =>
      listInTile(getTileAt(position)).filter(({ paths }) =>
        containsPoint(paths, toPoint(position))
      ),
  };
}
