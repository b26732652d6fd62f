import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/shared/i18n';
import { Icon, Text, Touchable } from '@/shared/ui';

import { useCalendar } from '../model/calendar-context';
import { MAX_GRID_FONT_SCALE, TITLE_HEIGHT } from '../model/month-metrics';
import { getMonthDate, type YearMonth } from '../model/year-month';

/** The title opens the month picker. Its row leaves room for the mode toggle. */
export function MonthTitle({ month }: { month: YearMonth }) {
  const { t } = useTranslation('calendar');
  const { metrics, openPicker } = useCalendar();
  const title = useLocale().formatDate(getMonthDate(month), 'monthYear');
  return (
    <View
      className="z-10 pr-12 pt-2"
      style={{ width: metrics.contentWidth, height: TITLE_HEIGHT }}
    >
      <Touchable
        aria-label={t('titleLabel', { month: title })}
        onPress={() => openPicker(month)}
        className="h-11 max-w-full flex-row items-center gap-1 self-start"
      >
        <Text
          role="heading"
          size="title"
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
    </View>
  );
}
