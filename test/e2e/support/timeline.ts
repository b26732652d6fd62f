import type { Page } from '@playwright/test';
import range from 'lodash/range';

import type { AssetLiteral } from '../../../dev/adapters/asset-literal';

const PARIS = { lat: 48.8566, lon: 2.3522 };

/** Photos one second apart from 09:00 UTC on `day` of May 2024, by default in Paris. */
export function createDayAssets(
  day: number,
  photoCount: number,
  fields: AssetLiteral = {}
): AssetLiteral[] {
  return range(photoCount).map((index) => ({
    takenAtMs: Date.UTC(2024, 4, day, 9, 0, index),
    ...PARIS,
    ...fields,
  }));
}

export function openTrip(page: Page, name = 'France') {
  return page
    .getByTestId('trip-band')
    .and(page.getByLabel(name))
    .first()
    .click();
}

export function openDay(page: Page, localDate: string) {
  return page.getByTestId(`day-${localDate}`).click();
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getThumbnail(page: Page, assetIndex: number) {
  return page.getByTestId(`thumbnail-asset-${assetIndex}`);
}

export function scrollTimeline(page: Page, edge: 'start' | 'end') {
  return page.getByTestId('timeline').evaluate((list, isEnd) => {
    list.scrollTop = isEnd ? list.scrollHeight : 0;
  }, edge === 'end');
}

export async function dragMouse(page: Page, deltaX: number, deltaY: number) {
  const [startX, startY] = [195 - deltaX / 2, 380 - deltaY / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + deltaX, startY + deltaY, { steps: 12 });
  await page.mouse.up();
}
