export {
  createPreferenceStore,
  type PreferenceStore,
} from './model/preference-store';
export type { Home, Preferences } from './model/preference-schema';
