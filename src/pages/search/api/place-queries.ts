import { IS_AIRBORNE } from '@/entities/photo/index.domain';
import { TRIP_MEMBERS } from '@/entities/trip/index.domain';
import type { LocalDate } from '@/shared/lib/date';
import type { StackRoutes } from '@/shared/navigation';
import type { SqlDatabase } from '@/shared/ports';

export type CityPhotoRow = [
  regionCode: string,
  cityId: number | null,
  photoCount: number,
  firstAssetId: string,
  firstTakenAtMs: number,
];

/** A trip, or a date with photos outside any trip. Dates and count cover the photos in one place. */
export type VisitRow = [
  tripId: string | null,
  localDates: string,
  photoCount: number,
  firstAssetId: string,
  firstTakenAtMs: number,
];

export function getVisitDates([, localDates]: VisitRow): [
  startDate: LocalDate,
  endDate: LocalDate,
] {
  const dates = localDates.split(',').sort();
  return [dates[0], dates[dates.length - 1]];
}

// With exactly one MIN aggregate, SQLite takes the bare `asset_id` from the row with that minimum.

/** Ground photos only, most photos first. */
export function countPhotosByCity(
  database: SqlDatabase
): Promise<CityPhotoRow[]> {
  return database.queryRows(
    `SELECT region_code, city_id, COUNT(*) AS photo_count, asset_id, MIN(taken_at_ms) FROM photo
     WHERE region_code IS NOT NULL AND NOT ${IS_AIRBORNE}
     GROUP BY region_code, city_id ORDER BY photo_count DESC`
  );
}

/** Newest first. */
export function listVisits(
  database: SqlDatabase,
  placeId: StackRoutes['PlaceVisits']
): Promise<VisitRow[]> {
  const [condition, parameter] =
    'cityId' in placeId
      ? ['city_id = ?', placeId.cityId]
      : ['? IN (region_code, substr(region_code, 1, 2))', placeId.areaCode];
  return database.queryRows(
    `WITH trip_member AS MATERIALIZED (${TRIP_MEMBERS})
     SELECT trip_id, group_concat(DISTINCT local_date), COUNT(*), asset_id, MIN(taken_at_ms) AS first_ms
     FROM photo LEFT JOIN trip_member USING (asset_id)
     WHERE ${condition} AND NOT ${IS_AIRBORNE}
     GROUP BY COALESCE(trip_id, local_date) ORDER BY first_ms DESC`,
    [parameter]
  );
}
