import { toDate } from 'date-fns-tz';
import { z } from 'zod';

import type { RegionIndex } from '@/entities/region/index.domain';
import type { SkipPlaceFields } from '@/entities/skip-place/index.domain';
import type { LibraryAsset } from '@/shared/ports';

export interface Home {
  homeCountry: string;
  homeRegion: string | null;
}

export interface Scenario {
  home: Home | null;
  skipPlaces: SkipPlaceFields[];
  assets: LibraryAsset[];
  unreadablePaths: string[];
}

const optionalNumber = z.number().nullable().default(null);
const optionalDate = z.iso.date().nullable().default(null);

/** Reads ISO 8601 with a complete date. A time without an offset is UTC. */
function parseUtcTime(text: string): number | null {
  const timeMs = toDate(text, { timeZone: 'Z' }).getTime();
  return /^\d{4}-?\d\d-?\d\d(?:$|[T ])/.test(text) && !Number.isNaN(timeMs)
    ? timeMs
    : null;
}

/** Only the types are checked. The app's own rules exclude an invalid time or location. */
const photoSchema = z
  .object({
    assetId: z.string().min(1),
    takenAtUtc: z.string().trim().toUpperCase().nullish(),
    lat: optionalNumber,
    lon: optionalNumber,
    altitude: optionalNumber,
    mediaSubtype: z
      .enum(['photo', 'screenshot', 'screenRecording', 'video'])
      .nullish(),
    isHidden: z.boolean().nullish(),
  })
  .transform((photo): LibraryAsset => ({
    assetId: photo.assetId,
    modifiedAtMs: 0,
    takenAtMs: parseUtcTime(photo.takenAtUtc ?? ''),
    lat: photo.lat,
    lon: photo.lon,
    altitude: photo.altitude,
    width: 0,
    height: 0,
    mediaSubtype: photo.mediaSubtype ?? 'photo',
    isFavorite: false,
    isHidden: photo.isHidden ?? false,
  }));

const photosSchema = z.array(photoSchema).superRefine((photos, context) => {
  const assetIds = new Set<string>();
  photos.forEach(({ assetId }, index) => {
    if (assetIds.has(assetId))
      context.addIssue({
        code: 'custom',
        path: [index, 'assetId'],
        message: `Duplicate assetId "${assetId}"`,
      });
    assetIds.add(assetId);
  });
});

function createCodeSchema(
  codeType: string,
  findByCode: (code: string) => object | null
) {
  return z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => findByCode(code) !== null, {
      error: (issue) => `Unknown ${codeType} code "${String(issue.input)}"`,
    });
}

function createScenarioSchema(regionIndex: RegionIndex) {
  const countryCode = createCodeSchema('ISO 3166-1', (code) =>
    regionIndex.getCountry(code)
  );
  const regionCode = createCodeSchema('ISO 3166-2', (code) =>
    regionIndex.getRegion(code)
  );
  const settings = z
    .object({
      homeCountry: countryCode.nullable(),
      homeRegion: regionCode.nullable().default(null),
    })
    .refine(
      ({ homeCountry, homeRegion }) =>
        homeRegion === null || homeRegion.slice(0, 2) === homeCountry,
      {
        path: ['homeRegion'],
        error: 'homeRegion is not in homeCountry',
      }
    );
  const commonFields = {
    label: z
      .string()
      .nullish()
      .transform((label) => label ?? ''),
    validFrom: optionalDate,
    validTo: optionalDate,
  };
  const skipPlace = z
    .discriminatedUnion('type', [
      z.object({
        ...commonFields,
        type: z.literal('point'),
        lat: z.number().min(-90).max(90),
        lon: z.number().min(-180).max(180),
        radiusM: z.number().positive(),
      }),
      z.object({ ...commonFields, type: z.literal('region'), regionCode }),
    ])
    .refine(
      ({ validFrom, validTo }) =>
        !validFrom || !validTo || validFrom <= validTo,
      {
        path: ['validTo'],
        error: 'validTo is before validFrom',
      }
    );
  return z.object({
    settings: settings.nullish(),
    skipPlaces: z.array(skipPlace).nullish(),
    photos: photosSchema,
  });
}

const MAX_REPORTED_ISSUES = 10;

/** Throws an error that names the position of a syntax error, or each invalid field. */
export function parseScenario(
  json: string,
  regionIndex: RegionIndex
): Scenario {
  const { data, error } = createScenarioSchema(regionIndex).safeParse(
    JSON.parse(json)
  );
  if (error) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUES);
    throw new Error(`Invalid scenario\n${z.prettifyError({ issues })}`);
  }
  const { homeCountry, homeRegion = null } = data.settings ?? {};
  return {
    home: homeCountry ? { homeCountry, homeRegion } : null,
    skipPlaces: data.skipPlaces ?? [],
    assets: data.photos,
    unreadablePaths: [],
  };
}
