import { z } from 'zod';

import { runInSlices, type SlicedTask } from '../task';
import { applyVersion } from './record-entry';
import type { EntryTransaction, RecordTable } from './record-table';
import {
  compareVersions,
  createVersion,
  recordVersionSchema,
  type RecordVersion,
} from './record-version';

/** The start of year 10000. A larger time could leave no valid time for the next edit. */
const MAX_UPDATED_AT_MS = Date.UTC(10_000, 0);

const archivedRecordSchema = recordVersionSchema.extend({
  recordId: z.string(),
  updatedAtMs: z.int().min(0).max(MAX_UPDATED_AT_MS),
});

type ArchivedRecord = z.infer<typeof archivedRecordSchema>;

/** Exchanges records with a file. An archive holds no deletions. */
export function createRecordArchive(table: RecordTable) {
  function listRecords(): ArchivedRecord[] {
    return [...table.entries].flatMap(([recordId, { version }]) =>
      table.isDeletion(recordId, version) ? [] : { recordId, ...version }
    );
  }

  function* parseRecords(
    items: readonly unknown[]
  ): SlicedTask<ArchivedRecord[] | null> {
    const records: ArchivedRecord[] = [];
    for (const item of items) {
      const result = archivedRecordSchema.safeParse(item);
      if (!result.success) return null;
      const { recordId, ...uncheckedVersion } = result.data;
      const version = table.validateVersion(recordId, uncheckedVersion);
      if (!version || table.isDeletion(recordId, version)) return null;
      records.push({ recordId, ...version });
      yield;
    }
    return records;
  }

  /** Returns null when `current` stays. A deletion is undone by a new version, so the result syncs. */
  function resolveVersion(
    { recordId, ...imported }: ArchivedRecord,
    current: RecordVersion | undefined
  ): RecordVersion | null {
    if (!current || compareVersions(imported, current) > 0) return imported;
    if (!table.isDeletion(recordId, current)) return null;
    return createVersion(current, {
      value: imported.value,
      deviceId: table.getDeviceId(),
      launchId: table.launchId,
      // Dated just after the deletion, so that a later edit that is not yet synced still wins.
      nowMs: current.updatedAtMs,
    });
  }

  function* stageRecords(
    records: readonly ArchivedRecord[],
    { getEntry, setEntry }: EntryTransaction
  ): SlicedTask<string[]> {
    const changedIds = new Set<string>();
    for (const record of records) {
      const { recordId } = record;
      const entry = getEntry(recordId);
      const version = resolveVersion(record, entry?.version);
      if (version) {
        setEntry(
          recordId,
          applyVersion(entry, version, table.getMergePolicy(recordId))
        );
        changedIds.add(recordId);
      }
      yield;
    }
    return [...changedIds];
  }

  return {
    listRecords,
    /** Resolves to null when any of `items` is invalid. */
    parseRecords: (items: readonly unknown[]) =>
      runInSlices(parseRecords(items)),
    /** Merges all `records` or none, and restores the deleted ones. Resolves to the IDs that changed. */
    importRecords: (records: readonly ArchivedRecord[]) =>
      table.runTransaction((transaction) =>
        runInSlices(stageRecords(records, transaction))
      ),
  };
}
