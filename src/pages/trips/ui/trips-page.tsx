import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { groupTripsByYear, useTrips } from '@/entities/trip';
import { useStackNavigation } from '@/shared/navigation';
import { IconButton, Screen, ScreenHeader } from '@/shared/ui';

import type { TripFilter } from '../model/trip-list';
import { EmptyLibrary } from './empty-library';
import { YearSelector } from './year-selector';
import { YearTripList } from './year-trip-list';

export function TripsPage() {
  const { t } = useTranslation(['common', 'regionsMap']);
  const navigation = useStackNavigation();
  const trips = useTrips();
  const yearGroups = useMemo(() => groupTripsByYear(trips), [trips]);
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [filter, setFilter] = useState<TripFilter>('all');
  const yearGroup =
    yearGroups.find(({ year }) => year === selectedYear) ?? yearGroups.at(0);

  return (
    <Screen>
      <ScreenHeader title={t('tabs.trips')}>
        <IconButton
          icon={MapIcon}
          label={t('regionsMap:title')}
          onPress={() => navigation.navigate('RegionsMap')}
        />
      </ScreenHeader>
      {yearGroup ? (
        <>
          <YearSelector
            years={yearGroups.map(({ year }) => year)}
            selectedYear={yearGroup.year}
            onSelect={setSelectedYear}
          />
          <YearTripList
            {...yearGroup}
            filter={filter}
            onFilterChange={setFilter}
          />
        </>
      ) : (
        <EmptyLibrary />
      )}
    </Screen>
  );
}
