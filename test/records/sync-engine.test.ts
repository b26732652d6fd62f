import { addDays, HOUR_MS, MINUTE_MS } from '@/shared/lib/date';
import { SyncError } from '@/shared/ports';

import { simulateSync } from '../../dev/sync/simulation/simulate-sync';
import {
  DAY,
  DEFAULT_ACCOUNT_ID,
  getNotes,
  getSync,
  launchPhones,
  NEXT_DAY,
  readNoteText,
} from './support';

async function saveDayNotes(phone, noteCount) {
  for (let index = 0; index < noteCount; index++) {
    await getNotes(phone).saveNote(
      { type: 'day', localDate: addDays(DAY.localDate, index) },
      `Day ${index}`
    );
  }
}

test('three phones converge and lose no saved text under random edits and faults', async () => {
  const { replacedTextCount } = await simulateSync(100, 1);
  expect(replacedTextCount).toBeGreaterThan(0);
});

test('reports syncing after an edit, and synced once the other phone has the note', async () => {
  const { phoneA, phoneB, clock, waitForSync } = await launchPhones();
  const editTimeMs = clock.getNowMs();
  await getNotes(phoneA).saveNote(DAY, 'ramen');
  expect(getSync(phoneA).status).toEqual({ state: 'syncing' });
  await waitForSync();
  expect(readNoteText(phoneB, DAY)).toBe('ramen');
  expect(getSync(phoneA).status.syncedAtMs).toBeGreaterThan(editTimeMs);
});

test('keeps the queue across a restart and delivers every page on reconnect', async () => {
  const { phoneA, phoneB, waitForSync, connectPhones } = await launchPhones(
    { isOnline: false },
    { isOnline: false }
  );
  await saveDayNotes(phoneA, 230);
  await phoneA.restartApp();
  await waitForSync();
  expect(getSync(phoneA).status).toEqual({ state: 'waitingForNetwork' });
  await connectPhones();
  expect(getNotes(phoneB).dayNotes.size).toBe(230);
});

test('flushes at once on a move to the background, then sends nothing until the foreground', async () => {
  const { phoneA, phoneB, clock, waitForSync } = await launchPhones();
  await getNotes(phoneA).saveNote(DAY, 'ramen');
  phoneA.device.setForeground(false);
  await clock.advanceTime(0);
  expect(readNoteText(phoneB, DAY)).toBe('ramen');
  const pullRecords = jest.spyOn(phoneA.syncStore, 'pullRecords');
  await clock.advanceTime(HOUR_MS);
  expect(pullRecords).not.toHaveBeenCalled();
  phoneA.device.setForeground(true);
  await waitForSync();
  expect(pullRecords).toHaveBeenCalledTimes(1);
});

test('polls every two minutes without writing or pushing, until it is stopped', async () => {
  const { phoneA, clock, waitForSync } = await launchPhones();
  await getNotes(phoneA).saveNote(DAY, 'ramen');
  await waitForSync();
  const pullRecords = jest.spyOn(phoneA.syncStore, 'pullRecords');
  const pushRecord = jest.spyOn(phoneA.syncStore, 'pushRecord');
  const writeEntry = jest.spyOn(phoneA.storedEntries, 'set');
  await clock.advanceTime(10 * MINUTE_MS);
  phoneA.stopSync();
  await clock.advanceTime(HOUR_MS);
  expect(
    [pullRecords, pushRecord, writeEntry].map(({ mock }) => mock.calls.length)
  ).toEqual([5, 0, 0]);
});

test('doubles the retry delay up to five minutes while requests fail', async () => {
  const { phoneA, clock } = await launchPhones();
  const times = [];
  jest.spyOn(phoneA.syncStore, 'pullRecords').mockImplementation(async () => {
    times.push(clock.getNowMs() / 1000);
    throw new SyncError('failed');
  });
  getSync(phoneA).requestSync();
  await clock.advanceTime(20 * MINUTE_MS);
  expect(times.slice(1).map((time, index) => time - times[index])).toEqual([
    2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
  ]);
  expect(getSync(phoneA).status).toEqual({ state: 'retrying' });
});

test('defers even an edit until retryAfterMs has passed when rate limited', async () => {
  const { phoneA, phoneB, clock, waitForSync } = await launchPhones();
  phoneA.syncStore.setConditions({ retryAfterMs: 30_000 });
  getSync(phoneA).requestSync();
  await waitForSync();
  phoneA.syncStore.setConditions({ retryAfterMs: null });
  await getNotes(phoneA).saveNote(DAY, 'ramen');
  await clock.advanceTime(28_000);
  expect(readNoteText(phoneB, DAY)).toBeUndefined();
  await waitForSync();
  expect(readNoteText(phoneB, DAY)).toBe('ramen');
});

test('still receives while the quota is exceeded, and uploads once it is not', async () => {
  const { phoneA, phoneB, clock, waitForSync } = await launchPhones();
  phoneA.syncStore.setConditions({ isQuotaExceeded: true });
  await getNotes(phoneA).saveNote(DAY, 'from a');
  await waitForSync();
  await getNotes(phoneB).saveNote(NEXT_DAY, 'from b');
  await waitForSync();
  expect(getSync(phoneA).status).toEqual({ state: 'quotaExceeded' });
  expect(readNoteText(phoneA, NEXT_DAY)).toBe('from b');
  phoneA.syncStore.setConditions({ isQuotaExceeded: false });
  await clock.advanceTime(MINUTE_MS);
  expect(readNoteText(phoneB, DAY)).toBe('from a');
});

test('uploads the other records when the server rejects one', async () => {
  const { phoneA, phoneB, waitForSync } = await launchPhones();
  const { pushRecord } = phoneA.syncStore;
  phoneA.syncStore.pushRecord = (record) =>
    record.recordId.endsWith(DAY.localDate)
      ? Promise.reject(new SyncError('failed'))
      : pushRecord(record);
  await saveDayNotes(phoneA, 150);
  await waitForSync();
  expect(getNotes(phoneB).dayNotes.size).toBe(149);
});

test.each([
  ['while the app runs', false],
  ['between launches', true],
])(
  'uploads every record again when the zone is deleted %s',
  async (_, isRestarted) => {
    const { phoneA, cloud, waitForSync } = await launchPhones(
      {},
      { isOnline: false }
    );
    await getNotes(phoneA).saveNote(DAY, 'ramen');
    await waitForSync();
    if (isRestarted) phoneA.stopSync();
    await cloud.deleteZone(DEFAULT_ACCOUNT_ID);
    if (isRestarted) {
      await expect(phoneA.syncStore.pullRecords(null)).rejects.toMatchObject({
        code: 'zoneDeleted',
      });
      await phoneA.restartApp();
    }
    await waitForSync();
    expect(await cloud.listRecords(DEFAULT_ACCOUNT_ID)).toHaveLength(1);
  }
);
