import { DAY_MS, toEpochDay, type LocalDate } from '@/shared/lib/date';
import { SQL_LIST } from '@/shared/lib/sql';
import { createTimeSlicer } from '@/shared/lib/task';
import type { SqlDatabase } from '@/shared/ports';

import { createPhotoSnapshot } from '../model/photo-snapshot';
import type {
  DayPreview,
  ExclusionReason,
  LocatedPhoto,
  PhotoRef,
} from '../model/types';
import { createMapQueries } from './map-queries';
import { createCalendarQueries } from './calendar-queries';
import {
  IS_AIRBORNE,
  LOCATED_PHOTO_COLUMNS,
  PHOTO_COLUMNS,
  toLocatedPhoto,
  toPhotoRef,
  type LocatedPhotoRow,
  type PhotoRow,
} from './photo-rows';

/** Rows per query when reading a whole table, so that no result blocks the JavaScript thread. */
const PAGE_SIZE = 2000;

/** The time range selects by primary key; no UTC offset exceeds one day. */
const IN_DATE_RANGE =
  'taken_at_ms BETWEEN ? AND ? AND local_date BETWEEN ? AND ?';

function getDateRangeParameters(startDate: LocalDate, endDate: LocalDate) {
  return [
    (toEpochDay(startDate) - 1) * DAY_MS,
    (toEpochDay(endDate) + 2) * DAY_MS,
    startDate,
    endDate,
  ];
}

export type PhotoRepository = ReturnType<typeof createPhotoRepository>;

