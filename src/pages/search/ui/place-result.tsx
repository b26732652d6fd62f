import { useTranslation } from 'react-i18next';

import { useLocale } from '@/shared/i18n';
import { useStackNavigation } from '@/shared/navigation';

import type { PlaceEntry } from '../model/place-search';
import { HighlightedText } from './highlighted-text';
import { ResultRow } from './result-row';

export function PlaceResult({
  entry,
  queryKey,
  onOpen,
}: {
  entry: PlaceEntry;
  queryKey: string;
  onOpen(): void;
}) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useStackNavigation();
  const name = entry.place.name[language];
  const matchedSpellings = entry.spellings.filter((_, index) =>
    entry.searchKeys[index].includes(queryKey)
  );
  const details = [
    ...entry.parents.map((parent) => parent.name[language]),
    t('photoCount', { count: entry.photoCount }),
  ];

  return (
    <ResultRow
      image={entry.coverAssetId}
      title={
        <HighlightedText
          text={
            matchedSpellings.includes(name)
              ? name
              : `${name} (${matchedSpellings[0]})`
          }
          queryKey={queryKey}
        />
      }
      subtitle={details.join(' · ')}
      onPress={() => {
        onOpen();
        navigation.navigate('PlaceVisits', entry.placeId);
      }}
    />
  );
}
