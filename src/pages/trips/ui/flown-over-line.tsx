import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaceLabels } from '@/entities/region';
import { Icon, Text } from '@/shared/ui';

export function FlownOverLine({
  countryCodes,
}: {
  countryCodes: readonly string[];
}) {
  const { t } = useTranslation('trips');
  const { getAreaName } = usePlaceLabels();
  if (countryCodes.length === 0) return null;
  return (
    <View className="flex-row items-center justify-center gap-2 px-6 py-2">
      <Icon icon={Plane} size={16} color="foreground-tertiary" />
      <Text size="footnote" color="foreground-tertiary" className="shrink">
        {t('flownOver', {
          names: countryCodes.map(getAreaName).join(t('nameSeparator')),
        })}
      </Text>
    </View>
  );
}
