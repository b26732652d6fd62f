import { distance } from 'fastest-levenshtein';
import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import uniq from 'lodash/uniq';

import { normalizeSearchText } from '@/shared/lib/text';

import corrections from '../corrections/subdivisions.json';
import { getCountryCode } from '../geometry/region-shapes';
import type { Sources } from '../sources';

const GENERIC_WORDS =
  /\b(al|and|atoll|autonomous|canton|city|county|de|del|department|district|division|governorate|islands?|kra[iy]|municipality|oblast|obcina|of|parish|prefecture|province|provincia|rayon|region|republic|state|the)\b/g;
const NON_REGION_CODE = new RegExp(
  `^(${corrections.nonRegionCodePatterns.join('|')})$`
);
const MAX_RELATIVE_EDIT_DISTANCE = 0.25;

export interface Subdivisions {
  isDivided(countryCode: string): boolean;
  /** The region that is or contains a current ISO 3166-2 subdivision. */
  findRegionByCode(isoCode: string): string | undefined;
  /** The regions whose names, or whose subdivisions' names, match best. */
  findRegionsByName(countryCode: string, names: string[]): string[];
}

/** True if ISO has given `isoCode` to another subdivision than Natural Earth and CLDR do. */
export function isRenumbered(isoCode: string): boolean {
  return corrections.renumberedCountries.includes(getCountryCode(isoCode));
}

function toNameKey(name: string): string {
  return normalizeSearchText(name)
    .replace(/\[.*\]/, '')
    .replace(GENERIC_WORDS, '')
    .replace(/[^a-z]/g, '');
}

function getNameDistance(leftKeys: string[], rightKeys: string[]): number {
  const distances = leftKeys.flatMap((left) =>
    rightKeys.map(
      (right) => distance(left, right) / Math.max(left.length, right.length)
    )
  );
  return min(distances) ?? Infinity;
}

export function createSubdivisions({
  isoSubdivisions,
  cldrNames,
}: Sources): Subdivisions {
  const entries = isoSubdivisions.filter(
    ({ code }) => !corrections.undividedCountries.includes(getCountryCode(code))
  );
  const parentCodes = new Map(
    entries.map(({ code, parent }) => [code, parent])
  );
  const groupCodes = new Set(parentCodes.values());

  function findRegionByCode(isoCode: string): string | undefined {
    const parentCode = parentCodes.get(isoCode);
    if (parentCode === undefined) return undefined;
    if (corrections.secondLevelCountries.includes(getCountryCode(isoCode)))
      return groupCodes.has(isoCode) ? undefined : isoCode;
    if (parentCodes.has(parentCode)) return findRegionByCode(parentCode);
    return NON_REGION_CODE.test(isoCode) ? undefined : isoCode;
  }

  const entriesByCountry = groupBy(
    entries.flatMap(({ code, name }) => {
      const regionCode = findRegionByCode(code);
      const englishName = isRenumbered(code) ? name : cldrNames.en.get(code);
      const keys = [name, englishName ?? name].map(toNameKey);
      return regionCode ? [{ regionCode, keys }] : [];
    }),
    ({ regionCode }) => getCountryCode(regionCode)
  );

  function findRegionsByName(countryCode: string, names: string[]): string[] {
    const nameKeys = names.map(toNameKey);
    const countryEntries = entriesByCountry[countryCode];
    const distances = countryEntries.map(({ keys }) =>
      getNameDistance(keys, nameKeys)
    );
    const bestDistance = Math.min(MAX_RELATIVE_EDIT_DISTANCE, ...distances);
    return uniq(
      countryEntries
        .filter((_, index) => distances[index] === bestDistance)
        .map(({ regionCode }) => regionCode)
    );
  }

  return {
    isDivided: (countryCode) => countryCode in entriesByCountry,
    findRegionByCode,
    findRegionsByName,
  };
}
