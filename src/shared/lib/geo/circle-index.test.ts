import * as fc from 'fast-check';
import clamp from 'lodash/clamp';

import { createCircleIndex } from './circle-index';
import { getSeparationKm } from './distance';

test('a circle contains exactly the points within its haversine radius, also at the poles and the antimeridian', () => {
  const offsetArbitrary = fc
    .integer({ min: -2000, max: 2000 })
    .map((value) => value / 1000);
  const property = fc.property(
    fc.record({
      lat: fc.constantFrom(0, 35.7, -54.8, 78.2, 89.9, -90),
      lon: fc.constantFrom(0, 139.7, 179.9, -180),
    }),
    offsetArbitrary,
    offsetArbitrary,
    fc.constantFrom(1, 80),
    fc.constantFrom(0.5, 0.999_999, 1, 1.000_001, 2),
    (center, latOffset, lonOffset, lonScale, radiusRatio) => {
      const lat = clamp(center.lat + latOffset, -90, 90);
      const lon = ((center.lon + lonOffset * lonScale + 540) % 360) - 180;
      const distanceKm = getSeparationKm(center, { lat, lon });
      const radiusKm = distanceKm * radiusRatio;
      const findCircle = createCircleIndex(
        [center],
        () => radiusKm,
        () => true
      );
      expect(findCircle(lat, lon)).toBe(distanceKm <= radiusKm ? center : null);
    }
  );
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test('an overlapping circle is found when the filter rejects the first', () => {
  const items = [2023, 2024].map((year) => ({ lat: 35, lon: 139, year }));
  const findCircle = createCircleIndex(
    items,
    () => 1,
    (item, year) => item.year === year
  );
  expect(findCircle(35, 139, 2024)).toBe(items[1]);
  expect(findCircle(35, 139, 2025)).toBeNull();
});
