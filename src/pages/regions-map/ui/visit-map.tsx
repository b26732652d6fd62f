import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { VisitedRegion } from '@/entities/photo';
import { useHomeCountryCode } from '@/entities/preference';
import {
  getAreaFrame,
  usePlaceLabels,
  useRegionIndex,
} from '@/entities/region';
import { RADII, SHADOWS } from '@/shared/config';
import { useAdapters } from '@/shared/dependencies';
import type { Bounds } from '@/shared/lib/geo';
import type { MapHandle, MapViewport } from '@/shared/ports';

import { listShadedAreas, listVisitedCountries } from '../model/visit-summary';
import { usePhotoMarkers } from './use-photo-markers';
import { VisitPanel } from './visit-panel';

const WORLD_BOUNDS = { west: -180, south: -55, east: 180, north: 72 };
/** The panel's rounded corners overlap the map. */
const MAP_INSETS = { top: 0, bottom: RADII.modal };

interface VisitMapProps {
  /** Undefined if the query failed. */
  regions: readonly VisitedRegion[] | undefined;
  showsPins: boolean;
}

export function VisitMap({ regions, showsPins }: VisitMapProps) {
  const { t } = useTranslation('regionsMap');
  const { InteractiveMap } = useAdapters().mapRenderer;
  const safeArea = useSafeAreaInsets();
  const regionIndex = useRegionIndex();
  const homeCountryCode = useHomeCountryCode();
  const { getAreaColor } = usePlaceLabels();
  const countries = useMemo(
    () => listVisitedCountries(regions ?? [], homeCountryCode),
    [regions, homeCountryCode]
  );
  const areas = useMemo(
    () => listShadedAreas(countries, getAreaColor),
    [countries, getAreaColor]
  );
  const [initialBounds] = useState(() => {
    const code = countries.at(0)?.code ?? homeCountryCode ?? '';
    const start = countries.at(0) ?? regionIndex.getOutline(code, 'low').at(0);
    return start ? getAreaFrame(regionIndex, code, start.bounds) : WORLD_BOUNDS;
  });

  const mapRef = useRef<MapHandle>(null);
  const fitBounds = useCallback(
    (bounds: Bounds) => mapRef.current?.fitBounds(bounds),
    []
  );
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const markers = usePhotoMarkers(showsPins ? viewport : null, fitBounds);

  return (
    <>
      <View
        className="flex-1 overflow-hidden rounded-t-modal"
        style={{ marginBottom: -MAP_INSETS.bottom }}
      >
        <InteractiveMap
          ref={mapRef}
          accessibilityLabel={t('mapLabel')}
          initialBounds={initialBounds}
          insets={MAP_INSETS}
          areas={areas}
          markers={markers}
          onViewportChange={setViewport}
        />
      </View>
      <View
        className="max-h-[55%] rounded-t-modal bg-surface pt-5"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={{
            paddingBottom: Math.max(safeArea.bottom, 12),
          }}
        >
          <VisitPanel countries={countries} onSelect={fitBounds} />
        </ScrollView>
      </View>
    </>
  );
}
