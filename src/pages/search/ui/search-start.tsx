import uniqBy from 'lodash/uniqBy';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoImage } from '@/entities/photo';
import { usePlaceLabels } from '@/entities/region';
import { useTrips, type Trip } from '@/entities/trip';
import { useStackNavigation } from '@/shared/navigation';
import {
  ListSection,
  StatusMessage,
  Text,
  Touchable,
  useFontScale,
} from '@/shared/ui';

import { RecentSearches } from './recent-searches';

const DESTINATION_COUNT = 9;
const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

function DestinationTile({ trip }: { trip: Trip }) {
  const navigation = useStackNavigation();
  const { getAreaName } = usePlaceLabels();
  const isLargeText = useFontScale() > MAX_THREE_COLUMN_FONT_SCALE;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('PlaceVisits', { areaCode: trip.groupingKey })
      }
      className={`gap-1.5 p-1.5 ${isLargeText ? 'w-1/2' : 'w-1/3'}`}
    >
      <View className="aspect-square overflow-hidden rounded-control bg-fill-strong">
        <PhotoImage assetId={trip.coverAssetId} size="thumbnail" />
      </View>
      <Text
        size="footnote"
        weight="semibold"
        numberOfLines={2}
        className="text-center"
      >
        {getAreaName(trip.groupingKey)}
      </Text>
    </Touchable>
  );
}

/** The content while the search field is empty. */
export const SearchStart = memo(function SearchStart({
  onSelectQuery,
}: {
  onSelectQuery(query: string): void;
}) {
  const { t } = useTranslation('search');
  const trips = useTrips().filter(
    (trip) => !trip.isFlownOver && !trip.isDayTripNearHome
  );
  const destinations = uniqBy(trips.reverse(), 'groupingKey').slice(
    0,
    DESTINATION_COUNT
  );
  return (
    <>
      <RecentSearches onSelect={onSelectQuery} />
      {destinations.length === 0 ? (
        <StatusMessage
          icon={Search}
          title={t('emptyTitle')}
          description={t('emptyHint')}
        />
      ) : (
        <ListSection title={t('recentDestinations')}>
          <View className="flex-row flex-wrap p-1.5">
            {destinations.map((trip) => (
              <DestinationTile key={trip.id} trip={trip} />
            ))}
          </View>
        </ListSection>
      )}
    </>
  );
});
