import * as fc from 'fast-check';

import { createAssets } from './asset-literal';
import { createFakePhotoLibrary } from './fake-photo-library';

const assets = createAssets([1, 2, 3, 4].map((takenAtMs) => ({ takenAtMs })));
const getIds = (items) => items.map((item) => item.assetId);

test('a listing returns each remaining asset once although assets are removed between pages', async () => {
  const captureTimes = fc.array(fc.constantFrom(null, NaN, -1, 0, 1, 2), {
    minLength: 1,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(
      captureTimes,
      fc.integer({ min: 1, max: 5 }),
      async (times, limit) => {
        const initialAssets = createAssets(
          times.map((takenAtMs) => ({ takenAtMs }))
        );
        const library = createFakePhotoLibrary({ assets: initialAssets });
        const listedIds = [];
        let cursor = null;
        do {
          const page = await library.listAssets(cursor, limit);
          listedIds.push(...getIds(page.items));
          library.removeAssets(listedIds.slice(-1));
          cursor = page.nextCursor;
        } while (cursor !== null);
        expect(listedIds.sort()).toEqual(getIds(initialAssets).sort());
      }
    )
  );
});

test('a change token stays valid in a library restored from saved state, until it expires', async () => {
  const library = createFakePhotoLibrary({ assets });
  const changeToken = await library.getChangeToken();
  await library.deleteAsset('asset-1');

  const savedState = JSON.parse(JSON.stringify(library.store.getState()));
  const restored = createFakePhotoLibrary({ assets, ...savedState });

  expect(await restored.getAssets(['asset-1'])).toEqual([]);
  expect(await restored.getChanges(changeToken)).toMatchObject({
    changedAssetIds: ['asset-1'],
  });
  restored.expireChangeTokens();
  expect(await restored.getChanges(changeToken)).toBeNull();
});

test('limited access lists the newest half until the user picks other assets', async () => {
  const library = createFakePhotoLibrary({
    assets,
    access: 'limited',
    prompts: { pickAssets: async () => ['asset-0'] },
  });
  const listIds = async () => getIds((await library.listAssets(null, 9)).items);

  expect(await listIds()).toEqual(['asset-3', 'asset-2']);
  await library.presentSelectionPicker();
  expect(await listIds()).toEqual(['asset-0']);
});

test('a cloud ID resolves to a different assetId on a second phone', async () => {
  const cloudIds = await createFakePhotoLibrary({ assets }).getCloudIds([
    'asset-2',
  ]);
  const secondLibrary = createFakePhotoLibrary({ assets, assetIdPrefix: 'b:' });

  const assetIds = await secondLibrary.resolveCloudIds([...cloudIds.values()]);

  expect([...assetIds.values()]).toEqual(['b:asset-2']);
});

test('failNextMutation rejects one mutation and leaves the asset unchanged', async () => {
  const library = createFakePhotoLibrary({ assets });
  library.failNextMutation();

  await expect(library.hideAsset('asset-0')).rejects.toThrow(
    'Simulated failure'
  );
  expect(await library.getAssets(['asset-0'])).toEqual([assets[0]]);
  expect(await library.hideAsset('asset-0')).toBe('applied');
});
