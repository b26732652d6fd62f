import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { createUpsertStatements } from '@/shared/lib/sql';
import type { SlicedTask } from '@/shared/lib/task';
import type { SqlDatabase, SqlStatement } from '@/shared/ports';

import type { DetectedTrip, Trip, TripDay } from '../model/types';

/** The trips are one JSON value because a launch reads all of them and detection replaces all of them. */
export const TRIP_SCHEMA = [
  `CREATE TABLE trip_list AS SELECT '' AS input_key, '[]' AS trips`,
  'CREATE TABLE trip_photos (trip_id TEXT PRIMARY KEY, date_runs TEXT NOT NULL)',
];

/** A query with one row of `trip_id` and `asset_id` per trip photo. */
export const TRIP_MEMBERS = `SELECT trip_id, CAST(asset.value AS TEXT) AS asset_id
  FROM trip_photos, json_each(date_runs) AS run, json_each(run.value, '$.assetIds') AS asset`;

const TRIPS_PER_STEP = 100;

/** Returns the statements that replace all stored trips. `inputKey` identifies the input of their detection. */
export function* serializeTrips(
  detectedTrips: readonly DetectedTrip[],
  inputKey: string
): SlicedTask<{ trips: Trip[]; statements: SqlStatement[] }> {
  const trips: Trip[] = [];
  const rows: string[][] = [];
  for (const { dateRuns, ...trip } of detectedTrips) {
    trips.push(trip);
    rows.push([trip.id, JSON.stringify(dateRuns)]);
    if (trips.length % TRIPS_PER_STEP === 0) yield;
  }
  const statements = [
    {
      sql: 'UPDATE trip_list SET input_key = ?, trips = ?',
      parameters: [inputKey, JSON.stringify(trips)],
    },
    { sql: 'DELETE FROM trip_photos' },
    ...createUpsertStatements('trip_photos', rows),
  ];
  return { trips, statements };
}

export type TripRepository = ReturnType<typeof createTripRepository>;

export function createTripRepository(database: SqlDatabase) {
  return {
    async getInputKey(): Promise<string> {
      const [[inputKey]] = await database.queryRows<[string]>(
        'SELECT input_key FROM trip_list'
      );
      return inputKey;
    },

    async listTrips(): Promise<Trip[]> {
      const [[json]] = await database.queryRows<[string]>(
        'SELECT trips FROM trip_list'
      );
      return JSON.parse(json) as Trip[];
    },

    /** One entry per local date, in date order. Empty for an unknown `tripId`. */
    async listTripDays(tripId: string): Promise<TripDay[]> {
      const rows = await database.queryRows<[string]>(
        'SELECT date_runs FROM trip_photos WHERE trip_id = ?',
        [tripId]
      );
      const dateRuns = rows.flatMap(([json]) => JSON.parse(json) as TripDay[]);
      const days = Object.entries(groupBy(dateRuns, 'localDate')).map(
        ([localDate, runs]) => ({
          localDate,
          assetIds: runs.flatMap((run) => run.assetIds),
        })
      );
      return sortBy(days, 'localDate');
    },
  };
}
