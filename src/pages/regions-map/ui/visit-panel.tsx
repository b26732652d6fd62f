import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHomeCountryCode } from '@/entities/preference';
import { useRegionIndex } from '@/entities/region';
import {
  AccessMessage,
  canReadPhotos,
  LibraryAlerts,
  ScanProgressBar,
  useScanStore,
} from '@/features/scan-library';
import { ProgressBar, Text } from '@/shared/ui';

import type { VisitedCountry } from '../model/visit-summary';
import {
  CountryShortcuts,
  type CountryShortcutsProps,
} from './country-shortcuts';

function VisitCounts({ countries }: { countries: readonly VisitedCountry[] }) {
  const { t } = useTranslation('regionsMap');
  const regionIndex = useRegionIndex();
  const homeCountry = regionIndex.getCountry(useHomeCountryCode() ?? '');
  const totalCount = homeCountry
    ? regionIndex.listRegions(homeCountry.code).length
    : 0;
  const visitedCount =
    countries.find(({ isHome }) => isHome)?.regionCodes.length ?? 0;
  const abroadCount = countries.filter(({ isHome }) => !isHome).length;
  const abroadText = t('abroadCount', { count: abroadCount });
  // A country without subdivisions has no progress to show.
  const progressText =
    homeCountry && totalCount > 1
      ? t(`progress.${homeCountry.regionTerm}`, { visitedCount, totalCount })
      : null;

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text size="heading" weight="bold">
          {progressText ?? abroadText}
        </Text>
        {progressText !== null && abroadCount > 0 && (
          <Text size="footnote" color="foreground-tertiary">
            {abroadText}
          </Text>
        )}
      </View>
      {progressText !== null && (
        <ProgressBar
          fraction={visitedCount / totalCount}
          accessibilityLabel={progressText}
        />
      )}
    </View>
  );
}

export const VisitPanel = memo(function VisitPanel({
  countries,
  onSelect,
}: CountryShortcutsProps) {
  const { t } = useTranslation('regionsMap');
  const hasAccess = useScanStore((state) => canReadPhotos(state.access));
  const isScanned = useScanStore(
    (state) => state.isComplete && state.error === null
  );
  const hasVisits = countries.length > 0;
  return (
    <View className="gap-3">
      <View className="gap-3 px-4">
        <LibraryAlerts />
        <ScanProgressBar />
        {!hasAccess && <AccessMessage />}
        {hasVisits && <VisitCounts countries={countries} />}
        {isScanned && !hasVisits && (
          <View className="gap-1 pb-2">
            <Text role="heading" size="heading" weight="bold">
              {t('empty.title')}
            </Text>
            <Text color="foreground-tertiary">{t('empty.description')}</Text>
          </View>
        )}
      </View>
      {hasVisits && (
        <CountryShortcuts countries={countries} onSelect={onSelect} />
      )}
    </View>
  );
});
