import range from 'lodash/range';

import { skipPlaceFieldsSchema } from '@/entities/skip-place/index.domain';
import { countTrips } from '@/entities/trip/index.domain';
import {
  suggestHome,
  suggestSkipPlaces,
} from '@/features/suggest-skip-places/index.domain';
import { addDays } from '@/shared/lib/date';
import { getSeparationKm } from '@/shared/lib/geo';
import { runToCompletion } from '@/shared/lib/task';

import { createSampleLibrary, SAMPLE_HOME } from '../../dev/sample-library';
import { createRandom, generateLibrary } from '../../dev/simulation';
import {
  createPhotos,
  createPointPlace,
  DAY_MINUTES,
  HOUR_MINUTES,
  KYOTO,
  listEligiblePhotos,
  MATSUMOTO,
  moveNorth,
  NAGANO,
  PARIS,
  regionIndex,
  runDetection,
  TOKYO,
} from './support';

const SAITAMA = { lat: 35.906, lon: 139.624 };

/** Day 0 is a Saturday. */
const isWeekday = (day) => day % 7 >= 2;
const getDate = (day) => addDays('2024-06-01', day);

/** `getPoints` returns the point or points of the day's photos, each with an optional `hour` in Japan. */
function createDailyPhotos(dayCount, getPoints) {
  return createPhotos(
    range(dayCount).flatMap((day) =>
      [getPoints(day)]
        .flat()
        .map(({ hour = 9, ...point }, index) => [
          day * DAY_MINUTES + (hour - 9) * HOUR_MINUTES + index,
          point,
        ])
    )
  );
}

function findSuggestions(photos, existingPlaces = []) {
  return runToCompletion(
    suggestSkipPlaces(photos, existingPlaces, regionIndex)
  );
}

function findHome(photos) {
  return runToCompletion(suggestHome(photos, regionIndex));
}

function detectWithSuggestions(photos) {
  const skipPlaces = findSuggestions(photos).map(({ place, role }) =>
    skipPlaceFieldsSchema.parse({ ...place, label: role })
  );
  return runDetection(photos, { ...findHome(photos), skipPlaces }).trips;
}

test('the sample library has the same trips with the suggestions as with its preset home', () => {
  const photos = listEligiblePhotos(createSampleLibrary());
  const trips = detectWithSuggestions(photos);
  expect(trips).toEqual(runDetection(photos, SAMPLE_HOME).trips);
  expect(
    trips
      .filter(({ startDate }) => startDate >= '2026-12-01')
      .map(({ cityId, groupingKey, startDate, endDate, isFlownOver }) => [
        cityId === null ? groupingKey : regionIndex.getCity(cityId).name.en,
        startDate,
        endDate,
        isFlownOver,
      ])
  ).toEqual([
    ['TR', '2026-12-01', '2026-12-01', true],
    ['TR', '2026-12-01', '2026-12-01', true],
    ['FR', '2026-12-02', '2026-12-06', false],
    ['DE', '2026-12-07', '2026-12-10', false],
    ['Ome', '2026-12-13', '2026-12-13', false],
    ['JP-23', '2026-12-18', '2026-12-19', false],
    ['JP-47', '2026-12-27', '2026-12-30', false],
  ]);
});

describe.each(['oneHome', 'commuter', 'move', 'noFixedHome'])(
  'profile %s',
  (profile) => {
    test.each([
      { homeCountry: 'JP', photoCount: 1000 },
      { homeCountry: 'JP', photoCount: 12_000, photoDaysPerWeek: 7 },
      { homeCountry: 'US', photoCount: 8000 },
      { homeCountry: 'US', photoCount: 3000, photoDaysPerWeek: 1 },
      { homeCountry: 'DE', photoCount: 3000, photoDaysPerWeek: 1 },
    ])(
      'accepting the defaults gives a trip count within 5%% of the truth: %j',
      (options) => {
        for (const seed of [11, 12]) {
          const library = generateLibrary({ ...options, seed, profile });
          const trips = detectWithSuggestions(
            listEligiblePhotos(library.assets)
          );
          expect(
            Math.abs(countTrips(trips).tripCount / library.tripCount - 1)
          ).toBeLessThanOrEqual(0.05);
        }
      }
    );
  }
);

