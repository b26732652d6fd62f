import type { DeviceLocale } from '../ports';

export type Language = 'en' | 'ja';

function getLanguageCode(languageTag: string): string {
  return languageTag.split('-')[0];
}

/** For 'system', the first of the phone's languages that the app has; English if there is none. */
export function resolveLanguage(
  setting: Language | 'system',
  locale: DeviceLocale
): Language {
  if (setting !== 'system') return setting;
  return (
    locale.languageTags
      .map(getLanguageCode)
      .find((code) => code === 'en' || code === 'ja') ?? 'en'
  );
}

/** The BCP 47 tag for date and number formats: `language` with the phone's region. */
export function resolveFormatTag(
  language: Language,
  { countryCode }: DeviceLocale
): string {
  return countryCode === null ? language : `${language}-${countryCode}`;
}
