import {
  createPhotos,
  HOUR_MINUTES,
  KAZAKHSTAN,
  moveNorth,
  runDetection,
} from './support';

const CUSCO = { lat: -13.517, lon: -71.978 };

/** Rows are `[minutes, kilometers along a meridian, altitude]`. */
function findAirborneIds(rows) {
  const photos = createPhotos(
    rows.map(([minutes, distanceKm, altitude]) => [
      minutes,
      moveNorth(KAZAKHSTAN, distanceKm),
      altitude,
    ])
  );
  return runDetection(photos).airborneAssetIds.join(' ');
}

// prettier-ignore
describe('candidates', () => {
  test.each([
    ['a leg of 20.1 km is fast', [[0, 0], [3, 20.1]], 'p0 p1'],
    ['a leg of 19.9 km is not fast', [[0, 0], [3, 19.9]], ''],
    ['a leg at 251 km/h is fast', [[0, 0], [12, 50.2]], 'p0 p1'],
    ['a leg at 249 km/h is not fast', [[0, 0], [12, 49.8]], ''],
    ['a leg at 1,299 km/h is fast', [[0, 0], [6, 129.9]], 'p0 p1'],
    ['a leg at 1,301 km/h is not fast', [[0, 0], [6, 130.1]], ''],
    ['one fast leg of exactly 30 minutes is not enough', [[0, 0], [30, 400]], ''],
    ['a cluster shares its two outer legs', [[0, 0], [60, 400], [61.9, 415], [120, 800]], 'p1 p2'],
    ['photos 2 minutes apart are no cluster', [[0, 0], [60, 400], [62, 415], [120, 800]], ''],
  ])('%s', (_, rows, expectedIds) => {
    expect(findAirborneIds(rows)).toBe(expectedIds);
  });
});

// prettier-ignore
describe('low-speed neighbor', () => {
  test.each([
    ['a photo exactly 1 minute apart is evidence', [[0, 0, 4000], [1, 0, 4000]], ''],
    ['a photo 59 seconds apart is no evidence', [[0, 0, 4000], [59 / 60, 0, 4000]], 'p0 p1'],
    ['a photo exactly 36 hours apart is evidence', [[0, 0, 4000], [36 * HOUR_MINUTES, 0, 2500]], ''],
    ['a photo over 36 hours apart is no evidence', [[0, 0, 4000], [36 * HOUR_MINUTES + 1, 0, 2500]], 'p0'],
    ['a photo 49.9 km away is evidence', [[0, 0, 4000], [120, 49.9, 2500]], ''],
    ['a photo 50.1 km away is no evidence', [[0, 0, 4000], [120, 50.1, 2500]], 'p0'],
    ['99 km/h is evidence', [[0, 0, 4000], [6, 9.9, 2500]], ''],
    ['101 km/h is no evidence', [[0, 0, 4000], [6, 10.1, 2500]], 'p0'],
    ['7,000 m can be on the ground and 7,001 m cannot', [[0, 0, 7000], [5, 0, 7001]], 'p1'],
    ['one neighbor at exactly 2,000 m is not enough', [[0, 0, 2000], [60, 10, 4000]], 'p1'],
    ['a low neighbor before and one after are enough', [[0, 0], [60, 10, 4000], [120, 0, 500]], ''],
    ['a high neighbor counts behind a low one', [[0, 5, 2500], [60, 0, 500], [120, 10, 4000]], ''],
    ['the search stops at a photo beyond 50 km', [[0, 0, 4000], [120, 200, 100], [240, 0, 2500]], 'p0'],
    ['the search passes a photo that implies over 1,300 km/h', [[0, 0, 4000], [5, 200, 100], [240, 0, 2500]], ''],
  ])('%s', (_, rows, expectedIds) => {
    expect(findAirborneIds(rows)).toBe(expectedIds);
  });
});

// prettier-ignore
describe('ground transport', () => {
  test.each([
    ['449 km/h at a known low altitude is on the ground', [[0, 0, 50], [6, 44.9, 3000]], ''],
    ['451 km/h at a known low altitude is airborne', [[0, 0, 50], [6, 45.1, 50]], 'p0 p1'],
    ['an altitude of exactly 0 is unknown', [[0, 0, 0], [6, 30, -5]], 'p0'],
    ['a leg over 1,300 km/h does not cancel it', [[0, 0, 50], [6, 30, 50], [7, 400, 50]], ''],
  ])('%s', (_, rows, expectedIds) => {
    expect(findAirborneIds(rows)).toBe(expectedIds);
  });
});

test('a photo far above the elevation of every nearby city is airborne', () => {
  expect(
    runDetection(createPhotos([[0, CUSCO, 5500]])).airborneAssetIds
  ).toEqual(['p0']);
});

test.each([
  ['a light aircraft', 150, true],
  ['a summit', 0, false],
])(
  'the work per photo stays flat as a time-lapse from %s grows',
  (_, speedKmh, isAirborne) => {
    function countReadsPerPhoto(photoCount) {
      const rows = Array.from({ length: photoCount }, (_, index) => {
        const hours = index / photoCount;
        return [
          hours * HOUR_MINUTES,
          moveNorth(KAZAKHSTAN, hours * speedKmh),
          4000,
        ];
      });
      let readCount = 0;
      const photos = new Proxy(createPhotos(rows), {
        get(target, key) {
          readCount++;
          return target[key];
        },
      });
      expect(runDetection(photos).airborneAssetIds).toHaveLength(
        isAirborne ? photoCount : 0
      );
      return readCount / photoCount;
    }
    expect(countReadsPerPhoto(8000)).toBeLessThan(2 * countReadsPerPhoto(1000));
  }
);
