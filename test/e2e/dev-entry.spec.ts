import { fromEpochDay } from '@/shared/lib/date';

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

test('stores 10,000 preset notes', async ({ openApp }) => {
  const assets = Array.from({ length: 5000 }, () => KYOTO);
  const notes = assets.flatMap((_asset, index) => [
    { assetId: `asset-${index}`, text: 'あ'.repeat(200) },
    { date: fromEpochDay(index), text: 'あ'.repeat(200) },
  ]);

  const controls = await openApp({ assets, notes });

  expect(await controls.listStorageEntries('record:dayNote')).toHaveLength(
    5000
  );
  expect(await controls.listStorageEntries('record:photoNote')).toHaveLength(
    5000
  );
});
