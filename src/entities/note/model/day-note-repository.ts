import type { LocalDate } from '@/shared/lib/date';
import type { RecordStore } from '@/shared/lib/record-store';

import {
  getNote,
  hasDifferentText,
  listReplacedRecords,
  type NoteConflict,
  type NoteEdit,
} from './note-records';
import {
  dayNoteSchema,
  localDateSchema,
  NOTE_COLLECTIONS,
} from './note-schema';
import type { Note } from './types';

export function createDayNoteRepository(
  recordStore: RecordStore,
  onChange: (notes: { dayNotes: ReadonlyMap<LocalDate, Note> }) => void
) {
  const collection = recordStore.openCollection({
    name: NOTE_COLLECTIONS.day,
    getSchema: (key) =>
      localDateSchema.safeParse(key).success ? dayNoteSchema : undefined,
    isRestorable: hasDifferentText,
  });
  collection.subscribeToChanges(() => onChange(readNotes()));

  function readNotes() {
    const dayNotes = new Map<LocalDate, Note>();
    collection.records.forEach((record, localDate) =>
      dayNotes.set(localDate, getNote(localDate, record, localDate))
    );
    return { dayNotes };
  }

  function saveNote(
    localDate: LocalDate,
    { text, isConcurrentWith }: NoteEdit
  ) {
    return collection.runTransaction(({ setValue }) =>
      setValue(localDate, text === null ? null : { text }, {
        isConcurrent: isConcurrentWith(collection.records.get(localDate)),
      })
    );
  }

  function listConflicts(): NoteConflict[] {
    return listReplacedRecords(collection).map(
      ({ id, key: localDate, record, dismissText }) => ({
        replacedNote: {
          ...getNote(id, record, localDate),
          target: { type: 'day', localDate },
        },
        restoreText() {
          const visibleRecord = collection.records.get(localDate);
          return collection.runTransaction((transaction) => {
            transaction.setValue(localDate, record.value, {
              isConcurrent: collection.records.get(localDate) !== visibleRecord,
            });
            transaction.dismissReplacedVersion(localDate, record.updatedAtMs);
          });
        },
        dismissText,
      })
    );
  }

  return { saveNote, listConflicts };
}
