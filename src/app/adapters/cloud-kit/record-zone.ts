import chunk from 'lodash/chunk';

import type {
  OutgoingRecord,
  PushResult,
  RecordPage,
  SyncError,
} from '@/shared/ports';

import type {
  CloudKitError,
  CloudKitModule,
  CloudKitRecord,
  CloudKitResult,
} from '../../../../modules/cloud-kit';
import { ERROR_CODES, isZoneMissing, toSyncError } from './errors';

const PAGE_RECORD_COUNT = 200;

async function recreateZone(cloudKit: CloudKitModule, cause: CloudKitError) {
  // After a key reset the zone still exists, with records that no device can decrypt.
  if (cause.wasEncryptionKeyReset) await cloudKit.deleteZone();
  const { error } = await cloudKit.createZone();
  if (error) throw toSyncError(error);
}

/**
 * Creates the zone when `request` finds none. On an account's first use the request is repeated;
 * when the zone existed before, the error is returned so that the caller uploads its records again.
 */
async function runInZone<Value>(
  cloudKit: CloudKitModule,
  hasSyncedBefore: boolean,
  request: () => Promise<CloudKitResult<Value>>
): Promise<CloudKitResult<Value>> {
  const result = await request();
  const { error } = result;
  if (!isZoneMissing(error)) return result;
  await recreateZone(cloudKit, error);
  const isFirstUse =
    !hasSyncedBefore &&
    error.code === ERROR_CODES.zoneNotFound &&
    !error.wasEncryptionKeyReset;
  return isFirstUse ? request() : result;
}

export async function fetchRecordPage(
  cloudKit: CloudKitModule,
  changeCursor: string | null
): Promise<RecordPage> {
  const page = await runInZone(cloudKit, changeCursor !== null, () =>
    cloudKit.fetchChanges(changeCursor, PAGE_RECORD_COUNT)
  );
  if (page.error) throw toSyncError(page.error);
  return {
    records: page.records,
    changeCursor: page.changeToken,
    hasMore: page.hasMore,
  };
}

/** CloudKit may report a missing zone for each record instead of for the request. */
async function requestSave(
  cloudKit: CloudKitModule,
  records: OutgoingRecord[]
): ReturnType<CloudKitModule['saveRecords']> {
  const response = await cloudKit.saveRecords(records);
  if (response.error) return response;
  const error = Object.values(response.results)
    .map((result) => result.error)
    .find(isZoneMissing);
  return error ? { error } : response;
}

function toPushResult(
  result: CloudKitResult<CloudKitRecord>
): PushResult | SyncError {
  if (!result.error) return { outcome: 'saved', changeTag: result.changeTag };
  const { serverRecord } = result.error;
  return serverRecord
    ? { outcome: 'conflict', serverRecord }
    : toSyncError(result.error);
}

export async function saveRecordBatch(
  cloudKit: CloudKitModule,
  records: OutgoingRecord[]
): Promise<(PushResult | SyncError)[]> {
  const hasSyncedBefore = records.some(
    ({ baseChangeTag }) => baseChangeTag !== null
  );
  const response = await runInZone(cloudKit, hasSyncedBefore, () =>
    requestSave(cloudKit, records)
  );
  if (!response.error)
    return records.map(({ recordId }) =>
      toPushResult(response.results[recordId])
    );
  if (response.error.code !== ERROR_CODES.limitExceeded || records.length === 1)
    throw toSyncError(response.error);

  // The server can lower its limits at any time; Apple's remedy is to halve the request.
  const [firstHalf, secondHalf] = chunk(records, Math.ceil(records.length / 2));
  return [
    ...(await saveRecordBatch(cloudKit, firstHalf)),
    ...(await saveRecordBatch(cloudKit, secondHalf)),
  ];
}
