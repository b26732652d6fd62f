import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { VisitedRegion } from '@/entities/photo/index.domain';
import { mergeBounds, type Bounds } from '@/shared/lib/geo';
import type { MapArea } from '@/shared/ports';

export interface VisitedCountry {
  code: string;
  isHome: boolean;
  regionCodes: string[];
  photoCount: number;
  /** Of the photos. */
  bounds: Bounds;
}

/** The home country first, then by photo count. */
export function listVisitedCountries(
  regions: readonly VisitedRegion[],
  homeCountryCode: string | null
): VisitedCountry[] {
  const countries = Object.entries(
    groupBy(regions, ({ regionCode }) => regionCode.slice(0, 2))
  ).map(([code, countryRegions]) => ({
    code,
    isHome: code === homeCountryCode,
    regionCodes: uniq(countryRegions.map((region) => region.regionCode)),
    photoCount: sumBy(countryRegions, 'photoCount'),
    bounds: mergeBounds(countryRegions.map((region) => region.bounds)),
  }));
  return orderBy(countries, ['isHome', 'photoCount'], ['desc', 'desc']);
}

/** Uses the colors of the trips: the region's at home, and the country's abroad, darker in its visited regions. */
export function listShadedAreas(
  countries: readonly VisitedCountry[],
  getAreaColor: (code: string) => string
): MapArea[] {
  return countries.flatMap(({ code: countryCode, isHome, regionCodes }) =>
    isHome
      ? regionCodes.map((code) => ({ code, color: getAreaColor(code) }))
      : uniq([countryCode, ...regionCodes]).map((code) => ({
          code,
          color: getAreaColor(countryCode),
          isFaint: !regionCodes.includes(code),
        }))
  );
}
