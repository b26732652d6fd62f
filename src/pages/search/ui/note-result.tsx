import ImageOff from 'lucide-react-native/icons/image-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/shared/i18n';
import { useStackNavigation } from '@/shared/navigation';

import type { NoteEntry } from '../model/note-search';
import { HighlightedText } from './highlighted-text';
import { ResultRow } from './result-row';

interface NoteResultProps {
  entry: NoteEntry;
  isPhotoNote?: boolean;
  queryKey: string;
  onOpen(): void;
}

export function NoteResult({
  entry: { note, assetId },
  isPhotoNote = false,
  queryKey,
  onOpen,
}: NoteResultProps) {
  const { t } = useTranslation('search');
  const { formatDate } = useLocale();
  const navigation = useStackNavigation();
  const isPhotoMissing = isPhotoNote && assetId === null;

  return (
    <ResultRow
      image={assetId ?? (isPhotoMissing ? ImageOff : PenLine)}
      title={<HighlightedText text={note.text} queryKey={queryKey} />}
      titleWeight="regular"
      subtitle={
        formatDate(note.localDate) +
        (isPhotoMissing ? ` · ${t('photoMissing')}` : '')
      }
      onPress={() => {
        onOpen();
        if (assetId === null)
          navigation.navigate('Day', { localDate: note.localDate });
        else
          navigation.navigate('PhotoDetail', {
            assetIds: [assetId],
            initialAssetId: assetId,
          });
      }}
    />
  );
}
