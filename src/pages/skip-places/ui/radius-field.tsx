import Slider from '@react-native-community/slider';
import sortedIndex from 'lodash/sortedIndex';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_RADIUS_M } from '@/entities/skip-place';
import { COLORS } from '@/shared/config';
import { useLocale } from '@/shared/i18n';
import { Text, useFontScale } from '@/shared/ui';

import { parseRadiusM, type PlaceFormValues } from '../model/place-form';
import { FieldError } from './field-error';
import { FormInput } from './form-input';

/** In kilometers or miles. */
const SLIDER_STEPS = [
  0.1, 0.15, 0.2, 0.3, 0.4, 0.5, 0.6, 0.8, 1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8,
  10, 12, 15, 20, 25, 30, 40, 50, 60, 80, 100,
];

const INPUT_PADDING = 28;
/** Six characters at font scale 1. */
const INPUT_TEXT_WIDTH = 60;

export function RadiusField({ onEditEnd }: { onEditEnd(): void }) {
  const { t } = useTranslation('places');
  const { distanceUnit } = useLocale();
  const { value, onChange } = useController<PlaceFormValues, 'radiusM'>({
    name: 'radiusM',
  }).field;
  const stepsM = SLIDER_STEPS.map((step) =>
    Math.round(step * distanceUnit.meters)
  ).filter((stepM) => stepM <= MAX_RADIUS_M);
  const maxStepIndex = stepsM.length - 1;
  const stepIndex = Math.min(
    sortedIndex(stepsM, parseRadiusM(value, distanceUnit.meters) || 0),
    maxStepIndex
  );
  const valueText = `${value} ${distanceUnit.symbol}`;
  const inputWidth = INPUT_PADDING + INPUT_TEXT_WIDTH * useFontScale();

  return (
    <View className="gap-1.5">
      <Text aria-hidden size="footnote" weight="semibold">
        {t('radius')}
      </Text>
      <View className="flex-row items-center gap-2">
        <Slider
          // The native slider ignores `aria-*` props, and the browser's ignores `accessibilityValue`.
          accessibilityLabel={t('radius')}
          accessibilityValue={{ text: valueText }}
          aria-valuenow={stepIndex}
          aria-valuetext={valueText}
          value={stepIndex}
          maximumValue={maxStepIndex}
          step={1}
          tapToSeek
          onValueChange={(index) =>
            index !== stepIndex && onChange(String(SLIDER_STEPS[index]))
          }
          onSlidingComplete={() => onEditEnd()}
          minimumTrackTintColor={COLORS.accent}
          maximumTrackTintColor={COLORS['separator-strong']}
          thumbTintColor={COLORS.accent}
          style={{ flex: 1, height: 44, marginRight: 4 }}
        />
        <FormInput
          name="radiusM"
          label={t('radiusInUnit', { unit: distanceUnit.symbol })}
          inputMode="decimal"
          onSubmitEditing={() => onEditEnd()}
          className="text-right"
          style={{ width: inputWidth }}
        />
        <Text aria-hidden color="foreground-tertiary">
          {distanceUnit.symbol}
        </Text>
      </View>
      <FieldError name="radiusM" />
    </View>
  );
}
