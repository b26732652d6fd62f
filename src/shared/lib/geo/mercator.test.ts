import * as fc from 'fast-check';

import { getPointBounds, mergeBounds, wrapLongitude } from './bounds';
import {
  fitCamera,
  getVisibleBounds,
  getZoom,
  MAX_MAP_ZOOM,
  projectPoint,
  unprojectPoint,
} from './mercator';

const SIZE = { width: 390, height: 700 };
const pointArbitrary = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

it('projects Tokyo Station into its Web Mercator tile', () => {
  const { x, y } = projectPoint({ lat: 35.6812, lon: 139.7671 });

  expect([x, y].map((value) => Math.floor(value * 2 ** 16))).toEqual([
    58211, 25806,
  ]);
});

it('unprojects a projected point to its coordinates', () => {
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      const { lat, lon } = unprojectPoint(projectPoint(point));

      expect(lat).toBeCloseTo(point.lat, 8);
      expect(wrapLongitude(lon - point.lon)).toBeCloseTo(0, 8);
    })
  );
});

it('merges bounds across the antimeridian when that is narrower', () => {
  const points = [
    { lat: -16, lon: -179 },
    { lat: -18, lon: 177 },
  ];

  expect(mergeBounds(points.map(getPointBounds))).toEqual({
    west: 177,
    south: -18,
    east: 181,
    north: -16,
  });
});

it('shows every point after fitting their merged bounds', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) => {
      const insets = { top: 50, right: 1, bottom: 200, left: 30 };
      const camera = fitCamera(
        mergeBounds(points.map(getPointBounds)),
        SIZE,
        insets
      );

      const { west, south, east, north } = getVisibleBounds(camera, SIZE);

      for (const { lat, lon } of points) {
        expect(lat > south && lat < north).toBe(true);
        expect((lon - west + 360) % 360).toBeLessThanOrEqual(
          east - west + 1e-9
        );
      }
    })
  );
});

it('fits a single point at the maximum zoom', () => {
  const camera = fitCamera(getPointBounds({ lat: 35, lon: 135 }), SIZE);

  expect(getZoom(camera)).toBe(MAX_MAP_ZOOM);
});
