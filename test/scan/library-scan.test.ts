import { createAssets } from '../support';
import { launchServices } from '../support/test-services';
import {
  createPhone,
  createScannedPhone,
  expectFreshScanResult,
  LIBRARY,
  refreshLibrary,
} from './scan-support';

const PARIS = { lat: 48.8584, lon: 2.2945 };

function changeTenAssets({ adapters: { photoLibrary }, tripStore }) {
  const assetIds = tripStore
    .getState()
    .trips.slice(0, 9)
    .map((trip) => trip.coverAssetId);
  photoLibrary.removeAssets(assetIds.slice(0, 3));
  assetIds
    .slice(3, 6)
    .forEach((assetId) =>
      photoLibrary.updateAsset(assetId, { isHidden: true })
    );
  assetIds.slice(6).forEach((assetId) =>
    photoLibrary.updateAsset(assetId, {
      ...PARIS,
      takenAtMs: Date.UTC(2001, 0, 1),
    })
  );
  photoLibrary.addAssets(
    createAssets([{ time: '2010-05-03T10:00Z', ...PARIS }])
  );
}

it('publishes the newest trips and a progress count before the scan ends', async () => {
  const phone = await createPhone();
  const publications = [];
  phone.tripStore.subscribe(({ trips }) =>
    publications.push({
      newestTrip: trips.at(-1),
      progress: phone.scanStore.getState().progress,
    })
  );
  await refreshLibrary(phone);

  expect(publications[0]).toEqual({
    newestTrip: phone.tripStore.getState().trips.at(-1),
    progress: { scannedCount: 500, totalCount: 1800 },
  });
  expect(phone.scanStore.getState()).toMatchObject({
    progress: null,
    isComplete: true,
  });
});

it('counts excluded assets by reason', async () => {
  const photo = { time: '2024-05-03T10:00Z', ...PARIS };
  const { photoRepository } = await createScannedPhone({
    assets: createAssets([
      photo,
      { ...photo, mediaSubtype: 'video' },
      { ...photo, mediaSubtype: 'screenshot' },
      { ...photo, isHidden: true },
      { ...photo, lat: 0, lon: 0 },
      { ...photo, lat: NaN },
      PARIS,
    ]),
  });

  expect(await photoRepository.countPhotos()).toBe(1);
  expect(await photoRepository.countExclusions()).toEqual([
    { reason: 'noLocation', assetCount: 2 },
    { reason: 'hidden', assetCount: 1 },
    { reason: 'noTime', assetCount: 1 },
    { reason: 'screenshot', assetCount: 1 },
    { reason: 'video', assetCount: 1 },
  ]);
});

it.each([false, true])(
  'reads only the changed assets (change token expired: %s)',
  async (isExpired) => {
    const phone = await createScannedPhone();
    const { photoLibrary } = phone.adapters;
    changeTenAssets(phone);
    if (isExpired) photoLibrary.expireChangeTokens();
    await refreshLibrary(phone);

    expect(photoLibrary.readCounts).toEqual({
      listAssets: 1800,
      listAssetVersions: isExpired ? 1798 : 0,
      getAssets: 7,
    });
    await expectFreshScanResult(phone);
  }
);

it('runs no detection after a favorite or a new screenshot', async () => {
  const phone = await createScannedPhone();
  const { trips } = phone.tripStore.getState();
  const { photoLibrary } = phone.adapters;
  await photoLibrary.setFavorite(trips[0].coverAssetId, true);
  photoLibrary.addAssets(createAssets([{ mediaSubtype: 'screenshot' }]));
  await refreshLibrary(phone);

  expect(phone.tripStore.getState().trips).toBe(trips);
  expect(
    await phone.photoRepository.getPhotos([trips[0].coverAssetId])
  ).toMatchObject([{ isFavorite: true }]);
});

it('shows stored trips after a restart without reading assets or detecting', async () => {
  const phone = await createScannedPhone();
  const restarted = await launchServices(phone.adapters);
  const { trips } = restarted.tripStore.getState();
  await Promise.all([restarted.updateTrips(), refreshLibrary(restarted)]);

  expect(trips).toEqual(phone.tripStore.getState().trips);
  expect(restarted.tripStore.getState().trips).toBe(trips);
  expect(phone.adapters.photoLibrary.readCounts).toEqual({
    listAssets: 1800,
    listAssetVersions: 0,
    getAssets: 0,
  });
});

it('recomputes trips for a new Place to Skip without reading the library', async () => {
  const phone = await createScannedPhone({
    assets: createAssets([{ time: '2024-05-03T10:00Z', ...PARIS }]),
  });
  expect(phone.tripStore.getState().trips).toHaveLength(1);
  await phone.skipPlaceStore.getState().addSkipPlace({
    ...LIBRARY.skipPlaces[0],
    ...PARIS,
    validFrom: null,
    validTo: null,
  });
  await phone.updateTrips();

  expect(phone.tripStore.getState().trips).toEqual([]);
  expect(phone.adapters.photoLibrary.readCounts).toEqual({
    listAssets: 1,
    listAssetVersions: 0,
    getAssets: 0,
  });
});

it('reads every asset again on a rescan and keeps the trip IDs', async () => {
  const phone = await createScannedPhone();
  const { trips } = phone.tripStore.getState();
  await phone.scanStore.getState().rescanLibrary();

  expect(phone.adapters.photoLibrary.readCounts.listAssets).toBe(3600);
  expect(phone.tripStore.getState().trips).toEqual(trips);
});

it('follows a change to limited access and back to full access', async () => {
  const phone = await createScannedPhone();
  for (const access of ['limited', 'granted']) {
    phone.adapters.photoLibrary.setAccess(access);
    await refreshLibrary(phone);
    await expectFreshScanResult(phone);
  }
});

it('samples day previews evenly, by local date', async () => {
  const assets = createAssets(
    Array.from({ length: 12 }, (_, index) => ({
      takenAtMs: Date.UTC(2024, 4, 31, 12 + index),
      ...PARIS,
    }))
  );
  const { photoRepository } = await createScannedPhone({ assets });

  expect(
    await photoRepository.getDayPreviews('2024-05-01', '2024-05-31', 3)
  ).toEqual({
    '2024-05-31': {
      photoCount: 10,
      assetIds: ['asset-0', 'asset-4', 'asset-7'],
    },
  });
  expect(await photoRepository.listDayAssetIds('2024-06-01')).toEqual([
    'asset-10',
    'asset-11',
  ]);
});
