import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Earth from 'lucide-react-native/icons/earth';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePreferenceStore } from '@/entities/preference';
import { usePlaceLabels } from '@/entities/region';
import { useSkipPlaceStore } from '@/entities/skip-place';
import { useAdapters } from '@/shared/dependencies';
import { useLocale } from '@/shared/i18n';
import { useStackNavigation } from '@/shared/navigation';
import {
  ListRow,
  ListSection,
  Screen,
  ScreenHeader,
  useTabBarInset,
} from '@/shared/ui';

import { AppearanceSection } from './appearance-section';
import { BackupSection } from './backup-section';
import { LibrarySection } from './library-section';
import { SyncSection } from './sync-section';

export function SettingsPage() {
  const { t } = useTranslation(['settings', 'common']);
  const { device } = useAdapters();
  const { formatNumber } = useLocale();
  const { getAreaName } = usePlaceLabels();
  const navigation = useStackNavigation();
  const homeCode = usePreferenceStore(
    ({ preferences }) => preferences.homeRegion ?? preferences.homeCountry
  );
  const skipPlaceCount = useSkipPlaceStore((state) => state.skipPlaces.length);
  const paddingBottom = useTabBarInset();

  return (
    <Screen>
      <ScreenHeader title={t('common:tabs.settings')} />
      <ScrollView>
        <View className="gap-6 px-4 pt-1" style={{ paddingBottom }}>
          <ListSection title={t('trips')}>
            <ListRow
              icon={House}
              label={t('home')}
              value={homeCode === null ? t('notSet') : getAreaName(homeCode)}
              onPress={() => navigation.navigate('HomeRegion')}
            />
            <ListRow
              icon={MapPinOff}
              label={t('skipPlaces')}
              value={formatNumber(skipPlaceCount)}
              onPress={() => navigation.navigate('SkipPlaces')}
            />
          </ListSection>
          <AppearanceSection />
          <SyncSection />
          <LibrarySection />
          <BackupSection />
          <ListSection title={t('about.title')} footer={t('about.footer')}>
            <ListRow
              icon={Info}
              label={t('about.version')}
              value={device.appVersion}
            />
            <ListRow
              icon={Earth}
              label={t('about.credits')}
              onPress={() => navigation.navigate('Credits')}
            />
          </ListSection>
        </View>
      </ScrollView>
    </Screen>
  );
}
