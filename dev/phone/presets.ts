import chunk from 'lodash/chunk';
import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';

import { createDeviceStateStore } from '@/entities/device-state/index.domain';
import { createNoteStore, type NoteTarget } from '@/entities/note/index.domain';
import { createPreferenceStore } from '@/entities/preference/index.domain';
import { createSkipPlaceStore } from '@/entities/skip-place/index.domain';
import { getLocalDate } from '@/shared/lib/date';
import { createRecordStore } from '@/shared/lib/record-store';
import type { Adapters, KeyValueStorage, LibraryAsset } from '@/shared/ports';

import type { BulkStorage } from '../adapters/indexed-db-storage';
import { createMemoryStorage } from '../adapters/memory-storage';
import type { LibrarySource } from './library-source';
import { mergeLocalState, readLocalState } from './local-state';
import type { NoteLiteral, PhoneSetup } from './types';

const NOTE_BATCH_SIZE = 100;
const JAPANESE_LABELS: Partial<Record<string, string>> = {
  Home: '自宅',
  Work: '職場',
};

type PhoneAdapters = Adapters & { storage: BulkStorage };

async function loadStores({ clock, device, photoLibrary, storage }: Adapters) {
  const recordStore = createRecordStore({
    storage,
    clock,
    createUuid: device.createUuid,
  });
  const noteStore = createNoteStore({ recordStore, photoLibrary });
  const preferenceStore = createPreferenceStore(recordStore);
  const skipPlaceStore = createSkipPlaceStore(recordStore);
  const deviceStateStore = createDeviceStateStore(storage);
  await Promise.all([recordStore.load(), deviceStateStore.getState().load()]);
  return {
    ...noteStore.getState(),
    ...preferenceStore.getState(),
    ...skipPlaceStore.getState(),
    ...deviceStateStore.getState(),
  };
}

/** Stores the answers that fit `source`, in place of those preset for another library. */
export async function completeOnboarding(
  adapters: Adapters,
  { libraryId, homeCountry, homeRegion, ...source }: LibrarySource,
  stateKey: string
): Promise<void> {
  const stores = await loadStores(adapters);
  const isJapanese = adapters.device
    .getLocale()
    .languageTags[0].startsWith('ja');
  const skipPlaces = source.skipPlaces.map((place) => ({
    ...place,
    label: (isJapanese && JAPANESE_LABELS[place.label]) || place.label,
  }));
  await stores.applySuggestedHome({ homeCountry, homeRegion });
  const previous = readLocalState<LibrarySource>(stateKey);
  for (const place of stores.skipPlaces) {
    if (previous.skipPlaces?.some((fields) => isMatch(place, fields))) {
      await stores.deleteSkipPlace(place.id);
    }
  }
  mergeLocalState(stateKey, { skipPlaces });
  for (const [index, fields] of skipPlaces.entries()) {
    await stores.addSuggestedSkipPlace(fields, `${libraryId}-${index}`);
  }
  await stores.updateDeviceState({ isOnboardingComplete: true });
}

function getNoteTarget(
  note: NoteLiteral,
  assetsById: Partial<Record<string, LibraryAsset>>
): NoteTarget {
  if ('date' in note) return { type: 'day', localDate: note.date };
  const { assetId } = note;
  const {
    takenAtMs = null,
    lat = null,
    lon = null,
  } = assetsById[assetId] ?? {};
  if (takenAtMs === null || lat === null || lon === null) {
    throw new Error(
      `A photo note needs an asset with a time and location: assetId=${assetId}`
    );
  }
  // The app takes the local date from the photo once it has matched the note.
  const localDate = getLocalDate(takenAtMs, 'UTC');
  return { type: 'photo', photo: { assetId, takenAtMs, lat, lon, localDate } };
}

/** A save takes time linear in the store's size, so each batch goes through a store that starts empty. */
async function saveNotes(
  adapters: PhoneAdapters,
  notes: NoteLiteral[],
  assets: LibraryAsset[]
) {
  const assetsById = keyBy(assets, 'assetId');
  const entries = new Map<string, string>();
  const storage: KeyValueStorage = {
    ...createMemoryStorage(entries),
    getItem: async (key) => entries.get(key) ?? adapters.storage.getItem(key),
    listEntries: async () => [],
  };
  for (const batch of chunk(notes, NOTE_BATCH_SIZE)) {
    const { saveNote } = await loadStores({ ...adapters, storage });
    for (const note of batch) {
      await saveNote(getNoteTarget(note, assetsById), note.text);
    }
  }
  await adapters.storage.setItems([...entries]);
}

export async function applySetup(
  adapters: PhoneAdapters,
  setup: PhoneSetup,
  assets: LibraryAsset[]
): Promise<void> {
  const stores = await loadStores(adapters);
  if (setup.preferences) await stores.updatePreferences(setup.preferences);
  if (setup.deviceState) await stores.updateDeviceState(setup.deviceState);
  for (const fields of setup.places ?? []) await stores.addSkipPlace(fields);
  if (setup.notes) await saveNotes(adapters, setup.notes, assets);
  await adapters.storage.setItems(Object.entries(setup.storage ?? {}));
}
