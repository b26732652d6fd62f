import Map from 'lucide-react-native/icons/map';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHomeCountryCode } from '@/entities/preference';
import {
  AreaPicker,
  getAreaFrame,
  usePlaceLabels,
  useRegionIndex,
  type Region,
} from '@/entities/region';
import { SCREEN_MARGIN } from '@/shared/config';
import { useAdapters } from '@/shared/dependencies';
import { getPointBounds } from '@/shared/lib/geo';
import { ListRow, ListSection } from '@/shared/ui';

import type { PlaceFormValues } from '../model/place-form';
import { useLocationSetter } from '../model/use-location-setter';
import { MapForm, SHEET_OVERLAP } from './map-form';

const MAP_INSETS = { top: 0, bottom: SHEET_OVERLAP };

function RegionMap({ region: { code, center } }: { region: Region }) {
  const { t } = useTranslation('places');
  const { InteractiveMap } = useAdapters().mapRenderer;
  const { getAreaColor } = usePlaceLabels();
  const regionIndex = useRegionIndex();
  const areas = useMemo(
    () => [{ code, color: getAreaColor(code) }],
    [code, getAreaColor]
  );
  const [initialBounds] = useState(() =>
    getAreaFrame(regionIndex, code, getPointBounds(center))
  );
  return (
    <InteractiveMap
      accessibilityLabel={t('map')}
      initialBounds={initialBounds}
      insets={MAP_INSETS}
      areas={areas}
    />
  );
}

/** Shows the list of regions until one is selected, then its map and the form. */
export function RegionEditor({ onSubmit }: { onSubmit(): void }) {
  const { t } = useTranslation('places');
  const { getAreaName } = usePlaceLabels();
  const { setRegion } = useLocationSetter();
  const regionIndex = useRegionIndex();
  const homeCountryCode = useHomeCountryCode();
  const insets = useSafeAreaInsets();
  const region = regionIndex.getRegion(
    useWatch<PlaceFormValues, 'regionCode'>({ name: 'regionCode' })
  );
  const [pickerCode, setPickerCode] = useState<string | null>(null);

  function selectArea(code: string) {
    const isRegion = regionIndex.getRegion(code) !== null;
    if (isRegion) setRegion(code);
    setPickerCode(isRegion ? null : code);
  }

  if (region === null || pickerCode !== null) {
    return (
      <View
        className="flex-1 px-4"
        style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
      >
        <AreaPicker
          requiresRegion
          selectedCode={region?.code ?? null}
          expandedCode={pickerCode ?? homeCountryCode}
          onSelect={selectArea}
        />
      </View>
    );
  }
  return (
    <MapForm map={<RegionMap region={region} />} onSubmit={onSubmit}>
      <ListSection>
        <ListRow
          icon={Map}
          label={t('types.region')}
          value={getAreaName(region.code)}
          onPress={() => setPickerCode(region.code)}
        />
      </ListSection>
    </MapForm>
  );
}