describe('suggestSkipPlaces', () => {
  test('a single home has its city and dates, a radius that covers errands, and no validity limits', () => {
    const photos = createDailyPhotos(200, (day) =>
      day % 9 === 0 ? moveNorth(KYOTO, 3) : KYOTO
    );
    const suggestions = findSuggestions(photos);
    expect(suggestions).toMatchObject([
      {
        role: 'home',
        regionCode: 'JP-26',
        dayCount: 200,
        firstDate: getDate(0),
        lastDate: getDate(199),
        place: { ...KYOTO, validFrom: null, validTo: null },
      },
    ]);
    expect(regionIndex.getCity(suggestions[0].cityId).name.en).toBe('Kyoto');
    expect(suggestions[0].place.radiusM).toBeGreaterThan(3000);
    expect(suggestions[0].place.radiusM).toBeLessThan(5000);
  });

  test('a workplace is a second place even when it has more days than the home', () => {
    const photos = createDailyPhotos(300, (day) =>
      isWeekday(day) ? TOKYO : SAITAMA
    );
    expect(findSuggestions(photos)).toMatchObject([
      { role: 'home', place: SAITAMA },
      { role: 'work', place: TOKYO },
    ]);
  });

  test('a workplace is not the home when the photos at home are scattered', () => {
    const random = createRandom(1);
    const photos = createDailyPhotos(700, (day) =>
      isWeekday(day) ? TOKYO : random.pickPointNear(SAITAMA, 9)
    );
    const [home, ...otherPlaces] = findSuggestions(photos);
    expect(getSeparationKm(home.place, SAITAMA)).toBeLessThan(3);
    expect(otherPlaces).toMatchObject([{ role: 'work', place: TOKYO }]);
  });

  test('a routine place 20 km from home does not widen the home', () => {
    const secondPoint = moveNorth(TOKYO, 20);
    const photos = createDailyPhotos(300, (day) => {
      if (day % 50 === 1) return Array(10).fill(KYOTO);
      return day % 3 === 0 ? secondPoint : TOKYO;
    });
    expect(findSuggestions(photos)).toMatchObject([
      { role: 'home', place: { ...TOKYO, radiusM: 500 } },
      { role: 'other', place: { ...secondPoint, radiusM: 500 } },
    ]);
  });

  test('day trips beyond the workplace do not widen it', () => {
    const tripDistancesKm = { 70: 40, 350: 43, 630: 46 };
    const photos = createDailyPhotos(1000, (day) =>
      moveNorth(TOKYO, tripDistancesKm[day] ?? (isWeekday(day) ? 30 : 0))
    );
    expect(findSuggestions(photos)[1]).toMatchObject({
      role: 'work',
      place: { radiusM: 500 },
    });
  });

  test('a move within an area is found when the first home spans two neighborhoods', () => {
    const photos = createDailyPhotos(900, (day) => {
      if (day >= 600) return moveNorth(TOKYO, 20);
      const isNorth = day < 300 ? day % 10 === 0 : day % 10 !== 0;
      return moveNorth(TOKYO, isNorth ? 3 : 0);
    });
    expect(findSuggestions(photos)).toMatchObject([
      { role: 'home', place: { validTo: getDate(599) } },
      { role: 'home', place: { validFrom: getDate(600) } },
    ]);
  });

  test.each([
    ['to another city', KYOTO],
    ['within a city', moveNorth(TOKYO, 9)],
  ])(
    'a move %s limits the former home and starts the new one',
    (_, newHome) => {
      const photos = createDailyPhotos(600, (day) =>
        day < 300 || day === 330 ? TOKYO : newHome
      );
      expect(findSuggestions(photos)).toMatchObject([
        {
          role: 'home',
          place: { ...TOKYO, validFrom: getDate(0), validTo: getDate(299) },
        },
        {
          role: 'home',
          place: { ...newHome, validFrom: getDate(300), validTo: null },
        },
      ]);
    }
  );

  test('a workplace that is kept through a move is one place', () => {
    const photos = createDailyPhotos(700, (day) =>
      isWeekday(day) ? TOKYO : moveNorth(TOKYO, day < 350 ? 30 : 60)
    );
    expect(
      findSuggestions(photos).filter(({ role }) => role === 'work')
    ).toMatchObject([{ dayCount: 500, place: { validTo: null } }]);
  });

  test('a return to a former home is a separate place with its own key', () => {
    const suggestions = findSuggestions(
      createDailyPhotos(900, (day) => (day >= 300 && day < 600 ? KYOTO : TOKYO))
    );
    expect(suggestions.map(({ place }) => place.validTo)).toEqual([
      getDate(299),
      getDate(599),
      null,
    ]);
    expect(new Set(suggestions.map(({ key }) => key)).size).toBe(3);
  });

  test.each([
    [
      'a three-week vacation',
      (day) => (day >= 100 && day < 121 ? PARIS : NAGANO),
    ],
    [
      'a three-week vacation in progress',
      (day) => (day >= 2979 ? PARIS : NAGANO),
    ],
    ['a yearly visit', (day) => (day % 365 < 14 ? KYOTO : NAGANO)],
    ['a monthly day trip', (day) => (day % 28 === 0 ? MATSUMOTO : NAGANO)],
  ])('%s is not suggested', (_, getPoint) => {
    expect(findSuggestions(createDailyPhotos(3000, getPoint))).toMatchObject([
      { place: { ...NAGANO, radiusM: 500 } },
    ]);
  });

  test('repeated vacations are not a home when the home has two photo days a month', () => {
    const photos = createDailyPhotos(1000, (day) => {
      if (day >= 840 && day % 60 < 21) return PARIS;
      return day % 15 === 0 ? NAGANO : [];
    });
    expect(findSuggestions(photos)).toMatchObject([
      { place: { ...NAGANO, validTo: null } },
    ]);
  });

  test.each([
    ['no photos', 0],
    ['only a three-week vacation', 21],
    ['only yearly visits', 3650],
  ])('a library with %s has no suggestion', (_, dayCount) => {
    expect(
      findSuggestions(
        createDailyPhotos(dayCount, (day) => (day % 365 < 21 ? PARIS : []))
      )
    ).toEqual([]);
  });

  test.each([
    ['point', createPointPlace(TOKYO)],
    [
      'region',
      { type: 'region', regionCode: 'JP-13', validFrom: null, validTo: null },
    ],
  ])(
    'two months after a move, only the home that no %s place covers is suggested',
    (_, place) => {
      const photos = createDailyPhotos(460, (day) =>
        day < 400 ? TOKYO : KYOTO
      );
      expect(findSuggestions(photos, [place])).toMatchObject([
        { regionCode: 'JP-26' },
      ]);
    }
  );

  test('keys stay the same as the library grows', () => {
    const photos = listEligiblePhotos(
      generateLibrary({ seed: 5, photoCount: 10_000 }).assets
    );
    const listKeys = (input) => findSuggestions(input).map(({ key }) => key);
    expect(listKeys(photos)).toHaveLength(2);
    expect(listKeys(photos.slice(0, 5000))).toEqual(listKeys(photos));
  });

  test('photos dated 1970 and 2099 leave the home current', () => {
    const days = [-19_800, ...range(90), 27_300];
    const photos = createPhotos(
      days.map((day) => [day * DAY_MINUTES, Math.abs(day) > 90 ? PARIS : TOKYO])
    );
    expect(findSuggestions(photos)).toMatchObject([
      { place: { ...TOKYO, validFrom: null, validTo: null } },
    ]);
  });
});

