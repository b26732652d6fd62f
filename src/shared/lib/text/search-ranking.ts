import sortBy from 'lodash/sortBy';

import { normalizeSearchText } from './search-text';

/** The form in which queries and texts are compared. Any run of white space equals one space. */
export function toSearchKey(text: string): string {
  return normalizeSearchText(text).replace(/\s+/g, ' ').trim();
}

/** Lower is better: the whole name, its start, the start of a word, any other part. */
function rankMatch(searchKey: string, queryKey: string): number {
  if (searchKey === queryKey) return 0;
  if (searchKey.startsWith(queryKey)) return 1;
  return searchKey.includes(` ${queryKey}`) ? 2 : 3;
}

/** The entries with a key that contains `queryKey`, best match first. Ties keep their order. */
export function findBestMatches<
  Entry extends { searchKeys: readonly string[] },
>(entries: readonly Entry[], queryKey: string): Entry[] {
  return sortBy(
    entries.filter((entry) =>
      entry.searchKeys.some((key) => key.includes(queryKey))
    ),
    (entry) =>
      Math.min(...entry.searchKeys.map((key) => rankMatch(key, queryKey)))
  );
}
