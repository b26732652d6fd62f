import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { AndroidConfig } from 'expo/config-plugins';

import packageJson from '../../package.json';
import { PROJECT_DIRECTORY, runExpo } from './expo-cli';

const EXPECTED_IOS_PERMISSIONS = [
  // For expo-dev-client, which removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'HIGH_SAMPLING_RATE_SENSORS',
  // For Metro; plugins/android.ts removes it from release builds.
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

interface IntrospectedConfig {
  locales: Record<string, { ios: Record<string, string> }>;
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
  _internal: {
    modResults: {
      android: { manifest: AndroidConfig.Manifest.AndroidManifest };
    };
  };
}

/** Introspects as EAS Build would. An empty `iCloudSetting` selects the default. */
function introspectConfig(iCloudSetting: string): IntrospectedConfig {
  return JSON.parse(
    runExpo('cli', ['config', '--type', 'introspect', '--json'], {
      EAS_BUILD: 'true',
      TABIOBI_ICLOUD: iCloudSetting,
    })
  );
}

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function listLibraryPermissions(): string[] {
  return Object.keys(packageJson.dependencies)
    .map((name) =>
      path.join(
        PROJECT_DIRECTORY,
        'node_modules',
        name,
        'android/src/main/AndroidManifest.xml'
      )
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g
      ),
    ])
    .map(([, name]) => name);
}

function checkAndroidPermissions({ _internal }: IntrospectedConfig) {
  const { manifest } = _internal.modResults.android.manifest;
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove')
      permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosPermissions({
  ios: { infoPlist },
  locales,
}: IntrospectedConfig) {
  const permissions = Object.keys(infoPlist).filter((key) =>
    key.endsWith('UsageDescription')
  );
  assert.deepEqual(permissions.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.equal(
    locales.en.ios.NSPhotoLibraryUsageDescription,
    infoPlist.NSPhotoLibraryUsageDescription
  );
  assert.match(
    locales.ja.ios.NSPhotoLibraryUsageDescription,
    /\p{Script=Hiragana}/u
  );
}

export function checkAppConfig() {
  const config = introspectConfig('');
  checkIosPermissions(config);
  checkAndroidPermissions(config);
  assert.ok(
    config.ios.infoPlist.UIApplicationSceneManifest,
    'Info.plist lacks UIApplicationSceneManifest, which iOS 27 requires'
  );
  assert.deepEqual(config.ios.entitlements, {
    'aps-environment': 'development',
    'com.apple.developer.icloud-container-environment': 'Production',
    'com.apple.developer.icloud-container-identifiers': [
      config.ios.infoPlist.TabiobiICloudContainer,
    ],
    'com.apple.developer.icloud-services': ['CloudKit'],
  });

  const { ios: iosWithoutICloud } = introspectConfig('off');
  assert.deepEqual(iosWithoutICloud.entitlements, {});
  assert.equal(iosWithoutICloud.infoPlist.TabiobiICloudContainer, undefined);
}
