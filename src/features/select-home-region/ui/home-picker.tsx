import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import type { Home } from '@/entities/preference';
import { AreaPicker, usePlaceLabels, useRegionIndex } from '@/entities/region';
import { Icon, Text } from '@/shared/ui';

export function HomePicker({
  home: { homeCountry, homeRegion },
  onChange,
  children,
}: {
  home: Home;
  onChange(home: Home): void;
  /** A heading above the selected home. */
  children?: ReactNode;
}) {
  const { t } = useTranslation('places');
  const { getAreaName } = usePlaceLabels();
  const regionIndex = useRegionIndex();
  const codes = [...new Set([homeRegion, homeCountry])].filter(
    (code) => code !== null
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {/* Shrinks when the keyboard or large text would leave no room for the list. */}
      <ScrollView tabIndex={0} alwaysBounceVertical={false} className="grow-0">
        {children}
        <View
          accessible
          aria-live="polite"
          className="mx-4 flex-row items-center gap-3 rounded-container border border-accent bg-surface p-3"
        >
          <View className="h-10 w-10 items-center justify-center rounded-full bg-accent-subtle">
            <Icon icon={House} size={20} color="accent-strong" />
          </View>
          <Text size="heading" weight="bold" className="flex-1">
            {codes.map(getAreaName).join(' · ') || t('chooseCountry')}
          </Text>
        </View>
      </ScrollView>
      <View className="min-h-56 flex-1 px-4 pt-3">
        <AreaPicker
          selectedCode={homeRegion ?? homeCountry}
          onSelect={(code) =>
            onChange({
              homeCountry: code.slice(0, 2),
              // A country without subdivisions is its own region.
              homeRegion: regionIndex.getRegion(code)?.code ?? null,
            })
          }
        />
      </View>
    </KeyboardAvoidingView>
  );
}
