import {
  SyncError,
  type OutgoingRecord,
  type PushResult,
} from '@/shared/ports';

/** Half of CloudKit's guideline of 400 records and 2 MB per request. */
const MAX_BATCH_RECORD_COUNT = 200;
const MAX_BATCH_BYTE_COUNT = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

interface PendingPush {
  record: OutgoingRecord;
  resolve(result: PushResult): void;
  reject(error: unknown): void;
}

/** Resolves to one result per record, in order. */
type SaveBatch = (
  records: OutgoingRecord[]
) => Promise<(PushResult | SyncError)[]>;

/** Counts the leading pushes that fit in one request, in which a record may appear only once. */
function getBatchLength(queue: readonly PendingPush[]): number {
  const recordIds = new Set<string>();
  let byteCount = 0;
  for (const { record } of queue.slice(0, MAX_BATCH_RECORD_COUNT)) {
    byteCount += record.payload.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (recordIds.has(record.recordId)) break;
    if (recordIds.size > 0 && byteCount > MAX_BATCH_BYTE_COUNT) break;
    recordIds.add(record.recordId);
  }
  return recordIds.size;
}

/** Coalesces concurrent pushes into batches and sends one batch at a time. */
export function createPushQueue(saveBatch: SaveBatch) {
  /** A push stays queued until it settles, so a non-empty queue is being flushed. */
  const queue: PendingPush[] = [];

  async function flushQueue() {
    try {
      while (queue.length > 0) {
        const batch = queue.slice(0, getBatchLength(queue));
        const results = await saveBatch(batch.map(({ record }) => record));
        queue.splice(0, batch.length);
        results.forEach((result, index) => {
          if (result instanceof SyncError) batch[index].reject(result);
          else batch[index].resolve(result);
        });
      }
    } catch (error) {
      // Later batches would fail alike, and sending them would ignore a retry delay.
      queue.splice(0).forEach(({ reject }) => reject(error));
    }
  }

  return function enqueuePush(record: OutgoingRecord): Promise<PushResult> {
    return new Promise((resolve, reject) => {
      if (queue.length === 0) queueMicrotask(flushQueue);
      queue.push({ record, resolve, reject });
    });
  };
}
