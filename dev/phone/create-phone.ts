import { systemClock } from '@/app/adapters/clock';
import { svgMapRenderer } from '@/features/render-svg-map';

import { browserFileTransfer } from '../adapters/browser-file-transfer';
import { getBrowserLocale } from '../adapters/browser-locale';
import { createFakeDevice, type FakeDevice } from '../adapters/fake-device';
import { createIndexedDbStorage } from '../adapters/indexed-db-storage';
import { pointerMotionSensor } from '../adapters/pointer-motion-sensor';
import { applyStorageLimit } from '../adapters/storage-limit';
import { createWorkerDatabase } from '../adapters/worker-database';
import { loadFonts } from '../fonts';
import {
  createBrowserZoneStorage,
  createFakeCloud,
  createFakeSyncStore,
} from '../sync';
import { SYSTEM_STRINGS } from '../system-ui/strings';
import { showSystemSettings } from '../system-ui/system-settings';
import type { UrlParameters } from '../url-parameters';
import { createDevControls } from './dev-controls';
import { loadLibrarySource } from './library-source';
import { runOncePerVersion } from './local-state';
import { createPhoneLibrary } from './phone-library';
import { applySetup, completeOnboarding } from './presets';
import { createSystemStore, type SystemStore } from './system-store';

function followSystemState(
  system: SystemStore,
  device: FakeDevice,
  syncStore: ReturnType<typeof createFakeSyncStore>
) {
  function applyState() {
    const { accountId, isForeground, isOnline, isQuotaExceeded } =
      system.getState();
    // The server must be reachable before the app learns that it is online.
    syncStore.setConditions({ accountId, isOnline, isQuotaExceeded });
    device.setOnline(isOnline);
    device.setForeground(isForeground);
  }
  applyState();
  system.subscribe(applyState);
  document.addEventListener('visibilitychange', () =>
    system.setState({ isForeground: !document.hidden })
  );
}

/** Assembles the stand-ins of one simulated phone from its saved state. */
export async function createPhone(parameters: UrlParameters) {
  const namespace = `tabiobi/${parameters.device}`;
  const locale = getBrowserLocale(parameters.language);
  const language = locale.languageTags[0].startsWith('ja') ? 'ja' : 'en';
  const strings = SYSTEM_STRINGS[language];
  document.documentElement.lang = language;
  const [, source] = await Promise.all([
    loadFonts(language),
    loadLibrarySource(parameters),
  ]);

  const system = createSystemStore(`${namespace}/system`);
  const { photoLibrary, subjectSegmenter } = createPhoneLibrary(
    source,
    parameters,
    strings
  );
  const syncStore = createFakeSyncStore(
    createFakeCloud(createBrowserZoneStorage())
  );
  const device = createFakeDevice({
    locale,
    async openSystemSettings() {
      controls.setForeground(false);
      void showSystemSettings(strings, controls.getStatus().access).then(
        controls.setAccess
      );
    },
  });
  followSystemState(system, device, syncStore);

  const adapters = {
    clock: systemClock,
    database: createWorkerDatabase(`${namespace}/sqlite/${source.libraryId}`),
    device,
    fileTransfer: browserFileTransfer,
    mapRenderer: svgMapRenderer,
    motionSensor: pointerMotionSensor,
    photoLibrary,
    storage: createIndexedDbStorage(`${namespace}/storage`),
    subjectSegmenter,
    syncStore,
  };
  const controls = createDevControls(adapters, photoLibrary, system);

  const setup = window.devSetup;
  if (parameters.onboarding === 'skip') {
    await runOncePerVersion(`${namespace}/onboarding`, source.libraryId, () =>
      completeOnboarding(
        adapters,
        setup?.places ? { ...source, skipPlaces: [] } : source,
        `${namespace}/preset-places`
      )
    );
  }
  if (setup) {
    await runOncePerVersion(`${namespace}/setup`, setup.setupId, () => {
      system.setState({ ...setup.system });
      return applySetup(adapters, setup, photoLibrary.getAllAssets());
    });
  }

  const isStorageFull = () => system.getState().isStorageFull;
  return {
    adapters: { ...adapters, ...applyStorageLimit(adapters, isStorageFull) },
    controls,
  };
}
