import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';
import uniqWith from 'lodash/uniqWith';

import { type Coordinates, isWithinKm } from '@/shared/lib/geo';
import type { SlicedTask } from '@/shared/lib/task';

import { MIN_ANCHOR_SEPARATION_KM } from './anchors';
import {
  AREA_RADIUS_KM,
  mergeNearbyGroups,
  sliceCluster,
  sliceClusters,
} from './clusters';
import { countWeeks, sliceDays, sortDistinctDays } from './day-sets';
import { findResidences, MIN_WEEK_COUNT } from './residences';
import { getMedianPosition } from './statistics';
import { fillTimeline, segmentTimeline } from './timeline';
import type { Cluster, DayRange, Residence } from './types';
import { omitWorkplaces } from './workplaces';

/** A neighborhood with a smaller share of the area's days is not recognizable as the home. */
const MIN_HOME_DAY_SHARE = 0.2;
/** After a move within an area, each home has at least this share of its days on its own side. */
const MIN_EXCLUSIVE_SHARE = 0.85;

export interface Home extends Coordinates, DayRange {}

/** Returns more than one home when the user moved within the area. */
function* locateHomes(
  residence: Residence,
  neighborhoods: readonly Cluster[]
): SlicedTask<Home[]> {
  const area = sliceCluster(residence.area, residence);
  // Adjacent neighborhoods of one home would alternate in the timeline; the most visited is first.
  const candidates = uniqWith(
    neighborhoods.filter(
      (neighborhood) =>
        neighborhood.days.length >= MIN_WEEK_COUNT &&
        isWithinKm(neighborhood, area, AREA_RADIUS_KM)
    ),
    (left, right) => isWithinKm(left, right, MIN_ANCHOR_SEPARATION_KM)
  );
  const getOwnDays = (segment: Residence) =>
    sliceDays(segment.area.days, segment);
  const timeline = yield* segmentTimeline(
    yield* sliceClusters(candidates, residence)
  );
  const segments = timeline.filter(
    (segment) =>
      getOwnDays(segment).length >=
      MIN_HOME_DAY_SHARE * sliceDays(area.days, segment).length
  );
  const mainSegment = maxBy(segments, (segment) => getOwnDays(segment).length);
  const hasMoved =
    segments.length > 1 &&
    segments.every(
      (segment) =>
        countWeeks(getOwnDays(segment)) >= MIN_WEEK_COUNT &&
        getOwnDays(segment).length >=
          MIN_EXCLUSIVE_SHARE * segment.area.days.length
    );
  const homeSegments = hasMoved ? segments : [mainSegment ?? residence];
  return fillTimeline(homeSegments, residence).map((segment) => ({
    // One visit per day, because a day trip has many more visits than a day at home.
    ...getMedianPosition(
      uniqBy(sliceCluster(segment.area, segment).visits, 'day')
    ),
    firstDay: segment.firstDay,
    lastDay: segment.lastDay,
  }));
}

/** Finds the user's homes, in time order. */
export function* findHomes(
  allNeighborhoods: readonly Cluster[]
): SlicedTask<Home[]> {
  const neighborhoods = yield* omitWorkplaces(allNeighborhoods);
  const areas = yield* mergeNearbyGroups(neighborhoods, AREA_RADIUS_KM);
  const allDays = sortDistinctDays(areas.flatMap((area) => area.days));
  const homes: Home[] = [];
  for (const residence of yield* findResidences(areas, allDays))
    homes.push(...(yield* locateHomes(residence, neighborhoods)));
  return homes;
}
