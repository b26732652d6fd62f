import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Luggage from 'lucide-react-native/icons/luggage';
import Plane from 'lucide-react-native/icons/plane';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/entities/trip';
import { LibraryAlerts, ScanProgressBar } from '@/features/scan-library';
import { SegmentedControl, StatusMessage, useTabBarInset } from '@/shared/ui';

import {
  buildTripList,
  TRIP_FILTERS,
  type TripFilter,
} from '../model/trip-list';
import { FlownOverLine } from './flown-over-line';
import { MIN_CARD_HEIGHT, TripCard } from './trip-card';
import { TripCountsCard } from './trip-counts-card';

const FILTER_ICONS = { all: Luggage, domestic: TrainFront, abroad: Plane };

const NO_TRIPS: Trip[] = [];

const getTripId = (trip: Trip) => trip.id;
const renderTrip = ({ item }: { item: Trip }) => <TripCard trip={item} />;

interface YearTripListProps {
  year: number;
  trips: readonly Trip[];
  filter: TripFilter;
  onFilterChange(filter: TripFilter): void;
}

export function YearTripList({
  year,
  trips,
  filter,
  onFilterChange,
}: YearTripListProps) {
  const { t } = useTranslation('trips');
  const paddingBottom = useTabBarInset();
  const { cardTrips, counts, flownOverCodes } = useMemo(
    () => buildTripList(trips, filter),
    [trips, filter]
  );
  // The list measures its first cards synchronously, so they mount after the rest of the screen.
  const isMounted = useDeferredValue(true, false);
  const listRef = useRef<FlashListRef<Trip>>(null);
  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [year]
  );

  return (
    <FlashList
      ref={listRef}
      data={isMounted ? cardTrips : NO_TRIPS}
      drawDistance={MIN_CARD_HEIGHT}
      keyExtractor={getTripId}
      renderItem={renderTrip}
      contentContainerStyle={{ paddingBottom }}
      // A filter change would otherwise scroll to keep a remaining card in place.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-3">
          <LibraryAlerts />
          <ScanProgressBar />
          <TripCountsCard {...counts} />
          <SegmentedControl
            accessibilityLabel={t('filter')}
            options={TRIP_FILTERS.map((value) => ({
              value,
              label: t(`filters.${value}`),
            }))}
            value={filter}
            onChange={onFilterChange}
          />
        </View>
      }
      ListEmptyComponent={
        cardTrips.length > 0 ? null : (
          <View className="px-4 pb-3">
            <StatusMessage
              icon={FILTER_ICONS[filter]}
              title={t(`emptyFilter.${filter}`, { year })}
              description={t('emptyFilter.description')}
              action={
                filter === 'all'
                  ? undefined
                  : {
                      label: t('emptyFilter.action'),
                      onPress: () => onFilterChange('all'),
                    }
              }
            />
          </View>
        )
      }
      ListFooterComponent={<FlownOverLine countryCodes={flownOverCodes} />}
    />
  );
}
