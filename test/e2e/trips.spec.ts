import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support';

const HOME = { lat: 35.6812, lon: 139.7671 };
const PARIS = { lat: 48.8584, lon: 2.2945 };
const KYOTO = { lat: 35.0116, lon: 135.7681 };
const ASSETS = [
  { time: '2023-02-01T10:00Z', ...PARIS },
  { time: '2023-04-01T03:00Z', ...KYOTO },
  { time: '2023-06-01T10:00Z', lat: 52.52, lon: 13.405 },
  { time: '2023-08-01T10:00Z', lat: 60, lon: -110.5, altitude: 11_000 },
  { time: '2023-09-01T10:00Z', ...PARIS },
  { time: '2024-05-03T03:00Z', ...KYOTO },
];

const getCards = (page: Page) => page.getByTestId('trip-card');
const openTrips = (page: Page) =>
  page.getByRole('tab', { name: 'Trips' }).click();
const selectOption = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();

/** In screen order, which a recycling list does not keep in the document. */
function listCardNames(page: Page) {
  return getCards(page).evaluateAll((cards) =>
    cards
      .sort(
        (left, right) =>
          left.getBoundingClientRect().y - right.getBoundingClientRect().y
      )
      .map((card) => card.ariaLabel?.split(',')[0])
  );
}

async function expectCounts(page: Page, names: string[]) {
  for (const name of names)
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
}

test('Acceptance 4: a day 60 km from home in the home prefecture is a trip named after the city', async ({
  page,
  openApp,
}) => {
  await openApp({
    places: [
      {
        type: 'point',
        label: 'Home',
        ...HOME,
        radiusM: 500,
        validFrom: null,
        validTo: null,
      },
    ],
    assets: [
      { time: '2024-05-03T10:00+09:00', lat: 35.8095, lon: 139.0964 },
      { time: '2024-05-03T14:00+09:00', lat: 35.8085, lon: 139.0984 },
    ],
  });

  await openTrips(page);

  await expect(getCards(page)).toHaveAccessibleName(
    'Okutama, May 3 · Day trip, 2 photos'
  );
  await expect(getCards(page).getByTestId('map-area-JP-13')).toBeVisible();
  await expect(getCards(page).getByTestId('map-dot')).toBeInViewport();
  await getCards(page).click();
  await expect(
    page.getByRole('heading', { name: 'Okutama', exact: true })
  ).toBeVisible();
});

test('Acceptance 12: the Abroad filter lists only that year’s trips abroad, and the country count matches', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: ASSETS });
  await openTrips(page);

  await selectOption(page, 'Abroad');
  await expect(page.getByText('No trips abroad in 2024')).toBeVisible();
  await selectOption(page, '2023');

  await expect
    .poll(() => listCardNames(page))
    .toEqual(['France', 'Germany', 'France']);
  await expectCounts(page, ['3 Trips', '0 Prefectures', '2 Countries']);
  await expect(page.getByText('Flown over: Canada')).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical'
    )
  ).toEqual([]);

  await selectOption(page, 'Domestic');

  await expect.poll(() => listCardNames(page)).toEqual(['Kyoto']);
  await expectCounts(page, ['1 Trip', '1 Prefecture', '0 Countries']);
  await expect(page.getByText('Flown over: Canada')).toBeHidden();
});

test('counts states for a home in the United States, and the Photos switch hides thumbnails', async ({
  page,
  openApp,
}) => {
  await openApp({
    preferences: { homeCountry: 'US', homeRegion: 'US-CA' },
    assets: [{ time: '2024-05-03T22:00Z', lat: 21.31, lon: -157.86 }],
  });
  await openTrips(page);
  await expectCounts(page, ['1 State']);
  await expect(getCards(page).locator('img')).toHaveCount(1);

  await page.getByRole('switch', { name: 'Photos' }).click();

  await expect(getCards(page).locator('img')).toHaveCount(0);
  await expect(getCards(page).getByTestId('map-area-US-HI')).toBeVisible();
});

test('explains denied access, then an empty library', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({ library: 'empty', access: 'denied' });
  await openTrips(page);
  await expect(
    page.getByRole('button', { name: 'Open Settings' })
  ).toBeVisible();

  await controls.setAccess('granted');

  await expect(
    page.getByRole('heading', { name: /^No trips yet/ })
  ).toBeVisible();
});

test('keeps the scroll offset after opening a trip or another tab', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: ASSETS });
  await openTrips(page);
  await selectOption(page, '2023');
  const card = getCards(page).filter({ hasText: 'Kyoto' });
  const getCardTop = async () => (await card.boundingBox())?.y;
  await expect(getCards(page)).toHaveCount(4);
  const expectedTop = (await getCardTop())! - 60;
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 60);
  await expect.poll(getCardTop).toBe(expectedTop);

  await card.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await openTrips(page);
  await expect.poll(getCardTop).toBe(expectedTop);
});
