import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Home } from '@/entities/preference';
import { AreaPicker, usePlaceLabels } from '@/entities/region';
import { Icon, Text } from '@/shared/ui';

export function HomePicker({
  home: { homeCountry, homeRegion },
  onChange,
}: {
  home: Home;
  onChange(home: Home): void;
}) {
  const { t } = useTranslation('places');
  const { getAreaName } = usePlaceLabels();
  const codes = [...new Set([homeRegion, homeCountry])].filter(
    (code) => code !== null
  );

  return (
    <View className="flex-1 gap-3 px-4">
      <View
        accessible
        aria-live="polite"
        className="flex-row items-center gap-3 rounded-container border border-accent bg-surface p-3"
      >
        <View className="h-10 w-10 items-center justify-center rounded-full bg-accent-subtle">
          <Icon icon={House} size={20} color="accent-strong" />
        </View>
        <Text size="heading" weight="bold" className="flex-1">
          {codes.map(getAreaName).join(' · ') || t('chooseCountry')}
        </Text>
      </View>
      <AreaPicker
        selectedCode={homeRegion ?? homeCountry}
        onSelect={(code) =>
          onChange({
            homeCountry: code.slice(0, 2),
            homeRegion: code.length > 2 ? code : null,
          })
        }
      />
    </View>
  );
}
