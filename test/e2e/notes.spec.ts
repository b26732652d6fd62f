import range from 'lodash/range';

import { expect, test } from './support';
import {
  createDayAssets,
  dragMouse,
  getButton,
  getThumbnail,
  openDay,
  openTrip,
  scrollTimeline,
} from './support/timeline';

const assets = createDayAssets(7, 2);
const getDayField = (page, day = 7) =>
  page.getByRole('textbox', { name: `Note for May ${day}, 2024` });
const pollStorage = (controls) =>
  expect.poll(async () => (await controls.listStorageEntries('')).join());

async function openPhone(openApp, page, device?) {
  const controls = await openApp({ page, device, assets });
  await openDay(page, '2024-05-07');
  return { page, controls, field: getDayField(page) };
}

test('Acceptance 11: a day note written on phone A appears on phone B', async ({
  page,
  context,
  openApp,
}) => {
  const phoneA = await openPhone(openApp, page);
  const phoneB = await openPhone(openApp, await context.newPage(), 'b');
  await phoneA.field.fill('Picnic by the Seine');
  await expect(phoneB.field).toHaveValue('Picnic by the Seine');
});

test('after concurrent edits the later text wins, and the other phone can restore its own', async ({
  page,
  context,
  openApp,
}) => {
  const phoneA = await openPhone(openApp, page);
  const phoneB = await openPhone(openApp, await context.newPage(), 'b');
  await phoneA.controls.setOnline(false);
  await phoneA.field.fill('Earlier text');
  await phoneA.field.blur();
  await pollStorage(phoneA.controls).toContain('Earlier text');
  await phoneB.field.fill('Later text');
  await phoneB.field.blur();
  await phoneA.controls.setOnline(true);

  await expect(phoneA.field).toHaveValue('Later text');
  await expect(page.getByRole('alert')).toContainText('“Earlier text”');
  await getButton(page, 'Restore').click();
  await expect(phoneA.field).toHaveValue('Earlier text');
  await expect(phoneB.field).toHaveValue('Earlier text');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('keeps each note with its target through swiping, going back, backgrounding and a restart', async ({
  page,
  openApp,
}) => {
  const { controls, field } = await openPhone(openApp, page);
  const photoField = page.getByLabel('Note for this photo');
  await getThumbnail(page, 0).click();
  await photoField.fill('First photo');
  await dragMouse(page, -260, 0);
  await expect(photoField).toHaveValue('');
  await photoField.fill('Second photo');
  await photoField.press('Enter');
  await expect(photoField).not.toBeFocused();
  await getButton(page, 'Close').click();
  await field.fill('The day');
  await controls.setForeground(false);
  await pollStorage(controls).toContain('The day');

  await page.reload();
  await openTrip(page);
  await expect(field).toHaveValue('The day');
  await getThumbnail(page, 1).click();
  await expect(photoField).toHaveValue('Second photo');
  await getButton(page, 'Previous photo').click();
  await expect(photoField).toHaveValue('First photo');
});

test('does not interrupt a composition that passes the limit and outlasts an autosave', async ({
  page,
  context,
  openApp,
}) => {
  const { controls, field } = await openPhone(openApp, page);
  const session = await context.newCDPSession(page);
  const composeText = (text) =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  const prefix = '旅'.repeat(198);
  await field.fill(prefix);
  await composeText('とうきょ');
  await expect(page.getByText('202/200')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Only the first 200');
  await pollStorage(controls).toContain('旅とう');

  // An interrupted composition would leave its kana in the field.
  await composeText('とうきょう');
  await session.send('Input.insertText', { text: '東京' });
  await expect(field).toHaveValue(`${prefix}東京`);
  await expect(page.getByText('200/200')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await pollStorage(controls).toContain('旅東京');
});

test('keeps the text of a failed write with its day after the row has unmounted, and saves it on retry', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({
    assets: range(1, 21).flatMap((day) => createDayAssets(day, 15)),
    notes: [{ date: '2024-05-19', text: 'Stored earlier' }],
  });
  await openTrip(page);
  await expect(getThumbnail(page, 0)).toBeVisible();
  await scrollTimeline(page, 'end');
  const field = getDayField(page, 20);
  await controls.setStorageFull(true);
  await field.fill('Last evening');
  await field.blur();

  await scrollTimeline(page, 'start');
  await getDayField(page, 1).focus();
  await expect(field).not.toBeAttached();
  await expect(getDayField(page, 1)).toHaveValue('');
  await expect(getDayField(page, 2)).toHaveValue('');
  await scrollTimeline(page, 'end');
  await expect(field).toHaveValue('Last evening');
  await expect(getDayField(page, 19)).toHaveValue('Stored earlier');
  await expect(page.getByRole('alert')).toContainText('isn’t saved yet');

  await controls.setStorageFull(false);
  await getButton(page, 'Try Again').press('Enter');
  await expect(page.getByRole('alert')).toBeHidden();
  const entries = await controls.listStorageEntries('');
  expect(
    entries.map(String).filter((entry) => entry.includes('Last evening'))
  ).toEqual([expect.stringContaining('2024-05-20')]);
});

test('keeps notes while their photo is hidden and while access is revoked', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({
    assets,
    notes: [
      { date: '2024-05-07', text: 'The day' },
      { assetId: 'asset-0', text: 'The photo' },
    ],
  });
  await openDay(page, '2024-05-07');
  await controls.updateAsset('asset-0', { isHidden: true });
  await expect(page.getByText('Tuesday · 1 photo')).toBeVisible();
  await controls.setAccess('denied');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getDayField(page)).toHaveValue('The day');

  await controls.updateAsset('asset-0', { isHidden: false });
  await controls.setAccess('granted');
  await getThumbnail(page, 0).click();
  await expect(page.getByLabel('Note for this photo')).toHaveValue('The photo');
});
