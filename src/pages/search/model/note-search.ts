import type { Note } from '@/entities/note/index.domain';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';
import { toSearchKey } from '@/shared/lib/text';

export interface NoteEntry {
  note: Note;
  /** Null for a day note, and for a photo note whose photo is not on this phone. */
  assetId: string | null;
  searchKey: string;
}

const NOTES_PER_STEP = 100;

/** The store keeps unchanged notes identical, so an edit normalizes only the edited text. */
const searchKeys = new WeakMap<Note, string>();

function createNoteEntry([assetId, note]: readonly [
  string | null,
  Note,
]): NoteEntry {
  const searchKey = searchKeys.get(note) ?? toSearchKey(note.text);
  searchKeys.set(note, searchKey);
  return { note, assetId, searchKey };
}

/** Newest first. */
export function* createNoteEntries(
  notes: readonly (readonly [assetId: string | null, note: Note])[]
): SlicedTask<NoteEntry[]> {
  const entries: NoteEntry[] = [];
  yield* forEachChunk(
    notes.length,
    (start, end) =>
      entries.push(...notes.slice(start, end).map(createNoteEntry)),
    NOTES_PER_STEP
  );
  return entries.sort(
    (first, second) =>
      Number(first.note.localDate < second.note.localDate) -
      Number(first.note.localDate > second.note.localDate)
  );
}

export function searchNotes(
  entries: readonly NoteEntry[],
  queryKey: string
): NoteEntry[] {
  return entries.filter((entry) => entry.searchKey.includes(queryKey));
}
