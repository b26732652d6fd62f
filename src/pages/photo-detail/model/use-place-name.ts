import { useTranslation } from 'react-i18next';

import type { PhotoRef } from '@/entities/photo';
import { usePreferenceStore } from '@/entities/preference';
import { usePlaceLabels } from '@/entities/region';

/** The city, with its region in the home country and with its country abroad. */
export function usePlaceName({
  regionCode,
  cityId,
  isAirborne,
}: PhotoRef): string {
  const { t } = useTranslation(['photoDetail', 'common']);
  const { getAreaName, getCityName } = usePlaceLabels();
  const homeCountry = usePreferenceStore(
    (state) => state.preferences.homeCountry
  );
  if (regionCode === null) return t(isAirborne ? 'overSea' : 'common:openSea');

  const countryCode = regionCode.slice(0, 2);
  const area = getAreaName(
    countryCode === homeCountry ? regionCode : countryCode
  );
  if (isAirborne) return t('overArea', { area });
  const city = getCityName(cityId);
  return city === null || city === area ? area : t('place', { city, area });
}
