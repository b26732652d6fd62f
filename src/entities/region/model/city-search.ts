import { decodeIntegers, encodeInteger } from '../lib/integer-codec';
import type { CityTable } from './city-table';
import {
  MAX_SEARCH_KEYS_PER_CITY,
  MAX_SEARCH_RANK,
  SEARCH_ENTRY_LENGTH,
  type SearchData,
} from './map-data';
import { listSearchTexts, toSearchKey } from './place-names';
import type { City } from './types';

/** Prefix search by bisection. Exact matches come first; each group is ordered by population. */
export function createCitySearch(
  { entries, ranks }: SearchData,
  cityTable: CityTable
): (query: string, limit: number) => City[] {
  function readEntry(entryIndex: number) {
    const offset = entryIndex * SEARCH_ENTRY_LENGTH;
    const [value] = decodeIntegers(
      entries.slice(offset, offset + SEARCH_ENTRY_LENGTH)
    );
    return {
      cityId: Math.floor(value / MAX_SEARCH_KEYS_PER_CITY),
      keyIndex: value % MAX_SEARCH_KEYS_PER_CITY,
    };
  }

  function findLowerBound(key: string): number {
    let low = 0;
    let high = ranks.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      const { cityId, keyIndex } = readEntry(middle);
      const text = listSearchTexts(cityTable.getNames(cityId))[keyIndex];
      if (toSearchKey(text) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function* listCityIdsByRank(start: number, end: number): Generator<number> {
    const rangeRanks = ranks.slice(start, end);
    for (let rank = MAX_SEARCH_RANK; rank >= 0; rank--) {
      const character = encodeInteger(rank);
      let offset = -1;
      while ((offset = rangeRanks.indexOf(character, offset + 1)) >= 0)
        yield readEntry(start + offset).cityId;
    }
  }

  return (query, limit) => {
    const key = toSearchKey(query);
    if (key === '') return [];
    const seenIds = new Set<number>();

    function takeCities(start: number, end: number): City[] {
      const cities: City[] = [];
      for (const cityId of listCityIdsByRank(start, end)) {
        if (seenIds.size >= limit) break;
        const city = seenIds.has(cityId) ? null : cityTable.getCity(cityId);
        if (city) cities.push(city);
        seenIds.add(cityId);
      }
      return cities.sort((left, right) => right.population - left.population);
    }

    const exactEnd = findLowerBound(`${key}\0`);
    return [
      ...takeCities(findLowerBound(key), exactEnd),
      ...takeCities(exactEnd, findLowerBound(`${key}\uffff`)),
    ];
  };
}
