import type { LocalDate } from '@/shared/lib/date';

import type { LocatedPhoto, PhotoRef } from '../model/types';

/** Rows are clustered by time, so detection and date queries read them sequentially. */
export const PHOTO_SCHEMA = [
  `CREATE TABLE photo (
    asset_id TEXT NOT NULL UNIQUE,
    taken_at_ms INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altitude REAL,
    region_code TEXT,
    modified_at_ms INTEGER NOT NULL,
    tz_id TEXT NOT NULL,
    city_id INTEGER,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    is_favorite INTEGER NOT NULL,
    PRIMARY KEY (taken_at_ms, asset_id)
  ) WITHOUT ROWID`,
  'CREATE TABLE airborne_photo (asset_id TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TABLE excluded_asset (
    asset_id TEXT PRIMARY KEY,
    modified_at_ms INTEGER NOT NULL,
    reason TEXT NOT NULL
  ) WITHOUT ROWID`,
  'CREATE TABLE photo_revision AS SELECT 0 AS revision',
];

export const IS_AIRBORNE = 'asset_id IN airborne_photo';
export const LOCATED_PHOTO_COLUMNS =
  'asset_id, taken_at_ms, local_date, lat, lon, altitude, region_code';
export const PHOTO_COLUMNS = `${LOCATED_PHOTO_COLUMNS}, modified_at_ms, tz_id, city_id, width, height, is_favorite, ${IS_AIRBORNE}`;

export type LocatedPhotoRow = [
  assetId: string,
  takenAtMs: number,
  localDate: LocalDate,
  lat: number,
  lon: number,
  altitude: number | null,
  regionCode: string | null,
];

type StoredPhotoRow = [
  ...LocatedPhotoRow,
  modifiedAtMs: number,
  tzId: string,
  cityId: number | null,
  width: number,
  height: number,
  isFavorite: number,
];

export type PhotoRow = [...StoredPhotoRow, isAirborne: number];

export function toStoredPhotoRow(photo: PhotoRef): StoredPhotoRow {
  return [
    photo.assetId,
    photo.takenAtMs,
    photo.localDate,
    photo.lat,
    photo.lon,
    photo.altitude,
    photo.regionCode,
    photo.modifiedAtMs,
    photo.tzId,
    photo.cityId,
    photo.width,
    photo.height,
    photo.isFavorite ? 1 : 0,
  ];
}

/** Indexes `row` because array destructuring allocates an iterator per row without a JIT. */
export function toLocatedPhoto(row: LocatedPhotoRow | PhotoRow): LocatedPhoto {
  return {
    assetId: row[0],
    takenAtMs: row[1],
    localDate: row[2],
    lat: row[3],
    lon: row[4],
    altitude: row[5],
    regionCode: row[6],
  };
}

export function toPhotoRef(row: PhotoRow): PhotoRef {
  return {
    ...toLocatedPhoto(row),
    modifiedAtMs: row[7],
    tzId: row[8],
    cityId: row[9],
    width: row[10],
    height: row[11],
    isFavorite: row[12] === 1,
    isAirborne: row[13] === 1,
  };
}
