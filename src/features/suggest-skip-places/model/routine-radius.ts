import sortedLastIndex from 'lodash/sortedLastIndex';
import sumBy from 'lodash/sumBy';

import { isWithinKm } from '@/shared/lib/geo';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import { getQuantile } from './statistics';
import type { Visit } from './types';

/** A day that stays within this distance, or this quantile, is routine with any photo count. */
const CORE_DISTANCE_KM = 5;
const CORE_QUANTILE = 0.5;
const MAX_ROUTINE_DISTANCE_KM = 30;
/** The routine ends where the next day is this many times as far, and beyond `maxErrandKm`. */
const MAX_DISTANCE_RATIO = 1.35;
/** The radius of a day's destination, relative to its distance. */
const DESTINATION_RADIUS_RATIO = 0.4;

const LOW_VOLUME_DAY_SCORE = 1;
const HIGH_VOLUME_DAY_SCORE = -2;
const SCORE_PER_KM = -0.1;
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
  ordinaryPhotoCount: number | null,
  maxErrandKm: number
): SlicedTask<number> {
  const allDistancesKm = excursions.map(({ distanceKm }) => distanceKm);
  const coreLimitKm = Math.max(
    getQuantile(allDistancesKm, CORE_QUANTILE),
    CORE_DISTANCE_KM
  );
  const outer = excursions
    .filter(({ distanceKm }) => distanceKm > coreLimitKm)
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

  const coreKm = Math.max(
    ...allDistancesKm.filter((distanceKm) => distanceKm <= coreLimitKm)
  );
  let previousKm = Math.min(coreKm, MAX_ROUTINE_DISTANCE_KM);
  let best = { radiusKm: 0, score: -Infinity };
  for (const distanceKm of [previousKm, ...distancesKm]) {
    const limitKm = Math.max(previousKm * MAX_DISTANCE_RATIO, maxErrandKm);
    if (distanceKm > Math.min(limitKm, MAX_ROUTINE_DISTANCE_KM)) break;
    previousKm = distanceKm;
    const radiusKm = addMargin(distanceKm);
    const score =
      cumulativeScores[sortedLastIndex(distancesKm, radiusKm)] +
      radiusKm * SCORE_PER_KM;
    if (score > best.score) best = { radiusKm, score };
  }
  return best.radiusKm;
}
