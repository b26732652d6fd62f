export { SkipPlaceEditorPage } from './ui/skip-place-editor-page';
export { SkipPlacesPage } from './ui/skip-places-page';
