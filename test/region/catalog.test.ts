import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import sumBy from 'lodash/sumBy';

import {
  createRegionIndex,
  loadBundledRegionIndex,
} from '@/entities/region/index.domain';
import { REGION_COLORS } from '@/shared/config';

const DATA_DIRECTORY = path.join(__dirname, '../../src/entities/region/data');
const JAPANESE_SCRIPT = /[ぁ-ヿ一-龥]/;

const regionIndex = loadBundledRegionIndex();
const countries = regionIndex.listCountries();
const regions = countries.flatMap(({ code }) => regionIndex.listRegions(code));
const getArea = (code) =>
  regionIndex.getCountry(code) ?? regionIndex.getRegion(code);

test('the bundled data is at most 12 MB', () => {
  const byteCount = sumBy(
    readdirSync(DATA_DIRECTORY),
    (name) => statSync(path.join(DATA_DIRECTORY, name)).size
  );
  expect(byteCount).toBeLessThanOrEqual(12_000_000);
});

test('creating the index reads no data', () => {
  const readProperty = jest.fn();
  createRegionIndex(new Proxy({}, { get: readProperty }));
  expect(readProperty).not.toHaveBeenCalled();
});

test('every ISO 3166-1 country and Kosovo is listed with at least one region', () => {
  expect(new Set(regions.map(({ countryCode }) => countryCode)).size).toBe(250);
});

test.each(
  Object.entries({
    JP: 47,
    US: 51,
    IT: 20,
    ES: 19,
    DE: 16,
    GB: 4,
    KR: 17,
    ID: 38,
    KE: 47,
    GI: 1,
  })
)('%s has %d regions', (countryCode, regionCount) => {
  expect(regionIndex.listRegions(countryCode)).toHaveLength(regionCount);
});

test('every country and region has a Japanese name and a color', () => {
  const isComplete = ({ name, colorIndex }) =>
    JAPANESE_SCRIPT.test(name.ja) && colorIndex in REGION_COLORS;
  expect(
    [...countries, ...regions].filter((area) => !isComplete(area))
  ).toEqual([]);
});

test('every Japanese municipality has a Japanese name and an English one without macrons', () => {
  const cities = regionIndex
    .findCitiesInBounds({ west: 122, south: 20, east: 154, north: 46 }, 10_000)
    .filter(({ countryCode }) => countryCode === 'JP');
  // 1,718 municipalities, and Tokyo for the special wards.
  expect(cities).toHaveLength(1719);
  expect(
    cities.filter(
      ({ name }) =>
        !JAPANESE_SCRIPT.test(name.ja) || !/^[A-Za-z-]+$/.test(name.en)
    )
  ).toEqual([]);
});

test.each([
  ['JP-26', 'Kyoto', '京都府', 'きょうとふ'],
  ['US', 'United States', 'アメリカ', 'USA'],
  ['KR', 'South Korea', '韓国', 'かんこく'],
  ['CK', 'Cook Islands', 'クック諸島', 'クックしょとう'],
])('%s is named %s and %s, with the alias %s', (code, en, ja, alias) => {
  expect(getArea(code)).toMatchObject({
    name: { en, ja },
    aliases: expect.arrayContaining([alias]),
  });
});

test.each([
  ['JP-20', 'JP-10 JP-11 JP-15 JP-16 JP-19 JP-21 JP-22 JP-23'],
  ['JP-13', 'JP-11 JP-12 JP-14 JP-19 JP-26 JP-27 JP-01 JP-47'],
  ['DE', 'AT BE CH CZ DK FR LU NL PL'],
  ['US', 'CA MX KR TW TH FR IT'],
])(
  '%s differs in color from its neighbors and from other frequent destinations',
  (code, otherCodes) => {
    const otherColors = otherCodes
      .split(' ')
      .map((otherCode) => getArea(otherCode).colorIndex);
    expect(otherColors).not.toContain(getArea(code).colorIndex);
  }
);

test.each(['ZZ', 'JP-99', 'J', '', 'constructor'])(
  'the unknown code %j gives empty results',
  (code) => {
    expect(getArea(code)).toBeNull();
    expect(regionIndex.listRegions(code)).toEqual([]);
    expect(regionIndex.getOutline(code, 'low')).toEqual([]);
    expect(regionIndex.getDistanceToRegionKm(code, 35, 139)).toBe(Infinity);
  }
);

test.each([
  { west: 172, south: 52, east: 174, north: 53 },
  { west: -150, south: 61, east: -149, north: 62 },
  { west: 179, south: 51, east: 183, north: 52 },
])('findRegionsInBounds finds Alaska but not Yukon in %j', (bounds) => {
  const codes = regionIndex.findRegionsInBounds(bounds).map(({ code }) => code);
  expect(codes).toContain('US-AK');
  expect(codes).not.toContain('CA-YT');
});
