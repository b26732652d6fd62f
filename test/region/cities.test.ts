import compact from 'lodash/compact';
import times from 'lodash/times';

import { loadBundledRegionIndex } from '@/entities/region/index.domain';
import { getDistanceKm } from '@/shared/lib/geo';

const regionIndex = loadBundledRegionIndex();
const listNames = (cities) => cities.map(({ name }) => name.en);

describe('searchCities', () => {
  test.each([
    ['kyoto', 'Kyoto'],
    ['  KYŌTO ', 'Kyoto'],
    ['京都', 'Kyoto'],
    ['きょうと', 'Kyoto'],
    ['ｷｮｳﾄ', 'Kyoto'],
    ['せたがや', 'Setagaya'],
    ['ぱり', 'Paris'],
    ['sao pau', 'São Paulo'],
    ['st louis', 'St. Louis'],
    ['köln', 'Cologne'],
    ['janeiro', 'Rio de Janeiro'],
  ])('%j finds %s first', (query, name) => {
    expect(listNames(regionIndex.searchCities(query, 5))[0]).toBe(name);
  });

  test('orders cities of the same name by population', () => {
    const cities = regionIndex.searchCities('birmingham', 2);
    expect(cities.map(({ countryCode }) => countryCode)).toEqual(['GB', 'US']);
  });

  test('returns `limit` distinct cities for a short prefix', () => {
    expect(
      new Set(regionIndex.searchCities('s', 20).map(({ id }) => id)).size
    ).toBe(20);
  });

  test.each(['', ' - ', 'zzzzzz', '.*'])('finds nothing for %j', (query) => {
    expect(regionIndex.searchCities(query, 5)).toEqual([]);
  });

  test('finds any city by either of its names', () => {
    for (const city of compact(
      times(2000, (index) => regionIndex.getCity(index * 101))
    ))
      for (const name of Object.values(city.name))
        expect(
          regionIndex.searchCities(name, 500).map(({ id }) => id)
        ).toContain(city.id);
  });
});

test('findCitiesWithin returns the cities in the radius with their elevations', () => {
  const cities = regionIndex.findCitiesWithin(-13.52, -71.97, 30);
  const cusco = cities.find(({ name }) => name.en === 'Cusco');
  expect(Math.abs(cusco.elevationM - 3400)).toBeLessThan(150);
  expect(
    cities.filter(
      ({ lat, lon }) => getDistanceKm(-13.52, -71.97, lat, lon) > 30
    )
  ).toEqual([]);
});

test('findCitiesWithin reaches across the antimeridian', () => {
  expect(listNames(regionIndex.findCitiesWithin(-16.5, -179.9, 100))).toContain(
    'Labasa'
  );
});

test('findCitiesInBounds returns the most populous cities and no districts', () => {
  const cities = regionIndex.findCitiesInBounds(
    { west: 139, south: 35, east: 141, north: 36 },
    6
  );
  expect(listNames(cities)).toEqual([
    'Tokyo',
    'Yokohama',
    'Kawasaki',
    'Saitama',
    'Chiba',
    'Sagamihara',
  ]);
});

test.each([-1, 0.5, 1e9, NaN])(
  'getCity returns null for the ID %d',
  (cityId) => {
    expect(regionIndex.getCity(cityId)).toBeNull();
  }
);
