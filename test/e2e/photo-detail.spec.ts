import { expect, test } from './support';
import {
  createDayAssets,
  dragMouse,
  getButton,
  getThumbnail,
  openDay,
  openTrip,
} from './support/timeline';

const getViewer = (page) =>
  page.getByRole('dialog', { name: 'Photo', exact: true });
const getImage = (page) => getViewer(page).getByRole('img', { name: /^Photo/ });
const pollImageBox = (page) => expect.poll(() => getImage(page).boundingBox());
const answerPrompt = (page, name) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();

async function openPhoto(page, assetIndex) {
  await openTrip(page);
  await getThumbnail(page, assetIndex).click();
  await expect(getViewer(page).getByRole('heading')).toBeVisible();
}

async function expectPhoto(page, assetIndex, label) {
  await expect(getImage(page)).toHaveAttribute(
    'data-testid',
    `photo-page-asset-${assetIndex}`
  );
  await expect(getImage(page)).toHaveAccessibleName(label);
  await pollImageBox(page).toMatchObject({ x: 0, y: 0, width: 390 });
}

test('Acceptance 7: a photo favorited in the viewer is a favorite in the system library', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({ assets: createDayAssets(7, 1) });
  await openPhoto(page, 0);
  await expect(getViewer(page).getByRole('heading')).toHaveText(
    'Paris, France'
  );
  await expect(page.getByText(/^May 7, 2024 · 11:00\sAM$/)).toBeVisible();

  const favorite = page.getByRole('switch', { name: 'Favorite' });
  for (const isFavorite of [true, false]) {
    await favorite.click();
    await expect(favorite).toBeChecked({ checked: isFavorite });
    expect(await controls.listAssets()).toMatchObject([{ isFavorite }]);
  }
});

test('swipes, zooms, pans, hides its controls and closes by gesture', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ assets: createDayAssets(7, 3) });
  await openPhoto(page, 0);
  for (let count = 0; count < 3; count++) await dragMouse(page, -260, 0);
  await expectPhoto(page, 2, 'Photo 3 of 3');
  await getButton(page, 'Previous photo').click();
  await expectPhoto(page, 1, 'Photo 2 of 3');

  await page.mouse.dblclick(195, 422);
  await pollImageBox(page).toMatchObject({ x: expect.closeTo(-367.7, 0) });
  await dragMouse(page, -200, 150);
  await expect
    .poll(async () => (await getImage(page).boundingBox()).x)
    .toBeLessThan(-500);
  await page.mouse.dblclick(195, 422);
  await expectPhoto(page, 1, 'Photo 2 of 3');

  const session = await context.newCDPSession(page);
  async function pinchThrough(radii) {
    for (const [index, radius] of radii.entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-radius, radius].map((x) => ({ x: 195 + x, y: 422 })),
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
  await pinchThrough([30, 45, 60, 90, 120, 150]);
  expect((await getImage(page).boundingBox()).width).toBeGreaterThan(600);
  await pinchThrough([180, 160, 140, 100, 60, 20]);
  await expectPhoto(page, 1, 'Photo 2 of 3');

  await page.mouse.click(195, 422);
  await expect(getButton(page, 'Close')).toBeHidden();
  await dragMouse(page, 0, 300);
  await expect(getViewer(page)).toBeHidden();
  await expect(page.getByRole('heading', { name: 'France' })).toBeVisible();
});

test('changes nothing when the system prompt is declined or the change fails', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({ assets: createDayAssets(7, 2) });
  const initialAssets = await controls.listAssets();
  await openPhoto(page, 0);
  for (const name of ['Hide', 'Delete']) {
    await getButton(page, name).click();
    await answerPrompt(page, 'Don’t Allow');
  }
  await expect(page.getByText(/^Couldn’t/)).toBeHidden();

  await controls.failNextMutation();
  await getButton(page, 'Delete').click();
  await answerPrompt(page, 'Delete');
  await expect(page.getByText('Couldn’t delete this photo.')).toBeVisible();
  await expectPhoto(page, 0, 'Photo 1 of 2');
  expect(await controls.listAssets()).toEqual(initialAssets);
});

test('moves on after each removal, and closes together with the emptied trip', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({ assets: createDayAssets(7, 4) });
  await openPhoto(page, 2);
  await controls.removeAssets(['asset-0']);
  await expectPhoto(page, 2, 'Photo 2 of 3');

  await getButton(page, 'Hide').click();
  await answerPrompt(page, 'Hide');
  await expectPhoto(page, 3, 'Photo 2 of 2');
  await getButton(page, 'Delete').click();
  await answerPrompt(page, 'Delete');
  await expectPhoto(page, 1, 'Photo 1 of 1');
  await getButton(page, 'Delete').click();
  await answerPrompt(page, 'Delete');

  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  await expect(page.getByTestId('trip-band')).toHaveCount(0);
  expect(await controls.listAssets()).toMatchObject([
    { assetId: 'asset-2', isHidden: true },
  ]);
});

test('offers only supported actions, and confirms a deletion that the system would not', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({
    assets: createDayAssets(7, 2),
    capabilities: {
      canFavorite: false,
      canHide: false,
      hasDeletePrompt: false,
    },
  });
  await openPhoto(page, 0);
  await expect(page.getByRole('switch', { name: 'Favorite' })).toBeHidden();
  await expect(getButton(page, 'Hide')).toBeHidden();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Cancel')).toBeHidden();
  expect(await controls.listAssets()).toHaveLength(2);
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete Photo').dblclick();
  await expectPhoto(page, 1, 'Photo 1 of 1');
  expect(await controls.listAssets()).toHaveLength(1);
});

test('names the place of a photo taken in flight or at sea', async ({
  page,
  openApp,
}) => {
  await openApp({
    assets: [
      { time: '2024-05-07T03:00Z', lat: 47, lon: 103, altitude: 11_000 },
      { time: '2024-05-07T23:00Z', lat: 30, lon: -140, altitude: 0 },
      { time: '2024-05-07T23:30Z', lat: 30, lon: -140.05, altitude: 0 },
    ],
  });
  await openDay(page, '2024-05-07');
  await getThumbnail(page, 0).click();
  const heading = getViewer(page).getByRole('heading');
  await expect(heading).toHaveText('Over Mongolia');
  await getButton(page, 'Next photo').click();
  await expect(heading).toHaveText('Open sea');
});

test('shows a negative or absent altitude for photos opened from the regions map', async ({
  page,
  openApp,
}) => {
  const lima = { lat: -12.0464, lon: -77.0428 };
  await openApp({
    assets: [
      ...createDayAssets(7, 1, { ...lima, altitude: -3 }),
      ...createDayAssets(8, 1, lima),
    ],
  });
  await page.getByRole('tab', { name: 'Trips' }).click();
  await getButton(page, 'Regions Map').click();
  await page.getByTestId('map-marker').click();
  await expect(getViewer(page)).toContainText('12.04640° S');
  await expect(getViewer(page)).toContainText('77.04280° W');
  if (await getButton(page, 'Previous photo').isEnabled())
    await getButton(page, 'Previous photo').click();
  await expect(getViewer(page)).toContainText('-10 ft');
  await getButton(page, 'Next photo').click();
  await expect(getViewer(page)).toContainText('Not recorded');
});
