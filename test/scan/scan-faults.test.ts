import { loadBundledRegionIndex } from '@/entities/region/index.domain';

import { applyStorageLimit } from '../../dev/adapters/storage-limit';
import {
  createAssets,
  createNodeDatabase,
  createTestAdapters,
} from '../support';
import { launchServices } from '../support/test-services';
import {
  createPhone,
  createScannedPhone,
  expectFreshScanResult,
  readScanResult,
  refreshLibrary,
} from './scan-support';

const KYOTO = { lat: 35.0394, lon: 135.7292 };

function runAfterFirstBatch(phone, run) {
  const unsubscribe = phone.scanStore.subscribe(({ progress }) => {
    if (!progress?.scannedCount) return;
    unsubscribe();
    run();
  });
}

async function saveNotes({ noteStore, photoRepository }) {
  const [photo] = await photoRepository.listLocatedPhotos();
  await noteStore.getState().saveNote({ type: 'photo', photo }, 'ramen stall');
  await noteStore
    .getState()
    .saveNote({ type: 'day', localDate: photo.localDate }, 'first day');
  return function expectNotes(phone) {
    const { dayNotes, photoNotes } = phone.noteStore.getState();
    expect(photoNotes.get(photo.assetId).text).toBe('ramen stall');
    expect(dayNotes.get(photo.localDate).text).toBe('first day');
  };
}

it('resumes to the same result when the process is killed before any transaction', async () => {
  const expected = await readScanResult(await createScannedPhone());
  let committedCount = 0;
  for (let wasKilled = true; wasKilled; committedCount++) {
    const database = createNodeDatabase();
    let remainingCount = Infinity;
    const runTransaction = (statements) =>
      remainingCount-- > 0
        ? database.runTransaction(statements)
        : Promise.reject(new Error('killed'));
    const phone = await createPhone({
      database: { ...database, runTransaction },
    });
    remainingCount = committedCount;
    await refreshLibrary(phone);
    wasKilled = remainingCount < 0;

    const restarted = await launchServices({ ...phone.adapters, database });
    await Promise.all([restarted.updateTrips(), refreshLibrary(restarted)]);
    expect(await readScanResult(restarted)).toEqual(expected);
  }
  expect(committedCount).toBeGreaterThan(7);
});

it('catches up with changes that the library had during a scan', async () => {
  const phone = await createPhone();
  const { photoLibrary } = phone.adapters;
  const assetIds = photoLibrary.getAllAssets().map((asset) => asset.assetId);
  runAfterFirstBatch(phone, () => {
    photoLibrary.removeAssets([...assetIds.slice(480, 520), assetIds.at(-1)]);
    photoLibrary.updateAsset(assetIds[3], {
      takenAtMs: Date.UTC(2001, 0, 1),
      isHidden: true,
    });
    photoLibrary.addAssets(
      createAssets([{ time: '2026-12-20T10:00Z', ...KYOTO }])
    );
  });
  await refreshLibrary(phone);
  await refreshLibrary(phone);

  await expectFreshScanResult(phone);
});

it('empties the cache when access is revoked during a scan, and keeps the notes', async () => {
  const phone = await createScannedPhone();
  const expectNotes = await saveNotes(phone);
  const { photoLibrary } = phone.adapters;
  runAfterFirstBatch(phone, () => photoLibrary.setAccess('denied'));
  await phone.scanStore.getState().rescanLibrary();
  await refreshLibrary(phone);
  expect(phone.scanStore.getState().access).toBe('denied');
  expect(await readScanResult(phone)).toMatchObject({
    error: null,
    photos: [],
    trips: [],
  });

  photoLibrary.setAccess('granted');
  await refreshLibrary(phone);
  await expectFreshScanResult(phone);
  expectNotes(phone);
});

it.each([
  'DROP TABLE scan_checkpoint',
  'DROP TABLE photo_revision',
  'DROP TABLE photo',
  `UPDATE trip_list SET trips = '[{'`,
])('rebuilds a cache damaged by "%s", and keeps the notes', async (sql) => {
  const phone = await createScannedPhone();
  const expectNotes = await saveNotes(phone);
  await phone.adapters.database.runTransaction([{ sql }]);

  const restarted = await launchServices(phone.adapters);
  await restarted.queryClient.prefetchQuery({
    queryKey: ['screen'],
    queryFn: () =>
      Promise.all([
        restarted.photoRepository.countPhotos(),
        restarted.photoRepository.getRevision(),
      ]),
    gcTime: Infinity,
  });
  await refreshLibrary(restarted);
  await expectFreshScanResult(restarted);
  expectNotes(restarted);
});

