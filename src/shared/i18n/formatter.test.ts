import { createFormatter } from './formatter';
import { resolveLanguage } from './language';

function createLocale(countryCode, overrides = {}) {
  return {
    languageTags: ['en'],
    countryCode,
    usesMetricUnits: true,
    uses24HourClock: true,
    firstWeekday: 0,
    ...overrides,
  };
}

it.each([
  ['en', 'US', '2026-05-02', '2026-05-02', 'monthDay', 'May 2'],
  ['en', 'US', '2026-05-02', '2026-05-06', 'monthDay', 'May 2 – 6'],
  ['en', 'US', '2026-05-02', '2026-05-06', 'date', 'May 2 – 6, 2026'],
  ['en', 'US', '2026-05-30', '2026-06-02', 'date', 'May 30 – Jun 2, 2026'],
  [
    'en',
    'US',
    '2025-12-30',
    '2026-01-02',
    'date',
    'Dec 30, 2025 – Jan 2, 2026',
  ],
  ['en', 'GB', '2026-05-02', '2026-05-06', 'date', '2 – 6 May 2026'],
  ['ja', 'JP', '2026-05-02', '2026-05-06', 'date', '2026年5月2日〜6日'],
  ['ja', 'US', '2026-05-30', '2026-06-02', 'monthDay', '5月30日〜6月2日'],
])(
  'formats a %s-%s range from %s to %s in the %s style',
  (language, countryCode, startDate, endDate, style, expected) => {
    expect(
      createFormatter(language, createLocale(countryCode)).formatDateRange(
        startDate,
        endDate,
        style
      )
    ).toBe(expected);
  }
);

it('formats the time in the zone of the photo', () => {
  const { formatTime } = createFormatter('ja', createLocale('JP'));
  expect(formatTime(Date.parse('2026-07-01T22:30:00Z'), 'Europe/Paris')).toBe(
    '0:30'
  );
});

it.each([
  [true, 500, '500 m'],
  [true, 2540, '2.5 km'],
  [false, 100, '328 ft'],
  [false, 8047, '5 mi'],
])(
  'formats a distance when usesMetricUnits is %s and meters is %d',
  (usesMetricUnits, meters, expected) => {
    expect(
      createFormatter(
        'en',
        createLocale('US', { usesMetricUnits })
      ).formatDistance(meters)
    ).toBe(expected);
  }
);

it.each([
  ['system', ['fr-FR', 'ja-JP', 'en-US'], 'ja'],
  ['system', ['jam-JM'], 'en'],
  ['en', ['ja-JP'], 'en'],
])(
  'resolves the %s setting with the system languages %j',
  (setting, languageTags, expected) => {
    expect(resolveLanguage(setting, createLocale('US', { languageTags }))).toBe(
      expected
    );
  }
);
