import type { Clock, KeyValueStorage } from '../../ports';
import { createRecordArchive } from './record-archive';
import { createRecordCollection } from './record-collection';
import { createRecordReplication } from './record-replication';
import { createRecordTable, type CollectionDefinition } from './record-table';

interface RecordStoreDependencies {
  storage: KeyValueStorage;
  clock: Clock;
  createUuid(): string;
}

export type RecordStore = ReturnType<typeof createRecordStore>;

/**
 * Durable, versioned records that merge by last writer wins. Open every collection (create the
 * entity stores), then await `load`, which validates each record against its collection's schema.
 */
export function createRecordStore({
  storage,
  clock,
  createUuid,
}: RecordStoreDependencies) {
  const table = createRecordTable(storage, createUuid);
  return {
    clock,
    createUuid,
    getDeviceId: table.getDeviceId,
    launchId: table.launchId,
    load: table.load,
    openCollection: <Value>(definition: CollectionDefinition<Value>) =>
      createRecordCollection(table, clock, definition),
    ...createRecordReplication(table),
    ...createRecordArchive(table),
  };
}
