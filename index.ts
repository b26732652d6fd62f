import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID as createUuid } from 'expo-crypto';
import * as fileSystem from 'expo-file-system';
import * as linking from 'expo-linking';
import * as localization from 'expo-localization';
import * as mediaLibrary from 'expo-media-library';
import * as network from 'expo-network';
import { DeviceMotion } from 'expo-sensors';
import * as sharing from 'expo-sharing';
import * as splashScreen from 'expo-splash-screen';
import * as sqlite from 'expo-sqlite';
import { AppState, Platform } from 'react-native';

import {
  createDevice,
  createFileTransfer,
  createKeyValueStorage,
  createMotionSensor,
  createPhotoLibrary,
  createSqlDatabase,
  createSubjectSegmenter,
  createSyncStore,
  systemClock,
  type PhonePlatform,
} from '@/app/adapters';
import type * as AppleMap from '@/app/adapters/apple-map';
import { createApp } from '@/app/entrypoint';
import { svgMapRenderer } from '@/features/render-svg-map';
import type { Adapters } from '@/shared/ports';

import { cloudKitModule } from './modules/cloud-kit';
import { photoKitModule } from './modules/photo-kit';
import { visionModule } from './modules/vision';

const platform: PhonePlatform =
  Platform.OS === 'android'
    ? { os: 'android', apiLevel: Platform.Version }
    : { os: 'ios' };

const adapters: Adapters = {
  clock: systemClock,
  // Device backups exclude the cache directory, and a scan can rebuild every row.
  database: createSqlDatabase(
    sqlite,
    new fileSystem.Directory(fileSystem.Paths.cache, 'database')
  ),
  device: createDevice({
    appVersion: Constants.expoConfig?.version ?? '',
    appState: AppState,
    linking,
    localization,
    network,
    createUuid,
    hideSplashScreen: splashScreen.hide,
  }),
  fileTransfer: createFileTransfer({ fileSystem, sharing, platform }),
  mapRenderer:
    Platform.OS === 'ios'
      ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate react-native-maps on Android, where it is not linked.
        (require('@/app/adapters/apple-map') as typeof AppleMap)
          .appleMapRenderer
      : svgMapRenderer,
  motionSensor: createMotionSensor(DeviceMotion),
  photoLibrary: createPhotoLibrary({
    mediaLibrary,
    photoKit: photoKitModule,
    platform,
    createUuid,
  }),
  storage: createKeyValueStorage(AsyncStorage),
  subjectSegmenter: createSubjectSegmenter(visionModule),
  syncStore: createSyncStore(cloudKitModule),
};

void splashScreen.preventAutoHideAsync();
registerRootComponent(createApp(adapters));
