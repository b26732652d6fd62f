import { View } from 'react-native';

import { Text } from '@/shared/ui';

export function StepTitle({ title, hint }: { title: string; hint: string }) {
  return (
    <View className="gap-2 px-5 pb-5 pt-1">
      <Text
        role="heading"
        size="title-large"
        weight="bold"
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      <Text size="subheading" color="foreground-tertiary">
        {hint}
      </Text>
    </View>
  );
}
