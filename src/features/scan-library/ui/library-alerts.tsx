import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/shared/dependencies';
import { InlineAlert } from '@/shared/ui';

import { useScanStore } from '../model/scan-context';

/** The limited access banner and the scan error, each only while it applies. */
export function LibraryAlerts() {
  const { t } = useTranslation(['library', 'common']);
  const { photoLibrary } = useAdapters();
  const isLimited = useScanStore((state) => state.access === 'limited');
  const error = useScanStore((state) => state.error);
  const refreshLibrary = useScanStore((state) => state.refreshLibrary);
  return (
    <>
      {isLimited && (
        <InlineAlert
          icon={Images}
          message={t('limitedAccess')}
          actions={[
            {
              label: t('changeSelection'),
              onPress: () => photoLibrary.presentSelectionPicker(),
            },
          ]}
        />
      )}
      {error && (
        <InlineAlert
          icon={TriangleAlert}
          message={t(`errors.${error}`)}
          actions={[{ label: t('common:retry'), onPress: refreshLibrary }]}
        />
      )}
    </>
  );
}
