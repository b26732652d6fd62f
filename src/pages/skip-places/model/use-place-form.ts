import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { usePreferenceStore } from '@/entities/preference';
import { useRegionIndex } from '@/entities/region';
import type { SkipPlaceFields } from '@/entities/skip-place';
import { useSkipPlaceText } from '@/features/edit-skip-places';
import { useLocale } from '@/shared/i18n';

import {
  createPlaceFormSchema,
  formatRadius,
  type PlaceFormValues,
} from './place-form';

const GREENWICH = { lat: 51.4779, lon: 0 };

/** A new place starts at the center of the home region, with a radius of one kilometer or mile. */
export function usePlaceForm(
  place: SkipPlaceFields | Pick<SkipPlaceFields, 'type'>
) {
  const { distanceUnit } = useLocale();
  const { getPointName } = useSkipPlaceText();
  const regionIndex = useRegionIndex();
  const { homeCountry, homeRegion } = usePreferenceStore(
    (state) => state.preferences
  );
  const center =
    (
      regionIndex.getRegion(homeRegion ?? '') ??
      regionIndex.listRegions(homeCountry ?? '').at(0)
    )?.center ?? GREENWICH;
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
