import { createRegionIndex } from './region-index';
import type { RegionIndex } from './types';

/** Each data file is evaluated when a query first needs it. */
export function loadBundledRegionIndex(): RegionIndex {
  return createRegionIndex({
    get catalog() {
      return require('../data/catalog.json');
    },
    get boundaries() {
      return require('../data/boundaries.json');
    },
    get cities() {
      return require('../data/cities.json');
    },
    get zones() {
      return require('../data/zones.json');
    },
    get search() {
      return require('../data/search.json');
    },
    get outlines() {
      return require('../data/outlines.json');
    },
  });
}
