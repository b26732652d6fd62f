import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '@/shared/ui';

/** Keeps the header on one line. */
const MAX_FONT_SCALE = 1.3;

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
  onSkip?(): void;
}

export function StepHeader({
  stepIndex,
  stepCount,
  onBack,
  onSkip,
}: StepHeaderProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <View
      className={`min-h-14 flex-row items-center gap-1.5 pr-4 ${stepIndex > 0 ? 'pl-1.5' : 'pl-5'}`}
    >
      {stepIndex > 0 && (
        <IconButton
          icon={ArrowLeft}
          label={t('common:back')}
          variant="plain"
          onPress={onBack}
        />
      )}
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 rounded-full ${index === stepIndex ? 'w-5 bg-accent' : 'w-1.5 bg-foreground/20'}`}
        />
      ))}
      <Text
        size="footnote"
        color="foreground-tertiary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1 pl-1.5"
      >
        {t('stepCount', { stepNumber: stepIndex + 1, stepCount })}
      </Text>
      {onSkip && (
        <Touchable
          onPress={() => onSkip()}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <Text
            color="foreground-secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="underline"
          >
            {t('skip')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
