import exportFixture from '../fixtures/format-v1/export.json';
import payloadFixture from '../fixtures/format-v1/payloads.json';
import storageFixture from '../fixtures/format-v1/storage.json';
import {
  createPhoto,
  DAY,
  DEFAULT_ACCOUNT_ID,
  getNotes,
  getPlaces,
  getSettings,
  getSync,
  HOME,
  importFile,
  launchPhones,
  listReplacedTexts,
  NEXT_DAY,
  readNoteText,
} from './support';

const serializeValues = (fixture) =>
  Object.entries(fixture).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);

describe('version 1', () => {
  const photos = [createPhoto('restored-1')];
  const expectedPreferences = {
    homeCountry: 'JP',
    homeRegion: 'JP-13',
    themeColor: 'blue',
    language: 'ja',
    photosSwitch: false,
    calendarMode: 'vertical',
  };

  function expectFixtureRecords(phone) {
    expect([...getNotes(phone).dayNotes.values()]).toMatchObject([
      { localDate: '2026-05-03', text: '伏見稲荷 ⛩️' },
    ]);
    expect(getNotes(phone).photoNotes.get('restored-1').text).toBe(
      'ramen stall'
    );
    expect(getPlaces(phone).skipPlaces).toMatchObject([
      HOME,
      { type: 'region', regionCode: 'JP-27', validTo: '2019-03-31' },
    ]);
  }

  test('opens the stored entries', async () => {
    const { phoneA } = await launchPhones({
      photos,
      isOnline: false,
      storedEntries: new Map(serializeValues(storageFixture)),
    });
    expectFixtureRecords(phoneA);
    expect(getSettings(phoneA).preferences).toEqual(expectedPreferences);
    expect(listReplacedTexts(phoneA)).toEqual(['Fushimi Inari']);
  });

  test('opens the synced payloads', async () => {
    const { phoneA, cloud, waitForSync } = await launchPhones({ photos });
    for (const [recordId, payload] of serializeValues(payloadFixture)) {
      await cloud.writeRecord(DEFAULT_ACCOUNT_ID, recordId, payload);
    }
    await waitForSync();
    await getNotes(phoneA).resolvePhotoNotes(phoneA.photoSource);
    expectFixtureRecords(phoneA);
    expect(getSettings(phoneA).preferences).toEqual(expectedPreferences);
  });

  test('opens the export file', async () => {
    const { phoneA } = await launchPhones({ photos });
    await importFile(phoneA, JSON.stringify(exportFixture));
    await getNotes(phoneA).resolvePhotoNotes(phoneA.photoSource);
    expectFixtureRecords(phoneA);
  });
});

const RECORD_ID = 'dayNote:2026-05-03';
const PAYLOAD = JSON.stringify(payloadFixture[RECORD_ID]);

describe.each([
  ['is truncated', (text) => text.slice(0, -5)],
  [
    'has a newer format version',
    (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
  ],
  ['has an invalid value', (text) => text.replace('"text"', '"body"')],
  ['has no value', (text) => text.replace('"value"', '"data"')],
])('a record that %s', (_, corruptText) => {
  test('stays in storage, also after an edit of its note, and blocks no other', async () => {
    const storedEntries = new Map(serializeValues(storageFixture));
    const text = corruptText(storedEntries.get(`record:${RECORD_ID}`));
    storedEntries.set(`record:${RECORD_ID}`, text);
    const { phoneA } = await launchPhones({ storedEntries });
    expect(storedEntries.get(`record:${RECORD_ID}`)).toBe(text);
    expect(getPlaces(phoneA).skipPlaces).toHaveLength(2);
    await getNotes(phoneA).saveNote(DAY, 'new');
    expect(readNoteText(phoneA, DAY)).toBe('new');
    expect([...storedEntries.values()]).toContain(text);
  });

  test('stays on the server, also after an edit of its note, and blocks no other', async () => {
    const { phoneA, phoneB, cloud, waitForSync } = await launchPhones();
    const payload = corruptText(PAYLOAD);
    await cloud.writeRecord(DEFAULT_ACCOUNT_ID, RECORD_ID, payload);
    await getNotes(phoneA).saveNote(DAY, 'blocked');
    await getNotes(phoneA).saveNote(NEXT_DAY, 'delivered');
    await waitForSync();
    expect((await cloud.listRecords(DEFAULT_ACCOUNT_ID))[0].payload).toBe(
      payload
    );
    expect(readNoteText(phoneA, DAY)).toBe('blocked');
    expect(readNoteText(phoneB, NEXT_DAY)).toBe('delivered');
    expect(getSync(phoneA).status).toMatchObject({
      state: 'synced',
      blockedRecordCount: 1,
    });
  });
});

test('pulls from the start after an app update, to read records that were skipped', async () => {
  const { phoneA, waitForSync } = await launchPhones();
  const pullRecords = jest.spyOn(phoneA.syncStore, 'pullRecords');
  phoneA.device.appVersion = '99.0.0';
  for (let launchCount = 0; launchCount < 2; launchCount++) {
    await phoneA.restartApp();
    await waitForSync();
  }
  expect(pullRecords.mock.calls).toEqual([[null], [expect.any(String)]]);
});
