import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/entities/skip-place';
import { useAdapters } from '@/shared/dependencies';
import { useLocale } from '@/shared/i18n';
import { getPointBounds, growBounds } from '@/shared/lib/geo';
import type { MapHandle } from '@/shared/ports';

import { parseRadiusM, type PlaceFormValues } from '../model/place-form';
import { useLocationSetter } from '../model/use-location-setter';
import { CitySearch } from './city-search';
import { MapForm, SHEET_OVERLAP } from './map-form';
import { RadiusField } from './radius-field';
import { usePhotoSpotMarkers } from './use-photo-spot-markers';

const MAP_INSETS = { top: 60, bottom: SHEET_OVERLAP };
/** The width of the map, in radii. */
const VIEW_RADIUS_FACTOR = 4;

export function PointEditor({ onSubmit }: { onSubmit(): void }) {
  const { t } = useTranslation('places');
  const { InteractiveMap } = useAdapters().mapRenderer;
  const { distanceUnit } = useLocale();
  const { getValues } = useFormContext<PlaceFormValues>();
  const [lat, lon, radiusText] = useWatch<
    PlaceFormValues,
    ['lat', 'lon', 'radiusM']
  >({ name: ['lat', 'lon', 'radiusM'] });
  const { setPoint } = useLocationSetter();
  const mapRef = useRef<MapHandle>(null);

  const toValidRadiusM = (text: string) =>
    clamp(
      parseRadiusM(text, distanceUnit.meters) || 0,
      MIN_RADIUS_M,
      MAX_RADIUS_M
    );
  const getViewBounds = () =>
    growBounds(
      getPointBounds(getValues()),
      (VIEW_RADIUS_FACTOR * toValidRadiusM(getValues('radiusM'))) / 1000
    );
  const fitCircle = () => mapRef.current?.fitBounds(getViewBounds());
  const [initialBounds] = useState(getViewBounds);
  const pin = {
    lat,
    lon,
    radiusM: toValidRadiusM(radiusText),
    accessibilityLabel: t('pin'),
    onMove: setPoint,
  };
  const { markers, setBounds } = usePhotoSpotMarkers(pin);

  return (
    <MapForm
      map={
        <InteractiveMap
          ref={mapRef}
          accessibilityLabel={t('map')}
          initialBounds={initialBounds}
          insets={MAP_INSETS}
          pin={pin}
          markers={markers}
          onViewportChange={({ bounds }) => setBounds(bounds)}
        />
      }
      overlay={
        <CitySearch
          onSelect={(city) => {
            setPoint(city);
            fitCircle();
          }}
        />
      }
      onSubmit={onSubmit}
    >
      <RadiusField onEditEnd={fitCircle} />
    </MapForm>
  );
}
