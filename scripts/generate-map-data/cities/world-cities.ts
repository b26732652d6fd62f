import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';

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
/** Administrative titles, which travelers leave out. */
const JAPANESE_AFFIX =
  /^テーサバーン.*?・|(?<=..)((特別自治|特別|広域|直轄)?市|郡)$/;
const ENGLISH_SUFFIX = /-si$/;

function namePlace({
  name,
  countryCode,
  details,
}: Required<Place>): NamedPlace {
  const correction = CORRECTED_NAMES.get(`${countryCode}/${name}`);
  if (correction) {
    const {
      name: { en, ja },
      aliases,
    } = decodeNames(correction);
    return toNamedPlace(en, ja, [...aliases, name]);
  }
  // Katakana is the only script that proves an untagged name to be Japanese.
  const japaneseName =
    details.japaneseName ??
    details.alternateNames.find((alternate) => KATAKANA_NAME.test(alternate));
  return toNamedPlace(
    name.replace(ENGLISH_SUFFIX, ''),
    japaneseName?.replace(JAPANESE_AFFIX, ''),
    []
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
  const sites = compact(places.map((place) => toPlaceSite(place, areas)));
  for (const regionSites of Object.values(groupBy(sites, 'regionCode')))
    assignOwners(regionSites, adminNames);
  return sites;
}
