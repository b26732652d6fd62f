import type { Home } from '@/entities/preference/index.domain';
import type { SkipPlaceFields } from '@/entities/skip-place/index.domain';
import type { LibraryAsset } from '@/shared/ports';

import { createAssets } from '../adapters/asset-literal';
import { loadDirectory } from '../directory/directory-storage';
import { createSampleLibrary, SAMPLE_HOME } from '../sample-library';
import { generateLibrary } from '../simulation';
import type { UrlParameters } from '../url-parameters';

const MAX_YEAR_COUNT = 30;
const MIN_PHOTOS_PER_YEAR = 300;

/** Shows `previewUri`, or else the sample image `imageName`, or else a generic image. */
export interface SourceAsset extends LibraryAsset {
  imageName?: string;
  previewUri?: string;
}

export interface LibrarySource extends Home {
  /** Equal for sources with equal assets. Scopes the saved edits and the photo cache. */
  libraryId: string;
  assets: readonly SourceAsset[];
  /** Preset, together with the home, by `onboarding=skip`. */
  skipPlaces: SkipPlaceFields[];
}

export async function loadLibrarySource({
  library,
  photoCount,
  seed,
}: UrlParameters): Promise<LibrarySource> {
  const emptySource = { ...SAMPLE_HOME, libraryId: library, assets: [] };
  switch (library) {
    case 'empty':
      return emptySource;
    case 'sample':
      return { ...emptySource, assets: createSampleLibrary() };
    case 'custom':
      return {
        ...emptySource,
        assets: createAssets(window.devSetup?.assets ?? []),
      };
    case 'directory':
      return { ...emptySource, skipPlaces: [], ...(await loadDirectory()) };
    case 'large': {
      const yearCount = Math.min(
        MAX_YEAR_COUNT,
        photoCount / MIN_PHOTOS_PER_YEAR
      );
      const { assets, home, skipPlaces } = generateLibrary({
        seed,
        photoCount,
        yearCount,
      });
      return {
        ...home,
        libraryId: `large-${photoCount}-${seed}`,
        assets,
        skipPlaces,
      };
    }
  }
}
