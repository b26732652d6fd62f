import { QueryCache, QueryClient } from '@tanstack/react-query';

import { createDeviceStateStore } from '@/entities/device-state/index.domain';
import { createNoteStore } from '@/entities/note/index.domain';
import { createPhotoRepository } from '@/entities/photo/index.domain';
import { createPreferenceStore } from '@/entities/preference/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import { createSkipPlaceStore } from '@/entities/skip-place/index.domain';
import {
  createTripRepository,
  createTripStore,
} from '@/entities/trip/index.domain';
import { createTripUpdater } from '@/features/detect-trips';
import { createNoteDraftStore } from '@/features/edit-note/index.domain';
import { createScanStore } from '@/features/scan-library/index.domain';
import { createSyncEngine } from '@/features/sync-records/index.domain';
import { createRecordTransfer } from '@/features/transfer-records/index.domain';
import { createRecordStore } from '@/shared/lib/record-store';
import type { Adapters } from '@/shared/ports';

export type Services = ReturnType<typeof createServices>;

/** Builds one phone's stores and repositories. It loads without React Native, and reads nothing yet. */
export function createServices(adapters: Adapters, regionIndex: RegionIndex) {
  const { clock, database, device, photoLibrary, storage } = adapters;

  const recordStore = createRecordStore({
    storage,
    clock,
    createUuid: () => device.createUuid(),
  });
  const preferenceStore = createPreferenceStore(recordStore);
  const skipPlaceStore = createSkipPlaceStore(recordStore);
  const noteStore = createNoteStore({ recordStore, photoLibrary });

  const photoRepository = createPhotoRepository(database);
  const tripRepository = createTripRepository(database);
  const tripStore = createTripStore();
  const updateTrips = createTripUpdater({
    appVersion: device.appVersion,
    database,
    photoRepository,
    regionIndex,
    tripRepository,
    tripStore,
    getCriteria() {
      const { homeCountry, homeRegion } =
        preferenceStore.getState().preferences;
      return {
        homeCountry: homeCountry ?? device.getLocale().countryCode,
        homeRegion,
        skipPlaces: skipPlaceStore.getState().skipPlaces,
      };
    },
  });

  // Every query reads SQLite, so results are current until the cache changes, and need no network.
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: 'always', retry: false },
    },
    queryCache: new QueryCache({
      onError: (error) => scanStore.getState().handleCacheError(error),
    }),
  });

  async function invalidateQueries(): Promise<void> {
    // Invalidation alone would keep a query's first fetch, which may have read the previous rows.
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
  }
  tripStore.subscribe(invalidateQueries);

  const scanStore = createScanStore({
    database,
    photoLibrary,
    photoRepository,
    regionIndex,
    async publishChanges() {
      void invalidateQueries();
      await updateTrips();
      await noteStore.getState().resolvePhotoNotes(photoRepository);
    },
  });

  return {
    adapters,
    deviceStateStore: createDeviceStateStore(storage),
    noteDraftStore: createNoteDraftStore(noteStore),
    noteStore,
    photoRepository,
    preferenceStore,
    queryClient,
    recordStore,
    recordTransfer: createRecordTransfer({
      ...adapters,
      recordStore,
      skipPlaceStore,
    }),
    regionIndex,
    scanStore,
    skipPlaceStore,
    syncEngine: createSyncEngine({ ...adapters, recordStore }),
    tripRepository,
    tripStore,
    updateTrips,
  };
}
