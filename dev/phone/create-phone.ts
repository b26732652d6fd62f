import { type Adapters, SyncError } from '@/shared/ports';

import { browserFileTransfer } from '../adapters/browser-file-transfer';
import { getBrowserLocale } from '../adapters/browser-locale';
import { createFakeDevice, systemClock } from '../adapters/fake-device';
import { createIndexedDbStorage } from '../adapters/indexed-db-storage';
import { pointerMotionSensor } from '../adapters/pointer-motion-sensor';
import { applyStorageLimit } from '../adapters/storage-limit';
import { createWorkerDatabase } from '../adapters/worker-database';
import { loadFonts } from '../fonts';
import { SYSTEM_STRINGS } from '../system-ui/strings';
import { showSystemSettings } from '../system-ui/system-settings';
import type { UrlParameters } from '../url-parameters';
import { createDevControls } from './dev-controls';
import { loadLibrarySource } from './library-source';
import { createPhoneLibrary } from './phone-library';
import { createSystemStore } from './system-store';

/** Assembles the stand-ins of one simulated phone from its saved state. */
export async function createPhone(parameters: UrlParameters) {
  const locale = getBrowserLocale(parameters.language);
  const language = locale.languageTags[0].startsWith('ja') ? 'ja' : 'en';
  const strings = SYSTEM_STRINGS[language];
  document.documentElement.lang = language;
  const [, source] = await Promise.all([
    loadFonts(language),
    loadLibrarySource(parameters),
  ]);

  const system = createSystemStore(parameters.device);
  const photoLibrary = createPhoneLibrary(source, parameters, strings);
  const device = createFakeDevice({
    locale,
    async openSystemSettings() {
      controls.setForeground(false);
      void showSystemSettings(strings, controls.getStatus().access).then(
        controls.setAccess
      );
    },
  });
  device.setOnline(system.getState().isOnline);
  system.subscribe(({ isForeground, isOnline }) => {
    device.setForeground(isForeground);
    device.setOnline(isOnline);
  });
  document.addEventListener('visibilitychange', () =>
    controls.setForeground(!document.hidden)
  );

  const namespace = `tabiobi/${parameters.device}`;
  const adapters: Adapters = {
    clock: systemClock,
    database: createWorkerDatabase(`${namespace}/sqlite/${source.libraryId}`),
    device,
    fileTransfer: browserFileTransfer,
    mapRenderer: { InteractiveMap: () => null, StaticMap: () => null },
    motionSensor: pointerMotionSensor,
    photoLibrary,
    storage: createIndexedDbStorage(`${namespace}/storage`),
    subjectSegmenter: { segmentSubject: async () => 'unsupported' },
    syncStore: {
      getStatus: async () => ({ state: 'unsupported' }),
      pushRecord: () => Promise.reject(new SyncError('signedOut')),
      pullRecords: () => Promise.reject(new SyncError('signedOut')),
      subscribeToChanges: () => () => {},
    },
  };
  const controls = createDevControls(adapters, photoLibrary, system);

  return {
    adapters: {
      ...adapters,
      ...applyStorageLimit(adapters, () => system.getState().isStorageFull),
    },
    controls,
  };
}
