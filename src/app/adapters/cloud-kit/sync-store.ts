import {
  SyncError,
  type SyncAccountStatus,
  type SyncStore,
} from '@/shared/ports';

import type { CloudKitModule } from '../../../../modules/cloud-kit';
import { rethrowAsSyncError, toSyncError } from './errors';
import { createPushQueue } from './push-queue';
import { fetchRecordPage, saveRecordBatch } from './record-zone';

/** Raw value of `CKAccountStatus.couldNotDetermine`. */
const UNDETERMINED_ACCOUNT_STATUS = 0;

/** CloudKit raises an Objective-C exception, which ends the process, for any other record name. */
const RECORD_NAME_PATTERN = /^(?!_)[ -~]{1,255}$/;

const UNSUPPORTED_STORE: SyncStore = {
  getStatus: async () => ({ state: 'unsupported' }),
  pushRecord: () => Promise.reject(new SyncError('signedOut')),
  pullRecords: () => Promise.reject(new SyncError('signedOut')),
  subscribeToChanges: () => () => {},
};

async function getAccountStatus(
  cloudKit: CloudKitModule
): Promise<SyncAccountStatus> {
  const account = await cloudKit.getAccount();
  if (account.error) throw toSyncError(account.error);
  if (account.status === UNDETERMINED_ACCOUNT_STATUS)
    throw new SyncError('failed');
  const { accountId } = account;
  return accountId ? { state: 'available', accountId } : { state: 'signedOut' };
}

/** `cloudKit` is null on Android, and in an iOS build that lacks the module. */
export function createSyncStore(cloudKit: CloudKitModule | null): SyncStore {
  if (!cloudKit?.isConfigured) return UNSUPPORTED_STORE;

  const enqueuePush = createPushQueue((records) =>
    saveRecordBatch(cloudKit, records).catch(rethrowAsSyncError)
  );
  let hasZoneSubscription = false;

  const pullRecords = async (changeCursor: string | null) => {
    const page = await fetchRecordPage(cloudKit, changeCursor);
    // A pull from the start follows a new account or zone. A failed subscription only delays
    // remote changes until the next pull, which tries again.
    if (changeCursor === null || !hasZoneSubscription)
      hasZoneSubscription = !(await cloudKit.subscribeToZone()).error;
    return page;
  };

  return {
    getStatus: () => getAccountStatus(cloudKit).catch(rethrowAsSyncError),
    pullRecords: (changeCursor) =>
      pullRecords(changeCursor).catch(rethrowAsSyncError),
    pushRecord: (record) =>
      RECORD_NAME_PATTERN.test(record.recordId)
        ? enqueuePush(record)
        : Promise.reject(new SyncError('failed')),
    subscribeToChanges(listener) {
      const subscriptions = [
        cloudKit.addListener('onAccountChange', listener),
        cloudKit.addListener('onZoneChange', listener),
      ];
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
