import Map from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/shared/navigation';
import { Button, ListRow, ListSection, ModalSheet } from '@/shared/ui';

export const PLACE_TYPE_ICONS = { point: MapPin, region: Map };

/** Asks for the type of the new place, then opens the editor. */
export function AddSkipPlaceButton({
  variant,
}: {
  variant: 'filled' | 'outlined';
}) {
  const { t } = useTranslation('places');
  const navigation = useStackNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        icon={Plus}
        label={t('add')}
        variant={variant}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('add')}
        subtitle={t('addHint')}
      >
        <ListSection>
          {(['point', 'region'] as const).map((type) => (
            <ListRow
              key={type}
              icon={PLACE_TYPE_ICONS[type]}
              label={t(`types.${type}`)}
              description={t(`typeHints.${type}`)}
              onPress={() => {
                setIsSheetOpen(false);
                navigation.navigate('SkipPlaceEditor', { type });
              }}
            />
          ))}
        </ListSection>
      </ModalSheet>
    </>
  );
}
