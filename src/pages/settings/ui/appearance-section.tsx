import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreferenceStore, type Preferences } from '@/entities/preference';
import { THEME_COLORS, type ThemeColor } from '@/shared/config';
import {
  Icon,
  ListRow,
  ListSection,
  SegmentedControl,
  Touchable,
  useSaveErrorHandler,
} from '@/shared/ui';

const THEME_COLOR_NAMES = Object.keys(THEME_COLORS) as ThemeColor[];
const LANGUAGE_SETTINGS = ['system', 'en', 'ja'] as const;

export function AppearanceSection() {
  const { t } = useTranslation('settings');
  const { preferences, updatePreferences } = usePreferenceStore(
    (state) => state
  );
  const handleSaveError = useSaveErrorHandler();
  const savePreferences = (changes: Partial<Preferences>) =>
    updatePreferences(changes).catch(handleSaveError);

  return (
    <ListSection title={t('appearance')}>
      <View>
        <ListRow
          icon={Palette}
          label={t('themeColor')}
          value={t(`themeColors.${preferences.themeColor}`)}
        />
        <View
          role="radiogroup"
          aria-label={t('themeColor')}
          className="-mt-1 flex-row justify-between px-2.5 pb-3"
        >
          {THEME_COLOR_NAMES.map((themeColor) => (
            <Touchable
              key={themeColor}
              role="radio"
              aria-label={t(`themeColors.${themeColor}`)}
              aria-checked={themeColor === preferences.themeColor}
              onPress={() => savePreferences({ themeColor })}
              className="p-1"
            >
              <View
                className="h-9 w-9 items-center justify-center rounded-full"
                style={{ backgroundColor: THEME_COLORS[themeColor].swatch }}
              >
                {themeColor === preferences.themeColor && (
                  <Icon
                    icon={Check}
                    size={18}
                    color="surface"
                    strokeWidth={3}
                  />
                )}
              </View>
            </Touchable>
          ))}
        </View>
      </View>
      <View>
        <ListRow icon={Languages} label={t('language')} />
        <View className="-mt-1 px-4 pb-4">
          <SegmentedControl
            accessibilityLabel={t('language')}
            options={LANGUAGE_SETTINGS.map((value) => ({
              value,
              label: t(`languages.${value}`),
            }))}
            value={preferences.language}
            onChange={(language) => savePreferences({ language })}
          />
        </View>
      </View>
    </ListSection>
  );
}
