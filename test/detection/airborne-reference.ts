import { HOUR_MS, MINUTE_MS } from '@/shared/lib/date';
import { getSeparationKm } from '@/shared/lib/geo';

import { regionIndex } from './support';

function measureLeg(first, second) {
  const distanceKm = getSeparationKm(first, second);
  const durationMs = Math.abs(first.takenAtMs - second.takenAtMs);
  return {
    distanceKm,
    durationMs,
    speedKmh: (distanceKm * HOUR_MS) / durationMs,
  };
}

/** `sequence` starts at the photo and leads away from it in time. */
function findOuterFastLeg(sequence) {
  const leg = sequence
    .slice(1)
    .map((photo, index) => measureLeg(sequence[index], photo))
    .find(
      ({ distanceKm, durationMs }) =>
        distanceKm >= 20 || durationMs >= 2 * MINUTE_MS
    );
  return leg &&
    leg.distanceKm >= 20 &&
    leg.speedKmh > 250 &&
    leg.speedKmh <= 1300
    ? [leg]
    : [];
}

function listNeighbors([photo, ...others], isHigh) {
  const neighbors = [];
  for (const other of others) {
    const { distanceKm, durationMs, speedKmh } = measureLeg(photo, other);
    if (isHigh && distanceKm > 50 && speedKmh <= 1300) break;
    if (
      durationMs >= MINUTE_MS &&
      durationMs <= 36 * HOUR_MS &&
      distanceKm <= 50 &&
      speedKmh < 100
    )
      neighbors.push(other);
  }
  return neighbors;
}

/** The airborne rules without any optimization: quadratic, for comparison only. */
export function isAirborneByReference(photo, index, photos) {
  const { altitude, lat, lon } = photo;
  const sequences = [photos.slice(0, index + 1).reverse(), photos.slice(index)];
  const fastLegs = sequences.flatMap(findOuterFastLeg);
  const isHigh = altitude > 3000;
  const isCandidate =
    isHigh ||
    fastLegs.length === 2 ||
    fastLegs.some((leg) => leg.durationMs < 30 * MINUTE_MS);

  const [before, after] = sequences.map((sequence) =>
    listNeighbors(sequence, isHigh)
  );
  const neighbors = [...before, ...after];
  const hasNeighbor = isHigh
    ? altitude <= 7000 &&
      (neighbors.some((other) => other.altitude > 2000) ||
        (before.length > 0 && after.length > 0))
    : neighbors.length > 0;
  const isAtCityElevation =
    isHigh &&
    regionIndex
      .findCitiesWithin(lat, lon, 30)
      .some(
        (city) =>
          city.elevationM !== null &&
          Math.abs(city.elevationM - altitude) <= 500
      );
  const isGroundTransport =
    altitude !== null &&
    !isHigh &&
    fastLegs.every((leg) => leg.speedKmh <= 450);
  return (
    isCandidate && !hasNeighbor && !isAtCityElevation && !isGroundTransport
  );
}
