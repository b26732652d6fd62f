import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoQuery } from '@/entities/photo';
import { usePreferenceStore, type Home } from '@/entities/preference';
import { useRegionIndex } from '@/entities/region';
import { useIsScanPending } from '@/features/scan-library';
import { HomePicker } from '@/features/select-home-region';
import { suggestHome } from '@/features/suggest-skip-places';
import { useLocale } from '@/shared/i18n';
import { runInSlices } from '@/shared/lib/task';
import { Button, ScreenFooter, useSaveErrorHandler } from '@/shared/ui';

import { StepTitle } from './step-title';

/** The home stored by another phone; else that of the photos scanned so far; else the phone's region. */
function usePreselectedHome(): { home: Home; isPending: boolean } {
  const { homeCountry, homeRegion } = usePreferenceStore(
    (state) => state.preferences
  );
  const regionIndex = useRegionIndex();
  const localeCountry = regionIndex.getCountry(useLocale().countryCode ?? '');
  const isScanPending = useIsScanPending();
  const { data: photoHome, isFetching } = usePhotoQuery(
    ['suggestedHome'],
    async (repository) =>
      runInSlices(
        suggestHome(await repository.listLocatedPhotos(), regionIndex)
      )
  );

  if (homeCountry !== null)
    return { home: { homeCountry, homeRegion }, isPending: false };
  if (photoHome) return { home: photoHome, isPending: false };
  return {
    home: { homeCountry: localeCountry?.code ?? null, homeRegion: null },
    isPending: isScanPending || isFetching,
  };
}

export function HomeStep({ onComplete }: { onComplete(): void }) {
  const { t } = useTranslation(['onboarding', 'places']);
  const { applySuggestedHome, updatePreferences } = usePreferenceStore(
    (state) => state
  );
  const handleSaveError = useSaveErrorHandler();
  const preselection = usePreselectedHome();
  const [chosenHome, setChosenHome] = useState<Home>();
  const home = chosenHome ?? preselection.home;
  const saveHome = chosenHome ? updatePreferences : applySuggestedHome;

  return (
    <>
      <HomePicker home={home} onChange={setChosenHome}>
        <StepTitle title={t('home.title')} hint={t('places:homeHint')} />
      </HomePicker>
      <ScreenFooter>
        <Button
          label={t('continue')}
          isDisabled={home.homeCountry === null}
          isBusy={!chosenHome && preselection.isPending}
          onPress={() => saveHome(home).then(onComplete, handleSaveError)}
        />
      </ScreenFooter>
    </>
  );
}
