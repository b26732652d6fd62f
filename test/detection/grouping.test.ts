import { getSeparationKm } from '@/shared/lib/geo';

import {
  createPhotos,
  createPointPlace,
  DAY_MINUTES,
  HOUR_MINUTES,
  KYOTO,
  listAssetIds,
  MATSUMOTO,
  moveNorth,
  NAGANO,
  PARIS,
  regionIndex,
  runDetection,
  TOKYO,
} from './support';

const OPEN_SEA = { lat: 31, lon: 136 };
const UEDA = { lat: 36.402, lon: 138.249 };

function findTrips(rows, criteria) {
  return runDetection(createPhotos(rows), criteria).trips;
}

function describeTrips(rows, criteria) {
  return findTrips(rows, criteria).map((trip) =>
    [trip.groupingKey, ...listAssetIds(trip)].join(' ')
  );
}

function spaceHourly(points) {
  return points.map((point, index) => [index * HOUR_MINUTES, point]);
}

describe('everyday photos', () => {
  test('a photo exactly on the radius is everyday', () => {
    const point = moveNorth(TOKYO, 2);
    const radiusM = getSeparationKm(TOKYO, point) * 1000;
    expect(
      findTrips([[0, point]], {
        skipPlaces: [createPointPlace(TOKYO, { radiusM })],
      })
    ).toEqual([]);
  });

  test('an airborne photo over a place abroad is everyday and stays flagged', () => {
    const result = runDetection(createPhotos([[0, PARIS, 10_000]]), {
      skipPlaces: [createPointPlace(PARIS)],
    });
    expect(result).toEqual({ trips: [], airborneAssetIds: ['p0'] });
  });

  test('a region place applies from validFrom to validTo inclusive', () => {
    const place = {
      type: 'region',
      regionCode: 'JP-26',
      validFrom: '2024-06-02',
      validTo: '2024-06-03',
    };
    const rows = [0, 1, 2, 3].map((day) => [day * DAY_MINUTES, KYOTO]);
    expect(describeTrips(rows, { skipPlaces: [place] })).toEqual([
      'JP-26 p0',
      'JP-26 p3',
    ]);
  });
});

describe('grouping', () => {
  test('an empty library has no trips', () => {
    expect(runDetection([])).toEqual({ trips: [], airborneAssetIds: [] });
  });

  test('every trip is abroad when no home country is set', () => {
    const trips = findTrips(spaceHourly([NAGANO, MATSUMOTO]), {
      homeCountry: null,
      homeRegion: null,
    });
    expect(trips).toMatchObject([{ groupingKey: 'JP', kind: 'abroad' }]);
  });

  test('open sea photos join only within 36 hours of the last land photo', () => {
    const rows = [-20, 0, 36, 37].map((hours) => [
      hours * HOUR_MINUTES,
      hours === 0 ? KYOTO : OPEN_SEA,
    ]);
    expect(describeTrips(rows)).toEqual(['JP-26 p1 p2']);
  });

  test('a trip continues within 36 hours of an open sea photo that joined it', () => {
    const rows = [KYOTO, OPEN_SEA, KYOTO].map((point, index) => [
      index * 30 * HOUR_MINUTES,
      point,
    ]);
    expect(describeTrips(rows)).toEqual(['JP-26 p0 p1 p2']);
  });
});

describe('border runs', () => {
  const createPointA = (distanceKm) => ({
    ...moveNorth(MATSUMOTO, distanceKm),
    regionCode: 'JP-20',
  });
  const createPointB = (distanceKm) => ({
    ...createPointA(distanceKm),
    regionCode: 'JP-21',
  });
  /** Alternates between regions A and B. */
  const createRidge = (...distancesKm) =>
    distancesKm.map((distanceKm, index) =>
      (index % 2 === 0 ? createPointA : createPointB)(distanceKm)
    );

  test('repeated crossings merge into the first region, and a final B run stays apart', () => {
    expect(describeTrips(spaceHourly(createRidge(0, 1, 2, 3, 4, 5)))).toEqual([
      'JP-20 p0 p1 p2 p3 p4',
      'JP-21 p5',
    ]);
  });

  test('a merged run does not merge again as the B run of a third region', () => {
    const pointC = { ...MATSUMOTO, regionCode: 'JP-16' };
    expect(
      describeTrips(spaceHourly([pointC, ...createRidge(0, 1, 0), pointC]))
    ).toEqual(['JP-16 p0', 'JP-20 p1 p2 p3', 'JP-16 p4']);
  });

  test('each B photo may be near either A photo', () => {
    const points = [
      createPointA(0),
      createPointB(1.9),
      createPointB(8.1),
      createPointA(10),
    ];
    expect(describeTrips(spaceHourly(points))).toEqual(['JP-20 p0 p1 p2 p3']);
  });

  test('one B photo beyond 2 km of both keeps three trips', () => {
    const points = [
      createPointA(0),
      createPointB(1),
      createPointB(2.1),
      createPointA(0),
    ];
    expect(findTrips(spaceHourly(points))).toHaveLength(3);
  });

  test.each([[[0, 37, 38]], [[0, 1, 38]]])(
    'a gap over 36 hours keeps three trips (hours %j)',
    (hours) => {
      const rows = createRidge(0, 1, 2).map((point, index) => [
        hours[index] * HOUR_MINUTES,
        point,
      ]);
      expect(findTrips(rows)).toHaveLength(3);
    }
  );
});

