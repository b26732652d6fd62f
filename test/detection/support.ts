import { comparePhotos } from '@/entities/photo/index.domain';
import { loadBundledRegionIndex } from '@/entities/region/index.domain';
import { detectTrips } from '@/features/detect-trips';
import { locateAsset } from '@/features/scan-library/index.domain';
import { MINUTE_MS } from '@/shared/lib/date';
import { KM_PER_DEGREE } from '@/shared/lib/geo';
import { runToCompletion } from '@/shared/lib/task';

import { locateAssets } from '../../scripts/detect-trips/run-scenario';

export const regionIndex = loadBundledRegionIndex();

/** 09:00 on Saturday 2024-06-01 in Japan. */
const START_MS = Date.UTC(2024, 5, 1);
export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;

export const TOKYO = { lat: 35.7, lon: 139.68 };
export const KYOTO = { lat: 35.0394, lon: 135.7292 };
export const NAGANO = { lat: 36.6485, lon: 138.195 };
export const MATSUMOTO = { lat: 36.234, lon: 137.969 };
export const PARIS = { lat: 48.8566, lon: 2.3522 };
/** Lowland, over 250 km from any border. */
export const KAZAKHSTAN = { lat: 47, lon: 70 };

export function moveNorth(point, distanceKm) {
  return { ...point, lat: point.lat + distanceKm / KM_PER_DEGREE };
}

export function createPointPlace(point, fields = {}) {
  return {
    type: 'point',
    label: '',
    ...point,
    radiusM: 500,
    validFrom: null,
    validTo: null,
    ...fields,
  };
}

export function listEligiblePhotos(assets) {
  return locateAssets(assets, regionIndex).photos;
}

/**
 * Builds photos p0, p1... from rows of `[minutes, point, altitude]`. A `regionCode` on the point
 * overrides the map, for rules that depend on an exact distance to a border.
 */
export function createPhotos(rows) {
  return rows
    .map(([minutes, point, altitude = null], index) => ({
      ...locateAsset(
        {
          assetId: `p${index}`,
          takenAtMs: START_MS + Math.round(minutes * MINUTE_MS),
          mediaSubtype: 'photo',
          altitude,
          ...point,
        },
        regionIndex
      ),
      ...point,
    }))
    .sort(comparePhotos);
}

export function runDetection(photos, criteria = {}) {
  const defaults = { homeCountry: 'JP', homeRegion: 'JP-13', skipPlaces: [] };
  return runToCompletion(
    detectTrips(photos, { ...defaults, ...criteria }, regionIndex)
  );
}

export function listAssetIds(trip) {
  return trip.dateRuns.flatMap((run) => run.assetIds);
}
