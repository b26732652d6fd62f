import chunk from 'lodash/chunk';
import intersection from 'lodash/intersection';

import { loadBundledRegionIndex } from '@/entities/region/index.domain';

const regionIndex = loadBundledRegionIndex();
const codes = regionIndex
  .listCountries()
  .flatMap((country) => [country, ...regionIndex.listRegions(country.code)])
  .map(({ code }) => code);

function listVertices(code, detail) {
  return regionIndex
    .getOutline(code, detail)
    .flatMap(({ rings }) =>
      rings.flatMap((ring) => chunk(ring, 2).map(String))
    );
}

describe.each(['low', 'medium', 'high'])('at %s detail', (detail) => {
  test('every country and region has an outline of proper rings', () => {
    const hasOutline = (code) => {
      const rings = regionIndex
        .getOutline(code, detail)
        .flatMap((polygon) => polygon.rings);
      return rings.length > 0 && rings.every(({ length }) => length >= 6);
    };
    expect(codes.filter((code) => !hasOutline(code))).toEqual([]);
  });

  test('an inland region shares every vertex with a neighbor', () => {
    const vertices = listVertices('DE-HE', detail);
    const neighborVertices = ['NW', 'NI', 'TH', 'BY', 'BW', 'RP'].flatMap(
      (code) => listVertices(`DE-${code}`, detail)
    );
    expect(intersection(vertices, neighborVertices)).toEqual(vertices);
  });
});

test('Okinawa starts with its main island and includes Taketomi at high detail', () => {
  const findPolygonIndex = (lat, lon) =>
    regionIndex
      .getOutline('JP-47', 'high')
      .findLastIndex(
        ({ bounds }) =>
          lat > bounds.south &&
          lat < bounds.north &&
          lon > bounds.west &&
          lon < bounds.east
      );
  expect(findPolygonIndex(26.33, 127.8)).toBe(0);
  expect(findPolygonIndex(24.32, 124.088)).toBeGreaterThan(5);
});

test.each([
  ['inside the region', 'JP-13', 35.69, 139.7, 0, 0],
  ['in its coastal water', 'JP-12', 35.707, 140.95, 0, 0],
  ['from Yokohama to Tokyo', 'JP-13', 35.466, 139.622, 9, 12],
  ['from Denver to Wyoming', 'US-WY', 39.74, -104.99, 139, 141],
  ['across the antimeridian', 'FJ-W', -17.4, -179.9, 150, 200],
])(
  'getDistanceToRegionKm is right %s',
  (_, regionCode, lat, lon, minKm, maxKm) => {
    const distanceKm = regionIndex.getDistanceToRegionKm(regionCode, lat, lon);
    expect(distanceKm).toBeGreaterThanOrEqual(minKm);
    expect(distanceKm).toBeLessThanOrEqual(maxKm);
  }
);
