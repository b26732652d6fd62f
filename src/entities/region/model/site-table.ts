import { decodeIntegers, decodeZigzag } from '../lib/integer-codec';

/** Field offsets within a row of a site table. */
export const SITE_LAT = 0;
export const SITE_LON = 1;
export const SITE_POPULATION = 2;
export const SITE_ELEVATION = 3;
export const SITE_VALUE = 4;
export const SITE_SPLIT_AXIS = 5;
export const SITE_STRIDE = 6;

const ENCODED_FIELD_COUNT = 5;

/** Points that compete for the area of one region, in the order of an implicit k-d tree. */
export type SiteTable = Int32Array;

export function decodeSiteTable(text: string): SiteTable {
  const values = decodeIntegers(text);
  const table = new Int32Array(
    (values.length / ENCODED_FIELD_COUNT) * SITE_STRIDE
  );
  let lat = 0;
  let lon = 0;
  for (let row = 0, cursor = 0; row < table.length; row += SITE_STRIDE) {
    table[row + SITE_LAT] = lat += decodeZigzag(values[cursor++]);
    table[row + SITE_LON] = lon += decodeZigzag(values[cursor++]);
    table[row + SITE_POPULATION] = values[cursor++];
    table[row + SITE_ELEVATION] = values[cursor++];
    table[row + SITE_VALUE] = values[cursor] / 3;
    table[row + SITE_SPLIT_AXIS] = values[cursor++] % 3;
  }
  return table;
}
