import type { LocatedPhoto } from '@/entities/photo/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import { HOUR_MS, MINUTE_MS } from '@/shared/lib/date';

import {
  type AirborneCandidate,
  HIGH_ALTITUDE_M,
  MAX_FLIGHT_SPEED_KMH,
} from './airborne-candidates';
import { createCityElevationCheck } from './city-elevation';
import {
  createTrackSearch,
  type OpenTrackCursor,
  type SearchDirection,
  type TrackBounds,
} from './track-search';

const MIN_NEIGHBOR_INTERVAL_MS = MINUTE_MS;
const MAX_NEIGHBOR_INTERVAL_MS = 36 * HOUR_MS;
const NEIGHBOR_RADIUS_KM = 50;
const MAX_NEIGHBOR_SPEED_KMH = 100;
const HIGH_NEIGHBOR_ALTITUDE_M = 2000;
const MAX_GROUND_ALTITUDE_M = 7000;
const MAX_GROUND_SPEED_KMH = 450;

const DIRECTIONS: readonly SearchDirection[] = [-1, 1];

function getMinSpeedKmh(bounds: TrackBounds): number {
  return (bounds.minDistanceKm * HOUR_MS) / bounds.maxIntervalMs;
}

function isNeighbor(bounds: TrackBounds): boolean {
  return (
    bounds.minDistanceKm <= NEIGHBOR_RADIUS_KM &&
    getMinSpeedKmh(bounds) < MAX_NEIGHBOR_SPEED_KMH
  );
}

function isHighNeighbor(bounds: TrackBounds): boolean {
  return bounds.maxAltitudeM > HIGH_NEIGHBOR_ALTITUDE_M && isNeighbor(bounds);
}

/** True for a photo that shows that the traveler was elsewhere. */
function isSearchLimit(bounds: TrackBounds): boolean {
  return (
    bounds.maxDistanceKm > NEIGHBOR_RADIUS_KM &&
    getMinSpeedKmh(bounds) <= MAX_FLIGHT_SPEED_KMH
  );
}

/**
 * A single low neighbor is not enough for a high photo, because it may be the airport. It takes one
 * high neighbor, or a neighbor in each direction.
 */
function hasHighAltitudeNeighbors(
  photo: LocatedPhoto,
  openCursor: OpenTrackCursor
): boolean {
  let neighborCount = 0;
  for (const direction of DIRECTIONS) {
    const findNext = openCursor(photo, direction);
    const nearest = findNext(
      (bounds) => isNeighbor(bounds) || isSearchLimit(bounds)
    );
    if (nearest === null || isSearchLimit(nearest)) continue;
    if (isHighNeighbor(nearest) || ++neighborCount === 2) return true;
    const next = findNext(
      (bounds) => isHighNeighbor(bounds) || isSearchLimit(bounds)
    );
    if (next !== null && !isSearchLimit(next)) return true;
  }
  return false;
}

/** Returns a predicate that is true for a candidate that was taken on the ground. */
export function createGroundEvidenceCheck(
  photos: readonly LocatedPhoto[],
  regionIndex: RegionIndex
): (candidate: AirborneCandidate) => boolean {
  const openCursor = createTrackSearch(
    photos,
    MIN_NEIGHBOR_INTERVAL_MS,
    MAX_NEIGHBOR_INTERVAL_MS
  );
  const isAtCityElevation = createCityElevationCheck(regionIndex);

  return function hasGroundEvidence({ photoIndex, maxLegSpeedKmh }) {
    const photo = photos[photoIndex];
    const { altitude } = photo;
    if (altitude !== null && altitude > HIGH_ALTITUDE_M) {
      return (
        altitude <= MAX_GROUND_ALTITUDE_M &&
        (hasHighAltitudeNeighbors(photo, openCursor) ||
          isAtCityElevation(photo, altitude))
      );
    }
    const isGroundTransport =
      altitude !== null && maxLegSpeedKmh <= MAX_GROUND_SPEED_KMH;
    return (
      isGroundTransport ||
      DIRECTIONS.some((direction) => openCursor(photo, direction)(isNeighbor))
    );
  };
}
