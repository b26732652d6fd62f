import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Text } from '@/shared/ui';

import { ViewerButton } from './viewer-button';

interface PageStepperProps {
  index: number;
  pageCount: number;
  onIndexChange(index: number): void;
}

/** The position in the sequence, and an alternative to swiping. */
export function PageStepper({
  index,
  pageCount: total,
  onIndexChange,
}: PageStepperProps) {
  const { t } = useTranslation('photoDetail');

  function selectIndex(nextIndex: number) {
    onIndexChange(nextIndex);
    AccessibilityInfo.announceForAccessibility(
      t('imageLabel', { position: nextIndex + 1, total })
    );
  }

  return (
    <>
      <ViewerButton
        aria-label={t('previous')}
        icon={ChevronLeft}
        disabled={index === 0}
        onPress={() => selectIndex(index - 1)}
      />
      <Text
        size="footnote"
        weight="medium"
        color="separator-strong"
        className="shrink text-center"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {t('counter', { position: index + 1, total })}
      </Text>
      <ViewerButton
        aria-label={t('next')}
        icon={ChevronRight}
        disabled={index === total - 1}
        onPress={() => selectIndex(index + 1)}
      />
    </>
  );
}
