import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

/** The header does not scroll, so larger text would leave no room for the content. */
const MAX_HEADER_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Omitted on tab screens, which get a larger title. */
  onBack?(): void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-[60px] flex-row items-center gap-1 py-2 pr-4 ${onBack ? 'pl-1.5' : 'pl-4'}`}
    >
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('back')}
          variant="plain"
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          size={onBack ? 'title-small' : 'title'}
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            size="footnote"
            color="foreground-tertiary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}
