import type { OutgoingRecord, RemoteRecord } from '../../ports';
import { parseJson } from '../text';
import { mergeServerVersion } from './record-entry';
import type { RecordTable } from './record-table';
import { payloadSchema, serializePayload } from './record-version';

/**
 * The outgoing queue and the merge of server records. A `sessionId` identifies one server-side
 * store: under a new one, every record is queued without being rewritten.
 */
export function createRecordReplication(table: RecordTable) {
  function parsePayload({ recordId, payload }: RemoteRecord) {
    const result = payloadSchema.safeParse(parseJson(payload));
    if (!result.success) return null;
    const { formatVersion, ...version } = result.data;
    return table.validateVersion(recordId, version);
  }

  return {
    listPendingIds(sessionId: string): string[] {
      const recordIds: string[] = [];
      table.entries.forEach(({ isPending, server }, recordId) => {
        if (isPending || server?.sessionId !== sessionId) {
          recordIds.push(recordId);
        }
      });
      return recordIds;
    },

    getOutgoingRecord(
      sessionId: string,
      recordId: string
    ): Omit<OutgoingRecord, 'accountId'> {
      const entry = table.entries.get(recordId);
      if (!entry) throw new RangeError(`Unknown recordId=${recordId}`);
      const { version, server } = entry;
      return {
        recordId,
        payload: serializePayload(version),
        baseChangeTag:
          server?.sessionId === sessionId ? server.changeTag : null,
      };
    },

    /**
     * Merges versions that the server holds: pulled, conflicting or just saved. Resolves to the
     * IDs of invalid and newer records. Their change tags are not kept, so no push overwrites them.
     */
    mergeRemoteRecords(
      sessionId: string,
      records: readonly RemoteRecord[]
    ): Promise<string[]> {
      return table.runTransaction(({ getEntry, setEntry }) => {
        const unreadableIds: string[] = [];
        for (const record of records) {
          const { recordId, changeTag } = record;
          const version = parsePayload(record);
          if (!version) {
            unreadableIds.push(recordId);
            continue;
          }
          const policy = table.getMergePolicy(recordId);
          const server = { sessionId, changeTag };
          setEntry(
            recordId,
            mergeServerVersion(getEntry(recordId), version, server, policy)
          );
        }
        return unreadableIds;
      });
    },

    /** Fires after a write that leaves a record queued. Returns the unsubscribe function. */
    subscribeToPending(listener: () => void): () => void {
      return table.subscribeToEntries((changes) => {
        if ([...changes.values()].some((entry) => entry.isPending)) listener();
      });
    },
  };
}
