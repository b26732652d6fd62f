import round from 'lodash/round';

import { getDistanceKm } from '@/shared/lib/geo';
import type { Versioned } from '@/shared/lib/record-store';

import type { Area, StoredPlace } from './skip-place-schema';
import type { SkipPlaceFields } from './types';

/** Rounding moves a point by at most 0.8 km, so a deleted place leaves no exact address behind. */
const ORIGIN_DECIMAL_COUNT = 2;
const MIN_MATCH_DISTANCE_M = 1500;

export function createOriginArea({ label, ...area }: SkipPlaceFields): Area {
  if (area.type === 'region') return area;
  return {
    ...area,
    lat: round(area.lat, ORIGIN_DECIMAL_COUNT),
    lon: round(area.lon, ORIGIN_DECIMAL_COUNT),
  };
}

function endsBefore({ validTo }: Area, { validFrom }: Area): boolean {
  return validTo !== null && validFrom !== null && validTo < validFrom;
}

function isSameArea(left: Area, right: Area): boolean {
  if (endsBefore(left, right) || endsBefore(right, left)) return false;
  if (left.type === 'region') {
    return right.type === 'region' && left.regionCode === right.regionCode;
  }
  return (
    right.type === 'point' &&
    getDistanceKm(left.lat, left.lon, right.lat, right.lon) * 1000 <=
      Math.max(MIN_MATCH_DISTANCE_M, Math.min(left.radiusM, right.radiusM) / 2)
  );
}

/** Whether another phone created `other` for the area of `suggestion`. */
export function isSamePlace(
  suggestion: StoredPlace,
  other: StoredPlace
): boolean {
  const { fields, origin } = suggestion;
  if (!fields || origin.deviceId === other.origin.deviceId) return false;
  return (
    origin.suggestionKey === other.origin.suggestionKey ||
    [other.origin.area, other.fields].some(
      (area) => area && isSameArea(fields, area)
    )
  );
}

function hasPrecedence(
  other: Versioned<StoredPlace>,
  { origin }: StoredPlace
): boolean {
  const otherOrigin = other.value.origin;
  const isEditedSuggestion =
    otherOrigin.suggestionKey !== null && !other.isSuggested;
  if (isEditedSuggestion) return true;
  return otherOrigin.createdAtMs === origin.createdAtMs
    ? otherOrigin.deviceId > origin.deviceId
    : otherOrigin.createdAtMs < origin.createdAtMs;
}

/**
 * Whether `record` is an unedited suggestion of a place that another phone has added, edited or
 * deleted. It depends only on synced data, so every phone hides the same records.
 */
export function isDuplicateSuggestion(
  record: Versioned<StoredPlace>,
  allRecords: readonly Versioned<StoredPlace>[]
): boolean {
  return (
    record.isSuggested &&
    allRecords.some(
      (other) =>
        isSamePlace(record.value, other.value) &&
        hasPrecedence(other, record.value)
    )
  );
}
