export interface RemoteRecord {
  /** ASCII, at most 255 characters, not starting with an underscore (CloudKit's record name rules). */
  recordId: string;
  /** Opaque to the store. */
  payload: string;
  /** Issued by the server for each saved version. */
  changeTag: string;
}

export interface OutgoingRecord {
  /** The account that may receive the record. Under any other, the push fails as 'signedOut'. */
  accountId: string;
  recordId: string;
  payload: string;
  /** The server version that this write replaces; null when none is known. */
  baseChangeTag: string | null;
}

export type PushResult =
  | { outcome: 'saved'; changeTag: string }
  /** The server holds a version other than `baseChangeTag`; nothing was written. */
  | { outcome: 'conflict'; serverRecord: RemoteRecord };

export interface RecordPage {
  /** May repeat records of earlier pages. */
  records: RemoteRecord[];
  changeCursor: string;
  hasMore: boolean;
}

export type SyncAccountStatus =
  | { state: 'available'; accountId: string }
  | { state: 'signedOut' }
  /** The platform or this build has no iCloud. */
  | { state: 'unsupported' };

export type SyncErrorCode =
  | 'offline'
  | 'signedOut'
  | 'quotaExceeded'
  | 'rateLimited'
  /** Pull again with a null `changeCursor`. */
  | 'cursorExpired'
  /** The server lost every record. The next call finds an empty store. */
  | 'zoneDeleted'
  | 'failed';

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    readonly retryAfterMs: number | null = null
  ) {
    super(`Sync request failed: code=${code}, retryAfterMs=${retryAfterMs}`);
    this.name = 'SyncError';
  }
}

/** The user's private cloud storage. Every method rejects with `SyncError`. */
export interface SyncStore {
  getStatus(): Promise<SyncAccountStatus>;
  /** Creates the record if the server has none. Concurrent calls may share one request. */
  pushRecord(record: OutgoingRecord): Promise<PushResult>;
  /** A null `changeCursor` lists every record. */
  pullRecords(changeCursor: string | null): Promise<RecordPage>;
  /** Fires when the account or the remote records may have changed. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
}
