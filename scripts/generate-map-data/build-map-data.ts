import { createHash } from 'node:crypto';

import uniq from 'lodash/uniq';

import type { MapData } from '@/entities/region/index.domain';

import { encodeBoundaries } from './boundaries/encode-boundaries';
import { buildRegionAreas } from './boundaries/region-areas';
import { encodeCities } from './cities/encode-cities';
import { encodeZones } from './cities/encode-zones';
import { buildJapaneseCities } from './cities/japanese-cities';
import { buildWorldCities } from './cities/world-cities';
import { createTileIndex } from './geometry/tiles';
import { encodeOutlines } from './outlines/encode-outlines';
import {
  buildLandTopology,
  listBorderingPairs,
} from './outlines/land-topology';
import { listCorrectionPoints } from './regions/correction-points';
import { encodeCatalog } from './regions/encode-catalog';
import { labelLand } from './regions/label-land';
import { labelPlaces } from './regions/label-places';
import { createNameFinder } from './regions/name-regions';
import { repairLand } from './regions/repair-land';
import { createSubdivisions } from './regions/subdivisions';
import type { Sources } from './sources';

export function buildMapData(sources: Sources): MapData {
  const subdivisions = createSubdivisions(sources);
  const sourceLand = labelLand(sources.adminUnits, subdivisions);
  const labelledPlaces = labelPlaces(sources, sourceLand, subdivisions);
  const land = repairLand(
    sourceLand,
    [...labelledPlaces, ...listCorrectionPoints()],
    subdivisions
  );
  const regionCodes = uniq(land.map(({ regionCode }) => regionCode)).sort();
  const known = new Set(regionCodes);
  const places = labelledPlaces.filter((place) => known.has(place.regionCode));
  const geography = {
    land,
    landIndex: createTileIndex(land),
    places,
    zoneIndex: createTileIndex(sources.zoneShapes),
    zoneCountries: sources.zoneCountries,
  };
  const areas = buildRegionAreas(geography, [
    ...places,
    ...listCorrectionPoints(),
  ]);
  const boundaries = encodeBoundaries(areas, regionCodes, sources.places);
  const foreignPlaces = sources.places.filter(
    ({ countryCode }) => countryCode !== 'JP'
  );
  const cities = [
    ...buildJapaneseCities(sources, places),
    ...buildWorldCities(foreignPlaces, sources.adminNames, areas),
  ];
  const topology = buildLandTopology(land);
  const zones = encodeZones(cities, areas, geography, regionCodes);
  const content = {
    catalog: encodeCatalog({
      regionCodes,
      land,
      cities,
      borderingPairs: listBorderingPairs(topology),
      findNames: createNameFinder(sources, subdivisions),
    }),
    boundaries,
    ...encodeCities(cities, regionCodes),
    zones,
    outlines: encodeOutlines(topology),
  };
  const version = createHash('sha256')
    .update(JSON.stringify(content))
    .digest('hex')
    .slice(0, 12);
  return { ...content, catalog: { version, ...content.catalog } };
}
