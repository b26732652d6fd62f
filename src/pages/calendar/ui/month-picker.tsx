import times from 'lodash/times';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { usePlaceLabels } from '@/entities/region';
import type { Trip } from '@/entities/trip';
import { useLocale } from '@/shared/i18n';
import type { LocalDate } from '@/shared/lib/date';
import { Button, ModalSheet, Text, Touchable } from '@/shared/ui';

import type { TripsByMonth } from '../model/band-layout';
import {
  getMonthDate,
  getYear,
  MONTHS_PER_YEAR,
  toYearMonth,
  type MonthSelectionProps,
  type YearMonth,
} from '../model/year-month';

const MAX_DOT_COUNT = 5;
/** The width of a year at the default text size, with its share of the sheet's padding. */
const MIN_YEAR_WIDTH = 62;

interface PickerContentProps extends MonthSelectionProps {
  today: LocalDate;
  tripsByMonth: TripsByMonth;
}

/** Shows every year at once, so that any month takes one tap on a year and one on a month. */
export function MonthPicker({
  isOpen,
  onClose,
  ...props
}: PickerContentProps & { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation('calendar');
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={t('chooseMonth')}>
      <PickerContent {...props} />
    </ModalSheet>
  );
}

function PickerContent({
  month: selectedMonth,
  months,
  today,
  tripsByMonth,
  onMonthChange,
}: PickerContentProps) {
  const { t } = useTranslation('calendar');
  const [year, setYear] = useState(getYear(selectedMonth));
  return (
    <>
      <YearGrid
        years={uniq(months.map(getYear)).reverse()}
        selectedYear={year}
        onYearChange={setYear}
      />
      <View className="-m-1 flex-row flex-wrap">
        {times(MONTHS_PER_YEAR, (index) => {
          const month = year * MONTHS_PER_YEAR + index;
          return (
            <MonthOption
              key={index}
              month={month}
              trips={tripsByMonth.get(month) ?? []}
              isSelected={month === selectedMonth}
              isDisabled={!months.includes(month)}
              onPress={() => onMonthChange(month)}
            />
          );
        })}
      </View>
      <Button
        variant="outlined"
        label={t('currentMonth')}
        onPress={() => onMonthChange(toYearMonth(today))}
      />
    </>
  );
}

interface YearGridProps {
  years: readonly number[];
  selectedYear: number;
  onYearChange(year: number): void;
}

function YearGrid({ years, selectedYear, onYearChange }: YearGridProps) {
  const { t } = useTranslation('calendar');
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    Math.floor(width / (MIN_YEAR_WIDTH * Math.min(fontScale, 2))),
    Math.max(years.length, 4)
  );
  return (
    <View
      role="radiogroup"
      aria-label={t('year')}
      className="flex-row flex-wrap"
    >
      {years.map((year) => {
        const isSelected = year === selectedYear;
        return (
          <Touchable
            key={year}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onYearChange(year)}
            className="min-h-11 justify-center"
            style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
          >
            <View
              className={`items-center rounded-full py-2 ${isSelected ? 'bg-accent-strong' : 'bg-surface'}`}
            >
              <Text
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'surface' : 'foreground'}
              >
                {year}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

interface MonthOptionProps {
  month: YearMonth;
  trips: readonly Trip[];
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** A dot in each destination's color marks a month with trips. */
function MonthOption({
  month,
  trips,
  isSelected,
  isDisabled,
  onPress,
}: MonthOptionProps) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useLocale();
  const { getAreaColor } = usePlaceLabels();
  const groundTrips = trips.filter((trip) => !trip.isFlownOver);
  const areaCodes = uniq(groundTrips.map((trip) => trip.groupingKey));
  const firstDate = getMonthDate(month);
  const tripCount = t('tripCount', { count: groundTrips.length });
  return (
    <Touchable
      aria-label={`${formatDate(firstDate, 'monthYear')}, ${tripCount}`}
      disabled={isDisabled}
      onPress={onPress}
      className="w-1/4 p-1"
    >
      <View
        className={`min-h-[52px] items-center justify-center gap-1 rounded-control border-[1.5px] pt-1.5 ${isSelected ? 'border-accent-strong' : 'border-fill'} ${isDisabled || isSelected ? 'bg-surface' : 'bg-fill'}`}
      >
        <Text
          size="subheading"
          weight={areaCodes.length > 0 ? 'bold' : 'regular'}
          color={isDisabled ? 'separator-strong' : 'foreground'}
        >
          {formatDate(firstDate, 'month')}
        </Text>
        <View className="h-1.5 flex-row gap-[3px]">
          {areaCodes.slice(0, MAX_DOT_COUNT).map((code) => (
            <View
              key={code}
              className="h-1.5 w-1.5 rounded-full"
              style={{ backgroundColor: getAreaColor(code) }}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}
