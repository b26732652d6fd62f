import range from 'lodash/range';

import { DAY_MS, HOUR_MS, isWeekend } from '@/shared/lib/date';
import { type Coordinates, getDistanceKm } from '@/shared/lib/geo';

import { DESTINATION_RADIUS_KM } from './destinations';
import type { Stop } from './itinerary';
import type { Random } from './random';
import { type Residence, WORKPLACE_RADIUS_KM } from './residences';
import type { Session, Site } from './types';

export const CRUISE_ALTITUDE_M = 10_700;

const CRUISE_SPEED_KMH = 850;
const MIN_FLIGHT_KM = 1000;
const EVERYDAY_WEIGHT = 1;
const TRIP_WEIGHT = 5;

/** Uses mean solar time, which needs no time zone data. */
function getTimeMs(day: number, hour: number, lon: number): number {
  return day * DAY_MS + (hour - lon / 15) * HOUR_MS;
}

function createSession(
  site: Site,
  point: Coordinates,
  day: number,
  hour: number,
  weight: number
): Session {
  return {
    lat: point.lat,
    lon: point.lon,
    altitude: site.elevationM,
    startMs: getTimeMs(day, hour, site.lon),
    durationMs: 1.5 * HOUR_MS,
    weight,
  };
}

/** Window photos from the last part of the flight to `destination`. */
function createFlightSession(
  { origin, destination, firstDay }: Stop,
  random: Random
): Session[] {
  const { lat, lon } = destination;
  const distanceKm = getDistanceKm(origin.lat, origin.lon, lat, lon);
  if (distanceKm < MIN_FLIGHT_KM || random.nextBoolean(0.4)) return [];
  const remainingShare = random.nextFloat(0.15, 0.5);
  const remainingHours = (remainingShare * distanceKm) / CRUISE_SPEED_KMH;
  const wrapLon = (degrees: number) => ((degrees + 540) % 360) - 180;
  return [
    {
      lat: lat + (origin.lat - lat) * remainingShare,
      lon: wrapLon(lon + wrapLon(origin.lon - lon) * remainingShare),
      altitude: CRUISE_ALTITUDE_M,
      startMs: getTimeMs(firstDay, 8 - remainingHours, lon),
      durationMs: 20_000,
      weight: 0.2,
    },
  ];
}

/** Every day has a morning session, so no gap within a stop exceeds 36 hours. */
export function createStopSessions(
  stop: Stop,
  extraSessionProbability: number,
  random: Random
): Session[] {
  const { destination } = stop;
  const sessions = createFlightSession(stop, random);
  for (let day = stop.firstDay; day <= stop.lastDay; day++) {
    for (const hour of [9, 12, 15, 18]) {
      if (hour > 9 && !random.nextBoolean(extraSessionProbability)) continue;
      const point = random.pickPointNear(destination, DESTINATION_RADIUS_KM);
      const weight = TRIP_WEIGHT * random.nextFloat(0.3, 1.7);
      sessions.push(
        createSession(
          destination,
          point,
          day,
          hour + random.nextFloat(),
          weight
        )
      );
    }
  }
  return sessions;
}

/** Sessions at home, at work and on errands, on days without travel. */
export function createEverydaySessions(
  residence: Residence,
  stops: readonly Stop[],
  photoDayProbability: number,
  random: Random
): Session[] {
  const { home, workplace, errandPoints, routineRadiusKm } = residence;
  const travelDays = new Set(
    stops.flatMap(({ firstDay, lastDay }) =>
      firstDay === lastDay ? [firstDay] : range(firstDay - 1, lastDay + 2)
    )
  );

  function pickDaytimeLocation(day: number): [Site, Coordinates] {
    if (workplace && !isWeekend(day) && random.nextBoolean(0.5))
      return [workplace, random.pickPointNear(workplace, WORKPLACE_RADIUS_KM)];
    if (random.nextBoolean(0.5)) return [home, home];
    return random.nextBoolean(0.6)
      ? [home, random.pickItem(errandPoints)]
      : [home, random.pickPointNear(home, routineRadiusKm)];
  }

  const sessions: Session[] = [];
  for (let day = residence.firstDay; day <= residence.lastDay; day++) {
    if (travelDays.has(day) || !random.nextBoolean(photoDayProbability))
      continue;
    const [site, point] = pickDaytimeLocation(day);
    // A birthday or a school event has as many photos as a trip.
    const weight = random.nextBoolean(0.03)
      ? 2 * TRIP_WEIGHT
      : EVERYDAY_WEIGHT * random.nextFloat(0, 2);
    sessions.push(
      createSession(site, point, day, random.nextFloat(9, 16), weight)
    );
    if (random.nextBoolean(0.3))
      sessions.push(createSession(home, home, day, 19, EVERYDAY_WEIGHT));
  }
  return sessions;
}
