import { systemClock } from '@/app/adapters/clock';
import { type Adapters, SyncError } from '@/shared/ports';

import { createFakeDevice } from '../../dev/adapters/fake-device';
import { createFakePhotoLibrary } from '../../dev/adapters/fake-photo-library';
import { createMemoryStorage } from '../../dev/adapters/memory-storage';
import { createNodeDatabase } from './node-database';

const ignoreSubscription = () => () => {};
const rejectSyncRequest = () => Promise.reject(new SyncError('signedOut'));

const INERT_ADAPTERS: Pick<
  Adapters,
  | 'fileTransfer'
  | 'mapRenderer'
  | 'motionSensor'
  | 'subjectSegmenter'
  | 'syncStore'
> = {
  fileTransfer: { shareJsonFile: async () => {}, pickFile: async () => null },
  mapRenderer: { InteractiveMap: () => null, StaticMap: () => null },
  motionSensor: { subscribeToTilt: ignoreSubscription },
  subjectSegmenter: { segmentSubject: async () => 'unsupported' },
  syncStore: {
    getStatus: async () => ({ state: 'unsupported' }),
    pushRecord: rejectSyncRequest,
    pullRecords: rejectSyncRequest,
    subscribeToChanges: ignoreSubscription,
  },
};

/** A phone in memory with an empty library, full access and no iCloud. Runs on plain Node. */
export function createTestAdapters<
  Overrides extends Partial<Adapters> = object,
>(overrides = {} as Overrides) {
  return {
    ...INERT_ADAPTERS,
    clock: systemClock,
    database: createNodeDatabase(),
    device: createFakeDevice(),
    photoLibrary: createFakePhotoLibrary(),
    storage: createMemoryStorage(),
    ...overrides,
  };
}
