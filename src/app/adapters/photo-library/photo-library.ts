import type { PhotoLibrary } from '@/shared/ports';

import type { PhotoKitModule } from '../../../../modules/photo-kit';
import { isLegacyAndroid, type PhonePlatform } from '../phone-platform';
import { toLocalId } from './asset-id';
import { canReadLibrary, createLibraryAccess } from './library-access';
import { createMediaLibraryReader } from './media-library-reader';
import { getMutationResult } from './mutation-result';
import { createPhotoKitReader } from './photo-kit-reader';
import type { MediaLibraryModule } from './types';

interface PhotoLibraryDependencies {
  mediaLibrary: MediaLibraryModule;
  /** Null on Android, and in an iOS build that lacks the module. */
  photoKit: PhotoKitModule | null;
  platform: PhonePlatform;
  createUuid(): string;
}

export function createPhotoLibrary({
  mediaLibrary,
  photoKit,
  platform,
  createUuid,
}: PhotoLibraryDependencies): PhotoLibrary {
  const libraryAccess = createLibraryAccess(mediaLibrary, platform);
  const reader = photoKit
    ? createPhotoKitReader(photoKit, createUuid)
    : createMediaLibraryReader(mediaLibrary, platform, createUuid);

  /** Without access both systems report an empty library, which would look like the deletion of every photo. */
  function requireAccess<Args extends unknown[], Result>(
    read: (...args: Args) => Promise<Result>
  ) {
    return async (...args: Args) => {
      const access = await libraryAccess.getAccess();
      if (!canReadLibrary(access))
        throw new Error(`Cannot read the photo library: access=${access}`);
      return read(...args);
    };
  }

  /** The change history does not record changes to a limited selection. */
  const hasFullAccess = async () =>
    (await libraryAccess.getAccess()) === 'granted';

  return {
    ...libraryAccess,
    capabilities: {
      canFavorite: !isLegacyAndroid(platform),
      canHide: photoKit !== null,
      hasDeletePrompt: !isLegacyAndroid(platform),
    },
    listAssets: requireAccess(reader.listAssets),
    listAssetVersions: requireAccess(reader.listAssetVersions),
    getAssets: requireAccess(reader.getAssets),
    getChangeToken: requireAccess(async () =>
      (await hasFullAccess()) ? reader.getChangeToken() : null
    ),
    getChanges: requireAccess(async (changeToken) =>
      (await hasFullAccess()) ? reader.getChanges(changeToken) : null
    ),
    getCloudIds: requireAccess(reader.getCloudIds),
    resolveCloudIds: requireAccess(reader.resolveCloudIds),
    // expo-image decodes a library image at the size of its view, so one URI serves both sizes.
    getImageUri: (assetId) => assetId,
    setFavorite: (assetId, isFavorite) =>
      getMutationResult(
        new mediaLibrary.Asset(assetId).setFavorite(isFavorite)
      ),
    deleteAsset: (assetId) =>
      getMutationResult(new mediaLibrary.Asset(assetId).delete()),
    async hideAsset(assetId) {
      if (!photoKit)
        throw new Error(
          `Cannot hide assetId=${assetId}: capabilities.canHide=false`
        );
      return getMutationResult(photoKit.hidePhoto(toLocalId(assetId)));
    },
  };
}
