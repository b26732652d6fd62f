import sortedLastIndex from 'lodash/sortedLastIndex';

import type { PhotoHabits } from './photo-habits';

/** A day that stays this close is routine, however many photos it has. */
const CORE_DISTANCE_KM = 5;
const MAX_ROUTINE_DISTANCE_KM = 30;
/** The routine ends where the next day is this many times as far... */
const MAX_DISTANCE_RATIO = 1.35;
/** ...and beyond this distance, which is larger when photo counts tell errands from outings. */
const MAX_ERRAND_KM = 12;
const MAX_LOW_VOLUME_ERRAND_KM = 25;

const LOW_VOLUME_DAY_SCORE = 1;
const HIGH_VOLUME_DAY_SCORE = -2;
const SCORE_PER_KM = -0.1;

/** Allows for GPS error and for errands slightly farther than any so far. Rounds up to 100 m. */
function addMargin(distanceKm: number): number {
  return Math.ceil((distanceKm * 1.2 + 0.45) * 10) / 10;
}

export const MAX_RADIUS_KM = addMargin(MAX_ROUTINE_DISTANCE_KM);

/**
 * Chooses the radius that covers the most ordinary days and the fewest outings.
 * `distancesByDay` holds the farthest distance from the place on each day.
 */
export function chooseRadiusKm(
  distancesByDay: ReadonlyMap<number, number>,
  { highVolumeDays }: PhotoHabits
): number {
  let coreKm = 0;
  const outerDays: { day: number; distanceKm: number }[] = [];
  distancesByDay.forEach((distanceKm, day) => {
    if (distanceKm > CORE_DISTANCE_KM) outerDays.push({ day, distanceKm });
    else coreKm = Math.max(coreKm, distanceKm);
  });
  outerDays.sort((first, second) => first.distanceKm - second.distanceKm);

  const distancesKm = outerDays.map(({ distanceKm }) => distanceKm);
  const cumulativeScores = [0];
  outerDays.forEach(({ day }, index) => {
    const score = highVolumeDays?.has(day)
      ? HIGH_VOLUME_DAY_SCORE
      : LOW_VOLUME_DAY_SCORE;
    cumulativeScores.push(cumulativeScores[index] + score);
  });
  const getScore = (radiusKm: number) =>
    cumulativeScores[sortedLastIndex(distancesKm, radiusKm)] +
    radiusKm * SCORE_PER_KM;

  const maxErrandKm = highVolumeDays ? MAX_LOW_VOLUME_ERRAND_KM : MAX_ERRAND_KM;
  let bestRadiusKm = addMargin(coreKm);
  let previousKm = coreKm;
  for (const distanceKm of distancesKm) {
    const limitKm = Math.max(previousKm * MAX_DISTANCE_RATIO, maxErrandKm);
    if (distanceKm > Math.min(limitKm, MAX_ROUTINE_DISTANCE_KM)) break;
    previousKm = distanceKm;
    const radiusKm = addMargin(distanceKm);
    if (getScore(radiusKm) > getScore(bestRadiusKm)) bestRadiusKm = radiusKm;
  }
  return bestRadiusKm;
}
