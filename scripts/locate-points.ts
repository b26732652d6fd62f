import { createInterface } from 'node:readline';

import { Option, program } from 'commander';
import { z } from 'zod';

import { loadBundledRegionIndex } from '@/entities/region/index.domain';
import { type Coordinates, isValidLocation } from '@/shared/lib/geo';

type Language = 'en' | 'ja';

const NO_LOCATION = {
  countryCode: null,
  regionCode: null,
  regionName: null,
  cityName: null,
  tzId: null,
};

/** A null or empty coordinate becomes NaN, which is an invalid location. */
const coordinateSchema = z.union(
  [
    z.number(),
    z.literal([null, '']).transform(() => NaN),
    z.string().normalize('NFKC').trim().min(1).pipe(z.coerce.number()),
  ],
  'must be a number of degrees, such as 35.68'
);
const pointSchema = z.object(
  { lat: coordinateSchema, lon: coordinateSchema },
  'expected a JSON object with lat and lon'
);

const regionIndex = loadBundledRegionIndex();

function parsePoint(line: string): Coordinates {
  const { data, error } = pointSchema.safeParse(JSON.parse(line));
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new SyntaxError([...path, message].join(' '));
}

function describePoint({ lat, lon }: Coordinates, language: Language) {
  if (!isValidLocation(lat, lon)) return NO_LOCATION;
  const { countryCode, regionCode, cityId, tzId } = regionIndex.locatePoint(
    lat,
    lon
  );
  const region = regionCode === null ? null : regionIndex.getRegion(regionCode);
  const city = cityId === null ? null : regionIndex.getCity(cityId);
  return {
    countryCode,
    regionCode,
    regionName: region?.name[language] ?? null,
    cityName: city?.name[language] ?? null,
    tzId,
  };
}

async function locatePoints({ language }: { language: Language }) {
  let lineNumber = 0;
  for await (const rawLine of createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    lineNumber++;
    // `trim` also removes a byte order mark.
    const line = rawLine.trim();
    if (line === '') continue;
    try {
      console.log(JSON.stringify(describePoint(parsePoint(line), language)));
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      console.error(`line ${lineNumber}: ${error.message}`);
      // Keeps the later results aligned with their input lines.
      console.log(JSON.stringify(NO_LOCATION));
      process.exitCode = 1;
    }
  }
}

program
  .name('locate-points')
  .description(
    'Reads JSON Lines with lat and lon from standard input and prints the location of each point.'
  )
  .addOption(
    new Option('--language <language>', 'language of the names')
      .choices(['en', 'ja'])
      .default('en')
  )
  .action(locatePoints)
  .parseAsync();