describe('trip IDs', () => {
  test('a repeated start date and key gets an ordinal', () => {
    const rows = [NAGANO, TOKYO, NAGANO].map((point, index) => [
      index * 4 * HOUR_MINUTES,
      point,
    ]);
    const [first, , third] = findTrips(rows);
    expect(third.id).toBe(`${first.id}-2`);
  });

  test('a ground trip keeps its ID when an earlier window photo is deleted', () => {
    const groundRow = [5 * HOUR_MINUTES, PARIS];
    const [, groundTrip] = findTrips([
      [0, moveNorth(PARIS, 100), 9000],
      groundRow,
    ]);
    expect(findTrips([groundRow])[0].id).toBe(groundTrip.id);
  });
});

describe('day trips near home', () => {
  test.each([
    ['a place without validTo', {}, false],
    [
      'a former home that is valid on the date',
      { validTo: '2024-06-01' },
      true,
    ],
    ['a former home that has expired', { validTo: '2024-05-31' }, false],
  ])(
    'outside homeRegion, with %s, isDayTripNearHome follows the place',
    (_, fields, isDayTripNearHome) => {
      const skipPlaces = [createPointPlace(NAGANO, fields)];
      expect(findTrips([[0, MATSUMOTO]], { skipPlaces })).toMatchObject([
        { isDayTripNearHome },
      ]);
    }
  );

  test('a place that is not yet valid gives no day trip in homeRegion', () => {
    const skipPlaces = [createPointPlace(NAGANO, { validFrom: '2024-06-02' })];
    expect(
      findTrips([[0, MATSUMOTO]], { homeRegion: 'JP-20', skipPlaces })
    ).toMatchObject([{ isDayTripNearHome: false, cityId: null }]);
  });

  test('a boat trip with most photos on open sea is named after the port', () => {
    const port = { lat: 35.7347, lon: 140.8268 };
    const offshore = { lat: 35.7, lon: 141.3 };
    const [trip] = findTrips(spaceHourly([port, offshore, offshore]), {
      homeRegion: 'JP-12',
      skipPlaces: [createPointPlace({ lat: 35.72, lon: 140.65 })],
    });
    expect(regionIndex.getCity(trip.cityId).name.en).toBe('Choshi');
  });

  test('a point place abroad gives no day trip', () => {
    const criteria = {
      homeRegion: null,
      skipPlaces: [createPointPlace(PARIS)],
    };
    expect(findTrips([[0, moveNorth(PARIS, 3)]], criteria)).toMatchObject([
      { isDayTripNearHome: false },
    ]);
  });

  test.each([
    ['Ueda', [UEDA, MATSUMOTO, MATSUMOTO, UEDA]],
    ['Matsumoto', [MATSUMOTO, UEDA, UEDA, MATSUMOTO]],
  ])('the earliest cell, in %s, wins a tie', (cityName, points) => {
    const [trip] = findTrips(spaceHourly(points), {
      homeRegion: 'JP-20',
      skipPlaces: [createPointPlace(NAGANO)],
    });
    expect(regionIndex.getCity(trip.cityId).name.en).toBe(cityName);
  });
});

test('the densest position is the mean of its cell, which also supplies the cover', () => {
  const [trip] = findTrips(
    spaceHourly([UEDA, MATSUMOTO, moveNorth(MATSUMOTO, 0.2)])
  );
  expect(trip.coverAssetId).toBe('p1');
  expect(trip.densestLat).toBeCloseTo(moveNorth(MATSUMOTO, 0.1).lat, 8);
  expect(trip.densestLon).toBeCloseTo(MATSUMOTO.lon, 8);
});
