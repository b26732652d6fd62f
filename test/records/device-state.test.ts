import { createDeviceStateStore } from '@/entities/device-state/index.domain';

import { createMemoryStorage } from '../../dev/adapters/memory-storage';

const VERSION_1_STATE = {
  formatVersion: 1,
  isOnboardingComplete: true,
  answeredSuggestionKeys: ['3570_13968'],
  analyzedPhotoCount: 2373,
  searchHistory: [{ query: 'きょうと', searchedAtMs: 1778414402000 }],
};

async function loadStore(json) {
  const storage = createMemoryStorage(new Map([['device-state', json]]));
  const store = createDeviceStateStore(storage);
  await store.getState().load();
  return { ...store.getState(), storage };
}

it('opens version 1, and keeps an unknown field through a write', async () => {
  const state = { ...VERSION_1_STATE, laterField: 7 };
  const { storage, updateDeviceState } = await loadStore(JSON.stringify(state));
  await updateDeviceState({ analyzedPhotoCount: 2400 });

  expect(JSON.parse(await storage.getItem('device-state'))).toEqual({
    ...state,
    analyzedPhotoCount: 2400,
  });
});

it('resets only the invalid field', async () => {
  const { deviceState } = await loadStore(
    JSON.stringify({ ...VERSION_1_STATE, searchHistory: 3 })
  );
  expect(deviceState).toEqual({ ...VERSION_1_STATE, searchHistory: [] });
});

it('starts with the defaults when the JSON is truncated', async () => {
  const { deviceState } = await loadStore('{"isOnboardingComplete":tr');
  expect(deviceState).toMatchObject({
    isOnboardingComplete: false,
    searchHistory: [],
  });
});
