import {
  Gesture,
  type PanGestureHandlerEventPayload as PanEvent,
} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SETTLE_TIMING, type PagerState } from './use-pager-state';
import {
  clampOffset,
  getMaxOffset,
  IDENTITY_TRANSFORM,
  type Size,
} from './zoom-geometry';

export const PAGE_GAP = 24;
/** A drag is classified once it has covered this distance. */
const MIN_DRAG_DISTANCE = 4;
/** A release is judged by where the finger would be after this long. */
const PROJECTION_SECONDS = 0.2;
const MIN_PAGE_FRACTION = 0.3;
const MIN_DISMISS_DISTANCE = 120;
const FULL_DISMISS_DISTANCE = 400;
const DISMISS_SCALE_LOSS = 0.35;
const OVERSCROLL_RATIO = 0.3;

interface PanOptions {
  imageSize: Size;
  viewport: Size;
  pageCount: number;
  onIndexChange(index: number): void;
  onDismiss(): void;
}

/** One finger moves a zoomed photo, turns the page from the photo's edge, or drags the photo down to close. */
export function usePanGesture(
  pager: PagerState,
  { imageSize, viewport, pageCount, onIndexChange, onDismiss }: PanOptions
) {
  const startTransform = useSharedValue(IDENTITY_TRANSFORM);
  const startPosition = useSharedValue(0);
  const pageWidth = viewport.width + PAGE_GAP;

  function updateDismissal({ translationX, translationY }: PanEvent): void {
    'worklet';
    const progress = clamp(translationY / FULL_DISMISS_DISTANCE, 0, 1);
    pager.dismissProgress.set(progress);
    pager.setTransform({
      x: translationX,
      y: translationY,
      scale: 1 - progress * DISMISS_SCALE_LOSS,
    });
  }

  function completeDismissal({ translationX }: PanEvent): void {
    'worklet';
    pager.dismissProgress.set(withTiming(1, SETTLE_TIMING));
    pager.animateTransform({
      x: translationX,
      y: viewport.height,
      scale: 1 - DISMISS_SCALE_LOSS,
    });
    scheduleOnRN(onDismiss);
  }

  function updatePan({ translationX, translationY }: PanEvent): void {
    'worklet';
    const { x, y, scale } = startTransform.get();
    const dragged = { x: x + translationX, y: y + translationY, scale };
    const clamped = clampOffset(dragged, imageSize, viewport);
    pager.setTransform(clamped);
    const position = startPosition.get() - (dragged.x - clamped.x) / pageWidth;
    const inRange = clamp(position, 0, pageCount - 1);
    pager.position.set(inRange + (position - inRange) * OVERSCROLL_RATIO);
  }

  function completePan({ velocityX, velocityY }: PanEvent): void {
    'worklet';
    const { scale } = startTransform.get();
    // The momentum of a zoomed photo stops at its edge.
    const momentum = scale > 1 ? 0 : velocityX * PROJECTION_SECONDS;
    const distance =
      pager.position.get() - startPosition.get() - momentum / pageWidth;
    const step =
      Math.abs(distance) < MIN_PAGE_FRACTION ? 0 : Math.sign(distance);
    const index = clamp(pager.targetIndex.get() + step, 0, pageCount - 1);

    if (index === pager.targetIndex.get()) {
      const { x, y } = getMaxOffset(scale, imageSize, viewport);
      pager.offsetX.set(withDecay({ velocity: velocityX, clamp: [-x, x] }));
      pager.offsetY.set(withDecay({ velocity: velocityY, clamp: [-y, y] }));
    } else {
      scheduleOnRN(onIndexChange, index);
    }
    pager.scrollToPage(index);
  }

  return Gesture.Pan()
    .maxPointers(1)
    .onStart(() => {
      if (pager.activeGesture.get() === 'pinch') return;
      const transform = pager.getTransform();
      startTransform.set(transform.scale > 1 ? transform : IDENTITY_TRANSFORM);
      startPosition.set(pager.position.get());
      pager.activeGesture.set('undecided');
    })
    .onUpdate((event) => {
      const { translationX, translationY } = event;
      if (
        pager.activeGesture.get() === 'undecided' &&
        Math.hypot(translationX, translationY) >= MIN_DRAG_DISTANCE
      ) {
        const isDismissal =
          startTransform.get().scale === 1 &&
          translationY > Math.abs(translationX);
        pager.activeGesture.set(isDismissal ? 'dismiss' : 'pan');
      }
      if (pager.activeGesture.get() === 'dismiss') updateDismissal(event);
      if (pager.activeGesture.get() === 'pan') updatePan(event);
    })
    .onEnd((event, isReleased) => {
      const gesture = pager.activeGesture.get();
      if (gesture === 'pinch' || gesture === null) return;
      pager.activeGesture.set(null);
      const projectedY =
        event.translationY + event.velocityY * PROJECTION_SECONDS;
      if (isReleased && gesture === 'pan') {
        completePan(event);
      } else if (
        isReleased &&
        gesture === 'dismiss' &&
        projectedY > MIN_DISMISS_DISTANCE
      ) {
        completeDismissal(event);
      } else {
        pager.animateTransform(startTransform.get());
        pager.scrollToPage(pager.targetIndex.get());
      }
    });
}
