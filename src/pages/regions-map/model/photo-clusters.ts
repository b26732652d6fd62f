import sumBy from 'lodash/sumBy';
import Supercluster from 'supercluster';

import type { PhotoCell } from '@/entities/photo/index.domain';
import {
  getDiagonalKm,
  getResolution,
  MAX_MAP_ZOOM,
  mergeBounds,
  normalizeBounds,
  wrapLongitude,
  type Bounds,
  type Coordinates,
} from '@/shared/lib/geo';
import type { MapViewport } from '@/shared/ports';

const MAX_MARKER_COUNT = 300;
/** Screen points. */
const CLUSTER_RADIUS = 76;
const CELL_SIZE = 16;
/** Queries cover whole blocks of cells, so that a short pan needs no new query. */
const CELLS_PER_BLOCK = 16;
/** The fraction of the view's width beyond each edge in which markers are mounted. */
const VIEW_MARGIN = 0.25;
/** Photos this close together share one marker even at `MAX_MAP_ZOOM`. */
const MIN_SPLIT_KM = 0.12;

export interface PhotoCluster extends Omit<PhotoCell, 'cellId'> {
  cellIds: number[];
  /** Whether zooming in would separate the photos. */
  canSplit: boolean;
}

function padBounds({ west, south, east, north }: Bounds): Bounds {
  const margin = (east - west) * VIEW_MARGIN;
  return {
    west: west - margin,
    south: south - margin,
    east: east + margin,
    north: north + margin,
  };
}

/** The grid in which SQLite aggregates the photos for `viewport`. */
export function getCellGrid(viewport: MapViewport) {
  const cellDegrees =
    360 * CELL_SIZE * getResolution(Math.max(Math.round(viewport.zoom), 2));
  // At most 90, and a divisor of it, so that block edges are cell edges.
  const blockDegrees = cellDegrees * CELLS_PER_BLOCK;
  const { west, south, east, north } = padBounds(viewport.bounds);
  const bounds = normalizeBounds({
    west: Math.floor(west / blockDegrees) * blockDegrees,
    south: Math.floor(south / blockDegrees) * blockDegrees,
    east: Math.ceil(east / blockDegrees) * blockDegrees,
    north: Math.ceil(north / blockDegrees) * blockDegrees,
  });
  return { bounds, cellDegrees };
}

/**
 * `cells` has the most photos first. A cluster takes the position and cover of its first cell,
 * which keeps markers `CLUSTER_RADIUS` apart.
 */
export function clusterCells(
  cells: readonly PhotoCell[],
  viewport: MapViewport
): PhotoCluster[] {
  const { west, south, east, north } = padBounds(viewport.bounds);
  // Longitudes relative to the center of the view let clusters span the antimeridian.
  const getRelativeLon = (lon: number) =>
    wrapLongitude(lon - (west + east) / 2);
  const isInView = ({ lat, lon }: Coordinates) =>
    lat >= south &&
    lat <= north &&
    Math.abs(getRelativeLon(lon)) <= (east - west) / 2;

  // One level whose tile is the whole world at the current, fractional zoom.
  const index = new Supercluster<
    { cellIndices: number[] },
    { cellIndices: number[] }
  >({
    maxZoom: 0,
    extent: 1 / getResolution(viewport.zoom),
    radius: CLUSTER_RADIUS,
    reduce(cluster, { cellIndices }) {
      cluster.cellIndices = cluster.cellIndices.concat(cellIndices);
    },
  }).load(
    cells.map(({ lat, lon }, cellIndex) => ({
      type: 'Feature',
      properties: { cellIndices: [cellIndex] },
      geometry: { type: 'Point', coordinates: [getRelativeLon(lon), lat] },
    }))
  );

  return index
    .getClusters([-180, -90, 180, 90], 0)
    .map(({ properties }) =>
      properties.cellIndices.sort((left, right) => left - right)
    )
    .filter((cellIndices) => isInView(cells[cellIndices[0]]))
    .sort((left, right) => left[0] - right[0])
    .slice(0, MAX_MARKER_COUNT)
    .map((cellIndices) => {
      const members = cellIndices.map((cellIndex) => cells[cellIndex]);
      const { lat, lon, coverAssetId, place } = members[0];
      const bounds = mergeBounds(members.map((cell) => cell.bounds));
      return {
        lat,
        lon,
        coverAssetId,
        place,
        bounds,
        cellIds: members.map((cell) => cell.cellId),
        photoCount: sumBy(members, 'photoCount'),
        canSplit:
          viewport.zoom < MAX_MAP_ZOOM - 0.5 &&
          getDiagonalKm(bounds) > MIN_SPLIT_KM,
      };
    });
}