describe('suggestHome', () => {
  test.each([
    [
      'a vacation has more photos',
      60,
      (day) => (day < 45 ? KYOTO : Array(40).fill(PARIS)),
      'JP-26',
    ],
    [
      'the user moved three months ago',
      1090,
      (day) => (day < 1000 ? PARIS : KYOTO),
      'JP-26',
    ],
    [
      'the workplace is in another prefecture',
      300,
      (day) => (isWeekday(day) ? TOKYO : SAITAMA),
      'JP-11',
    ],
    [
      'every day is spent in another prefecture and some evenings at home',
      300,
      (day) => (day % 3 === 0 ? [TOKYO, { ...SAITAMA, hour: 20 }] : TOKYO),
      'JP-11',
    ],
    [
      'every photo is from a weekday',
      300,
      (day) => (isWeekday(day) ? [TOKYO, { ...SAITAMA, hour: 20 }] : []),
      'JP-11',
    ],
    ['the library has one photo', 1, () => NAGANO, 'JP-20'],
  ])(
    'suggests the current home when %s',
    (_, dayCount, getPoints, homeRegion) => {
      expect(findHome(createDailyPhotos(dayCount, getPoints))).toEqual({
        homeCountry: 'JP',
        homeRegion,
      });
    }
  );

  test('suggests only a country when no region dominates', () => {
    const points = [TOKYO, KYOTO, PARIS, NAGANO, SAITAMA];
    const photos = createDailyPhotos(
      140,
      (day) => points[Math.floor(day / 28)]
    );
    expect(findHome(photos)).toEqual({
      homeCountry: 'JP',
      homeRegion: null,
    });
  });

  test('returns null without photos', () => {
    expect(findHome([])).toBeNull();
  });
});
