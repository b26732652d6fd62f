import { memo, useContext, useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/entities/photo';
import { COLORS } from '@/shared/config';

import {
  AnimationContext,
  UrgentRenderContext,
  useCalendar,
} from '../model/calendar-context';

const FADE_IN_DURATION_MS = 150;
const CROSSFADE_DURATION_MS = 700;
const SCRIM_COLOR = `${COLORS.backdrop}99`;

const styles = StyleSheet.create({
  /** A blurred dark corner below the date. The view is outside the cell; only its shadow shows. */
  scrim: {
    position: 'absolute',
    top: -60,
    left: -60,
    width: 60,
    height: 60,
    boxShadow: `27px 23px 18px ${SCRIM_COLOR}`,
  },
});

interface DayThumbnailProps {
  assetIds: readonly string[];
  dayOfMonth: number;
  height: number;
}

/** Holds the current photo in its own state, so a crossfade renders nothing outside this cell. */
export const DayThumbnail = memo(function DayThumbnail({
  assetIds,
  dayOfMonth,
  height,
}: DayThumbnailProps) {
  const { crossfadeTimer } = useCalendar();
  const isCycling = useContext(AnimationContext) && assetIds.length > 1;
  const [tickCount, incrementTickCount] = useReducer((count) => count + 1, 0);
  // A month that mounts off screen needs no fade-in.
  const fadeInDurationMs = useContext(UrgentRenderContext)
    ? FADE_IN_DURATION_MS
    : 0;

  useEffect(() => {
    if (isCycling)
      return crossfadeTimer.subscribeToTicks(dayOfMonth, incrementTickCount);
  }, [isCycling, crossfadeTimer, dayOfMonth]);

  return (
    <View
      // Both photos are translucent during a crossfade; a mid gray keeps the brightness steady.
      className={`overflow-hidden rounded-[9px] ${tickCount === 0 ? 'bg-separator-strong' : 'bg-foreground-tertiary'}`}
      style={{ height }}
    >
      {/* expo-image keeps the previous photo until the next one has loaded. */}
      <PhotoImage
        assetId={assetIds[tickCount % assetIds.length]}
        size="thumbnail"
        loading="eager"
        transition={tickCount === 0 ? fadeInDurationMs : CROSSFADE_DURATION_MS}
      />
      <View style={styles.scrim} />
    </View>
  );
});
