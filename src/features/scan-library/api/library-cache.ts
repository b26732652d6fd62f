import {
  comparePhotos,
  createAssetDeleteStatements,
  createAssetInsertStatements,
  INCREMENT_REVISION_STATEMENT,
  PHOTO_SCHEMA,
  type ExcludedAsset,
  type PhotoRef,
  type PhotoRepository,
} from '@/entities/photo/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import { TRIP_SCHEMA } from '@/entities/trip/index.domain';
import { isCorruptionError } from '@/shared/lib/sql';
import type { SlicedTask } from '@/shared/lib/task';
import type { SqlDatabase } from '@/shared/ports';

import type { AssetBatch } from '../model/asset-batches';
import { locateAsset } from '../model/locate-asset';

/** Increment it when a table changes. A cache of another version is rebuilt, not migrated. */
const SCHEMA_VERSION = 1;

export interface ScanCheckpoint {
  /** The cache holds every library change up to this token. */
  changeToken: string | null;
  /** True once a scan has reached the end of the library. */
  isComplete: boolean;
}

export interface LibraryCacheDependencies {
  database: SqlDatabase;
  photoRepository: PhotoRepository;
  regionIndex: RegionIndex;
}

/** Both lists must be in `comparePhotos` order. */
function haveEqualDetectionFields(
  cachedPhotos: readonly PhotoRef[],
  photos: readonly PhotoRef[]
): boolean {
  return (
    cachedPhotos.length === photos.length &&
    photos.every((photo, index) => {
      const cached = cachedPhotos[index];
      return (
        comparePhotos(photo, cached) === 0 &&
        photo.localDate === cached.localDate &&
        photo.lat === cached.lat &&
        photo.lon === cached.lon &&
        photo.altitude === cached.altitude
      );
    })
  );
}

export type LibraryCache = ReturnType<typeof createLibraryCache>;

/** Writes the SQLite cache. All of its content can be rebuilt from the photo library. */
export function createLibraryCache({
  database,
  photoRepository,
  regionIndex,
}: LibraryCacheDependencies) {
  const { snapshot } = photoRepository;
  const cacheVersion = `${SCHEMA_VERSION}/${regionIndex.dataVersion}`;

  return {
    getAssetVersions: photoRepository.getAssetVersions,

    /** Resolves to null when the cache is missing, corrupt, or of another schema or map data version. */
    async readCheckpoint(): Promise<ScanCheckpoint | null> {
      try {
        const [row] = await database.queryRows<[string | null, number]>(
          'SELECT change_token, is_complete FROM scan_checkpoint WHERE cache_version = ?',
          [cacheVersion]
        );
        return row ? { changeToken: row[0], isComplete: row[1] === 1 } : null;
      } catch (error) {
        if (isCorruptionError(error)) return null;
        throw error;
      }
    },

    writeCheckpoint({
      changeToken,
      isComplete,
    }: ScanCheckpoint): Promise<void> {
      if (isComplete) snapshot.discard();
      return database.runTransaction([
        {
          sql: 'UPDATE scan_checkpoint SET change_token = ?, is_complete = ?',
          parameters: [changeToken, Number(isComplete)],
        },
      ]);
    },

    async recreateTables(): Promise<void> {
      snapshot.discard();
      // Both calls are queued at once, so no query runs on a database without tables.
      await Promise.all([
        database.deleteDatabase(),
        database.runTransaction([
          ...[...PHOTO_SCHEMA, ...TRIP_SCHEMA].map((sql) => ({ sql })),
          {
            sql: 'CREATE TABLE scan_checkpoint (cache_version TEXT, change_token TEXT, is_complete INTEGER)',
          },
          {
            sql: 'INSERT INTO scan_checkpoint VALUES (?, NULL, 0)',
            parameters: [cacheVersion],
          },
        ]),
      ]);
      snapshot.startEmpty();
    },

    /** Loads the map data that `writeBatch` needs in steps: `regionIndex` reads each file on its first query. */
    *preloadMapData(): SlicedTask<void> {
      regionIndex.getCity(0);
      yield;
      regionIndex.locatePoint(0, 0);
      yield;
    },

    async writeBatch({ assets, staleAssetIds }: AssetBatch): Promise<void> {
      const photos: PhotoRef[] = [];
      const excludedAssets: ExcludedAsset[] = [];
      assets.forEach((asset) => {
        const result = locateAsset(asset, regionIndex);
        if (typeof result !== 'string') photos.push(result);
        else
          excludedAssets.push({
            assetId: asset.assetId,
            modifiedAtMs: asset.modifiedAtMs,
            reason: result,
          });
      });
      photos.sort(comparePhotos);

      const hasStaleRows = staleAssetIds.length > 0;
      if (hasStaleRows) snapshot.discard();
      const stalePhotos = hasStaleRows
        ? await photoRepository.getPhotos(staleAssetIds)
        : [];
      await database.runTransaction([
        ...(hasStaleRows ? createAssetDeleteStatements(staleAssetIds) : []),
        ...createAssetInsertStatements(photos, excludedAssets),
        ...(haveEqualDetectionFields(stalePhotos, photos)
          ? []
          : [INCREMENT_REVISION_STATEMENT]),
      ]);
      snapshot.prependPhotos(photos);
    },
  };
}
