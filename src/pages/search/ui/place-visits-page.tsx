import { useQuery } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlaceLabels } from '@/entities/region';
import { useTrips } from '@/entities/trip';
import { SCREEN_MARGIN } from '@/shared/config';
import { useAdapters } from '@/shared/dependencies';
import { useLocale } from '@/shared/i18n';
import { useStackNavigation, type StackScreenProps } from '@/shared/navigation';
import {
  LoadingPlaceholder,
  Screen,
  ScreenHeader,
  StatusMessage,
} from '@/shared/ui';

import { getVisitDates, listVisits, type VisitRow } from '../api/place-queries';
import { ResultRow } from './result-row';

function VisitItem({ visit }: { visit: VisitRow }) {
  const [tripId, , photoCount, firstAssetId] = visit;
  const [startDate, endDate] = getVisitDates(visit);
  const { t } = useTranslation(['search', 'common']);
  const { formatDateRange } = useLocale();
  const { getTripName } = usePlaceLabels();
  const navigation = useStackNavigation();
  const trip = useTrips().find(({ id }) => id === tripId);

  return (
    <View className="mx-4 mt-2 rounded-container border border-separator bg-surface">
      <ResultRow
        image={firstAssetId}
        title={formatDateRange(startDate, endDate)}
        subtitle={`${trip ? t('tripTo', { name: getTripName(trip) }) : t('everyday')} · ${t('common:photoCount', { count: photoCount })}`}
        onPress={() =>
          trip
            ? navigation.navigate('TripPhotos', { tripId: trip.id })
            : navigation.navigate('Day', { localDate: startDate })
        }
      />
    </View>
  );
}

export function PlaceVisitsPage({
  route: { params: placeId },
  navigation,
}: StackScreenProps<'PlaceVisits'>) {
  const { t } = useTranslation(['search', 'common']);
  const { database } = useAdapters();
  const { getAreaName, getCityName } = usePlaceLabels();
  const insets = useSafeAreaInsets();
  const { data: visits, isPending } = useQuery({
    queryKey: ['placeVisits', placeId],
    queryFn: () => listVisits(database, placeId),
  });
  const photoCount = sumBy(visits, ([, , count]) => count);

  return (
    <Screen>
      <ScreenHeader
        title={
          'cityId' in placeId
            ? (getCityName(placeId.cityId) ?? '')
            : getAreaName(placeId.areaCode)
        }
        subtitle={
          visits
            ? `${t('visitCount', { count: visits.length })} · ${t('common:photoCount', { count: photoCount })}`
            : t('common:loading')
        }
        onBack={navigation.goBack}
      />
      <FlatList
        data={visits}
        keyExtractor={([, , , firstAssetId]) => firstAssetId}
        renderItem={({ item }) => <VisitItem visit={item} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        windowSize={5}
        ListEmptyComponent={
          <View className="px-4 py-2">
            {isPending ? (
              <LoadingPlaceholder blockHeights={[68, 68, 68]} />
            ) : (
              <StatusMessage icon={MapPinOff} title={t('noVisits')} />
            )}
          </View>
        }
      />
    </Screen>
  );
}
