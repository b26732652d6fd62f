import { memo, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';

import { PhotoBanner, type PhotoRef } from '@/entities/photo';
import { usePlaceLabels } from '@/entities/region';
import type { Trip } from '@/entities/trip';
import { SCREEN_MARGIN } from '@/shared/config';
import { useLocale } from '@/shared/i18n';
import { Touchable } from '@/shared/ui';

import type { BannerSlide } from '../model/banner-slides';
import { AnimationContext, useCalendar } from '../model/calendar-context';
import { SECTION_GAP, TITLE_HEIGHT } from '../model/month-metrics';
import { useCalendarNavigation } from '../model/use-calendar-navigation';
import { TiltView } from './tilt-view';

const AUTOPLAY_INTERVAL_MS = 5000;
const SLIDE_ANIMATION = {
  type: 'timing',
  duration: 700,
  easing: Easing.inOut(Easing.cubic),
} as const;
const OVERFLOW_HEIGHT = TITLE_HEIGHT - 8;
/** The free space between the month title and the banner. */
const TITLE_CLEARANCE = { width: 175, height: 19 };

const styles = StyleSheet.create({
  /** Larger than the banner, because the carousel clips the cut-out and the tilted edges. */
  carouselFrame: {
    position: 'absolute',
    top: -TITLE_HEIGHT,
    left: -SCREEN_MARGIN,
    pointerEvents: 'none',
  },
});

function useTripCaption(trip: Trip) {
  const { t } = useTranslation();
  const { formatDateRange } = useLocale();
  const dates = formatDateRange(trip.startDate, trip.endDate, 'monthDay');
  return {
    title: usePlaceLabels().getTripName(trip),
    subtitle: `${dates} · ${t('photoCount', { count: trip.photoCount })}`,
  };
}

interface BannerCarouselProps {
  slides: BannerSlide[];
  trips: readonly Trip[];
}

/** One button that opens the trip on the current slide. A swipe over it changes the month. */
export const BannerCarousel = memo(function BannerCarousel({
  slides,
  trips,
}: BannerCarouselProps) {
  const { t } = useTranslation('calendar');
  const { contentWidth, bannerHeight } = useCalendar().metrics;
  const { openTrip } = useCalendarNavigation();
  const isAnimated = useContext(AnimationContext);
  const [slideIndex, setSlideIndex] = useState(0);

  const getTrip = (slide?: BannerSlide) =>
    trips.find(({ id }) => id === slide?.tripId) ?? trips[0];
  const currentTrip = getTrip(slides[slideIndex]);
  const caption = useTripCaption(currentTrip);
  // Only these slides decode and segment their photo.
  const isLoaded = (index: number) =>
    index === slideIndex ||
    (isAnimated && index === (slideIndex + 1) % slides.length);

  return (
    <Touchable
      aria-label={t('openTrip', caption)}
      onPress={() => openTrip(currentTrip.id)}
      className="flex-1"
    >
      <View aria-hidden collapsable={false} style={styles.carouselFrame}>
        <TiltView isEnabled={isAnimated}>
          <Carousel
            data={slides}
            loop={slides.length > 1}
            autoplay={isAnimated && slides.length > 1}
            autoplayInterval={AUTOPLAY_INTERVAL_MS}
            animation={SLIDE_ANIMATION}
            scrollEnabled={false}
            renderWindowSize={2}
            onSnapToItem={setSlideIndex}
            style={{
              width: contentWidth + 2 * SCREEN_MARGIN,
              height: TITLE_HEIGHT + bannerHeight + SECTION_GAP,
            }}
            renderItem={({ item, index }) => (
              <Slide
                photo={isLoaded(index) ? item.photo : null}
                trip={getTrip(item)}
              />
            )}
          />
        </TiltView>
      </View>
    </Touchable>
  );
});

const Slide = memo(function Slide({
  photo,
  trip,
}: {
  photo: PhotoRef | null;
  trip: Trip;
}) {
  const { contentWidth, bannerHeight } = useCalendar().metrics;
  const caption = useTripCaption(trip);
  if (!photo) return null;
  return (
    <View style={{ top: TITLE_HEIGHT, left: SCREEN_MARGIN }}>
      <PhotoBanner
        photo={photo}
        width={contentWidth}
        height={bannerHeight}
        overflowHeight={OVERFLOW_HEIGHT}
        headingClearance={TITLE_CLEARANCE}
        {...caption}
      />
    </View>
  );
});
