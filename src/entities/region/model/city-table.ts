import sortedLastIndex from 'lodash/sortedLastIndex';

import { decodeIntegers, decodeZigzag } from '../lib/integer-codec';
import { memoizeByIndex } from '../lib/memoize-by-index';
import {
  ELEVATION_STEP_M,
  type MapData,
  NAME_SEPARATOR,
  POSITION_UNITS_PER_DEGREE,
} from './map-data';
import { decodeNames } from './place-names';
import {
  decodeSiteTable,
  SITE_ELEVATION,
  SITE_LAT,
  SITE_LON,
  SITE_POPULATION,
  SITE_STRIDE,
} from './site-table';
import type { City, NamedPlace } from './types';

export type CityTable = ReturnType<typeof createCityTable>;

/** Cities by ID. An ID is the first ID of the region plus the site index. */
export function createCityTable({ catalog, cities }: MapData) {
  const firstIds = decodeIntegers(cities.firstIds);
  const getSites = memoizeByIndex((regionIndex) =>
    decodeSiteTable(cities.sites[regionIndex])
  );
  const getEncodedNames = memoizeByIndex((regionIndex) =>
    cities.names[regionIndex].split(NAME_SEPARATOR)
  );
  const findRegionIndex = (cityId: number) =>
    sortedLastIndex(firstIds, cityId) - 1;

  const getId = (regionIndex: number, siteIndex: number) =>
    firstIds[regionIndex] + siteIndex;

  /** Decodes no sites. `cityId` must be valid. */
  function getNames(cityId: number): NamedPlace {
    const regionIndex = findRegionIndex(cityId);
    return decodeNames(
      getEncodedNames(regionIndex)[cityId - firstIds[regionIndex]]
    );
  }

  function getCityAt(regionIndex: number, siteIndex: number): City {
    const sites = getSites(regionIndex);
    const row = siteIndex * SITE_STRIDE;
    const regionCode = catalog.regionCodes[regionIndex];
    const elevation = sites[row + SITE_ELEVATION];
    const { name, aliases } = decodeNames(
      getEncodedNames(regionIndex)[siteIndex]
    );
    return {
      id: getId(regionIndex, siteIndex),
      name,
      aliases,
      regionCode,
      countryCode: regionCode.slice(0, 2),
      lat: sites[row + SITE_LAT] / POSITION_UNITS_PER_DEGREE,
      lon: sites[row + SITE_LON] / POSITION_UNITS_PER_DEGREE,
      population: sites[row + SITE_POPULATION],
      elevationM:
        elevation === 0 ? null : decodeZigzag(elevation - 1) * ELEVATION_STEP_M,
    };
  }

  function getCity(cityId: number): City | null {
    if (!(cityId >= 0)) return null;
    const regionIndex = findRegionIndex(cityId);
    const siteIndex = cityId - firstIds[regionIndex];
    return getEncodedNames(regionIndex)[siteIndex]
      ? getCityAt(regionIndex, siteIndex)
      : null;
  }

  return { getSites, getId, getNames, getCityAt, getCity };
}
