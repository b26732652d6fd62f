import type { Asset } from 'expo-media-library';
import pLimit from 'p-limit';

import type { AssetVersion, LibraryAsset } from '@/shared/ports';

import type { PhonePlatform } from '../phone-platform';
import {
  getImageMetadata,
  listImageMetadata,
  type ImageMetadata,
} from './image-metadata';
import { createSnapshotPager } from './snapshot-pager';
import type { AssetReader, MediaLibraryModule } from './types';

/** Android opens each file to read the location from its EXIF header. */
const MAX_CONCURRENT_READS = 16;

/** An Android album is a directory, and vendors put this one under both DCIM and Pictures. */
const SCREENSHOTS_ALBUM_PATTERN = /\/screenshots\/[^/]+$/i;

/** MediaStore's modification time is in whole seconds and ignores the favorite flag, which adds 1 ms here. */
function getVersion({
  id,
  modificationTime,
  isFavorite,
}: ImageMetadata): AssetVersion {
  return {
    assetId: id,
    modifiedAtMs: (modificationTime ?? 0) + Number(isFavorite),
  };
}

/** Reads images through expo-media-library alone, which has no altitude, change history or cloud IDs. */
export function createMediaLibraryReader(
  mediaLibrary: MediaLibraryModule,
  platform: PhonePlatform,
  createUuid: () => string
): AssetReader {
  const limitConcurrency = pLimit(MAX_CONCURRENT_READS);
  const createSnapshot = () => listImageMetadata(mediaLibrary);

  async function isScreenshot(asset: Asset): Promise<boolean> {
    if (platform.os === 'android')
      return SCREENSHOTS_ALBUM_PATTERN.test(await asset.getUri());
    const subtypes = await asset.getMediaSubtypes();
    return subtypes.includes(mediaLibrary.MediaSubtype.SCREENSHOT);
  }

  async function readAsset(
    assetId: string,
    listedMetadata?: ImageMetadata
  ): Promise<LibraryAsset> {
    const asset = new mediaLibrary.Asset(assetId);
    const metadata =
      listedMetadata ?? (await getImageMetadata(asset, platform));
    const mediaSubtype = (await isScreenshot(asset)) ? 'screenshot' : 'photo';
    const location = await asset.getLocation();
    return {
      ...getVersion(metadata),
      takenAtMs: metadata.creationTime,
      lat: location?.latitude ?? null,
      lon: location?.longitude ?? null,
      altitude: null,
      width: metadata.width ?? 0,
      height: metadata.height ?? 0,
      mediaSubtype,
      isFavorite: metadata.isFavorite,
      isHidden: false,
    };
  }

  /** Omits each deleted or unreadable file; the next comparison of versions tries it again. */
  async function runReads(
    reads: (() => Promise<LibraryAsset>)[]
  ): Promise<LibraryAsset[]> {
    const results = await Promise.allSettled(
      reads.map((read) => limitConcurrency(read))
    );
    return results.flatMap((result) =>
      result.status === 'fulfilled' ? [result.value] : []
    );
  }

  return {
    listAssets: createSnapshotPager({
      createUuid,
      createSnapshot,
      readItems: (rows, offset, limit) =>
        runReads(
          rows
            .slice(offset, offset + limit)
            .map((row) => () => readAsset(row.id, row))
        ),
    }),
    listAssetVersions: createSnapshotPager({
      createUuid,
      createSnapshot,
      readItems: async (rows, offset, limit) =>
        rows.slice(offset, offset + limit).map(getVersion),
    }),
    getAssets: (assetIds) =>
      runReads(assetIds.map((assetId) => () => readAsset(assetId))),
    getChangeToken: async () => null,
    getChanges: async () => null,
    getCloudIds: async () => new Map(),
    resolveCloudIds: async () => new Map(),
  };
}
