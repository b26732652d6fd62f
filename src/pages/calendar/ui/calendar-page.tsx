import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePreferenceStore } from '@/entities/preference';
import {
  AccessMessage,
  canReadPhotos,
  useScanStore,
} from '@/features/scan-library';
import {
  LoadingPlaceholder,
  Screen,
  ScreenHeader,
  useTabBarInset,
} from '@/shared/ui';

import { useCalendar, useTripsByMonth } from '../model/calendar-context';
import { CalendarProvider } from '../model/calendar-provider';
import { useMonthSelection } from '../model/use-month-selection';
import type { YearMonth } from '../model/year-month';
import { CalendarAlerts } from './calendar-alerts';
import { ModeToggle } from './mode-toggle';
import { MonthPager } from './month-pager';
import { MonthPicker } from './month-picker';
import { MonthScroller } from './month-scroller';

const PLACEHOLDER_HEIGHTS = [159, 400];

export function CalendarPage() {
  const hasAccess = useScanStore((state) => canReadPhotos(state.access));
  const [pickerMonth, setPickerMonth] = useState<YearMonth | null>(null);
  return (
    <Screen>
      <CalendarAlerts />
      {hasAccess ? (
        <CalendarProvider openPicker={setPickerMonth}>
          <MonthBrowser
            pickerMonth={pickerMonth}
            onPickerClose={() => setPickerMonth(null)}
          />
        </CalendarProvider>
      ) : (
        <StatusLayout>
          <AccessMessage />
        </StatusLayout>
      )}
    </Screen>
  );
}

function StatusLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  return (
    <>
      <ScreenHeader title={t('tabs.calendar')} />
      <ScrollView>
        <View className="px-4 pt-1" style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </>
  );
}

interface MonthBrowserProps {
  /** The month whose title opened the picker; null while the picker is closed. */
  pickerMonth: YearMonth | null;
  onPickerClose(): void;
}

function MonthBrowser({ pickerMonth, onPickerClose }: MonthBrowserProps) {
  const { today } = useCalendar();
  const tripsByMonth = useTripsByMonth();
  const { isLoading, month, months, selectMonth, jumpToMonth, jumpCount } =
    useMonthSelection();
  const mode = usePreferenceStore((state) => state.preferences.calendarMode);
  if (isLoading) {
    return (
      <StatusLayout>
        <LoadingPlaceholder blockHeights={PLACEHOLDER_HEIGHTS} />
      </StatusLayout>
    );
  }

  const MonthList = mode === 'paged' ? MonthPager : MonthScroller;
  return (
    <View className="flex-1">
      <ModeToggle mode={mode} />
      <MonthList
        key={jumpCount}
        months={months}
        month={month}
        onMonthChange={selectMonth}
      />
      <MonthPicker
        isOpen={pickerMonth !== null}
        onClose={onPickerClose}
        month={pickerMonth ?? month}
        months={months}
        today={today}
        tripsByMonth={tripsByMonth}
        onMonthChange={(nextMonth) => {
          jumpToMonth(nextMonth);
          onPickerClose();
        }}
      />
    </View>
  );
}
