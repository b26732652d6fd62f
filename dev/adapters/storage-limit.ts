import type { Adapters } from '@/shared/ports';

type StorageAdapters = Pick<Adapters, 'database' | 'storage'>;

/** Wraps both stores so that writes reject while `isStorageFull` returns true. */
export function applyStorageLimit(
  { database, storage }: StorageAdapters,
  isStorageFull: () => boolean
): StorageAdapters {
  function guardWrite<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>
  ) {
    return async (...parameters: Parameters) => {
      // SQLite's message for SQLITE_FULL.
      if (isStorageFull()) throw new Error('database or disk is full');
      return write(...parameters);
    };
  }
  return {
    database: {
      ...database,
      runTransaction: guardWrite(database.runTransaction),
    },
    storage: { ...storage, setItem: guardWrite(storage.setItem) },
  };
}
