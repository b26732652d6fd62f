import { program } from 'commander';
import mapValues from 'lodash/mapValues';

import { createRegionIndex } from '@/entities/region/index.domain';
import type { Coordinates } from '@/shared/lib/geo';

import { buildMapData, labelSources } from './build-map-data';
import { createPointIndex } from './geometry/point-index';
import { getCountryCode, type RegionPoint } from './geometry/region-shapes';
import { createTileIndex } from './geometry/tiles';
import { readSources, type Sources } from './sources';

const WORLD_HOLDOUT_INTERVAL = 20;
const JAPAN_HOLDOUT_INTERVAL = 3;
/** Another entry this close to a held-out place would give its region away. */
const DUPLICATE_RADIUS_KM = 1;

type FindRegionCode = (position: Coordinates) => string | null | undefined;

function removeNear(sources: Sources, testPoints: Coordinates[]): Sources {
  const testIndex = createPointIndex(testPoints);
  const isDistant = (position: Coordinates) =>
    testIndex.findNearest(position, 1, DUPLICATE_RADIUS_KM).length === 0;
  return {
    ...sources,
    places: sources.places.filter(isDistant),
    municipalities: sources.municipalities.filter(
      ({ center }) => center && isDistant(center)
    ),
  };
}

function formatAccuracy(
  points: RegionPoint[],
  findRegionCode: FindRegionCode,
  toAnswer = (code: string) => code
): string {
  const errors = points.filter(
    (point) =>
      toAnswer(findRegionCode(point) ?? '') !== toAnswer(point.regionCode)
  );
  const percentage = 100 * (1 - errors.length / points.length);
  return `${percentage.toFixed(2)}% (${errors.length} of ${points.length} wrong)`;
}

async function measureAccuracy(sourceDirectory: string): Promise<void> {
  const sources = await readSources(sourceDirectory);
  const { sourceLand, places } = labelSources(sources);
  // A region that Natural Earth does not know would count against the polygon baseline.
  const knownCodes = new Set(sourceLand.map(({ regionCode }) => regionCode));
  const candidates = places.filter(({ regionCode }) =>
    knownCodes.has(regionCode)
  );
  const worldPoints = candidates.filter(
    (_, index) => index % WORLD_HOLDOUT_INTERVAL === 0
  );
  const japanPoints = candidates.filter(
    ({ countryCode }, index) =>
      countryCode === 'JP' && index % JAPAN_HOLDOUT_INTERVAL === 0
  );

  const remainingSources = removeNear(sources, [
    ...worldPoints,
    ...japanPoints,
  ]);
  const polygonIndex = createTileIndex(sourceLand);
  const placeIndex = createPointIndex(labelSources(remainingSources).places);
  const regionIndex = createRegionIndex(buildMapData(remainingSources));
  const methods: Record<string, FindRegionCode> = {
    'Natural Earth polygons': (position) =>
      polygonIndex.listAt(position).at(0)?.regionCode,
    'Nearest GeoNames place': (position) =>
      placeIndex.findNearest(position)[0].regionCode,
    'Generated map data': ({ lat, lon }) =>
      regionIndex.locatePoint(lat, lon).regionCode,
  };
  console.table(
    mapValues(methods, (findRegionCode) => ({
      country: formatAccuracy(worldPoints, findRegionCode, getCountryCode),
      region: formatAccuracy(worldPoints, findRegionCode),
      prefecture: formatAccuracy(japanPoints, findRegionCode),
    }))
  );
}

program
  .name('measure-map-accuracy')
  .description(
    'Builds the map data without a sample of places and tests it on that sample.'
  )
  .argument(
    '<source-directory>',
    'the unpacked packages that docs/map-data.md lists'
  )
  .action(measureAccuracy)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
