import chunk from 'lodash/chunk';

import type { RecordStore } from '@/shared/lib/record-store';
import {
  SyncError,
  type OutgoingRecord,
  type RemoteRecord,
  type SyncErrorCode,
  type SyncStore,
} from '@/shared/ports';

import type { SessionRepository, SyncSession } from './session-repository';

const PUSH_BATCH_SIZE = 100;
/** A conflict that this phone wins takes a second round. */
const MAX_PUSH_ROUND_COUNT = 3;

interface Dependencies {
  recordStore: RecordStore;
  syncStore: SyncStore;
  sessions: SessionRepository;
}

function hasErrorCode(error: unknown, ...codes: SyncErrorCode[]): boolean {
  return error instanceof SyncError && codes.includes(error.code);
}

/** The user can switch accounts during a request, and another account's records must not be merged. */
async function assertAccount(
  syncStore: SyncStore,
  { accountId }: SyncSession
): Promise<void> {
  const status = await syncStore.getStatus();
  if (status.state !== 'available' || status.accountId !== accountId) {
    throw new SyncError('signedOut');
  }
}

/** Stores each page before its cursor, so that a crash repeats a page and never skips one. */
async function pullRecords(
  { recordStore, syncStore, sessions }: Dependencies,
  session: SyncSession
): Promise<void> {
  let { changeCursor } = session;
  for (;;) {
    const page = await syncStore.pullRecords(changeCursor);
    await assertAccount(syncStore, session);
    await recordStore.mergeRemoteRecords(session.sessionId, page.records);
    if (page.changeCursor !== changeCursor) {
      changeCursor = page.changeCursor;
      await sessions.saveSession({ ...session, changeCursor });
    }
    if (!page.hasMore) return;
  }
}

/** Resolves to the version that the server holds afterward. */
async function pushRecord(
  syncStore: SyncStore,
  record: OutgoingRecord
): Promise<RemoteRecord> {
  const result = await syncStore.pushRecord(record);
  return result.outcome === 'saved'
    ? { ...record, changeTag: result.changeTag }
    : result.serverRecord;
}

async function pushBatch(
  { recordStore, syncStore }: Dependencies,
  session: SyncSession,
  recordIds: string[]
) {
  const { sessionId, accountId } = session;
  const results = await Promise.allSettled(
    recordIds.map((recordId) =>
      pushRecord(syncStore, {
        ...recordStore.getOutgoingRecord(sessionId, recordId),
        accountId,
      })
    )
  );
  return {
    unreadableIds: await recordStore.mergeRemoteRecords(
      sessionId,
      results.flatMap((result) =>
        result.status === 'fulfilled' ? result.value : []
      )
    ),
    errors: results.flatMap((result): unknown[] =>
      result.status === 'rejected' ? [result.reason] : []
    ),
  };
}

/** Resolves to the number of records whose server version is unreadable. */
async function pushRecords(
  dependencies: Dependencies,
  session: SyncSession
): Promise<number> {
  const blockedIds = new Set<string>();
  for (let round = 0; round < MAX_PUSH_ROUND_COUNT; round++) {
    const pendingIds = dependencies.recordStore
      .listPendingIds(session.sessionId)
      .filter((recordId) => !blockedIds.has(recordId));
    const recordErrors: unknown[] = [];
    for (const recordIds of chunk(pendingIds, PUSH_BATCH_SIZE)) {
      const { unreadableIds, errors } = await pushBatch(
        dependencies,
        session,
        recordIds
      );
      unreadableIds.forEach((recordId) => blockedIds.add(recordId));
      // 'failed' can concern one record, which must not block the later batches.
      const requestError = errors.find(
        (error) => !hasErrorCode(error, 'failed')
      );
      if (requestError) throw requestError;
      recordErrors.push(...errors);
    }
    if (recordErrors.length > 0) throw recordErrors[0];
  }
  return blockedIds.size;
}

/** Pulls, then pushes. Resolves to the number of local edits that an unreadable server record blocks. */
export async function replicateRecords(
  dependencies: Dependencies,
  accountId: string
): Promise<number> {
  async function runSession(session: SyncSession) {
    await pullRecords(dependencies, session);
    return pushRecords(dependencies, session);
  }

  const { sessions } = dependencies;
  try {
    return await runSession(await sessions.loadSession(accountId));
  } catch (error) {
    // A deleted zone that another phone has created again shows only as an expired cursor.
    if (!hasErrorCode(error, 'cursorExpired', 'zoneDeleted')) throw error;
    const session = sessions.createSession(accountId);
    await sessions.saveSession(session);
    return runSession(session);
  }
}
