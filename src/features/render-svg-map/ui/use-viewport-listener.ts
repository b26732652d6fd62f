import { useEffect, useEffectEvent } from 'react';

import type { Camera, ViewSize } from '@/shared/lib/geo';
import type { MapViewport } from '@/shared/ports';

import { getViewport } from '../model/camera';

/** Calls `listener` after mounting, and whenever `idleCamera` or `size` changes. */
export function useViewportListener(
  idleCamera: Camera,
  size: ViewSize,
  listener?: (viewport: MapViewport) => void
): void {
  const notifyListener = useEffectEvent((viewport: MapViewport) =>
    listener?.(viewport)
  );
  useEffect(() => {
    notifyListener(getViewport(idleCamera, size));
  }, [idleCamera, size]);
}
