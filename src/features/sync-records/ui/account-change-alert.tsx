import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { InlineAlert, useSaveErrorHandler } from '@/shared/ui';

import { useSyncStatusStore } from '../model/sync-context';

/** Asks before records are uploaded to a different account; renders nothing otherwise. */
export function AccountChangeAlert() {
  const { t } = useTranslation('sync');
  const { status, acceptAccountChange, declineAccountChange } =
    useSyncStatusStore((state) => state);
  const handleSaveError = useSaveErrorHandler();
  if (status.state !== 'accountChanged') return null;
  return (
    <InlineAlert
      icon={CloudAlert}
      message={t('accountQuestion')}
      actions={[
        {
          label: t('declineAccount'),
          onPress: () => declineAccountChange().catch(handleSaveError),
        },
        {
          label: t('acceptAccount'),
          onPress: () => acceptAccountChange().catch(handleSaveError),
        },
      ]}
    />
  );
}
