import { withMapContainer } from '@/features/render-svg-map';
import type { MapRenderer } from '@/shared/ports';

import { AppleInteractiveMap } from './apple-interactive-map';
import { AppleStaticMap } from './apple-static-map';
import type { NativeMaps } from './types';

/** Apple Maps, for display only. `maps` is the react-native-maps module. */
export function createAppleMapRenderer(maps: NativeMaps): MapRenderer {
  const snapshotCache = new Map<string, string>();
  return {
    InteractiveMap: withMapContainer((props) => (
      <AppleInteractiveMap {...props} maps={maps} />
    )),
    StaticMap: (props) => (
      <AppleStaticMap {...props} maps={maps} snapshotCache={snapshotCache} />
    ),
  };
}
