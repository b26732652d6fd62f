import type { RegionIndex } from '@/entities/region/index.domain';
import { isValidLocation } from '@/shared/lib/geo';
import type { LibraryAsset } from '@/shared/ports';

import { readCaptureTimeMs } from './capture-time';
import { readExifTags } from './exif-tags';

const PHOTO_EXTENSION = /\.(?:jpe?g|hei[cf]|hif)$/i;
/** Below sea level and below the ellipsoid. */
const NEGATIVE_ALTITUDE_REFS = [1, 3];
const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];

/** True for the extensions of JPEG and HEIC/HEIF files, in any letter case. */
export function isPhotoFileName(fileName: string): boolean {
  return PHOTO_EXTENSION.test(fileName);
}

function applySign(value: number | null, isNegative: boolean): number | null {
  return value !== null && isNegative ? -Math.abs(value) : value;
}

/** Reads a JPEG or HEIC/HEIF file as the system library would list it. Throws when it is no image. */
export function readExifAsset(
  assetId: string,
  bytes: ArrayBuffer | Uint8Array,
  regionIndex: RegionIndex
): LibraryAsset {
  const { tags, width, height } = readExifTags(bytes);
  const lat = applySign(
    tags.GPSLatitude,
    /^S/i.test(tags.GPSLatitudeRef ?? '')
  );
  const lon = applySign(
    tags.GPSLongitude,
    /^W/i.test(tags.GPSLongitudeRef ?? '')
  );
  const hasLocation = lat !== null && lon !== null && isValidLocation(lat, lon);
  const tzId = hasLocation ? regionIndex.locatePoint(lat, lon).tzId : 'UTC';
  const takenAtMs = readCaptureTimeMs(tags, tzId);
  const isTransposed = TRANSPOSED_ORIENTATIONS.includes(tags.Orientation ?? 1);
  const isScreenshot = /^Screenshot[\s\0]*$/.test(
    tags.UserComment?.description ?? ''
  );
  return {
    assetId,
    modifiedAtMs: takenAtMs ?? 0,
    takenAtMs,
    lat,
    lon,
    altitude: applySign(
      tags.GPSAltitude,
      NEGATIVE_ALTITUDE_REFS.includes(tags.GPSAltitudeRef ?? 0)
    ),
    width: isTransposed ? height : width,
    height: isTransposed ? width : height,
    mediaSubtype: isScreenshot ? 'screenshot' : 'photo',
    isFavorite: false,
    isHidden: false,
  };
}
