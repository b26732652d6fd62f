import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import {
  AccountChangeAlert,
  useSyncStatusStore,
} from '@/features/sync-records';
import { useLocale } from '@/shared/i18n';
import {
  IconButton,
  ListRow,
  ListSection,
  useSaveErrorHandler,
} from '@/shared/ui';

const STATE_ICONS = {
  syncing: Cloud,
  synced: CloudCheck,
  waitingForNetwork: WifiOff,
  quotaExceeded: CloudAlert,
  retrying: CloudAlert,
  accountChanged: CloudOff,
  notSyncing: CloudOff,
};

export function SyncSection() {
  const { t } = useTranslation('sync');
  const { formatTimestamp } = useLocale();
  const { status, requestSync, acceptAccountChange } = useSyncStatusStore(
    (state) => state
  );
  const handleSaveError = useSaveErrorHandler();
  const canSync =
    status.state !== 'notSyncing' && status.state !== 'accountChanged';

  return (
    <>
      <ListSection title={t('title')} footer={t('footer')}>
        <ListRow
          icon={STATE_ICONS[status.state]}
          label={t(`states.${status.state}`)}
          description={
            status.state === 'synced'
              ? formatTimestamp(status.syncedAtMs)
              : t(
                  `details.${status.state === 'notSyncing' ? status.reason : status.state}`
                )
          }
          trailing={
            canSync && (
              <IconButton
                icon={RefreshCw}
                label={t('syncNow')}
                onPress={requestSync}
              />
            )
          }
        />
        {status.state === 'synced' && status.blockedRecordCount > 0 && (
          <ListRow
            icon={CloudAlert}
            label={t('blockedRecords', { count: status.blockedRecordCount })}
          />
        )}
        {status.state === 'notSyncing' &&
          status.reason === 'accountDeclined' && (
            <ListRow
              icon={CloudUpload}
              label={t('acceptAccount')}
              onPress={() => acceptAccountChange().catch(handleSaveError)}
            />
          )}
      </ListSection>
      <AccountChangeAlert />
    </>
  );
}
