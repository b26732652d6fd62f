import Navigation from 'lucide-react-native/icons/navigation-2';
import { memo } from 'react';
import { View } from 'react-native';

import { useRegionIndex } from '@/entities/region';
import { useLocale } from '@/shared/i18n';
import type { Camera, Coordinates } from '@/shared/lib/geo';
import { Icon, Text } from '@/shared/ui';

import { getMarkerBox, layOutLabels, type MapLabel } from '../model/labels';
import { layOutNearbyTowns, type NearbyTown } from '../model/nearby-towns';
import { listCoveredBoxes } from './map-controls';
import { MapOverlay } from './map-overlay';
import type { MapView } from './use-camera';

/** Towns out of view make up for missing labels, up to this count. */
const MIN_NAME_COUNT = 4;

const PlaceLabel = memo(function PlaceLabel({
  kind,
  text,
  ...overlayProps
}: MapView & Omit<MapLabel, 'id' | 'box'>) {
  return (
    <MapOverlay {...overlayProps}>
      {kind === 'caption' && <View className="h-16" />}
      {(kind === 'city' || kind === 'majorCity') && (
        <View className="mt-4 h-2 w-2 rounded-full border-[1.5px] border-surface bg-foreground-tertiary" />
      )}
      <Text
        size={kind === 'city' ? 'extra-small' : 'small'}
        weight={kind === 'city' ? 'medium' : 'semibold'}
        color="foreground-secondary"
        allowFontScaling={false}
        numberOfLines={1}
        className={kind === 'country' ? 'tracking-[0.6px]' : 'h-4'}
      >
        {text}
      </Text>
    </MapOverlay>
  );
});

function TownPointer({ town }: { town: NearbyTown }) {
  const { formatDistance } = useLocale();
  const { minX, minY, maxX, maxY } = town.box;
  return (
    <View
      className="absolute items-center justify-center px-1"
      style={{ left: minX, top: minY, width: maxX - minX, height: maxY - minY }}
    >
      <View className="max-w-full flex-row items-center gap-1 rounded-full border border-separator bg-surface/90 px-2 py-1">
        <View style={{ transform: [{ rotate: `${town.bearing}rad` }] }}>
          <Icon
            icon={Navigation}
            size={10}
            color="foreground-tertiary"
            fill="foreground-tertiary"
          />
        </View>
        <Text
          size="extra-small"
          weight="semibold"
          color="foreground-secondary"
          allowFontScaling={false}
          numberOfLines={1}
          className="shrink"
        >
          {town.name}
        </Text>
        <Text
          size="extra-small"
          color="foreground-tertiary"
          allowFontScaling={false}
          className="shrink-0"
        >
          {formatDistance(town.distanceKm * 1000)}
        </Text>
      </View>
    </View>
  );
}

interface LabelLayerProps extends MapView {
  idleCamera: Camera;
  top: number;
  bottom: number;
  markers: readonly Coordinates[];
}

export const LabelLayer = memo(function LabelLayer({
  camera,
  size,
  idleCamera,
  top,
  bottom,
  markers,
}: LabelLayerProps) {
  const regionIndex = useRegionIndex();
  const { language } = useLocale();
  const view = { regionIndex, camera: idleCamera, size, language };
  const obstacles = [
    ...listCoveredBoxes(size, top, bottom),
    ...markers.map((marker) => getMarkerBox(view, marker)),
  ];
  const labels = layOutLabels(view, obstacles, markers);
  const towns = layOutNearbyTowns(
    view,
    { top, bottom },
    [...obstacles, ...labels.map(({ box }) => box)],
    MIN_NAME_COUNT - labels.length
  );
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 web:select-none"
    >
      {labels.map(({ id, kind, text, x, y }) => (
        <PlaceLabel key={id} {...{ camera, size, kind, text, x, y }} />
      ))}
      {towns.map((town) => (
        <TownPointer key={town.id} town={town} />
      ))}
    </View>
  );
});
