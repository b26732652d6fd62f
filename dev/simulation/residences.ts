import type { PointPlaceFields } from '@/entities/skip-place/index.domain';
import { fromEpochDay } from '@/shared/lib/date';
import type { Coordinates } from '@/shared/lib/geo';

import type { Random } from './random';
import { type Town, TOWNS } from './towns';
import type { HomeCountry, Profile, Site } from './types';

export const WORKPLACE_RADIUS_KM = 0.6;
/** Covers GPS error and walking within a session. */
const PLACE_MARGIN_KM = 0.8;

/** Days since 1970-01-01, both inclusive. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export interface Residence extends DayRange {
  home: Site;
  workplace: Site | null;
  routineRadiusKm: number;
  /** Shops, parks and schools that are visited repeatedly. */
  errandPoints: Coordinates[];
  dayTripDestinations: readonly Site[];
}

function createResidence(
  town: Town,
  range: DayRange,
  hasWorkplace: boolean,
  random: Random
): Residence {
  const home = { ...town.home, ...random.pickPointNear(town.home, 1) };
  const routineRadiusKm = town.maxRoutineRadiusKm * random.nextFloat(0.3, 1);
  return {
    ...range,
    home,
    workplace: hasWorkplace ? town.workplace : null,
    routineRadiusKm,
    errandPoints: Array.from({ length: 6 }, () =>
      random.pickPointNear(home, routineRadiusKm)
    ),
    dayTripDestinations: town.dayTripDestinations,
  };
}

/** Consecutive residences that fill `range`; none for 'noFixedHome'. */
export function planResidences(
  profile: Profile,
  homeCountry: HomeCountry,
  range: DayRange,
  random: Random
): Residence[] {
  if (profile === 'noFixedHome') return [];
  const towns = TOWNS[homeCountry];
  const town = random.pickItem(towns);
  if (profile !== 'move')
    return [createResidence(town, range, profile === 'commuter', random)];

  const { firstDay, lastDay } = range;
  const nextTown = random.pickItem(towns.filter((other) => other !== town));
  const moveDay = Math.round(
    firstDay + (lastDay - firstDay) * random.nextFloat(0.3, 0.7)
  );
  const hasWorkplace = random.nextBoolean(0.5);
  return [
    createResidence(town, { firstDay, lastDay: moveDay - 1 }, false, random),
    createResidence(
      nextTown,
      { firstDay: moveDay, lastDay },
      hasWorkplace,
      random
    ),
  ];
}

export function listSkipPlaces(
  residences: readonly Residence[]
): PointPlaceFields[] {
  return residences.flatMap((residence, index) => {
    const { home, workplace, firstDay, lastDay } = residence;
    const createPlace = (site: Site, radiusKm: number): PointPlaceFields => ({
      type: 'point',
      label: site.name,
      lat: site.lat,
      lon: site.lon,
      radiusM: Math.ceil((radiusKm + PLACE_MARGIN_KM) * 10) * 100,
      validFrom: index > 0 ? fromEpochDay(firstDay) : null,
      validTo: index < residences.length - 1 ? fromEpochDay(lastDay) : null,
    });
    return [
      createPlace(home, residence.routineRadiusKm),
      ...(workplace ? [createPlace(workplace, WORKPLACE_RADIUS_KM)] : []),
    ];
  });
}
