import capitalize from 'lodash/capitalize';
import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { toRomaji } from 'wanakana';

import { toSearchKey } from '@/entities/region/index.domain';

import corrections from '../corrections/municipalities.json';
import { measureKm } from '../geometry/point-index';
import { toNamedPlace } from '../names';
import type { LabelledPlace } from '../regions/label-places';
import type { Sources } from '../sources';
import type { Municipality } from '../sources/japan';
import type { CitySite } from './city-site';

const READING_SUFFIX = /(し|く|まち|ちょう|むら|そん)$/;
const ROMANIZED_SUFFIX = /[ -](shi|ku|machi|cho|mura|son|city)$/i;
const MAX_CENTER_ERROR_KM = 25;
/** By the last character of the name, for municipalities whose population GeoNames lacks. */
const TYPICAL_POPULATIONS: Record<string, number> = {
  区: 300_000,
  市: 50_000,
  町: 10_000,
  村: 3000,
};

const MIN_SITE_SPACING_KM = 1.5;
const MAX_OUTLYING_POPULATION = 150_000;
const CORRECTED_CENTERS = new Map(
  Object.entries(corrections.centers).map(([jisCode, [lat, lon]]) => [
    jisCode,
    { lat, lon },
  ])
);
const CORRECTED_POPULATIONS = new Map(Object.entries(corrections.populations));
const CORRECTED_NAMES = new Map(Object.entries(corrections.englishNames));
const TZ_ID = 'Asia/Tokyo';

/** The 23 special wards, which form no municipality. Positioned at Tokyo Station; 2020 census. */
const TOKYO: CitySite = {
  regionCode: 'JP-13',
  lat: 35.681,
  lon: 139.767,
  population: 9_733_276,
  elevationM: 0,
  tzId: TZ_ID,
  names: toNamedPlace('Tokyo', '東京', ['とうきょう']),
};

interface MunicipalitySite extends CitySite {
  jisCode: string;
  romajiKey: string;
}

function hasJisCode({ adminCodes }: LabelledPlace, jisCode: string): boolean {
  return adminCodes.some((code) => code.endsWith(`.${jisCode}`));
}

/** Merges the spellings that romanizations use for long vowels and for ん. */
function toRomajiKey(name: string): string {
  return toSearchKey(deburr(name).replace(ROMANIZED_SUFFIX, ''))
    .replace(/o[ou]+/g, 'o')
    .replace(/uu/g, 'u')
    .replace(/m(?=[bmp])/g, 'n');
}

function toMunicipalitySite(
  municipality: Municipality,
  places: LabelledPlace[]
): MunicipalitySite {
  const { jisCode, regionCode, japaneseName, reading } = municipality;
  const center = CORRECTED_CENTERS.get(jisCode) ?? municipality.center;
  const shortReading = reading.replace(READING_SUFFIX, '');
  const romajiKey = toRomajiKey(toRomaji(shortReading));
  const namesakes = places.filter(
    (place) =>
      toRomajiKey(place.name) === romajiKey &&
      measureKm(place, center ?? place) < MAX_CENTER_ERROR_KM
  );
  const members = places.filter((place) => hasJisCode(place, jisCode));
  const mainPlace = maxBy(
    [...namesakes, ...members],
    ({ details }) => details?.population ?? 0
  );
  const position = center ?? mainPlace;
  if (!position)
    throw new Error(
      `No position for the municipality with JIS code ${jisCode}`
    );

  // Kana do not tell a long vowel (Ōme) from two vowels (Katsuura); the spelling in GeoNames does.
  const englishName = deburr(namesakes.at(0)?.name ?? romajiKey).replace(
    ROMANIZED_SUFFIX,
    ''
  );
  const nearestPlace = minBy(
    places.filter(({ details }) => details),
    (place) => measureKm(place, position)
  );
  return {
    regionCode,
    lat: position.lat,
    lon: position.lon,
    population:
      mainPlace?.details?.population ||
      CORRECTED_POPULATIONS.get(japaneseName) ||
      TYPICAL_POPULATIONS[japaneseName.slice(-1)],
    elevationM: nearestPlace?.details?.elevationM ?? null,
    tzId: TZ_ID,
    jisCode,
    romajiKey,
    owner: japaneseName.endsWith('区') ? TOKYO : undefined,
    names: toNamedPlace(
      CORRECTED_NAMES.get(japaneseName) ?? capitalize(toSearchKey(englishName)),
      japaneseName,
      [japaneseName.slice(0, -1), shortReading, reading]
    ),
  };
}

/** The municipality that GeoNames puts `place` in: a town by its JIS code, a city by its name. */
function findMunicipality(
  place: LabelledPlace,
  sites: MunicipalitySite[],
  adminNames: Map<string, string>
) {
  const divisionKey = toRomajiKey(adminNames.get(place.adminCodes[1]) ?? '');
  return sites.find(
    ({ jisCode, romajiKey }) =>
      romajiKey === divisionKey || hasJisCode(place, jisCode)
  );
}

/**
 * Every municipality is a city, except that the special wards are districts of Tokyo. Former towns
 * and neighborhoods extend the area of the municipality that they are part of today.
 */
export function buildJapaneseCities(
  { municipalities, adminNames }: Sources,
  places: LabelledPlace[]
): CitySite[] {
  const placesByRegion = groupBy(places, 'regionCode');
  const sites = Object.entries(groupBy(municipalities, 'regionCode')).flatMap(
    ([regionCode, members]) => {
      const regionPlaces = placesByRegion[regionCode];
      const municipalitySites = members.map((member) =>
        toMunicipalitySite(member, regionPlaces)
      );
      const outlyingSites = regionPlaces.flatMap((place) => {
        const municipality = findMunicipality(
          place,
          municipalitySites,
          adminNames
        );
        if (
          !municipality ||
          measureKm(place, municipality) < MIN_SITE_SPACING_KM
        )
          return [];
        return [
          {
            regionCode,
            lat: place.lat,
            lon: place.lon,
            population: Math.min(
              municipality.population >> 1,
              MAX_OUTLYING_POPULATION
            ),
            elevationM: null,
            tzId: TZ_ID,
            owner: municipality.owner ?? municipality,
          },
        ];
      });
      return [...municipalitySites, ...outlyingSites];
    }
  );
  return [TOKYO, ...sites];
}
