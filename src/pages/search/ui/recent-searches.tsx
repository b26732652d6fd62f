import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListSection, Text, Touchable } from '@/shared/ui';

import { useSearchHistory } from '../model/use-search-history';

export function RecentSearches({
  onSelect,
}: {
  onSelect(query: string): void;
}) {
  const { t } = useTranslation('search');
  const { queries, saveQuery, removeQuery } = useSearchHistory();
  if (queries.length === 0) return null;

  return (
    <ListSection title={t('recentSearches')}>
      {queries.map((query) => (
        <View key={query} testID="recent-search" className="flex-row">
          <Touchable
            onPress={() => {
              onSelect(query);
              void saveQuery(query);
            }}
            className="min-h-12 flex-1 flex-row items-center gap-3 pl-4"
          >
            <Icon icon={Clock} size={18} color="foreground-tertiary" />
            <Text size="subheading" numberOfLines={1} className="flex-1">
              {query}
            </Text>
          </Touchable>
          <Touchable
            aria-label={t('removeSearch', { query })}
            onPress={() => removeQuery(query)}
            className="w-12 items-center justify-center"
          >
            <Icon icon={X} size={18} color="foreground-tertiary" />
          </Touchable>
        </View>
      ))}
    </ListSection>
  );
}
