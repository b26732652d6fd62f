import { DEFAULT_ACCOUNT_ID, getSettings, launchPhones } from './support';

const TOKYO = { homeCountry: 'JP', homeRegion: 'JP-13' };
const OREGON = { homeCountry: 'US', homeRegion: 'US-OR' };

test('uploads no record when a phone keeps or rewrites the defaults', async () => {
  const { phoneA, cloud, waitForSync } = await launchPhones();
  await getSettings(phoneA).updatePreferences(getSettings(phoneA).preferences);
  await waitForSync();
  expect(await cloud.listRecords(DEFAULT_ACCOUNT_ID)).toEqual([]);
});

test('keeps both changes when two phones change different settings', async () => {
  const { phoneA, phoneB, waitForSync } = await launchPhones();
  await getSettings(phoneA).updatePreferences({
    themeColor: 'blue',
    photosSwitch: false,
  });
  await getSettings(phoneB).updatePreferences({ language: 'ja' });
  await waitForSync();
  for (const phone of [phoneA, phoneB]) {
    expect(getSettings(phone).preferences).toMatchObject({
      themeColor: 'blue',
      photosSwitch: false,
      language: 'ja',
    });
  }
});

test.each([
  ['updatePreferences', 'applySuggestedHome', TOKYO],
  ['applySuggestedHome', 'applySuggestedHome', TOKYO],
  ['applySuggestedHome', 'updatePreferences', OREGON],
  ['updatePreferences', 'updatePreferences', OREGON],
])(
  'merges %s and a later offline %s to %j',
  async (firstAction, secondAction, expected) => {
    const { phoneA, phoneB, waitForSync, connectPhones } = await launchPhones(
      {},
      { isOnline: false }
    );
    await getSettings(phoneA)[firstAction](TOKYO);
    await waitForSync();
    await getSettings(phoneB)[secondAction](OREGON);
    await connectPhones();
    expect(getSettings(phoneA).preferences).toMatchObject(expected);
    expect(getSettings(phoneB).preferences).toMatchObject(expected);
  }
);

test('replaces an uploaded suggestion when the same phone accepts another', async () => {
  const { phoneA, phoneB, waitForSync } = await launchPhones();
  for (const home of [TOKYO, OREGON]) {
    await getSettings(phoneA).applySuggestedHome(home);
    await waitForSync();
  }
  await getSettings(phoneB).applySuggestedHome(TOKYO);
  expect(getSettings(phoneB).preferences).toMatchObject(OREGON);
});

test('clears the home region when only the country changes', async () => {
  const { phoneA } = await launchPhones();
  await getSettings(phoneA).updatePreferences(TOKYO);
  await getSettings(phoneA).updatePreferences({ homeCountry: 'US' });
  expect(getSettings(phoneA).preferences).toMatchObject({
    homeCountry: 'US',
    homeRegion: null,
  });
});