it('reports full storage, and completes the scan when space is free', async () => {
  let isStorageFull = false;
  const phone = await createPhone(
    applyStorageLimit(createTestAdapters(), () => isStorageFull)
  );
  runAfterFirstBatch(phone, () => (isStorageFull = true));
  await refreshLibrary(phone);
  expect(phone.scanStore.getState()).toMatchObject({
    error: 'storageFull',
    progress: null,
  });

  isStorageFull = false;
  await refreshLibrary(phone);
  await expectFreshScanResult(phone);
});

it('locates cached photos again when the map data version changes', async () => {
  const phone = await createScannedPhone({
    assets: createAssets([{ time: '2024-05-03T01:00Z', ...KYOTO }]),
  });
  const regionIndex = loadBundledRegionIndex();
  const restarted = await launchServices(phone.adapters, {
    ...regionIndex,
    dataVersion: 'next',
    locatePoint: (lat, lon) => ({
      ...regionIndex.locatePoint(lat, lon),
      regionCode: 'JP-25',
    }),
  });
  await refreshLibrary(restarted);

  expect(phone.tripStore.getState().trips).toMatchObject([
    { groupingKey: 'JP-26' },
  ]);
  expect(restarted.tripStore.getState().trips).toMatchObject([
    { groupingKey: 'JP-25' },
  ]);
});

it('dates photos from 1970 and 2099, and does not take the future one as the newest', async () => {
  const times = ['1970-01-01T00:00Z', '2024-05-03T01:00Z', '2099-12-31T20:00Z'];
  const phone = await createScannedPhone({
    assets: createAssets(times.map((time) => ({ time, ...KYOTO }))),
  });

  expect(
    phone.tripStore.getState().trips.map((trip) => trip.startDate)
  ).toEqual(['1970-01-01', '2024-05-03', '2100-01-01']);
  expect(await phone.photoRepository.listBoundaryDates()).toEqual([
    '1970-01-01',
    '2024-05-03',
    '2100-01-01',
  ]);
  expect(
    await phone.photoRepository.getNewestPastDate(Date.UTC(2027, 0, 1))
  ).toBe('2024-05-03');
});

it('makes one trip of 20,000 photos with one time and location', async () => {
  const phone = await createScannedPhone({
    assets: createAssets(
      Array(20_000).fill({ time: '2024-05-03T01:00Z', ...KYOTO })
    ),
  });
  const { trips } = phone.tripStore.getState();
  const [day] = await phone.tripRepository.listTripDays(trips[0].id);

  expect(trips).toMatchObject([{ photoCount: 20_000 }]);
  expect(day.assetIds).toEqual(
    await phone.photoRepository.listDayAssetIds('2024-05-03')
  );
});

it('repeats a failed rescan, and moves trips whose local date has changed', async () => {
  let isStorageFull = false;
  const { adapters, regionIndex } = await createScannedPhone({
    assets: createAssets([{ time: '2024-05-03T16:00Z', ...KYOTO }]),
    ...applyStorageLimit(createTestAdapters(), () => isStorageFull),
  });
  const phone = await launchServices(adapters, {
    ...regionIndex,
    locatePoint: (lat, lon) => ({
      ...regionIndex.locatePoint(lat, lon),
      tzId: 'UTC',
    }),
  });
  isStorageFull = true;
  await phone.scanStore.getState().rescanLibrary();
  expect(phone.tripStore.getState().trips).toMatchObject([
    { startDate: '2024-05-04' },
  ]);

  isStorageFull = false;
  await refreshLibrary(phone);
  expect(phone.tripStore.getState().trips).toMatchObject([
    { startDate: '2024-05-03' },
  ]);
});

it.each([false, true])(
  'counts a photo once when it moves during a scan without change history (hidden: %s)',
  async (isHidden) => {
    const phone = await createPhone();
    const { photoLibrary } = phone.adapters;
    photoLibrary.addAssets(
      createAssets([{ time: '2026-12-20T10:00Z', ...KYOTO }])
    );
    runAfterFirstBatch(phone, () =>
      photoLibrary.updateAsset('asset-0', {
        takenAtMs: Date.UTC(2001, 0, 1),
        isHidden,
      })
    );
    await refreshLibrary(phone);
    photoLibrary.expireChangeTokens();
    await refreshLibrary(phone);

    await expectFreshScanResult(phone);
  }
);
