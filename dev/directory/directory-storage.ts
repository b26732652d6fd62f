import { createStore, get, set } from 'idb-keyval';

import type { LibraryAsset } from '@/shared/ports';

export const DIRECTORY_DATABASE_NAME = 'tabiobi/directory';
const DIRECTORY_KEY = 'current';
const MISSING_PREVIEW_URI = '/missing-preview.svg';

export interface DirectoryPhoto extends LibraryAsset {
  /** Null when the browser cannot decode the file. */
  preview: Blob | null;
}

interface StoredDirectory {
  libraryId: string;
  photos: DirectoryPhoto[];
}

const directoryStore = createStore(DIRECTORY_DATABASE_NAME, 'directories');

/** Replaces the previously saved directory. */
export function saveDirectory(photos: DirectoryPhoto[]): Promise<void> {
  const directory: StoredDirectory = {
    libraryId: `directory-${Date.now()}`,
    photos,
  };
  return set(DIRECTORY_KEY, directory, directoryStore);
}

export async function loadDirectory() {
  const directory = await get<StoredDirectory>(DIRECTORY_KEY, directoryStore);
  return (
    directory && {
      libraryId: directory.libraryId,
      assets: directory.photos.map(({ preview, ...asset }) => ({
        ...asset,
        previewUri: preview
          ? URL.createObjectURL(preview)
          : MISSING_PREVIEW_URI,
      })),
    }
  );
}
