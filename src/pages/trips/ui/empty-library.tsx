import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  AccessMessage,
  canReadPhotos,
  LibraryAlerts,
  ScanProgressBar,
  useScanStore,
} from '@/features/scan-library';
import { useStackNavigation } from '@/shared/navigation';
import { LoadingPlaceholder, StatusMessage, useTabBarInset } from '@/shared/ui';

import { MIN_CARD_HEIGHT } from './trip-card';

/** The counts, the filter and three cards. */
const PLACEHOLDER_HEIGHTS = [
  76,
  44,
  MIN_CARD_HEIGHT,
  MIN_CARD_HEIGHT,
  MIN_CARD_HEIGHT,
];

function LibraryStatus() {
  const { t } = useTranslation('trips');
  const navigation = useStackNavigation();
  const hasAccess = useScanStore((state) => canReadPhotos(state.access));
  const isComplete = useScanStore((state) => state.isComplete);
  const hasFailed = useScanStore((state) => state.error !== null);

  if (!hasAccess) return <AccessMessage />;
  if (hasFailed) return null;
  if (!isComplete)
    return <LoadingPlaceholder blockHeights={PLACEHOLDER_HEIGHTS} />;
  return (
    <StatusMessage
      icon={Luggage}
      title={t('empty.title')}
      description={t('empty.description')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('SkipPlaces'),
      }}
    />
  );
}

/** Says why there are no trips: no access, a scan in progress or failed, or no photos that make one. */
export function EmptyLibrary() {
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView>
      <View className="gap-3 px-4" style={{ paddingBottom }}>
        <LibraryAlerts />
        <ScanProgressBar />
        <LibraryStatus />
      </View>
    </ScrollView>
  );
}
