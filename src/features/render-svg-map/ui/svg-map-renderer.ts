import type { MapRenderer } from '@/shared/ports';

import { withMapContainer } from './map-container';
import { SvgInteractiveMap } from './svg-interactive-map';
import { SvgStaticMap } from './svg-static-map';

/** Draws the bundled outlines and cities, so it needs no network and no map key. */
export const svgMapRenderer: MapRenderer = {
  InteractiveMap: withMapContainer(SvgInteractiveMap),
  StaticMap: SvgStaticMap,
};
