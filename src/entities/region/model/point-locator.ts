import { KM_PER_DEGREE } from '@/shared/lib/geo';

import { findCellEdges, isInsideEdges } from './boundary-edges';
import { type BoundaryNode, createTileReader } from './boundary-tiles';
import type { CityTable } from './city-table';
import {
  BOUNDARY_UNITS_PER_DEGREE as TILE_SIZE,
  type MapData,
} from './map-data';
import { createSiteLocator, type Resolver } from './site-locator';
import { toVector } from './site-tree';
import type { PointLocation } from './types';

/** In boundary units, which count from 180° W and 90° S. */
const CELL_SIZE = 200;
const MAX_X = 360 * TILE_SIZE - 1;
const MAX_Y = 180 * TILE_SIZE - 1;
const CELLS_PER_ROW = (360 * TILE_SIZE) / CELL_SIZE;
const HALF_DIAGONAL_KM_PER_UNIT = (Math.SQRT1_2 * KM_PER_DEGREE) / TILE_SIZE;
const MAX_CACHED_CELLS = 5000;

/**
 * A lookup reduces the map data to the few border edges and sites that matter within its cell, and
 * later lookups in that cell reuse them. The reduction is exact, so the cache never affects a result.
 */
export function createPointLocator(
  mapData: MapData,
  cityTable: CityTable
): Resolver<PointLocation> {
  const getTile = createTileReader(
    mapData.boundaries,
    mapData.catalog.regionCodes.length
  );
  const createRegionResolver = createSiteLocator(mapData, cityTable);
  const cellResolvers = new Map<number, Resolver<PointLocation>>();
  let lastMissedTileKey = -1;

  function createCellResolver(
    node: BoundaryNode,
    west: number,
    south: number,
    size: number
  ): Resolver<PointLocation> {
    if (typeof node === 'number') {
      const center = toVector(
        (south + size / 2) / TILE_SIZE - 90,
        (west + size / 2) / TILE_SIZE - 180
      );
      return createRegionResolver(
        node,
        center,
        size * HALF_DIAGONAL_KM_PER_UNIT
      );
    }

    const xInTile = west % TILE_SIZE;
    const yInTile = south % TILE_SIZE;
    const { edges, mayCrossCell } = findCellEdges(node, xInTile, yInTile, size);
    if (!mayCrossCell) {
      const child = isInsideEdges(edges, xInTile, yInTile)
        ? node.inside
        : node.outside;
      return createCellResolver(child, west, south, size);
    }

    let resolveInside: Resolver<PointLocation> | undefined;
    let resolveOutside: Resolver<PointLocation> | undefined;
    return (lat, lon) => {
      const x = (lon + 180) * TILE_SIZE - (west - xInTile);
      const y = (lat + 90) * TILE_SIZE - (south - yInTile);
      const resolveLocation = isInsideEdges(edges, x, y)
        ? (resolveInside ??= createCellResolver(node.inside, west, south, size))
        : (resolveOutside ??= createCellResolver(
            node.outside,
            west,
            south,
            size
          ));
      return resolveLocation(lat, lon);
    };
  }

  function handleCacheMiss(
    x: number,
    y: number,
    cellKey: number
  ): Resolver<PointLocation> {
    const row = (y / TILE_SIZE) | 0;
    const column = (x / TILE_SIZE) | 0;
    const tile = getTile(row, column);
    const tileKey = row * 360 + column;
    if (tileKey !== lastMissedTileKey) {
      // Scattered lookups never reuse a cell, and the smallest cell is the cheapest to prepare.
      lastMissedTileKey = tileKey;
      return createCellResolver(tile, x, y, 1);
    }

    if (cellResolvers.size === MAX_CACHED_CELLS) cellResolvers.clear();
    const resolveLocation = createCellResolver(
      tile,
      x - (x % CELL_SIZE),
      y - (y % CELL_SIZE),
      CELL_SIZE
    );
    cellResolvers.set(cellKey, resolveLocation);
    return resolveLocation;
  }

  return (lat, lon) => {
    if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180))
      throw new RangeError(
        `lat must be in [-90, 90] and lon in [-180, 180], got ${lat}, ${lon}`
      );
    let x = ((lon + 180) * TILE_SIZE) | 0;
    let y = ((lat + 90) * TILE_SIZE) | 0;
    if (x > MAX_X) x = MAX_X;
    if (y > MAX_Y) y = MAX_Y;
    const cellKey =
      ((y / CELL_SIZE) | 0) * CELLS_PER_ROW + ((x / CELL_SIZE) | 0);
    return (cellResolvers.get(cellKey) ?? handleCacheMiss(x, y, cellKey))(
      lat,
      lon
    );
  };
}
