import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoImage, usePhotoQuery } from '@/entities/photo';
import { SHADOWS } from '@/shared/config';
import { getDistanceKm, type Bounds } from '@/shared/lib/geo';
import type { MapMarker, MapPin } from '@/shared/ports';

const GRID_COLUMN_COUNT = 6;
const MAX_MARKER_COUNT = 8;

/** The most photographed spots in view outside the circle. They help to find a place on a map without streets. */
export function usePhotoSpotMarkers(pin: MapPin) {
  const { t } = useTranslation('places');
  const [bounds, setBounds] = useState<Bounds>();
  const { data: cells = [] } = usePhotoQuery(
    ['photoSpots', bounds],
    async (repository) =>
      bounds
        ? repository.listPhotoCells(
            bounds,
            (bounds.east - bounds.west) / GRID_COLUMN_COUNT
          )
        : [],
    { gcTime: 0 }
  );

  const markers = cells
    .slice(0, MAX_MARKER_COUNT)
    .filter(
      ({ lat, lon }) =>
        getDistanceKm(lat, lon, pin.lat, pin.lon) * 1000 > pin.radiusM
    )
    .map(({ lat, lon, coverAssetId, photoCount }): MapMarker => ({
      id: coverAssetId,
      lat,
      lon,
      accessibilityLabel: t('movePinToPhotos', { count: photoCount }),
      onPress: () => pin.onMove({ lat, lon }),
      content: (
        <View
          className="m-1 rounded-full bg-surface p-0.5"
          style={{ boxShadow: SHADOWS.floating }}
        >
          <View className="h-8 w-8 overflow-hidden rounded-full bg-fill-strong">
            <PhotoImage assetId={coverAssetId} size="thumbnail" />
          </View>
        </View>
      ),
    }));

  return { markers, setBounds };
}
