import { createTimeSlicer, runInSlices } from '@/shared/lib/task';
import type { PhotoLibrary } from '@/shared/ports';

import type { LibraryCache, ScanCheckpoint } from '../api/library-cache';
import {
  readAllAssets,
  readAssets,
  readModifiedAssets,
  type AssetBatch,
} from './asset-batches';

/** During a scan, `publishChanges` runs at most this often and takes at most this share of the time. */
const MIN_PUBLISH_INTERVAL_MS = 2000;
const MAX_PUBLISH_TIME_SHARE = 0.1;

interface LibraryScannerDependencies {
  cache: LibraryCache;
  photoLibrary: PhotoLibrary;
  onBatchWritten(batch: AssetBatch): void;
  /** Brings trips and screens up to date with the cache. */
  publishChanges(): Promise<void>;
}

export function createLibraryScanner({
  cache,
  photoLibrary,
  onBatchWritten,
  publishChanges,
}: LibraryScannerDependencies) {
  /** Publishes after the first batch, so that bands appear at once, then at intervals, and after the last. */
  async function writeBatches(
    batches: AsyncIterable<AssetBatch>,
    onWritten?: typeof onBatchWritten
  ): Promise<void> {
    const yieldIfDue = createTimeSlicer();
    let nextPublishMs = 0;
    let hasUnpublishedChanges = false;
    for await (const batch of batches) {
      if (batch.assets.length > 0 || batch.staleAssetIds.length > 0) {
        await cache.writeBatch(batch);
        hasUnpublishedChanges = true;
      }
      onWritten?.(batch);
      const startMs = performance.now();
      if (hasUnpublishedChanges && startMs >= nextPublishMs) {
        await publishChanges();
        hasUnpublishedChanges = false;
        nextPublishMs =
          startMs +
          Math.max(
            MIN_PUBLISH_INTERVAL_MS,
            (performance.now() - startMs) / MAX_PUBLISH_TIME_SHARE
          );
      }
      await yieldIfDue();
    }
    if (hasUnpublishedChanges) await publishChanges();
  }

  /** A checkpoint is written after the rows that it covers, so an interrupted scan is repeated. */
  async function scanLibrary(
    checkpoint: ScanCheckpoint,
    isForced: boolean
  ): Promise<void> {
    if (!checkpoint.isComplete) await runInSlices(cache.preloadMapData());
    // Read before listing, so that the next scan sees the changes made during this one.
    const changeToken = await photoLibrary.getChangeToken();
    const changes =
      !isForced && changeToken !== null && checkpoint.changeToken !== null
        ? await photoLibrary.getChanges(checkpoint.changeToken)
        : null;

    if (changes?.changeToken === checkpoint.changeToken) return;
    if (changes) {
      await writeBatches(
        readAssets(photoLibrary, changes.changedAssetIds),
        onBatchWritten
      );
    } else {
      await cache.writeCheckpoint({ ...checkpoint, changeToken: null });
      const cachedVersions = await cache.getAssetVersions();
      const readBatches =
        isForced || cachedVersions.size === 0
          ? readAllAssets
          : readModifiedAssets;
      await writeBatches(
        readBatches(photoLibrary, cachedVersions),
        onBatchWritten
      );
    }
    await cache.writeCheckpoint({
      changeToken: changes?.changeToken ?? changeToken,
      isComplete: true,
    });
  }

  return {
    scanLibrary,
    scanAssets: (assetIds: readonly string[]) =>
      writeBatches(readAssets(photoLibrary, assetIds)),
  };
}
