import {
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  type WheelEvent,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import {
  projectPoint,
  unprojectPoint,
  type WorldPoint,
} from '@/shared/lib/geo';
import { Touchable } from '@/shared/ui';

import { fitCameraWithMargin, zoomCamera } from '../model/camera';
import { DraggablePin } from './draggable-pin';
import { GeometryLayer, getAnchorKey } from './geometry-layer';
import { LabelLayer } from './label-layer';
import type { MeasuredMapProps } from './map-container';
import { MapControls } from './map-controls';
import { MapOverlay } from './map-overlay';
import { useCamera } from './use-camera';
import { animateCamera, useMapGestures } from './use-map-gestures';
import { useViewportListener } from './use-viewport-listener';

const EMPTY_LIST = [] as const;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;
/** A longer move, in points, would show only undrawn map on its way. */
const MAX_ANIMATED_DISTANCE = 1000;

export function SvgInteractiveMap({
  ref,
  size,
  initialBounds,
  insets,
  areas = EMPTY_LIST,
  markers = EMPTY_LIST,
  pin,
  onViewportChange,
}: MeasuredMapProps) {
  const { top = 0, bottom = 0 } = insets ?? {};
  const { camera, drawnCamera, idleCamera } = useCamera(() =>
    fitCameraWithMargin(initialBounds, size, insets)
  );
  const view = { camera, size };
  useViewportListener(idleCamera, size, onViewportChange);
  // Labels and markers render after the geometry, in time slices.
  const shownMarkers = useDeferredValue<typeof markers | null>(markers, null);

  const pinRef = useRef(pin);
  useEffect(() => {
    pinRef.current = pin;
  });
  const movePin = useCallback(
    (point: WorldPoint) => pinRef.current?.onMove(unprojectPoint(point)),
    []
  );
  const { gesture, isPanRelease } = useMapGestures(view, movePin);

  useImperativeHandle(ref, () => ({
    fitBounds(bounds) {
      const { x, y, resolution } = camera.get();
      const target = fitCameraWithMargin(bounds, size, insets);
      target.x += Math.round(x - target.x);
      const distance =
        Math.hypot(target.x - x, target.y - y) /
        Math.max(resolution, target.resolution);
      camera.set(
        distance > MAX_ANIMATED_DISTANCE ? target : animateCamera(target)
      );
    },
  }));

  function zoomAtCenter(scale: number) {
    const centerY = (size.height + top - bottom) / 2;
    camera.set(
      animateCamera(
        zoomCamera(camera.get(), size, scale, size.width / 2, centerY)
      )
    );
  }

  // React Native's types omit the event because only a browser sends it.
  const wheelProps = {
    onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent) {
      const { x, y } = currentTarget.getBoundingClientRect();
      const scale = 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
      camera.set(
        zoomCamera(camera.get(), size, scale, clientX - x, clientY - y)
      );
    },
  };

  return (
    <View style={StyleSheet.absoluteFill} {...wheelProps}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GeometryLayer
            {...view}
            drawnCamera={drawnCamera}
            anchorKey={getAnchorKey(idleCamera)}
            areas={areas}
          />
          {shownMarkers && (
            <LabelLayer
              {...view}
              idleCamera={idleCamera}
              top={top}
              bottom={bottom}
              markers={shownMarkers}
            />
          )}
          {shownMarkers?.map((marker) => (
            <MapOverlay key={marker.id} {...view} {...projectPoint(marker)}>
              <Touchable
                testID="map-marker"
                className="pointer-events-auto"
                aria-label={marker.accessibilityLabel}
                onPress={() => isPanRelease() || marker.onPress()}
              >
                {marker.content}
              </Touchable>
            </MapOverlay>
          ))}
        </View>
      </GestureDetector>
      {pin && <DraggablePin {...view} pin={pin} onDrop={movePin} />}
      <MapControls
        idleCamera={idleCamera}
        bottomInset={bottom}
        onZoom={zoomAtCenter}
      />
    </View>
  );
}
