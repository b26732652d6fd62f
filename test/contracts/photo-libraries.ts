import { createPhotoLibrary } from '@/app/adapters';

import { createFakeMediaLibrary } from '../../dev/native-fakes/media-library';
import { createFakePhotoKit } from '../../dev/native-fakes/photo-kit';
import { createAsset, createFakePhotoLibrary } from '../support';

/** Each implementation reads `system`, which a test changes as the user would in the system's apps. */
function defineImplementation(name, platform, hasPhotoKit) {
  const getAssetId = (index) =>
    platform?.os === 'android'
      ? `content://media/external/images/media/${index}`
      : `ph://${index}/L0/001`;

  /** A higher `index` is older. */
  const createPhoto = (index, fields = {}) =>
    createAsset({
      assetId: getAssetId(index),
      time: new Date(Date.UTC(2025, 0, 1) - index * 60_000).toISOString(),
      lat: 35.01,
      lon: 135.77,
      ...fields,
    });

  function createFixture({ assetCount = 5, ...options } = {}) {
    const assets = Array.from({ length: assetCount }, (_, index) =>
      createPhoto(index)
    );
    const system = createFakePhotoLibrary({ assets, ...options });
    const assetIds = system.getAllAssets().map(({ assetId }) => assetId);
    if (!platform) return { system, assetIds, library: system };
    const mediaLibrary = createFakeMediaLibrary(system, platform.os);
    const photoKit = hasPhotoKit ? createFakePhotoKit(system) : null;
    const library = createPhotoLibrary({
      mediaLibrary,
      photoKit,
      platform,
      createUuid: () => crypto.randomUUID(),
    });
    return { system, assetIds, library, mediaLibrary, photoKit };
  }

  return { name, createPhoto, createFixture };
}

export const STAND_IN = defineImplementation('dev stand-in', null, false);
export const IOS = defineImplementation('iOS', { os: 'ios' }, true);
export const IOS_FALLBACK = defineImplementation(
  'iOS without the PhotoKit module',
  { os: 'ios' },
  false
);
export const ANDROID = defineImplementation(
  'Android 14',
  { os: 'android', apiLevel: 34 },
  false
);
export const ANDROID_10 = defineImplementation(
  'Android 10',
  { os: 'android', apiLevel: 29 },
  false
);

export async function listRemainingIds(listPage, cursor, limit) {
  const page = await listPage(cursor, limit);
  const assetIds = page.items.map(({ assetId }) => assetId);
  return page.nextCursor === null
    ? assetIds
    : [
        ...assetIds,
        ...(await listRemainingIds(listPage, page.nextCursor, limit)),
      ];
}
