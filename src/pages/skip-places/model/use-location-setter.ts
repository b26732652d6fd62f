import { useFormContext } from 'react-hook-form';

import { usePlaceLabels } from '@/entities/region';
import { useSkipPlaceText } from '@/features/edit-skip-places';
import type { Coordinates } from '@/shared/lib/geo';

import type { PlaceFormValues } from './place-form';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Changes the form's location. The label follows it, unless the user has typed one. */
export function useLocationSetter() {
  const { getValues, setValue } = useFormContext<PlaceFormValues>();
  const { getAreaName } = usePlaceLabels();
  const { getPointName } = useSkipPlaceText();

  function replaceAutomaticLabel(previousName: string, name: string) {
    if (['', previousName].includes(getValues('label').trim()))
      setValue('label', name, EDIT_OPTIONS);
  }

  return {
    setPoint(point: Coordinates) {
      replaceAutomaticLabel(getPointName(getValues()), getPointName(point));
      setValue('lat', point.lat, EDIT_OPTIONS);
      setValue('lon', point.lon, EDIT_OPTIONS);
    },
    setRegion(regionCode: string) {
      replaceAutomaticLabel(
        getAreaName(getValues('regionCode')),
        getAreaName(regionCode)
      );
      setValue('regionCode', regionCode, EDIT_OPTIONS);
    },
  };
}
