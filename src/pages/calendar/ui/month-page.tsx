import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useLocale } from '@/shared/i18n';
import { Icon, Text, Touchable, useTabBarInset } from '@/shared/ui';

import {
  getMonthDate,
  getYear,
  type MonthSelectionProps,
} from '../model/year-month';
import { getInertProps } from './inert-props';
import { MonthView } from './month-view';

const LINKS = [
  { step: -1, labelKey: 'previousMonth', icon: ChevronLeft },
  { step: 1, labelKey: 'nextMonth', icon: ChevronRight },
] as const;

const INERT_DELAY_MS = 500;

/** A page that leaves becomes inert after it has slid out, because that restyles all of its views. */
function useIsInert(isVisible: boolean): boolean {
  const [isInert, setIsInert] = useState(!isVisible);
  if (isVisible && isInert) setIsInert(false);
  useEffect(() => {
    if (isVisible) return;
    const timeoutId = setTimeout(() => setIsInert(true), INERT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isVisible]);
  return isInert;
}

/** One page of the pager. It scrolls when the month is higher than the screen. */
export const MonthPage = memo(function MonthPage({
  isVisible,
  ...selection
}: MonthSelectionProps & { isVisible: boolean }) {
  const paddingBottom = useTabBarInset();
  const isInert = useIsInert(isVisible);
  return (
    <View
      className="flex-1 web:will-change-transform"
      {...getInertProps(isInert)}
    >
      <ScrollView
        className="web:touch-pan-y"
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
      >
        <MonthView month={selection.month} isVisible={isVisible} />
        <AdjacentMonthLinks {...selection} />
      </ScrollView>
    </View>
  );
});

const AdjacentMonthLinks = memo(function AdjacentMonthLinks({
  month,
  months,
  onMonthChange,
}: MonthSelectionProps) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useLocale();
  return (
    <View className="mt-auto flex-row px-2">
      {LINKS.map(({ step, labelKey, icon }) => {
        const targetMonth = months[months.indexOf(month) + step];
        if (targetMonth === undefined) return null;
        const name = formatDate(
          getMonthDate(targetMonth),
          getYear(targetMonth) === getYear(month) ? 'monthName' : 'monthYear'
        );
        return (
          <Touchable
            key={labelKey}
            aria-label={t(labelKey, { month: name })}
            onPress={() => onMonthChange(targetMonth)}
            className={`min-h-11 max-w-[50%] items-center gap-1 px-2 ${step < 0 ? 'flex-row' : 'ml-auto flex-row-reverse'}`}
          >
            <Icon icon={icon} size={18} color="foreground-tertiary" />
            <Text
              size="footnote"
              weight="medium"
              color="foreground-tertiary"
              className="shrink"
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});
