import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { RegionIndex } from '@/entities/region/index.domain';

import { isPhotoFileName, readExifAsset } from '../../dev/exif';
import { parseScenario, type Scenario } from './scenario';

function readPhotoDirectory(
  rootDirectory: string,
  regionIndex: RegionIndex
): Scenario {
  const scenario: Scenario = {
    home: null,
    skipPlaces: [],
    assets: [],
    unreadablePaths: [],
  };

  // The `recursive` option of readdirSync would fail entirely on one unreadable subdirectory.
  function readEntries(relativeDirectory: string) {
    const directory = path.join(rootDirectory, relativeDirectory);
    for (const entry of readdirSync(directory, { withFileTypes: true })) {
      const relativePath = path.posix.join(relativeDirectory, entry.name);
      try {
        if (entry.isDirectory()) {
          readEntries(relativePath);
        } else if (isPhotoFileName(entry.name)) {
          const bytes = readFileSync(path.join(directory, entry.name));
          scenario.assets.push(readExifAsset(relativePath, bytes, regionIndex));
        }
      } catch {
        scenario.unreadablePaths.push(relativePath);
      }
    }
  }

  readEntries('');
  return scenario;
}

/** Reads a scenario file, or a directory of photos as a scenario without settings. */
export function readInput(
  inputPath: string,
  regionIndex: RegionIndex
): Scenario {
  if (statSync(inputPath).isDirectory())
    return readPhotoDirectory(inputPath, regionIndex);
  if (isPhotoFileName(inputPath))
    throw new Error(
      'Expected a scenario file or a directory, received a photo'
    );
  return parseScenario(
    new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(inputPath)),
    regionIndex
  );
}
