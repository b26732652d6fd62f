import isEqual from 'lodash/isEqual';

import type { Clock } from '../../ports';
import { applyVersion, type RecordEntry } from './record-entry';
import type {
  CollectionDefinition,
  EntryTransaction,
  RecordTable,
} from './record-table';
import {
  createVersion,
  type EditOptions,
  type RecordVersion,
} from './record-version';

export interface Versioned<Value> extends RecordVersion {
  value: Value;
}

export interface CollectionTransaction<Value> {
  /** A null `value` deletes. Throws when `key` or `value` fails the collection's schema. */
  setValue(key: string, value: Value | null, options?: EditOptions): void;
  dismissReplacedVersion(key: string, updatedAtMs: number): void;
}

export interface RecordCollection<Value> {
  /** Current versions by key, without tombstones. Mutated in place. */
  readonly records: ReadonlyMap<string, Versioned<Value>>;
  /** This device's versions that lost to a concurrent one, by key. Mutated in place. */
  readonly replacedVersions: ReadonlyMap<string, readonly Versioned<Value>[]>;
  /** Calls `stageChanges` after earlier writes have settled. Changes nothing when it rejects. */
  runTransaction<Result>(
    stageChanges: (transaction: CollectionTransaction<Value>) => Result
  ): Promise<Result>;
  /** Fires after either map has changed, for the lifetime of the store. */
  subscribeToChanges(listener: () => void): void;
}

export function createRecordCollection<Value>(
  table: RecordTable,
  clock: Clock,
  definition: CollectionDefinition<Value>
): RecordCollection<Value> {
  const idPrefix = `${definition.name}:`;
  const records = new Map<string, Versioned<Value>>();
  const replacedVersions = new Map<string, Versioned<Value>[]>();
  const listeners: (() => void)[] = [];

  /** Returns false when only the queue state of `entry` changed. The table has validated its values. */
  function indexEntry(key: string, entry: RecordEntry): boolean {
    const record = entry.version.value === null ? undefined : entry.version;
    const replaced = entry.replacedVersions as Versioned<Value>[];
    const hasChanged =
      records.get(key) !== record ||
      (replacedVersions.get(key)?.length ?? 0) !== replaced.length;
    if (record) records.set(key, record as Versioned<Value>);
    else records.delete(key);
    if (replaced.length > 0) replacedVersions.set(key, replaced);
    else replacedVersions.delete(key);
    return hasChanged;
  }

  function createTransaction({
    getEntry,
    setEntry,
  }: EntryTransaction): CollectionTransaction<Value> {
    return {
      setValue(key, value, options) {
        const recordId = idPrefix + key;
        const entry = getEntry(recordId);
        const policy = table.getMergePolicy(recordId);
        const version = table.validateVersion(
          recordId,
          createVersion(entry?.version, {
            ...options,
            value,
            deviceId: policy.deviceId,
            launchId: table.launchId,
            nowMs: clock.getNowMs(),
          })
        );
        if (!version) {
          throw new TypeError(`Invalid key or value for recordId=${recordId}`);
        }
        if (isEffectiveEdit(entry?.version, version)) {
          setEntry(recordId, applyVersion(entry, version, policy));
        }
      },
      dismissReplacedVersion(key, updatedAtMs) {
        const entry = getEntry(idPrefix + key);
        if (!entry) return;
        setEntry(idPrefix + key, {
          ...entry,
          replacedVersions: entry.replacedVersions.filter(
            (version) => version.updatedAtMs !== updatedAtMs
          ),
        });
      },
    };
  }

  table.registerCollection(definition);
  table.subscribeToEntries((changes) => {
    let hasChanged = false;
    changes.forEach((entry, recordId) => {
      if (!recordId.startsWith(idPrefix)) return;
      if (indexEntry(recordId.slice(idPrefix.length), entry)) hasChanged = true;
    });
    if (hasChanged) listeners.forEach((listener) => listener());
  });

  return {
    records,
    replacedVersions,
    runTransaction: (stageChanges) =>
      table.runTransaction((transaction) =>
        stageChanges(createTransaction(transaction))
      ),
    subscribeToChanges: (listener) => void listeners.push(listener),
  };
}

/**
 * An unchanged value gets no new version, which could outrank a real edit on another device.
 * A suggestion replaces only this device's own suggestion.
 */
function isEffectiveEdit(
  parent: RecordVersion | undefined,
  version: RecordVersion
): boolean {
  if (!parent) return version.value !== null;
  const hasChanged = !isEqual(parent.value, version.value);
  return version.isSuggested
    ? hasChanged && parent.isSuggested && parent.deviceId === version.deviceId
    : hasChanged || parent.isSuggested;
}
