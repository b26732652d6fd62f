import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import {
  estimateCityRadiusKm,
  type NamedPlace,
  toSearchKey,
} from '@/entities/region/index.domain';

import corrections from '../corrections/cities.json';
import { measureKm } from '../geometry/point-index';
import { getCountryCode } from '../geometry/region-shapes';
import type { CitySite } from './city-site';

const CORRECTED_DIVISIONS = new Map(Object.entries(corrections.divisions));
const SECTION_FEATURE_CODES = ['PPLX', 'PPLA5'];
const MIN_OWNER_POPULATION = 5000;
/** A first-level or second-level division named after a smaller city is a county, not the city. */
const MIN_METROPOLIS_POPULATION = 250_000;
const MUNICIPAL_LEVEL = 3;

export interface PlaceSite extends CitySite {
  name: string;
  names: NamedPlace;
  adminCodes: string[];
  featureCode: string;
}

function isSection({ featureCode }: PlaceSite): boolean {
  return SECTION_FEATURE_CODES.includes(featureCode);
}

/** The distance of `site` from `city`, in radii of that city. */
function getRelativeDistance(site: CitySite, city: CitySite): number {
  return measureKm(site, city) / estimateCityRadiusKm(city.population);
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
    getRelativeDistance(site, city) <= 1;
}

/** Sets the `owner` of each district among `sites`, which are those of one region. */
export function assignOwners(
  sites: PlaceSite[],
  adminNames: Map<string, string>
): void {
  const cities: {
    city: PlaceSite;
    isDistrict: (site: PlaceSite) => boolean;
  }[] = [];
  // Sections come last, because some of them carry the population of the whole city.
  for (const site of sortBy(
    sites,
    isSection,
    ({ population }) => -population
  )) {
    let candidates = cities.filter(({ isDistrict }) => isDistrict(site));
    if (candidates.length === 0 && isSection(site))
      candidates = cities.filter(
        ({ city }) => getRelativeDistance(site, city) <= 1
      );
    site.owner = minBy(candidates, ({ city }) =>
      getRelativeDistance(site, city)
    )?.city;
    if (!site.owner && site.population >= MIN_OWNER_POPULATION)
      cities.push({
        city: site,
        isDistrict: createDistrictTest(site, adminNames),
      });
  }
}
