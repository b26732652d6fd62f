import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import {
  type Bounds,
  getDistanceKm,
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/shared/lib/geo';

import { decodeIntegers } from '../lib/integer-codec';
import type { Catalog } from './catalog';
import type { CityTable } from './city-table';
import { type CityData, POSITION_UNITS_PER_DEGREE } from './map-data';
import {
  SITE_LAT,
  SITE_LON,
  SITE_POPULATION,
  SITE_STRIDE,
  SITE_VALUE,
  type SiteTable,
} from './site-table';
import type { City } from './types';

interface RankedSite {
  regionIndex: number;
  siteIndex: number;
  population: number;
}

function getCircleBounds(lat: number, lon: number, radiusKm: number): Bounds {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const maxAbsoluteLat = Math.min(Math.abs(lat) + latRadius, 90);
  const lonRadius = Math.min(
    latRadius / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE),
    180
  );
  const west = ((lon - lonRadius + 540) % 360) - 180;
  return {
    west,
    south: lat - latRadius,
    east: west + 2 * lonRadius,
    north: lat + latRadius,
  };
}

/** Skips districts, which are sites that belong to another city. */
function findCitySites(
  sites: SiteTable,
  { west, south, east, north }: Bounds,
  minPopulation: number
): number[] {
  const siteIndices: number[] = [];
  for (let row = 0; row < sites.length; row += SITE_STRIDE) {
    if (sites[row + SITE_POPULATION] < minPopulation) continue;
    const lat = sites[row + SITE_LAT] / POSITION_UNITS_PER_DEGREE;
    if (lat < south || lat > north || sites[row + SITE_VALUE] !== 0) continue;
    const lon = sites[row + SITE_LON] / POSITION_UNITS_PER_DEGREE;
    if ((lon < west ? lon + 360 : lon) <= east)
      siteIndices.push(row / SITE_STRIDE);
  }
  return siteIndices;
}

/** Spatial queries over cities. */
export function createCityFinder(
  data: CityData,
  catalog: Catalog,
  cityTable: CityTable
) {
  const maxPopulations = decodeIntegers(data.maxPopulations);

  function findCitiesWithin(
    lat: number,
    lon: number,
    radiusKm: number
  ): City[] {
    const bounds = getCircleBounds(lat, lon, radiusKm);
    return catalog
      .findRegionIndices(bounds)
      .flatMap((regionIndex) =>
        findCitySites(cityTable.getSites(regionIndex), bounds, 0).map(
          (siteIndex) => cityTable.getCityAt(regionIndex, siteIndex)
        )
      )
      .filter(
        (city) => getDistanceKm(lat, lon, city.lat, city.lon) <= radiusKm
      );
  }

  function findCitiesInBounds(bounds: Bounds, limit: number): City[] {
    const regionIndices = catalog
      .findRegionIndices(bounds)
      .sort((left, right) => maxPopulations[right] - maxPopulations[left]);
    const ranking: RankedSite[] = [];
    for (const regionIndex of limit > 0 ? regionIndices : []) {
      const minPopulation = ranking[limit - 1]?.population ?? 0;
      if (maxPopulations[regionIndex] < minPopulation) break;
      const sites = cityTable.getSites(regionIndex);
      for (const siteIndex of findCitySites(sites, bounds, minPopulation)) {
        const population = sites[siteIndex * SITE_STRIDE + SITE_POPULATION];
        if (population <= ranking[limit - 1]?.population) continue;
        const site = { regionIndex, siteIndex, population };
        const rank = sortedLastIndexBy(
          ranking,
          site,
          (entry) => -entry.population
        );
        ranking.splice(rank, 0, site);
        if (ranking.length > limit) ranking.pop();
      }
    }
    return ranking.map(({ regionIndex, siteIndex }) =>
      cityTable.getCityAt(regionIndex, siteIndex)
    );
  }

  return { findCitiesWithin, findCitiesInBounds };
}
