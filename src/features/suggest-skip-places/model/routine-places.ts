import union from 'lodash/union';
import uniqWith from 'lodash/uniqWith';

import {
  type Coordinates,
  getSeparationKm,
  isWithinKm,
} from '@/shared/lib/geo';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import { findAnchors } from './anchors';
import { mergeNearbyGroups, NEIGHBORHOOD_RADIUS_KM } from './clusters';
import { sortDistinctDays } from './day-sets';
import { measurePhotoHabits, type PhotoHabits } from './photo-habits';
import {
  chooseRadiusKm,
  type Excursion,
  MAX_RADIUS_KM,
} from './routine-radius';
import type { Anchor, Cluster, RoutinePlace, Visit } from './types';

const MIN_NEIGHBORHOOD_WEEK_SHARE = 0.1;
/** A routine without one frequent address is visible only at the scale of a district. */
const DISTRICT_RADIUS_KM = 15;
const MIN_DISTRICT_WEEK_SHARE = 0.35;
/** How far a place grows for an isolated day; farther when photo counts show that it is no outing. */
const MAX_ERRAND_KM = 12;
const MAX_LOW_VOLUME_ERRAND_KM = 25;
const VISITS_PER_STEP = 500;

function isCovered(
  point: Coordinates,
  places: readonly RoutinePlace[]
): boolean {
  return places.some((place) => isWithinKm(point, place, place.radiusKm));
}

/** Assigns each visit to its nearest anchor. The result is parallel to `anchors`. */
function* collectExcursions(
  anchors: readonly Anchor[],
  neighborhoods: readonly Cluster[]
): SlicedTask<Excursion[][]> {
  const excursionMaps = anchors.map(() => new Map<number, Excursion>());

  function assignVisit(visit: Visit) {
    const distancesKm = anchors.map((anchor) => getSeparationKm(anchor, visit));
    const distanceKm = Math.min(...distancesKm);
    if (distanceKm > MAX_RADIUS_KM) return;
    const excursionsByDay = excursionMaps[distancesKm.indexOf(distanceKm)];
    const excursion = excursionsByDay.get(visit.day);
    const visits = excursion?.visits ?? [];
    visits.push(visit);
    if (excursion === undefined || distanceKm > excursion.distanceKm)
      excursionsByDay.set(visit.day, {
        visits,
        farthestVisit: visit,
        distanceKm,
      });
  }

  const reachKm = MAX_RADIUS_KM + NEIGHBORHOOD_RADIUS_KM;
  for (const neighborhood of neighborhoods) {
    if (!anchors.some((anchor) => isWithinKm(neighborhood, anchor, reachKm)))
      continue;
    const { visits } = neighborhood;
    yield* forEachChunk(
      visits.length,
      (start, end) => visits.slice(start, end).forEach(assignVisit),
      VISITS_PER_STEP
    );
  }
  return excursionMaps.map((excursionsByDay) => [...excursionsByDay.values()]);
}

/** Gives each anchor a radius. Omits an anchor whose visits the earlier places cover. */
function* fitPlaces(
  anchors: readonly Anchor[],
  neighborhoods: readonly Cluster[],
  habits: PhotoHabits,
  maxErrandKm = MAX_ERRAND_KM
): SlicedTask<RoutinePlace[]> {
  const excursionLists = yield* collectExcursions(anchors, neighborhoods);
  const places: RoutinePlace[] = [];
  for (const [index, anchor] of anchors.entries()) {
    const excursions = excursionLists[index];
    if (excursions.length === 0) continue;
    const radiusKm = yield* chooseRadiusKm(
      excursions,
      habits,
      maxErrandKm,
      getSeparationKm(anchors[0], anchor)
    );
    yield;
    const dailyVisits = excursions.flatMap(
      ({ visits, farthestVisit, distanceKm }) =>
        distanceKm <= radiusKm
          ? farthestVisit
          : (visits.find((visit) => isWithinKm(visit, anchor, radiusKm)) ?? [])
    );
    if (
      isCovered(anchor, places) &&
      dailyVisits.every((visit) => isCovered(visit, places))
    )
      continue;
    places.push({
      ...anchor,
      radiusKm,
      days: sortDistinctDays(dailyVisits.map((visit) => visit.day)),
    });
  }
  return places;
}

/** Covers the routine around `home` with few places. The home comes first. */
export function* findRoutinePlaces(
  home: Coordinates,
  neighborhoods: readonly Cluster[]
): SlicedTask<RoutinePlace[]> {
  const habits = yield* measurePhotoHabits(home, neighborhoods);
  const homeAnchor: Anchor = { lat: home.lat, lon: home.lon, role: 'home' };
  const anchors = yield* findAnchors(
    neighborhoods,
    [homeAnchor],
    MIN_NEIGHBORHOOD_WEEK_SHARE,
    habits
  );
  const workplaces = anchors.filter((anchor) => anchor.role === 'work');
  // A distant anchor gets its own place, because a radius that reaches it would cover day trips.
  const mainAnchors = uniqWith(
    [homeAnchor, ...workplaces, ...anchors],
    (left, right) => isWithinKm(left, right, MAX_ERRAND_KM)
  );
  let places = yield* fitPlaces(
    union([homeAnchor], workplaces, mainAnchors),
    neighborhoods,
    habits
  );

  /** A shop or a school needs its own place only when the rest of the routine does not reach it. */
  function* addUncovered(candidates: readonly Anchor[]): SlicedTask<void> {
    const uncovered = candidates.filter((anchor) => !isCovered(anchor, places));
    if (uncovered.length > 0)
      places = yield* fitPlaces(
        [...places, ...uncovered],
        neighborhoods,
        habits
      );
  }

  yield* addUncovered(anchors);
  const districts = yield* mergeNearbyGroups(
    neighborhoods.filter((neighborhood) => !isCovered(neighborhood, places)),
    DISTRICT_RADIUS_KM
  );
  yield* addUncovered(
    yield* findAnchors(districts, places, MIN_DISTRICT_WEEK_SHARE, habits)
  );
  if (habits.ordinaryPhotoCount === null) return places;
  return yield* fitPlaces(
    places,
    neighborhoods,
    habits,
    MAX_LOW_VOLUME_ERRAND_KM
  );
}
