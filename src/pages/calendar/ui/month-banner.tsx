import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/entities/trip';
import { useIsScanPending } from '@/features/scan-library';

import { useBannerSlides } from '../api/month-queries';
import { useTripsByMonth } from '../model/calendar-context';
import type { YearMonth } from '../model/year-month';
import { BannerCarousel } from './banner-carousel';
import { IllustratedBanner } from './illustrated-banner';

interface MonthBannerProps {
  month: YearMonth;
  trips: readonly Trip[];
}

export function MonthBanner({ month, trips }: MonthBannerProps) {
  const groundTrips = trips.filter((trip) => !trip.isFlownOver);
  return groundTrips.length > 0 ? (
    <TripsBanner month={month} trips={groundTrips} />
  ) : (
    <EmptyBanner />
  );
}

function TripsBanner({ month, trips }: MonthBannerProps) {
  const slides = useBannerSlides(month, trips);
  return slides?.length ? (
    <BannerCarousel key={slides.length} slides={slides} trips={trips} />
  ) : (
    <View className="flex-1 rounded-container bg-separator" />
  );
}

function EmptyBanner() {
  const { t } = useTranslation('calendar');
  const hasTrips = useTripsByMonth().size > 0;
  const isScanPending = useIsScanPending();
  const caption = hasTrips
    ? { title: t('emptyMonthTitle'), subtitle: t('emptyMonthDescription') }
    : { title: t('noTrips') };
  return (
    <IllustratedBanner
      testID={hasTrips ? 'month-without-trips' : 'library-without-trips'}
      {...(isScanPending ? { title: t('findingTrips') } : caption)}
    />
  );
}
