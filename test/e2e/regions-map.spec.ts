import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support';

const KYOTO = { lat: 35.0116, lon: 135.7681, altitude: 50 };
const CLUSTER_NAME = /^Zoom in on 3 photos around (Kyoto|Nara)$/;
const ASSETS = [
  { time: '2024-05-03T01:00Z', ...KYOTO },
  { time: '2024-05-03T02:00Z', ...KYOTO },
  { time: '2024-05-04T01:00Z', lat: 34.6851, lon: 135.843 },
  { time: '2024-06-01T01:00Z', lat: 38.5, lon: 140.2, altitude: 10_000 },
  { time: '2024-08-01T10:00Z', lat: 37.5665, lon: 126.978 },
  { time: '2024-09-01T10:00Z', lat: 60, lon: -110.5, altitude: 11_000 },
];

async function openRegionsMap(page: Page) {
  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(page.getByTestId('trip-card')).toHaveCount(3);
  await page.getByRole('button', { name: 'Regions Map' }).click();
}

test('shades and counts the regions visited on the ground', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: ASSETS });
  await openRegionsMap(page);
  const map = page.getByRole('group', { name: /^Map of/ });

  await expect(page.getByText('2 of 47 prefectures')).toBeVisible();
  await expect(page.getByText('1 country abroad')).toBeVisible();
  await expect(map.getByTestId(/^map-area-JP/)).toHaveCount(2);
  await expect(map.getByTestId('map-area-JP-26')).toBeInViewport();

  await page.getByRole('button', { name: 'Show South Korea' }).click();

  await expect(map.getByTestId('map-area-KR-11')).toBeInViewport();
  await expect(
    map.getByRole('button', { name: 'Seoul, 1 photo' })
  ).toBeInViewport();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical'
    )
  ).toEqual([]);

  await page.getByRole('button', { name: 'Hide photo pins' }).click();

  await expect(map.getByTestId('map-marker')).toHaveCount(0);
});

test('a cluster zooms in, and a pin opens its photos with coordinates', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: ASSETS });
  await openRegionsMap(page);

  await page.getByRole('button', { name: CLUSTER_NAME }).click();
  await expect(
    page.getByRole('button', { name: 'Nara, 1 photo' })
  ).toBeInViewport();
  await page.getByRole('button', { name: 'Kyoto, 2 photos' }).tap();

  await expect(page.getByText(/35\.0116/)).toBeVisible();
  await expect(page.getByText(/135\.7681/)).toBeVisible();
});

test('dragging pans without pressing a pin, and the buttons, the wheel and a pinch zoom', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ assets: ASSETS });
  await openRegionsMap(page);
  const cluster = page.getByRole('button', { name: CLUSTER_NAME });
  const area = page
    .getByRole('group', { name: /^Map of/ })
    .getByTestId('map-area-JP-26');
  await cluster.hover();
  const { x, y, width, height } = (await cluster.boundingBox())!;
  const initialWidth = (await area.boundingBox())!.width;
  const getZoomChange = async () =>
    Math.log2(((await area.boundingBox())?.width ?? 0) / initialWidth);
  const expectZoomChange = (expected: number) =>
    expect.poll(getZoomChange).toBeCloseTo(expected, 0.5);

  await page.mouse.wheel(0, -240);
  await expectZoomChange(1);
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expectZoomChange(0);

  await cluster.hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 40, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await expect
    .poll(async () => (await cluster.boundingBox())?.x)
    .toBeGreaterThan(x + 20);
  await cluster.hover();
  await expectZoomChange(0);

  const session = await context.newCDPSession(page);
  for (let offset = 50; offset <= 120; offset += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 50 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign) => ({ x: 195, y: y + sign * offset })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect.poll(getZoomChange).toBeGreaterThan(0.4);
});

test('the circle follows a dragged pin, a tap beside the pin moves it, and a double tap zooms', async ({
  page,
  openApp,
}) => {
  await openApp({ assets: ASSETS });
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const name of [/^Places to Skip/, /^Add a Place/])
    await page.getByRole('button', { name }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Point/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const getCircle = async () => {
    const { x, y, width } = (await page
      .getByTestId('map-pin-circle')
      .boundingBox())!;
    return {
      x: Math.round(x + width / 2),
      y: Math.round(y + width / 2),
      width,
    };
  };
  await page.getByRole('img', { name: 'Center of the place' }).hover();
  const { x, y, width } = await getCircle();

  await page.mouse.down();
  await page.mouse.move(x + 80, y, { steps: 20 });
  await expect.poll(async () => (await getCircle()).x).toBeGreaterThan(x + 70);
  await page.mouse.up();

  await page.touchscreen.tap(x + 20, y + 10);
  await expect.poll(getCircle).toMatchObject({ x: x + 20, y: y + 10 });

  await page.mouse.dblclick(x - 30, y + 10);
  await expect
    .poll(getCircle)
    .toEqual({ x: x + 70, y: y + 10, width: expect.closeTo(2 * width, 0) });
});
