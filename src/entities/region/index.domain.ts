export type * from './model/types';
export { loadBundledRegionIndex } from './model/bundled-region-index';
export { createRegionIndex } from './model/region-index';

// The data format, shared with scripts/generate-map-data.
export {
  encodeInteger,
  encodeIntegers,
  encodeZigzag,
} from './lib/integer-codec';
export * from './model/map-data';
export {
  decodeNames,
  encodeNames,
  listSearchTexts,
  toSearchKey,
} from './model/place-names';
export { estimateCityRadiusKm, toVector } from './model/site-tree';
export { listSpellings } from './model/place-names';
