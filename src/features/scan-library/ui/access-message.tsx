import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/shared/dependencies';
import { StatusMessage } from '@/shared/ui';

import { useScanStore } from '../model/scan-context';

/** Replaces a screen's content while the photos cannot be read. */
export function AccessMessage() {
  const { t } = useTranslation('library');
  const { device } = useAdapters();
  const isDenied = useScanStore((state) => state.access === 'denied');
  const requestAccess = useScanStore((state) => state.requestAccess);
  return (
    <StatusMessage
      icon={ImageOff}
      title={t('accessTitle')}
      description={t('accessDescription')}
      action={
        isDenied
          ? {
              label: t('openSettings'),
              onPress: () => device.openSystemSettings(),
            }
          : { label: t('allowAccess'), onPress: requestAccess }
      }
    />
  );
}
