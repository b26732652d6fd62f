import {
  createPhoto,
  getNotes,
  launchPhones,
  listReplacedTexts,
} from './support';

const { takenAtMs } = createPhoto('any');

const savePhotoNote = (phone, photoIndex, text) =>
  getNotes(phone).saveNote(
    { type: 'photo', photo: phone.photos[photoIndex] },
    text
  );

const readTexts = (phone) =>
  Object.fromEntries(
    [...getNotes(phone).photoNotes].map(([assetId, { text }]) => [
      assetId,
      text,
    ])
  );

async function replaceLibrary(phone, photos) {
  phone.photos.splice(0, Infinity, ...photos);
  await phone.restartApp();
}

test.each([
  [
    'the cloud ID is equal and the time differs',
    { cloudId: 'A/b+c:001' },
    { cloudId: 'A/b+c:001', takenAtMs: 5 },
  ],
  ['only the first phone has a cloud ID', { cloudId: 'cloud' }, {}],
  ['only the second phone has a cloud ID', {}, { cloudId: 'cloud' }],
  [
    'the copy has rounded time and coordinates',
    {},
    { takenAtMs: takenAtMs - 250, lat: 35.01165 },
  ],
])(
  'finds the photo under another assetId when %s',
  async (_, fieldsA, fieldsB) => {
    const { phoneA, phoneB, waitForSync } = await launchPhones(
      { photos: [createPhoto('a1', fieldsA)] },
      {
        photos: [
          createPhoto('b0', { lat: 48, takenAtMs: 9 }),
          createPhoto('b1', fieldsB),
        ],
      }
    );
    await savePhotoNote(phoneA, 0, 'ramen stall');
    await waitForSync();
    expect(readTexts(phoneB)).toEqual({ b1: 'ramen stall' });

    await savePhotoNote(phoneB, 1, 'udon stall');
    await waitForSync();
    await phoneA.restartApp();
    expect(readTexts(phoneA)).toEqual({ a1: 'udon stall' });
    expect(listReplacedTexts(phoneA)).toEqual([]);
  }
);

test('keeps the later text and offers the earlier when two phones key one photo differently', async () => {
  const { phoneA, phoneB, waitForSync, connectPhones } = await launchPhones(
    { photos: [createPhoto('a1', { cloudId: 'cloud' })] },
    { photos: [createPhoto('b1')], isOnline: false }
  );
  await savePhotoNote(phoneA, 0, 'earlier');
  await waitForSync();
  await savePhotoNote(phoneB, 0, 'later');
  await connectPhones();
  expect([readTexts(phoneA), readTexts(phoneB)]).toEqual([
    { a1: 'later' },
    { b1: 'later' },
  ]);

  // The first write fails, and a crash prevents any rollback.
  Object.assign(phoneA.faults, {
    writeCountUntilFailure: 0,
    writeCountUntilCrash: 2,
  });
  const { replacedNotes, restoreReplacedNote } = getNotes(phoneA);
  await expect(restoreReplacedNote(replacedNotes[0].id)).rejects.toThrow();
  await phoneA.restartApp();
  expect(listReplacedTexts(phoneA)).toEqual(['earlier']);

  await getNotes(phoneA).restoreReplacedNote(
    getNotes(phoneA).replacedNotes[0].id
  );
  await waitForSync();
  expect(readTexts(phoneB)).toEqual({ b1: 'earlier' });
  expect([phoneA, phoneB].flatMap(listReplacedTexts)).toEqual([]);
});

