import type { LocatedPhoto } from '@/entities/photo/index.domain';
import { HOUR_MS, MINUTE_MS } from '@/shared/lib/date';
import { getDistanceKm, KM_PER_DEGREE } from '@/shared/lib/geo';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

export const HIGH_ALTITUDE_M = 3000;
/** A higher speed means a second camera or a stale fix. */
export const MAX_FLIGHT_SPEED_KMH = 1300;

const MIN_FAST_SPEED_KMH = 250;
/** A shorter leg may be GPS error. */
const MIN_FAST_LEG_KM = 20;
const MIN_FAST_LEG_DEGREES = MIN_FAST_LEG_KM / KM_PER_DEGREE;
const CLUSTER_INTERVAL_MS = 2 * MINUTE_MS;
const SHORT_LEG_MS = 30 * MINUTE_MS;

interface FastLeg {
  speedKmh: number;
  isShort: boolean;
}

export interface AirborneCandidate {
  photoIndex: number;
  /** The speed of the faster fast leg of the photo's cluster; 0 when neither leg is fast. */
  maxLegSpeedKmh: number;
}

function toFastLeg(distanceKm: number, durationMs: number): FastLeg | null {
  const speedKmh = (distanceKm * HOUR_MS) / durationMs;
  return speedKmh > MIN_FAST_SPEED_KMH && speedKmh <= MAX_FLIGHT_SPEED_KMH
    ? { speedKmh, isShort: durationMs < SHORT_LEG_MS }
    : null;
}

/** Finds the photos whose altitude or legs suggest a flight, in capture order. */
export function* findAirborneCandidates(
  photos: readonly LocatedPhoto[]
): SlicedTask<AirborneCandidate[]> {
  const candidates: AirborneCandidate[] = [];
  let clusterStart = 0;
  let hasHighPhoto = false;
  let inboundLeg: FastLeg | null = null;

  function collectCandidates(clusterEnd: number, outboundLeg: FastLeg | null) {
    const isFlightSpeed =
      (inboundLeg !== null && outboundLeg !== null) ||
      (inboundLeg ?? outboundLeg)?.isShort;
    if (!isFlightSpeed && !hasHighPhoto) return;
    const maxLegSpeedKmh = Math.max(
      inboundLeg?.speedKmh ?? 0,
      outboundLeg?.speedKmh ?? 0
    );
    for (let photoIndex = clusterStart; photoIndex < clusterEnd; photoIndex++) {
      if (isFlightSpeed || (photos[photoIndex].altitude ?? 0) > HIGH_ALTITUDE_M)
        candidates.push({ photoIndex, maxLegSpeedKmh });
    }
  }

  yield* forEachChunk(photos.length, (start, end) => {
    let previous = photos[Math.max(start - 1, 0)];
    for (let index = start; index < end; index++) {
      const photo = photos[index];
      const latDelta = photo.lat - previous.lat;
      const lonDelta = photo.lon - previous.lon;
      const durationMs = photo.takenAtMs - previous.takenAtMs;
      // The planar distance in degrees is an upper bound, and rules out most legs.
      const distanceKm =
        latDelta * latDelta + lonDelta * lonDelta <
        MIN_FAST_LEG_DEGREES * MIN_FAST_LEG_DEGREES
          ? 0
          : getDistanceKm(previous.lat, previous.lon, photo.lat, photo.lon);
      const isLong = distanceKm >= MIN_FAST_LEG_KM;
      if (isLong || durationMs >= CLUSTER_INTERVAL_MS) {
        const leg = isLong ? toFastLeg(distanceKm, durationMs) : null;
        if (leg || inboundLeg || hasHighPhoto) collectCandidates(index, leg);
        clusterStart = index;
        hasHighPhoto = false;
        inboundLeg = leg;
      }
      if ((photo.altitude ?? 0) > HIGH_ALTITUDE_M) hasHighPhoto = true;
      previous = photo;
    }
  });
  collectCandidates(photos.length, null);
  return candidates;
}
