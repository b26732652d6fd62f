import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhotoQuery } from '@/entities/photo';
import {
  AccessMessage,
  canReadPhotos,
  useScanStore,
} from '@/features/scan-library';
import { useLocale } from '@/shared/i18n';
import { addDays } from '@/shared/lib/date';
import type { StackScreenProps } from '@/shared/navigation';
import { IconButton, Screen, ScreenHeader, StatusMessage } from '@/shared/ui';

import { TimelineList } from './timeline-list';
import { TimelinePlaceholder } from './timeline-placeholder';
import { TripLinks } from './trip-links';

function EmptyDayMessage() {
  const { t } = useTranslation('timeline');
  const hasAccess = useScanStore((state) => canReadPhotos(state.access));
  return (
    <View className="pb-1 pt-3">
      {hasAccess ? (
        <StatusMessage
          icon={Images}
          title={t('empty.title')}
          description={t('empty.description')}
        />
      ) : (
        <AccessMessage />
      )}
    </View>
  );
}

export function DayPage({ navigation, route }: StackScreenProps<'Day'>) {
  const { localDate } = route.params;
  const { t } = useTranslation(['timeline', 'common']);
  const { formatDate } = useLocale();
  const {
    data: days,
    isError,
    refetch,
  } = usePhotoQuery(['dayTimeline', localDate], async (repository) => [
    { localDate, assetIds: await repository.listDayAssetIds(localDate) },
  ]);
  const photoCount = days?.[0].assetIds.length;
  const details = [
    formatDate(localDate, 'longWeekday'),
    photoCount && t('common:photoCount', { count: photoCount }),
  ];
  const moveByDays = (dayCount: number) =>
    navigation.setParams({ localDate: addDays(localDate, dayCount) });

  return (
    <Screen>
      <ScreenHeader
        title={formatDate(localDate)}
        subtitle={details.filter(Boolean).join(' · ')}
        onBack={navigation.goBack}
      >
        <IconButton
          icon={ChevronLeft}
          label={t('previousDay')}
          onPress={() => moveByDays(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextDay')}
          onPress={() => moveByDays(1)}
        />
      </ScreenHeader>
      <TripLinks localDate={localDate} />
      {days ? (
        <TimelineList
          key={localDate}
          days={days}
          header={photoCount === 0 ? <EmptyDayMessage /> : undefined}
        />
      ) : (
        <TimelinePlaceholder isError={isError} onRetry={refetch} />
      )}
    </Screen>
  );
}
