import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';

import type { PagerState } from './use-pager-state';
import {
  clampOffset,
  IDENTITY_TRANSFORM,
  scaleAboutPoint,
  type Point,
  type Size,
} from './zoom-geometry';

export const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 32;
const MAX_DOUBLE_TAP_DELAY_MS = 250;
const MIN_DOUBLE_TAP_SCALE = 2.5;
/** A pinch may pass the scale limits by this factor until it is released. */
const OVERSHOOT_FACTOR = 1.4;

export function useZoomGestures(
  pager: PagerState,
  imageSize: Size,
  viewport: Size
) {
  const startTransform = useSharedValue(IDENTITY_TRANSFORM);
  const startFocalPoint = useSharedValue<Point>({ x: 0, y: 0 });
  // A double tap at least fills the screen, which takes a large scale for a panorama.
  const doubleTapScale = Math.max(
    MIN_DOUBLE_TAP_SCALE,
    viewport.width / imageSize.width,
    viewport.height / imageSize.height
  );
  const maxScale = 2 * doubleTapScale;

  function animateScale(scale: number, focalPoint: Point): void {
    'worklet';
    const transform = scaleAboutPoint(
      pager.getTransform(),
      scale,
      focalPoint,
      viewport
    );
    pager.animateTransform(clampOffset(transform, imageSize, viewport));
  }

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      pager.activeGesture.set('pinch');
      pager.scrollToPage(pager.targetIndex.get());
      startTransform.set(pager.getTransform());
      startFocalPoint.set({ x: focalX, y: focalY });
    })
    .onUpdate((event) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers < 2) return;
      const origin = startFocalPoint.get();
      const { x, y, scale } = scaleAboutPoint(
        startTransform.get(),
        clamp(
          startTransform.get().scale * event.scale,
          1 / OVERSHOOT_FACTOR,
          maxScale * OVERSHOOT_FACTOR
        ),
        origin,
        viewport
      );
      pager.setTransform({
        x: x + event.focalX - origin.x,
        y: y + event.focalY - origin.y,
        scale,
      });
    })
    .onEnd(() => {
      pager.activeGesture.set(null);
      animateScale(
        clamp(pager.getTransform().scale, 1, maxScale),
        startFocalPoint.get()
      );
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const isZoomed = pager.getTransform().scale > 1;
      animateScale(isZoomed ? 1 : doubleTapScale, { x, y });
    });

  return { pinch, doubleTap };
}
