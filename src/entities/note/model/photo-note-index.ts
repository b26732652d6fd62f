import pLimit from 'p-limit';

import type { RecordCollection, Versioned } from '@/shared/lib/record-store';

import { matchPhotos } from './match-photos';
import type { PhotoKey, PhotoNoteValue } from './note-schema';
import type { CloudIdSource } from './photo-key';
import type { NotePhoto, PhotoLookup } from './types';

interface KeyedRecord {
  key: string;
  record: Versioned<PhotoNoteValue>;
}

function compareLatestFirst(left: KeyedRecord, right: KeyedRecord): number {
  return (
    right.record.updatedAtMs - left.record.updatedAtMs ||
    (left.key < right.key ? 1 : -1)
  );
}

/** The in-memory mapping from photo note records to this phone's photos. */
export function createPhotoNoteIndex(
  { records, replacedVersions }: RecordCollection<PhotoNoteValue>,
  photoLibrary: CloudIdSource
) {
  /** Null when the photo was not found; absent when the record has not been looked up. */
  const photosByKey = new Map<string, NotePhoto | null>();
  const runExclusively = pLimit(1);

  /** Two phones without a shared cloud ID can each create a record for one photo. The latest is first. */
  function listRecords(assetId: string): KeyedRecord[] {
    const keyedRecords: KeyedRecord[] = [];
    photosByKey.forEach((photo, key) => {
      const record = photo?.assetId === assetId && records.get(key);
      if (record) keyedRecords.push({ key, record });
    });
    return keyedRecords.sort(compareLatestFirst);
  }

  function hasUnindexedRecord(): boolean {
    return [...records.keys()].some((key) => !photosByKey.has(key));
  }

  /** Looks up every record if `isRequired` holds once earlier calls have settled. Resolves to whether it did. */
  function rebuildIndex(
    photoLookup: PhotoLookup,
    isRequired = () => true
  ): Promise<boolean> {
    return runExclusively(async () => {
      if (records.size + replacedVersions.size === 0 || !isRequired())
        return false;
      const photoKeys = new Map<string, PhotoKey>();
      records.forEach(({ value }, key) => photoKeys.set(key, value.photo));
      replacedVersions.forEach(([{ value }], key) => {
        if (!photoKeys.has(key)) photoKeys.set(key, value.photo);
      });
      const matches = await matchPhotos(photoKeys, photoLibrary, photoLookup);
      matches.forEach((photo, key) => photosByKey.set(key, photo));
      return true;
    });
  }

  return {
    photosByKey,
    listRecords,
    hasUnindexedRecord,
    rebuildIndex,
  };
}
