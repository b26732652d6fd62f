import { memoizeByIndex } from '../lib/memoize-by-index';
import type { CityTable } from './city-table';
import type { MapData } from './map-data';
import { decodeSiteTable, SITE_STRIDE, SITE_VALUE } from './site-table';
import {
  buildSiteTree,
  findCandidateSites,
  selectSite,
  type SiteTree,
  toVector,
  type Vector,
} from './site-tree';
import type { PointLocation } from './types';

export type Resolver<Value> = (lat: number, lon: number) => Value;

/** A value that holds for a whole area, or a function of the position within it. */
type AreaValue<Value> = Value | Resolver<Value>;

interface SiteLayer<Value> {
  tree: SiteTree;
  getValue: (siteIndex: number) => Value;
}

function restrictToArea<Value extends number | string>(
  { tree, getValue }: SiteLayer<Value>,
  center: Vector,
  radiusKm: number
): AreaValue<Value> {
  const siteIndices = findCandidateSites(tree, center, radiusKm);
  if (siteIndices.length === 1) return getValue(siteIndices[0]);
  const values = siteIndices.map(getValue);
  if (values.every((value) => value === values[0])) return values[0];
  return (lat, lon) =>
    values[selectSite(tree, siteIndices, toVector(lat, lon))];
}

/** Returns a function that resolves the city and the time zone for a small area of a known region. */
export function createSiteLocator(
  { catalog, zones }: MapData,
  cityTable: CityTable
) {
  const getRegionSites = memoizeByIndex((regionIndex) => {
    const regionCode = catalog.regionCodes.at(regionIndex) ?? null;
    const citySites =
      regionCode === null ? null : cityTable.getSites(regionIndex);
    const zoneSites = decodeSiteTable(zones.sites[regionIndex]);
    const getZoneId = (siteIndex: number) =>
      zones.ids[zoneSites[siteIndex * SITE_STRIDE + SITE_VALUE]];
    return {
      regionCode,
      countryCode: regionCode?.slice(0, 2) ?? null,
      cityLayer: citySites?.length
        ? {
            tree: buildSiteTree(citySites),
            getValue: (siteIndex: number) =>
              cityTable.getOwnerId(regionIndex, siteIndex),
          }
        : null,
      zoneLayer:
        zoneSites.length === SITE_STRIDE
          ? getZoneId(0)
          : { tree: buildSiteTree(zoneSites), getValue: getZoneId },
    };
  });

  return (
    regionIndex: number,
    center: Vector,
    radiusKm: number
  ): Resolver<PointLocation> => {
    const { countryCode, regionCode, cityLayer, zoneLayer } =
      getRegionSites(regionIndex);
    const city = cityLayer && restrictToArea(cityLayer, center, radiusKm);
    const zone =
      typeof zoneLayer === 'string'
        ? zoneLayer
        : restrictToArea(zoneLayer, center, radiusKm);
    return (lat, lon) => ({
      countryCode,
      regionCode,
      cityId: typeof city === 'function' ? city(lat, lon) : city,
      tzId: typeof zone === 'function' ? zone(lat, lon) : zone,
    });
  };
}
