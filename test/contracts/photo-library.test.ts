import {
  ANDROID,
  IOS,
  IOS_FALLBACK,
  listRemainingIds,
  STAND_IN,
} from './photo-libraries';

const DECLINING_PROMPTS = { confirmMutation: async () => false };

describe.each([STAND_IN, IOS, IOS_FALLBACK, ANDROID])(
  'PhotoLibrary: $name',
  ({ createFixture, createPhoto }) => {
    test.each(['granted', 'limited', 'denied'])(
      'reports %s access after that answer to the prompt',
      async (answer) => {
        const { library } = createFixture({
          access: 'undetermined',
          prompts: { requestAccess: async () => answer },
        });
        expect(await library.getAccess()).toBe('undetermined');
        expect(await library.requestAccess()).toBe(answer);
        expect(await library.getAccess()).toBe(answer);
      }
    );

    test.each(['denied', 'undetermined'])(
      'rejects reads while access is %s',
      async (access) => {
        const { library, assetIds } = createFixture({ access });
        await expect(library.listAssets(null, 10)).rejects.toThrow(access);
        await expect(library.listAssetVersions(null, 10)).rejects.toThrow(
          access
        );
        await expect(library.getAssets(assetIds)).rejects.toThrow(access);
      }
    );

    test.each([0, 4, 5])(
      'lists %i assets newest first in pages',
      async (assetCount) => {
        const { library, assetIds } = createFixture({ assetCount });
        expect((await library.listAssets(null, 2)).totalCount).toBe(assetCount);
        expect(await listRemainingIds(library.listAssets, null, 2)).toEqual(
          assetIds
        );
        expect(
          await listRemainingIds(library.listAssetVersions, null, 2)
        ).toEqual(assetIds);
      }
    );

    test('skips no asset when the library changes between pages', async () => {
      const { library, system, assetIds } = createFixture({ assetCount: 6 });
      const { nextCursor } = await library.listAssets(null, 2);
      system.removeAssets([assetIds[0], assetIds[1], assetIds[5]]);
      system.addAssets([createPhoto(-1)]);
      expect(await listRemainingIds(library.listAssets, nextCursor, 2)).toEqual(
        assetIds.slice(2, 5)
      );
    });

    test('returns the same metadata and version from every read method', async () => {
      const assets = [
        createPhoto(0, {
          width: 3024,
          height: 4032,
          lat: -33.86,
          isFavorite: true,
        }),
        createPhoto(1, { mediaSubtype: 'screenshot' }),
        createPhoto(2, { takenAtMs: null, lat: null, lon: null }),
      ];
      const { library, assetIds } = createFixture({ assets });
      const { items } = await library.listAssets(null, 10);
      expect(items).toEqual(
        assets.map((asset) => ({ ...asset, modifiedAtMs: expect.any(Number) }))
      );
      expect(items).toEqual(await library.getAssets(assetIds));
      expect(items).toMatchObject(
        (await library.listAssetVersions(null, 10)).items
      );
    });

    test('a favorite reaches the system library and changes the version', async () => {
      const { library, system, assetIds } = createFixture({ assetCount: 1 });
      const [before] = await library.getAssets(assetIds);
      expect(await library.setFavorite(assetIds[0], true)).toBe('applied');
      expect(system.getAllAssets()[0].isFavorite).toBe(true);
      const { items } = await library.listAssetVersions(null, 1);
      expect(items[0].modifiedAtMs).not.toBe(before.modifiedAtMs);
    });

    test('omits an asset after its deletion', async () => {
      const { library, assetIds } = createFixture({ assetCount: 2 });
      expect(await library.deleteAsset(assetIds[0])).toBe('applied');
      expect(await library.getAssets(assetIds)).toMatchObject([
        { assetId: assetIds[1] },
      ]);
    });

    test('a declined delete prompt resolves to canceled', async () => {
      const { library, assetIds } = createFixture({
        prompts: DECLINING_PROMPTS,
      });
      expect(await library.deleteAsset(assetIds[0])).toBe('canceled');
      expect(await library.getAssets(assetIds)).toHaveLength(assetIds.length);
    });

    test('a failed mutation rejects', async () => {
      const { library, system, assetIds } = createFixture();
      system.failNextMutation();
      await expect(library.deleteAsset(assetIds[0])).rejects.toThrow(
        'Simulated failure'
      );
    });

    test('an early subscriber causes no prompt and is notified from the grant until it unsubscribes', async () => {
      const requestAccess = jest.fn(async () => 'granted');
      const { library, system } = createFixture({
        access: 'undetermined',
        prompts: { requestAccess },
      });
      const listener = jest.fn();
      const unsubscribe = library.subscribeToChanges(listener);
      await library.getAccess();
      expect(requestAccess).not.toHaveBeenCalled();
      await library.requestAccess();
      system.addAssets([createPhoto(10)]);
      unsubscribe();
      system.addAssets([createPhoto(11)]);
      expect(listener).toHaveBeenCalledTimes(1);
    });

    test('a new limited selection notifies subscribers and bounds the listing', async () => {
      const { library, assetIds } = createFixture({
        access: 'limited',
        prompts: { pickAssets: async (assets) => [assets[4].assetId] },
      });
      const listener = jest.fn();
      library.subscribeToChanges(listener);
      expect(await library.getChangeToken()).toBeNull();
      await library.presentSelectionPicker();
      expect(listener).toHaveBeenCalledTimes(1);
      expect(await listRemainingIds(library.listAssets, null, 10)).toEqual([
        assetIds[4],
      ]);
    });
  }
);

