import { getDistanceKm } from './distance';

test.each([
  ['identical points', [35, 139, 35, 139], 0],
  ['Paris and London', [48.8566, 2.3522, 51.5074, -0.1278], 343.6],
  ['points across the antimeridian', [0, 179.5, 0, -179.5], 111.2],
  ['points across a pole', [89.5, 0, 89.5, 180], 111.2],
  ['antipodes', [35, 139, -35, -41], 20_015.1],
])(
  'getDistanceKm returns the great-circle distance between %s',
  (_, coordinates, expectedKm) => {
    expect(getDistanceKm(...coordinates)).toBeCloseTo(expectedKm, 1);
  }
);
