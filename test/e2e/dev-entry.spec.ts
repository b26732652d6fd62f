import { expect, test } from './support';

const KYOTO = { time: '2024-05-03T10:00+09:00', lat: 35.0116, lon: 135.7681 };

test('library edits and the access level survive a reload', async ({
  page,
  openApp,
}) => {
  const controls = await openApp({ assets: [KYOTO, KYOTO], access: 'denied' });
  await controls.removeAssets(['asset-0']);
  await controls.setAccess('granted');

  await page.reload();

  expect(await controls.listAssets()).toMatchObject([{ assetId: 'asset-1' }]);
  expect(await controls.getStatus()).toMatchObject({ access: 'granted' });
});
