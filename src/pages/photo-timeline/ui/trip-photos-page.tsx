import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceLabels } from '@/entities/region';
import { useLocale } from '@/shared/i18n';
import type { StackScreenProps } from '@/shared/navigation';
import { Screen, ScreenHeader } from '@/shared/ui';

import { useTripTimeline } from '../model/use-trip-timeline';
import { TimelineList } from './timeline-list';
import { TimelinePlaceholder } from './timeline-placeholder';

export function TripPhotosPage({
  navigation,
  route,
}: StackScreenProps<'TripPhotos'>) {
  const { t } = useTranslation();
  const { formatDateRange } = useLocale();
  const { getTripName } = usePlaceLabels();
  const { trip, days, isRemoved, isError, refetch } = useTripTimeline(
    route.params.tripId
  );

  // Waits for focus, because `goBack` would close a screen above this one.
  useFocusEffect(
    useCallback(() => {
      if (isRemoved) navigation.goBack();
    }, [isRemoved, navigation])
  );

  if (!trip) return null;
  const details = [
    trip.isFlownOver && t('flownOver'),
    formatDateRange(trip.startDate, trip.endDate),
    t('photoCount', { count: trip.photoCount }),
  ];
  return (
    <Screen>
      <ScreenHeader
        title={getTripName(trip)}
        subtitle={details.filter(Boolean).join(' · ')}
        onBack={navigation.goBack}
      />
      {days ? (
        <TimelineList
          days={days}
          tripStartDate={days.length > 1 ? trip.startDate : undefined}
        />
      ) : (
        <TimelinePlaceholder isError={isError} onRetry={refetch} />
      )}
    </Screen>
  );
}
