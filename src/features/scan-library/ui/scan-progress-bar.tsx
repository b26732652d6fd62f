import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/shared/ui';

import { useScanStore } from '../model/scan-context';

/** The count and bar of a running scan; nothing otherwise. */
export function ScanProgressBar({ className = '' }: { className?: string }) {
  const { t } = useTranslation('library');
  const progress = useScanStore((state) => state.progress);
  if (!progress) return null;
  return (
    <View className={`gap-1.5 self-stretch ${className}`}>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text size="small" weight="semibold">
          {t('scanning')}
        </Text>
        {progress.totalCount > 0 && (
          <Text
            size="small"
            color="foreground-tertiary"
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {t('scanProgress', { ...progress })}
          </Text>
        )}
      </View>
      <ProgressBar
        accessibilityLabel={t('scanning')}
        fraction={progress.scannedCount / Math.max(progress.totalCount, 1)}
      />
    </View>
  );
}
