import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { decodeNames, type NamedPlace } from '@/entities/region/index.domain';

import corrections from '../corrections/cities.json';
import { getCountryCode, type RegionShape } from '../geometry/region-shapes';
import type { TileIndex } from '../geometry/tiles';
import { toNamedPlace } from '../names';
import type { Place } from '../sources/geonames';
import type { CitySite } from './city-site';
import { assignOwners, type PlaceSite } from './districts';

const CORRECTED_NAMES = new Map(Object.entries(corrections.names));
/** Historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];
const KATAKANA_NAME = /^[ァ-ヴー・＝=]+$/;
const JAPANESE_CITY_SUFFIX = /(?<=..)(特別自治|特別|広域|直轄)?市$/;

function namePlace({
  name,
  countryCode,
  details,
}: Required<Place>): NamedPlace {
  const { englishName = name, formerName, alternateNames } = details;
  const correctedNames = CORRECTED_NAMES.get(`${countryCode}/${name}`);
  if (correctedNames) return decodeNames(correctedNames);
  // Katakana is the only script that proves an untagged name to be Japanese.
  const japaneseName =
    details.japaneseName ??
    alternateNames.find((alternate) => KATAKANA_NAME.test(alternate));
  return toNamedPlace(
    englishName,
    japaneseName?.replace(JAPANESE_CITY_SUFFIX, ''),
    [name, formerName]
  );
}

function toPlaceSite(
  place: Place,
  areas: TileIndex<RegionShape>
): PlaceSite | null {
  const { lat, lon, name, countryCode, adminCodes, details } = place;
  if (!details || EXCLUDED_FEATURE_CODES.includes(details.featureCode))
    return null;
  const regionCode = areas.listAt(place).at(0)?.regionCode ?? '';
  if (getCountryCode(regionCode) !== countryCode) return null;
  const { featureCode, population, elevationM, tzId } = details;
  const names = namePlace({ ...place, details });
  return {
    lat,
    lon,
    regionCode,
    population,
    elevationM,
    tzId,
    names,
    name,
    adminCodes,
    featureCode,
  };
}

/** Cities outside Japan, and their districts. */
export function buildWorldCities(
  places: Place[],
  adminNames: Map<string, string>,
  areas: TileIndex<RegionShape>
): CitySite[] {
  const sites = sortBy(
    compact(places.map((place) => toPlaceSite(place, areas))),
    ({ population }) => -population
  );
  for (const regionSites of Object.values(groupBy(sites, 'regionCode')))
    assignOwners(regionSites, adminNames);
  return sites;
}
