import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsAnimationEnabled } from './use-is-animation-enabled';

/** Pulsing gray blocks with the heights of the expected content. */
export function LoadingPlaceholder({
  blockHeights,
}: {
  blockHeights: readonly number[];
}) {
  const { t } = useTranslation();
  const isAnimationEnabled = useIsAnimationEnabled();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isAnimationEnabled) return;
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
    return () => opacity.set(1);
  }, [isAnimationEnabled, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={style}
    >
      {blockHeights.map((height, index) => (
        <View
          key={index}
          className="mb-3 rounded-container bg-separator"
          style={{ height }}
        />
      ))}
    </Animated.View>
  );
}
