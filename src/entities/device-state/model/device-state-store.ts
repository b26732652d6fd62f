import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { parseJson } from '@/shared/lib/text';
import type { KeyValueStorage } from '@/shared/ports';

const STORAGE_KEY = 'device-state';
const FORMAT_VERSION = 1;

/** An invalid field takes its default. Unknown fields, from a newer release, are kept. */
const deviceStateSchema = z.looseObject({
  formatVersion: z.number().catch(FORMAT_VERSION),
  isOnboardingComplete: z.boolean().catch(false),
  /** Keys of the suggested Places to Skip that the user has already answered. */
  answeredSuggestionKeys: z.array(z.string()).catch([]),
  /** The photo count when the library last had no suggestion to offer. */
  analyzedPhotoCount: z.number().catch(0),
  /** Newest first. */
  searchHistory: z
    .array(z.object({ query: z.string(), searchedAtMs: z.number() }))
    .catch([]),
});

export type DeviceState = z.infer<z.ZodObject<typeof deviceStateSchema.shape>>;

export interface DeviceStateStoreState {
  deviceState: DeviceState;
  load(): Promise<void>;
  /** Applies `changes` at once. Rejects when they could not be stored for the next launch. */
  updateDeviceState(changes: Partial<DeviceState>): Promise<void>;
}

/** State that belongs to one phone and never syncs. */
export function createDeviceStateStore(storage: KeyValueStorage) {
  return createStore<DeviceStateStoreState>((set, get) => ({
    deviceState: deviceStateSchema.parse({}),

    async load() {
      const json = await storage.getItem(STORAGE_KEY);
      const { data } = deviceStateSchema.safeParse(parseJson(json ?? '{}'));
      if (data) set({ deviceState: data });
    },

    async updateDeviceState(changes) {
      const deviceState = { ...get().deviceState, ...changes };
      set({ deviceState });
      await storage.setItem(STORAGE_KEY, JSON.stringify(deviceState));
    },
  }));
}
