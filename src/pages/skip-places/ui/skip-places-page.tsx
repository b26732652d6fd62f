import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useSkipPlaceStore } from '@/entities/skip-place';
import { AddSkipPlaceButton, SkipPlaceRow } from '@/features/edit-skip-places';
import type { StackScreenProps } from '@/shared/navigation';
import {
  DoubleTapGuard,
  ListSection,
  Screen,
  ScreenFooter,
  ScreenHeader,
  StatusMessage,
  Text,
} from '@/shared/ui';

export function SkipPlacesPage({ navigation }: StackScreenProps<'SkipPlaces'>) {
  const { t } = useTranslation('places');
  const skipPlaces = useSkipPlaceStore((state) => state.skipPlaces);
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <View className="flex-1">
        <FlatList
          data={skipPlaces}
          contentContainerClassName="gap-2 px-4"
          ListHeaderComponent={
            <Text color="foreground-secondary" className="px-1 pb-2">
              {t('hint')}
            </Text>
          }
          ListEmptyComponent={
            <StatusMessage
              icon={MapPinOff}
              title={t('empty')}
              description={t('emptyHint')}
            />
          }
          renderItem={({ item }) => (
            <ListSection>
              <SkipPlaceRow place={item} />
            </ListSection>
          )}
        />
      </View>
      <ScreenFooter>
        <AddSkipPlaceButton variant="filled" />
      </ScreenFooter>
      <DoubleTapGuard layoutKey={skipPlaces.length} />
    </Screen>
  );
}
