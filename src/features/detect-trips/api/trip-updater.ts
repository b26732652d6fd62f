import {
  createAirborneStatements,
  type PhotoRepository,
} from '@/entities/photo/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import {
  serializeTrips,
  type TripRepository,
  type TripStore,
} from '@/entities/trip/index.domain';
import { coalesceRuns, runInSlices } from '@/shared/lib/task';
import type { SqlDatabase } from '@/shared/ports';

import { detectTrips } from '../model/detect-trips';
import type { DetectionCriteria } from '../model/types';

interface TripUpdaterDependencies {
  /** A new release may change the rules, so it detects again. */
  appVersion: string;
  database: SqlDatabase;
  photoRepository: PhotoRepository;
  regionIndex: RegionIndex;
  tripRepository: TripRepository;
  tripStore: TripStore;
  getCriteria(): DetectionCriteria;
}

/** Returns `updateTrips`, which detects and stores trips unless the photos and criteria are unchanged. */
export function createTripUpdater({
  appVersion,
  database,
  photoRepository,
  regionIndex,
  tripRepository,
  tripStore,
  getCriteria,
}: TripUpdaterDependencies): () => Promise<void> {
  return coalesceRuns(async () => {
    const criteria = getCriteria();
    // The revision is read before the rows, so a concurrent write causes another detection.
    const inputKey = JSON.stringify([
      appVersion,
      await photoRepository.getRevision(),
      criteria,
    ]);
    if (inputKey === (await tripRepository.getInputKey())) return;

    const photos = await photoRepository.listLocatedPhotos();
    const result = await runInSlices(
      detectTrips(photos, criteria, regionIndex)
    );
    const { trips, statements } = await runInSlices(
      serializeTrips(result.trips, inputKey)
    );
    await database.runTransaction([
      ...statements,
      ...createAirborneStatements(result.airborneAssetIds),
    ]);
    tripStore.setState({ trips });
  });
}
