import type { DeviceState } from '@/entities/device-state/index.domain';
import { toSearchKey } from '@/shared/lib/text';

type SearchHistory = DeviceState['searchHistory'];

const MAX_HISTORY_LENGTH = 20;

/** Queries that match the same results are duplicates. */
export function removeSearch(
  history: SearchHistory,
  query: string
): SearchHistory {
  return history.filter(
    (entry) => toSearchKey(entry.query) !== toSearchKey(query)
  );
}

export function addSearch(
  history: SearchHistory,
  query: string,
  searchedAtMs: number
): SearchHistory {
  if (toSearchKey(query) === '') return history;
  return [
    { query: query.trim(), searchedAtMs },
    ...removeSearch(history, query),
  ].slice(0, MAX_HISTORY_LENGTH);
}
