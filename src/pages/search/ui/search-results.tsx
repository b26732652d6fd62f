import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findBestMatches, toSearchKey } from '@/shared/lib/text';
import { StatusMessage } from '@/shared/ui';

import { searchNotes, type NoteEntry } from '../model/note-search';
import type { PlaceEntry } from '../model/place-search';
import { useSearchHistory } from '../model/use-search-history';
import { NoteResult } from './note-result';
import { PlaceResult } from './place-result';
import { ResultGroup } from './result-group';

interface SearchResultsProps {
  query: string;
  placeEntries: readonly PlaceEntry[];
  dayEntries: readonly NoteEntry[];
  photoEntries: readonly NoteEntry[];
}

/** Rows are keyed by index, so that a keystroke updates their views instead of replacing them. */
export const SearchResults = memo(function SearchResults({
  query,
  placeEntries,
  dayEntries,
  photoEntries,
}: SearchResultsProps) {
  const { t } = useTranslation('search');
  const { saveQuery } = useSearchHistory();
  const queryKey = toSearchKey(query);
  const places = findBestMatches(placeEntries, queryKey);
  const dayNotes = searchNotes(dayEntries, queryKey);
  const photoNotes = searchNotes(photoEntries, queryKey);
  const rowProps = {
    queryKey,
    onOpen() {
      Keyboard.dismiss();
      void saveQuery(query);
    },
  };

  if (places.length + dayNotes.length + photoNotes.length === 0) {
    return (
      <StatusMessage
        icon={SearchX}
        title={t('noResults', { query: query.trim() })}
        description={t('noResultsHint')}
      />
    );
  }
  return (
    <>
      <ResultGroup
        title={t('places')}
        queryKey={queryKey}
        items={places}
        renderItem={(entry, index) => (
          <PlaceResult key={index} entry={entry} {...rowProps} />
        )}
      />
      <ResultGroup
        title={t('dayNotes')}
        queryKey={queryKey}
        items={dayNotes}
        renderItem={(entry, index) => (
          <NoteResult key={index} entry={entry} {...rowProps} />
        )}
      />
      <ResultGroup
        title={t('photoNotes')}
        queryKey={queryKey}
        items={photoNotes}
        renderItem={(entry, index) => (
          <NoteResult key={index} entry={entry} isPhotoNote {...rowProps} />
        )}
      />
    </>
  );
});
