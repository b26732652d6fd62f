import { HOUR_MS } from './durations';
import { getUtcOffsetMs } from './utc-offset';

const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Asia/Kolkata', 5.5],
  ['Etc/UTC', 0],
  ['America/Ciudad_Juarez', -6],
  ['America/Coyhaique', -4],
  ['America/Nuuk', -1],
  ['America/Punta_Arenas', -3],
  ['Asia/Atyrau', 5],
  ['Asia/Famagusta', 3],
  ['Asia/Qostanay', 5],
  ['Asia/Yangon', 6.5],
  ['Europe/Kyiv', 3],
  ['Europe/Saratov', 4],
  ['Pacific/Kanton', 13],
])(
  'the July 2024 offset of %s is %d hours when Intl rejects that ID',
  (tzId, expectedHours) => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === tzId)
        throw new RangeError('Incorrect timeZone information provided');
      return new DateTimeFormat(locale, options);
    });
    expect(getUtcOffsetMs(Date.UTC(2024, 6), tzId)).toBe(
      expectedHours * HOUR_MS
    );
  }
);
