import {
  DAY,
  DEFAULT_ACCOUNT_ID,
  getNotes,
  getSync,
  launchPhones,
  NEXT_DAY,
  readNoteText,
} from './support';

async function launchSyncedPhones() {
  const phones = await launchPhones();
  const { phoneA, waitForSync } = phones;
  await getNotes(phoneA).saveNote(DAY, 'private');
  await waitForSync();
  async function switchAccount(accountId) {
    phoneA.syncStore.setConditions({ accountId });
    await waitForSync();
  }
  return { ...phones, switchAccount };
}

test('works locally while signed out, and resumes without asking on the same account', async () => {
  const { phoneA, phoneB, switchAccount } = await launchSyncedPhones();
  await switchAccount(null);
  await getNotes(phoneA).saveNote(NEXT_DAY, 'signed out');
  expect(getSync(phoneA).status).toEqual({
    state: 'notSyncing',
    reason: 'signedOut',
  });
  expect(readNoteText(phoneA, DAY)).toBe('private');
  await switchAccount(DEFAULT_ACCOUNT_ID);
  expect(readNoteText(phoneB, NEXT_DAY)).toBe('signed out');
});

test('uploads to a different account only after the user accepts', async () => {
  const { phoneA, cloud, waitForSync, switchAccount } =
    await launchSyncedPhones();
  await switchAccount('other');
  await getNotes(phoneA).saveNote(NEXT_DAY, 'new');
  await phoneA.restartApp();
  await waitForSync();
  expect(getSync(phoneA).status).toEqual({ state: 'accountChanged' });
  expect(await cloud.listRecords('other')).toEqual([]);
  await getSync(phoneA).acceptAccountChange();
  await waitForSync();
  expect(await cloud.listRecords('other')).toHaveLength(2);
});

test('remembers a declined account across a restart, and asks about a third', async () => {
  const { phoneA, cloud, waitForSync, switchAccount } =
    await launchSyncedPhones();
  await switchAccount('other');
  await getSync(phoneA).declineAccountChange();
  await phoneA.restartApp();
  await waitForSync();
  expect(getSync(phoneA).status).toEqual({
    state: 'notSyncing',
    reason: 'accountDeclined',
  });
  expect(await cloud.listRecords('other')).toEqual([]);
  await switchAccount('third');
  expect(getSync(phoneA).status).toEqual({ state: 'accountChanged' });
});

test.each([
  ['pull', 50],
  ['push', 250],
])(
  'exchanges nothing with an account that is signed in during a %s',
  async (_, delayMs) => {
    const { phoneA, cloud, clock, switchAccount } = await launchSyncedPhones();
    const [{ payload }] = await cloud.listRecords(DEFAULT_ACCOUNT_ID);
    await cloud.writeRecord('other', 'dayNote:2020-01-01', payload);
    phoneA.faults.latencyMs = 100;
    await getNotes(phoneA).saveNote(NEXT_DAY, 'new');
    getSync(phoneA).requestSync();
    await clock.advanceTime(delayMs);
    await switchAccount('other');
    expect(await cloud.listRecords('other')).toHaveLength(1);
    expect(getNotes(phoneA).dayNotes.size).toBe(2);
    expect(getSync(phoneA).status).toEqual({ state: 'accountChanged' });
  }
);
