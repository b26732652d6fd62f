import path from 'node:path';

import { InvalidArgumentError, program } from 'commander';

import { loadBundledRegionIndex } from '@/entities/region/index.domain';
import type { SkipPlaceSuggestion } from '@/features/suggest-skip-places/index.domain';

import { readInput } from './read-input';
import { runScenario } from './run-scenario';
import type { Home, Scenario } from './scenario';

interface Options {
  home?: Home;
  applySuggestedSkipPlaces?: boolean;
}

const regionIndex = loadBundledRegionIndex();

function parseHome(value: string): Home {
  const code = value.trim().toUpperCase();
  if (regionIndex.getCountry(code))
    return { homeCountry: code, homeRegion: null };
  const region = regionIndex.getRegion(code);
  if (region) return { homeCountry: region.countryCode, homeRegion: code };
  throw new InvalidArgumentError(
    'Expected an ISO 3166 country or region code, such as JP or JP-13.'
  );
}

function readInputOrExit(inputPath: string): Scenario {
  try {
    // npm runs a script in the package root and keeps the caller's directory in INIT_CWD.
    return readInput(
      path.resolve(process.env.INIT_CWD ?? '', inputPath),
      regionIndex
    );
  } catch (error) {
    return program.error(`error: ${inputPath}: ${(error as Error).message}`);
  }
}

function formatSuggestion({
  role,
  place,
  dayCount,
}: SkipPlaceSuggestion): string {
  const { lat, lon, radiusM, validFrom, validTo } = place;
  return [
    `Suggested place (${role}): ${lat.toFixed(4)} ${lon.toFixed(4)}, radius ${radiusM} m, ${dayCount} days`,
    validFrom && `from ${validFrom}`,
    validTo && `to ${validTo}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function printTrips(inputPath: string, options: Options): void {
  const scenario = readInputOrExit(inputPath);
  // A country code keeps the scenario's homeRegion in that country.
  const isSameHome =
    options.home?.homeRegion === null &&
    options.home.homeCountry === scenario.home?.homeCountry;
  if (options.home && !isSameHome) scenario.home = options.home;

  const { home, suggestions, exclusionCounts, output } = runScenario(
    scenario,
    regionIndex,
    options
  );
  const diagnostics = [
    `Home: ${home.homeRegion ?? home.homeCountry ?? 'none'}`,
    ...suggestions.map(formatSuggestion),
    ...Object.entries(exclusionCounts).map(
      ([reason, count]) => `Excluded (${reason}): ${count}`
    ),
    `Unreadable files: ${scenario.unreadablePaths.length}`,
    ...scenario.unreadablePaths.map((relativePath) => `  ${relativePath}`),
  ];
  console.error(diagnostics.join('\n'));
  console.log(JSON.stringify(output, null, 2));
}

program
  .name('detect-trips')
  .description(
    'Print the trips, local dates and yearly counts of a set of photos as JSON.'
  )
  .argument(
    '<path>',
    'a scenario JSON file, or a directory of JPEG and HEIC/HEIF files'
  )
  .option(
    '--home <code>',
    'the home country or region, such as JP or JP-13 (default: from the scenario, else from the photos)',
    parseHome
  )
  .option(
    '--apply-suggested-skip-places',
    'accept every suggested Place to Skip'
  )
  .action(printTrips)
  .parse();
