import countBy from 'lodash/countBy';

import { comparePhotos } from '@/entities/photo/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import {
  countTrips,
  type DetectedTrip,
  groupTripsByYear,
} from '@/entities/trip/index.domain';
import { detectTrips } from '@/features/detect-trips';
import { locateAsset } from '@/features/scan-library/index.domain';
import {
  suggestHome,
  suggestSkipPlaces,
} from '@/features/suggest-skip-places/index.domain';
import { runToCompletion } from '@/shared/lib/task';

import type { Scenario } from './scenario';

function formatTrip(trip: DetectedTrip, regionIndex: RegionIndex) {
  const city = trip.cityId === null ? null : regionIndex.getCity(trip.cityId);
  return {
    groupingKey: trip.groupingKey,
    kind: trip.kind,
    startDate: trip.startDate,
    endDate: trip.endDate,
    photoIds: trip.dateRuns.flatMap((run) => run.assetIds),
    isFlownOver: trip.isFlownOver,
    isDayTripNearHome: trip.isDayTripNearHome,
    ...(city && { cityName: city.name.en }),
  };
}

/** Returns the eligible photos in detection order, and the number of other assets by reason. */
export function locateAssets(
  assets: Scenario['assets'],
  regionIndex: RegionIndex
) {
  const results = assets.map((asset) => locateAsset(asset, regionIndex));
  return {
    photos: results
      .filter((result) => typeof result !== 'string')
      .sort(comparePhotos),
    exclusionCounts: countBy(
      results.filter((result) => typeof result === 'string')
    ),
  };
}

/** Runs the app's scan and detection. `output` has the shape of a scenario's `expected`. */
export function runScenario(
  scenario: Omit<Scenario, 'unreadablePaths'>,
  regionIndex: RegionIndex,
  { applySuggestedSkipPlaces = false } = {}
) {
  const { photos, exclusionCounts } = locateAssets(
    scenario.assets,
    regionIndex
  );
  const home = scenario.home ??
    runToCompletion(suggestHome(photos, regionIndex)) ?? {
      homeCountry: null,
      homeRegion: null,
    };
  const suggestions = applySuggestedSkipPlaces
    ? runToCompletion(
        suggestSkipPlaces(photos, scenario.skipPlaces, regionIndex)
      )
    : [];
  const skipPlaces = scenario.skipPlaces.concat(
    suggestions.map(({ place, role }) => ({ ...place, label: role }))
  );
  const { trips } = runToCompletion(
    detectTrips(photos, { ...home, skipPlaces }, regionIndex)
  );
  const years = groupTripsByYear(trips.filter((trip) => !trip.isFlownOver));
  return {
    home,
    suggestions,
    exclusionCounts,
    output: {
      trips: trips.map((trip) => formatTrip(trip, regionIndex)),
      localDates: Object.fromEntries(
        photos.map((photo) => [photo.assetId, photo.localDate])
      ),
      counts: Object.fromEntries(
        years.map((group) => [group.year, countTrips(group.trips)])
      ),
    },
  };
}
