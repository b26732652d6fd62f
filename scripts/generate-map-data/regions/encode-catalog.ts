import { area } from 'clipper2-ts';
import findKey from 'lodash/findKey';
import intersection from 'lodash/intersection';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import {
  type CatalogData,
  encodeIntegers,
  encodeNames,
  encodeZigzag,
  type NamedPlace,
  type RegionTerm,
} from '@/entities/region/index.domain';
import type { Coordinates } from '@/shared/lib/geo';

import type { CitySite } from '../cities/city-site';
import corrections from '../corrections/countries.json';
import { toPositionUnits } from '../geometry/deltas';
import { findInteriorPoint } from '../geometry/paths';
import {
  getCountryCode,
  groupByRegionAndCountry,
  listVertices,
  type RegionShape,
} from '../geometry/region-shapes';
import { assignColors } from './assign-colors';

const MOST_VISITED_CODES = [
  ...Object.keys(corrections.fixedColors),
  ...corrections.mostVisited.split(' '),
];
const NEARBY_REGION_KM = 150;
const NEARBY_COUNTRY_KM = 1100;

interface CatalogInput {
  regionCodes: string[];
  land: RegionShape[];
  cities: CitySite[];
  borderingPairs: string[][];
  findNames: (code: string) => NamedPlace;
}

function encodeDegrees(degrees: number): number {
  return encodeZigzag(toPositionUnits(degrees));
}

/** West, south, east and north of the narrower of the boxes that do and do not cross the antimeridian. */
function getExtent(positions: Coordinates[]): number[] {
  const getRange = (values: number[]) => [min(values) ?? 0, max(values) ?? 0];
  const [south, north] = getRange(positions.map(({ lat }) => lat));
  const [west, east] = getRange(positions.map(({ lon }) => lon));
  const [shiftedWest, shiftedEast] = getRange(
    positions.map(({ lon }) => (lon + 360) % 360)
  );
  return east - west > 180 && shiftedEast - shiftedWest < 180
    ? [shiftedWest, south, shiftedEast, north]
    : [west, south, east, north];
}

function getRegionTerm(countryCode: string): RegionTerm {
  const term = findKey(corrections.regionTerms, (codes) =>
    codes.includes(countryCode)
  );
  return (term ?? 'region') as RegionTerm;
}

export function encodeCatalog({
  regionCodes,
  land,
  cities,
  borderingPairs,
  findNames,
}: CatalogInput): Omit<CatalogData, 'version'> {
  const landByCode = groupByRegionAndCountry(land);
  const citiesByCode = groupByRegionAndCountry(
    cities.filter(({ owner }) => !owner)
  );

  function findCenter(code: string): Coordinates {
    const [mainland] = sortBy(landByCode[code], ({ paths }) => -area(paths[0]));
    return (
      maxBy(citiesByCode[code], 'population') ??
      findInteriorPoint(mainland.paths)
    );
  }

  function rankByVisits(codes: string[]) {
    const byPopulation = sortBy(
      codes,
      (code) => -sumBy(citiesByCode[code], 'population')
    );
    return uniq([
      ...intersection(MOST_VISITED_CODES, codes),
      ...byPopulation,
    ]).map((code) => ({
      code,
      center: findCenter(code),
    }));
  }

  const countryCodes = uniq(regionCodes.map(getCountryCode));
  const countryPairs = borderingPairs.map((pair) => pair.map(getCountryCode));
  const countryColors = assignColors(
    rankByVisits(countryCodes),
    countryPairs,
    NEARBY_COUNTRY_KM
  );
  const regionColors = assignColors(
    rankByVisits(regionCodes),
    borderingPairs,
    NEARBY_REGION_KM
  );

  return {
    countries: countryCodes.map((code) => ({
      code,
      ...findNames(code),
      regionTerm: getRegionTerm(code),
      colorIndex: countryColors[code],
    })),
    regionCodes,
    regionNames: regionCodes.map((code) => encodeNames(findNames(code))),
    regionAttributes: regionCodes.map((code) => {
      const { lat, lon } = findCenter(code);
      const colorIndex = countryColors[code] ?? regionColors[code];
      return encodeIntegers([
        colorIndex,
        encodeDegrees(lat),
        encodeDegrees(lon),
      ]);
    }),
    regionBounds: encodeIntegers(
      regionCodes
        .flatMap((code) =>
          getExtent([
            ...landByCode[code].flatMap(listVertices),
            ...(citiesByCode[code] ?? []),
          ])
        )
        .map(encodeDegrees)
    ),
  };
}
