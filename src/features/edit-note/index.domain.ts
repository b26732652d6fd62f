export { createNoteDraftStore } from './model/note-draft-store';
