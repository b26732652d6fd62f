import type { AssetMetadata } from 'expo-media-library';

import type { LibraryAsset, MutationResult, PhotoAccess } from '@/shared/ports';

import type { FakePhotoLibrary } from '../adapters/fake-photo-library';

type OperatingSystem = 'ios' | 'android';

const CANCELLATION_MESSAGES = {
  ios: '操作を完了できませんでした。（PHPhotosErrorDomainエラー3072）',
  android:
    "Call to function 'Asset.delete' has been rejected.\n→ Caused by: User didn't grant write permission to requested files.",
};

export async function rejectCancellation(
  mutation: Promise<MutationResult>,
  os: OperatingSystem
) {
  if ((await mutation) === 'canceled')
    throw new Error(CANCELLATION_MESSAGES[os]);
}

/** Without access, both systems list nothing and report no error. */
export function listVisibleAssets(system: FakePhotoLibrary): LibraryAsset[] {
  const { access } = system.store.getState();
  return access === 'granted' || access === 'limited'
    ? system.getReadableAssets()
    : [];
}

export function isVideo({ mediaSubtype }: LibraryAsset): boolean {
  return mediaSubtype === 'video' || mediaSubtype === 'screenRecording';
}

function toPermissionResponse(access: PhotoAccess) {
  if (access === 'limited')
    return { status: 'granted', accessPrivileges: 'limited' };
  return {
    status: access,
    accessPrivileges: access === 'granted' ? 'all' : 'none',
  };
}

function toMetadata(
  asset: LibraryAsset,
  os: OperatingSystem
): Partial<AssetMetadata> {
  const resolutionMs = os === 'android' ? 1000 : 1;
  return {
    id: asset.assetId,
    width: asset.width,
    height: asset.height,
    creationTime: asset.takenAtMs,
    modificationTime: asset.modifiedAtMs - (asset.modifiedAtMs % resolutionMs),
    isFavorite: asset.isFavorite,
  };
}

function createAssetClass(system: FakePhotoLibrary, os: OperatingSystem) {
  return class Asset {
    constructor(readonly id: string) {}

    async readAsset() {
      const asset = system.getReadableAsset(this.id);
      if (!asset) throw new Error(`Asset not found: ${this.id}`);
      return asset;
    }
    getShape = () =>
      this.readAsset().then(({ width, height }) => ({ width, height }));
    getCreationTime = async () => (await this.readAsset()).takenAtMs;
    getModificationTime = async () =>
      toMetadata(await this.readAsset(), os).modificationTime;
    getFavorite = async () => (await this.readAsset()).isFavorite;
    setFavorite = (isFavorite: boolean) =>
      rejectCancellation(system.setFavorite(this.id, isFavorite), os);
    delete = () => rejectCancellation(system.deleteAsset(this.id), os);

    async getLocation() {
      const { lat, lon } = await this.readAsset();
      return lat === null ? null : { latitude: lat, longitude: lon };
    }
    async getMediaSubtypes() {
      if (os !== 'ios')
        throw new Error('getMediaSubtypes is only available on iOS');
      const { mediaSubtype } = await this.readAsset();
      return [mediaSubtype === 'screenshot' ? 'screenshot' : 'livePhoto'];
    }
    async getUri() {
      if (os === 'ios')
        throw new Error('getUri would download the original from iCloud');
      const { mediaSubtype } = await this.readAsset();
      const album = mediaSubtype === 'screenshot' ? 'Screenshots' : 'Camera';
      return `file:///storage/emulated/0/DCIM/${album}/image.jpg`;
    }
  };
}

/** Always lists images, newest first. */
function createQueryClass(system: FakePhotoLibrary, os: OperatingSystem) {
  return class Query {
    startIndex = 0;
    rowCount = Infinity;

    eq = () => this;
    orderBy = () => this;
    offset = (startIndex: number) => Object.assign(this, { startIndex });
    limit = (rowCount: number) => Object.assign(this, { rowCount });

    async exeForMetadata() {
      return listVisibleAssets(system)
        .filter((asset) => !isVideo(asset))
        .slice(this.startIndex, this.startIndex + this.rowCount)
        .map((asset) => toMetadata(asset, os));
    }
  };
}

/** expo-media-library over the contents, access level and prompts of `system`. */
export function createFakeMediaLibrary(
  system: FakePhotoLibrary,
  os: OperatingSystem
) {
  return {
    AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
    MediaType: { IMAGE: 'image' },
    MediaSubtype: { SCREENSHOT: 'screenshot' },
    Asset: createAssetClass(system, os),
    Query: createQueryClass(system, os),
    getPermissionsAsync: () => system.getAccess().then(toPermissionResponse),
    requestPermissionsAsync: () =>
      system.requestAccess().then(toPermissionResponse),
    presentPermissionsPicker: system.presentSelectionPicker,
    addListener(listener: () => void) {
      if (os === 'android')
        return {
          remove: system.store.subscribe(({ edits }, previous) => {
            if (edits !== previous.edits) listener();
          }),
        };
      // The iOS observer starts with a fetch, which shows the access prompt.
      void system.requestAccess();
      return { remove: system.subscribeToChanges(listener) };
    },
  };
}
