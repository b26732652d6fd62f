import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { usePreferenceStore, type Home } from '@/entities/preference';
import { useRegionIndex, type RegionIndex } from '@/entities/region';
import type { SkipPlaceFields } from '@/entities/skip-place';
import { useSkipPlaceText } from '@/features/edit-skip-places';
import { useLocale } from '@/shared/i18n';

import {
  createPlaceFormSchema,
  formatRadius,
  type PlaceFormValues,
} from './place-form';

const GREENWICH = { lat: 51.4779, lon: 0 };
/** A country's bounds also contain cities of its neighbors. */
const CITY_CANDIDATE_COUNT = 100;

/** The center of `homeRegion`; without one, the most populous city of `homeCountry`. */
function findHomeCenter(
  regionIndex: RegionIndex,
  { homeCountry, homeRegion }: Home
) {
  const region = regionIndex.getRegion(homeRegion ?? '');
  if (region) return region.center;
  const mainland = regionIndex.getOutline(homeCountry ?? '', 'low').at(0);
  const city =
    mainland &&
    regionIndex
      .findCitiesInBounds(mainland.bounds, CITY_CANDIDATE_COUNT)
      .find(({ countryCode }) => countryCode === homeCountry);
  return city
    ? { lat: city.lat, lon: city.lon }
    : (regionIndex.listRegions(homeCountry ?? '').at(0)?.center ?? GREENWICH);
}

/** A new place starts near home, with a radius of one kilometer or mile. */
export function usePlaceForm(
  place: SkipPlaceFields | Pick<SkipPlaceFields, 'type'>
) {
  const { distanceUnit } = useLocale();
  const { getPointName } = useSkipPlaceText();
  const regionIndex = useRegionIndex();
  const home = usePreferenceStore((state) => state.preferences);
  const [center] = useState(() => findHomeCenter(regionIndex, home));
  const fields = {
    ...center,
    label: place.type === 'point' ? getPointName(center) : '',
    radiusM: Math.round(distanceUnit.meters),
    regionCode: '',
    validFrom: null,
    validTo: null,
    ...place,
  };

  return useForm<PlaceFormValues, unknown, SkipPlaceFields>({
    resolver: zodResolver(createPlaceFormSchema(distanceUnit.meters)),
    defaultValues: {
      ...fields,
      radiusM: formatRadius(fields.radiusM, distanceUnit.meters),
      validFrom: fields.validFrom ?? '',
      validTo: fields.validTo ?? '',
    },
  });
}
