import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { PhoneStatus } from './types';

export const ACCOUNT_IDS = ['account-1', 'account-2'] as const;

type SystemState = Omit<PhoneStatus, 'access' | 'assetCount'>;

export function createSystemStore(device: string) {
  return createStore<SystemState>()(
    persist(
      (): SystemState => ({
        isForeground: true,
        isOnline: true,
        isStorageFull: false,
        accountId: ACCOUNT_IDS[0],
        isQuotaExceeded: false,
      }),
      {
        name: `tabiobi/${device}/system`,
        // An app always launches into the foreground.
        partialize: (state) => ({ ...state, isForeground: true }),
      }
    )
  );
}

export type SystemStore = ReturnType<typeof createSystemStore>;
