import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useLocale } from '@/shared/i18n';
import { ChoiceChip } from '@/shared/ui';

interface YearSelectorProps {
  years: readonly number[];
  selectedYear: number;
  onSelect(year: number): void;
}

export function YearSelector({
  years,
  selectedYear,
  onSelect,
}: YearSelectorProps) {
  const { t } = useTranslation('trips');
  const { formatDate } = useLocale();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
    >
      <View
        role="radiogroup"
        aria-label={t('year')}
        className="flex-row gap-2 px-4 pb-2"
      >
        {years.map((year) => (
          <ChoiceChip
            key={year}
            label={formatDate(`${String(year).padStart(4, '0')}-01-01`, 'year')}
            isSelected={year === selectedYear}
            onPress={() => onSelect(year)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
