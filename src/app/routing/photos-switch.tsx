import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { usePreferenceStore } from '@/entities/preference';
import { useSaveErrorHandler } from '@/shared/ui';

import { TabBarCell } from './tab-bar-cell';

const THUMB_TRAVEL = 15;

/** Drawn here because the system switch is larger than a tab bar cell. */
export function PhotosSwitch() {
  const { t } = useTranslation();
  const isOn = usePreferenceStore((state) => state.preferences.photosSwitch);
  const updatePreferences = usePreferenceStore(
    (state) => state.updatePreferences
  );
  const handleSaveError = useSaveErrorHandler();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) },
    ],
  }));

  return (
    <TabBarCell
      role="switch"
      aria-checked={isOn}
      label={t('tabs.photos')}
      onPress={() =>
        updatePreferences({ photosSwitch: !isOn }).catch(handleSaveError)
      }
    >
      <View
        className={`my-px w-[37px] items-start rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-foreground-tertiary/70'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[18px] w-[18px] rounded-full bg-surface" />
        </Animated.View>
      </View>
    </TabBarCell>
  );
}
