import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Luggage from 'lucide-react-native/icons/luggage';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS } from '@/shared/config';
import type { TabRoutes } from '@/shared/navigation';
import { Icon, TAB_BAR_HEIGHT, useTabBarBottom } from '@/shared/ui';

import { PhotosSwitch } from './photos-switch';
import { TabBarCell } from './tab-bar-cell';

const TABS = {
  Calendar: { icon: CalendarDays, labelKey: 'tabs.calendar' },
  Trips: { icon: Luggage, labelKey: 'tabs.trips' },
  Search: { icon: Search, labelKey: 'tabs.search' },
  Settings: { icon: Settings, labelKey: 'tabs.settings' },
} as const;

const styles = StyleSheet.create({
  blur: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.full,
    overflow: 'hidden',
  },
});

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottom = useTabBarBottom();
  return (
    <View
      className="absolute w-[94%] max-w-[344px] flex-row self-center rounded-full px-2"
      style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: SHADOWS.floating }}
    >
      <BlurView intensity={70} tint="light" style={styles.blur} />
      <View className="absolute inset-0 rounded-full border border-surface bg-surface/80" />
      <View role="tablist" className="flex-[4] flex-row">
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabRoutes];
          const isSelected = index === state.index;
          return (
            <TabBarCell
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              label={t(labelKey)}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                if (!isSelected) navigation.navigate(route.name);
              }}
            >
              <Icon
                icon={icon}
                size={24}
                color={isSelected ? 'accent-strong' : 'foreground-tertiary'}
                fill={isSelected ? 'accent-subtle' : undefined}
              />
            </TabBarCell>
          );
        })}
      </View>
      <PhotosSwitch />
    </View>
  );
}
