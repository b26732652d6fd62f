import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import union from 'lodash/union';

import { MINUTE_MS, type LocalDate } from '@/shared/lib/date';
import type { Coordinates } from '@/shared/lib/geo';
import type { LibraryAsset } from '@/shared/ports';

import { hashToFraction, hashToIndex } from './hash';
import {
  getSubject,
  getSubjectImages,
  getThemeImages,
  IMAGE_DIMENSIONS,
} from './images';

export type SampleAsset = LibraryAsset & { imageName: string };

/** A series of photos taken at one location. */
export interface Stop extends Coordinates {
  localDate: LocalDate;
  startMs: number;
  altitude: number;
  /** Each is an argument of `getSubjectImages`, or `theme*count` for up to `count` images of a theme. */
  imageSelectors: string[];
  /** Applied to every asset of the stop. */
  overrides?: Partial<LibraryAsset>;
}

const PHOTO_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_DELAY_SECONDS = 240;
/** About 20 m. */
const MAX_JITTER_DEGREES = 0.0002;
const FAVORITE_RATE = 0.12;

/** `line` is `YYYY-MM-DDThh:mm±hh[:mm] lat,lon,altitude imageSelector...`. */
export function parseStop(line: string): Stop {
  const [time, position, ...imageSelectors] = line.split(' ');
  const [lat, lon, altitude] = position.split(',').map(Number);
  const startMs = Date.parse(time.replace(/[+-]\d\d$/, '$&:00'));
  if (![startMs, lat, lon, altitude].every(Number.isFinite)) {
    throw new Error(`Invalid time or position in sample stop: ${line}`);
  }
  const localDate = time.slice(0, 10);
  return { localDate, startMs, lat, lon, altitude, imageSelectors };
}

/** Omits `usedImages`. Within a theme, subjects absent from `usedImages` come first. */
function selectImages(
  selector: string,
  seed: number,
  usedImages: readonly string[]
): string[] {
  const [name, count] = selector.split('*');
  const isUnused = (imageName: string) => !usedImages.includes(imageName);
  if (count === undefined) return getSubjectImages(name).filter(isUnused);

  const candidates = sortBy(
    getThemeImages(name).filter(isUnused),
    (imageName) => hashToFraction(`${seed}/${imageName}`)
  );
  const distinctSubjectImages = uniqBy(
    [...usedImages, ...candidates],
    getSubject
  ).filter(isUnused);
  return union(distinctSubjectImages, candidates).slice(0, Number(count));
}

function createAsset(
  stop: Stop,
  imageName: string,
  photoIndex: number
): SampleAsset {
  const assetId = `sample-${stop.localDate}-${imageName}`;
  const takenAtMs =
    stop.startMs +
    photoIndex * PHOTO_INTERVAL_MS +
    hashToIndex(`${assetId}/delay`, MAX_DELAY_SECONDS) * 1000;
  const addJitter = (degrees: number) =>
    degrees +
    (2 * hashToFraction(`${assetId}/${degrees}`) - 1) * MAX_JITTER_DEGREES;
  return {
    assetId,
    imageName,
    takenAtMs,
    modifiedAtMs: takenAtMs,
    lat: addJitter(stop.lat),
    lon: addJitter(stop.lon),
    altitude: stop.altitude,
    ...IMAGE_DIMENSIONS[imageName],
    mediaSubtype: 'photo',
    isFavorite:
      photoIndex === 0 &&
      imageName === stop.imageSelectors[0] &&
      hashToFraction(`${assetId}/favorite`) < FAVORITE_RATE,
    isHidden: false,
    ...stop.overrides,
  };
}

/** Creates the assets of `stops`, which share one local date. No image occurs twice. */
export function expandDay(stops: readonly Stop[]): SampleAsset[] {
  const usedImages: string[] = [];
  return stops.flatMap((stop) => {
    const startIndex = usedImages.length;
    for (const selector of stop.imageSelectors) {
      usedImages.push(...selectImages(selector, stop.startMs, usedImages));
    }
    return usedImages
      .slice(startIndex)
      .map((imageName, photoIndex) => createAsset(stop, imageName, photoIndex));
  });
}
