export type PhonePlatform = { os: 'ios' } | { os: 'android'; apiLevel: number };

const ANDROID_11_API_LEVEL = 30;

/** Before Android 11, MediaStore has no favorite flag and no delete prompt. */
export function isLegacyAndroid(platform: PhonePlatform): boolean {
  return platform.os === 'android' && platform.apiLevel < ANDROID_11_API_LEVEL;
}
