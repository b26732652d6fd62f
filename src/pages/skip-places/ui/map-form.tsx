import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RADII, SHADOWS } from '@/shared/config';
import { Button, ScreenFooter } from '@/shared/ui';

import { useFocusedInput } from '../model/use-focused-input';
import { DateFields } from './date-fields';
import { LabeledInput } from './form-input';

/** The height by which the sheet overlaps the map above it. */
export const SHEET_OVERLAP = RADII.modal;

interface MapFormProps {
  map: ReactNode;
  /** Absolutely positioned, over both the map and the sheet. */
  overlay?: ReactNode;
  /** Fields above those that both place types have. */
  children: ReactNode;
  onSubmit(): void;
}

/** A map above a sheet of fields. While the keyboard edits a field, the sheet may take the map's space. */
export function MapForm({ map, overlay, children, onSubmit }: MapFormProps) {
  const { t } = useTranslation(['places', 'common']);
  const { isSubmitting } = useFormState();
  const { hasFocus, scrollViewProps, contentProps } = useFocusedInput();
  const isTyping = useKeyboardState((state) => state.isVisible) && hasFocus;
  return (
    <View className="flex-1">
      <View className={`flex-1 ${isTyping ? 'min-h-6' : 'min-h-[45%]'}`}>
        {map}
      </View>
      <View
        className="shrink rounded-t-modal bg-surface pt-5"
        style={{ marginTop: -SHEET_OVERLAP, boxShadow: SHADOWS.floating }}
      >
        <ScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps}>
          <View className="gap-3 px-4" {...contentProps}>
            {children}
            <LabeledInput
              name="label"
              label={t('label')}
              placeholder={t('labelExample')}
            />
            <DateFields />
          </View>
        </ScrollView>
        <ScreenFooter>
          <Button
            label={t('common:save')}
            isBusy={isSubmitting}
            onPress={onSubmit}
          />
        </ScreenFooter>
      </View>
      {!isTyping && overlay}
    </View>
  );
}
