export * from './index.domain';
export { NoteDraftStoreContext } from './model/note-draft-context';
export { NoteEditor } from './ui/note-editor';
export { ReplacedNoteAlerts } from './ui/replaced-note-alerts';
