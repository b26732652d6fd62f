import { useTranslation } from 'react-i18next';

import { useDeviceStateStore } from '@/entities/device-state';
import { usePhotoQuery } from '@/entities/photo';
import { useRegionIndex } from '@/entities/region';
import {
  useSkipPlaceStore,
  type PointPlaceFields,
} from '@/entities/skip-place';
import { runInSlices } from '@/shared/lib/task';

import { suggestSkipPlaces } from '../model/suggest-skip-places';

/** Reads every photo row, so enable it only when the scan is complete and the result is needed. */
export function useSuggestions(isEnabled: boolean) {
  const { t } = useTranslation('places');
  const regionIndex = useRegionIndex();
  const skipPlaces = useSkipPlaceStore((state) => state.skipPlaces);
  const answeredKeys = useDeviceStateStore(
    (state) => state.deviceState.answeredSuggestionKeys
  );
  const updateDeviceState = useDeviceStateStore(
    (state) => state.updateDeviceState
  );
  const { data, isStale } = usePhotoQuery(
    ['skipPlaceSuggestions', skipPlaces],
    async (repository) =>
      runInSlices(
        suggestSkipPlaces(
          await repository.listLocatedPhotos(),
          skipPlaces,
          regionIndex
        )
      ),
    { enabled: isEnabled }
  );

  const suggestions = (isEnabled && !isStale ? data : undefined)
    ?.filter(({ key }) => !answeredKeys.includes(key))
    .map((suggestion) => {
      const { place, role } = suggestion;
      const label =
        role === 'other'
          ? ''
          : t(`${place.validTo ? 'formerRoles' : 'roles'}.${role}`);
      return {
        ...suggestion,
        place: { ...place, label } satisfies PointPlaceFields,
      };
    });

  return {
    /** Those that the user has not answered. Undefined while disabled or being computed. */
    suggestions,
    markAnswered: () =>
      updateDeviceState({
        answeredSuggestionKeys: [
          ...answeredKeys,
          ...(suggestions ?? []).map(({ key }) => key),
        ],
      }),
  };
}
