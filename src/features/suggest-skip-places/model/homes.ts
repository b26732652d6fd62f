import maxBy from 'lodash/maxBy';

import { type Coordinates, isWithinKm } from '@/shared/lib/geo';
import type { SlicedTask } from '@/shared/lib/task';

import { mergeNearbyGroups, sliceCluster, sliceClusters } from './clusters';
import { countWeeks, sliceDays, sortDistinctDays } from './day-sets';
import { findResidences, MIN_WEEK_COUNT } from './residences';
import { getMedianPosition } from './statistics';
import { fillTimeline, segmentTimeline } from './timeline';
import type { Cluster, DayRange, Residence } from './types';

const AREA_RADIUS_KM = 25;
/** A neighborhood with a smaller share of the area's days is not recognizable as the home. */
const MIN_HOME_DAY_SHARE = 0.2;
/** After a move within an area, each home has at least this share of its days on its own side. */
const MIN_EXCLUSIVE_SHARE = 0.85;

export interface Home extends Coordinates, DayRange {}

/** Returns more than one home when the user moved within the area. */
function* locateHomes(
  residence: Residence<Cluster>,
  neighborhoods: readonly Cluster[]
): SlicedTask<Home[]> {
  const area = sliceCluster(residence.area, residence);
  const candidates = neighborhoods.filter(
    (neighborhood) =>
      neighborhood.days.length >= MIN_WEEK_COUNT &&
      isWithinKm(neighborhood, area, AREA_RADIUS_KM)
  );
  const getOwnDays = (segment: Residence<Cluster>) =>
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
    ...getMedianPosition(sliceCluster(segment.area, segment).visits),
    firstDay: segment.firstDay,
    lastDay: segment.lastDay,
  }));
}

/** Finds the user's homes, in time order. */
export function* findHomes(
  neighborhoods: readonly Cluster[]
): SlicedTask<Home[]> {
  const areas = yield* mergeNearbyGroups(neighborhoods, AREA_RADIUS_KM);
  const allDays = sortDistinctDays(areas.flatMap((area) => area.days));
  const homes: Home[] = [];
  for (const residence of yield* findResidences(areas, allDays))
    homes.push(...(yield* locateHomes(residence, neighborhoods)));
  return homes;
}