describe('a burst with equal time and location', () => {
  const createBurst = (prefix, cloudIds = [undefined, undefined, undefined]) =>
    cloudIds.map((cloudId, index) =>
      createPhoto(`${prefix}${index}`, { cloudId })
    );

  test.each([
    [
      'cloud ID',
      ['x', 'y', 'z'],
      ['z', 'x', 'y'],
      { b2: 'second', b0: 'third' },
    ],
    [
      'assetId order without cloud IDs',
      undefined,
      undefined,
      { b1: 'second', b2: 'third' },
    ],
  ])('matches each note by %s', async (_, cloudIdsA, cloudIdsB, expected) => {
    const { phoneA, phoneB, waitForSync } = await launchPhones(
      { photos: createBurst('a', cloudIdsA) },
      { photos: createBurst('b', cloudIdsB) }
    );
    await savePhotoNote(phoneA, 2, 'third');
    await savePhotoNote(phoneA, 1, 'second');
    await waitForSync();
    await phoneA.restartApp();
    expect(readTexts(phoneA)).toEqual({ a1: 'second', a2: 'third' });
    expect(readTexts(phoneB)).toEqual(expected);
  });

  test('does not move a note to another member when its photo is deleted', async () => {
    const { phoneA } = await launchPhones({ photos: createBurst('a') });
    await savePhotoNote(phoneA, 0, 'first');
    await savePhotoNote(phoneA, 1, 'second');
    await replaceLibrary(phoneA, [phoneA.photos[1]]);
    expect(readTexts(phoneA)).toEqual({ a1: 'second' });
    expect(getNotes(phoneA).unmatchedPhotoNotes).toMatchObject([
      { text: 'first' },
    ]);
  });

  test('keeps both notes when each phone has a different member with its own cloud ID', async () => {
    const { phoneA, phoneB, connectPhones } = await launchPhones(
      { photos: createBurst('a', ['x']), isOnline: false },
      { photos: createBurst('b', ['y']) }
    );
    await savePhotoNote(phoneA, 0, 'first');
    await savePhotoNote(phoneB, 0, 'second');
    await connectPhones();
    expect([readTexts(phoneA), readTexts(phoneB)]).toEqual([
      { a0: 'first' },
      { b0: 'second' },
    ]);
    await replaceLibrary(phoneA, createBurst('a', ['x', 'y']));
    expect(readTexts(phoneA)).toEqual({ a0: 'first', a1: 'second' });
  });
});

test.each([
  [
    'a restore gives its assetId to another photo',
    [createPhoto('1', { takenAtMs: 5 }), createPhoto('2')],
    '2',
  ],
  ['its time is adjusted', [createPhoto('1', { takenAtMs: 5 })], '1'],
  ['its location is adjusted', [createPhoto('1', { lat: 48 })], '1'],
])(
  'follows a photo without a cloud ID when %s',
  async (_, photos, expectedAssetId) => {
    const { phoneA } = await launchPhones({ photos: [createPhoto('1')] });
    await savePhotoNote(phoneA, 0, 'ramen');
    await replaceLibrary(phoneA, photos);
    expect(readTexts(phoneA)).toEqual({ [expectedAssetId]: 'ramen' });
  }
);

test('keeps the note with its date while the photo is hidden, and matches it again afterward', async () => {
  const photo = createPhoto('a1', { cloudId: 'cloud' });
  const { phoneA } = await launchPhones({ photos: [photo] });
  await savePhotoNote(phoneA, 0, 'ramen');
  await replaceLibrary(phoneA, [
    { ...photo, isHidden: true },
    createPhoto('duplicate'),
  ]);
  expect(readTexts(phoneA)).toEqual({});
  expect(getNotes(phoneA).unmatchedPhotoNotes).toMatchObject([
    { text: 'ramen', localDate: '2026-05-03' },
  ]);
  await replaceLibrary(phoneA, [photo]);
  expect(readTexts(phoneA)).toEqual({ a1: 'ramen' });
});

test('saves and matches notes when the library rejects cloud ID requests', async () => {
  const { phoneA } = await launchPhones({
    photos: [createPhoto('a1', { cloudId: 'cloud' })],
  });
  await savePhotoNote(phoneA, 0, 'first');
  for (const method of ['getCloudIds', 'resolveCloudIds']) {
    jest
      .spyOn(phoneA.photoSource, method)
      .mockRejectedValue(new Error('denied'));
  }
  await savePhotoNote(phoneA, 0, 'second');
  await phoneA.restartApp();
  expect(readTexts(phoneA)).toEqual({ a1: 'second' });
  expect(listReplacedTexts(phoneA)).toEqual([]);
});

test('applies a save and a deletion in call order when neither is awaited', async () => {
  const { phoneA } = await launchPhones({ photos: [createPhoto('a1')] });
  await Promise.all([
    savePhotoNote(phoneA, 0, 'ramen'),
    savePhotoNote(phoneA, 0, ''),
  ]);
  expect(readTexts(phoneA)).toEqual({});
});

test('keeps the displayed text when a crash interrupts the deletion of two records for one photo', async () => {
  const { phoneA, phoneB, waitForSync } = await launchPhones(
    { photos: [createPhoto('a1')] },
    { photos: [createPhoto('b1')] }
  );
  await savePhotoNote(phoneA, 0, 'earlier');
  phoneB.setOnline(false);
  await waitForSync();
  phoneA.setOnline(false);
  await savePhotoNote(phoneB, 0, 'later');
  phoneB.setOnline(true);
  await waitForSync();

  phoneB.faults.writeCountUntilCrash = 1;
  await expect(savePhotoNote(phoneB, 0, '')).rejects.toThrow();
  await phoneB.restartApp();
  expect(readTexts(phoneB)).toEqual({ b1: 'later' });
});
