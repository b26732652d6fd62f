import { mo } from 'gettext-parser';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';

import type { Coordinates } from '@/shared/lib/geo';
import { normalizeSearchText } from '@/shared/lib/text';

import { measureKm } from '../geometry/point-index';
import { parseJson, parseTsv, type ReadSourceFile } from './source-files';

const MAX_RELOCATION_KM = 25;

export interface Place extends Coordinates {
  name: string;
  countryCode: string;
  /** GeoNames codes from the first level down, each with its ancestors: `JP.40`, `JP.40.1859087`. */
  adminCodes: string[];
  /** Absent for a place that only the recent extract has. */
  details?: PlaceDetails;
}

export interface PlaceDetails {
  featureCode: string;
  population: number;
  elevationM: number | null;
  tzId: string;

  japaneseName?: string;
  /** Without language tags. */
  alternateNames: string[];
}

type RecentPlace = Record<
  'name' | 'lat' | 'lng' | 'country' | 'admin1' | 'admin2',
  string
>;

function toAdminCodes(countryCode: string, levels: string[]): string[] {
  const codes = [countryCode, ...levels.filter(Boolean)];
  return codes.slice(1).map((_, index) => codes.slice(0, index + 2).join('.'));
}

function readDetailedPlaces(readFile: ReadSourceFile): Place[] {
  const japaneseNames = mo.parse(readFile('japanesePlaceNames')).translations[
    ''
  ];
  return parseTsv(readFile('places')).map((columns) => {
    const [id, name, , alternateNames, lat, lon, , featureCode, countryCode] =
      columns;
    const [population, elevation, modelElevation, tzId] = columns.slice(14);
    const elevationM = Number(elevation || modelElevation);
    return {
      name,
      lat: Number(lat),
      lon: Number(lon),
      countryCode,
      adminCodes: toAdminCodes(countryCode, columns.slice(10, 14)),
      details: {
        featureCode,
        population: Number(population),
        elevationM: elevationM === -9999 ? null : elevationM,
        tzId,
        japaneseName: japaneseNames[id]?.msgstr[0],
        alternateNames: alternateNames.split(',').filter(Boolean),
      },
    };
  });
}

function readRecentPlaces(readFile: ReadSourceFile): Place[] {
  return parseJson<RecentPlace[]>(readFile('recentPlaces')).map((place) => ({
    name: place.name,
    lat: Number(place.lat),
    lon: Number(place.lng),
    countryCode: place.country,
    adminCodes: toAdminCodes(place.country, [place.admin1, place.admin2]),
  }));
}

/** Joins the two extracts, which share no ID, by position or name. The recent one has priority. */
export function readPlaces(readFile: ReadSourceFile): Place[] {
  const getPositionKey = ({ lat, lon }: Place) => `${lat} ${lon}`;
  const getNameKey = ({ countryCode, name }: Place) =>
    countryCode + normalizeSearchText(name);
  const recentPlaces = readRecentPlaces(readFile);
  const recentByPosition = groupBy(recentPlaces, getPositionKey);
  const recentByName = groupBy(recentPlaces, getNameKey);
  const detailedPlaces = readDetailedPlaces(readFile);
  const detailedPositions = new Set(detailedPlaces.map(getPositionKey));
  const unmatchedPlaces = new Set(recentPlaces);

  const places = detailedPlaces.map((place) => {
    const candidates =
      recentByPosition[getPositionKey(place)] ??
      recentByName[getNameKey(place)]?.filter(
        (candidate) => !detailedPositions.has(getPositionKey(candidate))
      );
    const recent = minBy(
      candidates?.filter((candidate) => unmatchedPlaces.has(candidate)),
      (candidate) =>
        measureKm(place, candidate) + Number(candidate.name !== place.name)
    );
    if (!recent || measureKm(place, recent) > MAX_RELOCATION_KM) return place;
    unmatchedPlaces.delete(recent);
    const hasSameCodes = recent.adminCodes.every((code) =>
      place.adminCodes.includes(code)
    );
    const { adminCodes } = hasSameCodes ? place : recent;
    return { ...place, ...recent, adminCodes };
  });
  return [...places, ...unmatchedPlaces];
}

/** Names of first-level and second-level divisions by GeoNames code. */
export function readAdminNames(readFile: ReadSourceFile): Map<string, string> {
  return new Map(
    [readFile('admin1Names'), readFile('admin2Names')]
      .flatMap((content) =>
        parseJson<Record<'code' | 'name', string>[]>(content)
      )
      .map(({ code, name }) => [code, name])
  );
}
