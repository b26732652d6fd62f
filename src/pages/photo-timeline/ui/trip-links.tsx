import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePlaceLabels } from '@/entities/region';
import { useTrips, type Trip } from '@/entities/trip';
import { useLocale } from '@/shared/i18n';
import type { LocalDate } from '@/shared/lib/date';
import { useStackNavigation } from '@/shared/navigation';
import { Icon, Text, Touchable } from '@/shared/ui';

function TripLink({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { formatDateRange } = useLocale();
  const { getAreaColor, getTripName } = usePlaceLabels();
  const navigation = useStackNavigation();
  const name = getTripName(trip);
  const detail = trip.isFlownOver
    ? t('flownOver')
    : formatDateRange(trip.startDate, trip.endDate, 'monthDay');
  return (
    <Touchable
      aria-label={`${name}, ${detail}`}
      onPress={() => navigation.navigate('TripPhotos', { tripId: trip.id })}
      className="min-h-11 flex-row items-center gap-2 rounded-full border border-separator bg-surface pl-4 pr-2.5"
    >
      {trip.isFlownOver ? (
        <Icon icon={Plane} size={16} color="foreground-tertiary" />
      ) : (
        <View
          className="h-2.5 w-2.5 rounded-full"
          style={{ backgroundColor: getAreaColor(trip.groupingKey) }}
        />
      )}
      <Text weight="bold">{name}</Text>
      <Text size="footnote" color="foreground-tertiary">
        {detail}
      </Text>
      <Icon icon={ChevronRight} size={16} color="foreground-tertiary" />
    </Touchable>
  );
}

/** One link per trip whose band covers `localDate`. */
export function TripLinks({ localDate }: { localDate: LocalDate }) {
  const trips = useTrips().filter(
    (trip) => trip.startDate <= localDate && localDate <= trip.endDate
  );
  if (trips.length === 0) return null;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 py-1"
      >
        {trips.map((trip) => (
          <TripLink key={trip.id} trip={trip} />
        ))}
      </ScrollView>
    </View>
  );
}
