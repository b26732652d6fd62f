import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

import { findBestMatches, toSearchKey } from '@/shared/lib/text';

import { listSpellings } from './place-names';
import type { Country, NamedPlace, Region, RegionIndex } from './types';

export type AreaOption = Country | Region;

const HIRAGANA_START = /^[\u3041-\u3096]/;

function getSearchKeys(place: NamedPlace): string[] {
  return listSpellings(place).map(toSearchKey);
}

/** Lists and searches countries and regions in the order that readers of `language` expect. */
export function createAreaOptions(
  regionIndex: RegionIndex,
  language: keyof NamedPlace['name']
) {
  function getSortKey(area: AreaOption): string {
    if (language === 'en') return toSearchKey(area.name.en);
    // Prefectures are listed by code, from north to south; other names by their reading.
    if (area.code.startsWith('JP-')) return area.code;
    return (
      getSearchKeys(area).find((key) => HIRAGANA_START.test(key)) ??
      area.name.ja
    );
  }
  const sortAreas = (areas: readonly AreaOption[]) => sortBy(areas, getSortKey);
  const listSubdivisions = (countryCode: string) =>
    regionIndex
      .listRegions(countryCode)
      .filter(({ code }) => code !== countryCode);

  const countries = sortAreas(regionIndex.listCountries());
  const getSearchEntries = once(() =>
    [
      ...countries,
      ...countries.flatMap(({ code }) => listSubdivisions(code)),
    ].map((area) => ({ area, searchKeys: getSearchKeys(area) }))
  );

  return {
    /** The country `countryCode` and its regions, then every other country. */
    listOptions: (countryCode: string): AreaOption[] => [
      ...countries.filter(({ code }) => code === countryCode),
      ...sortAreas(listSubdivisions(countryCode)),
      ...countries.filter(({ code }) => code !== countryCode),
    ],
    searchOptions: (queryKey: string): AreaOption[] =>
      findBestMatches(getSearchEntries(), queryKey).map(({ area }) => area),
  };
}
