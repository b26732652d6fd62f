import type { LibraryAsset } from '@/shared/ports';

import type {
  PhotoKitModule,
  PhotoList,
  PhotoMetadata,
  PhotoVersion,
} from '../../modules/photo-kit';
import type { FakePhotoLibrary } from '../adapters/fake-photo-library';
import {
  isVideo,
  listVisibleAssets,
  rejectCancellation,
} from './media-library';

/** A photo carries the Live Photo and HDR bits, and a video the high frame rate bit. */
const SUBTYPE_MASKS = {
  photo: 10,
  screenshot: 4,
  video: 131_072,
  screenRecording: 524_288,
};

const DELETED_PHOTO: PhotoVersion = { localId: '(null)/L0/001', mediaType: 0 };

const addScheme = (localId: string) => `ph://${localId}`;
const removeScheme = (assetId: string) => assetId.replace('ph://', '');

function parseCloudId(cloudId: string): string {
  const fields = cloudId.split(':');
  if (fields.length < 3) throw new Error(`Malformed cloudId=${cloudId}`);
  return fields[0];
}

function toPhoto(asset: LibraryAsset): PhotoMetadata {
  const { assetId, mediaSubtype, takenAtMs, lat, lon, altitude, ...fields } =
    asset;
  return {
    ...fields,
    localId: removeScheme(assetId),
    mediaType: isVideo(asset) ? 2 : 1,
    mediaSubtypes: SUBTYPE_MASKS[mediaSubtype],
    takenAtMs: takenAtMs ?? undefined,
    lat: lat ?? undefined,
    lon: lon ?? undefined,
    altitude: altitude ?? undefined,
  };
}

/** The PhotoKit module over `system`, whose asset IDs start with `ph://`. */
export function createFakePhotoKit(system: FakePhotoLibrary): PhotoKitModule {
  const isReadable = (localId: string) =>
    system.getReadableAsset(addScheme(localId)) !== undefined;

  async function listPhotos(list: PhotoList, offset: number, limit: number) {
    const assets = (list as string[])
      .slice(offset, offset + limit)
      .map(system.getReadableAsset);
    return JSON.stringify(
      assets.map((asset) => (asset ? toPhoto(asset) : DELETED_PHOTO))
    );
  }

  return {
    fetchPhotoList: async () =>
      listVisibleAssets(system).map(({ assetId }) => assetId),
    listPhotos,
    listPhotoVersions: listPhotos,
    getPhotos: async (localIds) =>
      JSON.stringify(
        listVisibleAssets(system)
          .map(toPhoto)
          .filter(({ localId }) => localIds.includes(localId))
      ),
    getChangeToken: async () =>
      (await system.getChangeToken()) ?? 'limited-access-token',
    async getChanges(changeToken) {
      if ((await system.getAccess()) === 'limited')
        return { localIds: [], changeToken };
      const changes = await system.getChanges(changeToken);
      return (
        changes && {
          localIds: changes.changedAssetIds.map(removeScheme),
          changeToken: changes.changeToken,
        }
      );
    },
    hidePhoto: (localId) =>
      rejectCancellation(system.hideAsset(addScheme(localId)), 'ios'),
    async getCloudIds(localIds) {
      const readableIds = localIds.filter(isReadable);
      return Object.fromEntries(
        readableIds.map((localId) => [localId, `${localId}:001:fingerprint`])
      );
    },
    async resolveCloudIds(cloudIds) {
      const entries = cloudIds.map((cloudId) => [
        cloudId,
        parseCloudId(cloudId),
      ]);
      return Object.fromEntries(
        entries.filter(([, localId]) => isReadable(localId))
      );
    },
  };
}
