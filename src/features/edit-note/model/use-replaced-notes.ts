import {
  useNoteStore,
  type NoteTarget,
  type ReplacedNote,
} from '@/entities/note';

import { getTargetKey } from './note-target';

/** The replaced texts of `target`, or of every note when it is omitted. */
export function useReplacedNotes(target?: NoteTarget): readonly ReplacedNote[] {
  const notes = useNoteStore((state) => state.replacedNotes);
  if (!target) return notes;
  return notes.filter(
    (note) => note.target && getTargetKey(note.target) === getTargetKey(target)
  );
}
