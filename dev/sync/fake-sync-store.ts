import { SyncError, type SyncStore } from '@/shared/ports';

import { readPage, saveRecord, type FakeCloud } from './fake-cloud';
import type { Zone } from './zone-storage';

export const DEFAULT_ACCOUNT_ID = 'primary';

/** CloudKit's record name rules. */
const RECORD_NAME_PATTERN = /^(?!_)[ -~]{1,255}$/;

interface SyncConditions {
  /** Null is signed out. */
  accountId: string | null;
  isOnline: boolean;
  /** Pushes fail; pulls succeed. */
  isQuotaExceeded: boolean;
  /** When not null, requests fail as rate limited with this delay. */
  retryAfterMs: number | null;
  /** A push is applied, and then fails as offline. */
  dropsPushReplies: boolean;
  /** Pages repeat records that were already delivered. */
  deliversDuplicates: boolean;
  pageSize: number;
}

const DEFAULT_CONDITIONS: SyncConditions = {
  accountId: DEFAULT_ACCOUNT_ID,
  isOnline: true,
  isQuotaExceeded: false,
  retryAfterMs: null,
  dropsPushReplies: false,
  deliversDuplicates: false,
  pageSize: 50,
};

interface FakeSyncStore extends SyncStore {
  /** A changed `accountId` notifies subscribers. Connectivity is reported by the `Device` port. */
  setConditions(changes: Partial<SyncConditions>): void;
}

/** One phone's connection to `cloud`. */
export function createFakeSyncStore(
  cloud: FakeCloud,
  initialConditions: Partial<SyncConditions> = {}
): FakeSyncStore {
  const conditions = { ...DEFAULT_CONDITIONS, ...initialConditions };
  const accountListeners = new Set<() => void>();
  const generationsByAccountId = new Map<string, number>();

  async function sendRequest<Result>(
    operation: (zone: Zone, accountId: string) => Result | SyncError
  ): Promise<Result> {
    const { accountId, isOnline, retryAfterMs } = conditions;
    if (accountId === null) throw new SyncError('signedOut');
    if (!isOnline) throw new SyncError('offline');
    if (retryAfterMs !== null) throw new SyncError('rateLimited', retryAfterMs);
    const reply = await cloud.accessZone(accountId, (zone) => {
      const knownGeneration =
        generationsByAccountId.get(accountId) ?? zone.generation;
      generationsByAccountId.set(accountId, zone.generation);
      return knownGeneration === zone.generation
        ? operation(zone, accountId)
        : new SyncError('zoneDeleted');
    });
    if (reply instanceof SyncError) throw reply;
    return reply;
  }

  return {
    async getStatus() {
      const { accountId } = conditions;
      return accountId === null
        ? { state: 'signedOut' }
        : { state: 'available', accountId };
    },
    pushRecord: (record) =>
      sendRequest((zone, accountId) => {
        if (record.accountId !== accountId) return new SyncError('signedOut');
        if (!RECORD_NAME_PATTERN.test(record.recordId))
          return new SyncError('failed');
        if (conditions.isQuotaExceeded) return new SyncError('quotaExceeded');
        const result = saveRecord(zone, record);
        return conditions.dropsPushReplies ? new SyncError('offline') : result;
      }),
    pullRecords: (changeCursor) =>
      sendRequest((zone) => {
        const { pageSize, deliversDuplicates } = conditions;
        return (
          readPage(
            zone,
            changeCursor,
            pageSize,
            deliversDuplicates ? pageSize : 0
          ) ?? new SyncError('cursorExpired')
        );
      }),
    subscribeToChanges(listener) {
      accountListeners.add(listener);
      const unsubscribe = cloud.subscribeToChanges((accountId) => {
        if (conditions.isOnline && accountId === conditions.accountId)
          listener();
      });
      return () => {
        accountListeners.delete(listener);
        unsubscribe();
      };
    },
    setConditions(changes) {
      const previousAccountId = conditions.accountId;
      Object.assign(conditions, changes);
      if (conditions.accountId !== previousAccountId)
        accountListeners.forEach((listener) => listener());
    },
  };
}
