import { clear, createStore, promisifyRequest } from 'idb-keyval';

const NAME_PREFIX = 'tabiobi';
const RESET_CHANNEL_NAME = 'tabiobi/reset';

/** Clears instead of deleting, which would wait for the connections of other tabs to close. */
async function clearDatabase(databaseName: string) {
  const database = await promisifyRequest(indexedDB.open(databaseName));
  for (const storeName of Array.from(database.objectStoreNames)) {
    await clear(createStore(databaseName, storeName));
  }
}

/** Erases every simulated phone and the fake iCloud, except `retainedDatabaseName`, and reloads all tabs. */
export async function resetState(retainedDatabaseName?: string): Promise<void> {
  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith(NAME_PREFIX) && name !== retainedDatabaseName)
      await clearDatabase(name);
  }
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(NAME_PREFIX)) localStorage.removeItem(key);
  }
  new BroadcastChannel(RESET_CHANNEL_NAME).postMessage(null);
}

export function reloadOnReset(): void {
  new BroadcastChannel(RESET_CHANNEL_NAME).onmessage = () =>
    window.location.reload();
}
