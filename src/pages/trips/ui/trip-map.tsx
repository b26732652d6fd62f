import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { View } from 'react-native';

import { getAreaFrame, useRegionIndex } from '@/entities/region';
import { COLORS } from '@/shared/config';
import { useAdapters } from '@/shared/dependencies';
import {
  getPointBounds,
  type Coordinates,
  type ViewSize,
} from '@/shared/lib/geo';
import type { MapArea } from '@/shared/ports';

/** The map fades out under the end of the card's text. */
export const FADE_WIDTH = 64;
const INSETS = { top: 14, right: 14, bottom: 14, left: FADE_WIDTH };
const FADE_COLORS = [COLORS.surface, `${COLORS.surface}00`] as const;

export const TripMap = memo(function TripMap({
  code,
  color,
  lat,
  lon,
  ...size
}: MapArea & Coordinates & ViewSize) {
  const { StaticMap } = useAdapters().mapRenderer;
  const dot = { lat, lon };
  const bounds = getAreaFrame(useRegionIndex(), code, getPointBounds(dot));
  return (
    <View className="pointer-events-none absolute right-0 top-0">
      <StaticMap
        {...size}
        bounds={bounds}
        insets={INSETS}
        area={{ code, color }}
        dot={dot}
      />
      <LinearGradient
        colors={FADE_COLORS}
        start={[0, 0]}
        end={[1, 0]}
        style={{
          position: 'absolute',
          width: FADE_WIDTH - 12,
          height: size.height,
        }}
      />
    </View>
  );
});
