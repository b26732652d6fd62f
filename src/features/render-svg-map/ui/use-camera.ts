import debounce from 'lodash/debounce';
import throttle from 'lodash/throttle';
import { startTransition, useEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera, ViewSize } from '@/shared/lib/geo';

/** Points drawn beyond each edge of the view. Android allocates a bitmap of the whole SVG. */
export const OVERSCAN = 144;
const REDRAW_INTERVAL_MS = 80;
const IDLE_DELAY_MS = 120;

export interface MapView {
  /** Changes on the UI thread, in every frame of a movement. */
  camera: SharedValue<Camera>;
  size: ViewSize;
}

function needsRedraw(drawn: Camera, current: Camera): boolean {
  const scale = drawn.resolution / current.resolution;
  const offset = Math.max(
    Math.abs(drawn.x - current.x),
    Math.abs(drawn.y - current.y)
  );
  return scale < 0.8 || scale > 2 || offset / current.resolution > OVERSCAN / 2;
}

/** The animated camera, and the less frequent copies of it that React renders. */
export function useCamera(getInitialCamera: () => Camera) {
  // Where the last movement ended.
  const [idleCamera, setIdleCamera] = useState(getInitialCamera);
  // What the geometry is drawn for.
  const [drawnCamera, setDrawnCamera] = useState(idleCamera);
  const camera = useSharedValue(idleCamera);

  const { handleMove, cancelUpdates } = useMemo(() => {
    const updateDrawnCamera = throttle(
      (current: Camera) =>
        setDrawnCamera((drawn) =>
          needsRedraw(drawn, current) ? current : drawn
        ),
      REDRAW_INTERVAL_MS,
      { leading: false }
    );
    const updateIdleCamera = debounce((current: Camera) => {
      setDrawnCamera((drawn) =>
        drawn.resolution === current.resolution ? drawn : current
      );
      startTransition(() => setIdleCamera(current));
    }, IDLE_DELAY_MS);
    return {
      handleMove(current: Camera) {
        updateDrawnCamera(current);
        updateIdleCamera(current);
      },
      cancelUpdates() {
        updateDrawnCamera.cancel();
        updateIdleCamera.cancel();
      },
    };
  }, []);
  useEffect(() => cancelUpdates, [cancelUpdates]);
  useAnimatedReaction(
    () => camera.get(),
    (current, previous) => {
      if (previous) scheduleOnRN(handleMove, { ...current });
    }
  );

  return { camera, drawnCamera, idleCamera };
}
