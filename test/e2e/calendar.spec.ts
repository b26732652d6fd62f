import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support';
import {
  createPhotos,
  getBands,
  getDay,
  getTitle,
  pickMonth,
  PLACES,
} from './support/calendar';

const NO_TRIPS = 'No trips yet — take or import photos with location';
const HOME_PLACE = {
  type: 'point',
  label: 'Home',
  ...PLACES.tokyo,
  radiusM: 500,
  validFrom: null,
  validTo: null,
} as const;

// A zone far from the photos' zones shows that the phone's zone has no effect.
test.use({ timezoneId: 'America/Los_Angeles' });

test('Acceptance 1: denied access shows a message with Open Settings', async ({
  page,
  openApp,
}) => {
  await openApp({
    access: 'denied',
    assets: createPhotos('paris', '2024-05-07'),
  });
  await expect(
    page.getByText('Tabiobi needs access to your photos')
  ).toBeVisible();

  await page.getByRole('button', { name: 'Open Settings' }).click();
  await page.getByRole('radio', { name: 'Full Access' }).click();
  await page.getByRole('button', { name: 'Back to Tabiobi' }).click();
  await expect(getBands(page)).toHaveText(['France']);
});

test('Acceptance 2: three days abroad make one band named after the country', async ({
  page,
  openApp,
}) => {
  await openApp({
    assets: createPhotos('paris', '2024-05-07', '2024-05-08', '2024-05-09'),
  });
  await expect(getBands(page)).toHaveText(['France']);
  await expect(getBands(page)).toHaveAccessibleName('France, May 7 – 9, 2024');

  const band = (await getBands(page).boundingBox())!;
  const firstDay = (await getDay(page, '2024-05-07').boundingBox())!;
  expect(band.x).toBeCloseTo(firstDay.x, -1);
  expect(band.width).toBeCloseTo(3 * firstDay.width, -1);
});

test('Acceptance 3: photos in a Place to Skip show thumbnails and no band', async ({
  page,
  openApp,
}) => {
  await openApp({
    assets: createPhotos('tokyo', '2024-05-07'),
    places: [HOME_PLACE],
  });
  await expect(page.getByText(NO_TRIPS).first()).toBeInViewport();
  await expect(getDay(page, '2024-05-07').locator('img')).toBeInViewport();
  await expect(getBands(page)).toHaveCount(0);
});

test('Acceptance 5: a photo at 23:30 UTC in UTC+9 appears on the next date', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: [{ time: '2024-05-07T23:30Z', ...PLACES.seoul }] });
  await expect(getDay(page, '2024-05-08').locator('img')).toBeVisible();
  await expect(getDay(page, '2024-05-07').locator('img')).toHaveCount(0);
});

test('Acceptance 6: a screenshot and a photo without location do not appear', async ({
  page,
  openApp,
}) => {
  await openApp({
    assets: [
      ...createPhotos('paris', '2024-05-07'),
      {
        time: '2024-05-14T12:00Z',
        ...PLACES.seoul,
        mediaSubtype: 'screenshot',
      },
      { time: '2024-05-21T12:00Z' },
    ],
  });
  await expect(getBands(page)).toHaveText(['France']);
  await expect(page.getByTestId(/^day-/).locator('img')).toHaveCount(1);
});

test('an empty library shows the empty state, then the month of the first photo', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({ library: 'empty' });
  await expect(page.getByText(NO_TRIPS)).toBeInViewport();
  await expect(page.getByRole('button', { name: /, today$/ })).toBeVisible();

  await controls.addAssets(createPhotos('paris', '2024-05-07'));
  await expect(getBands(page)).toBeInViewport();
});

test('limited access shows an alert above the trips', async ({
  page,
  openApp,
}) => {
  await openApp({ access: 'limited' });
  await expect(page.getByRole('alert')).toContainText([
    'Only the photos you selected',
  ]);
  await expect(getBands(page).first()).toBeVisible();
});

test('a first scan shows its progress and the first bands', async ({
  page,
  openApp,
}) => {
  await openApp({ library: 'large' });
  await expect(getBands(page).first()).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Reading your photos' })
  ).toBeVisible();
});

