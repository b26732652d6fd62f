import { createHash } from 'node:crypto';

import type { MapData } from '@/entities/region/index.domain';

import { encodeBoundaries } from './boundaries/encode-boundaries';
import { buildRegionAreas } from './boundaries/region-areas';
import { encodeCities } from './cities/encode-cities';
import { encodeZones } from './cities/encode-zones';
import { buildJapaneseCities } from './cities/japanese-cities';
import { buildWorldCities } from './cities/world-cities';
import type { RegionPoint } from './geometry/region-shapes';
import { createTileIndex } from './geometry/tiles';
import { encodeOutlines } from './outlines/encode-outlines';
import {
  buildLandTopology,
  listBorderingPairs,
} from './outlines/land-topology';
import { redrawCoasts } from './outlines/redraw-coasts';
import { alignBorders } from './regions/align-borders';
import { encodeCatalog } from './regions/encode-catalog';
import { labelLand } from './regions/label-land';
import { labelPlaces } from './regions/label-places';
import { findMissingIslands } from './regions/missing-islands';
import { createNameFinder } from './regions/name-regions';
import {
  listBorderSidePoints,
  listReferencePoints,
} from './regions/reference-points';
import { repairLand } from './regions/repair-land';
import { createSubdivisions } from './regions/subdivisions';
import type { Sources } from './sources';

/** Gives the polygons and the places of the sources their current ISO 3166-2 codes. */
export function labelSources(sources: Sources) {
  const subdivisions = createSubdivisions(sources);
  const sourceLand = labelLand(sources.adminUnits, subdivisions);
  return {
    subdivisions,
    sourceLand,
    places: labelPlaces(sources, sourceLand, subdivisions),
  };
}

function buildRegions(sources: Sources) {
  const { subdivisions, sourceLand, places } = labelSources(sources);
  const points = listReferencePoints(places, sources.municipalities);
  const islands = findMissingIslands(sourceLand, sources.landmasses, points);
  // The second pass finds land for the regions whose mislabelled polygon the first one took away.
  const land = repairLand(
    repairLand([...sourceLand, ...islands], points, subdivisions),
    points,
    subdivisions
  );
  const regionCodes = new Set(land.map(({ regionCode }) => regionCode));
  const hasLand = ({ regionCode }: RegionPoint) => regionCodes.has(regionCode);

  const alignedLand = alignBorders(land, points);
  const geography = {
    land: alignedLand,
    landIndex: createTileIndex(alignedLand),
    places: places.filter(hasLand),
    zoneIndex: createTileIndex(sources.zoneShapes),
    zoneCountries: sources.zoneCountries,
  };
  const areas = buildRegionAreas(
    geography,
    [...points, ...listBorderSidePoints()].filter(hasLand)
  );
  return {
    subdivisions,
    regionCodes: [...regionCodes].sort(),
    land,
    geography,
    areas,
  };
}

export function buildMapData(sources: Sources): MapData {
  const { subdivisions, regionCodes, land, geography, areas } =
    buildRegions(sources);
  const foreignPlaces = sources.places.filter(
    ({ countryCode }) => countryCode !== 'JP'
  );
  const cities = [
    ...buildJapaneseCities(sources, geography.places),
    ...buildWorldCities(foreignPlaces, sources.adminNames, areas),
  ];
  const drawnLand = redrawCoasts(land, areas, sources.landmasses);
  const content = {
    catalog: encodeCatalog({
      regionCodes,
      land: drawnLand,
      cities,
      borderingPairs: listBorderingPairs(buildLandTopology(land)),
      findNames: createNameFinder(sources, subdivisions),
    }),
    boundaries: encodeBoundaries(areas, regionCodes, sources.places),
    ...encodeCities(cities, regionCodes),
    zones: encodeZones(cities, areas, geography, regionCodes),
    outlines: encodeOutlines(buildLandTopology(drawnLand)),
  };
  const version = createHash('sha256')
    .update(JSON.stringify(content))
    .digest('hex')
    .slice(0, 12);
  return { ...content, catalog: { version, ...content.catalog } };
}
