import { generateLibrary } from '../../dev/simulation';
import { createFakePhotoLibrary, createTestAdapters } from '../support';
import { launchServices, storeHome } from '../support/test-services';

export const LIBRARY = generateLibrary({ seed: 7, photoCount: 1800 });

export async function createPhone({
  assets = LIBRARY.assets,
  ...overrides
} = {}) {
  const adapters = createTestAdapters({
    photoLibrary: createFakePhotoLibrary({ assets }),
    ...overrides,
  });
  const services = await launchServices(adapters);
  await storeHome(services, LIBRARY);
  return services;
}

export async function createScannedPhone(options) {
  const phone = await createPhone(options);
  await refreshLibrary(phone);
  return phone;
}

export function refreshLibrary(phone) {
  return phone.scanStore.getState().refreshLibrary();
}

export async function readScanResult({
  photoRepository,
  scanStore,
  tripStore,
}) {
  const { error, isComplete } = scanStore.getState();
  return {
    error,
    isComplete,
    photos: await photoRepository.listLocatedPhotos(),
    exclusions: await photoRepository.countExclusions(),
    trips: tripStore.getState().trips,
  };
}

/** Compares with an undisturbed first scan of the phone's current library. */
export async function expectFreshScanResult(phone) {
  const freshPhone = await createScannedPhone({
    assets: phone.adapters.photoLibrary.getReadableAssets(),
  });
  expect(await readScanResult(phone)).toEqual(await readScanResult(freshPhone));
}
