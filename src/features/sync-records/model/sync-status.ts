import { SyncError } from '@/shared/ports';

export type SyncStatus =
  | { state: 'syncing' }
  | {
      state: 'synced';
      syncedAtMs: number;
      /** Local edits held back because the server's record is invalid or from a newer app version. */
      blockedRecordCount: number;
    }
  | { state: 'waitingForNetwork' }
  | { state: 'quotaExceeded' }
  /** The server or the phone's storage failed; a retry is scheduled. */
  | { state: 'retrying' }
  /** Nothing is sent or received until the user accepts or declines. */
  | { state: 'accountChanged' }
  | {
      state: 'notSyncing';
      reason: 'signedOut' | 'unsupported' | 'accountDeclined';
    };

export interface SyncState {
  status: SyncStatus;
  requestSync(): void;
  /** Merges this phone's records with the new account's, also after a decline. Rejects when storage fails. */
  acceptAccountChange(): Promise<void>;
  /** Keeps the records on this phone and stops asking about the account. Rejects when storage fails. */
  declineAccountChange(): Promise<void>;
}

export function getErrorStatus(error: unknown): SyncStatus {
  switch (error instanceof SyncError && error.code) {
    case 'offline':
      return { state: 'waitingForNetwork' };
    case 'quotaExceeded':
      return { state: 'quotaExceeded' };
    case 'signedOut':
      return { state: 'notSyncing', reason: 'signedOut' };
    default:
      return { state: 'retrying' };
  }
}
