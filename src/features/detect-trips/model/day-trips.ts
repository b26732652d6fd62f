import minBy from 'lodash/minBy';

import type { LocatedPhoto } from '@/entities/photo/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import { isPlaceValidOn } from '@/entities/skip-place/index.domain';
import type { LocalDate } from '@/shared/lib/date';
import {
  type Coordinates,
  createCircleIndex,
  getPointBounds,
  getSeparationKm,
  growBounds,
  isWithinKm,
} from '@/shared/lib/geo';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import type { DetectionCriteria, PhotoGroup } from './types';

const DAY_TRIP_RADIUS_KM = 80;
/** The side of a square that contains the day trip circle, also where meridians converge. */
const SEARCH_BOUNDS_KM = 2.2 * DAY_TRIP_RADIUS_KM;
const PHOTOS_PER_STEP = 1000;

/** The city at `densestPoint`. When that is on open sea, the city of the nearest photo on land. */
export function findDayTripCityId(
  densestPoint: Coordinates,
  photos: readonly LocatedPhoto[],
  regionIndex: RegionIndex
): number | null {
  const { cityId } = regionIndex.locatePoint(
    densestPoint.lat,
    densestPoint.lon
  );
  if (cityId !== null) return cityId;
  const { lat, lon } =
    minBy(
      photos.filter((photo) => photo.regionCode !== null),
      (photo) => getSeparationKm(photo, densestPoint)
    ) ?? densestPoint;
  return regionIndex.locatePoint(lat, lon).cityId;
}

/** Returns a check for a group whose photos are all on `localDate`. */
export function* createDayTripCheck(
  { homeRegion, skipPlaces }: DetectionCriteria,
  regionIndex: RegionIndex
): SlicedTask<
  (group: PhotoGroup, localDate: LocalDate) => SlicedTask<boolean>
> {
  const pointPlaces = skipPlaces.filter((place) => place.type === 'point');
  const regionPlaces = skipPlaces.filter((place) => place.type === 'region');
  const findNearbyPointPlace = createCircleIndex(
    pointPlaces,
    () => DAY_TRIP_RADIUS_KM,
    isPlaceValidOn
  );

  const homesByRegion: Record<string, typeof pointPlaces | undefined> = {};
  for (const place of pointPlaces) {
    if (homeRegion !== null && place.validTo === null) continue;
    const { regionCode } = regionIndex.locatePoint(place.lat, place.lon);
    if (regionCode !== null) (homesByRegion[regionCode] ??= []).push(place);
    yield;
  }

  function isHomeRegion(regionCode: string, localDate: LocalDate) {
    return (
      regionCode === homeRegion ||
      homesByRegion[regionCode]?.some((home) => isPlaceValidOn(home, localDate))
    );
  }

  /** How far inside the day trip range of a region place `photo` is; null when it is outside. */
  function* findRegionMarginKm(photo: LocatedPhoto): SlicedTask<number | null> {
    if (regionPlaces.length === 0) return null;
    const bounds = growBounds(getPointBounds(photo), SEARCH_BOUNDS_KM);
    const nearbyCodes = new Set(
      regionIndex.findRegionsInBounds(bounds).map((region) => region.code)
    );
    for (const place of regionPlaces) {
      if (
        !nearbyCodes.has(place.regionCode) ||
        !isPlaceValidOn(place, photo.localDate)
      )
        continue;
      const distanceKm = regionIndex.getDistanceToRegionKm(
        place.regionCode,
        photo.lat,
        photo.lon
      );
      yield;
      if (distanceKm <= DAY_TRIP_RADIUS_KM)
        return DAY_TRIP_RADIUS_KM - distanceKm;
    }
    return null;
  }

  /** Boundary distances are expensive, so a measurement also covers the photos within its margin. */
  function* areNearRegionPlaces(photos: LocatedPhoto[]): SlicedTask<boolean> {
    let measured = photos[0];
    let marginKm: number | null = -1;
    for (let index = 0; index < photos.length; index++) {
      if (index % PHOTOS_PER_STEP === 0) yield;
      if (isWithinKm(photos[index], measured, marginKm)) continue;
      measured = photos[index];
      marginKm = yield* findRegionMarginKm(measured);
      if (marginKm === null) return false;
    }
    return true;
  }

  return function* isNearHome({ groupingKey, kind, photos }, localDate) {
    if (kind !== 'domestic' || !isHomeRegion(groupingKey, localDate))
      return false;
    const remotePhotos: LocatedPhoto[] = [];
    yield* forEachChunk(photos.length, (start, end) => {
      for (let index = start; index < end; index++) {
        const photo = photos[index];
        if (findNearbyPointPlace(photo.lat, photo.lon, localDate) === null)
          remotePhotos.push(photo);
      }
    });
    return yield* areNearRegionPlaces(remotePhotos);
  };
}
