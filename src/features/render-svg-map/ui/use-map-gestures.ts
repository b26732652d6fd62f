import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera, WorldPoint } from '@/shared/lib/geo';

import { panCamera, toWorldPoint, zoomCamera } from '../model/camera';
import type { MapView } from './use-camera';

const MOVE_DURATION_MS = 350;
const INERTIA_DURATION_MS = 750;
/** A cubic ease-out starts at three times its mean speed, so this continues at the release speed. */
const INERTIA_SECONDS = INERTIA_DURATION_MS / 1000 / 3;
const MIN_INERTIA_SPEED = 120;
const MAX_TAP_DISTANCE = 12;
const RELEASE_WINDOW_MS = 150;

/** Interpolating `resolution` linearly keeps the focal point of a zoom fixed on screen. */
export function animateCamera(target: Camera, durationMs?: number): Camera {
  'worklet';
  return withTiming(
    { ...target },
    {
      duration: durationMs ?? MOVE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    }
  );
}

function createMapGestures(
  { camera, size }: MapView,
  onTap: (point: WorldPoint) => void,
  panEndMs: SharedValue<number>
) {
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .minDistance(4)
    .onBegin(() => cancelAnimation(camera))
    .onChange(({ changeX, changeY }) =>
      camera.set(panCamera(camera.get(), size, changeX, changeY))
    )
    .onEnd(({ velocityX, velocityY }) => {
      panEndMs.set(Date.now());
      if (Math.hypot(velocityX, velocityY) < MIN_INERTIA_SPEED) return;
      const target = panCamera(
        camera.get(),
        size,
        velocityX * INERTIA_SECONDS,
        velocityY * INERTIA_SECONDS
      );
      camera.set(animateCamera(target, INERTIA_DURATION_MS));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    camera.set(zoomCamera(camera.get(), size, scaleChange, focalX, focalY))
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(220)
    .maxDistance(2 * MAX_TAP_DISTANCE)
    .onStart(({ x, y }) =>
      camera.set(animateCamera(zoomCamera(camera.get(), size, 2, x, y)))
    );
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) =>
      scheduleOnRN(onTap, toWorldPoint(camera.get(), size, x, y))
    );

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pan, pinch),
      Gesture.Exclusive(doubleTap, tap)
    ),
    /** A marker moves with the pointer, so releasing a pan over it also reports a press. */
    isPanRelease: () =>
      Math.abs(Date.now() - panEndMs.get()) < RELEASE_WINDOW_MS,
  };
}

/** Pan with inertia, pinch, double-tap zoom and single taps. `onTap` must keep its identity. */
export function useMapGestures(
  { camera, size }: MapView,
  onTap: (point: WorldPoint) => void
) {
  const panEndMs = useSharedValue(0);

  return useMemo(
    () => createMapGestures({ camera, size }, onTap, panEndMs),
    [camera, size, onTap, panEndMs]
  );
}
