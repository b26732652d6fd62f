import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import type { ZodType } from 'zod';

import type { KeyValueStorage } from '../../ports';
import { createTimeSlicer } from '../task';
import {
  createEntryStorage,
  type EntryMap,
  type VersionValidator,
} from './entry-storage';
import type { MergePolicy, RecordEntry } from './record-entry';
import type { RecordVersion } from './record-version';

/** `collectionName:key` in at most 255 printable ASCII characters. */
const RECORD_ID_PATTERN = /^(?=[!-~]{3,255}$)([a-zA-Z]+):(.+)$/;

export interface CollectionDefinition<Value> {
  name: string;
  /** Returns undefined for an invalid `key`. */
  getSchema(key: string): ZodType<Value> | undefined;
  /** Whether to keep this device's value when a concurrent one replaces it. The default is false. */
  isRestorable?(replacedValue: Value, winningValue: Value | null): boolean;
  /** Whether `value` marks a deletion, in a collection that keeps more than a tombstone. */
  isDeleted?(value: Value): boolean;
}

export interface EntryTransaction {
  getEntry(recordId: string): RecordEntry | undefined;
  setEntry(recordId: string, entry: RecordEntry): void;
}

export type RecordTable = ReturnType<typeof createRecordTable>;

/** Validation, serialized transactions and change events for the entries of all collections. */
export function createRecordTable(
  storage: KeyValueStorage,
  createUuid: () => string
) {
  const { entries, getDeviceId, loadEntries, commitEntries } =
    createEntryStorage(storage, createUuid);
  const definitions = new Map<string, CollectionDefinition<unknown>>();
  const listeners = new Set<(changes: EntryMap) => void>();
  const runExclusively = pLimit(1);
  let hasLoadStarted = false;

  function registerCollection(definition: CollectionDefinition<unknown>) {
    if (hasLoadStarted) {
      throw new Error(
        `Collection name=${definition.name} must be opened before RecordStore.load`
      );
    }
    definitions.set(definition.name, definition);
  }

  const validateVersion: VersionValidator = (recordId, version) => {
    const match = RECORD_ID_PATTERN.exec(recordId);
    const schema = match && definitions.get(match[1])?.getSchema(match[2]);
    if (!schema) return null;
    if (version.value === null) return version;
    const result = schema.safeParse(version.value);
    return result.success ? { ...version, value: result.data } : null;
  };

  function getDefinition(recordId: string) {
    return definitions.get(recordId.split(':', 1)[0]);
  }

  function getMergePolicy(recordId: string): MergePolicy {
    const isRestorable = getDefinition(recordId)?.isRestorable;
    return { deviceId: getDeviceId(), isRestorable };
  }

  function isDeletion(recordId: string, { value }: RecordVersion): boolean {
    return (
      value === null || (getDefinition(recordId)?.isDeleted?.(value) ?? false)
    );
  }

  function load(): Promise<void> {
    hasLoadStarted = true;
    return runExclusively(async () => {
      await loadEntries(validateVersion);
      const yieldIfDue = createTimeSlicer();
      for (const listener of listeners) {
        listener(entries);
        await yieldIfDue();
      }
    });
  }

  function runTransaction<Result>(
    stageChanges: (transaction: EntryTransaction) => Result | Promise<Result>
  ): Promise<Result> {
    return runExclusively(async () => {
      const changes = new Map<string, RecordEntry>();
      const getEntry = (id: string) => changes.get(id) ?? entries.get(id);
      const result = await stageChanges({
        getEntry,
        setEntry(recordId, entry) {
          if (!isEqual(entry, getEntry(recordId))) changes.set(recordId, entry);
        },
      });
      if (changes.size > 0) {
        await commitEntries(changes);
        listeners.forEach((listener) => listener(changes));
      }
      return result;
    });
  }

  function subscribeToEntries(listener: (changes: EntryMap) => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    entries,
    launchId: createUuid(),
    getDeviceId,
    getMergePolicy,
    isDeletion,
    load,
    registerCollection,
    runTransaction,
    subscribeToEntries,
    validateVersion,
  };
}
