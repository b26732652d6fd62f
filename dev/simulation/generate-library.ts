import clamp from 'lodash/clamp';

import { toEpochDay } from '@/shared/lib/date';

import { createAssets } from './assets';
import { planNomadicStops, planStopsFromHome } from './itinerary';
import { createRandom } from './random';
import { listSkipPlaces, planResidences } from './residences';
import { createEverydaySessions, createStopSessions } from './sessions';
import type { LibraryOptions, Profile, SimulatedLibrary } from './types';

function getDefaultYearCount(photoCount: number, profile: Profile): number {
  // Without a home every day is a trip day, which needs a photo.
  const minPhotosPerYear = profile === 'noFixedHome' ? 600 : 300;
  return Math.min(
    0.3 * Math.cbrt(photoCount),
    photoCount / minPhotosPerYear,
    30
  );
}

/** Simulates years of a person's photos. Equal options give an equal library. */
export function generateLibrary({
  seed,
  photoCount,
  profile = 'commuter',
  homeCountry = 'JP',
  yearCount = getDefaultYearCount(photoCount, profile),
  endDate = '2026-11-30',
  photoDaysPerWeek = 5,
}: LibraryOptions): SimulatedLibrary {
  const random = createRandom(seed);
  const lastDay = toEpochDay(endDate);
  const dayCount = Math.round(yearCount * 365.25);
  const range = { firstDay: lastDay - dayCount + 1, lastDay };
  const photosPerDay = photoCount / dayCount;
  const meanDaysAtHome = Math.round(Math.max(11, 14 / photosPerDay - 4));
  const extraSessionProbability = clamp(photosPerDay / 15, 0.05, 0.7);
  const photoDayProbability = Math.min(photoDaysPerWeek / 7, photosPerDay / 5);

  const residences = planResidences(profile, homeCountry, range, random);
  const stops =
    profile === 'noFixedHome'
      ? planNomadicStops(homeCountry, range, random)
      : planStopsFromHome(homeCountry, residences, meanDaysAtHome, random);
  const sessions = [
    ...stops.flatMap((stop) =>
      createStopSessions(stop, extraSessionProbability, random)
    ),
    ...residences.flatMap((residence) =>
      createEverydaySessions(residence, stops, photoDayProbability, random)
    ),
  ].sort((first, second) => first.startMs - second.startMs);
  if (sessions.length === 0 || sessions.length > photoCount) {
    throw new RangeError(
      `photoCount ${photoCount} is too small for profile ${profile} and yearCount ${yearCount}`
    );
  }

  return {
    assets: createAssets(sessions, photoCount, random),
    home: {
      homeCountry,
      homeRegion: residences.at(-1)?.home.groupingKey ?? null,
    },
    skipPlaces: listSkipPlaces(residences),
    tripCount: stops.length,
  };
}
