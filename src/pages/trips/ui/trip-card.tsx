import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PhotoImage } from '@/entities/photo';
import { usePreferenceStore } from '@/entities/preference';
import { usePlaceLabels } from '@/entities/region';
import type { Trip } from '@/entities/trip';
import { useLocale } from '@/shared/i18n';
import { useStackNavigation } from '@/shared/navigation';
import { Text, Touchable } from '@/shared/ui';

import { FADE_WIDTH, TripMap } from './trip-map';

export const MIN_CARD_HEIGHT = 120;
/** The margins, and text as wide as the longest word of a country's name. */
const RESERVED_WIDTH = 184;

/** The photo and the map share the rest of the width. */
function getCardLayout(windowWidth: number, showsPhoto: boolean) {
  const freeWidth = Math.max(windowWidth - RESERVED_WIDTH, 120);
  const photoWidth = Math.min(Math.round(freeWidth * 0.4), 96);
  return {
    photoSize: { width: photoWidth, height: Math.min(photoWidth * 1.25, 96) },
    mapWidth: Math.min(freeWidth - (showsPhoto ? photoWidth : 24), 240),
  };
}

export const TripCard = memo(function TripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDateRange } = useLocale();
  const { getAreaColor, getTripName } = usePlaceLabels();
  const showsPhoto = usePreferenceStore(
    (state) => state.preferences.photosSwitch
  );
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(MIN_CARD_HEIGHT);
  // The maps render after the cards, in time slices.
  const isMapReady = useDeferredValue<string | null>(trip.id, null) === trip.id;

  const name = getTripName(trip);
  const color = getAreaColor(trip.groupingKey);
  const dateRange = formatDateRange(trip.startDate, trip.endDate, 'monthDay');
  const details = [
    trip.isDayTripNearHome ? `${dateRange} · ${t('dayTrip')}` : dateRange,
    t('photoCount', { count: trip.photoCount }),
  ];
  const { photoSize, mapWidth } = getCardLayout(windowWidth, showsPhoto);

  return (
    <Touchable
      testID="trip-card"
      aria-label={[name, ...details].join(', ')}
      onPress={() => navigation.navigate('TripPhotos', { tripId: trip.id })}
      className="mx-4 mb-3 overflow-hidden rounded-container border border-separator bg-surface"
    >
      {isMapReady && (
        <TripMap
          code={trip.groupingKey}
          color={color}
          lat={trip.densestLat}
          lon={trip.densestLon}
          width={mapWidth + FADE_WIDTH}
          height={height}
        />
      )}
      <View
        className="flex-row items-center gap-3 p-3"
        // Large text runs over the map, which is faint enough to keep its contrast.
        style={{
          minHeight: MIN_CARD_HEIGHT,
          paddingRight: fontScale > 1.2 ? 12 : mapWidth - 6,
        }}
        onLayout={({ nativeEvent }) =>
          setHeight(
            Math.max(Math.round(nativeEvent.layout.height), MIN_CARD_HEIGHT)
          )
        }
      >
        {showsPhoto && (
          <View
            className="overflow-hidden rounded-control bg-fill-strong"
            style={photoSize}
          >
            <PhotoImage
              assetId={trip.coverAssetId}
              recyclingKey={trip.coverAssetId}
              size="thumbnail"
            />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <View className="mb-0.5 flex-row items-center gap-1.5">
            <View
              className="h-2 w-2 rounded-full"
              style={{ backgroundColor: color }}
            />
            <Text
              size="heading"
              weight="bold"
              numberOfLines={3}
              className="shrink"
            >
              {name}
            </Text>
          </View>
          {details.map((detail, index) => (
            <Text key={index} size="footnote" color="foreground-tertiary">
              {detail}
            </Text>
          ))}
        </View>
      </View>
    </Touchable>
  );
});
