import { expect, test } from './support';

const PHOTO = { time: '2024-05-03T10:00+02:00', lat: 48.8584, lon: 2.2945 };

function openSettings(page) {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

async function importFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import from a file' }).click();
  await (await fileChooser).setFiles(file);
}

test('the language and theme color apply at once and survive a restart', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: [PHOTO] });
  await openSettings(page);
  await page.getByRole('radio', { name: 'Blue' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(
    page.getByRole('heading', { name: '設定', exact: true })
  ).toBeVisible();

  await page.reload();
  await expect(
    page.getByRole('button', { name: /フランス/ }).first()
  ).toBeVisible();
  await expect(page.getByTestId('theme-background')).toHaveCSS(
    'background-image',
    /rgb\(224, 239, 255\)/
  );
});

test('Settings counts what is not shown, and a rescan reads the library again', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({
    assets: [
      PHOTO,
      { ...PHOTO, mediaSubtype: 'video' },
      { time: PHOTO.time },
      { time: PHOTO.time },
    ],
  });
  await openSettings(page);
  await expect(
    page.getByText('Photos without a location').locator('..')
  ).toHaveText(/2$/);
  await expect(page.getByText('Videos').locator('..')).toHaveText(/1$/);

  await page.getByRole('button', { name: 'Rescan library' }).click();
  await expect(page.getByText('Your library is up to date')).toBeVisible();
  expect((await controls.getReadCounts()).listAssets).toBe(8);
});

test('the sync status follows the network, the quota and the account', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({ library: 'empty' });
  await openSettings(page);
  await expect(page.getByText('Synced')).toBeVisible();

  await controls.setOnline(false);
  await page.getByRole('radio', { name: 'Green' }).click();
  await expect(page.getByText('Waiting for network')).toBeVisible();

  await controls.setQuotaExceeded(true);
  await controls.setOnline(true);
  await expect(page.getByText('iCloud full')).toBeVisible();

  await controls.setQuotaExceeded(false);
  await controls.setAccount(null);
  await expect(page.getByText('Not syncing')).toBeVisible();

  await controls.setAccount('other');
  await page.getByRole('button', { name: 'Don’t sync' }).click();
  await expect(page.getByText('You chose not to sync')).toBeVisible();
  await page.getByRole('button', { name: 'Sync with this account' }).click();
  await expect(page.getByText('Synced')).toBeVisible();
});

test('a backup moves notes to a phone without iCloud, and a foreign file is refused', async ({
  page,
  context,
  openApp,
}) => {
  const phone = { library: 'empty', places: [], system: { accountId: null } };
  await openApp({
    ...phone,
    notes: [{ date: '2024-05-03', text: '金閣寺 🍵' }],
  });
  await openSettings(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export notes and places' }).click();

  const secondPage = await context.newPage();
  await openApp({ ...phone, page: secondPage, device: 'b' });
  await openSettings(secondPage);
  await importFile(secondPage, {
    name: 'other.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"notes":[]}'),
  });
  await expect(
    secondPage.getByText('This isn’t a Tabiobi backup.')
  ).toBeVisible();
  await importFile(secondPage, await (await download).path());
  await expect(
    secondPage.getByText('Imported 1 note and 0 places')
  ).toBeVisible();

  await secondPage.getByRole('tab', { name: 'Search' }).click();
  await secondPage.getByRole('searchbox').fill('🍵');
  await expect(
    secondPage.getByRole('button', { name: /金閣寺/ })
  ).toBeVisible();
});
