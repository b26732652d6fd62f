import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/shared/i18n';
import { Icon, Text, Touchable } from '@/shared/ui';

import { useCalendar } from '../model/calendar-context';
import { MAX_GRID_FONT_SCALE } from '../model/month-metrics';
import { getMonthDate, type YearMonth } from '../model/year-month';

interface MonthTitleProps {
  month: YearMonth;
  size: 'title' | 'subheading';
}

/** Opens the month picker. */
export function MonthTitle({ month, size }: MonthTitleProps) {
  const { t } = useTranslation('calendar');
  const { openPicker } = useCalendar();
  const title = useLocale().formatDate(getMonthDate(month), 'monthYear');
  return (
    <Touchable
      aria-label={t('titleLabel', { month: title })}
      onPress={() => openPicker(month)}
      className="h-11 max-w-full flex-row items-center gap-1 self-start"
    >
      <Text
        role="heading"
        size={size}
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        className="shrink"
      >
        {title}
      </Text>
      <Icon icon={ChevronDown} size={18} strokeWidth={2.2} />
    </Touchable>
  );
}
