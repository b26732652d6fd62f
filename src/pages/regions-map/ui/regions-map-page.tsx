import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePhotoQuery } from '@/entities/photo';
import { COLORS, MAP_COLORS } from '@/shared/config';
import { useStackNavigation } from '@/shared/navigation';
import { IconButton, Screen, ScreenHeader } from '@/shared/ui';

import { VisitMap } from './visit-map';

export function RegionsMapPage() {
  const { t } = useTranslation(['regionsMap', 'common']);
  const navigation = useStackNavigation();
  const { data: regions, isPending } = usePhotoQuery(
    ['visitedRegions'],
    (repository) => repository.listVisitedRegions()
  );
  // The map mounts in its own render, after the screen has appeared.
  const isLoading = useDeferredValue(isPending, true);
  const [showsPins, setShowsPins] = useState(true);
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack}>
        {Boolean(regions?.length) && (
          <IconButton
            icon={showsPins ? ImageIcon : ImageOff}
            label={t(showsPins ? 'hidePins' : 'showPins')}
            onPress={() => setShowsPins(!showsPins)}
          />
        )}
      </ScreenHeader>
      {isLoading ? (
        <View
          className="flex-1 justify-center rounded-t-modal"
          style={{ backgroundColor: MAP_COLORS.sea }}
        >
          <ActivityIndicator
            accessibilityLabel={t('common:loading')}
            color={COLORS['foreground-tertiary']}
          />
        </View>
      ) : (
        <VisitMap regions={regions} showsPins={showsPins} />
      )}
    </Screen>
  );
}
