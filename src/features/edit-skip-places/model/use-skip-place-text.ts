import { useTranslation } from 'react-i18next';

import { usePlaceLabels, useRegionIndex } from '@/entities/region';
import type { SkipPlaceFields } from '@/entities/skip-place';
import { useLocale } from '@/shared/i18n';
import type { Coordinates } from '@/shared/lib/geo';

export function useSkipPlaceText() {
  const { t } = useTranslation(['places', 'common']);
  const { formatDate, formatDateRange, formatDistance } = useLocale();
  const { getAreaName, getCityName } = usePlaceLabels();
  const regionIndex = useRegionIndex();

  function getPointName({ lat, lon }: Coordinates): string {
    const { cityId, regionCode } = regionIndex.locatePoint(lat, lon);
    return (
      getCityName(cityId) ??
      (regionCode === null ? t('common:openSea') : getAreaName(regionCode))
    );
  }

  function formatValidity({
    validFrom,
    validTo,
  }: SkipPlaceFields): string | null {
    if (validFrom && validTo) return formatDateRange(validFrom, validTo);
    if (validFrom) return t('since', { date: formatDate(validFrom) });
    return validTo && t('until', { date: formatDate(validTo) });
  }

  /** A place without a label is shown under the name of its location. */
  function describePlace(place: SkipPlaceFields): {
    label: string;
    description: string;
  } {
    const [locationName, extent] =
      place.type === 'point'
        ? [
            getPointName(place),
            t('radiusValue', { distance: formatDistance(place.radiusM) }),
          ]
        : [getAreaName(place.regionCode), t('wholeRegion')];
    const label = place.label || locationName;
    const location =
      label === locationName ? extent : `${locationName} · ${extent}`;
    const validity = formatValidity(place);
    return {
      label,
      description: validity ? `${location}\n${validity}` : location,
    };
  }

  return { describePlace, getPointName };
}
