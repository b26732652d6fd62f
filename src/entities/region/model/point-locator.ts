import { KM_PER_DEGREE } from '@/shared/lib/geo';

import {
  type BoundaryNode,
  createTileReader,
  findCellEdges,
  isInsideEdges,
} from './boundary-tiles';
import type { CityTable } from './city-table';
import { BOUNDARY_UNITS_PER_DEGREE, type MapData } from './map-data';
import { createSiteLocator, type Resolver } from './site-locator';
import { toVector } from './site-tree';
import type { PointLocation } from './types';

const CELLS_PER_DEGREE = 50;
const CELL_SIZE = BOUNDARY_UNITS_PER_DEGREE / CELLS_PER_DEGREE;
const CELL_RADIUS_KM = (Math.SQRT1_2 * KM_PER_DEGREE) / CELLS_PER_DEGREE;
const ROW_COUNT = 180 * CELLS_PER_DEGREE;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const MAX_CACHED_CELLS = 20_000;

/**
 * The first lookup in a cell reduces the map data to the few border edges and sites that matter
 * within that cell. The reduction is exact, so a result never depends on earlier lookups.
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

  function createNodeResolver(
    node: BoundaryNode,
    row: number,
    column: number
  ): Resolver<PointLocation> {
    if (typeof node === 'number') {
      const center = toVector(
        (row + 0.5) / CELLS_PER_DEGREE - 90,
        (column + 0.5) / CELLS_PER_DEGREE - 180
      );
      return createRegionResolver(node, center, CELL_RADIUS_KM);
    }

    const west = (column % CELLS_PER_DEGREE) * CELL_SIZE;
    const south = (row % CELLS_PER_DEGREE) * CELL_SIZE;
    const { edges, mayCrossCell } = findCellEdges(
      node.rings,
      west,
      south,
      CELL_SIZE
    );
    if (!mayCrossCell) {
      const child = isInsideEdges(edges, west, south)
        ? node.inside
        : node.outside;
      return createNodeResolver(child, row, column);
    }

    const tileWest = Math.floor(column / CELLS_PER_DEGREE) - 180;
    const tileSouth = Math.floor(row / CELLS_PER_DEGREE) - 90;
    const resolveInside = createNodeResolver(node.inside, row, column);
    const resolveOutside = createNodeResolver(node.outside, row, column);
    return (lat, lon) =>
      isInsideEdges(
        edges,
        (lon - tileWest) * BOUNDARY_UNITS_PER_DEGREE,
        (lat - tileSouth) * BOUNDARY_UNITS_PER_DEGREE
      )
        ? resolveInside(lat, lon)
        : resolveOutside(lat, lon);
  }

  return (lat, lon) => {
    if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180))
      throw new RangeError(
        `lat must be in [-90, 90] and lon in [-180, 180], got ${lat}, ${lon}`
      );
    let row = ((lat + 90) * CELLS_PER_DEGREE) | 0;
    let column = ((lon + 180) * CELLS_PER_DEGREE) | 0;
    if (row === ROW_COUNT) row--;
    if (column === COLUMN_COUNT) column--;

    const cellKey = row * COLUMN_COUNT + column;
    let resolveLocation = cellResolvers.get(cellKey);
    if (resolveLocation === undefined) {
      if (cellResolvers.size === MAX_CACHED_CELLS) cellResolvers.clear();
      const tile = getTile(
        (row / CELLS_PER_DEGREE) | 0,
        (column / CELLS_PER_DEGREE) | 0
      );
      resolveLocation = createNodeResolver(tile, row, column);
      cellResolvers.set(cellKey, resolveLocation);
    }
    return resolveLocation(lat, lon);
  };
}
