import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  getAreaFrame,
  usePlaceLabels,
  useRegionIndex,
} from '@/entities/region';
import { SCREEN_MARGIN } from '@/shared/config';
import { mergeBounds, type Bounds } from '@/shared/lib/geo';
import { Icon, Text, Touchable } from '@/shared/ui';

import type { VisitedCountry } from '../model/visit-summary';

function Shortcut({
  name,
  onPress,
  children,
}: {
  name: string;
  onPress(): void;
  children: ReactNode;
}) {
  const { t } = useTranslation('regionsMap');
  return (
    <Touchable
      aria-label={t('showPlace', { name })}
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      <View className="flex-row items-center gap-1.5 rounded-full border border-separator-strong px-3.5 py-2">
        {children}
        <Text size="footnote" weight="medium">
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

export interface CountryShortcutsProps {
  countries: readonly VisitedCountry[];
  onSelect(bounds: Bounds): void;
}

/** Moves the map to one visited country, or to all of them. */
export function CountryShortcuts({
  countries,
  onSelect,
}: CountryShortcutsProps) {
  const { t } = useTranslation('regionsMap');
  const regionIndex = useRegionIndex();
  const { getAreaColor, getAreaName } = usePlaceLabels();
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
      data={countries}
      initialNumToRender={4}
      keyExtractor={({ code }) => code}
      ListHeaderComponent={
        countries.length > 1 ? (
          <Shortcut
            name={t('everywhere')}
            onPress={() =>
              onSelect(mergeBounds(countries.map(({ bounds }) => bounds)))
            }
          >
            <Icon icon={Globe} size={16} />
          </Shortcut>
        ) : null
      }
      renderItem={({ item: { code, bounds, isHome } }) => (
        <Shortcut
          name={getAreaName(code)}
          onPress={() => onSelect(getAreaFrame(regionIndex, code, bounds))}
        >
          {isHome ? (
            <Icon icon={House} size={16} />
          ) : (
            <View
              className="h-2 w-2 rounded-full"
              style={{ backgroundColor: getAreaColor(code) }}
            />
          )}
        </Shortcut>
      )}
    />
  );
}
