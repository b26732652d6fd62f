import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {
  encodeInteger,
  encodeIntegers,
  encodeNames,
  encodeZigzag,
  listSearchTexts,
  type MapData,
  MAX_SEARCH_KEYS_PER_CITY,
  MAX_SEARCH_RANK,
  NAME_SEPARATOR,
  SEARCH_ENTRY_LENGTH,
  toSearchKey,
} from '@/entities/region/index.domain';

import type { CitySite } from './city-site';
import { arrangeAsTree, encodeSites } from './encode-sites';

/** Smaller places are found only by the start of their names, which keeps the index small. */
const MIN_WORD_SEARCH_POPULATION = 50_000;
const MIN_WORD_LENGTH = 4;

function listSearchEntries({ names, population }: CitySite, cityId: number) {
  if (!names) return [];
  const entries = listSearchTexts(names).map((text, keyIndex) => ({
    key: toSearchKey(text),
    value: cityId * MAX_SEARCH_KEYS_PER_CITY + keyIndex,
    rank: Math.min(Math.round(2 * Math.log2(population + 1)), MAX_SEARCH_RANK),
  }));
  const fullNameCount = 2 + names.aliases.length;
  const indexedEntries = entries.filter(
    ({ key }, keyIndex) =>
      keyIndex < fullNameCount ||
      (population >= MIN_WORD_SEARCH_POPULATION &&
        key.length >= MIN_WORD_LENGTH)
  );
  return uniqBy(indexedEntries, 'key');
}

function encodeSearchIndex(sitesById: CitySite[]): MapData['search'] {
  const sortedEntries = sortBy(sitesById.flatMap(listSearchEntries), 'key');
  const entries = sortedEntries
    .map(({ value }) => encodeInteger(value, SEARCH_ENTRY_LENGTH))
    .join('');
  if (entries.length !== sortedEntries.length * SEARCH_ENTRY_LENGTH)
    throw new Error(
      `${sitesById.length} city IDs do not fit SEARCH_ENTRY_LENGTH`
    );
  return {
    entries,
    ranks: encodeIntegers(sortedEntries.map(({ rank }) => rank)),
  };
}

export function encodeCities(
  sites: CitySite[],
  regionCodes: string[]
): Pick<MapData, 'cities' | 'search'> {
  const sitesByRegion = groupBy(sites, 'regionCode');
  const trees = regionCodes.map((code) =>
    arrangeAsTree(sitesByRegion[code] ?? [])
  );
  const sitesById = trees.flat().map(({ site }) => site);
  const ids = new Map(sitesById.map((site, id) => [site, id]));
  const getOwnerOffset = (site: CitySite) =>
    encodeZigzag(Number(ids.get(site.owner ?? site)) - Number(ids.get(site)));

  let nextId = 0;
  return {
    cities: {
      firstIds: encodeIntegers(
        trees.map(({ length }) => (nextId += length) - length)
      ),
      maxPopulations: encodeIntegers(
        trees.map((tree) =>
          Math.max(0, ...tree.map(({ site }) => site.population))
        )
      ),
      sites: trees.map((tree) => encodeSites(tree, getOwnerOffset)),
      names: trees.map((tree) =>
        tree
          .map(({ site }) => (site.names ? encodeNames(site.names) : ''))
          .join(NAME_SEPARATOR)
      ),
    },
    search: encodeSearchIndex(sitesById),
  };
}
