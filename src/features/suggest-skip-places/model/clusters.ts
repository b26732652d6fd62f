import groupBy from 'lodash/groupBy';

import type { LocatedPhoto } from '@/entities/photo/index.domain';
import { HOUR_MS, toEpochDay } from '@/shared/lib/date';
import { getDistanceKm, KM_PER_DEGREE } from '@/shared/lib/geo';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import { sliceDays, sortDistinctDays } from './day-sets';
import type { Cluster, DayRange, DaySet, Visit } from './types';

export const NEIGHBORHOOD_RADIUS_KM = 2;
export const AREA_RADIUS_KM = 25;

const CELLS_PER_DEGREE = 400;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1;
const CLUSTERS_PER_STEP = 100;
const DEGREES_PER_HOUR = 15;

type VisitGroup = Omit<Cluster, 'days'> & Partial<DaySet>;

/** A cell has one visit per day. */
function countDays(group: VisitGroup): number {
  return (group.days ?? group.visits).length;
}

/** True from 18:00 to 06:00 in mean solar time, which needs no time zone. */
function isEvening({ takenAtMs, lon }: LocatedPhoto): boolean {
  const hour = Math.abs(takenAtMs / HOUR_MS + lon / DEGREES_PER_HOUR) % 24;
  return hour >= 18 || hour < 6;
}

/** Reduces the photos on land to one visit per grid cell and date. */
function* collectCells(
  photos: readonly LocatedPhoto[]
): SlicedTask<VisitGroup[]> {
  const cells = new Map<number, VisitGroup>();
  let lastDate = '';
  let day = 0;
  yield* forEachChunk(photos.length, (start, end) => {
    for (let index = start; index < end; index++) {
      const { lat, lon, localDate, regionCode } = photos[index];
      if (regionCode === null) continue;
      if (localDate !== lastDate) {
        lastDate = localDate;
        day = toEpochDay(localDate);
      }
      const key =
        (((lat + 90) * CELLS_PER_DEGREE) | 0) * COLUMN_COUNT +
        (((lon + 180) * CELLS_PER_DEGREE) | 0);
      let cell = cells.get(key);
      if (cell === undefined) {
        cell = { lat, lon, visits: [] };
        cells.set(key, cell);
      }
      let visit = cell.visits.at(-1);
      if (visit?.day !== day) {
        visit = { lat, lon, day, photoCount: 0, hasEveningPhoto: false };
        cell.visits.push(visit);
      }
      visit.photoCount++;
      visit.hasEveningPhoto ||= isEvening(photos[index]);
    }
  });
  return [...cells.values()];
}

/**
 * Leader clustering: in descending order of days, a group joins the most visited leader within
 * `radiusKm`, or becomes a leader.
 */
export function* mergeNearbyGroups(
  groups: readonly VisitGroup[],
  radiusKm: number
): SlicedTask<Cluster[]> {
  const groupsByDayCount = groupBy(groups, countDays);
  // Integer keys enumerate in ascending order, which makes this a linear-time sort.
  const ordered = Object.values(groupsByDayCount).reverse().flat();
  const clusters: Cluster[] = [];
  // A leader is listed in its own latitude row and both adjacent rows.
  const leadersByRow: Record<number, Cluster[] | undefined> = {};

  function findLeaderVisits({ lat, lon }: VisitGroup): Visit[] {
    const row = Math.floor(((lat + 90) * KM_PER_DEGREE) / radiusKm);
    const leader = leadersByRow[row]?.find(
      (other) => getDistanceKm(lat, lon, other.lat, other.lon) <= radiusKm
    );
    if (leader) return leader.visits;
    const cluster: Cluster = { lat, lon, visits: [], days: [] };
    clusters.push(cluster);
    for (const offset of [-1, 0, 1])
      (leadersByRow[row + offset] ??= []).push(cluster);
    return cluster.visits;
  }

  for (const [index, group] of ordered.entries()) {
    if (index % CLUSTERS_PER_STEP === 0) yield;
    const visits = findLeaderVisits(group);
    for (const visit of group.visits) visits.push(visit);
  }
  for (const cluster of clusters) {
    cluster.days = sortDistinctDays(cluster.visits.map((visit) => visit.day));
    yield;
  }
  return clusters;
}

export function* findNeighborhoods(
  photos: readonly LocatedPhoto[]
): SlicedTask<Cluster[]> {
  return yield* mergeNearbyGroups(
    yield* collectCells(photos),
    NEIGHBORHOOD_RADIUS_KM
  );
}

export function getEveningDays({ visits }: Cluster): Set<number> {
  return new Set(
    visits.filter((visit) => visit.hasEveningPhoto).map((visit) => visit.day)
  );
}

export function sliceCluster(cluster: Cluster, range: DayRange): Cluster {
  return {
    ...cluster,
    days: sliceDays(cluster.days, range),
    visits: cluster.visits.filter(
      ({ day }) => day >= range.firstDay && day <= range.lastDay
    ),
  };
}

/** Omits clusters without a visit in `range`. */
export function* sliceClusters(
  clusters: readonly Cluster[],
  range: DayRange
): SlicedTask<Cluster[]> {
  const slices: Cluster[] = [];
  for (const [index, cluster] of clusters.entries()) {
    if (index % CLUSTERS_PER_STEP === 0) yield;
    const slice = sliceCluster(cluster, range);
    if (slice.days.length > 0) slices.push(slice);
  }
  return slices;
}
