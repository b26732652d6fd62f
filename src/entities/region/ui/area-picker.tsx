import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';

import { useLocale } from '@/shared/i18n';
import { toSearchKey } from '@/shared/lib/text';
import { Icon, ListRow, SearchField, Text } from '@/shared/ui';

import { createAreaOptions, type AreaOption } from '../model/area-options';
import { useRegionIndex } from './region-index-context';
import { usePlaceLabels } from './use-place-labels';

interface AreaPickerProps {
  /** A country code or a region code. */
  selectedCode: string | null;
  /** The area whose country is listed first, with its regions. Defaults to `selectedCode`. */
  expandedCode?: string | null;
  /** Shows a country with regions as a step toward them, not as a choice. */
  requiresRegion?: boolean;
  onSelect(code: string): void;
}

function Divider() {
  return <View className="ml-4 h-px bg-separator" />;
}

/** A searchable list of all countries, with the selected country and its regions first. Fills its parent, which must avoid the keyboard. */
export function AreaPicker({
  selectedCode,
  expandedCode = selectedCode,
  requiresRegion = false,
  onSelect,
}: AreaPickerProps) {
  const { t } = useTranslation('places');
  const { language } = useLocale();
  const { getAreaName } = usePlaceLabels();
  const regionIndex = useRegionIndex();
  const [query, setQuery] = useState('');
  const queryKey = toSearchKey(useDeferredValue(query));
  const countryCode = expandedCode?.slice(0, 2) ?? '';
  const { listOptions, searchOptions } = useMemo(
    () => createAreaOptions(regionIndex, language),
    [regionIndex, language]
  );
  const options = useMemo(
    () =>
      queryKey === '' ? listOptions(countryCode) : searchOptions(queryKey),
    [queryKey, countryCode, listOptions, searchOptions]
  );

  function selectArea(area: AreaOption) {
    Keyboard.dismiss();
    // Clearing the query reveals the regions of the selected country.
    if (!('countryCode' in area)) setQuery('');
    onSelect(area.code);
  }

  return (
    <View className="flex-1 gap-3">
      <SearchField
        placeholder={t('searchAreas')}
        value={query}
        onChangeText={setQuery}
      />
      <View className="shrink overflow-hidden rounded-container border border-separator bg-surface">
        <FlatList
          // A new list starts at its top.
          key={queryKey || countryCode}
          role="radiogroup"
          aria-label={t('areas')}
          data={options}
          extraData={selectedCode}
          keyExtractor={(area) => area.code}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text color="foreground-tertiary" className="p-4">
              {t('noAreas')}
            </Text>
          }
          renderItem={({ item: area }) => (
            <View
              className={'countryCode' in area && queryKey === '' ? 'pl-4' : ''}
            >
              <ListRow
                role="radio"
                label={area.name[language]}
                value={
                  'countryCode' in area && queryKey !== ''
                    ? getAreaName(area.countryCode)
                    : undefined
                }
                trailing={
                  requiresRegion && !regionIndex.getRegion(area.code) ? (
                    <Icon
                      icon={
                        area.code === countryCode ? ChevronDown : ChevronRight
                      }
                      color="foreground-tertiary"
                    />
                  ) : undefined
                }
                isChecked={area.code === selectedCode}
                onPress={() => selectArea(area)}
              />
            </View>
          )}
        />
      </View>
    </View>
  );
}
