import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import {
  withAsyncStorageSize,
  withoutReleaseInternetAccess,
} from './plugins/android';
import { COLORS, FONT_FAMILY } from './src/shared/config/tokens';
import packageJson from './package.json';

const APP_NAME = 'Tabiobi';
/** Must be unique across Apple teams. It is also the Android package name. */
const BUNDLE_ID = 'app.tabiobi';
const ICLOUD_CONTAINER = `iCloud.${BUNDLE_ID}`;

/** `TABIOBI_ICLOUD=off` builds for a free Apple account, which cannot sign the iCloud and push entitlements. */
const ICLOUD_SETTING = process.env.TABIOBI_ICLOUD || 'on';
if (ICLOUD_SETTING !== 'on' && ICLOUD_SETTING !== 'off')
  throw new Error(
    `TABIOBI_ICLOUD must be "on" or "off", got "${ICLOUD_SETTING}"`
  );
const HAS_ICLOUD = ICLOUD_SETTING === 'on';

const ICLOUD_ENTITLEMENTS = {
  'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER],
  'com.apple.developer.icloud-services': ['CloudKit'],
  // For CloudKit's silent pushes. Distribution signing changes the value to 'production'.
  'aps-environment': 'development',
  // EAS Build signs for distribution, and Xcode refuses an ad hoc export without this value.
  ...(process.env.EAS_BUILD && {
    'com.apple.developer.icloud-container-environment': 'Production',
  }),
};

const PHOTO_PERMISSION_TEXTS = {
  en: `${APP_NAME} uses the dates and places of your photos to find your trips and show them on a calendar. Your photos are never copied or uploaded.`,
  ja: `写真の撮影日時と場所から旅を見つけて、カレンダーに表示します。${APP_NAME}が写真をコピーしたりアップロードしたりすることはありません。`,
};

/** The required-reason APIs that React Native, the Expo libraries and SQLite call. */
const PRIVACY_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

/** Added by libraries or by the project template, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'ACTIVITY_RECOGNITION',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const FONT_DEFINITIONS = [
  '400Regular',
  '500Medium',
  '600SemiBold',
  '700Bold',
].map((style) => ({
  path: `node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
  weight: parseInt(style, 10),
}));

const config: ExpoConfig = {
  name: APP_NAME,
  slug: packageJson.name,
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: COLORS.background,
  primaryColor: COLORS.accent,
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXTS.en } },
    ja: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXTS.ja } },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: HAS_ICLOUD ? ICLOUD_ENTITLEMENTS : {},
    infoPlist: {
      // AsyncStorage opts out of device backups by default, which would lose unsynced notes in a restore.
      RCTAsyncStorageExcludeFromBackup: false,
      // The CloudKit module stays inactive without this key.
      ...(HAS_ICLOUD && { TabiobiICloudContainer: ICLOUD_CONTAINER }),
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })
      ),
    },
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.surface,
    },
    // Shows no prompt. Without it expo-sensors samples at 5 Hz, too slowly for the banner tilt.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(
      (name) => `android.permission.${name}`
    ),
  },
  plugins: [
    // An app built with Xcode 27 does not launch on iOS 27 without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTO_PERMISSION_TEXTS.en,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-localization',
      { supportedLocales: Object.keys(PHOTO_PERMISSION_TEXTS) },
    ],
    [
      'expo-font',
      {
        ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
        android: {
          fonts: [
            { fontFamily: FONT_FAMILY, fontDefinitions: FONT_DEFINITIONS },
          ],
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 168,
        backgroundColor: COLORS.background,
      },
    ],
    // Listing the library's own plugin stops Expo's fallback from adding location permissions.
    'react-native-maps',
  ],
};

export default withoutReleaseInternetAccess(withAsyncStorageSize(config));
