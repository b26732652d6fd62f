import type { FeatureCollection } from 'geojson';

import { toPolygons } from '../geometry/paths';
import { readCldrNames } from './cldr';
import { readAdminNames, readPlaces } from './geonames';
import { readMunicipalities, readPrefectureReadings } from './japan';
import { readAdminUnits } from './natural-earth';
import {
  createSourceReader,
  parseJson,
  type ReadSourceFile,
} from './source-files';
import { readZoneCountries, readZoneShapes } from './time-zones';

export type Sources = Awaited<ReturnType<typeof readSources>>;

/** `parent` is a country code for a first-level subdivision. */
type IsoSubdivision = Record<'code' | 'name' | 'parent', string>;

async function readIsoSubdivisions(
  readFile: ReadSourceFile
): Promise<IsoSubdivision[]> {
  const source = readFile('isoSubdivisions').toString('base64');
  return (await import(`data:text/javascript;base64,${source}`)).iso31662;
}

export async function readSources(sourceDirectory: string) {
  const readFile = createSourceReader(sourceDirectory);
  return {
    adminUnits: await readAdminUnits(readFile),
    isoSubdivisions: await readIsoSubdivisions(readFile),
    landmasses: parseJson<FeatureCollection>(
      readFile('coastline')
    ).features.flatMap(({ geometry }) => toPolygons(geometry)),
    zoneShapes: readZoneShapes(readFile),
    zoneCountries: readZoneCountries(readFile),
    places: readPlaces(readFile),
    adminNames: readAdminNames(readFile),
    cldrNames: readCldrNames(readFile),
    municipalities: readMunicipalities(readFile),
    prefectureReadings: readPrefectureReadings(readFile),
  };
}
