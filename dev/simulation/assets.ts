import sumBy from 'lodash/sumBy';

import type { LibraryAsset } from '@/shared/ports';

import type { Random } from './random';
import { CRUISE_ALTITUDE_M } from './sessions';
import type { Session } from './types';

/** About 45 m, and 450 m for a fix from a cell tower. */
const GPS_ERROR_DEGREES = 0.0004;
const COARSE_ERROR_DEGREES = 0.004;
const BURST_INTERVAL_MS = 300;

/** Turns about a tenth of the assets into items that the app excludes. */
function applyExclusion(asset: LibraryAsset, percentile: number): void {
  if (percentile >= 10) return;
  if (percentile < 3) {
    asset.mediaSubtype = 'video';
  } else if (percentile < 3.2) {
    asset.isHidden = true;
  } else {
    asset.lat = asset.lon = asset.altitude = null;
    if (percentile < 7) asset.mediaSubtype = 'screenshot';
    else if (percentile < 7.2) asset.mediaSubtype = 'screenRecording';
  }
}

function createAsset(
  assetIndex: number,
  takenAtMs: number,
  session: Session,
  { nextFloat }: Random
): LibraryAsset {
  const isCoarseFix =
    session.altitude !== CRUISE_ALTITUDE_M && nextFloat() < 0.03;
  const error = isCoarseFix ? COARSE_ERROR_DEGREES : GPS_ERROR_DEGREES;
  const isPortrait = nextFloat() < 0.4;
  return {
    assetId: `simulated-${assetIndex}`,
    modifiedAtMs: takenAtMs,
    takenAtMs,
    lat: session.lat + nextFloat(-error, error),
    lon: session.lon + nextFloat(-error, error),
    altitude: isCoarseFix ? 0 : session.altitude + nextFloat(0, 20),
    width: isPortrait ? 3024 : 4032,
    height: isPortrait ? 4032 : 3024,
    mediaSubtype: 'photo',
    isFavorite: nextFloat() < 0.02,
    isHidden: false,
  };
}

/** Gives each session one eligible photo, and shares the rest of `assetCount` by weight. */
export function createAssets(
  sessions: readonly Session[],
  assetCount: number,
  random: Random
): LibraryAsset[] {
  const extraCount = assetCount - sessions.length;
  const totalWeight = sumBy(sessions, (session) => session.weight);
  const assets: LibraryAsset[] = [];
  let cumulativeWeight = 0;
  sessions.forEach((session, sessionIndex) => {
    cumulativeWeight += session.weight;
    const endIndex =
      sessionIndex +
      1 +
      Math.round((extraCount * cumulativeWeight) / totalWeight);
    const count = endIndex - assets.length;
    const intervalMs = session.durationMs / count;
    let timeMs = session.startMs;
    for (let index = 0; index < count; index++) {
      const asset = createAsset(
        assets.length,
        Math.round(timeMs),
        session,
        random
      );
      if (index > 0) applyExclusion(asset, random.nextFloat(0, 100));
      assets.push(asset);
      const step = random.nextFloat(0, 1.5);
      const isBurst = step < 0.3;
      timeMs += isBurst ? BURST_INTERVAL_MS : step * intervalMs;
    }
  });
  return assets.sort(
    (first, second) => first.modifiedAtMs - second.modifiedAtMs
  );
}
