import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_ACCOUNT_ID } from '../sync';
import type { SystemState } from './types';

export function createSystemStore(storageKey: string) {
  return createStore<SystemState>()(
    persist(
      (): SystemState => ({
        isForeground: true,
        isOnline: true,
        isStorageFull: false,
        accountId: DEFAULT_ACCOUNT_ID,
        isQuotaExceeded: false,
      }),
      {
        name: storageKey,
        // An app always launches into the foreground.
        partialize: (state) => ({ ...state, isForeground: true }),
      }
    )
  );
}

export type SystemStore = ReturnType<typeof createSystemStore>;
