import type { Services } from './create-services';

/** Loads what the first screen shows. Rejects only when the user's records cannot be read. */
export async function loadServices({
  deviceStateStore,
  recordStore,
  scanStore,
  tripRepository,
  tripStore,
}: Services): Promise<void> {
  const { openCache, handleCacheError } = scanStore.getState();
  await Promise.all([recordStore.load(), deviceStateStore.getState().load()]);
  await openCache();
  await tripRepository
    .listTrips()
    .then((trips) => tripStore.setState({ trips }), handleCacheError);
}

/** Keeps loaded services up to date with the library, the settings and iCloud. Returns the stop function. */
export function startServices(services: Services): () => void {
  const { device, photoLibrary } = services.adapters;
  const { refreshLibrary, handleCacheError } = services.scanStore.getState();
  const updateTrips = () => services.updateTrips().catch(handleCacheError);

  const stopFunctions = [
    device.subscribeToAppState((isForeground) => {
      void services.noteDraftStore.getState().saveDrafts();
      if (isForeground) void refreshLibrary();
    }),
    photoLibrary.subscribeToChanges(refreshLibrary),
    services.preferenceStore.subscribe(updateTrips),
    services.skipPlaceStore.subscribe(updateTrips),
    services.syncEngine.start(),
  ];

  // The previous run may have ended between a write and its detection.
  void updateTrips();
  services.noteStore
    .getState()
    .resolvePhotoNotes(services.photoRepository)
    .catch(handleCacheError);
  void refreshLibrary();

  return () => stopFunctions.forEach((stop) => stop());
}
