/**
 * An `assetId` is expo-media-library's ID, which is also a URI that expo-image displays:
 * `ph://<PhotoKit local identifier>` on iOS and a `content://` URI on Android.
 */
const PHOTO_KIT_PREFIX = 'ph://';

export function toAssetId(localId: string): string {
  return PHOTO_KIT_PREFIX + localId;
}

export function toLocalId(assetId: string): string {
  return assetId.slice(PHOTO_KIT_PREFIX.length);
}
