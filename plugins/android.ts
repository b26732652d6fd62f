import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withDangerousMod,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** 10,000 notes of 200 Japanese characters exceed AsyncStorage's default limit of 6 MB. */
const ASYNC_STORAGE_LIMIT_MB = 256;

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        'AsyncStorage_db_size_in_MB',
        String(ASYNC_STORAGE_LIMIT_MB)
      );
    return modConfig;
  });

/** Only debug builds use the network, to reach Metro; `blockedPermissions` would affect them too. */
export const withoutReleaseInternetAccess: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release'
      );
      await mkdir(directory, { recursive: true });
      await writeFile(
        path.join(directory, 'AndroidManifest.xml'),
        RELEASE_MANIFEST
      );
      return modConfig;
    },
  ]);
