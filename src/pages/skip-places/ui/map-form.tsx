import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADII, SHADOWS } from '@/shared/config';
import { Button, ScreenFooter, Text } from '@/shared/ui';

import { LabeledInput } from './form-input';

/** The height by which the sheet overlaps the map above it. */
export const SHEET_OVERLAP = RADII.modal;

/** The fields that both place types have, below those in `children`. */
export function FormSheet({
  children,
  onSubmit,
}: {
  children: ReactNode;
  onSubmit(): void;
}) {
  const { t } = useTranslation(['places', 'common']);
  const { isSubmitting } = useFormState();
  return (
    <View
      className="shrink rounded-t-modal bg-surface pt-5"
      style={{ marginTop: -SHEET_OVERLAP, boxShadow: SHADOWS.floating }}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4"
      >
        {children}
        <LabeledInput
          name="label"
          label={t('label')}
          placeholder={t('labelExample')}
        />
        <View className="flex-row gap-3">
          {(['validFrom', 'validTo'] as const).map((name) => (
            <View key={name} className="flex-1">
              <LabeledInput
                name={name}
                label={t(name)}
                placeholder={t('dateFormat')}
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
              />
            </View>
          ))}
        </View>
        <Text size="small" color="foreground-tertiary">
          {t('datesHint')}
        </Text>
      </ScrollView>
      <ScreenFooter>
        <Button
          label={t('common:save')}
          isBusy={isSubmitting}
          onPress={onSubmit}
        />
      </ScreenFooter>
    </View>
  );
}
