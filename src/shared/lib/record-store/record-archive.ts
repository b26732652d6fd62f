import { z } from 'zod';

import { runInSlices, type SlicedTask } from '../task';
import { applyVersion } from './record-entry';
import type { EntryTransaction, RecordTable } from './record-table';
import { compareVersions, recordVersionSchema } from './record-version';

/** The start of year 10000. A larger time could leave no valid time for the next edit. */
const MAX_UPDATED_AT_MS = Date.UTC(10_000, 0);

const archivedRecordSchema = recordVersionSchema.extend({
  recordId: z.string(),
  updatedAtMs: z.int().min(0).max(MAX_UPDATED_AT_MS),
});

type ArchivedRecord = z.infer<typeof archivedRecordSchema>;

/** Exchanges records with a file. An archive holds no tombstones. */
export function createRecordArchive(table: RecordTable) {
  function listRecords(): ArchivedRecord[] {
    return [...table.entries].flatMap(([recordId, { version }]) =>
      version.value === null ? [] : { recordId, ...version }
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
      if (!version || version.value === null) return null;
      records.push({ recordId, ...version });
      yield;
    }
    return records;
  }

  function* stageRecords(
    records: readonly ArchivedRecord[],
    { getEntry, setEntry }: EntryTransaction
  ): SlicedTask<string[]> {
    const changedIds = new Set<string>();
    for (const { recordId, ...version } of records) {
      const entry = getEntry(recordId);
      if (!entry || compareVersions(version, entry.version) > 0) {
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
    /** Merges all `records` by the rules of sync, or none. Resolves to the IDs that changed. */
    importRecords: (records: readonly ArchivedRecord[]) =>
      table.runTransaction((transaction) =>
        runInSlices(stageRecords(records, transaction))
      ),
  };
}
