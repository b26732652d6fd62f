import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import GalleryVertical from 'lucide-react-native/icons/gallery-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreferenceStore } from '@/entities/preference';
import { SHADOWS } from '@/shared/config';
import { IconButton, useSaveErrorHandler } from '@/shared/ui';

const TRANSITIONS = {
  paged: { calendarMode: 'vertical', icon: GalleryVertical },
  vertical: { calendarMode: 'paged', icon: GalleryHorizontal },
} as const;

/** Floats beside the month title, and shows the mode that it switches to. */
export const ModeToggle = memo(function ModeToggle({
  mode,
}: {
  mode: keyof typeof TRANSITIONS;
}) {
  const { t } = useTranslation('calendar');
  const updatePreferences = usePreferenceStore(
    (state) => state.updatePreferences
  );
  const handleSaveError = useSaveErrorHandler();
  const { calendarMode, icon } = TRANSITIONS[mode];
  return (
    <View
      className="absolute right-4 top-2 z-10 rounded-full"
      style={{ boxShadow: SHADOWS.raised }}
    >
      <IconButton
        icon={icon}
        label={t(`switchMode.${calendarMode}`)}
        onPress={() =>
          updatePreferences({ calendarMode }).catch(handleSaveError)
        }
      />
    </View>
  );
});
