import type { ImageSize, LibraryAsset } from '@/shared/ports';

import { createAssets } from '../adapters/asset-literal';
import type { UrlParameters } from '../url-parameters';

export interface LibrarySource {
  /** Equal for sources with equal assets. Scopes the saved edits and the photo cache. */
  libraryId: string;
  assets: readonly LibraryAsset[];
  getImageUri(assetId: string, size: ImageSize): string;
}

export async function loadLibrarySource({
  library,
}: UrlParameters): Promise<LibrarySource> {
  return {
    libraryId: library,
    assets: createAssets(
      (library === 'custom' && window.devSetup?.assets) || []
    ),
    getImageUri: () =>
      'data:image/gif;base64,R0lGODlhAQABAIAAAMLCwgAAACH5BAAAAAAALAAAAAABAAEAAAICRAEAOw==',
  };
}
