import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAdapters } from '../dependencies';

/** False while the screen is not focused, the app is in the background, or Reduce Motion is on. */
export function useIsAnimationEnabled(): boolean {
  const { device } = useAdapters();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  // `useReducedMotion` reports the setting at launch only.
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());

  useEffect(() => device.subscribeToAppState(setIsForeground), [device]);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced
    );
    return () => subscription.remove();
  }, []);

  return isFocused && isForeground && !isMotionReduced;
}