test('the Photos switch hides thumbnails and the banner, and keeps bands and note marks', async ({
  page,
  openApp,
}) => {
  await openApp({
    assets: createPhotos('paris', '2024-05-07'),
    notes: [
      { assetId: 'asset-0', text: 'Picnic' },
      { date: '2024-05-20', text: 'Unpacked' },
    ],
  });
  await expect(page.getByRole('button', { name: /^Open trip/ })).toBeVisible();

  await page.getByRole('switch', { name: 'Photos' }).click();
  await expect(page.locator('img')).toHaveCount(0);
  await expect(getBands(page)).toHaveText(['France']);
  await expect(page.getByTestId('note-mark')).toHaveCount(2);
  await expect(getDay(page, '2024-05-07')).toHaveAccessibleName(
    'Tuesday, May 7, 2024, 1 photo, has a note'
  );
});

test('days, bands, the banner and +N open their photos', async ({
  page,
  openApp,
}) => {
  const countries = [
    { lat: 49.12, lon: 6.18 },
    { lat: 49.61, lon: 6.13 },
    { lat: 49.75, lon: 6.64 },
    { lat: 50.63, lon: 5.57 },
    { lat: 51.44, lon: 5.47 },
  ];
  await openApp({
    assets: [
      ...countries.map((place, index) => ({
        time: `2024-05-07T${10 + 2 * index}:00Z`,
        ...place,
      })),
      { time: '2024-05-10T12:00Z', lat: 40.7, lon: 38.4, altitude: 11_600 },
      { time: '2024-05-10T12:22Z', lat: 41.1, lon: 34.8, altitude: 11_600 },
    ],
  });
  for (const [buttonName, heading] of [
    ['Open trip: France', 'France'],
    ['Luxembourg, May 7, 2024', 'Luxembourg'],
    ['2 more trips on May 7, 2024', 'May 7'],
    ['Flown over', 'May 10'],
    ['Monday, May 20, 2024', 'May 20'],
  ]) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(
      page.getByRole('heading', { name: heading }).first()
    ).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('the picker marks months with trips, and reaches outlying photos and notes', async ({
  page,
  openApp,
}) => {
  await openApp({
    assets: createPhotos('paris', '1970-01-01', '2024-05-07', '2099-12-31'),
    notes: [{ date: '2023-02-10', text: 'Booked the flight' }],
  });
  await expect(getTitle(page, 'May 2024')).toBeInViewport();
  await pickMonth(page, 'January 1970, 1 trip');
  await expect(getBands(page)).toHaveAccessibleName('France, Jan 1, 1970');
  await pickMonth(page, 'December 2099, 1 trip');
  await expect(getBands(page)).toHaveAccessibleName('France, Dec 31, 2099');
  await pickMonth(page, 'February 2023, 0 trips');
  await expect(page.getByTestId('note-mark')).toBeInViewport();
});

test.describe('in the United Kingdom', () => {
  test.use({ locale: 'en-GB' });

  test('weeks start on Monday and dates put the day first', async ({
    page,
    openApp,
  }) => {
    await openApp({
      assets: createPhotos('paris', '2024-05-04', '2024-05-05'),
    });
    await expect(getBands(page)).toHaveAccessibleName('France, 4 – 5 May 2024');
  });
});

for (const [width, language] of [
  [320, 'en'],
  [320, 'ja'],
  [390, 'en'],
  [430, 'ja'],
] as const) {
  test(`a six-week month with long names is readable at width ${width} in ${language}`, async ({
    page,
    openApp,
  }) => {
    await page.setViewportSize({ width, height: 568 });
    await openApp({
      language,
      assets: [
        ...createPhotos('dubai', '2024-06-01'),
        ...createPhotos('auckland', '2024-06-30'),
      ],
    });
    await expect(getBands(page)).toHaveCount(2);
    const clippedLines = await getBands(page)
      .locator('div')
      .evaluateAll((lines) =>
        lines
          .filter((line) => line.scrollWidth > line.clientWidth)
          .map((line) => line.textContent)
      );
    expect(clippedLines).toEqual([]);
    await expect(getBands(page).first()).toBeInViewport({ ratio: 1 });

    await getDay(page, '2024-06-04').hover();
    await page.mouse.wheel(0, 1000);
    await expect(getBands(page).last()).toBeInViewport({ ratio: 1 });
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    expect(violations).toEqual([]);
  });
}
