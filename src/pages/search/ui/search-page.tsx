import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { toSearchKey } from '@/shared/lib/text';
import {
  LoadingPlaceholder,
  Screen,
  ScreenHeader,
  SearchField,
  useTabBarInset,
} from '@/shared/ui';

import { useSearchHistory } from '../model/use-search-history';
import { useNoteEntries, usePlaceEntries } from '../model/use-search-index';
import { SearchResults } from './search-results';
import { SearchStart } from './search-start';

export function SearchPage() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.search')} />
      <SearchForm />
    </Screen>
  );
}

/** Holds `query`, so that a keystroke synchronously renders only the field. */
function SearchForm() {
  const { t } = useTranslation('search');
  const [query, setQuery] = useState('');
  // Results render in an interruptible pass, after the field has shown the keystroke.
  const deferredQuery = useDeferredValue(query);
  const { saveQuery } = useSearchHistory();
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          placeholder={t('placeholder')}
          value={query}
          onChangeText={setQuery}
          onSubmit={() => saveQuery(query)}
        />
      </View>
      <SearchContent query={deferredQuery} onSelectQuery={setQuery} />
    </>
  );
}

const SearchContent = memo(function SearchContent({
  query,
  onSelectQuery,
}: {
  query: string;
  onSelectQuery(query: string): void;
}) {
  const placeEntries = usePlaceEntries();
  const noteEntries = useNoteEntries();
  const paddingBottom = useTabBarInset();

  function renderContent() {
    if (toSearchKey(query) === '')
      return <SearchStart onSelectQuery={onSelectQuery} />;
    if (!placeEntries || !noteEntries)
      return <LoadingPlaceholder blockHeights={[68, 68, 68]} />;
    return (
      <SearchResults
        query={query}
        placeEntries={placeEntries}
        {...noteEntries}
      />
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      automaticallyAdjustKeyboardInsets
    >
      <View className="gap-5 px-4 pt-3" style={{ paddingBottom }}>
        {renderContent()}
      </View>
    </ScrollView>
  );
});
