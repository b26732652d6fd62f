import { decodeZigzag } from '../lib/integer-codec';
import { memoizeByIndex } from '../lib/memoize-by-index';
import type { CityTable } from './city-table';
import type { MapData } from './map-data';
import { decodeSiteTable, SITE_STRIDE, SITE_VALUE } from './site-table';
import {
  buildSiteTree,
  findCandidateSites,
  selectSite,
  type Site,
  toVector,
  type Vector,
} from './site-tree';
import type { PointLocation } from './types';

export type Resolver<Value> = (lat: number, lon: number) => Value;

/** Returns the value that holds for the whole area, or else a function of the position within it. */
function restrictToArea<Value extends number | string>(
  root: Site<Value>,
  center: Vector,
  radiusKm: number
): Value | Resolver<Value> {
  if (root.lower === null) return root.value;
  const sites = findCandidateSites(root, center, radiusKm);
  const { value } = sites[0];
  for (let index = 1; index < sites.length; index++)
    if (sites[index].value !== value)
      return (lat, lon) => selectSite(sites, toVector(lat, lon)).value;
  return value;
}

/** Returns a function that resolves the city and the time zone for a small area of a known region. */
export function createSiteLocator(
  { catalog, zones }: MapData,
  cityTable: CityTable
) {
  function buildCityTree(regionIndex: number): Site<number> | null {
    const table = cityTable.getSites(regionIndex);
    if (table.length === 0) return null;
    return buildSiteTree(table, (siteIndex) =>
      cityTable.getId(
        regionIndex,
        siteIndex + decodeZigzag(table[siteIndex * SITE_STRIDE + SITE_VALUE])
      )
    );
  }

  function buildZoneTree(regionIndex: number): Site<string> {
    const table = decodeSiteTable(zones.sites[regionIndex]);
    return buildSiteTree(
      table,
      (siteIndex) => zones.ids[table[siteIndex * SITE_STRIDE + SITE_VALUE]]
    );
  }

  const getRegionSites = memoizeByIndex((regionIndex) => {
    const regionCode = catalog.regionCodes.at(regionIndex) ?? null;
    return {
      regionCode,
      countryCode: regionCode?.slice(0, 2) ?? null,
      cityTree: regionCode === null ? null : buildCityTree(regionIndex),
      zoneTree: buildZoneTree(regionIndex),
    };
  });

  return (
    regionIndex: number,
    center: Vector,
    radiusKm: number
  ): Resolver<PointLocation> => {
    const { countryCode, regionCode, cityTree, zoneTree } =
      getRegionSites(regionIndex);
    const city = cityTree && restrictToArea(cityTree, center, radiusKm);
    const zone = restrictToArea(zoneTree, center, radiusKm);
    return (lat, lon) => ({
      countryCode,
      regionCode,
      cityId: typeof city === 'function' ? city(lat, lon) : city,
      tzId: typeof zone === 'function' ? zone(lat, lon) : zone,
    });
  };
}
