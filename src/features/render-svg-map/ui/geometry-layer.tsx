import { Fragment, memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useRegionIndex } from '@/entities/region';
import { COLORS, MAP_COLORS } from '@/shared/config';
import { getZoom, type Camera } from '@/shared/lib/geo';
import type { MapArea } from '@/shared/ports';

import { getAreaOpacity, LOCAL_ZOOM } from '../model/area-opacity';
import { getCameraTransform } from '../model/camera';
import { buildScene, type Scene } from '../model/scene';
import { OVERSCAN, type MapView } from './use-camera';

function ScenePaths({ scene, zoom }: { scene: Scene; zoom: number }) {
  const { countries, areas, gridPath, unitsPerPoint } = scene;
  const borderWidth = Math.min(1 + zoom / 4, 2);
  return (
    <G strokeLinejoin="round" strokeWidth={0.7 * unitsPerPoint}>
      {countries.map(({ code, path }) => (
        // The fill covers the wide stroke except outside the country, which leaves its border and coast.
        <Fragment key={code}>
          <Path
            d={path}
            fill="none"
            stroke={MAP_COLORS.countryBorder}
            strokeWidth={borderWidth * unitsPerPoint}
          />
          <Path
            d={path}
            fill={MAP_COLORS.land}
            stroke={MAP_COLORS.regionBorder}
          />
        </Fragment>
      ))}
      {areas.map((area) => (
        <Path
          key={area.code}
          testID={`map-area-${area.code}`}
          d={area.path}
          fill={area.color}
          fillOpacity={getAreaOpacity(area, zoom)}
          stroke={COLORS.surface}
          strokeOpacity={0.8}
        />
      ))}
      {gridPath && (
        <Path
          d={gridPath}
          fill="none"
          stroke={MAP_COLORS.grid}
          strokeOpacity={0.16}
        />
      )}
    </G>
  );
}

/**
 * Follows the animated camera from a fixed anchor. A redraw changes only the inner transform,
 * which React commits together with the paths, so that the map does not jump in mid-movement.
 */
function AnchoredView({
  camera,
  drawnCamera,
  children,
}: Pick<MapView, 'camera'> & { drawnCamera: Camera; children: ReactNode }) {
  const [anchor] = useState(drawnCamera);
  const style = useAnimatedStyle(() => ({
    transform: getCameraTransform(anchor, camera.get()),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <View
        style={{
          position: 'absolute',
          inset: -OVERSCAN,
          backgroundColor: MAP_COLORS.sea,
          transform: getCameraTransform(drawnCamera, anchor),
        }}
      >
        {children}
      </View>
    </Animated.View>
  );
}

interface GeometryLayerProps extends MapView {
  drawnCamera: Camera;
  /** A new value resets the anchor. Large transforms lose precision as 32-bit floats. */
  anchorKey: string;
  areas: readonly MapArea[];
}

export const GeometryLayer = memo(function GeometryLayer({
  camera,
  size,
  drawnCamera,
  anchorKey,
  areas,
}: GeometryLayerProps) {
  const regionIndex = useRegionIndex();
  const width = size.width + 2 * OVERSCAN;
  const height = size.height + 2 * OVERSCAN;
  const scene = useMemo(
    () => buildScene(regionIndex, drawnCamera, { width, height }, areas),
    [regionIndex, drawnCamera, width, height, areas]
  );
  const zoom = getZoom(drawnCamera);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      // Shows beyond the drawn map during a fast movement.
      style={{
        backgroundColor: zoom >= LOCAL_ZOOM ? MAP_COLORS.land : MAP_COLORS.sea,
      }}
    >
      <AnchoredView key={anchorKey} camera={camera} drawnCamera={drawnCamera}>
        <Svg width={width} height={height} viewBox={scene.viewBox}>
          <ScenePaths scene={scene} zoom={zoom} />
        </Svg>
      </AnchoredView>
    </View>
  );
});

/** Changes with the zoom level, and after a pan of about 10,000 points. */
export function getAnchorKey(idleCamera: Camera): string {
  const { x, y, resolution } = idleCamera;
  return [getZoom(idleCamera), x / resolution / 10_000, y / resolution / 10_000]
    .map(Math.round)
    .join();
}
