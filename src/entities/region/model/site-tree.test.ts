import * as fc from 'fast-check';

import catalog from '../data/catalog.json';
import cities from '../data/cities.json';
import { decodeSiteTable } from './site-table';
import {
  buildSiteTree,
  findCandidateSites,
  selectSite,
  toVector,
} from './site-tree';

test('the candidates of an area include the site that an exhaustive search selects', () => {
  const table = decodeSiteTable(
    cities.sites[catalog.regionCodes.indexOf('FR-IDF')]
  );
  const tree = buildSiteTree(table, (siteIndex) => siteIndex);
  const listSites = (site) =>
    site ? [site, ...listSites(site.lower), ...listSites(site.upper)] : [];
  const sites = listSites(tree);
  const offset = (maxDegrees) =>
    fc
      .integer({ min: -1e4, max: 1e4 })
      .map((value) => (value * maxDegrees) / 1e4);

  fc.assert(
    fc.property(
      offset(1),
      offset(1),
      offset(0.01),
      offset(0.01),
      (lat, lon, latOffset, lonOffset) => {
        const center = toVector(48.8 + lat, 2.3 + lon);
        const position = toVector(
          48.8 + lat + latOffset,
          2.3 + lon + lonOffset
        );
        expect(findCandidateSites(tree, center, 1.4)).toContain(
          selectSite(sites, position)
        );
      }
    ),
    { seed: 1, numRuns: 2000 }
  );
});
