import type { LocalDate } from '@/shared/lib/date';

interface CommonFields {
  label: string;
  /** Inclusive; null is unbounded. */
  validFrom: LocalDate | null;
  validTo: LocalDate | null;
}

export interface PointPlaceFields extends CommonFields {
  type: 'point';
  lat: number;
  lon: number;
  radiusM: number;
}

export interface RegionPlaceFields extends CommonFields {
  type: 'region';
  regionCode: string;
}

/** The user-editable fields of a Place to Skip. */
export type SkipPlaceFields = PointPlaceFields | RegionPlaceFields;

export type SkipPlace = SkipPlaceFields & { id: string };
