import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  MAX_IMPORT_MEGABYTES,
  useRecordTransfer,
} from '@/features/transfer-records';
import { COLORS } from '@/shared/config';
import { ListRow, ListSection, showToast } from '@/shared/ui';

export function BackupSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'backup' });
  const { exportRecords, importRecords } = useRecordTransfer();
  const [isImporting, setIsImporting] = useState(false);

  async function importBackup() {
    setIsImporting(true);
    const result = await importRecords().catch(
      () => ({ outcome: 'failed' }) as const
    );
    setIsImporting(false);

    if (result.outcome === 'canceled') return;
    if (result.outcome !== 'imported') {
      showToast(
        t(`errors.${result.outcome}`, { maxMegabytes: MAX_IMPORT_MEGABYTES }),
        { isError: true }
      );
    } else if (result.noteCount + result.placeCount === 0) {
      showToast(t('nothingNew'));
    } else {
      showToast(
        t('imported', {
          notes: t('noteCount', { count: result.noteCount }),
          places: t('placeCount', { count: result.placeCount }),
        })
      );
    }
  }

  return (
    <ListSection title={t('title')} footer={t('footer')}>
      <ListRow
        icon={Share}
        label={t('export')}
        onPress={() =>
          exportRecords().catch(() =>
            showToast(t('exportFailed'), { isError: true })
          )
        }
      />
      <ListRow
        icon={Download}
        label={t('import')}
        isDisabled={isImporting}
        trailing={
          isImporting ? (
            <ActivityIndicator aria-hidden color={COLORS.accent} />
          ) : undefined
        }
        onPress={importBackup}
      />
    </ListSection>
  );
}
