import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHomeCountryCode } from '@/entities/preference';
import { useRegionIndex } from '@/entities/region';
import type { countTrips } from '@/entities/trip';
import { useLocale } from '@/shared/i18n';
import { Text } from '@/shared/ui';

export function TripCountsCard({
  tripCount,
  regionCount,
  countryCount,
}: ReturnType<typeof countTrips>) {
  const { t } = useTranslation('trips');
  const { formatNumber } = useLocale();
  const homeCountry = useRegionIndex().getCountry(useHomeCountryCode() ?? '');
  const cells = [
    ['trip', tripCount],
    [homeCountry?.regionTerm ?? 'region', regionCount],
    ['country', countryCount],
  ] as const;

  return (
    <View className="flex-row rounded-container border border-separator bg-surface py-3">
      {cells.map(([term, count], index) => {
        const unit = t(`counts.${term}`, { count });
        return (
          <View
            key={term}
            accessible
            role="group"
            aria-label={t('countLabel', { count, unit })}
            className={`flex-1 items-center px-1 ${index > 0 ? 'border-l border-separator' : ''}`}
          >
            <Text
              size="title-large"
              weight="bold"
              color={count === 0 ? 'foreground-tertiary' : 'foreground'}
            >
              {formatNumber(count)}
            </Text>
            <Text
              size="small"
              color="foreground-tertiary"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {unit}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
