import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/entities/photo';
import { Icon, Text, Touchable } from '@/shared/ui';

interface ResultRowProps {
  /** An assetId, or the icon of a result without a photo. */
  image: string | LucideIcon;
  title: ReactNode;
  titleWeight?: 'regular' | 'semibold';
  subtitle: ReactNode;
  onPress(): void;
}

export function ResultRow({
  image,
  title,
  titleWeight = 'semibold',
  subtitle,
  onPress,
}: ResultRowProps) {
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-3 px-3 py-2.5"
    >
      <View className="h-12 w-12 items-center justify-center overflow-hidden rounded-control bg-fill-strong">
        {typeof image === 'string' ? (
          <PhotoImage assetId={image} size="thumbnail" recyclingKey={image} />
        ) : (
          <Icon icon={image} color="accent" />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text size="subheading" weight={titleWeight} numberOfLines={2}>
          {title}
        </Text>
        <Text size="footnote" color="foreground-tertiary">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}
