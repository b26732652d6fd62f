import type { ReactNode } from 'react';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { COLORS } from '@/shared/config';

import { SETTLE_TIMING } from '../model/use-pager-state';

/** The bar has faded out at this `dismissProgress`. */
const FADE_PROGRESS = 0.15;
/** 70% black, on which light gray text has a contrast of 4.5:1 over a white photo. */
const BACKGROUND_COLOR = `${COLORS.backdrop}B3`;

interface ViewerBarProps {
  isHidden: boolean;
  dismissProgress: SharedValue<number>;
  children: ReactNode;
}

export function ViewerBar({
  isHidden,
  dismissProgress,
  children,
}: ViewerBarProps) {
  const maxOpacity = useDerivedValue(() =>
    withTiming(isHidden ? 0 : 1, SETTLE_TIMING)
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(
      1 - dismissProgress.get() / FADE_PROGRESS,
      0,
      maxOpacity.get()
    ),
  }));
  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[
        {
          backgroundColor: BACKGROUND_COLOR,
          pointerEvents: isHidden ? 'none' : 'auto',
        },
        fadeStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
