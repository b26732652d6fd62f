import House from 'lucide-react-native/icons/house';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStateStore } from '@/entities/device-state';
import { usePhotoQuery } from '@/entities/photo';
import { usePlaceLabels } from '@/entities/region';
import { useSkipPlaceStore } from '@/entities/skip-place';
import { InlineAlert, showToast, useSaveErrorHandler } from '@/shared/ui';

import { useSuggestions } from './use-suggestions';

/** The library is analyzed again once its photo count has changed by this much. */
const REANALYSIS_PHOTO_COUNT = 25;

/** Offers each new suggestion until the user answers it. Mount it only while no scan is running. */
export function SuggestionOffer() {
  const { t } = useTranslation('places');
  const { getCityName } = usePlaceLabels();
  const addSkipPlace = useSkipPlaceStore((state) => state.addSkipPlace);
  const analyzedPhotoCount = useDeviceStateStore(
    (state) => state.deviceState.analyzedPhotoCount
  );
  const updateDeviceState = useDeviceStateStore(
    (state) => state.updateDeviceState
  );
  const handleSaveError = useSaveErrorHandler();
  const { data: photoCount = analyzedPhotoCount } = usePhotoQuery(
    ['photoCount'],
    (repository) => repository.countPhotos()
  );
  const { suggestions, markAnswered } = useSuggestions(
    Math.abs(photoCount - analyzedPhotoCount) >= REANALYSIS_PHOTO_COUNT
  );
  const hasNoSuggestions = suggestions?.length === 0;

  useEffect(() => {
    // A failed write only repeats the analysis at the next launch.
    if (hasNoSuggestions)
      updateDeviceState({ analyzedPhotoCount: photoCount }).catch(() => {});
  }, [hasNoSuggestions, photoCount, updateDeviceState]);

  if (!suggestions || hasNoSuggestions) return null;
  const cityNames = new Set(
    suggestions.map(({ cityId, place }) => getCityName(cityId) ?? place.label)
  );

  const acceptSuggestions = async () => {
    await Promise.all(suggestions.map(({ place }) => addSkipPlace(place)));
    await markAnswered();
    showToast(t('added'));
  };

  return (
    <InlineAlert
      icon={House}
      message={t('offer.message', {
        names: [...cityNames].join(t('offer.nameSeparator')),
      })}
      actions={[
        {
          label: t('offer.decline'),
          onPress: () => markAnswered().catch(handleSaveError),
        },
        {
          label: t('offer.accept'),
          onPress: () => acceptSuggestions().catch(handleSaveError),
        },
      ]}
    />
  );
}
