import { skipPlaceFieldsSchema } from '@/entities/skip-place/index.domain';

import { getPlaces, HOME, launchPhones } from './support';

const listLabels = (phone) =>
  getPlaces(phone).skipPlaces.map(({ label }) => label);

test.each([
  [{ radiusM: 100, validFrom: '2024-02-29', validTo: '2024-02-29' }, []],
  [{ radiusM: 100_000 }, []],
  [{ radiusM: 99 }, ['radiusM radiusOutOfRange']],
  [{ radiusM: 100_001 }, ['radiusM radiusOutOfRange']],
  [{ lat: 91 }, ['lat locationInvalid']],
  [{ label: 'a'.repeat(101) }, ['label labelTooLong']],
  [{ type: 'region', regionCode: '' }, ['regionCode regionRequired']],
  [
    { validFrom: '2025-02-29', validTo: '2024-01-01' },
    ['validFrom dateInvalid'],
  ],
  [
    { radiusM: NaN, validFrom: '2025-01-02', validTo: '2025-01-01' },
    ['radiusM radiusOutOfRange', 'validTo dateRangeReversed'],
  ],
])('validates %j with the issues %j', (fields, expected) => {
  const issues =
    skipPlaceFieldsSchema.safeParse({ ...HOME, ...fields }).error?.issues ?? [];
  expect(issues.map(({ path, message }) => `${path} ${message}`)).toEqual(
    expected
  );
});

test('rejects invalid fields and stores nothing', async () => {
  const { phoneA } = await launchPhones();
  await expect(
    getPlaces(phoneA).addSkipPlace({ ...HOME, radiusM: 0 })
  ).rejects.toThrow('Invalid');
  expect(listLabels(phoneA)).toEqual([]);
});

test('restores a deleted place at its index on both phones', async () => {
  const { phoneA, phoneB, waitForSync } = await launchPhones();
  await getPlaces(phoneA).addSkipPlace(HOME);
  await getPlaces(phoneA).addSkipPlace({ ...HOME, label: 'Work' });
  const { skipPlaces, deleteSkipPlace, restoreSkipPlace } = getPlaces(phoneA);
  await deleteSkipPlace(skipPlaces[0].id);
  await waitForSync();
  expect(listLabels(phoneB)).toEqual(['Work']);
  await restoreSkipPlace(skipPlaces[0]);
  await waitForSync();
  expect(getPlaces(phoneB).skipPlaces).toEqual(skipPlaces);
});

test('keeps neither the label nor the exact coordinates of a deleted place', async () => {
  const { phoneA } = await launchPhones();
  await getPlaces(phoneA).addSkipPlace(HOME);
  await getPlaces(phoneA).deleteSkipPlace(getPlaces(phoneA).skipPlaces[0].id);
  expect([...phoneA.storedEntries.values()].join()).not.toMatch(/Home|35\.681/);
});

describe.each([
  [true, 'key-a'],
  [true, 'key-b'],
  [false, 'key-a'],
  [false, 'key-b'],
])(
  'onboarding on a second phone with isOnline=%s and suggestionKey=%s',
  (isOnline, suggestionKey) => {
    const suggestHome = (phone) =>
      getPlaces(phone).addSuggestedSkipPlace(HOME, 'key-a');
    const addHome = (phone) =>
      getPlaces(phone).addSkipPlace({ ...HOME, radiusM: 500 });
    const moveHome = (phone) =>
      getPlaces(phone).updateSkipPlace(getPlaces(phone).skipPlaces[0].id, {
        ...HOME,
        label: 'Moved',
        lat: 36,
      });
    const deleteHome = (phone) =>
      getPlaces(phone).deleteSkipPlace(getPlaces(phone).skipPlaces[0].id);

    test.each([
      ['does not duplicate a suggested place', [suggestHome], ['Home']],
      ['does not duplicate a manually added place', [addHome], ['Home']],
      [
        'does not overwrite an edited place',
        [suggestHome, moveHome],
        ['Moved'],
      ],
      ['does not revive a deleted place', [suggestHome, deleteHome], []],
    ])('%s', async (_, actions, expected) => {
      const { phoneA, phoneB, waitForSync, connectPhones } = await launchPhones(
        {},
        { isOnline }
      );
      for (const action of actions) await action(phoneA);
      await waitForSync();
      const { addSuggestedSkipPlace } = getPlaces(phoneB);
      await addSuggestedSkipPlace(
        { ...HOME, label: 'Tokyo', lat: 35.685, radiusM: 6000 },
        suggestionKey
      );
      await addSuggestedSkipPlace(
        { ...HOME, label: 'Yokohama', lat: 35.45 },
        'key-work'
      );
      await connectPhones();
      expect(listLabels(phoneA)).toEqual([...expected, 'Yokohama']);
      expect(listLabels(phoneB)).toEqual([...expected, 'Yokohama']);

      for (const { id } of getPlaces(phoneB).skipPlaces)
        await getPlaces(phoneB).deleteSkipPlace(id);
      await waitForSync();
      expect(listLabels(phoneA)).toEqual([]);
    });
  }
);

test('keeps a suggested place when the user later adds another beside it', async () => {
  const { phoneA, phoneB, waitForSync } = await launchPhones();
  phoneB.faults.clockSkewMs = -60_000;
  await getPlaces(phoneA).addSuggestedSkipPlace(HOME, 'key');
  await waitForSync();
  await getPlaces(phoneB).addSkipPlace({ ...HOME, label: 'Gym', radiusM: 200 });
  expect(listLabels(phoneB)).toEqual(['Home', 'Gym']);
});

test('adds a suggestion once when the same phone accepts it twice, and again after deleting it', async () => {
  const { phoneA } = await launchPhones();
  const { addSuggestedSkipPlace, deleteSkipPlace } = getPlaces(phoneA);
  await Promise.all([
    addSuggestedSkipPlace(HOME, 'key'),
    addSuggestedSkipPlace(HOME, 'key'),
  ]);
  expect(listLabels(phoneA)).toEqual(['Home']);
  await deleteSkipPlace(getPlaces(phoneA).skipPlaces[0].id);
  await addSuggestedSkipPlace(HOME, 'key');
  expect(listLabels(phoneA)).toEqual(['Home']);
});
