import type {
  AssetPage,
  AssetVersion,
  LibraryAsset,
  PhotoLibrary,
} from '@/shared/ports';

const BATCH_SIZE = 500;

export interface ScanProgress {
  scannedCount: number;
  totalCount: number;
}

/** One transaction: the rows of `staleAssetIds` are deleted, then `assets` are inserted. */
export interface AssetBatch {
  staleAssetIds: string[];
  assets: LibraryAsset[];
  progress: ScanProgress;
}

/** Reads `assetIds` again. Those that the library no longer has are only deleted. */
export async function* readAssets(
  photoLibrary: PhotoLibrary,
  assetIds: readonly string[]
): AsyncGenerator<AssetBatch> {
  for (let start = 0; start < assetIds.length; start += BATCH_SIZE) {
    const staleAssetIds = assetIds.slice(start, start + BATCH_SIZE);
    yield {
      staleAssetIds,
      assets: await photoLibrary.getAssets(staleAssetIds),
      progress: {
        scannedCount: start + staleAssetIds.length,
        totalCount: assetIds.length,
      },
    };
  }
}

/** Lists the library newest first, then deletes the cached assets that it did not list. */
async function* reconcileListing<Item extends AssetVersion>(
  cachedVersions: ReadonlyMap<string, number>,
  listPage: (cursor: string | null) => Promise<AssetPage<Item>>,
  selectAssets: (items: Item[]) => Promise<LibraryAsset[]>
): AsyncGenerator<AssetBatch> {
  const listedIds = new Set<string>();
  let progress: ScanProgress = { scannedCount: 0, totalCount: 0 };
  let cursor: string | null = null;
  do {
    const { items, nextCursor, totalCount }: AssetPage<Item> =
      await listPage(cursor);
    const assets = await selectAssets(items);
    const isCacheEmpty = cachedVersions.size === 0;
    if (!isCacheEmpty) items.forEach((item) => listedIds.add(item.assetId));
    const staleAssetIds = isCacheEmpty
      ? []
      : assets.map((asset) => asset.assetId);
    progress = {
      scannedCount: Math.min(progress.scannedCount + items.length, totalCount),
      totalCount,
    };
    yield { staleAssetIds, assets, progress };
    cursor = nextCursor;
  } while (cursor !== null);

  const cachedIds = [...cachedVersions.keys()];
  for (let start = 0; start < cachedIds.length; start += BATCH_SIZE) {
    const staleAssetIds = cachedIds
      .slice(start, start + BATCH_SIZE)
      .filter((assetId) => !listedIds.has(assetId));
    yield { staleAssetIds, assets: [], progress };
  }
}

export function readAllAssets(
  photoLibrary: PhotoLibrary,
  cachedVersions: ReadonlyMap<string, number>
): AsyncGenerator<AssetBatch> {
  return reconcileListing(
    cachedVersions,
    (cursor) => photoLibrary.listAssets(cursor, BATCH_SIZE),
    async (assets) => assets
  );
}

/** Reads only the assets that are new or whose modification time differs from `cachedVersions`. */
export function readModifiedAssets(
  photoLibrary: PhotoLibrary,
  cachedVersions: ReadonlyMap<string, number>
): AsyncGenerator<AssetBatch> {
  return reconcileListing(
    cachedVersions,
    (cursor) => photoLibrary.listAssetVersions(cursor, BATCH_SIZE),
    async (versions) => {
      const assetIds = versions
        .filter(
          (version) =>
            cachedVersions.get(version.assetId) !== version.modifiedAtMs
        )
        .map((version) => version.assetId);
      return assetIds.length > 0 ? photoLibrary.getAssets(assetIds) : [];
    }
  );
}
