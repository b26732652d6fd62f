import { expect, test } from './support';
import {
  createDayAssets,
  getButton,
  getThumbnail,
  openDay,
  openTrip,
  scrollTimeline,
} from './support/timeline';

const LYON = { lat: 45.7578, lon: 4.832 };
const BRUSSELS = { lat: 50.8467, lon: 4.3525 };

test('Acceptance 10: with the Photos switch off, the calendar has no thumbnails and a trip shows its photos', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: createDayAssets(7, 3) });
  const dayImages = page.getByTestId('day-2024-05-07').locator('img');
  await expect(dayImages.first()).toBeVisible();
  await page.getByRole('switch', { name: 'Photos' }).click();
  await expect(dayImages).toHaveCount(0);

  await openTrip(page);
  for (const index of [0, 1, 2])
    await expect(getThumbnail(page, index).locator('img')).toBeVisible();
});

test('shows a section per day, and a subject over the thumbnails that does not block taps', async ({
  page,
  openApp,
}) => {
  await openApp({
    assets: [
      ...createDayAssets(7, 33, { imageName: 'alpaca' }),
      ...createDayAssets(8, 1, LYON),
    ],
    notes: [{ assetId: 'asset-1', text: 'Fluffy' }],
  });
  await openTrip(page);
  await expect(page.getByRole('heading', { name: 'France' })).toBeVisible();
  await expect(page.getByText('May 7 – 8, 2024 · 34 photos')).toBeVisible();
  await expect(getButton(page, 'Tuesday, May 7, Day 1, Paris')).toBeVisible();
  await expect(getThumbnail(page, 1)).toHaveAccessibleName(
    'Photo 2 of 33, May 7, has a note'
  );

  await scrollTimeline(page, 'end');
  await expect(getButton(page, 'Wednesday, May 8, Day 2, Lyon')).toBeVisible();
  const thumbnail = getThumbnail(page, 28);
  await thumbnail.scrollIntoViewIfNeeded();
  const cutout = await getButton(page, 'Featured photo, May 7')
    .getByTestId('subject-cutout')
    .boundingBox();
  const { y, width, height } = await thumbnail.boundingBox();
  expect(cutout.y).toBeLessThan(y + height - 10);
  await thumbnail.click({ position: { x: width / 2, y: height - 5 } });
  await expect(page.getByText('29 / 34')).toBeVisible();
});

test('reaches the last photo of a 3,000-photo day with few images mounted', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: createDayAssets(7, 3000) });
  await openTrip(page);
  await expect(getThumbnail(page, 0)).toBeVisible();
  await scrollTimeline(page, 'end');
  await expect(getThumbnail(page, 2999)).toBeInViewport();
  expect(
    await page.getByTestId('timeline').locator('img').count()
  ).toBeLessThan(150);
});

test('Day view links to each trip of the day, and steps to a day without photos', async ({
  page,
  openApp,
}) => {
  await openApp({
    assets: [
      ...createDayAssets(7, 2),
      { time: '2024-05-07T18:00Z', ...BRUSSELS },
    ],
  });
  await openDay(page, '2024-05-07');
  await expect(page.getByTestId(/^thumbnail-/)).toHaveCount(3);
  await expect(getButton(page, 'France, May 7')).toBeVisible();

  await getButton(page, 'Next day').click();
  await expect(page.getByText('No photos on this day')).toBeVisible();
  await expect(page.getByLabel('Note for May 8, 2024')).toBeEditable();
  await getButton(page, 'Previous day').click();
  await getButton(page, 'Belgium, May 7').click();
  await expect(page.getByRole('heading', { name: 'Belgium' })).toBeVisible();
});

test('follows the open trip when its first day is removed, and leaves when all of it is', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({
    assets: [...createDayAssets(7, 1), ...createDayAssets(8, 2)],
  });
  await openTrip(page);
  await expect(getThumbnail(page, 0)).toBeVisible();

  await controls.setForeground(false);
  await controls.removeAssets(['asset-0']);
  await controls.setForeground(true);
  await expect(page.getByText('May 8, 2024 · 2 photos')).toBeVisible();
  await expect(getThumbnail(page, 0)).toBeHidden();

  await controls.removeAssets(['asset-1', 'asset-2']);
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  await expect(page.getByTestId('trip-band')).toHaveCount(0);
});
