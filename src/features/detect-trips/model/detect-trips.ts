import {
  comparePhotos,
  type LocatedPhoto,
} from '@/entities/photo/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import { createEverydayCheck } from '@/entities/skip-place/index.domain';
import type { DetectedTrip } from '@/entities/trip/index.domain';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import { findAirborneCandidates } from './airborne-candidates';
import { mergeBorderRuns } from './border-runs';
import { createDayTripCheck, findDayTripCityId } from './day-trips';
import { findDensestCell } from './densest-cell';
import { createGroundEvidenceCheck } from './ground-evidence';
import { groupPhotos } from './grouping';
import { collectDates } from './trip-dates';
import { createTripIdGenerator } from './trip-id';
import type { DetectionCriteria, DetectionResult, PhotoGroup } from './types';

const CANDIDATES_PER_STEP = 25;

function* findAirbornePhotos(
  photos: readonly LocatedPhoto[],
  regionIndex: RegionIndex
): SlicedTask<{ flags: Uint8Array; assetIds: string[] }> {
  const candidates = yield* findAirborneCandidates(photos);
  const hasGroundEvidence = createGroundEvidenceCheck(photos, regionIndex);
  const flags = new Uint8Array(photos.length);
  const assetIds: string[] = [];
  yield* forEachChunk(
    candidates.length,
    (start, end) => {
      for (const candidate of candidates.slice(start, end)) {
        if (hasGroundEvidence(candidate)) continue;
        flags[candidate.photoIndex] = 1;
        assetIds.push(photos[candidate.photoIndex].assetId);
      }
    },
    CANDIDATES_PER_STEP
  );
  return { flags, assetIds };
}

function* createTrips(
  groups: readonly PhotoGroup[],
  criteria: DetectionCriteria,
  regionIndex: RegionIndex
): SlicedTask<DetectedTrip[]> {
  const generateTripId = createTripIdGenerator();
  const isNearHome = yield* createDayTripCheck(criteria, regionIndex);
  const entries: { firstPhoto: LocatedPhoto; trip: DetectedTrip }[] = [];
  for (const group of groups) {
    const { groupingKey, kind, isFlownOver, photos } = group;
    const { startDate, endDate, dateRuns } = yield* collectDates(photos);
    const { coverAssetId, densestLat, densestLon } =
      yield* findDensestCell(photos);
    const isDayTripNearHome =
      startDate === endDate && (yield* isNearHome(group, startDate));
    const trip = {
      id: generateTripId(startDate, groupingKey),
      groupingKey,
      kind,
      startDate,
      endDate,
      dateRuns,
      photoCount: photos.length,
      coverAssetId,
      densestLat,
      densestLon,
      isFlownOver,
      isDayTripNearHome,
      cityId: isDayTripNearHome
        ? findDayTripCityId(
            { lat: densestLat, lon: densestLon },
            photos,
            regionIndex
          )
        : null,
    };
    entries.push({ firstPhoto: photos[0], trip });
  }
  return entries
    .sort((first, second) => comparePhotos(first.firstPhoto, second.firstPhoto))
    .map((entry) => entry.trip);
}

/** `photos` must be sorted by `comparePhotos`. docs/trip-detection.md describes the rules. */
export function* detectTrips(
  photos: readonly LocatedPhoto[],
  criteria: DetectionCriteria,
  regionIndex: RegionIndex
): SlicedTask<DetectionResult> {
  const airborne = yield* findAirbornePhotos(photos, regionIndex);
  const { groundRuns, flownOverGroups } = yield* groupPhotos(
    photos,
    airborne.flags,
    createEverydayCheck(criteria.skipPlaces),
    criteria.homeCountry
  );
  const groundGroups = yield* mergeBorderRuns(groundRuns);
  // Ground trips take their ordinals first, so deleting a window photo changes none of their IDs.
  const groups = groundGroups.concat(flownOverGroups);
  return {
    trips: yield* createTrips(groups, criteria, regionIndex),
    airborneAssetIds: airborne.assetIds,
  };
}
