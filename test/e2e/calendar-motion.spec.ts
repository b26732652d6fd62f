import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { createPhotos, getDay, getTitle, pickMonth } from './support/calendar';

const THREE_MONTHS = createPhotos(
  'paris',
  '2024-03-05',
  '2024-04-09',
  '2024-05-07'
);

async function swipeByTouch(page: Page, startX: number, endX: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 8; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX + ((endX - startX) * step) / 8, y: 400 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a swipe, a mouse drag and the month links turn the page', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: THREE_MONTHS });
  await expect(getTitle(page, 'May 2024')).toBeInViewport();
  await swipeByTouch(page, 60, 300);
  await expect(getTitle(page)).toHaveText(['April 2024']);

  await getDay(page, '2024-04-13').hover();
  await page.mouse.down();
  await page.mouse.move(80, 380, { steps: 8 });
  await page.mouse.up();
  await expect(getTitle(page)).toHaveText(['May 2024']);

  await page.getByRole('button', { name: 'Previous month, April' }).click();
  await page.getByRole('button', { name: 'Previous month, March' }).click();
  await expect(getTitle(page)).toHaveText(['March 2024']);
  await expect(getDay(page, '2024-03-09')).toBeInViewport();
});

test('the mode toggle keeps the month and is remembered', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: THREE_MONTHS });
  const toggle = page.getByRole('button', { name: /^Switch to/ });
  await pickMonth(page, 'March 2024');
  await toggle.click();
  await page.getByTestId('month-scroller').hover();
  await expect(getTitle(page, 'March 2024')).toBeInViewport();

  await page.mouse.wheel(0, 600);
  await expect(getDay(page, '2024-04-30')).toBeInViewport();
  await toggle.click();
  await expect(getTitle(page)).toHaveText(['April 2024']);

  await toggle.click();
  await expect(toggle).toHaveAccessibleName('Switch to horizontal swipe');
  await page.reload();
  await expect(page.getByTestId('month-scroller')).toBeVisible();
  await expect(getTitle(page, 'May 2024')).toBeInViewport();
});

for (const calendarMode of ['paged', 'vertical'] as const) {
  test(`the ${calendarMode} mode stays in place when earlier months are added`, async ({
    page,
    openApp,
  }) => {
    const controls = await openApp({
      assets: THREE_MONTHS,
      preferences: { calendarMode },
    });
    await pickMonth(page, 'March 2024');
    const day = getDay(page, '2024-03-05');
    const expectedBox = await day.boundingBox();

    await controls.addAssets(createPhotos('seoul', '2022-01-05', '2024-02-05'));
    await expect(getDay(page, '2024-02-05').locator('img')).toBeAttached();
    expect(await day.boundingBox()).toEqual(expectedBox);

    await page.getByRole('tab', { name: 'Search' }).click();
    await controls.addAssets(createPhotos('seoul', '2020-01-05', '2024-02-15'));
    await expect(getDay(page, '2024-02-15').locator('img')).toBeAttached();
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect.poll(() => day.boundingBox()).toEqual(expectedBox);
  });
}

test('the subject stands out above the banner, which tilts with the device', async ({
  page,
  openApp,
}) => {
  const [photo] = createPhotos('paris', '2024-05-07');
  await openApp({ assets: [{ ...photo, imageName: 'eiffel-tower' }] });
  const banner = page.getByRole('button', { name: /^Open trip/ });
  const [photoLayer, cutoutLayer] = [0, 1].map((index) =>
    banner.locator('img').nth(index)
  );
  await expect(async () => {
    const cutout = (await cutoutLayer.boundingBox())!;
    expect(cutout).toEqual(await photoLayer.boundingBox());
    expect(cutout.y).toBeLessThan((await banner.boundingBox())!.y - 40);
  }).toPass();

  await page.mouse.move(380, 100);
  await expect(banner.getByTestId('banner-tilt')).toHaveAttribute(
    'style',
    /rotateY\([1-9]/
  );
});

test('thumbnails and the banner animate only on screen, in the foreground and without Reduce Motion', async ({
  page,
  openApp,
}) => {
  await page.clock.install();
  const controls = await openApp({
    assets: createPhotos('paris', '2024-05-07', '2024-05-07', '2024-05-08').map(
      (photo, index) => ({
        ...photo,
        imageName: ['bee', 'fig', 'koala'][index],
      })
    ),
  });
  await expect(page.getByRole('button', { name: /^Open trip/ })).toBeVisible();
  const changedTestIds = await page.evaluateHandle(() => {
    const testIds = new Set<string>();
    for (const testId of ['banner-tilt', 'day-2024-05-07']) {
      new MutationObserver(() => testIds.add(testId)).observe(
        document.querySelector(`[data-testid=${testId}]`)!,
        {
          subtree: true,
          childList: true,
          attributeFilter: ['style'],
        }
      );
    }
    return testIds;
  });
  async function countAnimatedViews() {
    await changedTestIds.evaluate((testIds) => testIds.clear());
    await page.clock.runFor(7000);
    return changedTestIds.evaluate((testIds) => testIds.size);
  }

  for (const setEnabled of [
    (isOn: boolean) => controls.setForeground(isOn),
    (isOn: boolean) =>
      page.getByRole('tab', { name: isOn ? 'Calendar' : 'Search' }).click(),
    (isOn: boolean) =>
      page.emulateMedia({ reducedMotion: isOn ? 'no-preference' : 'reduce' }),
  ]) {
    await setEnabled(false);
    await expect.poll(countAnimatedViews).toBe(0);
    await setEnabled(true);
    await expect.poll(countAnimatedViews).toBe(2);
  }
});
