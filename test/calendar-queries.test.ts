import {
  createAssets,
  createFakePhotoLibrary,
  createTestAdapters,
} from './support';
import { launchServices } from './support/test-services';

async function scanPhotos(literals) {
  const assets = createAssets(
    literals.map((literal) => ({ lat: 48.86, lon: 2.29, ...literal }))
  );
  const photoLibrary = createFakePhotoLibrary({ assets, access: 'granted' });
  const services = await launchServices(createTestAdapters({ photoLibrary }));
  await services.scanStore.getState().refreshLibrary();
  return services.photoRepository;
}

it('listBoundaryDates returns both sides of each long gap, and skips dates within a year', async () => {
  const boundaryDates = [
    '1969-12-31',
    '2024-01-10',
    '2024-11-10',
    '2099-12-31',
  ];
  const repository = await scanPhotos(
    [...boundaryDates, '2024-05-10'].map((date) => ({ time: `${date}T12:00Z` }))
  );
  expect((await repository.listBoundaryDates()).sort()).toEqual(boundaryDates);
});

it('listDayCovers prefers a landscape photo, then a favorite', async () => {
  const literals = [
    { assetId: 'a', time: '2024-05-07T10:00Z', width: 100, isFavorite: true },
    { assetId: 'b', time: '2024-05-07T11:00Z' },
    { assetId: 'c', time: '2024-05-07T12:00Z', isFavorite: true },
    { assetId: 'd', time: '2024-05-08T10:00Z', width: 100 },
  ];
  const repository = await scanPhotos(literals);
  const covers = await repository.listDayCovers(['a', 'b', 'c', 'd']);
  expect(covers.map(({ assetId }) => assetId)).toEqual(['c', 'd']);
});
