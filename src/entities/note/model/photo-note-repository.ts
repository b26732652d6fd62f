import noop from 'lodash/noop';
import pLimit from 'p-limit';

import type {
  CollectionTransaction,
  RecordStore,
} from '@/shared/lib/record-store';

import {
  getNote,
  hasDifferentText,
  listReplacedRecords,
  type NoteConflict,
  type NoteEdit,
} from './note-records';
import {
  NOTE_COLLECTIONS,
  photoNoteSchema,
  type PhotoNoteValue,
} from './note-schema';
import {
  createPhotoKey,
  deriveRecordKey,
  mergePhotoKeys,
  type CloudIdSource,
} from './photo-key';
import { createPhotoNoteIndex } from './photo-note-index';
import type { Note, NotePhoto, PhotoLookup } from './types';

interface PhotoNotes {
  photoNotes: ReadonlyMap<string, Note>;
  unmatchedPhotoNotes: readonly Note[];
}

type Transaction = CollectionTransaction<PhotoNoteValue>;

export function createPhotoNoteRepository(
  recordStore: RecordStore,
  photoLibrary: CloudIdSource,
  onChange: (notes: PhotoNotes) => void
) {
  const collection = recordStore.openCollection<PhotoNoteValue>({
    name: NOTE_COLLECTIONS.photo,
    getSchema: () => photoNoteSchema,
    isRestorable: hasDifferentText,
  });
  const { records, runTransaction } = collection;
  const { photosByKey, listRecords, hasUnindexedRecord, rebuildIndex } =
    createPhotoNoteIndex(collection, photoLibrary);
  // Keeps saves in call order although each first awaits the photo library.
  const runInOrder = pLimit(1);
  /** The photos that have more than one record, as of the last `readNotes`. */
  const sharedAssetIds = new Set<string>();
  let lastPhotoLookup: PhotoLookup | null = null;

  collection.subscribeToChanges(() => {
    onChange(readNotes());
    // After a failed lookup, new records stay unmatched until the next change or scan.
    if (lastPhotoLookup)
      resolveNotes(lastPhotoLookup, hasUnindexedRecord).catch(noop);
  });

  async function resolveNotes(
    photoLookup: PhotoLookup,
    isRequired?: () => boolean
  ) {
    lastPhotoLookup = photoLookup;
    if (await rebuildIndex(photoLookup, isRequired)) onChange(readNotes());
    // A failed cleanup must not fail a scan; the next call repeats it.
    await runTransaction(deleteSupersededRecords).catch(noop);
  }

  /** Only the author deletes a superseded record, so two phones never delete each other's. */
  function deleteSupersededRecords({ setValue }: Transaction) {
    sharedAssetIds.forEach((assetId) =>
      listRecords(assetId).forEach(({ key, record }, index) => {
        if (index > 0 && record.deviceId === recordStore.getDeviceId()) {
          setValue(key, null, { isConcurrent: true });
        }
      })
    );
  }

  function readNotes(): PhotoNotes {
    const photoNotes = new Map<string, Note>();
    const unmatchedPhotoNotes: Note[] = [];
    sharedAssetIds.clear();
    records.forEach((record, key) => {
      const photo = photosByKey.get(key);
      const note = getNote(
        key,
        record,
        (photo ?? record.value.photo).localDate
      );
      if (!photo) unmatchedPhotoNotes.push(note);
      else if (!photoNotes.has(photo.assetId))
        photoNotes.set(photo.assetId, note);
      else {
        sharedAssetIds.add(photo.assetId);
        if (listRecords(photo.assetId)[0].key === key)
          photoNotes.set(photo.assetId, note);
      }
    });
    return { photoNotes, unmatchedPhotoNotes };
  }

  function mergeValue(
    key: string,
    { text, photo }: PhotoNoteValue
  ): PhotoNoteValue {
    const stored = records.get(key)?.value;
    if (stored?.text === text) return stored;
    return {
      text,
      photo: stored ? mergePhotoKeys(stored.photo, photo) : photo,
    };
  }

  /** Deletes the displayed record last, so that an interruption never reveals a superseded one. */
  async function deleteNote(photo: NotePhoto, edit: NoteEdit): Promise<void> {
    const hasMoreRecords = await runTransaction(({ setValue }) => {
      const laterRecords = listRecords(photo.assetId);
      const earliest = laterRecords.pop();
      if (!earliest) return false;
      const isSuperseded = laterRecords.length > 0;
      setValue(earliest.key, null, {
        isConcurrent: isSuperseded || edit.isConcurrentWith(earliest.record),
      });
      return isSuperseded;
    });
    if (hasMoreRecords) await deleteNote(photo, edit);
  }

  async function saveNote(photo: NotePhoto, edit: NoteEdit) {
    const { text } = edit;
    if (text === null) return deleteNote(photo, edit);
    const photoKey = await createPhotoKey(photo, photoLibrary, lastPhotoLookup);
    return runTransaction(({ setValue }) => {
      const displayed = listRecords(photo.assetId).at(0);
      const key = displayed?.key ?? deriveRecordKey(photoKey);
      setValue(key, mergeValue(key, { text, photo: photoKey }), {
        isConcurrent: displayed
          ? edit.isConcurrentWith(displayed.record)
          : records.has(key),
      });
      photosByKey.set(key, photo);
    });
  }

  /** The key of the record that is displayed for the photo of the record `key`. */
  function getDisplayedKey(key: string): string {
    const photo = photosByKey.get(key);
    return (photo && listRecords(photo.assetId).at(0)?.key) ?? key;
  }

  function restoreValue(key: string, value: PhotoNoteValue) {
    const visibleRecord = records.get(getDisplayedKey(key));
    return runInOrder(() =>
      runTransaction(({ setValue }) => {
        const targetKey = getDisplayedKey(key);
        setValue(targetKey, mergeValue(targetKey, value), {
          isConcurrent: records.get(targetKey) !== visibleRecord,
        });
      })
    );
  }

  function listConflicts(): NoteConflict[] {
    return listReplacedRecords(collection).map(
      ({ id, key, record, dismissText }) => {
        const photo = photosByKey.get(key);
        return {
          replacedNote: {
            ...getNote(id, record, (photo ?? record.value.photo).localDate),
            target: photo ? { type: 'photo', photo } : null,
          },
          // The text can go to another record, so it must be durable before its offer is removed.
          restoreText: () => restoreValue(key, record.value).then(dismissText),
          dismissText,
        };
      }
    );
  }

  return {
    listConflicts,
    saveNote: (photo: NotePhoto, edit: NoteEdit) =>
      runInOrder(saveNote, photo, edit),
    resolveNotes: (photoLookup: PhotoLookup) => resolveNotes(photoLookup),
  };
}
