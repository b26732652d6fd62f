import * as fc from 'fast-check';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import { countTrips } from '@/entities/trip/index.domain';
import { isWithinKm } from '@/shared/lib/geo';

import { createRandom, generateLibrary } from '../../dev/simulation';
import { isAirborneByReference } from './airborne-reference';
import {
  createPhotos,
  createPointPlace,
  HOUR_MINUTES,
  listAssetIds,
  listEligiblePhotos,
  moveNorth,
  NAGANO,
  PARIS,
  runDetection,
} from './support';

const PARAMETERS = { seed: 20240601, numRuns: 200 };

/** Stretches of walking, driving and flying along a meridian, mixed with a second camera. */
const trackArbitrary = fc
  .array(
    fc.record({
      photoCount: fc.constantFrom(1, 1, 1, 2, 5, 30),
      intervalMinutes: fc.constantFrom(0, 0.1, 1, 2, 7, 30, 200, 2160, 3000),
      speedKmh: fc.constantFrom(0, 4, -61, 97, -103, 283, -470, 850, -1400),
      altitude: fc.constantFrom(null, null, 40, 2000, 2500, 3500, 7000, 11_000),
      hasSecondCamera: fc.constantFrom(false, false, false, true),
    }),
    { maxLength: 14, size: 'max' }
  )
  .map((stretches) => {
    const rows = [];
    let minutes = 0;
    let distanceKm = 0;
    for (const stretch of stretches) {
      for (let index = 0; index < stretch.photoCount; index++) {
        minutes += stretch.intervalMinutes;
        distanceKm +=
          (stretch.speedKmh * stretch.intervalMinutes) / HOUR_MINUTES;
        rows.push([
          minutes,
          moveNorth(NAGANO, distanceKm % 3001),
          stretch.altitude,
        ]);
        if (stretch.hasSecondCamera) rows.push([minutes, PARIS, 40]);
      }
    }
    return createPhotos(rows);
  });

test('the airborne search agrees with the quadratic reference', () => {
  const property = fc.property(trackArbitrary, (photos) => {
    expect(runDetection(photos).airborneAssetIds).toEqual(
      photos.filter(isAirborneByReference).map((photo) => photo.assetId)
    );
  });
  fc.assert(property, PARAMETERS);
});

test('the order of the assets never changes the result', () => {
  const property = fc.property(trackArbitrary, fc.integer(), (photos, seed) => {
    const random = createRandom(seed);
    const assets = sortBy(photos, () => random.nextFloat()).map((photo) => ({
      ...photo,
      mediaSubtype: 'photo',
    }));
    expect(runDetection(listEligiblePhotos(assets))).toEqual(
      runDetection(photos)
    );
  });
  fc.assert(property, PARAMETERS);
});

test('ground trips partition the ground photos on land outside every place, in order', () => {
  const skipPlaces = [createPointPlace(NAGANO, { radiusM: 5000 })];
  const property = fc.property(trackArbitrary, (photos) => {
    const { trips, airborneAssetIds } = runDetection(photos, { skipPlaces });
    const selectIds = (predicate) =>
      photos.filter(predicate).map((photo) => photo.assetId);
    const seaIds = selectIds((photo) => photo.regionCode === null);
    const outsideIds = selectIds((photo) => !isWithinKm(NAGANO, photo, 5));
    const tripIds = trips
      .filter((trip) => !trip.isFlownOver)
      .flatMap(listAssetIds);
    expect(difference(tripIds, seaIds)).toEqual(
      difference(outsideIds, seaIds, airborneAssetIds)
    );
  });
  fc.assert(property, PARAMETERS);
});

test('trip IDs are unique and stay the same when earlier and later trips are added', () => {
  const [earlier, later] = createPhotos([
    [-10_000, PARIS],
    [2_000_000, PARIS],
  ]);
  const property = fc.property(trackArbitrary, (photos) => {
    const listIds = (input) => runDetection(input).trips.map((trip) => trip.id);
    const ids = listIds(photos);
    expect(new Set(ids).size).toBe(ids.length);
    expect(listIds([earlier, ...photos, later]).slice(1, -1)).toEqual(ids);
  });
  fc.assert(property, PARAMETERS);
});

describe.each(['JP', 'US', 'DE'])(
  'a simulated library based in %s',
  (homeCountry) => {
    test.each(['oneHome', 'commuter', 'move', 'noFixedHome'])(
      'has exactly its true trip count with its true places (%s)',
      (profile) => {
        const { assets, home, skipPlaces, tripCount } = generateLibrary({
          seed: 1,
          photoCount: 3000,
          profile,
          homeCountry,
        });
        const { trips } = runDetection(listEligiblePhotos(assets), {
          ...home,
          skipPlaces,
        });
        expect(assets).toHaveLength(3000);
        expect(countTrips(trips).tripCount).toBe(tripCount);
      }
    );
  }
);
