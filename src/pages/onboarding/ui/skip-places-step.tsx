import xor from 'lodash/xor';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useSkipPlaceStore } from '@/entities/skip-place';
import {
  AddSkipPlaceButton,
  SkipPlaceRow,
  useSkipPlaceText,
} from '@/features/edit-skip-places';
import {
  LibraryAlerts,
  ScanProgressBar,
  useIsScanPending,
} from '@/features/scan-library';
import { useSuggestions } from '@/features/suggest-skip-places';
import { useLocale } from '@/shared/i18n';
import {
  Button,
  DoubleTapGuard,
  ListRow,
  ListSection,
  LoadingPlaceholder,
  ScreenFooter,
  StatusMessage,
  useSaveErrorHandler,
} from '@/shared/ui';

import { StepTitle } from './step-title';

const ROLE_ICONS = { home: House, work: Briefcase, other: MapPin };

export function SkipPlacesStep({ onComplete }: { onComplete(): void }) {
  const { t } = useTranslation(['onboarding', 'places']);
  const { formatDate } = useLocale();
  const { describePlace } = useSkipPlaceText();
  const { skipPlaces, addSuggestedSkipPlace } = useSkipPlaceStore(
    (state) => state
  );
  const { suggestions, markAnswered } = useSuggestions(!useIsScanPending());
  const [uncheckedKeys, setUncheckedKeys] = useState<string[]>([]);
  const handleSaveError = useSaveErrorHandler();

  async function saveCheckedPlaces() {
    const checked = (suggestions ?? []).filter(
      ({ key }) => !uncheckedKeys.includes(key)
    );
    await Promise.all(
      checked.map(({ place, key }) => addSuggestedSkipPlace(place, key))
    );
    await markAnswered();
  }

  return (
    <>
      <ScrollView>
        <StepTitle title={t('skipPlaces.title')} hint={t('places:hint')} />
        <View className="gap-4 px-4 pb-2">
          <LibraryAlerts />
          <ScanProgressBar />
          {!suggestions && <LoadingPlaceholder blockHeights={[80, 80]} />}
          {suggestions?.length === 0 && skipPlaces.length === 0 && (
            <StatusMessage
              icon={House}
              title={t('skipPlaces.noneFound')}
              description={t('skipPlaces.noneFoundHint')}
            />
          )}
          {suggestions && suggestions.length > 0 && (
            <ListSection
              title={t('skipPlaces.suggested')}
              footer={t('skipPlaces.changeLater')}
            >
              {suggestions.map(({ key, place, role, dayCount, firstDate }) => {
                const { label, description } = describePlace(place);
                return (
                  <ListRow
                    key={key}
                    role="checkbox"
                    icon={ROLE_ICONS[role]}
                    label={label}
                    description={`${description}\n${t('skipPlaces.evidence', { count: dayCount, month: formatDate(firstDate, 'monthYear') })}`}
                    isChecked={!uncheckedKeys.includes(key)}
                    onPress={() => setUncheckedKeys(xor(uncheckedKeys, [key]))}
                  />
                );
              })}
            </ListSection>
          )}
          {skipPlaces.length > 0 && (
            <ListSection title={t('places:title')}>
              {skipPlaces.map((place) => (
                <SkipPlaceRow key={place.id} place={place} />
              ))}
            </ListSection>
          )}
          <AddSkipPlaceButton variant="outlined" />
        </View>
      </ScrollView>
      <ScreenFooter>
        <Button
          label={t('skipPlaces.finish')}
          isBusy={!suggestions}
          onPress={() => saveCheckedPlaces().then(onComplete, handleSaveError)}
        />
      </ScreenFooter>
      <DoubleTapGuard layoutKey={skipPlaces.length} />
    </>
  );
}
