import { createContext, useContext, useMemo } from 'react';

import { REGION_COLORS } from '@/shared/config';
import { useLocale } from '@/shared/i18n';

import type { RegionIndex } from '../model/types';
import { useRegionIndex } from './region-index-context';

/** Color indexes by area code that replace those of the map data. */
export const ColorOverrideContext = createContext<
  Partial<Record<string, number>>
>({});

function getArea(regionIndex: RegionIndex, code: string) {
  return regionIndex.getCountry(code) ?? regionIndex.getRegion(code);
}

export function getDefaultColorIndex(
  regionIndex: RegionIndex,
  code: string
): number {
  return getArea(regionIndex, code)?.colorIndex ?? 0;
}

/** Names in the current language, and colors. An area `code` is a country code or a region code. */
export function usePlaceLabels() {
  const regionIndex = useRegionIndex();
  const { language } = useLocale();
  const colorOverrides = useContext(ColorOverrideContext);

  return useMemo(() => {
    const getAreaName = (code: string) =>
      getArea(regionIndex, code)?.name[language] ?? code;
    const getCityName = (cityId: number | null) =>
      cityId === null
        ? null
        : (regionIndex.getCity(cityId)?.name[language] ?? null);

    return {
      getAreaName,
      getCityName,
      getAreaColor: (code: string): string =>
        REGION_COLORS[
          colorOverrides[code] ?? getDefaultColorIndex(regionIndex, code)
        ],
      /** The city of a day trip near home; otherwise the region or country. */
      getTripName: (trip: { groupingKey: string; cityId: number | null }) =>
        getCityName(trip.cityId) ?? getAreaName(trip.groupingKey),
    };
  }, [regionIndex, language, colorOverrides]);
}