/** Reads the photo cache. Photo lists are in `comparePhotos` order. */
export function createPhotoRepository(database: SqlDatabase) {
  const snapshot = createPhotoSnapshot();

  return {
    snapshot,
    ...createMapQueries(database),

    ...createCalendarQueries(database),
    /** Increases whenever the input of trip detection changes. */
    async getRevision(): Promise<number> {
      const [[revision]] = await database.queryRows<[number]>(
        'SELECT revision FROM photo_revision'
      );
      return revision;
    },

    /** Omits IDs that are not cached. */
    async getPhotos(assetIds: readonly string[]): Promise<PhotoRef[]> {
      return findPhotos('asset_id', assetIds);
    },

    /** The members of `assetIds` that are not cached. */
    async listMissingAssetIds(assetIds: readonly string[]): Promise<string[]> {
      const rows = await database.queryRows<[string]>(
        `SELECT value FROM ${SQL_LIST} WHERE value NOT IN (SELECT asset_id FROM photo)`,
        [JSON.stringify(assetIds)]
      );
      return rows.map((row) => row[0]);
    },

    async findPhotosByTime(
      takenAtMsList: readonly number[]
    ): Promise<PhotoRef[]> {
      return findPhotos('taken_at_ms', takenAtMsList);
    },

    async listLocatedPhotos(): Promise<LocatedPhoto[]> {
      const mirroredPhotos = snapshot.listPhotos();
      // A photo whose time changed during the scan can be in the snapshot twice.
      if (mirroredPhotos && mirroredPhotos.length === (await countPhotos()))
        return mirroredPhotos;

      const yieldIfDue = createTimeSlicer();
      const photos: LocatedPhoto[] = [];
      for (;;) {
        const lastPhoto = photos.at(-1);
        const rows = await database.queryRows<LocatedPhotoRow>(
          `SELECT ${LOCATED_PHOTO_COLUMNS} FROM photo WHERE (taken_at_ms, asset_id) > (?, ?)
           ORDER BY taken_at_ms, asset_id LIMIT ${PAGE_SIZE}`,
          [
            lastPhoto?.takenAtMs ?? Number.MIN_SAFE_INTEGER,
            lastPhoto?.assetId ?? '',
          ]
        );
        photos.push(...rows.map(toLocatedPhoto));
        if (rows.length < PAGE_SIZE) return photos;
        await yieldIfDue();
      }
    },

    /** Maps every cached assetId, excluded assets too, to its `modifiedAtMs`. */
    async getAssetVersions(): Promise<Map<string, number>> {
      const yieldIfDue = createTimeSlicer();
      const versions = new Map<string, number>();
      let lastAssetId = '';
      for (;;) {
        const rows = await database.queryRows<[string, number]>(
          `SELECT asset_id, modified_at_ms FROM photo WHERE asset_id > ?
           UNION ALL SELECT asset_id, modified_at_ms FROM excluded_asset
           WHERE asset_id > ? AND asset_id NOT IN (SELECT asset_id FROM photo)
           ORDER BY asset_id LIMIT ${PAGE_SIZE}`,
          [lastAssetId, lastAssetId]
        );
        rows.forEach((row) => versions.set(row[0], row[1]));
        if (rows.length < PAGE_SIZE) return versions;
        lastAssetId = rows[PAGE_SIZE - 1][0];
        await yieldIfDue();
      }
    },

    async listDayAssetIds(localDate: LocalDate): Promise<string[]> {
      const rows = await database.queryRows<[string]>(
        `SELECT asset_id FROM photo WHERE ${IN_DATE_RANGE} ORDER BY taken_at_ms, asset_id`,
        getDateRangeParameters(localDate, localDate)
      );
      return rows.map((row) => row[0]);
    },

    /** For each date with photos, up to `sampleSize` of them, evenly spaced from its first. */
    async getDayPreviews(
      startDate: LocalDate,
      endDate: LocalDate,
      sampleSize: number
    ): Promise<Partial<Record<LocalDate, DayPreview>>> {
      const rows = await database.queryRows<[LocalDate, string, number]>(
        `SELECT local_date, asset_id, photo_count FROM (
           SELECT local_date, asset_id,
             COUNT(*) OVER (PARTITION BY local_date) AS photo_count,
             ROW_NUMBER() OVER (PARTITION BY local_date ORDER BY taken_at_ms, asset_id) - 1 AS photo_index
           FROM photo WHERE ${IN_DATE_RANGE}
         ) WHERE photo_index * ? % photo_count < ? ORDER BY local_date, photo_index`,
        [...getDateRangeParameters(startDate, endDate), sampleSize, sampleSize]
      );
      const previews: Partial<Record<LocalDate, DayPreview>> = {};
      for (const [localDate, assetId, photoCount] of rows) {
        (previews[localDate] ??= { photoCount, assetIds: [] }).assetIds.push(
          assetId
        );
      }
      return previews;
    },

    /** Cities of the ground photos among `assetIds`, in order of first visit. */
    async listCityIds(assetIds: readonly string[]): Promise<number[]> {
      const rows = await database.queryRows<[number]>(
        `SELECT city_id FROM photo
         WHERE asset_id IN ${SQL_LIST} AND city_id IS NOT NULL AND NOT ${IS_AIRBORNE}
         GROUP BY city_id ORDER BY MIN(taken_at_ms)`,
        [JSON.stringify(assetIds)]
      );
      return rows.map((row) => row[0]);
    },

    /** The date of the newest photo taken by `nowMs`; null when there is none. */
    async getNewestPastDate(nowMs: number): Promise<LocalDate | null> {
      const rows = await database.queryRows<[LocalDate]>(
        'SELECT local_date FROM photo WHERE taken_at_ms <= ? ORDER BY taken_at_ms DESC LIMIT 1',
        [nowMs]
      );
      return rows.at(0)?.[0] ?? null;
    },

    countPhotos,

    async countExclusions(): Promise<
      { reason: ExclusionReason; assetCount: number }[]
    > {
      const rows = await database.queryRows<[ExclusionReason, number]>(
        'SELECT reason, COUNT(*) AS asset_count FROM excluded_asset GROUP BY reason ORDER BY asset_count DESC, reason'
      );
      return rows.map(([reason, assetCount]) => ({ reason, assetCount }));
    },
  };

  async function countPhotos(): Promise<number> {
    const [[photoCount]] = await database.queryRows<[number]>(
      'SELECT COUNT(*) FROM photo'
    );
    return photoCount;
  }

  async function findPhotos(
    column: 'asset_id' | 'taken_at_ms',
    values: readonly (string | number)[]
  ) {
    const rows = await database.queryRows<PhotoRow>(
      `SELECT ${PHOTO_COLUMNS} FROM photo WHERE ${column} IN ${SQL_LIST} ORDER BY taken_at_ms, asset_id`,
      [JSON.stringify(values)]
    );
    return rows.map(toPhotoRef);
  }
}
