import { expect, test } from './support';

const LIBRARY = {
  assets: [{ time: '2024-05-03T10:00+09:00', lat: 35.0394, lon: 135.7292 }],
  places: [],
};

async function openSkipPlaces(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Places to Skip/ }).click();
}

async function openEditor(page, typeName) {
  await openSkipPlaces(page);
  await page.getByRole('button', { name: 'Add a Place' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: typeName })
    .click();
}

async function expectKyotoTrip(page, isExpected) {
  await expect(
    page.getByRole('heading', { name: 'Places to Skip' })
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(
    isExpected
      ? page.getByRole('button', { name: /^Kyoto/ }).first()
      : page.getByText(/No trips yet/).first()
  ).toBeVisible();
}

test('a point around a city removes its trip without reading the library again', async ({
  page,
  openApp,
}) => {
  const controls = await openApp(LIBRARY);
  await openEditor(page, /^Point/);
  await page.getByRole('searchbox').fill('kyoto');
  await page
    .getByRole('button', { name: /^Kyoto/ })
    .first()
    .click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Kyoto'
  );
  await page.getByRole('textbox', { name: 'Radius in mi' }).fill('5');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: 'Kyoto Within 5 mi' })
  ).toBeVisible();
  await expectKyotoTrip(page, false);
  expect(await controls.getReadCounts()).toEqual({
    listAssets: 1,
    listAssetVersions: 0,
    getAssets: 0,
  });
});

test('a deleted region place can be restored, and its deletion brings the trip back', async ({
  page,
  openApp,
}) => {
  await openApp(LIBRARY);
  await openEditor(page, /^Region/);
  await page.getByRole('searchbox').fill('京都');
  await page.getByRole('radio', { name: /^Kyoto/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Delete Kyoto' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(
    page.getByRole('button', { name: 'Kyoto Whole region' })
  ).toBeVisible();
  await expectKyotoTrip(page, false);

  await openSkipPlaces(page);
  await page.getByRole('button', { name: 'Delete Kyoto' }).click();
  await expectKyotoTrip(page, true);
});

test('an invalid radius and date range get messages, and the rest of the form is kept', async ({
  page,
  openApp,
}) => {
  await openApp(LIBRARY);
  await openEditor(page, /^Point/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Old flat');
  await page.getByRole('textbox', { name: 'Radius in mi' }).fill('0');
  await page.getByRole('textbox', { name: 'From' }).fill('2024/4/1');
  await page.getByRole('textbox', { name: 'Until' }).fill('2024/3/31');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a radius from 0.1 to 62 mi.',
    'This can’t be before the start date.',
  ]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep Editing' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Old flat'
  );

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('No places yet')).toBeVisible();
});

test('a double tap deletes one place', async ({ page, openApp }) => {
  await openApp({ assets: LIBRARY.assets });
  await openSkipPlaces(page);
  const button = page.getByRole('button', { name: 'Delete Home' });
  const { x, y } = (await button.boundingBox())!;
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button.click();
  await expect(button).toHaveCount(0);
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: 'Places to Skip 1' })
  ).toBeVisible();
});

test('saving an unchanged form keeps an edit from another phone, and restores a place deleted there', async ({
  page,
  context,
  openApp,
}) => {
  const otherPage = await context.newPage();
  const clickButton = (target, name) =>
    target.getByRole('button', { name }).click();
  const controls = await openApp({ assets: LIBRARY.assets });
  const readStorage = async () => String(await controls.listStorageEntries(''));
  await openApp({ ...LIBRARY, page: otherPage, device: 'b' });
  for (const target of [page, otherPage]) {
    await openSkipPlaces(target);
    await clickButton(target, /^Work/);
  }
  await otherPage.getByRole('textbox', { name: 'Name' }).fill('Office');
  await clickButton(otherPage, 'Save');
  await expect.poll(readStorage).toContain('Office');
  await clickButton(page, 'Save');

  await clickButton(page, /^Office/);
  await clickButton(otherPage, 'Delete Office');
  await expect.poll(readStorage).toContain('"fields":null');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Office/ })).toBeVisible();
});

test('the focused field stays visible when the window shrinks as for a keyboard', async ({
  page,
  openApp,
}) => {
  await openApp(LIBRARY);
  await openEditor(page, /^Point/);
  const field = page.getByRole('textbox', { name: 'Until' });
  await field.click();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(field).toBeInViewport({ ratio: 1 });
});

test('a new point starts in the largest city when the home has no region', async ({
  page,
  openApp,
}) => {
  await openApp({
    ...LIBRARY,
    preferences: { homeCountry: 'US', homeRegion: null },
  });
  await openEditor(page, /^Point/);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    /^New York/
  );
});

test('tapping a photo on the map centers the place on it', async ({
  page,
  openApp,
}) => {
  await openApp({
    ...LIBRARY,
    preferences: { homeCountry: 'JP', homeRegion: 'JP-26' },
  });
  await openEditor(page, /^Point/);
  const radius = page.getByRole('textbox', { name: 'Radius in mi' });
  await radius.fill('4');
  await radius.press('Enter');
  await radius.fill('0.1');
  await page
    .getByRole('button', { name: 'Move the pin to this photo' })
    .click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expectKyotoTrip(page, false);
});
