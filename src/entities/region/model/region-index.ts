import once from 'lodash/once';

import { createCatalog } from './catalog';
import { createCityFinder } from './city-finder';
import { createCitySearch } from './city-search';
import { createCityTable } from './city-table';
import type { MapData } from './map-data';
import { getDistanceToOutlineKm } from './outline-distance';
import { createOutlineReader } from './outlines';
import { createPointLocator } from './point-locator';
import type { RegionIndex } from './types';

/** Reads no property of `mapData` until a query needs it. */
export function createRegionIndex(mapData: MapData): RegionIndex {
  const getCatalog = once(() => createCatalog(mapData.catalog));
  const getCityTable = once(() => createCityTable(mapData));
  const getCityFinder = once(() =>
    createCityFinder(mapData.cities, getCatalog(), getCityTable())
  );
  const getCitySearch = once(() =>
    createCitySearch(mapData.search, getCityTable())
  );
  const getOutlineReader = once(() => createOutlineReader(mapData.outlines));

  // Not `once`: its wrapper would cost as much as a cached lookup.
  let pointLocator: RegionIndex['locatePoint'] | undefined;
  const locatePoint: RegionIndex['locatePoint'] = (lat, lon) =>
    (pointLocator ??= createPointLocator(mapData, getCityTable()))(lat, lon);

  return {
    get dataVersion() {
      return mapData.catalog.version;
    },
    locatePoint,
    listCountries: () => mapData.catalog.countries,
    listRegions: (countryCode) => getCatalog().listRegions(countryCode),
    getCountry: (countryCode) => getCatalog().getCountry(countryCode),
    getRegion: (regionCode) => getCatalog().getRegion(regionCode),
    getCity: (cityId) => getCityTable().getCity(cityId),
    findCitiesWithin: (lat, lon, radiusKm) =>
      getCityFinder().findCitiesWithin(lat, lon, radiusKm),
    findCitiesInBounds: (bounds, limit) =>
      getCityFinder().findCitiesInBounds(bounds, limit),
    searchCities: (query, limit) => getCitySearch()(query, limit),
    getDistanceToRegionKm(regionCode, lat, lon) {
      if (getCatalog().getRegion(regionCode) === null) return Infinity;
      if (locatePoint(lat, lon).regionCode === regionCode) return 0;
      const polygons = getOutlineReader()(regionCode, 'high');
      return getDistanceToOutlineKm(polygons, lat, lon);
    },
    getOutline: (code, detail) => getOutlineReader()(code, detail),
    findRegionsInBounds(bounds) {
      const { findRegionIndices, getRegionAt } = getCatalog();
      return findRegionIndices(bounds).map(getRegionAt);
    },
  };
}
