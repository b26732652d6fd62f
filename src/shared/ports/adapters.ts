import type { Clock, Device } from './device';
import type { FileTransfer } from './file-transfer';
import type { KeyValueStorage } from './key-value-storage';
import type { MapRenderer } from './map-renderer';
import type { MotionSensor } from './motion-sensor';
import type { PhotoLibrary } from './photo-library';
import type { SqlDatabase } from './sql-database';
import type { SubjectSegmenter } from './subject-segmenter';
import type { SyncStore } from './sync-store';

/** One implementation of every port. An entry point passes it to `createApp`. */
export interface Adapters {
  clock: Clock;
  database: SqlDatabase;
  device: Device;
  fileTransfer: FileTransfer;
  mapRenderer: MapRenderer;
  motionSensor: MotionSensor;
  photoLibrary: PhotoLibrary;
  storage: KeyValueStorage;
  subjectSegmenter: SubjectSegmenter;
  syncStore: SyncStore;
}
