import type { Asset, AssetMetadata } from 'expo-media-library';

import { isLegacyAndroid, type PhonePlatform } from '../phone-platform';
import type { MediaLibraryModule } from './types';

export type ImageMetadata = Omit<
  AssetMetadata,
  'filename' | 'mediaType' | 'duration'
>;

/** Expo converts each query result on the JavaScript thread, so one large query would block it. */
const QUERY_ROW_COUNT = 2000;

/**
 * Lists every image, newest first. Consecutive queries overlap by one row. An unknown first row
 * means that a deletion moved unread rows before the offset, so the offset moves back.
 */
export async function listImageMetadata({
  AssetField,
  MediaType,
  Query,
}: MediaLibraryModule): Promise<ImageMetadata[]> {
  const rowsById = new Map<string, ImageMetadata>();
  let offset = 0;
  for (;;) {
    const rows = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .offset(offset)
      .limit(QUERY_ROW_COUNT)
      .exeForMetadata();
    if (offset > 0 && !rowsById.has(rows[0]?.id)) {
      offset -= QUERY_ROW_COUNT - 1;
      continue;
    }
    for (const row of rows) rowsById.set(row.id, row);
    if (rows.length < QUERY_ROW_COUNT) return [...rowsById.values()];
    offset += QUERY_ROW_COUNT - 1;
  }
}

/** Avoids `getInfo`, which downloads the original from iCloud. Rejects when `asset` is deleted. */
export async function getImageMetadata(
  asset: Asset,
  platform: PhonePlatform
): Promise<ImageMetadata> {
  const [shape, creationTime, modificationTime, isFavorite] = await Promise.all(
    [
      asset.getShape(),
      asset.getCreationTime(),
      asset.getModificationTime(),
      !isLegacyAndroid(platform) && asset.getFavorite(),
    ]
  );
  return {
    id: asset.id,
    width: null,
    height: null,
    ...shape,
    creationTime,
    modificationTime,
    isFavorite,
  };
}
