import { createNoteStore } from '@/entities/note/index.domain';
import { createPreferenceStore } from '@/entities/preference/index.domain';
import { createSkipPlaceStore } from '@/entities/skip-place/index.domain';
import { createSyncEngine } from '@/features/sync-records/index.domain';
import { createRecordStore } from '@/shared/lib/record-store';
import type { Clock } from '@/shared/ports';

import { createFakeDevice } from '../../adapters/fake-device';
import { createMemoryStorage } from '../../adapters/memory-storage';
import type { FakeCloud } from '../fake-cloud';
import { createFakeSyncStore } from '../fake-sync-store';
import { injectFaults, NO_FAULTS, type Faults } from './faulty-ports';
import { createPhotoSource, type SimulatedPhoto } from './simulated-photos';

interface PhoneOptions {
  /** Unique per phone; the prefix of its UUIDs. */
  name: string;
  cloud: FakeCloud;
  clock: Clock;
  photos?: SimulatedPhoto[];
  isOnline?: boolean;
  storedEntries?: Map<string, string>;
}

export type SimulatedPhone = Awaited<ReturnType<typeof launchPhone>>;

/** Runs the app's record stores and sync engine on fake ports. */
export async function launchPhone({
  name,
  cloud,
  clock,
  photos = [],
  isOnline = true,
  storedEntries = new Map(),
}: PhoneOptions) {
  let uuidCount = 0;
  const createUuid = () => `${name}-${++uuidCount}`;
  const device = { ...createFakeDevice(), createUuid };
  const storage = createMemoryStorage(storedEntries);
  const syncStore = createFakeSyncStore(cloud);
  const photoSource = createPhotoSource(photos);

  function setOnline(value: boolean): void {
    syncStore.setConditions({ isOnline: value });
    device.setOnline(value);
  }

  async function launchApp(faults: Faults) {
    const ports = injectFaults({ clock, storage, syncStore }, faults);
    const recordStore = createRecordStore({ ...ports, createUuid });
    const noteStore = createNoteStore({
      recordStore,
      photoLibrary: photoSource,
    });
    const preferenceStore = createPreferenceStore(recordStore);
    const skipPlaceStore = createSkipPlaceStore(recordStore);
    const { statusStore, start } = createSyncEngine({
      ...ports,
      recordStore,
      device,
    });
    await recordStore.load();
    await noteStore.getState().resolvePhotoNotes(photoSource);
    return {
      faults,
      recordStore,
      noteStore,
      preferenceStore,
      skipPlaceStore,
      statusStore,
      stopSync: start(),
    };
  }

  /** Kills the process without warning, and replaces the stores with those of a new one. */
  async function restartApp(): Promise<void> {
    phone.faults.hasCrashed = true;
    phone.stopSync();
    const { clockSkewMs, latencyMs } = phone.faults;
    Object.assign(
      phone,
      await launchApp({ ...NO_FAULTS, clockSkewMs, latencyMs })
    );
  }

  setOnline(isOnline);
  const phone = {
    ...(await launchApp({ ...NO_FAULTS })),
    name,
    device,
    photos,
    photoSource,
    storedEntries,
    syncStore,
    setOnline,
    restartApp,
  };
  return phone;
}
