import { z } from 'zod';

import type { SkipPlaceFields } from './types';

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 100_000;
export const MAX_LABEL_LENGTH = 100;

/** The `message` of each issue that `skipPlaceFieldsSchema` reports for a field. */
export type SkipPlaceErrorCode =
  | 'labelTooLong'
  | 'locationInvalid'
  | 'radiusOutOfRange'
  | 'regionRequired'
  | 'dateInvalid'
  | 'dateRangeReversed';

const reportAs = (error: SkipPlaceErrorCode) => ({ error });

const dateSchema = z.iso.date(reportAs('dateInvalid')).nullable();
const dateRangeSchema = z.object({
  validFrom: dateSchema,
  validTo: dateSchema,
});
const commonSchema = dateRangeSchema.extend({
  label: z.string().trim().max(MAX_LABEL_LENGTH, reportAs('labelTooLong')),
});
const pointSchema = commonSchema.extend({
  type: z.literal('point'),
  lat: z.number(reportAs('locationInvalid')).min(-90).max(90),
  lon: z.number(reportAs('locationInvalid')).min(-180).max(180),
  radiusM: z
    .number(reportAs('radiusOutOfRange'))
    .min(MIN_RADIUS_M)
    .max(MAX_RADIUS_M),
});
const regionSchema = commonSchema.extend({
  type: z.literal('region'),
  regionCode: z.string(reportAs('regionRequired')).min(2).max(32),
});

export const skipPlaceFieldsSchema = z
  .discriminatedUnion('type', [pointSchema, regionSchema])
  .refine(
    ({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo,
    {
      ...reportAs('dateRangeReversed'),
      path: ['validTo'],
      // Runs also when another field is invalid, so that a form shows every error at once.
      when: ({ value }) => dateRangeSchema.safeParse(value).success,
    }
  ) satisfies z.ZodType<SkipPlaceFields>;

const areaSchema = z.discriminatedUnion('type', [
  pointSchema.omit({ label: true }),
  regionSchema.omit({ label: true }),
]);

export type Area = z.infer<typeof areaSchema>;

export const storedPlaceSchema = z.object({
  /** Null once deleted. */
  fields: skipPlaceFieldsSchema.nullable(),
  /** The place as created. It outlives edits and deletion, to match another phone's suggestion. */
  origin: z.object({
    deviceId: z.string(),
    createdAtMs: z.number(),
    /** Null for a place that the user added. */
    suggestionKey: z.string().nullable(),
    area: areaSchema,
  }),
});

export type StoredPlace = z.infer<typeof storedPlaceSchema>;
