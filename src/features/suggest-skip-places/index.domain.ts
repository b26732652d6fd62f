export { suggestHome } from './model/suggest-home';
export { suggestSkipPlaces } from './model/suggest-skip-places';
export type { SkipPlaceSuggestion } from './model/types';
