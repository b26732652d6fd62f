export { NOTE_COLLECTIONS } from './model/note-schema';
export { createNoteStore, type NoteStore } from './model/note-store';
export { countCharacters, MAX_NOTE_LENGTH } from './model/note-text';
export type * from './model/types';
