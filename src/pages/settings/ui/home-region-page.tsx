import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferenceStore, type Home } from '@/entities/preference';
import { HomePicker } from '@/features/select-home-region';
import type { StackScreenProps } from '@/shared/navigation';
import {
  Button,
  Screen,
  ScreenFooter,
  ScreenHeader,
  useSaveErrorHandler,
} from '@/shared/ui';

export function HomeRegionPage({ navigation }: StackScreenProps<'HomeRegion'>) {
  const { t } = useTranslation(['settings', 'places', 'common']);
  const {
    preferences: { homeCountry, homeRegion },
    updatePreferences,
  } = usePreferenceStore((state) => state);
  const [home, setHome] = useState<Home>({ homeCountry, homeRegion });
  const handleSaveError = useSaveErrorHandler();

  return (
    <Screen>
      <ScreenHeader
        title={t('home')}
        subtitle={t('places:homeHint')}
        onBack={navigation.goBack}
      />
      <HomePicker home={home} onChange={setHome} />
      <ScreenFooter>
        <Button
          label={t('common:save')}
          isDisabled={home.homeCountry === null}
          onPress={() =>
            updatePreferences(home).then(navigation.goBack, handleSaveError)
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
