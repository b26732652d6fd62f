import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/shared/lib/date';
import type { RecordStore } from '@/shared/lib/record-store';
import { SyncError, type Adapters } from '@/shared/ports';

import { replicateRecords } from './replicate-records';
import { createSessionRepository } from './session-repository';
import { getErrorStatus, type SyncState, type SyncStatus } from './sync-status';
import { createTaskScheduler } from './task-scheduler';

const EDIT_DELAY_MS = 400;
const POLL_INTERVAL_MS = 2 * MINUTE_MS;
const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

interface SyncEngineDependencies extends Pick<
  Adapters,
  'syncStore' | 'storage' | 'clock' | 'device'
> {
  recordStore: RecordStore;
}

interface SyncEngine {
  statusStore: StoreApi<SyncState>;
  /** Call after `recordStore.load` has resolved. Returns the stop function. */
  start(): () => void;
}

export function createSyncEngine({
  recordStore,
  syncStore,
  storage,
  clock,
  device,
}: SyncEngineDependencies): SyncEngine {
  const sessions = createSessionRepository(storage, device);
  const scheduler = createTaskScheduler(clock, runSync);
  let isForeground = true;
  let backoffMs = MIN_BACKOFF_MS;
  /** The account that the status asks about. An answer applies to this account only. */
  let unacceptedAccountId: string | null = null;

  const statusStore = createStore<SyncState>(() => ({
    status: { state: 'syncing' },
    requestSync,
    acceptAccountChange: () => saveConsent(sessions.acceptAccount),
    declineAccountChange: () => saveConsent(sessions.declineAccount),
  }));

  function setStatus(status: SyncStatus): void {
    statusStore.setState({ status });
  }

  function requestSync(): void {
    setStatus({ state: 'syncing' });
    scheduler.requestRun();
  }

  async function saveConsent(saveAnswer: (accountId: string) => Promise<void>) {
    if (unacceptedAccountId === null) return;
    await saveAnswer(unacceptedAccountId);
    requestSync();
  }

  async function syncCurrentAccount(): Promise<SyncStatus> {
    const account = await syncStore.getStatus();
    if (account.state !== 'available')
      return { state: 'notSyncing', reason: account.state };
    const consent = await sessions.resolveConsent(account.accountId);
    unacceptedAccountId = consent === 'accepted' ? null : account.accountId;
    if (consent === 'undetermined') return { state: 'accountChanged' };
    if (consent === 'declined')
      return { state: 'notSyncing', reason: 'accountDeclined' };
    const blockedRecordCount = await replicateRecords(
      { recordStore, syncStore, sessions },
      account.accountId
    );
    return {
      state: 'synced',
      syncedAtMs: clock.getNowMs(),
      blockedRecordCount,
    };
  }

  async function runSync(): Promise<void> {
    try {
      setStatus(await syncCurrentAccount());
      backoffMs = MIN_BACKOFF_MS;
      if (isForeground) scheduler.scheduleRun(POLL_INTERVAL_MS);
    } catch (error) {
      setStatus(getErrorStatus(error));
      if (error instanceof SyncError && error.retryAfterMs !== null) {
        scheduler.suspendRuns(Math.max(error.retryAfterMs, backoffMs));
      } else if (isForeground) scheduler.scheduleRun(backoffMs);
      backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    }
  }

  function handlePendingRecords(): void {
    if (statusStore.getState().status.state === 'synced')
      setStatus({ state: 'syncing' });
    scheduler.scheduleRun(EDIT_DELAY_MS);
  }

  function start(): () => void {
    const unsubscribeFunctions = [
      recordStore.subscribeToPending(handlePendingRecords),
      syncStore.subscribeToChanges(scheduler.requestRun),
      device.subscribeToConnectivity((isOnline) => {
        if (isOnline) backoffMs = MIN_BACKOFF_MS;
        scheduler.requestRun();
      }),
      // A move to the background flushes too, because the system is about to suspend timers.
      device.subscribeToAppState((value) => {
        isForeground = value;
        scheduler.requestRun();
      }),
    ];
    scheduler.setEnabled(true);
    scheduler.requestRun();
    return () => {
      scheduler.setEnabled(false);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { statusStore, start };
}
