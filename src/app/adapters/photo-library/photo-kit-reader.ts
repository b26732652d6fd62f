import type { AssetVersion, LibraryAsset, MediaSubtype } from '@/shared/ports';

import type {
  PhotoKitModule,
  PhotoMetadata,
  PhotoVersion,
} from '../../../../modules/photo-kit';
import { toAssetId, toLocalId } from './asset-id';
import { createSnapshotPager } from './snapshot-pager';
import type { AssetReader } from './types';

/** Raw values of `PHAssetMediaType` and `PHAssetMediaSubtype`. */
const MEDIA_TYPES = { image: 1, video: 2 };
const SUBTYPE_BITS = { screenshot: 1 << 2, screenRecording: 1 << 19 };

/**
 * The last field is empty until PhotoKit has hashed the photo; other phones never report that form.
 * Imported notes can hold any string, and `PHCloudIdentifier(stringValue:)` has no way to fail safely.
 */
const CLOUD_ID_PATTERN = /^[^:]+:\d+:./;

/** Drops audio, and the entries without a media type that assets deleted during a listing leave behind. */
function parsePhotos<Photo extends PhotoVersion>(json: string): Photo[] {
  return (JSON.parse(json) as Photo[]).filter(
    ({ mediaType }) =>
      mediaType === MEDIA_TYPES.image || mediaType === MEDIA_TYPES.video
  );
}

function getMediaSubtype({
  mediaType,
  mediaSubtypes,
}: PhotoMetadata): MediaSubtype {
  if (mediaType === MEDIA_TYPES.video)
    return mediaSubtypes & SUBTYPE_BITS.screenRecording
      ? 'screenRecording'
      : 'video';
  return mediaSubtypes & SUBTYPE_BITS.screenshot ? 'screenshot' : 'photo';
}

function parseVersions(json: string): AssetVersion[] {
  return parsePhotos(json).map((photo) => ({
    assetId: toAssetId(photo.localId),
    modifiedAtMs: photo.modifiedAtMs ?? 0,
  }));
}

function parseAssets(json: string): LibraryAsset[] {
  return parsePhotos<PhotoMetadata>(json).map((photo) => ({
    assetId: toAssetId(photo.localId),
    modifiedAtMs: photo.modifiedAtMs ?? 0,
    takenAtMs: photo.takenAtMs ?? null,
    lat: photo.lat ?? null,
    lon: photo.lon ?? null,
    altitude: photo.altitude ?? null,
    width: photo.width,
    height: photo.height,
    mediaSubtype: getMediaSubtype(photo),
    isFavorite: photo.isFavorite,
    isHidden: photo.isHidden,
  }));
}

export function createPhotoKitReader(
  photoKit: PhotoKitModule,
  createUuid: () => string
): AssetReader {
  const createSnapshot = () => photoKit.fetchPhotoList();
  return {
    listAssets: createSnapshotPager({
      createUuid,
      createSnapshot,
      readItems: (list, offset, limit) =>
        photoKit.listPhotos(list, offset, limit).then(parseAssets),
    }),
    listAssetVersions: createSnapshotPager({
      createUuid,
      createSnapshot,
      readItems: (list, offset, limit) =>
        photoKit.listPhotoVersions(list, offset, limit).then(parseVersions),
    }),
    getAssets: (assetIds) =>
      photoKit.getPhotos(assetIds.map(toLocalId)).then(parseAssets),
    getChangeToken: () => photoKit.getChangeToken(),
    async getChanges(changeToken) {
      const changes = await photoKit.getChanges(changeToken);
      if (!changes) return null;
      return {
        changedAssetIds: changes.localIds.map(toAssetId),
        changeToken: changes.changeToken,
      };
    },
    async getCloudIds(assetIds) {
      const cloudIds = await photoKit.getCloudIds(assetIds.map(toLocalId));
      return new Map(
        Object.entries(cloudIds)
          .filter(([, cloudId]) => CLOUD_ID_PATTERN.test(cloudId))
          .map(([localId, cloudId]) => [toAssetId(localId), cloudId])
      );
    },
    async resolveCloudIds(cloudIds) {
      const localIds = await photoKit.resolveCloudIds(
        cloudIds.filter((cloudId) => CLOUD_ID_PATTERN.test(cloudId))
      );
      return new Map(
        Object.entries(localIds).map(([cloudId, localId]) => [
          cloudId,
          toAssetId(localId),
        ])
      );
    },
  };
}
