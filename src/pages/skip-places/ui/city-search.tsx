import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { usePlaceLabels, useRegionIndex, type City } from '@/entities/region';
import { useLocale } from '@/shared/i18n';
import { ListRow, ListSection, SearchField, Text } from '@/shared/ui';

const MAX_RESULT_COUNT = 8;

/** Floats over the top of its parent. */
export function CitySearch({ onSelect }: { onSelect(city: City): void }) {
  const { t } = useTranslation('places');
  const { language } = useLocale();
  const { getAreaName } = usePlaceLabels();
  const regionIndex = useRegionIndex();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const cities = useMemo(
    () =>
      deferredQuery === ''
        ? null
        : regionIndex.searchCities(deferredQuery, MAX_RESULT_COUNT),
    [regionIndex, deferredQuery]
  );

  return (
    <View className="absolute inset-x-3 top-3 max-h-[90%] gap-2">
      <SearchField
        placeholder={t('searchCity')}
        value={query}
        onChangeText={setQuery}
      />
      {cities && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="rounded-container"
        >
          <ListSection>
            {cities.length === 0 && (
              <Text color="foreground-tertiary" className="p-4">
                {t('noCities')}
              </Text>
            )}
            {cities.map((city) => (
              <ListRow
                key={city.id}
                label={city.name[language]}
                value={[...new Set([city.regionCode, city.countryCode])]
                  .map(getAreaName)
                  .join(' · ')}
                trailing={null}
                onPress={() => {
                  Keyboard.dismiss();
                  setQuery('');
                  onSelect(city);
                }}
              />
            ))}
          </ListSection>
        </ScrollView>
      )}
    </View>
  );
}
