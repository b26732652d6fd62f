import type { Bounds, Coordinates } from '@/shared/lib/geo';
import { SQL_LIST } from '@/shared/lib/sql';
import type { SqlDatabase } from '@/shared/ports';

import type { PhotoRef } from '../model/types';
import { IS_AIRBORNE } from './photo-rows';

/** The photos in one square of a latitude and longitude grid, at their mean position. */
export interface PhotoCell extends Coordinates {
  /** Valid for one `cellDegrees`. */
  cellId: number;
  photoCount: number;
  /** A favorite, if the cell has one. */
  coverAssetId: string;
  /** Where the cover photo was taken. */
  place: Pick<PhotoRef, 'cityId' | 'regionCode'>;
  bounds: Bounds;
}

export interface VisitedRegion {
  regionCode: string;
  photoCount: number;
  /** Of the photos. */
  bounds: Bounds;
}

type BoundsRow = [west: number, south: number, east: number, north: number];

const BOUNDS_COLUMNS = 'MIN(lon), MIN(lat), MAX(lon), MAX(lat)';
/** Takes `cellDegrees` twice. The multiplier is 2^26, more than the rows of any grid in use. */
const CELL_ID =
  'CAST((lon + 180) / ? AS INTEGER) * 67108864 + CAST((lat + 90) / ? AS INTEGER)';

function toBounds(row: [...BoundsRow, ...unknown[]]): Bounds {
  return { west: row[0], south: row[1], east: row[2], north: row[3] };
}

/** Aggregates for maps, so that their size does not depend on the number of photos. */
export function createMapQueries(database: SqlDatabase) {
  return {
    /** Ground photos only. A region has one entry per hemisphere, so that no bounds span the antimeridian. */
    async listVisitedRegions(): Promise<VisitedRegion[]> {
      const rows = await database.queryRows<[...BoundsRow, string, number]>(
        `SELECT ${BOUNDS_COLUMNS}, region_code, COUNT(*) FROM photo
         WHERE region_code IS NOT NULL AND NOT ${IS_AIRBORNE} GROUP BY region_code, lon < 0`
      );
      return rows.map((row) => ({
        bounds: toBounds(row),
        regionCode: row[4],
        photoCount: row[5],
      }));
    },

    /** Most photos first. A cell that an edge of `bounds` cuts counts only its photos inside `bounds`. */
    async listPhotoCells(
      { west, south, east, north }: Bounds,
      cellDegrees: number
    ): Promise<PhotoCell[]> {
      const rows = await database.queryRows<
        [
          ...BoundsRow,
          number,
          number,
          number,
          number,
          string,
          number | null,
          string | null,
        ]
      >(
        `SELECT cell.*, city_id, region_code FROM (
           SELECT ${BOUNDS_COLUMNS}, ${CELL_ID} AS cell_id, COUNT(*) AS photo_count, AVG(lat), AVG(lon),
             SUBSTR(MAX(is_favorite || asset_id), 2) AS cover_id
           FROM photo WHERE lat BETWEEN ? AND ? AND (lon BETWEEN ? AND ? OR lon <= ?) GROUP BY cell_id
         ) AS cell CROSS JOIN photo ON asset_id = cover_id ORDER BY photo_count DESC, cell_id`,
        [cellDegrees, cellDegrees, south, north, west, east, east - 360]
      );
      return rows.map((row) => ({
        bounds: toBounds(row),
        cellId: row[4],
        photoCount: row[5],
        lat: row[6],
        lon: row[7],
        coverAssetId: row[8],
        place: { cityId: row[9], regionCode: row[10] },
      }));
    },

    async listCellAssetIds(
      cellIds: readonly number[],
      cellDegrees: number
    ): Promise<string[]> {
      const rows = await database.queryRows<[string]>(
        `SELECT asset_id FROM photo WHERE ${CELL_ID} IN ${SQL_LIST} ORDER BY taken_at_ms, asset_id`,
        [cellDegrees, cellDegrees, JSON.stringify(cellIds)]
      );
      return rows.map((row) => row[0]);
    },
  };
}
