import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Text, useFontScale } from '@/shared/ui';

import { LabeledInput } from './form-input';

/** Fits a whole date at font scale 1. */
const MIN_FIELD_WIDTH = 124;
/** Only iOS has the second type. Android's numeric keypad includes the hyphen. */
const KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export function DateFields() {
  const { t } = useTranslation('places');
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {(['validFrom', 'validTo'] as const).map((name) => (
          <View key={name} className="grow" style={{ flexBasis }}>
            <LabeledInput
              name={name}
              label={t(name)}
              placeholder={t('dateFormat')}
              keyboardType={KEYBOARD_TYPE}
              autoCorrect={false}
            />
          </View>
        ))}
      </View>
      <Text size="small" color="foreground-tertiary">
        {t('datesHint')}
      </Text>
    </>
  );
}
