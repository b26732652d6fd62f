import type { DeviceLocale } from '@/shared/ports';

const LOCALE_BY_LANGUAGE = { en: 'en-US', ja: 'ja-JP' };
const NON_METRIC_COUNTRY_CODES = ['US', 'LR', 'MM'];

/** `language` overrides the browser's locale with that language's main one. */
export function getBrowserLocale(language?: 'en' | 'ja'): DeviceLocale {
  const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(
    language && LOCALE_BY_LANGUAGE[language],
    { hour: 'numeric' }
  ).resolvedOptions();
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } =
    new Intl.Locale(languageTag).maximize();
  return {
    languageTags: [languageTag],
    countryCode: locale.region ?? null,
    usesMetricUnits: !NON_METRIC_COUNTRY_CODES.includes(locale.region ?? ''),
    uses24HourClock: !hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 7) % 7,
  };
}
