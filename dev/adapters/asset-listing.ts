import type { AssetPage, LibraryAsset } from '@/shared/ports';

type SortKey = Pick<LibraryAsset, 'assetId' | 'takenAtMs'>;

function getSortTime({ takenAtMs }: SortKey): number {
  return takenAtMs !== null && Number.isFinite(takenAtMs)
    ? takenAtMs
    : Number.MIN_SAFE_INTEGER;
}

export function compareNewestFirst(left: SortKey, right: SortKey): number {
  return (
    getSortTime(right) - getSortTime(left) ||
    Number(left.assetId < right.assetId) - Number(left.assetId > right.assetId)
  );
}

function findIndexAfter(sortedAssets: readonly SortKey[], key: SortKey) {
  let low = 0;
  let high = sortedAssets.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareNewestFirst(sortedAssets[middle], key) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Keyset pagination: a cursor holds the last sort key, so insertions and deletions do not shift it. */
export function getAssetPage(
  sortedAssets: readonly LibraryAsset[],
  cursor: string | null,
  limit: number
): AssetPage<LibraryAsset> {
  const startIndex =
    cursor === null ? 0 : findIndexAfter(sortedAssets, JSON.parse(cursor));
  const endIndex = startIndex + limit;
  return {
    items: sortedAssets.slice(startIndex, endIndex),
    nextCursor:
      endIndex < sortedAssets.length
        ? JSON.stringify(sortedAssets[endIndex - 1], ['assetId', 'takenAtMs'])
        : null,
    totalCount: sortedAssets.length,
  };
}
