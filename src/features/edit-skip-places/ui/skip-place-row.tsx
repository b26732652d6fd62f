import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSkipPlaceStore, type SkipPlace } from '@/entities/skip-place';
import { useStackNavigation } from '@/shared/navigation';
import {
  IconButton,
  ListRow,
  showToast,
  useSaveErrorHandler,
} from '@/shared/ui';

import { useSkipPlaceText } from '../model/use-skip-place-text';
import { PLACE_TYPE_ICONS } from './add-skip-place-button';

export function SkipPlaceRow({ place }: { place: SkipPlace }) {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useStackNavigation();
  const deleteSkipPlace = useSkipPlaceStore((state) => state.deleteSkipPlace);
  const restoreSkipPlace = useSkipPlaceStore((state) => state.restoreSkipPlace);
  const handleSaveError = useSaveErrorHandler();
  const { label, description } = useSkipPlaceText().describePlace(place);

  function offerUndo() {
    showToast(t('deleted', { label }), {
      action: {
        label: t('common:undo'),
        onPress: () => restoreSkipPlace(place).catch(handleSaveError),
      },
    });
  }

  return (
    <View className="flex-row items-center pr-1.5">
      <View className="flex-1">
        <ListRow
          icon={PLACE_TYPE_ICONS[place.type]}
          label={label}
          description={description}
          trailing={null}
          onPress={() =>
            navigation.navigate('SkipPlaceEditor', {
              type: place.type,
              skipPlaceId: place.id,
            })
          }
        />
      </View>
      <IconButton
        icon={Trash}
        variant="plain"
        label={t('deletePlace', { label })}
        onPress={() =>
          deleteSkipPlace(place.id).then(offerUndo, handleSaveError)
        }
      />
    </View>
  );
}
