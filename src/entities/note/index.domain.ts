export { NOTE_COLLECTIONS } from './model/note-schema';
export {
  createNoteStore,
  type NoteState,
  type NoteStore,
} from './model/note-store';
export {
  countCharacters,
  isWithinLengthLimit,
  MAX_NOTE_LENGTH,
  truncateText,
} from './model/note-text';
export type * from './model/types';
