import { type Coordinates, getDistanceKm } from '@/shared/lib/geo';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import { findAnchors } from './anchors';
import { measurePhotoHabits, type PhotoHabits } from './photo-habits';
import { chooseRadiusKm, MAX_RADIUS_KM } from './routine-radius';
import type { Anchor, Cluster, RoutinePlace, Visit } from './types';

export const NEIGHBORHOOD_RADIUS_KM = 2;

const VISITS_PER_STEP = 500;

function isWithin(
  first: Coordinates,
  second: Coordinates,
  radiusKm: number
): boolean {
  return (
    getDistanceKm(first.lat, first.lon, second.lat, second.lon) <= radiusKm
  );
}

function isCovered(
  point: Coordinates,
  places: readonly RoutinePlace[]
): boolean {
  return places.some((place) => isWithin(point, place, place.radiusKm));
}

/** Assigns each visit to its nearest anchor, and gives each anchor a radius for its visits. */
function* fitPlaces(
  anchors: readonly Anchor[],
  neighborhoods: readonly Cluster[],
  habits: PhotoHabits
): SlicedTask<RoutinePlace[]> {
  const visits = neighborhoods.flatMap((neighborhood) => neighborhood.visits);
  const assignments = anchors.map(() => ({
    visits: [] as Visit[],
    distancesKm: [] as number[],
    distancesByDay: new Map<number, number>(),
  }));

  function assignVisit(visit: Visit) {
    const distancesKm = anchors.map(({ lat, lon }) =>
      getDistanceKm(lat, lon, visit.lat, visit.lon)
    );
    const distanceKm = Math.min(...distancesKm);
    if (distanceKm > MAX_RADIUS_KM) return;
    const assignment = assignments[distancesKm.indexOf(distanceKm)];
    assignment.visits.push(visit);
    assignment.distancesKm.push(distanceKm);
    if (distanceKm >= (assignment.distancesByDay.get(visit.day) ?? 0))
      assignment.distancesByDay.set(visit.day, distanceKm);
  }

  yield* forEachChunk(
    visits.length,
    (start, end) => visits.slice(start, end).forEach(assignVisit),
    VISITS_PER_STEP
  );
  const places: RoutinePlace[] = [];
  for (const [anchorIndex, assignment] of assignments.entries()) {
    const radiusKm = chooseRadiusKm(assignment.distancesByDay, habits);
    places.push({
      ...anchors[anchorIndex],
      radiusKm,
      visits: assignment.visits.filter(
        (_, index) => assignment.distancesKm[index] <= radiusKm
      ),
    });
    yield;
  }
  return places;
}

/** Covers the routine around `home` with as few places as possible. The home comes first. */
export function* findRoutinePlaces(
  home: Coordinates,
  neighborhoods: readonly Cluster[]
): SlicedTask<RoutinePlace[]> {
  const habits = yield* measurePhotoHabits(home, neighborhoods);
  const anchors = yield* findAnchors(home, neighborhoods, habits);
  const nearby = neighborhoods.filter((neighborhood) =>
    anchors.some((anchor) =>
      isWithin(neighborhood, anchor, MAX_RADIUS_KM + NEIGHBORHOOD_RADIUS_KM)
    )
  );

  // A shop or a school needs its own place only when the rest of the routine does not reach it.
  const mainAnchors = anchors.filter((anchor) => anchor.role !== 'other');
  const otherAnchors = anchors.filter((anchor) => anchor.role === 'other');
  const mainNeighborhoods = nearby.filter(
    (neighborhood) =>
      !otherAnchors.some((anchor) =>
        isWithin(neighborhood, anchor, NEIGHBORHOOD_RADIUS_KM)
      )
  );
  let places = yield* fitPlaces(mainAnchors, mainNeighborhoods, habits);
  if (otherAnchors.length > 0) {
    const uncovered = otherAnchors.filter(
      (anchor) => !isCovered(anchor, places)
    );
    places = yield* fitPlaces([...mainAnchors, ...uncovered], nearby, habits);
  }

  const necessaryPlaces: RoutinePlace[] = [];
  for (const place of places) {
    if (place.visits.some((visit) => !isCovered(visit, necessaryPlaces)))
      necessaryPlaces.push(place);
    yield;
  }
  return necessaryPlaces;
}
