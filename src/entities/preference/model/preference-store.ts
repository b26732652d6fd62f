import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStore } from '@/shared/lib/record-store';

import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Home,
  type Preferences,
  type Settings,
} from './preference-schema';

/** Each action rejects, with the state unchanged, when storage fails. */
export interface PreferenceState {
  preferences: Preferences;
  /** Stores explicit choices. A new `homeCountry` without `homeRegion` clears the region. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  /** Stores a preselected answer. It loses to any explicit choice and to another phone's earlier answer. */
  applySuggestedHome(home: Home): Promise<void>;
}

export type PreferenceStore = StoreApi<PreferenceState>;

const schemasByKey = new Map(Object.entries(settingsSchema.shape));

function mergeHome(home: Home, changes: Partial<Home>): Home | undefined {
  if (changes.homeCountry === undefined && changes.homeRegion === undefined) {
    return undefined;
  }
  const {
    homeCountry = home.homeCountry,
    homeRegion = homeCountry === home.homeCountry ? home.homeRegion : null,
  } = changes;
  return { homeCountry, homeRegion };
}

/** Call before `recordStore.load`. */
export function createPreferenceStore(
  recordStore: RecordStore
): PreferenceStore {
  const { records, runTransaction, subscribeToChanges } =
    recordStore.openCollection<Settings[keyof Settings]>({
      name: 'setting',
      getSchema: (key) => schemasByKey.get(key),
    });

  function readPreferences(): Preferences {
    const { home, ...otherSettings } = mapValues(
      DEFAULT_SETTINGS,
      (defaultValue, key) => records.get(key)?.value ?? defaultValue
    ) as Settings;
    return { ...home, ...otherSettings };
  }

  const store = createStore<PreferenceState>(() => ({
    preferences: readPreferences(),
    updatePreferences: (changes) =>
      runTransaction(({ setValue }) => {
        const home = mergeHome(readPreferences(), changes);
        const settings: Partial<Settings> = { ...changes, home };
        for (const key of settingsSchema.keyof().options) {
          const value = settings[key];
          const isUnchangedDefault =
            !records.has(key) && isEqual(value, DEFAULT_SETTINGS[key]);
          if (value !== undefined && !isUnchangedDefault) setValue(key, value);
        }
      }),
    applySuggestedHome: (home) =>
      runTransaction(({ setValue }) =>
        setValue('home', home, { isSuggested: true })
      ),
  }));
  subscribeToChanges(() => store.setState({ preferences: readPreferences() }));
  return store;
}
