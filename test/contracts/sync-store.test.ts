import { createSyncStore } from '@/app/adapters';
import { SyncError } from '@/shared/ports';

import { createFakeCloudKit } from '../../dev/native-fakes/cloud-kit';
import {
  createFakeCloud,
  createFakeSyncStore,
  DEFAULT_ACCOUNT_ID,
} from '../../dev/sync';

function createStandIn() {
  const cloud = createFakeCloud();
  const store = createFakeSyncStore(cloud);
  return { cloud, store, setConditions: store.setConditions };
}

function createAdapter() {
  const cloud = createFakeCloud();
  const { cloudKit, setConditions } = createFakeCloudKit(cloud);
  return { cloud, store: createSyncStore(cloudKit), setConditions, cloudKit };
}

const createRecord = (recordId, payload = '京都 🍜', baseChangeTag = null) => ({
  accountId: DEFAULT_ACCOUNT_ID,
  recordId,
  payload,
  baseChangeTag,
});

const pushRecords = (store, recordCount, payload) =>
  Array.from({ length: recordCount }, (_, index) =>
    store.pushRecord(createRecord(`note:${index}`, payload))
  );

async function expectSyncError(request, code, retryAfterMs = null) {
  await expect(request).rejects.toBeInstanceOf(SyncError);
  await expect(request).rejects.toMatchObject({ code, retryAfterMs });
}

