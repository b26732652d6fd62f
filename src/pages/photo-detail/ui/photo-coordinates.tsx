import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoRef } from '@/entities/photo';
import { useLocale } from '@/shared/i18n';
import { Text } from '@/shared/ui';

/** Five decimals resolve about one meter. */
function formatDegrees(degrees: number): string {
  return Math.abs(degrees).toFixed(5);
}

export function PhotoCoordinates({
  photo: { lat, lon, altitude },
}: {
  photo: PhotoRef;
}) {
  const { t } = useTranslation('photoDetail');
  const { formatAltitude } = useLocale();
  const fields = [
    [
      t('latitude'),
      t(lat < 0 ? 'south' : 'north', { degrees: formatDegrees(lat) }),
    ],
    [
      t('longitude'),
      t(lon < 0 ? 'west' : 'east', { degrees: formatDegrees(lon) }),
    ],
    [
      t('altitude'),
      altitude === null ? t('noAltitude') : formatAltitude(altitude),
    ],
  ];
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2 pb-1">
      {fields.map(([label, value]) => (
        <View key={label} accessible className="grow items-center gap-0.5">
          <Text size="small" color="separator-strong">
            {label}
          </Text>
          <Text selectable weight="semibold" color="surface">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
