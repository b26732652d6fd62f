export { createPreferenceStore } from './model/preference-store';
export type { Home, Preferences } from './model/preference-schema';
