import { useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { IDENTITY_TRANSFORM, type ZoomTransform } from './zoom-geometry';

export const SETTLE_TIMING = {
  duration: 260,
  easing: Easing.out(Easing.cubic),
};

export type PagerState = ReturnType<typeof usePagerState>;

/** The animated values of the viewer. Gestures change them on the UI thread, ahead of React's `currentIndex`. */
export function usePagerState(currentIndex: number, pageCount: number) {
  /** The page that `position` rests on or is moving to. */
  const targetIndex = useSharedValue(currentIndex);
  /** The scroll position, in pages. */
  const position = useSharedValue(currentIndex);
  /** The page that `offsetX`, `offsetY` and `scale` apply to. */
  const transformedIndex = useSharedValue(currentIndex);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);
  /** From 0, at rest, to 1, when a downward drag has made the backdrop transparent. */
  const dismissProgress = useSharedValue(0);
  const activeGesture = useSharedValue<
    'undecided' | 'pan' | 'dismiss' | 'pinch' | null
  >(null);

  const state = useMemo(() => {
    function setTransform(transform: ZoomTransform): void {
      'worklet';
      transformedIndex.set(targetIndex.get());
      offsetX.set(transform.x);
      offsetY.set(transform.y);
      scale.set(transform.scale);
    }
    function getTransform(): ZoomTransform {
      'worklet';
      return transformedIndex.get() === targetIndex.get()
        ? { x: offsetX.get(), y: offsetY.get(), scale: scale.get() }
        : IDENTITY_TRANSFORM;
    }
    function animateTransform(transform: ZoomTransform): void {
      'worklet';
      setTransform(getTransform());
      offsetX.set(withTiming(transform.x, SETTLE_TIMING));
      offsetY.set(withTiming(transform.y, SETTLE_TIMING));
      scale.set(withTiming(transform.scale, SETTLE_TIMING));
    }
    function scrollToPage(index: number): void {
      'worklet';
      if (index !== targetIndex.get()) animateTransform(IDENTITY_TRANSFORM);
      targetIndex.set(index);
      position.set(withTiming(index, SETTLE_TIMING));
      dismissProgress.set(withTiming(0, SETTLE_TIMING));
    }
    return {
      targetIndex,
      position,
      transformedIndex,
      offsetX,
      offsetY,
      scale,
      dismissProgress,
      activeGesture,
      setTransform,
      getTransform,
      animateTransform,
      scrollToPage,
    };
  }, [
    targetIndex,
    position,
    transformedIndex,
    offsetX,
    offsetY,
    scale,
    dismissProgress,
    activeGesture,
  ]);

  const jumpToCurrentPage = useEffectEvent(() => {
    targetIndex.set(currentIndex);
    position.set(currentIndex);
    transformedIndex.set(-1);
  });
  // A removal shifts the indexes.
  useLayoutEffect(() => jumpToCurrentPage(), [pageCount]);

  return state;
}
