import sortedLastIndex from 'lodash/sortedLastIndex';
import sumBy from 'lodash/sumBy';

import { isWithinKm } from '@/shared/lib/geo';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import { countWeeks } from './day-sets';
import type { PhotoHabits } from './photo-habits';
import type { Visit } from './types';

/** A day that stays within this distance is routine with any photo count. */
const CORE_DISTANCE_KM = 5;
const MAX_ROUTINE_DISTANCE_KM = 30;
/** The routine ends where the next day is this many times as far, and beyond `maxErrandKm`. */
const MAX_DISTANCE_RATIO = 1.35;
/** The radius of a day's destination, relative to its distance. */
const DESTINATION_RADIUS_RATIO = 0.4;

const LOW_VOLUME_DAY_SCORE = 1;
const HIGH_VOLUME_DAY_SCORE = -1.5;
const SCORE_PER_KM = -0.1;
/** Beyond this distance from the home, ordinary days must be denser than day trips usually are. */
const OUTING_DISTANCE_KM = 22;
const OUTING_SCORE_PER_KM_YEAR = -0.3;
const DAYS_PER_STEP = 200;

/** The visits near one place on one day. */
export interface Excursion {
  visits: Visit[];
  farthestVisit: Visit;
  distanceKm: number;
}

/** Allows for GPS error and for errands slightly farther than any so far. Rounds up to 100 m. */
function addMargin(distanceKm: number): number {
  return Math.ceil((distanceKm * 1.2 + 0.45) * 10) / 10;
}

export const MAX_RADIUS_KM = addMargin(MAX_ROUTINE_DISTANCE_KM);

function countDestinationPhotos({
  visits,
  farthestVisit,
  distanceKm,
}: Excursion): number {
  const radiusKm = distanceKm * DESTINATION_RADIUS_RATIO;
  return sumBy(visits, (visit) =>
    isWithinKm(visit, farthestVisit, radiusKm) ? visit.photoCount : 0
  );
}

/** Chooses the radius that covers the most ordinary days and the fewest outings. */
export function* chooseRadiusKm(
  excursions: readonly Excursion[],
  { allDays, ordinaryPhotoCount }: PhotoHabits,
  maxErrandKm: number,
  homeDistanceKm: number
): SlicedTask<number> {
  const outer = excursions
    .filter(({ distanceKm }) => distanceKm > CORE_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const distancesKm = outer.map(({ distanceKm }) => distanceKm);
  yield;

  const cumulativeScores = [0];
  yield* forEachChunk(
    outer.length,
    (start, end) => {
      for (let index = start; index < end; index++) {
        const isHighVolume =
          ordinaryPhotoCount !== null &&
          countDestinationPhotos(outer[index]) > ordinaryPhotoCount;
        cumulativeScores.push(
          cumulativeScores[index] +
            (isHighVolume ? HIGH_VOLUME_DAY_SCORE : LOW_VOLUME_DAY_SCORE)
        );
      }
    },
    DAYS_PER_STEP
  );

  const yearCount = countWeeks(allDays) / 52;
  const outingRadiusKm = Math.max(
    OUTING_DISTANCE_KM - homeDistanceKm,
    addMargin(CORE_DISTANCE_KM)
  );
  let previousKm = Math.max(
    ...excursions.map(({ distanceKm }) =>
      distanceKm > CORE_DISTANCE_KM ? 0 : distanceKm
    )
  );
  let best = { radiusKm: 0, score: -Infinity };
  for (const distanceKm of [previousKm, ...distancesKm]) {
    const limitKm = Math.max(previousKm * MAX_DISTANCE_RATIO, maxErrandKm);
    if (distanceKm > Math.min(limitKm, MAX_ROUTINE_DISTANCE_KM)) break;
    previousKm = distanceKm;
    const radiusKm = addMargin(distanceKm);
    const score =
      cumulativeScores[sortedLastIndex(distancesKm, radiusKm)] +
      radiusKm * SCORE_PER_KM +
      Math.max(radiusKm - outingRadiusKm, 0) *
        yearCount *
        OUTING_SCORE_PER_KM_YEAR;
    if (score > best.score) best = { radiusKm, score };
  }
  return best.radiusKm;
}
