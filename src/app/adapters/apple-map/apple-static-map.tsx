import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { default as MapView, Region } from 'react-native-maps';

import { SvgStaticMap } from '@/features/render-svg-map';
import { fitCamera, type ViewSize } from '@/shared/lib/geo';
import type { StaticMapProps } from '@/shared/ports';

import { toRegion } from './map-region';
import type { NativeMaps } from './types';

const MAX_CACHED_SNAPSHOTS = 60;

interface SnapshotSource {
  maps: NativeMaps;
  /** Data URIs by region and size, oldest first. */
  snapshotCache: Map<string, string>;
}

interface SnapshotProps extends SnapshotSource {
  cacheKey: string;
  region: Region;
  size: ViewSize;
  tintColor: string;
}

/** Mounts a map view, behind the tinted background, only until MapKit has answered. */
function Snapshot({
  maps,
  snapshotCache,
  cacheKey,
  region,
  size,
  tintColor,
}: SnapshotProps) {
  const { default: NativeMapView } = maps;
  const mapRef = useRef<MapView>(null);
  const [uri, setUri] = useState(snapshotCache.get(cacheKey));
  const [hasFailed, setHasFailed] = useState(false);

  function storeSnapshot(base64: string) {
    const dataUri = `data:image/jpeg;base64,${base64}`;
    snapshotCache.set(cacheKey, dataUri);
    const [oldestKey] = snapshotCache.keys();
    if (snapshotCache.size > MAX_CACHED_SNAPSHOTS)
      snapshotCache.delete(oldestKey);
    setUri(dataUri);
  }

  function takeSnapshot() {
    mapRef.current
      // The 'file' result would accumulate in Documents, which is backed up and never purged.
      ?.takeSnapshot({
        ...size,
        region,
        format: 'jpg',
        quality: 0.8,
        result: 'base64',
      })
      .then(storeSnapshot, () => setHasFailed(true));
  }

  return (
    <>
      {!uri && !hasFailed && (
        <NativeMapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          initialRegion={region}
          mapType="mutedStandard"
          onMapReady={takeSnapshot}
        />
      )}
      <View className="absolute inset-0 bg-surface">
        <View
          className="flex-1 opacity-10"
          style={{ backgroundColor: tintColor }}
        />
      </View>
      {uri && (
        <Image
          testID="map-snapshot"
          source={{ uri }}
          cachePolicy="none"
          transition={200}
          style={[StyleSheet.absoluteFill, { opacity: 0.6 }]}
        />
      )}
    </>
  );
}

export function AppleStaticMap({
  maps,
  snapshotCache,
  ...props
}: StaticMapProps & SnapshotSource) {
  const size = { width: props.width, height: props.height };
  const region = toRegion(fitCamera(props.bounds, size, props.insets), size);
  const cacheKey = JSON.stringify([region, size]);
  return (
    <View aria-hidden className="pointer-events-none" style={size}>
      <Snapshot
        key={cacheKey}
        {...{ maps, snapshotCache, cacheKey, region, size }}
        tintColor={props.area.color}
      />
      <SvgStaticMap {...props} showsLand={false} />
    </View>
  );
}
