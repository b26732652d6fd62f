import round from 'lodash/round';
import { z } from 'zod';

import {
  skipPlaceFieldsSchema,
  type SkipPlaceFields,
} from '@/entities/skip-place/index.domain';

/** The keys equal those of `SkipPlaceFields`, so that each schema issue appears at its field. */
export interface PlaceFormValues {
  type: SkipPlaceFields['type'];
  label: string;
  lat: number;
  lon: number;
  /** As typed, in kilometers or miles. */
  radiusM: string;
  regionCode: string;
  /** As typed. */
  validFrom: string;
  validTo: string;
}

/** The year comes first, because 01/02/2024 is ambiguous. */
const TYPED_DATE = /^(\d{4})(?:\D+(\d{1,2})\D+(\d{1,2})\D?|(\d{2})(\d{2}))$/;

/** Accepts 2024-03-05, 2024/3/5, 20240305 and 2024年3月5日. Other text is returned for the schema to reject. */
function parseTypedDate(text: string): string | null {
  const trimmedText = text.normalize('NFKC').trim();
  const fields = TYPED_DATE.exec(trimmedText)?.slice(1).filter(Boolean);
  return (
    fields?.map((field) => field.padStart(2, '0')).join('-') ??
    (trimmedText || null)
  );
}

/** Accepts full-width digits and a decimal comma. NaN for other text. */
export function parseRadiusM(text: string, unitMeters: number): number {
  return Math.round(
    Number(text.normalize('NFKC').replace(/[,。]/, '.')) * unitMeters
  );
}

/** The shortest text that `parseRadiusM` turns back into `radiusM`. */
export function formatRadius(radiusM: number, unitMeters: number): string {
  const candidates = [1, 2, 3, 4].map((precision) =>
    String(round(radiusM / unitMeters, precision))
  );
  return (
    candidates.find((text) => parseRadiusM(text, unitMeters) === radiusM) ??
    candidates[3]
  );
}

export function createPlaceFormSchema(unitMeters: number) {
  return z
    .custom<PlaceFormValues>()
    .transform(
      (values): SkipPlaceFields =>
        ({
          ...values,
          radiusM: parseRadiusM(values.radiusM, unitMeters),
          validFrom: parseTypedDate(values.validFrom),
          validTo: parseTypedDate(values.validTo),
        }) as SkipPlaceFields
    )
    .pipe(skipPlaceFieldsSchema);
}
