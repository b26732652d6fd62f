import { DAY_MS, type LocalDate } from '@/shared/lib/date';
import { SQL_LIST } from '@/shared/lib/sql';
import type { SqlDatabase } from '@/shared/ports';

import type { PhotoRef } from '../model/types';
import { PHOTO_COLUMNS, toPhotoRef, type PhotoRow } from './photo-rows';

const YEAR_MS = 365 * DAY_MS;

export function createCalendarQueries(database: SqlDatabase) {
  return {
    /**
     * About one date per year with photos, including the oldest, the newest, and both sides of any
     * gap longer than a year. Each step is an index seek, so the photo count has no effect.
     */
    async listBoundaryDates(): Promise<LocalDate[]> {
      const rows = await database.queryRows<[LocalDate]>(
        `WITH RECURSIVE boundary(time_ms) AS (
           SELECT MIN(taken_at_ms) FROM photo
           UNION ALL SELECT COALESCE(
             (SELECT MAX(taken_at_ms) FROM photo WHERE taken_at_ms > time_ms AND taken_at_ms <= time_ms + ${YEAR_MS}),
             (SELECT MIN(taken_at_ms) FROM photo WHERE taken_at_ms > time_ms)
           ) FROM boundary WHERE time_ms IS NOT NULL
         )
         SELECT DISTINCT local_date FROM boundary
         CROSS JOIN photo ON taken_at_ms BETWEEN time_ms - ${2 * DAY_MS} AND time_ms + ${2 * DAY_MS}`
      );
      return rows.map((row) => row[0]);
    },

    /** The best photo among `assetIds` for each date: landscape, then favorite, then earliest. */
    async listDayCovers(assetIds: readonly string[]): Promise<PhotoRef[]> {
      const rows = await database.queryRows<PhotoRow>(
        `SELECT ${PHOTO_COLUMNS} FROM (
           SELECT *, ROW_NUMBER() OVER (
             PARTITION BY local_date ORDER BY width > height DESC, is_favorite DESC, taken_at_ms, asset_id
           ) AS photo_rank
           FROM photo WHERE asset_id IN ${SQL_LIST}
         ) WHERE photo_rank = 1 ORDER BY local_date`,
        [JSON.stringify(assetIds)]
      );
      return rows.map(toPhotoRef);
    },
  };
}
