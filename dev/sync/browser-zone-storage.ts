import { createStore, update } from 'idb-keyval';

import { createEmptyZone, type Zone, type ZoneStorage } from './zone-storage';

const CLOUD_NAME = 'tabiobi-fake-cloud';

/** Zones that all tabs of one origin share. IndexedDB, unlike localStorage, is atomic across tabs. */
export function createBrowserZoneStorage(): ZoneStorage {
  const zoneStore = createStore(CLOUD_NAME, 'zones');
  const sender = new BroadcastChannel(CLOUD_NAME);
  return {
    async accessZone<Result>(
      accountId: string,
      operation: (zone: Zone) => Result
    ) {
      let result!: Result;
      let hasChanged = false;
      await update<Zone>(
        accountId,
        (zone = createEmptyZone()) => {
          const { sequence } = zone;
          result = operation(zone);
          hasChanged = zone.sequence !== sequence;
          return zone;
        },
        zoneStore
      );
      if (hasChanged) sender.postMessage(accountId);
      return result;
    },
    subscribeToChanges(listener) {
      const receiver = new BroadcastChannel(CLOUD_NAME);
      receiver.onmessage = (event: MessageEvent<string>) =>
        listener(event.data);
      return () => receiver.close();
    },
  };
}
