import type { CloudKitError, CloudKitModule } from '../../modules/cloud-kit';
import { DEFAULT_ACCOUNT_ID } from '../sync';
import { readPage, saveRecord, type FakeCloud } from '../sync/fake-cloud';
import type { Zone } from '../sync/zone-storage';
import { createEventSource } from './event-source';

type RecordWrite = Parameters<CloudKitModule['saveRecords']>[0][number];

const DEFAULT_CONDITIONS = {
  /** Null is signed out. */
  accountId: DEFAULT_ACCOUNT_ID as string | null,
  isOnline: true,
  isQuotaExceeded: false,
  retryAfterMs: null as number | null,
  /** The zone is unreadable until it is deleted. */
  wasEncryptionKeyReset: false,
  maxBatchRecordCount: 400,
};

/** The CloudKit module of one phone. Numbers are raw values of `CKError.Code` and `CKAccountStatus`. */
export function createFakeCloudKit(cloud: FakeCloud) {
  const conditions = { ...DEFAULT_CONDITIONS };
  const events = {
    onAccountChange: createEventSource(),
    onZoneChange: createEventSource(),
  };
  /** Null until the zone is created. */
  let zoneGeneration: number | null = null;
  let unsubscribeFromZone: (() => void) | undefined;

  async function sendRequest<Result>(
    operation: (zone: Zone) => Result
  ): Promise<Result | { error: CloudKitError }> {
    const { accountId, isOnline, retryAfterMs } = conditions;
    if (accountId === null) return { error: { code: 9 } };
    if (!isOnline) return { error: { code: 3 } };
    if (retryAfterMs !== null)
      return { error: { code: 7, retryAfterSeconds: retryAfterMs / 1000 } };
    return cloud.accessZone(accountId, operation);
  }

  function getZoneError(zone: Zone): CloudKitError | null {
    if (conditions.wasEncryptionKeyReset)
      return { code: 26, wasEncryptionKeyReset: true };
    if (zoneGeneration === null) return { code: 26 };
    return zoneGeneration === zone.generation ? null : { code: 28 };
  }

  function applyWrite(zone: Zone, write: RecordWrite) {
    if (write.accountId !== conditions.accountId) return { error: { code: 9 } };
    const error = getZoneError(zone);
    if (error) return { error };
    if (conditions.isQuotaExceeded) return { error: { code: 25 } };
    const result = saveRecord(zone, write);
    return result.outcome === 'saved'
      ? { ...write, changeTag: result.changeTag }
      : { error: { code: 14, serverRecord: result.serverRecord } };
  }

  const cloudKit: CloudKitModule = {
    isConfigured: true,
    addListener: (eventName, listener) =>
      events[eventName].addListener(listener),
    getAccount: async () =>
      conditions.accountId
        ? { status: 1, accountId: conditions.accountId }
        : { status: 3 },
    createZone: () =>
      sendRequest((zone) => {
        zoneGeneration = zone.generation;
        return {};
      }),
    deleteZone: () =>
      sendRequest((zone) => {
        zone.records.clear();
        conditions.wasEncryptionKeyReset = false;
        zoneGeneration = null;
        return {};
      }),
    subscribeToZone: () =>
      sendRequest(() => {
        unsubscribeFromZone ??= cloud.subscribeToChanges(() =>
          events.onZoneChange.emitEvent()
        );
        return {};
      }),
    fetchChanges: (changeToken, limit) =>
      sendRequest((zone) => {
        const error = getZoneError(zone);
        if (error) return { error };
        const page = readPage(zone, changeToken, limit, 0);
        if (!page) return { error: { code: 21 } };
        return {
          records: page.records,
          changeToken: page.changeCursor,
          hasMore: page.hasMore,
        };
      }),
    saveRecords: (writes) =>
      sendRequest((zone) => {
        const byteCount = new Blob(writes.map(({ payload }) => payload)).size;
        if (
          writes.length > conditions.maxBatchRecordCount ||
          byteCount > 2_000_000
        )
          return { error: { code: 27 } };
        if (
          new Set(writes.map(({ recordId }) => recordId)).size < writes.length
        )
          return { error: { code: 12 } };
        return {
          results: Object.fromEntries(
            writes.map((write) => [write.recordId, applyWrite(zone, write)])
          ),
        };
      }),
  };

  return {
    cloudKit,
    setConditions(changes: Partial<typeof DEFAULT_CONDITIONS>) {
      Object.assign(conditions, changes);
      if ('accountId' in changes) events.onAccountChange.emitEvent();
    },
  };
}
