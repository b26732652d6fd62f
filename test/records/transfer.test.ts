import {
  createPhoto,
  DAY,
  exportFile,
  getNotes,
  getPlaces,
  getSettings,
  HOME,
  importFile,
  launchPhones,
  NEXT_DAY,
  readNoteText,
} from './support';

async function createExport() {
  const phones = await launchPhones(
    { photos: [createPhoto('a1')], isOnline: false },
    { photos: [createPhoto('b1')], isOnline: false }
  );
  const { phoneA, waitForSync } = phones;
  await getNotes(phoneA).saveNote(DAY, '"ラーメン" 🍜\n</script>');
  await getNotes(phoneA).saveNote(NEXT_DAY, 'temple');
  await getNotes(phoneA).saveNote(
    { type: 'photo', photo: phoneA.photos[0] },
    'gate'
  );
  await getPlaces(phoneA).addSkipPlace(HOME);
  await getSettings(phoneA).updatePreferences({ themeColor: 'blue' });
  await waitForSync();
  return { ...phones, ...(await exportFile(phoneA)) };
}

test('imports the notes and places of an export saved with a BOM and CRLF, once', async () => {
  const { phoneA, phoneB, fileName, text, waitForSync } = await createExport();
  expect(fileName).toMatch(/^tabiobi-2026-05-1[01]\.json$/);
  expect(
    await importFile(phoneB, `\uFEFF${text.replaceAll('\n', '\r\n')}`)
  ).toEqual({
    outcome: 'imported',
    noteCount: 3,
    placeCount: 1,
  });
  await waitForSync();
  expect(getNotes(phoneB).dayNotes).toEqual(getNotes(phoneA).dayNotes);
  expect(getNotes(phoneB).photoNotes.get('b1').text).toBe('gate');
  expect(getPlaces(phoneB).skipPlaces).toEqual(getPlaces(phoneA).skipPlaces);
  expect(await importFile(phoneB, text)).toMatchObject({
    noteCount: 0,
    placeCount: 0,
  });
});

test('keeps edits that are later than the export', async () => {
  const { phoneA, text } = await createExport();
  const [{ id }] = getPlaces(phoneA).skipPlaces;
  await getNotes(phoneA).saveNote(DAY, 'edited');
  await getPlaces(phoneA).updateSkipPlace(id, { ...HOME, radiusM: 300 });
  await importFile(phoneA, text);
  expect(readNoteText(phoneA, DAY)).toBe('edited');
  expect(getPlaces(phoneA).skipPlaces).toMatchObject([{ radiusM: 300 }]);
});

test('restores deleted notes and places on both phones', async () => {
  const { phoneA, phoneB, text, connectPhones, waitForSync } =
    await createExport();
  const { skipPlaces } = getPlaces(phoneA);
  await getNotes(phoneA).saveNote(NEXT_DAY, '');
  await getNotes(phoneA).saveNote(
    { type: 'photo', photo: phoneA.photos[0] },
    ''
  );
  await getPlaces(phoneA).deleteSkipPlace(skipPlaces[0].id);
  await connectPhones();
  expect(await importFile(phoneB, text)).toMatchObject({
    noteCount: 2,
    placeCount: 1,
  });
  await waitForSync();
  for (const phone of [phoneA, phoneB]) {
    expect(readNoteText(phone, NEXT_DAY)).toBe('temple');
    expect(readNoteText(phone, { type: 'photo', photo: phone.photos[0] })).toBe(
      'gate'
    );
    expect(getPlaces(phone).skipPlaces).toEqual(skipPlaces);
  }
});

test('a restored note loses to an offline edit made after its deletion', async () => {
  const { phoneA, phoneB, text, connectPhones, waitForSync } =
    await createExport();
  await getNotes(phoneA).saveNote(DAY, '');
  await waitForSync();
  await getNotes(phoneB).saveNote(DAY, 'rewritten');
  await waitForSync();
  await importFile(phoneA, text);
  await connectPhones();
  expect(readNoteText(phoneB, DAY)).toBe('rewritten');
});

test('syncs imported notes to the other phone', async () => {
  const { text } = await createExport();
  const { phoneA, phoneB, waitForSync } = await launchPhones();
  await importFile(phoneB, text);
  await waitForSync();
  expect(readNoteText(phoneA, NEXT_DAY)).toBe('temple');
});

test.each(
  [
    ['damaged', 'is truncated', (text) => text.slice(0, -40)],
    ['damaged', 'is empty', () => ''],
    [
      'damaged',
      'has an invalid last record',
      (text) => text.replace('"radiusM": 5000', '"radiusM": -1'),
    ],
    [
      'damaged',
      'has an impossible date',
      (text) => text.replace('2026-05-04', '2026-02-30'),
    ],
    [
      'damaged',
      'has an overlong note',
      (text) => text.replace('temple', 'a'.repeat(201)),
    ],
    [
      'damaged',
      'has the largest safe timestamp',
      (text) => text.replace(/("updatedAtMs": )\d+/, '$19007199254740991'),
    ],
    [
      'damaged',
      'cannot be decoded',
      (text) => text,
      { readText: () => Promise.reject(new Error('encoding')) },
    ],
    ['foreign', 'is other JSON', () => '{"formatVersion": 1, "records": []}'],
    ['foreign', 'is JSON null', () => 'null'],
    ['foreign', 'is not JSON', () => '%PDF-1.7'],
    [
      'newer',
      'has format version 2',
      (text) => text.replace('"formatVersion": 1', '"formatVersion": 2'),
    ],
    [
      'oversized',
      'exceeds 30 MB',
      (text) => text,
      { byteCount: 30_000_001, readText: undefined },
    ],
  ].map(([outcome, condition, editText, fileFields]) => ({
    outcome,
    condition,
    editText,
    fileFields,
  }))
)(
  'reports $outcome and changes nothing when the file $condition',
  async ({ outcome, editText, fileFields }) => {
    const { phoneB, text } = await createExport();
    const entriesBefore = new Map(phoneB.storedEntries);
    expect(await importFile(phoneB, editText(text), fileFields)).toEqual({
      outcome,
    });
    expect(phoneB.storedEntries).toEqual(entriesBefore);
  }
);

test('rolls back the import when one of its writes fails', async () => {
  const { phoneB, text } = await createExport();
  phoneB.faults.clockSkewMs = -60_000;
  await getNotes(phoneB).saveNote(DAY, 'older');
  const entriesBefore = new Map(phoneB.storedEntries);
  phoneB.faults.writeCountUntilFailure = 2;
  await expect(importFile(phoneB, text)).rejects.toThrow();
  expect(phoneB.storedEntries).toEqual(entriesBefore);
  expect(readNoteText(phoneB, DAY)).toBe('older');
});