describe.each([STAND_IN, IOS])(
  'PhotoLibrary with every capability: $name',
  ({ createFixture, createPhoto }) => {
    test('reports altitude and video subtypes', async () => {
      const assets = [
        createPhoto(0, { altitude: 10_668.5 }),
        createPhoto(1, { mediaSubtype: 'video' }),
        createPhoto(2, { mediaSubtype: 'screenRecording' }),
      ];
      const { library } = createFixture({ assets });
      expect((await library.listAssets(null, 10)).items).toEqual(assets);
    });

    test('reports each insertion, update and deletion after a token once', async () => {
      const { library, system, assetIds } = createFixture();
      const changeToken = await library.getChangeToken();
      const inserted = createPhoto(10);
      system.addAssets([inserted]);
      system.updateAsset(assetIds[0], { lat: 1 });
      system.removeAssets([assetIds[1]]);
      const changes = await library.getChanges(changeToken);
      expect(new Set(changes.changedAssetIds)).toEqual(
        new Set([inserted.assetId, assetIds[0], assetIds[1]])
      );
      expect(await library.getChanges(changes.changeToken)).toMatchObject({
        changedAssetIds: [],
      });
    });

    test.each([
      ['the token expires', (system) => system.expireChangeTokens()],
      ['access becomes limited', (system) => system.setAccess('limited')],
    ])('reports no history after %s', async (_, changeSystem) => {
      const { library, system } = createFixture();
      const changeToken = await library.getChangeToken();
      changeSystem(system);
      expect(await library.getChanges(changeToken)).toBeNull();
    });

    test.each([
      ['applied', {}, true],
      ['canceled', DECLINING_PROMPTS, false],
    ])(
      'hiding resolves to %s as the prompt is answered',
      async (expectedResult, prompts, isHidden) => {
        const { library, assetIds } = createFixture({ assetCount: 1, prompts });
        expect(await library.hideAsset(assetIds[0])).toBe(expectedResult);
        expect(await library.getAssets(assetIds)).toMatchObject([{ isHidden }]);
      }
    );

    test('maps cloud IDs both ways and omits unknown IDs', async () => {
      const { library, assetIds } = createFixture({ assetCount: 1 });
      const cloudIds = await library.getCloudIds([
        assetIds[0],
        createPhoto(10).assetId,
      ]);
      expect([...cloudIds.keys()]).toEqual(assetIds);
      const cloudId = cloudIds.get(assetIds[0]);
      expect(await library.resolveCloudIds([cloudId, 'unknown'])).toEqual(
        new Map([[cloudId, assetIds[0]]])
      );
    });
  }
);
