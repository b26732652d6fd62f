import * as fc from 'fast-check';

import {
  decodeIntegers,
  decodeZigzag,
  encodeInteger,
  encodeIntegers,
  encodeZigzag,
} from './integer-codec';

test('signed integers survive a round trip through text that needs no JSON escapes', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1e9, max: 1e9 })), (values) => {
      const text = encodeIntegers(values.map(encodeZigzag));
      expect(JSON.stringify(text)).toBe(`"${text}"`);
      expect(decodeIntegers(text).map(decodeZigzag)).toEqual(values);
    }),
    { seed: 1 }
  );
});

test('padding keeps the value', () => {
  const text = encodeInteger(7, 4);
  expect(text).toHaveLength(4);
  expect(decodeIntegers(text)).toEqual([7]);
});

test.each([-1, 0.5, NaN])('encoding %d throws a RangeError', (value) => {
  expect(() => encodeInteger(value)).toThrow(RangeError);
});
