import { createStore, type StoreApi } from 'zustand/vanilla';

import { isCorruptionError, isStorageFullError } from '@/shared/lib/sql';
import { coalesceRuns } from '@/shared/lib/task';
import type { PhotoAccess, PhotoLibrary } from '@/shared/ports';

import {
  createLibraryCache,
  type LibraryCacheDependencies,
  type ScanCheckpoint,
} from '../api/library-cache';
import type { ScanProgress } from './asset-batches';
import { createLibraryScanner } from './library-scanner';

/** A refresh that reads fewer assets per batch shows no progress. */
const MIN_VISIBLE_BATCH_SIZE = 100;

/** No action rejects: a failure sets `error`. */
export interface ScanState {
  access: PhotoAccess;
  /** False until a scan has reached the end of the library. */
  isComplete: boolean;
  /** Non-null during a first scan, a rescan or a large import. */
  progress: ScanProgress | null;
  error: 'storageFull' | 'failed' | null;
  /** Reads the access level and opens the cache. Await it before the first query. */
  openCache(): Promise<void>;
  requestAccess(): Promise<void>;
  /** Reads the assets that changed since the last scan. */
  refreshLibrary(): Promise<void>;
  /** Reads every asset again. */
  rescanLibrary(): Promise<void>;
  /** Reads `assetIds` at once, also during a scan. Resolves after trips are updated. */
  refreshAssets(assetIds: readonly string[]): Promise<void>;
  /** Rebuilds the cache if `error` shows that it is corrupt; otherwise sets `error`. */
  handleCacheError(error: unknown): void;
}

interface ScanStoreDependencies extends LibraryCacheDependencies {
  photoLibrary: PhotoLibrary;
  /** Brings trips and screens up to date with the cache. */
  publishChanges(): Promise<void>;
}

export function canReadPhotos(access: PhotoAccess): boolean {
  return access === 'granted' || access === 'limited';
}

export function createScanStore(
  dependencies: ScanStoreDependencies
): StoreApi<ScanState> {
  const { photoLibrary, publishChanges } = dependencies;
  const cache = createLibraryCache(dependencies);
  const scanner = createLibraryScanner({
    cache,
    photoLibrary,
    publishChanges,
    onBatchWritten({ assets, progress }) {
      if (store.getState().progress || assets.length >= MIN_VISIBLE_BATCH_SIZE)
        store.setState({ progress });
    },
  });
  let isRescanRequested = false;
  let isCorrupt = false;
  /** Allows one rebuild per requested refresh, so that a persistent fault cannot cause a loop. */
  let canRebuild = true;

  /** Empties a cache that is unusable, or whose photos the user no longer lets the app read. */
  async function prepareCache(): Promise<ScanCheckpoint> {
    const access = await photoLibrary.getAccess();
    const checkpoint =
      isCorrupt || !canReadPhotos(access) ? null : await cache.readCheckpoint();
    store.setState({ access, isComplete: checkpoint?.isComplete ?? false });
    if (checkpoint) return checkpoint;

    await cache.recreateTables();
    isCorrupt = false;
    await publishChanges();
    return { changeToken: null, isComplete: false };
  }

  const runScan = coalesceRuns(async () => {
    const isForced = isRescanRequested;
    const hasFailedBefore = store.getState().error !== null;
    isRescanRequested = false;
    try {
      const checkpoint = await prepareCache();
      store.setState({ error: null });
      if (!canReadPhotos(store.getState().access)) return;
      if (isForced || !checkpoint.isComplete)
        store.setState({ progress: { scannedCount: 0, totalCount: 0 } });
      if (hasFailedBefore) await publishChanges();
      await scanner.scanLibrary(checkpoint, isForced);
      store.setState({ isComplete: true });
    } catch (error) {
      isRescanRequested ||= isForced;
      const { access } = store.getState();
      const currentAccess = await photoLibrary.getAccess().catch(() => access);
      if (currentAccess === access) handleCacheError(error);
      else void runScan();
    } finally {
      store.setState({ progress: null });
    }
  });

  function handleCacheError(error: unknown): void {
    isCorrupt ||= isCorruptionError(error);
    if (isCorrupt && canRebuild) {
      canRebuild = false;
      void runScan();
    } else {
      store.setState({
        error: isStorageFullError(error) ? 'storageFull' : 'failed',
      });
    }
  }

  function refreshLibrary(): Promise<void> {
    canRebuild = true;
    return runScan();
  }

  const store = createStore<ScanState>(() => ({
    access: 'undetermined',
    isComplete: false,
    progress: null,
    error: null,
    refreshLibrary,
    handleCacheError,
    async openCache() {
      await prepareCache().catch(handleCacheError);
    },
    async requestAccess() {
      try {
        store.setState({ access: await photoLibrary.requestAccess() });
        void refreshLibrary();
      } catch (error) {
        handleCacheError(error);
      }
    },
    rescanLibrary() {
      isRescanRequested = true;
      return refreshLibrary();
    },
    refreshAssets: (assetIds) =>
      scanner.scanAssets(assetIds).catch(handleCacheError),
  }));
  return store;
}
