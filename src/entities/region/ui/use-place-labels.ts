import { useMemo } from 'react';

import { REGION_COLORS } from '@/shared/config';
import { useLocale } from '@/shared/i18n';

import { useRegionIndex } from './region-index-context';

/** Names in the current language, and colors. An area `code` is a country code or a region code. */
export function usePlaceLabels() {
  const regionIndex = useRegionIndex();
  const { language } = useLocale();

  return useMemo(() => {
    const getArea = (code: string) =>
      regionIndex.getCountry(code) ?? regionIndex.getRegion(code);
    const getAreaName = (code: string) => getArea(code)?.name[language] ?? code;
    const getCityName = (cityId: number | null) =>
      cityId === null
        ? null
        : (regionIndex.getCity(cityId)?.name[language] ?? null);

    return {
      getAreaName,
      getCityName,
      getAreaColor: (code: string): string =>
        REGION_COLORS[getArea(code)?.colorIndex ?? 0],
      /** The city of a day trip near home; otherwise the region or country. */
      getTripName: (trip: { groupingKey: string; cityId: number | null }) =>
        getCityName(trip.cityId) ?? getAreaName(trip.groupingKey),
    };
  }, [regionIndex, language]);
}
