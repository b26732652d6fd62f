import minBy from 'lodash/minBy';

import {
  getSiteCost,
  type NamedPlace,
  toSearchKey,
} from '@/entities/region/index.domain';

import corrections from '../corrections/cities.json';
import { measureKm } from '../geometry/point-index';
import { getCountryCode } from '../geometry/region-shapes';
import type { CitySite } from './city-site';

const CORRECTED_DIVISIONS = new Map(Object.entries(corrections.divisions));
const SECTION_FEATURE_CODES = ['PPLX', 'PPLA5'];
const MIN_OWNER_POPULATION = 20_000;
/** A first-level or second-level division named after a smaller city is a county, not the city. */
const MIN_METROPOLIS_POPULATION = 250_000;
const MUNICIPAL_LEVEL = 3;

export interface PlaceSite extends CitySite {
  name: string;
  names: NamedPlace;
  adminCodes: string[];
  featureCode: string;
}

/** 13 km for a million people. */
function getUrbanRadiusKm({ population }: CitySite): number {
  return 1 + 0.012 * Math.sqrt(population);
}

/** The GeoNames division that is the municipality of `city`, if there is one. */
function findMunicipalCode(
  city: PlaceSite,
  adminNames: Map<string, string>
): string | undefined {
  const { adminCodes, name, names, population, regionCode } = city;
  const adminCode = adminCodes.at(-1) ?? '';
  if (adminCodes.length >= MUNICIPAL_LEVEL) return adminCode;
  // A county of the United States contains independent cities even if it is named after one.
  if (
    population < MIN_METROPOLIS_POPULATION ||
    getCountryCode(regionCode) === 'US'
  )
    return undefined;
  const adminKey = toSearchKey(adminNames.get(adminCode) ?? '');
  return [name, names.name.en].some((cityName) =>
    adminKey.includes(toSearchKey(cityName))
  )
    ? adminCode
    : undefined;
}

/** Returns a test for the places that are known to be part of `city`. */
function createDistrictTest(
  city: PlaceSite,
  adminNames: Map<string, string>
): (site: PlaceSite) => boolean {
  const countryCode = getCountryCode(city.regionCode);
  const correctedCodes = CORRECTED_DIVISIONS.get(`${countryCode}/${city.name}`);
  if (correctedCodes)
    return (site) =>
      [site.regionCode, ...site.adminCodes].some((code) =>
        correctedCodes.includes(code)
      );

  const municipalCode = findMunicipalCode(city, adminNames) ?? '';
  const namePrefixes = [city.name, city.names.name.en].flatMap((name) => [
    `${name} `,
    `${name}-`,
  ]);
  return (site) =>
    (site.adminCodes.includes(municipalCode) ||
      (countryCode !== 'US' &&
        namePrefixes.some((prefix) => `${site.name} `.startsWith(prefix)))) &&
    measureKm(site, city) <= getUrbanRadiusKm(city);
}

/** Sets the `owner` of each district among `sites`, which are those of one region, largest first. */
export function assignOwners(
  sites: PlaceSite[],
  adminNames: Map<string, string>
): void {
  const cities: {
    city: PlaceSite;
    isDistrict: (site: PlaceSite) => boolean;
  }[] = [];
  for (const site of sites) {
    let candidates = cities.filter(({ isDistrict }) => isDistrict(site));
    if (
      candidates.length === 0 &&
      SECTION_FEATURE_CODES.includes(site.featureCode)
    )
      candidates = cities.filter(
        ({ city }) => measureKm(site, city) <= getUrbanRadiusKm(city)
      );
    site.owner = minBy(candidates, ({ city }) =>
      getSiteCost(measureKm(site, city), city.population)
    )?.city;
    if (!site.owner && site.population >= MIN_OWNER_POPULATION)
      cities.push({
        city: site,
        isDistrict: createDistrictTest(site, adminNames),
      });
  }
}
