import type { LocalDate } from '@/shared/lib/date';
import type { RecordCollection, Versioned } from '@/shared/lib/record-store';

import type { NoteValue } from './note-schema';
import type { Note, ReplacedNote } from './types';

export interface NoteEdit {
  /** Null deletes. */
  text: string | null;
  /** Whether the user made the edit without having seen `record`. */
  isConcurrentWith(record: Versioned<NoteValue> | undefined): boolean;
}

export interface NoteConflict {
  replacedNote: ReplacedNote;
  restoreText(): Promise<void>;
  dismissText(): Promise<void>;
}

export function hasDifferentText(
  left: NoteValue,
  right: NoteValue | null
): boolean {
  return left.text !== right?.text;
}

const notesByRecord = new WeakMap<Versioned<NoteValue>, Note>();

/** Returns the same object while the note is unchanged, so that its subscribers do not re-render. */
export function getNote(
  id: string,
  record: Versioned<NoteValue>,
  localDate: LocalDate
): Note {
  let note = notesByRecord.get(record);
  if (note?.id !== id || note.localDate !== localDate) {
    const { value, updatedAtMs } = record;
    note = { id, text: value.text, localDate, updatedAtMs };
    notesByRecord.set(record, note);
  }
  return note;
}

export function listReplacedRecords<Value>(
  collection: RecordCollection<Value>
) {
  return [...collection.replacedVersions].flatMap(([key, records]) =>
    records.map((record) => ({
      id: `${key}@${record.updatedAtMs}`,
      key,
      record,
      dismissText: () =>
        collection.runTransaction((transaction) =>
          transaction.dismissReplacedVersion(key, record.updatedAtMs)
        ),
    }))
  );
}
