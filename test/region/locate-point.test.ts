import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import {
  loadBundledRegionIndex,
  toSearchKey,
} from '@/entities/region/index.domain';

const regionIndex = loadBundledRegionIndex();

function getCityName(lat, lon) {
  return regionIndex.getCity(regionIndex.locatePoint(lat, lon).cityId)?.name;
}

/** Equal for zones with the same UTC offsets in winter and in summer. */
function formatLocalTimes(timeZone) {
  return ['2024-01-15', '2024-07-15']
    .map((date) => new Date(date).toLocaleString('en', { timeZone }))
    .join();
}

describe.each(['landmarks.jsonl', 'hard-points.jsonl'])('%s', (fileName) => {
  const points = readFileSync(
    path.join(__dirname, '../fixtures', fileName),
    'utf8'
  )
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const isEqual = (expected, actual) => expected === actual;

  test.each([
    ['countryCode', 0.99, isEqual],
    ['regionCode', 0.99, isEqual],
    [
      'tzId',
      0.99,
      (expected, actual) =>
        formatLocalTimes(expected) === formatLocalTimes(actual),
    ],
    [
      'cityNames',
      0.94,
      (expected, actual) =>
        expected.map(toSearchKey).includes(toSearchKey(actual ?? '')),
    ],
  ])('%s has an accuracy of at least %d', (field, minAccuracy, isCorrect) => {
    const labelledPoints = points.filter((point) => point[field] !== null);
    const correctPoints = labelledPoints.filter(
      ({ lat, lon, [field]: expected }) => {
        const actual = {
          ...regionIndex.locatePoint(lat, lon),
          cityNames: getCityName(lat, lon)?.en,
        };
        return isCorrect(expected, actual[field]);
      }
    );
    expect(correctPoints.length / labelledPoints.length).toBeGreaterThanOrEqual(
      minAccuracy
    );
  });
});

test.each([
  ['Naoshima', 'JP-37', 34.46, 133.995],
  ['Enoshima', 'JP-14', 35.2995, 139.48],
  ['Amami Oshima', 'JP-46', 28.377, 129.494],
  ['Kikai', 'JP-46', 28.317, 129.94],
  ['Tokunoshima', 'JP-46', 27.727, 129.018],
  ['Okinoerabu', 'JP-46', 27.334, 128.574],
  ['Fernando de Noronha', 'BR-PE', -3.84, -32.41],
  ['Musashi-Kosugi', 'JP-14', 35.5766, 139.6596],
  ['Noborito', 'JP-14', 35.6208, 139.57],
  ['Sagamihara', 'JP-14', 35.5814, 139.3706],
  ['Akabane', 'JP-13', 35.778, 139.7208],
  ['Koiwa', 'JP-13', 35.733, 139.8817],
  ['Pasvik valley', 'NO-54', 69.1475, 29.2427],
  ['Detroit River', 'CA-ON', 42.2085, -83.0981],
  ['Val Müstair', 'CH-GR', 46.6013, 10.4229],
  ['Gibraltar', 'GI', 36.1408, -5.3536],
  ['Pristina', 'XK', 42.6629, 21.1655],
  ['Hanoi', 'VN-HN', 21.0285, 105.8542],
  ['Asmara', 'ER-MA', 15.336, 38.938],
  ['Ambato', 'EC-T', -1.242, -78.628],
  ['Isfahan', 'IR-10', 32.657, 51.677],
  ['Kyrenia', 'CY-06', 35.341, 33.319],
  ['Lake Biwa', 'JP-25', 35.3, 136.12],
  ['Lake Michigan', 'US-WI', 43.5, -87.4],
  ['Chukotka east of the antimeridian', 'RU-CHU', 66.32, -179.12],
  ['Taveuni at longitude 180', 'FJ-N', -16.83, 180],
  ['Taveuni at longitude -180', 'FJ-N', -16.83, -180],
  ['South Pole', 'AQ', -90, 0],
  ['North Pole', null, 90, 0],
  ['15 km off Cape Inubo', 'JP-12', 35.707, 141.035],
  ['45 km off Cape Inubo', null, 35.707, 141.37],
])('%s is in %s', (_, regionCode, lat, lon) => {
  expect(regionIndex.locatePoint(lat, lon).regionCode).toBe(regionCode);
});

test.each([
  ['a special ward', { en: 'Tokyo', ja: '東京' }, 35.6465, 139.6532],
  [
    'a ward of a designated city',
    { en: 'Kyoto', ja: '京都市' },
    34.936,
    135.761,
  ],
  ['a city with a long vowel', { en: 'Ome', ja: '青梅市' }, 35.788, 139.275],
  ['an arrondissement', { en: 'Paris', ja: 'パリ' }, 48.841, 2.3],
])('a point in %s has the city %j', (_, name, lat, lon) => {
  expect(getCityName(lat, lon)).toEqual(name);
});

test('open sea has no city and takes the zone of the nearest one', () => {
  expect(regionIndex.locatePoint(25, -150)).toEqual({
    countryCode: null,
    regionCode: null,
    cityId: null,
    tzId: 'Pacific/Honolulu',
  });
});

test.each([
  [NaN, 0],
  [90.01, 0],
  [0, -180.01],
  [0, Infinity],
])('throws a RangeError for %d, %d', (lat, lon) => {
  expect(() => regionIndex.locatePoint(lat, lon)).toThrow(RangeError);
});

const degrees = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

test('every coordinate has a valid zone and a city within its region', () => {
  fc.assert(
    fc.property(degrees(-90, 90), degrees(-180, 180), (lat, lon) => {
      const { countryCode, regionCode, cityId, tzId } = regionIndex.locatePoint(
        lat,
        lon
      );
      expect(() => formatLocalTimes(tzId)).not.toThrow();
      expect(regionIndex.getRegion(regionCode)?.countryCode ?? null).toBe(
        countryCode
      );
      if (cityId !== null)
        expect(regionIndex.getCity(cityId).regionCode).toBe(regionCode);
    }),
    { seed: 1, numRuns: 3000 }
  );
});

test('results do not depend on the order of lookups', () => {
  const points = fc.sample(fc.tuple(degrees(47, 48), degrees(7, 8)), {
    seed: 1,
    numRuns: 20_000,
  });
  const locateAll = (sequence) => {
    const { locatePoint } = loadBundledRegionIndex();
    return sequence.map(([lat, lon]) => locatePoint(lat, lon));
  };
  expect(locateAll([...points].reverse()).reverse()).toEqual(locateAll(points));
});

test('no point between inland regions is open sea', () => {
  const points = fc.sample(fc.tuple(degrees(47, 52), degrees(5, 30)), {
    seed: 1,
    numRuns: 100_000,
  });
  expect(
    points.filter(
      ([lat, lon]) => regionIndex.locatePoint(lat, lon).regionCode === null
    )
  ).toEqual([]);
});