describe.each([
  ['dev stand-in', createStandIn],
  ['CloudKit', createAdapter],
])('SyncStore: %s', (_, createFixture) => {
  test('reports the account until the user signs out', async () => {
    const { store, setConditions } = createFixture();
    expect(await store.getStatus()).toEqual({
      state: 'available',
      accountId: DEFAULT_ACCOUNT_ID,
    });
    setConditions({ accountId: null });
    expect(await store.getStatus()).toEqual({ state: 'signedOut' });
  });

  test('a pull returns only the versions saved after its cursor', async () => {
    const { store } = createFixture();
    const [{ changeTag }] = await Promise.all(pushRecords(store, 2));
    const { changeCursor } = await store.pullRecords(null);
    const result = await store.pushRecord(
      createRecord('note:0', 'edited', changeTag)
    );
    expect((await store.pullRecords(changeCursor)).records).toEqual([
      { recordId: 'note:0', payload: 'edited', changeTag: result.changeTag },
    ]);
  });

  test('the second of two concurrent writes to one record conflicts with the first', async () => {
    const { store } = createFixture();
    const [first, second] = await Promise.all([
      store.pushRecord(createRecord('note', 'first')),
      store.pushRecord(createRecord('note', 'second')),
    ]);
    expect(second).toEqual({
      outcome: 'conflict',
      serverRecord: {
        recordId: 'note',
        payload: 'first',
        changeTag: first.changeTag,
      },
    });
  });

  test('1,000 concurrent pushes all arrive in paged pulls', async () => {
    const { store } = createFixture();
    await Promise.all(pushRecords(store, 1000));
    const pages = [await store.pullRecords(null)];
    while (pages.at(-1).hasMore)
      pages.push(await store.pullRecords(pages.at(-1).changeCursor));
    const recordIds = pages.flatMap(({ records }) =>
      records.map(({ recordId }) => recordId)
    );
    expect(pages.length).toBeGreaterThan(1);
    expect(new Set(recordIds).size).toBe(1000);
  });

  test.each([
    ['offline', { isOnline: false }],
    ['signedOut', { accountId: null }],
    ['rateLimited', { retryAfterMs: 2500 }],
  ])('requests fail as %s under %j', async (code, conditions) => {
    const { store, setConditions } = createFixture();
    setConditions(conditions);
    await expectSyncError(
      store.pullRecords(null),
      code,
      conditions.retryAfterMs
    );
    await expectSyncError(
      store.pushRecord(createRecord('note')),
      code,
      conditions.retryAfterMs
    );
  });

  test('a push for one account writes nothing to another', async () => {
    const { store, cloud, setConditions } = createFixture();
    setConditions({ accountId: 'other' });
    await expectSyncError(store.pushRecord(createRecord('note')), 'signedOut');
    expect(await cloud.listRecords('other')).toEqual([]);
  });

  test('pushes fail only while the quota is exceeded', async () => {
    const { store, setConditions } = createFixture();
    setConditions({ isQuotaExceeded: true });
    await expectSyncError(
      store.pushRecord(createRecord('note')),
      'quotaExceeded'
    );
    setConditions({ isQuotaExceeded: false });
    expect((await store.pushRecord(createRecord('note'))).outcome).toBe(
      'saved'
    );
  });

  test('rejects an empty, reserved, non-ASCII or overlong recordId', async () => {
    const { store } = createFixture();
    for (const recordId of ['', '_note', '京都', 'a'.repeat(256)])
      await expectSyncError(store.pushRecord(createRecord(recordId)), 'failed');
  });

  test('an expired cursor fails, and a pull from the start succeeds', async () => {
    const { store, cloud } = createFixture();
    await store.pushRecord(createRecord('note'));
    const { changeCursor } = await store.pullRecords(null);
    await cloud.expireCursors(DEFAULT_ACCOUNT_ID);
    await expectSyncError(store.pullRecords(changeCursor), 'cursorExpired');
    expect((await store.pullRecords(null)).records).toHaveLength(1);
  });

  test.each([
    ['pull', (store) => store.pullRecords(null)],
    ['push', (store) => store.pushRecord(createRecord('other'))],
  ])(
    'a %s reports a deleted zone once, and the store is then empty',
    async (_, sendRequest) => {
      const { store, cloud } = createFixture();
      await store.pushRecord(createRecord('note'));
      await cloud.deleteZone(DEFAULT_ACCOUNT_ID);
      await expectSyncError(sendRequest(store), 'zoneDeleted');
      expect((await store.pullRecords(null)).records).toEqual([]);
    }
  );

  test('notifies of remote writes and account changes until unsubscribed', async () => {
    const { store, cloud, setConditions } = createFixture();
    await store.pullRecords(null);
    const listener = jest.fn();
    const unsubscribe = store.subscribeToChanges(listener);
    await cloud.writeRecord(DEFAULT_ACCOUNT_ID, 'note', 'remote');
    setConditions({ accountId: 'other' });
    unsubscribe();
    setConditions({ accountId: null });
    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('CloudKit adapter', () => {
  async function createObservedAdapter() {
    const fixture = createAdapter();
    await fixture.store.pullRecords(null);
    const saveRecords = jest.spyOn(fixture.cloudKit, 'saveRecords');
    const getBatchSizes = () =>
      saveRecords.mock.calls.map(([writes]) => writes.length);
    return { ...fixture, saveRecords, getBatchSizes };
  }

  test.each([
    [450, 10, [200, 200, 50]],
    [7, 100_000, [3, 3, 1]],
  ])(
    'sends %i pushes of %i characters in batches of %j',
    async (recordCount, payloadLength, expected) => {
      const { store, getBatchSizes } = await createObservedAdapter();
      await Promise.all(
        pushRecords(store, recordCount, '旅'.repeat(payloadLength))
      );
      expect(getBatchSizes()).toEqual(expected);
    }
  );

  test('halves a batch that the server finds too large', async () => {
    const { store, cloud, setConditions, getBatchSizes } =
      await createObservedAdapter();
    setConditions({ maxBatchRecordCount: 60 });
    await Promise.all(pushRecords(store, 101));
    expect(getBatchSizes()).toEqual([101, 51, 50]);
    expect(await cloud.listRecords(DEFAULT_ACCOUNT_ID)).toHaveLength(101);
  });

  test('sends no further batch after a rate limit', async () => {
    const { store, setConditions, getBatchSizes } =
      await createObservedAdapter();
    setConditions({ retryAfterMs: 3000 });
    await Promise.all(
      pushRecords(store, 450).map((push) =>
        expectSyncError(push, 'rateLimited', 3000)
      )
    );
    expect(getBatchSizes()).toEqual([200]);
  });

  test('replaces the zone after an encryption key reset', async () => {
    const { store, setConditions } = createAdapter();
    await store.pushRecord(createRecord('note'));
    setConditions({ wasEncryptionKeyReset: true });
    await expectSyncError(store.pullRecords(null), 'zoneDeleted');
    expect((await store.pullRecords(null)).records).toEqual([]);
  });

  test('reports a zone that is not found as deleted when the caller has a cursor', async () => {
    await expectSyncError(
      createAdapter().store.pullRecords('0:1'),
      'zoneDeleted'
    );
  });

  test('converts a rejection by the native module to SyncError', async () => {
    const { store, saveRecords } = await createObservedAdapter();
    saveRecords.mockRejectedValueOnce(new Error('AppContextLost'));
    await expectSyncError(store.pushRecord(createRecord('note')), 'failed');
  });

  test.each([null, { isConfigured: false }])(
    'is unsupported when the module is %j',
    async (cloudKit) => {
      const store = createSyncStore(cloudKit);
      store.subscribeToChanges(jest.fn())();
      expect(await store.getStatus()).toEqual({ state: 'unsupported' });
    }
  );
});
