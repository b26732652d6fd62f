import type { LibraryAsset } from '@/shared/ports';

export interface AssetLiteral extends Partial<LibraryAsset> {
  /** ISO 8601 with an offset, such as `2024-05-03T10:00+09:00`. Sets `takenAtMs`. */
  time?: string;
  /** The sample image to show in the browser. Defaults to a generic one. */
  imageName?: string;
}

/** Omitted fields describe a landscape photo without a capture time or location. */
export function createAsset({
  time,
  ...fields
}: AssetLiteral & { assetId: string }): LibraryAsset {
  const takenAtMs = time === undefined ? null : Date.parse(time);
  if (Number.isNaN(takenAtMs)) {
    throw new Error(`Asset time is not ISO 8601: time=${time}`);
  }
  return {
    takenAtMs,
    modifiedAtMs: takenAtMs ?? 0,
    lat: null,
    lon: null,
    altitude: null,
    width: 4032,
    height: 3024,
    mediaSubtype: 'photo',
    isFavorite: false,
    isHidden: false,
    ...fields,
  };
}

/** `assetId` defaults to `asset-<index>`. */
export function createAssets(literals: readonly AssetLiteral[]) {
  return literals.map((literal, index) =>
    createAsset({ assetId: `asset-${index}`, ...literal })
  );
}
