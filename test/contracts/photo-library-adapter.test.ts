import {
  ANDROID,
  ANDROID_10,
  IOS,
  IOS_FALLBACK,
  listRemainingIds,
} from './photo-libraries';

test.each([
  {
    ...IOS,
    expected: { canFavorite: true, canHide: true, hasDeletePrompt: true },
  },
  {
    ...IOS_FALLBACK,
    expected: { canFavorite: true, canHide: false, hasDeletePrompt: true },
  },
  {
    ...ANDROID,
    expected: { canFavorite: true, canHide: false, hasDeletePrompt: true },
  },
  {
    ...ANDROID_10,
    expected: { canFavorite: false, canHide: false, hasDeletePrompt: false },
  },
])(
  '$name reports only the actions that it can perform',
  ({ createFixture, expected }) => {
    expect(createFixture().library.capabilities).toEqual(expected);
  }
);

test.each([IOS_FALLBACK, ANDROID])(
  '$name has no change history or cloud IDs',
  async ({ createFixture }) => {
    const { library, assetIds } = createFixture();
    expect(await library.getChangeToken()).toBeNull();
    expect(await library.getChanges('0:0')).toBeNull();
    expect(await library.getCloudIds(assetIds)).toEqual(new Map());
  }
);

test('iOS omits a cloud ID whose hash is still empty', async () => {
  const { library, photoKit, assetIds } = IOS.createFixture({ assetCount: 2 });
  jest.spyOn(photoKit, 'getCloudIds').mockResolvedValue({
    '0/L0/001': '0:001:',
    '1/L0/001': '1:001:AZx+9/k',
  });
  expect(await library.getCloudIds(assetIds)).toEqual(
    new Map([[assetIds[1], '1:001:AZx+9/k']])
  );
});

test.each([IOS, ANDROID])(
  '$name restarts a listing whose cursor is from an earlier launch',
  async ({ createFixture }) => {
    const { nextCursor } = await createFixture().library.listAssets(null, 2);
    const { library, assetIds } = createFixture();
    await library.listAssets(null, 1);
    expect(await listRemainingIds(library.listAssets, nextCursor, 2)).toEqual(
      assetIds
    );
  }
);

test.each([1, 1500, 3900])(
  'Android skips no image when %i are deleted between its queries',
  async (deletedCount) => {
    const { library, system, mediaLibrary, assetIds } = ANDROID.createFixture({
      assetCount: 7000,
    });
    const { exeForMetadata } = mediaLibrary.Query.prototype;
    let queryCount = 0;
    mediaLibrary.Query.prototype.exeForMetadata = function () {
      if (++queryCount === 3)
        system.removeAssets(assetIds.slice(0, deletedCount));
      return exeForMetadata.call(this);
    };
    expect(await listRemainingIds(library.listAssets, null, 1000)).toEqual(
      assetIds.slice(deletedCount)
    );
  }
);

test('Android lists the other images when one file cannot be opened', async () => {
  const { library, mediaLibrary, assetIds } = ANDROID.createFixture();
  jest
    .spyOn(mediaLibrary.Asset.prototype, 'getLocation')
    .mockRejectedValueOnce(new Error('FileNotFoundException'));
  expect(await listRemainingIds(library.listAssets, null, 10)).toEqual(
    assetIds.slice(1)
  );
});
