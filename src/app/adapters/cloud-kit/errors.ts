import { SyncError, type SyncErrorCode } from '@/shared/ports';

import type { CloudKitError } from '../../../../modules/cloud-kit';

/** Raw values of `CKError.Code`. */
export const ERROR_CODES = {
  networkUnavailable: 3,
  networkFailure: 4,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  notAuthenticated: 9,
  changeTokenExpired: 21,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  managedAccountRestricted: 32,
  accountTemporarilyUnavailable: 36,
};

const SYNC_ERROR_CODES: Partial<Record<number, SyncErrorCode>> = {
  [ERROR_CODES.networkUnavailable]: 'offline',
  [ERROR_CODES.networkFailure]: 'offline',
  [ERROR_CODES.serviceUnavailable]: 'rateLimited',
  [ERROR_CODES.requestRateLimited]: 'rateLimited',
  [ERROR_CODES.zoneBusy]: 'rateLimited',
  [ERROR_CODES.notAuthenticated]: 'signedOut',
  [ERROR_CODES.managedAccountRestricted]: 'signedOut',
  [ERROR_CODES.accountTemporarilyUnavailable]: 'signedOut',
  [ERROR_CODES.changeTokenExpired]: 'cursorExpired',
  [ERROR_CODES.quotaExceeded]: 'quotaExceeded',
  [ERROR_CODES.zoneNotFound]: 'zoneDeleted',
  [ERROR_CODES.userDeletedZone]: 'zoneDeleted',
};

export function isZoneMissing(
  error: CloudKitError | undefined
): error is CloudKitError {
  return error !== undefined && SYNC_ERROR_CODES[error.code] === 'zoneDeleted';
}

export function toSyncError({
  code,
  retryAfterSeconds,
}: CloudKitError): SyncError {
  return new SyncError(
    SYNC_ERROR_CODES[code] ?? 'failed',
    retryAfterSeconds === undefined ? null : Math.ceil(retryAfterSeconds * 1000)
  );
}

/** Converts a rejection by the native module itself, which has no CloudKit code. */
export function rethrowAsSyncError(error: unknown): never {
  throw error instanceof SyncError
    ? error
    : Object.assign(new SyncError('failed'), { cause: error });
}
