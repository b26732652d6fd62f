import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

import { fromEpochDay } from '@/shared/lib/date';

import { expect, test } from './support';

const KYOTO = { time: '2024-05-03T10:00+09:00', lat: 35.0116, lon: 135.7681 };

test('a phone-size window shows the app without the panel', async ({
  page,
}) => {
  await page.goto('/?onboarding=skip');

  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  await expect(page.getByLabel('Dev panel')).toBeHidden();
});

test('an invalid URL parameter is named', async ({ page, expectedErrors }) => {
  expectedErrors.push(/Invalid URL parameter/);

  await page.goto('/?library=huge');

  await expect(page.locator('body')).toContainText(/"sample".*library/);
});

test('library edits and the access level survive a reload, on their own device only', async ({
  page,
  context,
  openApp,
}) => {
  const assets = [KYOTO, KYOTO];
  const controls = await openApp({ assets, access: 'denied' });
  await controls.removeAssets(['asset-0']);
  await controls.setAccess('limited');

  await page.reload();
  const secondControls = await openApp({
    assets,
    device: 'b',
    page: await context.newPage(),
  });

  expect(await controls.getStatus()).toMatchObject({
    access: 'limited',
    assetCount: 1,
  });
  expect(await secondControls.getStatus()).toMatchObject({
    access: 'granted',
    assetCount: 2,
  });
});

test('storage holds 10,000 notes of the maximum length', async ({
  openApp,
}) => {
  const notes = Array.from({ length: 10_000 }, (_value, epochDay) => ({
    date: fromEpochDay(epochDay),
    text: 'あ'.repeat(200),
  }));

  const controls = await openApp({
    library: 'empty',
    notes,
    system: { accountId: null },
  });

  expect(await controls.listStorageEntries('record:dayNote')).toHaveLength(
    10_000
  );
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  const getApp = (page) => page.frameLocator('iframe');
  const getOption = (page, field, option) =>
    page.getByRole('radiogroup', { name: field }).getByLabel(option);

  test('the panel switches library, and adds and removes a photo', async ({
    page,
  }) => {
    await page.goto('/?onboarding=skip');
    const band = getApp(page).getByRole('button', { name: /Portugal/ });

    await getOption(page, 'Library', 'Empty').check();
    await expect(page.getByText('Items: 0')).toBeVisible();
    await page.getByLabel('Place of the new photo').selectOption('Lisbon');
    await page.getByRole('button', { name: 'Add photo' }).click();
    await expect(band.first()).toBeVisible();

    await page.getByRole('button', { name: 'Remove photo' }).click();
    await expect(band).toHaveCount(0);
  });

  test('system state survives a reload, and Reset returns to the first run', async ({
    page,
  }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Skip onboarding' }).click();
    await expect(
      getApp(page).getByRole('tab', { name: 'Calendar' })
    ).toBeVisible();
    await getOption(page, 'Network', 'Offline').check();
    await page.reload();
    await expect(getOption(page, 'Network', 'Offline')).toBeChecked();

    await page.getByRole('button', { name: 'Reset' }).click();

    await expect(getOption(page, 'Network', 'Online')).toBeChecked();
    await expect(getOption(page, 'Photo access', 'Not asked')).toBeChecked();
    expect(
      await page.evaluate(() =>
        window.devControls.listStorageEntries('record:')
      )
    ).toEqual([]);
  });

  test('a directory of photos becomes trips that survive a reload', async ({
    page,
  }, testInfo) => {
    const photoDirectory = testInfo.outputPath('photos');
    await mkdir(`${photoDirectory}/nested`, { recursive: true });
    await writeFile(`${photoDirectory}/damaged.jpg`, 'not an image');
    await writeFile(`${photoDirectory}/notes.txt`, 'not a photo');
    await sharp({
      create: { width: 400, height: 300, channels: 3, background: 'teal' },
    })
      .withExif({
        IFD2: { DateTimeOriginal: '2019:07:14 23:30:00' },
        IFD3: {
          GPSLatitudeRef: 'N',
          GPSLatitude: '64/1 8/1 0/1',
          GPSLongitudeRef: 'W',
          GPSLongitude: '21/1 54/1 0/1',
        },
      })
      .toFile(`${photoDirectory}/nested/IMG_1.JPG`);
    await page.goto('/?onboarding=skip');

    await page
      .getByLabel('Open your photo folder')
      .setInputFiles(photoDirectory);

    await expect(page.getByRole('status')).toHaveText(
      'Photos read: 1. Unreadable files: 1.'
    );
    await page.reload();
    await page.getByText('Items: 1', { exact: true }).waitFor();
    await expect(
      getApp(page)
        .getByRole('button', { name: /Iceland.*14/ })
        .first()
    ).toBeVisible();
  });
});
