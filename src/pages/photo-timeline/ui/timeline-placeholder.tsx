import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { LoadingPlaceholder, StatusMessage } from '@/shared/ui';

import { computeTimelineLayout, DAY_GAP } from '../model/timeline-layout';

interface TimelinePlaceholderProps {
  isError: boolean;
  onRetry(): void;
}

export function TimelinePlaceholder({
  isError,
  onRetry,
}: TimelinePlaceholderProps) {
  const { t } = useTranslation(['timeline', 'common']);
  const layout = computeTimelineLayout(useSafeAreaFrame().width);
  return (
    <View className="px-4" style={{ paddingTop: DAY_GAP }}>
      {isError ? (
        <StatusMessage
          icon={TriangleAlert}
          title={t('loadFailed')}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      ) : (
        <LoadingPlaceholder
          blockHeights={[layout.bannerHeight, layout.contentWidth]}
        />
      )}
    </View>
  );
}
