import difference from 'lodash/difference';

import { isWithinKm } from '@/shared/lib/geo';
import type { SlicedTask } from '@/shared/lib/task';

import { hasWorkweekPattern, MAX_COMMUTE_KM } from './anchors';
import { AREA_RADIUS_KM, getEveningDays, mergeNearbyGroups } from './clusters';
import { countWeeks, getDayRange, sliceDays } from './day-sets';
import { MIN_WEEK_COUNT } from './residences';
import type { Cluster } from './types';

const MAX_WORK_EVENING_SHARE = 0.05;
const MIN_HOME_EVENING_SHARE = 0.25;
/** The area that the user commutes from has photos in at least this share of the workplace's weeks. */
const MIN_HOME_WEEK_SHARE = 0.5;

interface CommutePattern {
  isWorkplace(neighborhood: Cluster): boolean;
  isHome(area: Cluster): boolean;
}

function getEveningShare(cluster: Cluster): number {
  return getEveningDays(cluster).size / cluster.days.length;
}

const WEEKDAY_COMMUTE: CommutePattern = {
  isWorkplace: ({ days }) => hasWorkweekPattern(days),
  isHome: ({ days }) => !hasWorkweekPattern(days),
};

const DAYTIME_COMMUTE: CommutePattern = {
  isWorkplace: (neighborhood) =>
    getEveningShare(neighborhood) < MAX_WORK_EVENING_SHARE,
  isHome: (area) =>
    WEEKDAY_COMMUTE.isHome(area) &&
    getEveningShare(area) >= MIN_HOME_EVENING_SHARE,
};

function isCommuteOrigin(area: Cluster, workplace: Cluster): boolean {
  const { days } = workplace;
  return (
    isWithinKm(area, workplace, MAX_COMMUTE_KM) &&
    countWeeks(sliceDays(area.days, getDayRange(days))) >=
      Math.max(MIN_HOME_WEEK_SHARE * countWeeks(days), MIN_WEEK_COUNT)
  );
}

function* omitByPattern(
  neighborhoods: readonly Cluster[],
  { isWorkplace, isHome }: CommutePattern
): SlicedTask<readonly Cluster[]> {
  const candidates: Cluster[] = [];
  for (const neighborhood of neighborhoods) {
    if (countWeeks(neighborhood.days) < MIN_WEEK_COUNT) continue;
    if (isWorkplace(neighborhood)) candidates.push(neighborhood);
    yield;
  }
  if (candidates.length === 0) return neighborhoods;

  const areas = yield* mergeNearbyGroups(
    difference(neighborhoods, candidates),
    AREA_RADIUS_KM
  );
  const workplaces: Cluster[] = [];
  for (const candidate of candidates) {
    if (areas.some((area) => isCommuteOrigin(area, candidate) && isHome(area)))
      workplaces.push(candidate);
    yield;
  }
  return difference(neighborhoods, workplaces);
}

/**
 * Omits the neighborhoods that the user commutes to, because one office can have more photo days
 * than any neighborhood around the home.
 */
export function* omitWorkplaces(
  neighborhoods: readonly Cluster[]
): SlicedTask<readonly Cluster[]> {
  return yield* omitByPattern(
    yield* omitByPattern(neighborhoods, WEEKDAY_COMMUTE),
    DAYTIME_COMMUTE
  );
}
