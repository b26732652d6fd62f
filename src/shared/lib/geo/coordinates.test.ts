import { isValidLocation } from './coordinates';

test.each([
  [90, 180, true],
  [-90, -180, true],
  [0, 0.001, true],
  [0, 0, false],
  [90.001, 10, false],
  [10, -180.001, false],
  [NaN, 10, false],
  [10, Infinity, false],
])('isValidLocation(%p, %p) is %p', (lat, lon, expected) => {
  expect(isValidLocation(lat, lon)).toBe(expected);
});
