import clamp from 'lodash/clamp';

import { MAP_AREA_OPACITIES } from '@/shared/config';
import type { MapArea } from '@/shared/ports';

/** From here on one region fills the view. */
export const LOCAL_ZOOM = 10;

/** The zoom levels over which an area fades. In the world view even a faint one needs its full color. */
const FADE_RANGES = { regular: [5, LOCAL_ZOOM], faint: [1.5, 3.5] };

export function getAreaOpacity({ isFaint }: MapArea, zoom: number): number {
  const { regular, faint } = MAP_AREA_OPACITIES;
  const [startZoom, endZoom] = FADE_RANGES[isFaint ? 'faint' : 'regular'];
  const progress = clamp((zoom - startZoom) / (endZoom - startZoom), 0, 1);
  return regular + (faint - regular) * progress;
}
