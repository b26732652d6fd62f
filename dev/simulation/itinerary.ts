import sumBy from 'lodash/sumBy';

import { isWeekend } from '@/shared/lib/date';

import { DOMESTIC_DESTINATIONS, FOREIGN_DESTINATIONS } from './destinations';
import type { Random } from './random';
import type { DayRange, Residence } from './residences';
import type { HomeCountry, Site } from './types';

/** Keeps two journeys more than 36 hours apart in any pair of time zones. */
const MIN_DAYS_AT_HOME = 3;

/** Consecutive days at one destination: exactly one true trip. */
export interface Stop extends DayRange {
  origin: Site;
  destination: Site;
}

interface Leg {
  destination: Site;
  dayCount: number;
}

function listForeignDestinations(homeCountry: HomeCountry): Site[] {
  return FOREIGN_DESTINATIONS.filter(
    (site) => site.groupingKey !== homeCountry
  );
}

/** Stays of up to four weeks, one travel day apart, never twice in a row at one destination. */
export function planNomadicStops(
  homeCountry: HomeCountry,
  range: DayRange,
  random: Random
): Stop[] {
  const sites = listForeignDestinations(homeCountry).concat(
    DOMESTIC_DESTINATIONS[homeCountry]
  );
  const stops: Stop[] = [];
  let origin = random.pickItem(sites);
  for (let firstDay = range.firstDay + 1; firstDay <= range.lastDay;) {
    const destination = random.pickItem(
      sites.filter((site) => site !== origin)
    );
    const lastDay = Math.min(
      firstDay + random.nextInteger(3, 27),
      range.lastDay
    );
    stops.push({ origin, destination, firstDay, lastDay });
    origin = destination;
    firstDay = lastDay + 2;
  }
  return stops;
}

/** Day trips, domestic and foreign trips, a yearly visit to parents and a three-week vacation. */
export function planStopsFromHome(
  homeCountry: HomeCountry,
  residences: readonly Residence[],
  meanDaysAtHome: number,
  random: Random
): Stop[] {
  const domesticSites = DOMESTIC_DESTINATIONS[homeCountry];
  const foreignSites = listForeignDestinations(homeCountry);
  const parentsSite = random.pickItem(domesticSites);
  let parentsVisitDay = residences[0].firstDay + random.nextInteger(20, 200);
  let vacationDay = residences[0].firstDay + random.nextInteger(100, 300);
  let foreignIndex = random.nextInteger(0, foreignSites.length - 1);

  function createForeignLeg(dayCount: number): Leg {
    // A prime stride visits every country before it repeats one.
    foreignIndex = (foreignIndex + 17) % foreignSites.length;
    return { destination: foreignSites[foreignIndex], dayCount };
  }

  function planLegs(day: number, residence: Residence): Leg[] {
    if (day >= parentsVisitDay) {
      parentsVisitDay += 365;
      return [{ destination: parentsSite, dayCount: random.nextInteger(4, 8) }];
    }
    if (day >= vacationDay) {
      vacationDay += 4 * 365;
      return [createForeignLeg(21)];
    }
    if (random.nextBoolean(0.5)) {
      const destination = random.pickItem(residence.dayTripDestinations);
      return [{ destination, dayCount: 1 }];
    }
    if (random.nextBoolean(0.33))
      return [createForeignLeg(random.nextInteger(3, 9))];
    const destinations = new Set([random.pickItem(domesticSites)]);
    if (random.nextBoolean(0.25))
      destinations.add(random.pickItem(domesticSites));
    return [...destinations].map((destination) => ({
      destination,
      dayCount: random.nextInteger(2, 3),
    }));
  }

  const stops: Stop[] = [];
  for (const residence of residences) {
    let day = residence.firstDay;
    while (day < residence.lastDay) {
      day += random.nextInteger(MIN_DAYS_AT_HOME, 2 * meanDaysAtHome);
      const legs = planLegs(day, residence);
      const dayCount = sumBy(legs, (leg) => leg.dayCount);
      if (dayCount === 1 && random.nextBoolean(0.8)) {
        while (!isWeekend(day)) day++;
      }
      if (day + dayCount > residence.lastDay) continue;
      let origin = residence.home;
      for (const leg of legs) {
        const { destination } = leg;
        const lastDay = day + leg.dayCount - 1;
        stops.push({ origin, destination, firstDay: day, lastDay });
        origin = destination;
        day = lastDay + 1;
      }
    }
  }
  return stops;
}
